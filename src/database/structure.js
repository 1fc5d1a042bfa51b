import { indexById } from './collections.js';

/**
 * Structure is the workspace, its members, tables and fields, as the user sees them.
 * Deleted records stay, with `deletedAt`. Each has `workspaceId`, and `key`, a short
 * number that stands for its id in `row_index`.
 */

const recordColumns = 'key, workspace_id AS workspaceId, data';

function parseRecord({ key, workspaceId, data }) {
  return { ...JSON.parse(data), workspaceId, key };
}

export async function getStructureRecord(reader, type, id) {
  const record = await reader.getFirst(
    `SELECT ${recordColumns} FROM structure WHERE id = ? AND type = ?`,
    [id, type],
  );
  return record && parseRecord(record);
}

/** Returns a Map from id to each structure record of a workspace, deleted ones included. */
export async function getStructureRecords(reader, workspaceId) {
  const records = await reader.getAll(
    `SELECT ${recordColumns} FROM structure WHERE workspace_id = ?`,
    [workspaceId],
  );
  return indexById(records.map(parseRecord));
}

/**
 * Returns the records that are not deleted, by position. The parent of a field is its table, and
 * of any other record its workspace. Without `parentId` it returns all records of the type.
 *
 * @param {string | string[]} [parentId]
 */
export async function listStructureRecords(reader, type, parentId) {
  const records = await reader.getAll(
    `SELECT ${recordColumns} FROM structure
     WHERE type = ? ${parentId ? 'AND parent_id IN (SELECT value FROM json_each(?))' : ''} AND data ->> 'deletedAt' IS NULL
     ORDER BY data ->> 'position', id`,
    parentId ? [type, JSON.stringify([parentId].flat())] : [type],
  );
  return records.map(parseRecord);
}

/** Returns a Map from id to the stored JSON text of each of these records. */
export async function getStructureTexts(reader, type, ids) {
  const records = await reader.getAll(
    'SELECT id, data FROM structure WHERE type = ? AND id IN (SELECT value FROM json_each(?))',
    [type, JSON.stringify(ids)],
  );
  return new Map(records.map(({ id, data }) => [id, data]));
}

export async function storeStructureRecord(transaction, { workspaceId, type, record }) {
  await transaction.run(
    `INSERT INTO structure (id, type, workspace_id, parent_id, data) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id, type) DO UPDATE SET data = excluded.data`,
    [record.id, type, workspaceId, record.tableId ?? workspaceId, JSON.stringify(record)],
  );
}

export async function deleteStructureRecord(transaction, type, id) {
  await transaction.run(
    'DELETE FROM row_index WHERE table_key IN (SELECT key FROM structure WHERE id = ? AND type = ?)',
    [id, type],
  );
  await transaction.run('DELETE FROM structure WHERE id = ? AND type = ?', [id, type]);
}
