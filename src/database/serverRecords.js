import { indexById } from './collections.js';

/** Returns a Map from id to the server's last known state of each of these records. */
export async function getServerRecords(reader, type, ids) {
  const storedRecords = await reader.getAll(
    'SELECT data FROM server_records WHERE type = ? AND id IN (SELECT value FROM json_each(?))',
    [type, JSON.stringify(ids)],
  );
  return indexById(storedRecords.map(({ data }) => JSON.parse(data)));
}

/**
 * A stale record that changes keeps its old state in `previous_data` for `listReplacedRecords`.
 * Records with a `revision` also arrive by socket, in any order, so a lower revision is ignored.
 * A stale record yields to any revision, because a restored server counts from an earlier one.
 */
export async function storeServerRecords(transaction, { workspaceId, type, records }) {
  if (records.length === 0) return;
  await transaction.run(
    `INSERT INTO server_records (id, type, workspace_id, data)
     SELECT value ->> 'id', ?, ?, value FROM json_each(?) WHERE true
     ON CONFLICT (id, type) DO UPDATE SET
       previous_data = coalesce(previous_data, iif(is_stale AND data != excluded.data, data, NULL)),
       data = excluded.data,
       is_stale = 0
     WHERE is_stale OR coalesce(excluded.data ->> 'revision' >= data ->> 'revision', true)`,
    [type, workspaceId, JSON.stringify(records)],
  );
}

/** Marks every record of a workspace as not yet confirmed by a repeated download. */
export async function markServerRecordsStale(transaction, workspaceId) {
  await transaction.run('UPDATE server_records SET is_stale = 1 WHERE workspace_id = ?', [
    workspaceId,
  ]);
}

/**
 * Returns the records that a repeated download changed or did not contain (`current` is null).
 *
 * @returns {Promise<{ type: string, previous: object, current: object | null }[]>}
 */
export async function listReplacedRecords(reader, workspaceId) {
  const storedRecords = await reader.getAll(
    `SELECT type, coalesce(previous_data, data) AS previous, iif(is_stale, NULL, data) AS current
     FROM server_records
     WHERE workspace_id = ? AND (is_stale OR previous_data IS NOT NULL)
     ORDER BY rowid`,
    [workspaceId],
  );
  return storedRecords.map(({ type, previous, current }) => ({
    type,
    previous: JSON.parse(previous),
    current: JSON.parse(current),
  }));
}

export async function deleteReplacedRecords(transaction, workspaceId) {
  await transaction.run('DELETE FROM server_records WHERE workspace_id = ? AND is_stale', [
    workspaceId,
  ]);
  await transaction.run(
    `UPDATE server_records SET previous_data = NULL
     WHERE workspace_id = ? AND previous_data IS NOT NULL`,
    [workspaceId],
  );
}
