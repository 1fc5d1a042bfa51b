import { listApplicableConditions, listApplicableSorts } from '@fieldstone/domain';

import {
  createConditionsSql,
  createPredicateSql,
  createValueSql,
} from '../../database/find/conditionSql.js';
import { getResult } from '../../database/find/resultCache.js';
import { createSearchSql, listSearchWords } from '../../database/find/searchSql.js';
import { createSortKeys } from '../../database/find/sortSql.js';
import { createRawSql, joinSql, joinWithAnd, runSql, sql } from '../../database/find/sql.js';
import { correctSearchWords } from '../../database/find/typoCorrection.js';
import { getStructureRecord } from '../../database/structure.js';
import { listFields } from '../tables/tableQueries.js';
import { getRowViews } from './rowView.js';

/**
 * Which rows of a table to read. Conditions and sorts that do not fit its fields are ignored.
 * Pass these functions the reader of `database.read`, not a transaction.
 *
 * @typedef {object} RowQuery
 * @property {string} workspaceId
 * @property {string} tableId
 * @property {string} [search]
 * @property {object[]} [conditions]
 * @property {object[]} [sorts]
 * @property {{ fieldId: string, choiceId: string | null }} [group] One column of a board.
 * @property {{ now, timeZone, weekStartsOn?, decimalSeparator }} context The hooks add it.
 */

/**
 * Reads `length` rows from `firstIndex`. A range past the end moves back to the last rows.
 * `isFuzzy` tells that the search had no match as typed, and that the rows match a correction.
 *
 * @param {RowQuery} query
 * @returns {Promise<{ rowCount: number, firstIndex: number, rows: object[], isFuzzy: boolean }>}
 */
export async function getRowWindow(reader, query, range) {
  const fields = await listFields(reader, query.tableId);
  const { table, order, rowCount, isFuzzy } = await findSortedRows(reader, query, fields);
  if (rowCount === 0) return { rowCount, firstIndex: 0, rows: [], isFuzzy };

  const firstIndex = Math.max(0, Math.min(range.firstIndex, rowCount - range.length));
  const matches = await runSql(
    reader,
    sql`SELECT id FROM ${table} ORDER BY ${order} LIMIT ${range.length} OFFSET ${firstIndex}`,
  );
  const rowIds = matches.map((match) => match.id);
  return { rowCount, firstIndex, rows: await getRowViews(reader, rowIds, fields), isFuzzy };
}

/** Returns the id of every matching row, in order. Its memory use grows with the result. */
export async function listMatchingRowIds(reader, query) {
  const fields = await listFields(reader, query.tableId);
  const { table, order } = await findSortedRows(reader, query, fields);
  const matches = await runSql(reader, sql`SELECT id FROM ${table} ORDER BY ${order}`);
  return matches.map((match) => match.id);
}

/** Returns the index of a row among the matching rows, or -1 when it does not match. */
export async function findRowIndex(reader, query, rowId) {
  const fields = await listFields(reader, query.tableId);
  const { table, order } = await findSortedRows(reader, query, fields);
  const [match] = await runSql(
    reader,
    sql`SELECT rowIndex
        FROM (SELECT id, row_number() OVER (ORDER BY ${order}) - 1 AS rowIndex FROM ${table})
        WHERE id = ${rowId} LIMIT 1`,
  );
  return match?.rowIndex ?? -1;
}

/** Returns `{ totalCount, matchCount, sumsByFieldId }`, with a sum for each number field. */
export async function getRowSummary(reader, query) {
  const fields = await listFields(reader, query.tableId);
  const numberFields = fields.filter((field) => field.type === 'number');
  const values = numberFields.map(createValueSql);
  const { table, rowCount } = await findRows(reader, query, { fields, values });

  const totals = numberFields.map((_, index) => createRawSql(`total(value${index}) AS "${index}"`));
  const [sums] =
    totals.length > 0
      ? await runSql(reader, sql`SELECT ${joinSql(totals, ', ')} FROM ${table}`)
      : [];
  return {
    totalCount: await countTableRows(reader, query.tableId),
    matchCount: rowCount,
    sumsByFieldId: Object.fromEntries(numberFields.map((field, index) => [field.id, sums[index]])),
  };
}

/**
 * Returns `{ choiceId, rowCount }` for each choice of a single-select field, in order, and then for
 * the rows without a value (`choiceId` is null). For any other field the list is empty.
 */
export async function listGroupCounts(reader, query, fieldId) {
  const fields = await listFields(reader, query.tableId);
  const field = fields.find(({ id }) => id === fieldId);
  if (field?.type !== 'list' || field.options.multiple) return [];

  const sortKeys = createSortKeys([{ fieldId, direction: 'ascending' }], fields);
  const { table } = await findRows(reader, { ...query, group: null }, { fields, sortKeys });
  const groups = await runSql(
    reader,
    sql`SELECT iif(typeof(key0) = 'blob', NULL, key0) AS position, count(*) AS rowCount
        FROM ${table} GROUP BY key0`,
  );
  const countsByPosition = new Map(groups.map((group) => [group.position, group.rowCount]));
  const getCount = (position) => countsByPosition.get(position) ?? 0;
  return [
    ...(field.options.choices ?? []).map((choice, position) => ({
      choiceId: choice.id,
      rowCount: getCount(position),
    })),
    { choiceId: null, rowCount: getCount(null) },
  ];
}

/** Returns a map from the id of each table of a workspace to its number of rows. */
export async function getTableRowCounts(reader, workspaceId) {
  const tables = await reader.getAll(
    `SELECT id, (SELECT count(*) FROM row_index WHERE table_key = structure.key) AS rowCount
     FROM structure WHERE type = 'table' AND parent_id = ? AND data ->> 'deletedAt' IS NULL`,
    [workspaceId],
  );
  return Object.fromEntries(tables.map((table) => [table.id, table.rowCount]));
}

async function countTableRows(reader, tableId) {
  const tableFilter = await createTableFilter(reader, tableId);
  const [{ rowCount }] = await runSql(
    reader,
    sql`SELECT count(*) AS rowCount FROM row_index WHERE ${tableFilter}`,
  );
  return rowCount;
}

function findSortedRows(reader, query, fields) {
  const sortKeys = createSortKeys(listApplicableSorts(query.sorts ?? [], fields), fields);
  return findRows(reader, query, { fields, sortKeys });
}

async function findRows(reader, query, { fields, sortKeys, values }) {
  const { tableId, search, context } = query;
  const tableFilter = await createTableFilter(reader, tableId);
  const conditions = listApplicableConditions(query.conditions ?? [], fields);
  const groupFilter = createGroupFilter(query.group, fields);
  const conditionFilter = createConditionsSql(conditions, fields, context);

  // Correction looks at the whole table, so the columns of a board all get the same one.
  const words = listSearchWords(search ?? '');
  const correctedTerms = await correctSearchWords(reader, words, { tableFilter, fields, context });
  const terms = correctedTerms ?? words.map((word) => [word]);
  const searchFilter = createSearchSql(terms, fields, context);

  const filter = joinWithAnd([tableFilter, groupFilter, conditionFilter, searchFilter]);
  const result = await getResult(reader, { filter, sortKeys, values });
  return { ...result, isFuzzy: correctedTerms !== null && result.rowCount > 0 };
}

async function createTableFilter(reader, tableId) {
  const table = await getStructureRecord(reader, 'table', tableId);
  return table ? sql`table_key = ${table.key}` : sql`0`;
}

function createGroupFilter(group, fields) {
  if (!group) return sql`1`;
  const field = fields.find(({ id }) => id === group.fieldId);
  if (field?.type !== 'list') return sql`0`;
  const { choiceId } = group;
  const predicate = choiceId ? { kind: 'anyOf', choiceIds: [choiceId] } : { kind: 'empty' };
  return createPredicateSql(field, predicate);
}
