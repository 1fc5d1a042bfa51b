import { convertValue, isEmptyValue } from '@fieldstone/domain';

import { getRows } from '../../database/rows.js';
import { listFilledRows } from './fieldUsage.js';

export const rowsPerChunk = 500;

/**
 * Calls `onChunk(values)` with the non-empty values of `field`, oldest row first, until `signal`
 * aborts. Each chunk is a read of its own, so memory stays bounded and other work runs in between.
 */
export async function scanFieldValues(session, { field, signal, onChunk }) {
  let lastRow;
  do {
    const rows = await session.database.read(async (reader) => {
      const indexRows = await listFilledRows(reader, field, { lastRow, limit: rowsPerChunk });
      lastRow = indexRows[rowsPerChunk - 1];
      const rowIds = indexRows.map((row) => row.id);
      return [...(await getRows(reader, rowIds)).values()];
    });
    const values = rows.map((row) => convertValue(field, row.values[field.id]?.data));
    onChunk(values.filter((data) => !isEmptyValue(data)));
  } while (lastRow && !signal?.aborted);
}
