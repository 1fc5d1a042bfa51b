import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useToast } from '../../../components/ui/index.js';
import { getErrorMessage } from '../../../data/runtime/CommandError.js';
import { useCommand } from '../../../data/runtime/useCommand.js';
import { useConnection } from '../../../data/sync/syncHooks.js';
import { createField, updateField } from '../../../data/tables/fieldCommands.js';
import { requiresReview } from '../review/changeReview.js';

/**
 * Saves the form. `saveField()` resolves to true when it saved, and to false when the input is
 * invalid, the write failed, or the change waits in the review sheet for `review.onConfirm`.
 */
export function useFieldSave({ workspace, table, field, form, usageQuery, onSaved }) {
  const showToast = useToast();
  const createCommand = useCommand(createField);
  const updateCommand = useCommand(updateField);
  const [isSaving, setIsSaving] = useState(false);
  const [isReviewing, setIsReviewing] = useState(false);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const mayLackRows = useConnection() !== 'online' || workspace.isDownloading;
  const definition = { type: form.values.type, options: form.values.options };

  async function writeField(replacementIds) {
    setIsSaving(true);
    const outcome = field
      ? await updateCommand.run({ field, changes: { ...form.changes, replacementIds } })
      : await createCommand.run({ workspaceId: workspace.id, tableId: table.id, ...form.values });
    if (outcome.isOk) {
      await onSaved(field?.id ?? outcome.result);
      form.discardEdits();
      showToast(field ? 'Field saved' : 'Field added');
    }
    setErrorMessage(outcome.errorMessage ?? null);
    setIsReviewing(false);
    setIsSaving(false);
    return outcome.isOk;
  }

  async function saveField() {
    setHasTriedToSave(true);
    if (!form.isValid || isSaving) return false;
    Keyboard.dismiss();
    if (!field || !form.changes.options) return writeField();

    setIsSaving(true);
    const { data: usage, error } = await usageQuery.refetch();
    if (!error && !requiresReview({ field, definition, usage, mayLackRows })) return writeField();
    setErrorMessage(error && getErrorMessage(error));
    setIsReviewing(!error);
    setIsSaving(false);
    return false;
  }

  const review = isReviewing && {
    field,
    definition,
    usage: usageQuery.data,
    mayLackRows,
    isSaving,
    onConfirm: writeField,
    onDismiss: () => setIsReviewing(false),
  };
  return { saveField, isSaving, hasTriedToSave, errorMessage, review };
}
