import { areValuesEqual } from '@fieldstone/domain';
import { useCallback, useMemo, useState } from 'react';

import { shareUnchangedElements } from '../runtime/shareUnchangedElements.js';
import { getRowWindow } from './rowQueries.js';
import { useRowQuery } from './useRowQuery.js';
import { getWindowRange } from './windowRange.js';

const initialRange = getWindowRange(0, 0);

// With a selector, TanStack Query also shares structure between the results of different keys.
const selectWindow = (rowWindow) => rowWindow;
const shareUnchangedRows = shareUnchangedElements('rows');

/**
 * Holds only the rows around the visible range, so memory does not grow with the table.
 * `getRow(index)` is undefined outside the window. An unchanged row keeps its identity.
 *
 * @param {import('./rowQueries.js').RowQuery} query
 */
export function useRowWindow(query) {
  const { tableId } = query;
  const [position, setPosition] = useState({ tableId, range: initialRange });
  const range = position.tableId === tableId ? position.range : initialRange;
  if (position.tableId !== tableId) setPosition({ tableId, range });

  const { data, isPending, error, refetch } = useRowQuery(query, {
    scope: ['rowWindow'],
    range,
    topics: ['rows', 'structure', 'outbox', 'failures', 'comments'],
    read: (reader, fullQuery) => getRowWindow(reader, fullQuery, range),
    select: selectWindow,
    structuralSharing: shareUnchangedRows,
  });

  const setVisibleRange = useCallback(
    (firstIndex, lastIndex) => {
      const nextPosition = { tableId, range: getWindowRange(firstIndex, lastIndex) };
      setPosition((current) => (areValuesEqual(current, nextPosition) ? current : nextPosition));
    },
    [tableId],
  );
  const getRow = useCallback((index) => data?.rows[index - data.firstIndex], [data]);

  return useMemo(() => {
    const { rowCount = 0, isFuzzy = false } = data ?? {};
    return { rowCount, isFuzzy, isPending, error, refetch, getRow, setVisibleRange };
  }, [data, isPending, error, refetch, getRow, setVisibleRange]);
}
