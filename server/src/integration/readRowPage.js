import { rowStore } from '../tables/queries.js';

const PAGE_BYTE_COUNT = 4 * 1024 * 1024;

function countFittingRows(candidates) {
  let byteCount = 0;
  for (const [index, candidate] of candidates.entries()) {
    byteCount += candidate.byteCount;
    // The first row is sent whatever its size, so that the cursor always advances.
    if (byteCount > PAGE_BYTE_COUNT && index > 0) return index;
  }
  return candidates.length;
}

/**
 * Loads the leading `candidates`, each with `id` and `byteCount`, that fit `limit` and the page's
 * size. `continuation` is the last of them when others follow, and null on the last page.
 */
export async function readRowPage(snapshot, { candidates, limit }) {
  const rowCount = countFittingRows(candidates.slice(0, limit));
  const ids = candidates.slice(0, rowCount).map(({ id }) => id);
  const rowsById = new Map((await rowStore.listByIds(snapshot, ids)).map((row) => [row.id, row]));
  return {
    rows: ids.map((id) => rowsById.get(id)),
    continuation: rowCount < candidates.length ? candidates[rowCount - 1] : null,
  };
}
