import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getRowViews } from '../../../src/data/rows/rowView.js';
import { listFields } from '../../../src/data/tables/tableQueries.js';
import { listIndexedRowIds } from '../../../src/database/rowIndex.js';

/** Returns the rows that the table's grid shows, oldest first. */
export async function listRowViews(reader, tableId) {
  const rowIds = await listIndexedRowIds(reader, tableId);
  return getRowViews(reader, rowIds, await listFields(reader, tableId));
}

/** Returns the table's rows, oldest first, each as `{ [fieldName]: data }`. */
export async function listRowValues(reader, table) {
  const fields = await listFields(reader, table.id);
  const rows = await listRowViews(reader, table.id);
  return rows.map(({ values }) =>
    Object.fromEntries(fields.map(({ id, name }) => [name, values[id]])),
  );
}

/** Returns the raw content of every file of the device, write-ahead logs included. */
export function readDeviceFiles({ directory }) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'))
    .join('\n');
}
