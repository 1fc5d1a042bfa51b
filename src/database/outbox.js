import { getItemTarget, isValueItem } from '@fieldstone/domain';

import { groupBy } from './collections.js';
import { createQueueSelector, isSaveSql, queues, queueTopics } from './queues.js';

/**
 * One save. It is pending until the server acknowledges it, and stays applied to what the user sees
 * until a pull that started after the acknowledgement completes.
 *
 * @typedef {object} OutboxEntry
 * @property {number} sequence
 * @property {string} queue
 * @property {string | null} batchId
 * @property {string} recordType
 * @property {string} recordId
 * @property {boolean} isAcknowledged
 * @property {object[]} items
 */

const entryColumns = `sequence, queue, batch_id AS batchId, record_type AS recordType,
  record_id AS recordId, is_acknowledged AS isAcknowledged, items`;

function parseEntry(entry) {
  return { ...entry, isAcknowledged: entry.isAcknowledged === 1, items: JSON.parse(entry.items) };
}

/** Appends `items` as one entry per save, and returns the entries. */
export async function appendToOutbox(transaction, workspaceId, items) {
  const saves = splitIntoSaves(items, workspaceId);
  await transaction.run(
    `INSERT INTO outbox (workspace_id, queue, record_type, record_id, item_count, items)
     SELECT ?, value ->> 'queue', value ->> 'recordType', value ->> 'recordId',
       json_array_length(value, '$.items'), value -> 'items'
     FROM json_each(?) ORDER BY key`,
    [workspaceId, JSON.stringify(saves)],
  );
  for (const queue of new Set(saves.map((save) => save.queue))) {
    transaction.reportChange(queueTopics[queue].changed, workspaceId);
    transaction.reportChange(queueTopics[queue].enqueued, workspaceId);
  }
  return saves;
}

function splitIntoSaves(items, workspaceId) {
  const getQueue = createQueueSelector(items, workspaceId);
  const saves = [];
  for (const item of items) {
    const { recordType, recordId } = getItemTarget(item, workspaceId);
    const lastSave = saves.at(-1);
    if (lastSave?.recordId === recordId && isSameSave(lastSave.items.at(-1), item)) {
      lastSave.items.push(item);
    } else {
      const queue = getQueue({ recordType, recordId });
      saves.push({ queue, recordType, recordId, items: [item] });
    }
  }
  return saves;
}

function isSameSave(previousItem, item) {
  if (!isValueItem(item)) return false;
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

/** Returns the workspaces that have pending entries in `queue`, oldest entry first. */
export async function listPendingWorkspaceIds(reader, queue) {
  const workspaces = await reader.getAll(
    `SELECT workspace_id AS id FROM outbox WHERE queue = ? AND is_acknowledged = 0
     GROUP BY workspace_id ORDER BY min(sequence)`,
    [queue],
  );
  return workspaces.map((workspace) => workspace.id);
}

/** Returns a Map from workspace id to its number of saves that the user is waiting for. */
export async function countPendingSavesByWorkspace(reader) {
  const counts = await reader.getAll(
    `SELECT workspace_id AS workspaceId, count(*) AS saveCount FROM outbox
     WHERE is_acknowledged = 0 AND ${isSaveSql} GROUP BY workspace_id`,
  );
  return new Map(counts.map(({ workspaceId, saveCount }) => [workspaceId, saveCount]));
}

/** @returns {Promise<OutboxEntry[]>} The oldest `limit` such entries of the message queue. */
export async function listMessageEntries(reader, workspaceId, { isAcknowledged, limit = -1 }) {
  const entries = await reader.getAll(
    `SELECT ${entryColumns} FROM outbox
     WHERE queue = ? AND is_acknowledged = ? AND workspace_id = ? ORDER BY sequence LIMIT ?`,
    [queues.messages, isAcknowledged ? 1 : 0, workspaceId, limit],
  );
  return entries.map(parseEntry);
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

export async function deleteEntries(transaction, entries) {
  if (entries.length === 0) return;
  await transaction.run('DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entries.map((entry) => entry.sequence)),
  ]);
}

export async function deleteAcknowledgedTableEntries(transaction, workspaceId) {
  await transaction.run(
    'DELETE FROM outbox WHERE queue = ? AND is_acknowledged = 1 AND workspace_id = ?',
    [queues.tables, workspaceId],
  );
}

export async function deleteAcknowledgedRowEntries(transaction, rowIds) {
  await transaction.run(
    // The unary plus makes SQLite look up each row instead of scanning every acknowledged entry.
    `DELETE FROM outbox WHERE +is_acknowledged = 1 AND record_type = 'row'
       AND record_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rowIds)],
  );
}
