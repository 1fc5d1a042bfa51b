import { useState } from 'react';
import { useConfirm, useToast } from '../../components/ui/index.js';
import { describeOmittedValues } from '../../components/values/describeOmittedValues.js';
import { duplicateRows } from '../../data/rows/bulkRowCommands.js';
import { deleteRows, restoreRows } from '../../data/rows/rowCommands.js';
import { useCommand } from '../../data/runtime/useCommand.js';

/** Returns Delete, Restore and Duplicate for an existing row, with their questions and toasts. */
export function useRowActions({ source, form, rowTitle, confirmLeave, onClose, onCreated }) {
  const { workspaceId, table, fields, row } = source;
  const confirm = useConfirm();
  const showToast = useToast();
  const duplicateCommand = useCommand(duplicateRows);
  const deleteCommand = useCommand(deleteRows);
  const restoreCommand = useCommand(restoreRows);
  const [isDeleting, setIsDeleting] = useState(false);
  const quotedTitle = rowTitle && `“${rowTitle}”`;

  function showError({ error, errorMessage }) {
    const field = fields.find(({ id }) => id === error.fieldId);
    showToast(field ? `${field.name}: ${errorMessage}` : errorMessage, { tone: 'error' });
  }

  async function restoreRow() {
    const outcome = await restoreCommand.run({ workspaceId, rowIds: [row.id] });
    if (outcome.isOk) showToast('Row restored');
    else showError(outcome);
  }

  async function deleteRow() {
    const unsavedNote = form.hasUnsavedInput ? ' Your unsaved changes are discarded.' : '';
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: `Delete ${quotedTitle ?? 'this row'}?`,
      message: `It is removed from ${table.name} for everyone in the workspace.${unsavedNote}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    const outcome = await deleteCommand.run({ workspaceId, rowIds: [row.id] });
    if (!outcome.isOk) {
      setIsDeleting(false);
      showError(outcome);
      return;
    }
    form.discardDraft();
    onClose();
    showToast(`${quotedTitle ?? 'Row'} deleted`, {
      action: { label: 'Undo', onPress: restoreRow },
    });
  }

  async function duplicateRow() {
    if (!(await confirmLeave())) return;
    const outcome = await duplicateCommand.run({
      workspaceId,
      tableId: table.id,
      rowIds: [row.id],
    });
    if (!outcome.isOk) {
      showError(outcome);
      return;
    }
    const { copyIds, omittedFields } = outcome.result;
    onCreated(copyIds[0]);
    showToast(`Row duplicated. ${describeOmittedValues(omittedFields) ?? 'This is the copy.'}`);
  }

  return { deleteRow, restoreRow, duplicateRow, isDeleting };
}
