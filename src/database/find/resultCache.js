import { createRawSql, joinSql, runSql, sql } from './sql.js';

/**
 * Keeps the results of recent queries in SQLite's temporary tables, outside JavaScript's heap.
 * A result is stored in its sort order, so a page at any offset needs no sorting, and after an
 * edit only the changed rows are evaluated again.
 *
 * @typedef {{ expression: import('./sql.js').Sql, isDescending: boolean }} SortKey
 *
 * @typedef {object} Selection
 * @property {import('./sql.js').Sql} filter An expression over `row_index`.
 * @property {SortKey[]} [sortKeys]
 * @property {import('./sql.js').Sql[]} [values] Stored as the columns `value0`, `value1` and so on.
 *
 * @typedef {object} Result
 * @property {import('./sql.js').Sql} table A table or subquery with the column `id`, one
 *   for each value, and `key0`, `key1` and so on for the sort keys.
 * @property {import('./sql.js').Sql} order The terms of its ORDER BY clause.
 * @property {number} rowCount
 */

// A result that is more changes behind than the log holds is rebuilt.
const changeLogLength = 2_000;
// A board reads one result for each visible column.
const maximumResultCount = 24;
const maximumStoredRowCount = 400_000;
// One screen reads its rows and their summary in turn, however large they are.
const minimumResultCount = 3;

// Temporary tables belong to a connection. Each Map is ordered from least to most recently used.
const resultsByReader = new WeakMap();
let lastTableNumber = 0;

/**
 * Returns the current result of `selection`. It is valid until the next call.
 * `reader` must not be a transaction, whose rollback would discard the result's table.
 *
 * @param {Selection} selection
 * @returns {Promise<Result>}
 */
export async function getResult(reader, selection) {
  const revision = await getIndexRevision(reader);
  const results = resultsByReader.get(reader);
  const signature = JSON.stringify(selection);
  const isRepeated = results.has(signature);
  const result = results.get(signature) ?? describeResult(selection);
  results.delete(signature);
  results.set(signature, result);

  // Finding the first page costs a third of storing every row in order, and many sorted queries,
  // such as those of a half-typed search, are never read again.
  const isDeferred = !isRepeated && selection.sortKeys?.length > 0;
  if (!isDeferred && result.revision !== revision) {
    await refreshResult(reader, result, { selection, revision });
  }
  await evictResults(reader, results);
  return isDeferred ? getUnstoredResult(reader, result, selection) : result;
}

/** Returns a number that grows with every change to `row_index`. */
export async function getIndexRevision(reader) {
  if (!resultsByReader.has(reader)) {
    await createChangeLog(reader);
    resultsByReader.set(reader, new Map());
  }
  const { revision } = await reader.getFirst('SELECT max(revision) AS revision FROM index_changes');
  return revision ?? 0;
}

async function createChangeLog(reader) {
  // Results hold users' values, which must not outlive them in a temporary file.
  await reader.getAll('PRAGMA temp_store = MEMORY');
  await reader.getAll(
    'CREATE TEMP TABLE IF NOT EXISTS index_changes (revision INTEGER PRIMARY KEY, row_id TEXT)',
  );
  for (const [event, row] of Object.entries({ insert: 'NEW', update: 'NEW', delete: 'OLD' })) {
    await reader.getAll(
      `CREATE TEMP TRIGGER IF NOT EXISTS log_index_${event} AFTER ${event} ON row_index BEGIN
         INSERT INTO index_changes (row_id) VALUES (${row}.id);
         DELETE FROM index_changes WHERE revision = last_insert_rowid() - ${changeLogLength};
       END`,
    );
  }
}

function describeResult({ sortKeys = [], values = [] }) {
  lastTableNumber += 1;
  const createColumn = (name, expression) => ({ name, expression });
  const orderTerms = sortKeys.map((key, index) => `key${index}${key.isDescending ? ' DESC' : ''}`);
  const columns = [
    ...sortKeys.map((key, index) => createColumn(`key${index}`, key.expression)),
    createColumn('created_at', sql`created_at`),
    createColumn('id', sql`id`),
    ...values.map((value, index) => createColumn(`value${index}`, value)),
  ];
  return {
    table: createRawSql(`temp.result_${lastTableNumber}`),
    order: createRawSql([...orderTerms, 'created_at', 'id'].join(', ')),
    columnNames: createRawSql(columns.map((column) => column.name).join(', ')),
    projection: joinSql(
      columns.map(({ name, expression }) => sql`${expression} AS ${createRawSql(name)}`),
      ', ',
    ),
    rowCount: 0,
    revision: -Infinity,
  };
}

async function getUnstoredResult(reader, { order, projection }, { filter }) {
  const table = sql`(SELECT ${projection} FROM row_index WHERE ${filter})`;
  return { table, order, rowCount: await countRows(reader, table) };
}

async function refreshResult(reader, result, { selection: { filter }, revision }) {
  const { table, order, columnNames, projection } = result;
  if (revision - result.revision > changeLogLength) {
    await runSql(reader, sql`DROP TABLE IF EXISTS ${table}`);
    await runSql(
      reader,
      sql`CREATE TABLE ${table} (${columnNames}, PRIMARY KEY (${order})) WITHOUT ROWID`,
    );
    await runSql(
      reader,
      sql`INSERT INTO ${table} SELECT ${projection} FROM row_index WHERE ${filter}`,
    );
  } else {
    const changedIds = sql`
      SELECT DISTINCT row_id FROM index_changes WHERE revision > ${result.revision}`;
    await runSql(reader, sql`DELETE FROM ${table} WHERE id IN (${changedIds})`);
    // CROSS JOIN makes SQLite look up the changed rows instead of scanning their table.
    await runSql(
      reader,
      sql`INSERT INTO ${table} SELECT ${projection}
          FROM (${changedIds}) CROSS JOIN row_index ON id = row_id WHERE ${filter}`,
    );
  }
  Object.assign(result, { rowCount: await countRows(reader, table), revision });
}

async function countRows(reader, table) {
  const [{ rowCount }] = await runSql(reader, sql`SELECT count(*) AS rowCount FROM ${table}`);
  return rowCount;
}

async function evictResults(reader, results) {
  let storedRowCount = [...results.values()].reduce((sum, result) => sum + result.rowCount, 0);
  for (const [signature, result] of results) {
    const isOverLimit = results.size > maximumResultCount || storedRowCount > maximumStoredRowCount;
    if (!isOverLimit || results.size <= minimumResultCount) return;
    results.delete(signature);
    storedRowCount -= result.rowCount;
    await runSql(reader, sql`DROP TABLE IF EXISTS ${result.table}`);
  }
}
