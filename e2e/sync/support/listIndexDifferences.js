import { groupBy } from '../../../src/database/collections.js';
import { indexMessages } from '../../../src/database/messageIndex.js';
import { indexRows } from '../../../src/database/rowIndex.js';

const rollback = new Error('The rebuilt index must be rolled back');

async function listIndexEntries(reader) {
  const entries = [
    ...(await reader.getAll(
      'SELECT table_key, created_at, id, json(comparable_values), search_text FROM row_index',
    )),
    ...(await reader.getAll('SELECT * FROM message_index')),
  ];
  return new Set(entries.map((entry) => JSON.stringify(Object.values(entry))));
}

async function rebuildIndex(transaction, recordType, indexRecords) {
  const records = await transaction.getAll(
    `SELECT workspace_id AS workspaceId, id FROM server_records WHERE type = ?1
     UNION SELECT workspace_id, record_id FROM outbox WHERE record_type = ?1`,
    [recordType],
  );
  await transaction.run(`DELETE FROM ${recordType}_index`);
  for (const [workspaceId, group] of groupBy(records, (record) => record.workspaceId)) {
    const ids = group.map((record) => record.id);
    await indexRecords(transaction, workspaceId, ids);
  }
}

/** Compares the device's `row_index` and `message_index` with a rebuild, and leaves them unchanged. */
export async function listIndexDifferences(device) {
  let storedEntries;
  let rebuiltEntries;
  try {
    await device.runtime.getSession().database.write(async (transaction) => {
      storedEntries = await listIndexEntries(transaction);
      await rebuildIndex(transaction, 'row', indexRows);
      await rebuildIndex(transaction, 'message', indexMessages);
      rebuiltEntries = await listIndexEntries(transaction);
      throw rollback;
    });
  } catch (error) {
    if (error !== rollback) throw error;
  }
  return [
    ...[...storedEntries]
      .filter((entry) => !rebuiltEntries.has(entry))
      .map((entry) => `unexpected ${entry}`),
    ...[...rebuiltEntries]
      .filter((entry) => !storedEntries.has(entry))
      .map((entry) => `missing ${entry}`),
  ];
}
