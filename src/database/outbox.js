import { getItemTarget } from '@fieldstone/domain';

import { groupBy } from './collections.js';

/**
 * One save. It is pending until the server acknowledges it, and stays applied to what the user sees
 * until the next completed pull.
 *
 * @typedef {object} OutboxEntry
 * @property {number} sequence
 * @property {string} recordType
 * @property {string} recordId
 * @property {boolean} isAcknowledged
 * @property {object[]} items
 */

const entryColumns = `sequence, record_type AS recordType, record_id AS recordId,
  is_acknowledged AS isAcknowledged, items`;

function parseEntry(entry) {
  return { ...entry, isAcknowledged: entry.isAcknowledged === 1, items: JSON.parse(entry.items) };
}

/** Appends `items` as one entry per save, and returns the records that they change. */
export async function appendToOutbox(transaction, workspaceId, items) {
  const saves = splitIntoSaves(items, workspaceId);
  await transaction.run(
    `INSERT INTO outbox (workspace_id, record_type, record_id, item_count, items)
     SELECT ?, value ->> 'recordType', value ->> 'recordId',
       json_array_length(value, '$.items'), value -> 'items'
     FROM json_each(?) ORDER BY key`,
    [workspaceId, JSON.stringify(saves)],
  );
  transaction.reportChange('outbox', workspaceId);
  return saves;
}

function splitIntoSaves(items, workspaceId) {
  const saves = [];
  for (const item of items) {
    const { recordType, recordId } = getItemTarget(item, workspaceId);
    const lastSave = saves.at(-1);
    if (lastSave?.recordId === recordId && isSameSave(lastSave.items.at(-1), item)) {
      lastSave.items.push(item);
    } else {
      saves.push({ recordType, recordId, items: [item] });
    }
  }
  return saves;
}

function isSameSave(previousItem, item) {
  if (item.type !== 'value.set') return false;
  return previousItem.type === 'row.create' || previousItem.updatedAt === item.updatedAt;
}

/** @returns {Promise<Map<string, OutboxEntry[]>>} The entries of each record, oldest first. */
export async function getEntriesByRecordId(reader, recordType, recordIds) {
  const entries = await reader.getAll(
    `SELECT ${entryColumns} FROM outbox
     WHERE record_type = ? AND record_id IN (SELECT value FROM json_each(?)) ORDER BY sequence`,
    [recordType, JSON.stringify(recordIds)],
  );
  return groupBy(entries.map(parseEntry), (entry) => entry.recordId);
}

/** @returns {Promise<OutboxEntry[]>} Oldest first. */
export async function listEntries(reader, workspaceId, { isAcknowledged }) {
  const entries = await reader.getAll(
    `SELECT ${entryColumns} FROM outbox
     WHERE is_acknowledged = ? AND workspace_id = ? ORDER BY sequence`,
    [isAcknowledged ? 1 : 0, workspaceId],
  );
  return entries.map(parseEntry);
}

/** Returns the `{ recordType, recordId }` of the records that have such entries. */
export function listEntryTargets(reader, workspaceId, { isAcknowledged }) {
  return reader.getAll(
    `SELECT DISTINCT record_type AS recordType, record_id AS recordId FROM outbox
     WHERE is_acknowledged = ? AND workspace_id = ?`,
    [isAcknowledged ? 1 : 0, workspaceId],
  );
}

/** Returns the ids of the rows that have entries, pending or acknowledged. */
export async function listOutboxRowIds(reader, workspaceId) {
  const rows = await reader.getAll(
    "SELECT DISTINCT record_id AS id FROM outbox WHERE workspace_id = ? AND record_type = 'row'",
    [workspaceId],
  );
  return rows.map((row) => row.id);
}

/** Returns a Map from workspace id to its number of such entries, oldest entry first. */
export async function countEntriesByWorkspace(reader, { isAcknowledged }) {
  const counts = await reader.getAll(
    `SELECT workspace_id AS workspaceId, count(*) AS entryCount FROM outbox
     WHERE is_acknowledged = ? GROUP BY workspace_id ORDER BY min(sequence)`,
    [isAcknowledged ? 1 : 0],
  );
  return new Map(counts.map(({ workspaceId, entryCount }) => [workspaceId, entryCount]));
}

/** Replaces the items of an entry, or deletes the entry when `items` is empty. */
export async function replaceEntryItems(transaction, sequence, items) {
  if (items.length === 0) {
    await transaction.run('DELETE FROM outbox WHERE sequence = ?', [sequence]);
    return;
  }
  await transaction.run('UPDATE outbox SET items = ?, item_count = ? WHERE sequence = ?', [
    JSON.stringify(items),
    items.length,
    sequence,
  ]);
}

export async function deleteAcknowledgedEntries(transaction, workspaceId) {
  await transaction.run('DELETE FROM outbox WHERE is_acknowledged = 1 AND workspace_id = ?', [
    workspaceId,
  ]);
}

export async function deleteAcknowledgedRowEntries(transaction, rowIds) {
  await transaction.run(
    // The unary plus makes SQLite look up each row instead of scanning every acknowledged entry.
    `DELETE FROM outbox WHERE +is_acknowledged = 1 AND record_type = 'row'
       AND record_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rowIds)],
  );
}
