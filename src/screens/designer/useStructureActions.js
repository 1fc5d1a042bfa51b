import { formatCount } from '../../components/format/formatCount.js';
import { useConfirm, useToast } from '../../components/ui/index.js';
import { useCommand } from '../../data/runtime/useCommand.js';
import { deleteField, reorderFields, restoreField } from '../../data/tables/fieldCommands.js';
import { deleteTable, reorderTables, restoreTable } from '../../data/tables/tableCommands.js';

const listIds = (records) => records.map((record) => record.id);

/** Returns a function that runs `command`, shows its error, and resolves to whether it succeeded. */
function useReportedCommand(command, workspaceId) {
  const showToast = useToast();
  const { run } = useCommand(command);
  return async (parameters) => {
    const { isOk, errorMessage } = await run({ workspaceId, ...parameters });
    if (!isOk) showToast(errorMessage, { tone: 'error' });
    return isOk;
  };
}

/** Reorders, deletes and restores tables and fields, with their confirmations and messages. */
export function useStructureActions({ workspaceId, tablesQuery, selection }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const runReorderTables = useReportedCommand(reorderTables, workspaceId);
  const runDeleteTable = useReportedCommand(deleteTable, workspaceId);
  const runRestoreTable = useReportedCommand(restoreTable, workspaceId);
  const runReorderFields = useReportedCommand(reorderFields, workspaceId);
  const runDeleteField = useReportedCommand(deleteField, workspaceId);
  const runRestoreField = useReportedCommand(restoreField, workspaceId);
  const tableId = selection.table?.id;

  function confirmDeletion({ name }, noun, message) {
    return confirm({
      title: `Delete “${name}”?`,
      message,
      icon: 'trash-can-outline',
      confirmLabel: `Delete ${noun}`,
      isDestructive: true,
    });
  }

  function offerUndo({ name }, onUndo) {
    showToast(`“${name}” deleted`, { action: { label: 'Undo', onPress: onUndo } });
  }

  return {
    restoreTable: (table) => runRestoreTable({ tableId: table.id }),
    restoreField: (field) => runRestoreField({ fieldId: field.id }),

    // A list shows its new order only until these settle, so they wait for the query.
    async reorderTables(tables) {
      selection.pin();
      await runReorderTables({ tableIds: listIds(tables) });
      await tablesQuery.refetch();
    },

    async reorderFields(fields) {
      selection.pin();
      await runReorderFields({ tableId, fieldIds: listIds(fields) });
      await selection.fieldsQuery.refetch();
    },

    async deleteTable(table, rowCount) {
      const content = rowCount ? formatCount(rowCount, 'row') : 'fields';
      const message = `The table and its ${content} disappear for everyone in this workspace.`;
      if (!(await confirmDeletion(table, 'table', message))) return;
      if (!(await runDeleteTable({ tableId: table.id }))) return;
      if (table.id === tableId) {
        selection.select({ tableId: tablesQuery.data.find(({ id }) => id !== table.id)?.id });
      }
      offerUndo(table, () => runRestoreTable({ tableId: table.id }));
    },

    async deleteField(field) {
      const message = `The field and its values disappear from every row of “${selection.table.name}”, for everyone.`;
      if (!(await confirmDeletion(field, 'field', message))) return;
      if (!(await runDeleteField({ fieldId: field.id }))) return;
      if (field.id === selection.field?.id) selection.select({ tableId });
      offerUndo(field, () => runRestoreField({ fieldId: field.id }));
    },
  };
}
