import { useCommand } from '../runtime/useCommand.js';
import { useLiveQuery } from '../runtime/useLiveQuery.js';
import {
  findRowIndex,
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
  return useCommand((session, query) => runRowQuery(session, query, listMatchingRowIds));
}

/** A command: `run({ query, rowId })` has the row's index among the matches, or -1, as `result`. */
export function useFindRowIndex() {
  return useCommand((session, { query, rowId }) =>
    runRowQuery(session, query, (reader, fullQuery) => findRowIndex(reader, fullQuery, rowId)),
  );
}

function runRowQuery({ adapters, database }, query, read) {
  return database.read((reader) => read(reader, { ...query, context: getQueryContext(adapters) }));
}

function omitSorts({ sorts, ...query }) {
  return query;
}
