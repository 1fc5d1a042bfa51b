import { listFields, listTables } from '../../../../src/data/tables/tableQueries.js';
import { listIndexedRowIds } from '../../../../src/database/rowIndex.js';

// Few rows are edited, so that devices often edit the same value.
const contendedRowCount = 4;

/** Returns a table that the device shows, its fields, and one of its fields and rows if it has any. */
export async function pickRecords(device, { random, workspaceId }) {
  const table = random.pick(await device.read(listTables, workspaceId));
  if (!table) return {};
  const fields = await device.read(listFields, table.id);
  const rowIds = await device.read(listIndexedRowIds, table.id);
  const rowId = random.pick(random.drawChance(0.7) ? rowIds.slice(0, contendedRowCount) : rowIds);
  return { table, fields, field: random.pick(fields), rowId };
}

/** Returns the id of a record of `type` that the device shows as deleted, or undefined. */
export async function pickDeletedId(device, { random }, type) {
  const records = await device.read((reader) =>
    reader.getAll(
      `SELECT id FROM server_records WHERE type = ?1 AND data ->> 'deletedAt' IS NOT NULL
       UNION SELECT record_id FROM outbox WHERE items ->> '$[0].type' = ?1 || '.delete'`,
      [type],
    ),
  );
  return random.pick(records)?.id;
}
