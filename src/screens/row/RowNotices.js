import { Banner, useConfirm } from '../../components/ui/index.js';
import { FailedChangeNote } from './FailedChangeNote.js';
import { describeMissingRow } from './MissingRow.js';
import { OrphanedEdits } from './OrphanedEdits.js';

const discardQuestion = {
  title: 'Discard what you entered?',
  message: 'It isn’t saved anywhere and can’t be brought back.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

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

/** What the user has to know about the whole row, shown above its fields. */
export function RowNotices({ source, form, isDeleted }) {
  const confirm = useConfirm();
  const changesWithoutField = source.failedChanges.filter(
    (change) => !source.fields.some((field) => field.id === change.fieldId),
  );

  async function discardDraft() {
    if (await confirm(discardQuestion)) form.discardDraft();
  }

  async function discardOrphanedEdits() {
    if (await confirm(discardQuestion)) form.discardEdits(form.orphanedEdits);
  }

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
      {form.isRestored && form.hasChanges && (
        <Banner
          icon="history"
          title="Draft restored"
          message="These changes weren’t saved last time."
          actions={[{ label: 'Discard draft', onPress: discardDraft }]}
        />
      )}
      {form.orphanedEdits.length > 0 && (
        <OrphanedEdits
          {...describeOrphanedEdits(source, form)}
          edits={form.orphanedEdits}
          onDiscard={discardOrphanedEdits}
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
