import { canWriteRows } from '@fieldstone/domain';
import { useStoredDraft } from '../../data/drafts/draftHooks.js';
import { useAuthors } from '../../data/members/memberHooks.js';
import { useRow } from '../../data/rows/useRow.js';
import { useRowFailedChanges } from '../../data/sync/syncHooks.js';
import { useFields, useTables } from '../../data/tables/tableHooks.js';
import { useWorkspace } from '../../data/workspaces/workspaceHooks.js';
import { getRowDraftId, newRowId } from './rowEdits.js';

/**
 * Everything that Row detail reads.
 *
 * @typedef {object} RowSource
 * @property {string} workspaceId
 * @property {object | null} table Null when it was deleted.
 * @property {object[]} fields
 * @property {object[]} authors
 * @property {boolean} isNew
 * @property {import('../../data/rows/rowView.js').RowView | null} row
 * @property {boolean} canWrite Whether the user's role allows editing rows.
 * @property {object[]} failedChanges
 * @property {string} draftId
 * @property {object | null} storedDraft The draft as it was when the row was opened.
 * @property {() => Promise<object | null>} reloadRow
 */

/**
 * `tableId` may be missing for an existing row, as in a link. `isDownloading` means that the
 * workspace's first download may still deliver the row.
 *
 * @returns {{ source: RowSource | null, isDownloading?: boolean, error: Error | null, refetch: () => void }}
 */
export function useRowSource({ workspaceId, tableId: requestedTableId, rowId }) {
  const isNew = rowId === newRowId;
  const existingRowId = isNew ? null : rowId;
  const rowQuery = useRow(workspaceId, existingRowId);
  const tableId = rowQuery.data?.tableId ?? requestedTableId;
  const draftId = getRowDraftId(tableId, rowId);
  const workspaceQuery = useWorkspace(workspaceId);
  const authorsQuery = useAuthors(workspaceId);
  const tablesQuery = useTables(workspaceId);
  const fieldsQuery = useFields(workspaceId, tableId);
  const failedChangesQuery = useRowFailedChanges(workspaceId, existingRowId);
  const draftQuery = useStoredDraft(draftId);

  const queries = [
    workspaceQuery,
    authorsQuery,
    tablesQuery,
    draftQuery,
    ...(tableId ? [fieldsQuery] : []),
    ...(isNew ? [] : [rowQuery, failedChangesQuery]),
  ];
  const error = queries.find((query) => query.error)?.error ?? null;
  const refetch = () => queries.forEach((query) => query.refetch());
  const isDownloading = !isNew && rowQuery.data === null && workspaceQuery.data?.isDownloading;
  if (isDownloading || queries.some((query) => query.data === undefined)) {
    return { source: null, isDownloading, error, refetch };
  }

  const source = {
    workspaceId,
    table: tablesQuery.data.find((table) => table.id === tableId) ?? null,
    fields: fieldsQuery.data ?? [],
    authors: authorsQuery.data,
    isNew,
    row: rowQuery.data ?? null,
    canWrite: canWriteRows(workspaceQuery.data?.role),
    failedChanges: failedChangesQuery.data ?? [],
    draftId,
    storedDraft: draftQuery.data,
    reloadRow: async () => (await rowQuery.refetch()).data,
  };
  return { source, error, refetch };
}
