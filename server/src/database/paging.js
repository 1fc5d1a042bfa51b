import { isStorableText, isUuid } from '@fieldstone/domain';
import { ApiError } from '../errors.js';

export function createCursorError() {
  return new ApiError('invalid_request', { detail: 'cursor must be the nextCursor of this list' });
}

function parseCursor(cursor) {
  const text = Buffer.from(cursor, 'base64url').toString();
  const [, id, sortKey] = /^([^ ]*) (.*)$/s.exec(text) ?? [];
  if (!isUuid(id) || !isStorableText(sortKey)) throw createCursorError();
  return { id, sortKey };
}

function formatCursor({ id, sortKey }) {
  return Buffer.from(`${id} ${sortKey}`).toString('base64url');
}

/**
 * Resolves to `{records, nextCursor}`. `listRecords({after, limit})` returns records ordered by
 * their text `sortKey` and `id`, starting behind `after`, which is null on the first page.
 */
export async function readPage({ cursor, limit }, listRecords) {
  const after = cursor ? parseCursor(cursor) : null;
  const records = await listRecords({ after, limit: limit + 1 });
  const nextCursor = records.length > limit ? formatCursor(records[limit - 1]) : null;
  for (const record of records) delete record.sortKey;
  return { records: records.slice(0, limit), nextCursor };
}
