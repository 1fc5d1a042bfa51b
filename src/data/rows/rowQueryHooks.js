import { useCommand } from '../runtime/useCommand.js';
import { useLiveQuery } from '../runtime/useLiveQuery.js';
import {
  getRowSummary,
  getTableRowCounts,
  listGroupCounts,
  listMatchingRowIds,
} from './rowQueries.js';
import { getQueryContext } from './useQueryContext.js';
import { useRowQuery } from './useRowQuery.js';

/** `data` is `{ totalCount, matchCount, sumsByFieldId }`. */
export function useRowSummary(query) {
  return useRowQuery(omitSorts(query), { scope: ['rowSummary'], read: getRowSummary });
}

/** `data` is `{ choiceId, rowCount }` for each choice of a single-select field, then for null. */
export function useGroupCounts(query, fieldId) {
  return useRowQuery(omitSorts(query), {
    scope: ['groupCounts', fieldId],
    enabled: Boolean(fieldId),
    read: (reader, fullQuery) => listGroupCounts(reader, fullQuery, fieldId),
  });
}

/** `data` maps the id of each table to its number of rows. */
export function useTableRowCounts(workspaceId) {
  return useLiveQuery({
    key: ['tableRowCounts', workspaceId],
    topics: ['rows', 'structure'],
    workspaceId,
    read: (reader) => getTableRowCounts(reader, workspaceId),
  });
}

/** A command: `run(query)` has the id of every matching row as its `result`. */
export function useListMatchingRowIds() {
  return useCommand((session, query) => {
    const context = getQueryContext(session.adapters);
    return session.database.read((reader) => listMatchingRowIds(reader, { ...query, context }));
  });
}

function omitSorts({ sorts, ...query }) {
  return query;
}
