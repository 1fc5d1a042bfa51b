import { parseScopedCursor } from '../sync/cursor.js';
import { getSyncEpoch } from '../sync/queries.js';
import { requireKeyTable } from './access.js';
import { hasChangedFields, listChangedRowSizes } from './queries.js';
import { readRowPage } from './readRowPage.js';
import { createRowFormatter } from './rowFormat.js';

/** Returns the current state of each row that changed after `cursor`, in commit order. */
export function listChanges({ database }, target, { cursor, limit, format }) {
  return database.readSnapshot(async (snapshot) => {
    const { id: tableId, workspace, fields } = await requireKeyTable(snapshot, target);
    const scope = `${await getSyncEpoch(snapshot)}.${tableId}.`;
    const since = cursor ? parseScopedCursor(cursor, { scope, workspace }) : 0;

    const range = { workspaceId: workspace.id, tableId, since };
    const candidates = await listChangedRowSizes(snapshot, { ...range, limit: limit + 1 });
    const { rows, continuation } = await readRowPage(snapshot, { candidates, limit });
    const until = (continuation ?? workspace).changeSequence;
    const formatRow = createRowFormatter(fields, format);
    return {
      changes: rows.map((row) => ({
        id: row.id,
        deletedAt: row.deletedAt,
        row: row.deletedAt ? undefined : formatRow(row),
      })),
      hasFieldChanges: await hasChangedFields(snapshot, { ...range, until }),
      cursor: `${scope}${until}`,
      hasMore: continuation !== null,
    };
  });
}
