import { useMemo } from 'react';

import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { getContextKey, useQueryContext } from './useQueryContext.js';

/**
 * A live query over the rows that `query` selects. While the result of a changed `query` is read,
 * `data` keeps the previous result of the same `scope`, so the screen does not flash empty.
 *
 * @param {unknown[]} options.scope Names the result, and what it is of, such as a field.
 * @param {unknown} [options.range] Any other parameter of `read`.
 * @param {(reader: object, query: import('./rowQueries.js').RowQuery) => Promise} options.read
 */
export function useRowQuery(query, { scope, range, read, enabled = true, ...options }) {
  const context = useQueryContext();
  const contextKey = useMemo(() => getContextKey(context), [context]);
  const scopeKey = JSON.stringify([query.tableId, query.group, ...scope]);

  return useLiveQuery({
    key: [scopeKey, query, contextKey, range],
    topics: ['rows', 'structure'],
    workspaceId: query.workspaceId,
    enabled: enabled && Boolean(query.tableId),
    read: (reader) => read(reader, { ...query, context }),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey.includes(scopeKey) ? previousData : undefined,
    ...options,
  });
}
