import { formatCount } from '../../../components/format/formatCount.js';
import { useConfirm, useToast } from '../../../components/ui/index.js';
import { describeOmittedValues } from '../../../components/values/describeOmittedValues.js';
import { duplicateRows, setValueInRows } from '../../../data/rows/bulkRowCommands.js';
import { deleteRows, restoreRows, updateRows } from '../../../data/rows/rowCommands.js';
import { useListMatchingRowIds } from '../../../data/rows/rowQueryHooks.js';
import { CommandError } from '../../../data/runtime/CommandError.js';
import { useCommand } from '../../../data/runtime/useCommand.js';

const unconfirmedCopyLimit = 10;

/** Binds `command` to those selected rows that are still in the list, in the list's order. */
function useSelectionCommand(command, query, selectedIds) {
  const listCommand = useListMatchingRowIds();
  return useCommand(async (session, parameters) => {
    const listing = await listCommand.run(query);
    if (!listing.isOk) throw listing.error;
    const rowIds = listing.result.filter((rowId) => selectedIds.has(rowId));
    if (rowIds.length === 0) {
      throw new CommandError({ reason: 'The selected rows are no longer in this list' });
    }
    const { workspaceId, tableId } = query;
    const result = await command(session, { workspaceId, tableId, rowIds, ...parameters });
    return { rowIds, result };
  });
}

/** The bulk actions. Each ends the selection and reports in a toast, with Undo where possible. */
export function useSelectionActions({ query, selection }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const selectAllCommand = useListMatchingRowIds();
  const deleteCommand = useSelectionCommand(deleteRows, query, selection.rowIds);
  const duplicateCommand = useSelectionCommand(duplicateRows, query, selection.rowIds);
  const setValueCommand = useSelectionCommand(setValueInRows, query, selection.rowIds);
  const undoCommand = useCommand((session, { command, ...parameters }) =>
    command(session, { workspaceId: query.workspaceId, ...parameters }),
  );
  const selectedText = formatCount(selection.rowIds.size, 'row');

  async function runAndReport(command, parameters) {
    const { isOk, result, errorMessage } = await command.run(parameters);
    if (!isOk) showToast(errorMessage, { tone: 'error' });
    return isOk ? result : null;
  }

  function finishAction(verb, rowIds, undoParameters, note) {
    const undo = { label: 'Undo', onPress: () => runAndReport(undoCommand, undoParameters) };
    selection.stop();
    const message = `${formatCount(rowIds.length, 'row')} ${verb}`;
    showToast(note ? `${message}. ${note}` : message, { action: undoParameters && undo });
  }

  async function selectAll() {
    const rowIds = await runAndReport(selectAllCommand, query);
    if (rowIds) selection.setRowIds(rowIds);
  }

  async function deleteSelection() {
    const isConfirmed = await confirm({
      title: `Delete ${selectedText}?`,
      message: 'Deleted rows disappear for everyone in this workspace.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const deletion = isConfirmed && (await runAndReport(deleteCommand));
    if (!deletion) return;
    finishAction('deleted', deletion.rowIds, { command: restoreRows, rowIds: deletion.rowIds });
  }

  async function duplicateSelection() {
    const isConfirmed =
      selection.rowIds.size <= unconfirmedCopyLimit ||
      (await confirm({
        title: `Duplicate ${selectedText}?`,
        message: 'The copies are added to this table.',
        confirmLabel: 'Duplicate',
      }));
    const duplication = isConfirmed && (await runAndReport(duplicateCommand));
    if (!duplication) return;
    const { copyIds, omittedFields } = duplication.result;
    const note = describeOmittedValues(omittedFields);
    finishAction('duplicated', copyIds, { command: deleteRows, rowIds: copyIds }, note);
  }

  /** Resolves to the command's outcome, for the sheet to show a failure beside the input. */
  async function setValue(field, data) {
    const outcome = await setValueCommand.run({ field, data });
    if (outcome.isOk) {
      const { rowIds, result: updates } = outcome.result;
      finishAction('updated', rowIds, updates && { command: updateRows, updates });
    }
    return outcome;
  }

  return {
    isDeleting: deleteCommand.isRunning,
    isDuplicating: duplicateCommand.isRunning,
    selectAll,
    deleteSelection,
    duplicateSelection,
    setValue,
  };
}
