import { getRows } from '../../database/rows.js';
import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { listFields } from '../tables/tableQueries.js';
import { getRowViews } from './rowView.js';

/** `data` is a `RowView`, also for a deleted row, or null when the device does not have the row. */
export function useRow(workspaceId, rowId) {
  return useLiveQuery({
    key: ['row', rowId],
    topics: ['rows', 'structure', 'outbox', 'failures', 'comments'],
    workspaceId,
    enabled: Boolean(rowId),
    async read(reader) {
      const row = (await getRows(reader, [rowId])).get(rowId);
      if (!row) return null;
      const [rowView] = await getRowViews(reader, [rowId], await listFields(reader, row.tableId));
      return rowView;
    },
  });
}
