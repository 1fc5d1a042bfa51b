import { groupBy } from '../../../src/database/collections.js';
import { indexRows } from '../../../src/database/rowIndex.js';

const rollback = new Error('The rebuilt index must be rolled back');

async function listIndexEntries(reader) {
  const entries = await reader.getAll(
    'SELECT table_key, created_at, id, json(comparable_values), search_text FROM row_index',
  );
  return new Set(entries.map((entry) => JSON.stringify(Object.values(entry))));
}

async function rebuildIndex(transaction) {
  const rows = await transaction.getAll(
    `SELECT workspace_id AS workspaceId, id FROM server_records WHERE type = 'row'
     UNION SELECT workspace_id, record_id FROM outbox WHERE record_type = 'row'`,
  );
  await transaction.run('DELETE FROM row_index');
  for (const [workspaceId, workspaceRows] of groupBy(rows, (row) => row.workspaceId)) {
    const rowIds = workspaceRows.map((row) => row.id);
    await indexRows(transaction, workspaceId, rowIds);
  }
}

/** Compares the device's `row_index` with a rebuild, and leaves it unchanged. */
export async function listIndexDifferences(device) {
  let storedEntries;
  let rebuiltEntries;
  try {
    await device.runtime.getSession().database.write(async (transaction) => {
      storedEntries = await listIndexEntries(transaction);
      await rebuildIndex(transaction);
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
