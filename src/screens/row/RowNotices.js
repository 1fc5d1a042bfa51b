import { Banner, useConfirm } from '../../components/ui/index.js';
import { FailedChangeNote } from './FailedChangeNote.js';
import { describeMissingRow } from './MissingRow.js';
import { OrphanedEdits } from './OrphanedEdits.js';

function describeOrphanedEdits(source, form) {
  if (form.isEditable) {
    return {
      title: 'Some input no longer fits',
      message: 'An owner deleted or changed a field, so this part can’t be saved.',
    };
  }
  const message = 'What you entered can’t be saved. Copy it if you still need it.';
  const title = source.canWrite ? describeMissingRow(source).title : 'You can no longer edit rows';
  return { title, message };
}

function RestoredDraftNotice({ onDiscard }) {
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: 'What you entered and haven’t saved can’t be brought back.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Banner
      icon="history"
      title="Draft restored"
      message="These changes weren’t saved last time."
      actions={[{ label: 'Discard draft', onPress: confirmDiscard }]}
    />
  );
}

/** What the user has to know about the whole row, shown above its fields. */
export function RowNotices({ source, form, isDeleted }) {
  const changesWithoutField = source.failedChanges.filter(
    (change) => !source.fields.some((field) => field.id === change.fieldId),
  );
  return (
    <>
      {isDeleted && form.hasChanges && (
        <Banner
          tone="warning"
          icon="trash-can-outline"
          title="This row was deleted elsewhere"
          message="Your changes are still here. Saving restores the row for everyone."
        />
      )}
      {form.isRestored && form.hasChanges && <RestoredDraftNotice onDiscard={form.discardDraft} />}
      {form.orphanedEdits.length > 0 && (
        <OrphanedEdits
          {...describeOrphanedEdits(source, form)}
          edits={form.orphanedEdits}
          onDiscard={() => form.discardEdits(form.orphanedEdits)}
        />
      )}
      {form.draftError && (
        <Banner
          tone="warning"
          message="A draft couldn’t be kept on this device. Save before you close Fieldstone."
        />
      )}
      {changesWithoutField.map((change) => (
        <FailedChangeNote key={change.id} change={change} hasTitle />
      ))}
    </>
  );
}
