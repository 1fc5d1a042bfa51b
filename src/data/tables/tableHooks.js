import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { listFields, listTables } from './tableQueries.js';

export function useTables(workspaceId) {
  return useLiveQuery({
    key: ['tables', workspaceId],
    topics: ['structure'],
    workspaceId,
    read: (reader) => listTables(reader, workspaceId),
  });
}

/** The fields of a table, in order. It stays pending while `tableId` is missing. */
export function useFields(workspaceId, tableId) {
  return useLiveQuery({
    key: ['fields', tableId],
    topics: ['structure'],
    workspaceId,
    enabled: Boolean(tableId),
    read: (reader) => listFields(reader, tableId),
  });
}
