import { useState } from 'react';

import { useCommand } from '../../data/runtime/useCommand.js';
import { createTable, renameTable } from '../../data/tables/tableCommands.js';

/** Adds and renames tables. `sheetProps` are for a TableNameSheet. */
export function useTableNaming({ workspaceId, tablesQuery, selection }) {
  const createCommand = useCommand(createTable);
  const renameCommand = useCommand(renameTable);
  const [request, setRequest] = useState(null);
  const table = request?.table;

  async function submitName(name) {
    const outcome = table
      ? await renameCommand.run({ workspaceId, tableId: table.id, name })
      : await createCommand.run({ workspaceId, name });
    if (!outcome.isOk) return outcome;
    await tablesQuery.refetch();
    if (!table) selection.select({ tableId: outcome.result.tableId });
    setRequest(null);
    return outcome;
  }

  return {
    async startNewTable() {
      if (await selection.confirmLeave()) setRequest({ table: null });
    },
    startRename: (renamedTable) => setRequest({ table: renamedTable }),
    sheetProps: {
      visible: request !== null,
      title: table ? 'Rename table' : 'New table',
      submitLabel: table ? 'Rename' : 'Create table',
      initialName: table?.name,
      onSubmit: submitName,
      onDismiss: () => setRequest(null),
    },
  };
}
