import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useLastTableId } from '../../data/views/viewHooks.js';

/**
 * Chooses the table to show: the requested one, else the one last opened, else the first.
 * A table that is deleted while the user looks at it stays `table`, with `isDeleted`, so that no
 * other table silently takes its position.
 */
export function useOpenTable({ workspaceId, tables = [], requestedTableId }) {
  const isFocused = useIsFocused();
  const [lastTableId, setLastTableId] = useLastTableId(workspaceId);
  const [shownTable, setShownTable] = useState(null);

  const findTable = (tableId) => tables.find((table) => table.id === tableId);
  const liveTable = findTable(requestedTableId) ?? findTable(shownTable?.id);
  const isDeleted = isFocused && !liveTable && shownTable !== null;
  const table = isDeleted ? shownTable : (liveTable ?? findTable(lastTableId) ?? tables[0] ?? null);
  if (table !== shownTable) setShownTable(table);

  const tableId = table?.id;
  useEffect(() => {
    if (tableId && tableId !== lastTableId && isFocused) setLastTableId(tableId);
  }, [tableId, lastTableId, setLastTableId, isFocused]);

  return { table, isDeleted, closeDeletedTable: () => setShownTable(null) };
}
