import { createHash } from 'node:crypto';
import { createSortValueGetter, isInstant, isUuid } from '@fieldstone/domain';
import { z } from 'zod';
import { createParameterError } from './names.js';

// A cursor carries the sort values of the page's last row, and has to fit a URL.
const SORT_TEXT_LENGTH = 100;

const instantSchema = z.string().refine(isInstant);
const cursorSchema = z.object({
  queryHash: z.string(),
  startedAt: instantSchema,
  after: z.object({
    id: z.string().refine(isUuid),
    createdAt: instantSchema,
    sortValues: z.array(z.union([z.string(), z.number(), z.null()])),
  }),
});

function compareValues(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Returns the total order of `sorts`: by each sort with empty values last, then by creation.
 * `getPosition(row)` gives what `compare` takes.
 */
export function createRowOrder(sorts) {
  const getters = sorts.map(({ field }) => createSortValueGetter(field));
  const signs = sorts.map(({ direction }) => (direction === 'descending' ? -1 : 1));

  function getPosition({ id, createdAt, byteCount, values }) {
    const sortValues = sorts.map(({ field }, index) => {
      const value = getters[index](values[field.id]);
      return typeof value === 'string' ? value.slice(0, SORT_TEXT_LENGTH) : value;
    });
    return { id, createdAt, byteCount, sortValues };
  }

  function compare(first, second) {
    for (const [index, sign] of signs.entries()) {
      const firstValue = first.sortValues[index];
      const secondValue = second.sortValues[index];
      if (firstValue === secondValue) continue;
      if (firstValue === null) return 1;
      if (secondValue === null) return -1;
      return sign * compareValues(firstValue, secondValue);
    }
    return compareValues(first.createdAt, second.createdAt) || compareValues(first.id, second.id);
  }

  return { getPosition, compare };
}

/** Covers everything that gives a position its meaning, such as the order of a list's choices. */
export function hashRowQuery(tableId, { conditions, sorts, timeZone }) {
  const order = sorts.map(({ field: { id, type, options }, direction }) => [
    [id, type, direction, Boolean(options.includeTime)],
    options.choices?.map((choice) => choice.id),
  ]);
  const text = JSON.stringify([tableId, conditions, order, timeZone]);
  return createHash('sha256').update(text).digest('base64url').slice(0, 12);
}

export function formatRowCursor({ queryHash, startedAt, after: { id, createdAt, sortValues } }) {
  const text = JSON.stringify({ queryHash, startedAt, after: { id, createdAt, sortValues } });
  return Buffer.from(text).toString('base64url');
}

function decodeCursor(cursor) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return null;
  }
}

/** Returns `{startedAt, after}`, or throws invalid_request for a cursor of another query. */
export function parseRowCursor(cursor, queryHash) {
  const content = decodeCursor(cursor);
  if (content?.queryHash === queryHash) return content;
  throw createParameterError(
    'cursor',
    'Use the nextCursor of the same filter and sort. Start again if a sorted field was changed',
  );
}
