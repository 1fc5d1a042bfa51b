import { createRowMatcher } from '@fieldstone/domain';
import { ApiError } from '../errors.js';
import { rowStore } from '../tables/queries.js';
import { requireKeyTable } from './access.js';
import { scanRows } from './queries.js';
import { readRowPage } from './readRowPage.js';
import { createRowFormatter } from './rowFormat.js';
import { createRowOrder, formatRowCursor, hashRowQuery, parseRowCursor } from './rowOrder.js';
import { parseRowQuery } from './rowQuery.js';

const CHUNK_ROW_COUNT = 2000;

/**
 * Returns the positions of the first `count` matching rows behind `after`. Memory holds one chunk
 * and `count` positions. A sort has to see every row; creation order stops when it has enough.
 */
async function findFirstMatches(snapshot, { table, rowQuery, startedAt, after, count }) {
  const { conditions, sorts, timeZone } = rowQuery;
  const timeContext = { now: Date.parse(startedAt), timeZone };
  const isMatch = createRowMatcher(conditions, table.fields, timeContext);
  const { getPosition, compare } = createRowOrder(sorts);
  const isSorted = sorts.length > 0;
  const fieldIds = [
    ...conditions.map(({ fieldId }) => fieldId),
    ...sorts.map(({ field }) => field.id),
  ];
  const chunks = scanRows(snapshot, {
    tableId: table.id,
    fieldIds: [...new Set(fieldIds)],
    after: isSorted ? null : after,
    chunkRowCount: fieldIds.length > 0 ? CHUNK_ROW_COUNT : count,
  });

  let positions = [];
  for await (const rows of chunks) {
    const lastPosition = positions[count - 1];
    const matches = rows
      .filter((row) => isMatch(row.values))
      .map(getPosition)
      .filter((position) => !after || compare(position, after) > 0)
      .filter((position) => !lastPosition || compare(position, lastPosition) < 0);
    positions = [...positions, ...matches].sort(compare).slice(0, count);
    if (!isSorted && positions.length === count) break;
  }
  return positions;
}

export function listRows({ database }, target, { cursor, limit, format, ...query }) {
  return database.readSnapshot(async (snapshot) => {
    const table = await requireKeyTable(snapshot, target);
    const rowQuery = parseRowQuery(table.fields, query);
    const queryHash = hashRowQuery(table.id, rowQuery);
    // Every page resolves a period such as "today" at the time of the first page.
    const { startedAt, after } = cursor
      ? parseRowCursor(cursor, queryHash)
      : { startedAt: new Date().toISOString(), after: null };

    const search = { table, rowQuery, startedAt, after, count: limit + 1 };
    const candidates = await findFirstMatches(snapshot, search);
    const { rows, continuation } = await readRowPage(snapshot, { candidates, limit });
    return {
      rows: rows.map(createRowFormatter(table.fields, format)),
      nextCursor: continuation && formatRowCursor({ queryHash, startedAt, after: continuation }),
    };
  });
}

export function getRow({ database }, target, { format }) {
  return database.readSnapshot(async (snapshot) => {
    const table = await requireKeyTable(snapshot, target);
    const [row] = await rowStore.listByIds(snapshot, [target.rowId]);
    if (row?.tableId !== table.id || row.deletedAt) throw new ApiError('not_found');
    return createRowFormatter(table.fields, format)(row);
  });
}
