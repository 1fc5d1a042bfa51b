import { convertValue, fieldTypes, getComparableValue } from '@fieldstone/domain';

import { storeAttachmentUses } from './attachmentUses.js';
import { groupBy, splitIntoChunks } from './collections.js';
import { getProjectedRecords } from './rows.js';
import { getStructureRecord, listStructureRecords } from './structure.js';

// Bounds memory, and the time that one step holds the JavaScript thread.
const rowsPerStep = 500;

// Alphabets from Latin to Arabic, whose words are separated by spaces.
const wordPattern = /[a-z'\u00c0-\u06ff-]{3,}/g;

/** Returns the distinct words of normalized text that a misspelled search can be corrected to. */
export function listDictionaryWords(text) {
  return [...new Set(text.match(wordPattern))];
}

/** Returns the name of a field's property in `row_index.comparable_values`. */
export function getIndexKey(field) {
  return `f${field.key.toString(36)}`;
}

/**
 * Brings `row_index` in line with the server's rows and the outbox.
 *
 * @param {Map<string, object>} [knownServerRows] The server's state of every row in `rowIds`.
 */
export async function indexRows(transaction, workspaceId, rowIds, knownServerRows) {
  for (const chunk of splitIntoChunks(rowIds, rowsPerStep)) {
    const rows = await getProjectedRecords(transaction, 'row', chunk, knownServerRows);
    const liveRows = [...rows.values()].filter((row) => !row.deletedAt);
    const absentIds = chunk.filter((id) => !rows.has(id) || rows.get(id).deletedAt);

    await removeFromIndex(transaction, workspaceId, absentIds);
    for (const [tableId, tableRows] of groupBy(liveRows, (row) => row.tableId)) {
      await addToIndex(transaction, tableId, tableRows);
    }
    await recordLatestRow(transaction, workspaceId, liveRows);
    transaction.reportChange('rows', workspaceId);
  }
}

export async function listIndexedRowIds(reader, tableId) {
  const rows = await reader.getAll(
    `SELECT id FROM row_index
     WHERE table_key = (SELECT key FROM structure WHERE id = ? AND type = 'table')`,
    [tableId],
  );
  return rows.map((row) => row.id);
}

async function removeFromIndex(transaction, workspaceId, rowIds) {
  if (rowIds.length === 0) return;
  const uses = rowIds.map((id) => ({ id, attachmentIds: [] }));
  await storeAttachmentUses(transaction, workspaceId, uses);
  await transaction.run('DELETE FROM row_index WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(rowIds),
  ]);
}

async function addToIndex(transaction, tableId, rows) {
  const table = await getStructureRecord(transaction, 'table', tableId);
  // After a sign-out the outbox can hold rows of a table that the next pull brings back.
  if (!table) return;

  const fields = await listStructureRecords(transaction, 'field', tableId);
  const columns = fields.map((field) => ({ field, indexKey: getIndexKey(field) }));
  const tuples = rows.map((row) => createIndexTuple(row, columns));
  await transaction.run(
    `INSERT OR REPLACE INTO row_index (table_key, created_at, id, comparable_values, search_text)
     SELECT ?, value ->> 0, value ->> 1, jsonb(value -> 2), value ->> 3 FROM json_each(?)`,
    [table.key, JSON.stringify(tuples)],
  );

  const fileFields = fields.filter(({ type }) => type === 'file');
  const uses = rows.map(({ id, values }) => ({
    id,
    tableId,
    attachmentIds: fileFields.flatMap((field) => convertValue(field, values[field.id]?.data) ?? []),
  }));
  await storeAttachmentUses(transaction, table.workspaceId, uses);

  const words = listDictionaryWords(tuples.map(([, , , searchText]) => searchText).join('\n'));
  await transaction.run(
    `INSERT OR IGNORE INTO table_words (table_key, word_length, word)
     SELECT ?, length(value), value FROM json_each(?)`,
    [table.key, JSON.stringify(words)],
  );
}

function createIndexTuple(row, columns) {
  const comparableValues = {};
  const searchParts = [];
  for (const { field, indexKey } of columns) {
    const value = getComparableValue(field, convertValue(field, row.values[field.id]?.data));
    if (value === null) continue;
    comparableValues[indexKey] = value;
    if (fieldTypes[field.type].isSearchable) searchParts.push(value);
  }
  return [Date.parse(row.createdAt), row.id, comparableValues, searchParts.join('\n')];
}

async function recordLatestRow(transaction, workspaceId, rows) {
  if (rows.length === 0) return;
  const latestRow = rows.reduce((latest, row) => (row.updatedAt > latest.updatedAt ? row : latest));
  await transaction.run(
    `INSERT INTO latest_rows (workspace_id, row_id, updated_at) VALUES (?, ?, ?)
     ON CONFLICT (workspace_id) DO UPDATE SET row_id = excluded.row_id, updated_at = excluded.updated_at
     WHERE excluded.updated_at >= updated_at`,
    [workspaceId, latestRow.id, latestRow.updatedAt],
  );
}
