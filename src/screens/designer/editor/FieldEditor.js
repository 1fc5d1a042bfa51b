import { useImperativeHandle } from 'react';

import { formatCount } from '../../../components/format/formatCount.js';
import { useBottomInset, useScreenPadding } from '../../../components/shell/screenInsets.js';
import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  Card,
  FormScroll,
  IconButton,
} from '../../../components/ui/index.js';
import { useFieldUsage } from '../../../data/tables/fieldValueHooks.js';
import { createStyles, useLayout } from '../../../theme/index.js';
import { FieldTypeTile } from '../FieldTypeTile.js';
import { PanelHeader } from '../PanelHeader.js';
import { ReviewSheet } from '../review/ReviewSheet.js';
import { FieldInputs } from './FieldInputs.js';
import { useFieldForm } from './useFieldForm.js';
import { useFieldLeaveGuard } from './useFieldLeaveGuard.js';
import { useFieldSave } from './useFieldSave.js';

function describeUsage(table, usage) {
  if (!usage?.rowCount) return `In ${table.name}`;
  return `Filled in ${usage.valueCount.toLocaleString()} of ${formatCount(usage.rowCount, 'row')}`;
}

/**
 * Edits `field`, or a new field of `table` when it is null.
 * `ref.current.confirmLeave()` resolves to true when no unsaved edit remains.
 *
 * @param {{ title: string, onRestore: () => void }} [props.deletion] Present while the field or its
 *   table is deleted. The input stays, and can be saved after a restore.
 * @param {(fieldId: string) => Promise<void>} props.onSaved Resolves when `field` is up to date.
 */
export function FieldEditor({
  ref,
  workspace,
  table,
  fields,
  field,
  deletion,
  onEdit,
  onSaved,
  onDelete,
  onClose,
}) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const bottomOffset = useBottomInset() + useScreenPadding().paddingBottom;
  const usageQuery = useFieldUsage(field);
  const usage = deletion ? undefined : usageQuery.data;
  const form = useFieldForm({ field, fields, onEdit });
  const save = useFieldSave({ workspace, table, field, form, usageQuery, onSaved });
  const confirmLeave = useFieldLeaveGuard({ form, saveField: deletion ? null : save.saveField });
  useImperativeHandle(ref, () => ({ confirmLeave }));

  const footer = !deletion && (form.isEdited || !field) && (
    <>
      {save.errorMessage && (
        <Banner
          tone="error"
          title="Not saved. Your changes are still here."
          message={save.errorMessage}
        />
      )}
      {save.hasTriedToSave && !form.isValid && (
        <AppText variant="label" color="error" align="center" aria-live="polite">
          Check the highlighted input to save
        </AppText>
      )}
      <ButtonRow isStretched={isCompact}>
        <Button
          label={field ? 'Discard' : 'Cancel'}
          variant="secondary"
          onPress={field ? form.discardEdits : onClose}
        />
        <Button
          label={field ? 'Save field' : 'Add field'}
          loading={save.isSaving}
          onPress={save.saveField}
        />
      </ButtonRow>
    </>
  );

  return (
    <Card padding="none" testID="field-editor" style={styles.card}>
      <PanelHeader
        leading={<FieldTypeTile type={form.draft.type} size={40} />}
        title={field?.name ?? 'New field'}
        subtitle={describeUsage(table, usage)}
      >
        {field && !deletion && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel="Delete field"
            onPress={onDelete}
          />
        )}
      </PanelHeader>
      {deletion && (
        <Banner
          tone="warning"
          title={deletion.title}
          message="Restore it to get its values back and carry on editing."
          actions={[{ label: 'Restore', onPress: deletion.onRestore }]}
          style={styles.notice}
        />
      )}
      {form.isOutdated && !save.isSaving && (
        <Banner
          tone="warning"
          title="This field was just changed elsewhere"
          message="If you save another type or other settings, they replace that change."
          actions={[{ label: 'Discard mine and show it', onPress: form.discardEdits }]}
          style={styles.notice}
        />
      )}
      <FormScroll
        footer={footer}
        bottomOffset={bottomOffset}
        contentStyle={styles.content}
        footerStyle={styles.footer}
      >
        <FieldInputs {...{ field, form, usage }} hasTriedToSave={save.hasTriedToSave} />
      </FormScroll>
      {save.review && usage && <ReviewSheet {...save.review} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { flex: 1 },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
