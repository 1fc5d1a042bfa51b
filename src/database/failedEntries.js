import { getItemTarget } from '@fieldstone/domain';

import { groupBy, splitIntoChunks } from './collections.js';
import { getRetainedFields } from './retainedFields.js';
import { getRows } from './rows.js';
import { getStructureRecords } from './structure.js';

/**
 * One refused item, after the attachments that it needs and, when it is a create, before the items
 * that depend on it.
 * `labels` keeps the names that make the entry readable after its workspace is erased.
 *
 * @typedef {object} FailedEntry
 * @property {number} id
 * @property {string} workspaceId
 * @property {string} recordType
 * @property {string} recordId
 * @property {string | null} fieldId Set when the entry is one value.
 * @property {string} code
 * @property {string} reason
 * @property {object[]} items
 * @property {{ workspaceName?: string, tableName?: string, recordName?: string, fields: object[],
 *   liveRowVersion?: number }} labels `liveRowVersion` is the row's version on this device when the
 *   entry failed, unless the row was deleted here.
 */

const entryColumns = `id, workspace_id AS workspaceId, record_type AS recordType,
  record_id AS recordId, field_id AS fieldId, code, reason, labels, items`;

function parseEntry(entry) {
  return { ...entry, labels: JSON.parse(entry.labels), items: JSON.parse(entry.items) };
}

/** Returns the item that names an entry: a message or a value, not the attachments before it. */
export function getMainItem(items) {
  return items.find((item) => item.type !== 'attachment.create') ?? items[0];
}

/**
 * Call this before the items leave the outbox, while the records that they create are readable.
 *
 * @param {{ failure: object, items: object[] }[]} groups
 */
export async function addFailedEntries(transaction, workspaceId, groups) {
  for (const chunk of splitIntoChunks(groups, 500)) {
    const entries = chunk.map(({ failure: { code, reason }, items }) => {
      const mainItem = getMainItem(items);
      const { recordType, recordId } = getItemTarget(mainItem, workspaceId);
      const fieldId = mainItem.fieldId ?? null;
      const hasMessages = items.some((item) => item.type === 'message.create');
      return { recordType, recordId, fieldId, hasMessages, code, reason, items };
    });
    const getLabels = await loadLabels(transaction, workspaceId, entries);
    await transaction.run(
      `INSERT INTO failed_entries
         (workspace_id, record_type, record_id, field_id, has_messages, code, reason, labels, items)
       SELECT ?, value ->> 'recordType', value ->> 'recordId', value ->> 'fieldId',
         value ->> 'hasMessages', value ->> 'code', value ->> 'reason',
         value -> 'labels', value -> 'items'
       FROM json_each(?) ORDER BY key`,
      [
        workspaceId,
        JSON.stringify(entries.map((entry) => ({ ...entry, labels: getLabels(entry) }))),
      ],
    );
    transaction.reportChange('failures', workspaceId);
  }
}

async function loadLabels(reader, workspaceId, entries) {
  const records = await getStructureRecords(reader, workspaceId);
  const rowIds = entries.filter((entry) => entry.recordType === 'row').map((row) => row.recordId);
  const rows = await getRows(reader, rowIds);
  const retainedFields = await getRetainedFields(reader, workspaceId);

  return ({ recordType, recordId, items }) => {
    const record = recordType === 'row' ? rows.get(recordId) : records.get(recordId);
    const fieldIds = recordType === 'row' ? new Set(items.map((item) => item.fieldId)) : [];
    return {
      workspaceName: records.get(workspaceId)?.name,
      tableName: records.get(record?.tableId)?.name,
      recordName: record?.name,
      fields: [...fieldIds]
        .map((fieldId) => records.get(fieldId) ?? retainedFields.get(fieldId))
        .filter(Boolean),
      liveRowVersion: record?.deletedAt ? undefined : record?.version,
    };
  };
}

/** @returns {Promise<FailedEntry[]>} Newest first. */
export async function listFailedEntries(reader, { recordId = null, limit = -1 } = {}) {
  const entries = await reader.getAll(
    `SELECT ${entryColumns} FROM failed_entries
     ${recordId ? 'WHERE record_id = ?' : ''} ORDER BY id DESC LIMIT ?`,
    recordId ? [recordId, limit] : [limit],
  );
  return entries.map(parseEntry);
}

/** @returns {Promise<FailedEntry[]>} The entries that create a message, oldest first. */
export async function listFailedMessageEntries(reader, workspaceId) {
  const entries = await reader.getAll(
    `SELECT ${entryColumns} FROM failed_entries WHERE workspace_id = ? AND has_messages ORDER BY id`,
    [workspaceId],
  );
  return entries.map(parseEntry);
}

/** @returns {Promise<FailedEntry | null>} */
export async function getFailedEntry(reader, id) {
  const entry = await reader.getFirst(`SELECT ${entryColumns} FROM failed_entries WHERE id = ?`, [
    id,
  ]);
  return entry && parseEntry(entry);
}

/** Returns a Map from row id to the `{ id, fieldId, code }` of each of its failed values. */
export async function getFailedValuesByRowId(reader, rowIds) {
  const entries = await reader.getAll(
    `SELECT id, workspace_id AS workspaceId, record_id AS rowId, field_id AS fieldId, code
     FROM failed_entries
     WHERE field_id IS NOT NULL AND record_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rowIds)],
  );
  return groupBy(entries, (entry) => entry.rowId);
}

/** Returns a Map from workspace id to its number of failed entries. */
export async function countFailedEntriesByWorkspace(reader) {
  const counts = await reader.getAll(
    'SELECT workspace_id AS workspaceId, count(*) AS entryCount FROM failed_entries GROUP BY 1',
  );
  return new Map(counts.map(({ workspaceId, entryCount }) => [workspaceId, entryCount]));
}

export async function deleteFailedEntry(transaction, { id, workspaceId }) {
  await transaction.run('DELETE FROM failed_entries WHERE id = ?', [id]);
  transaction.reportChange('failures', workspaceId);
}
