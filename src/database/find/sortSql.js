import { createSelectionSql, createValueSql } from './conditionSql.js';
import { joinSql, sql } from './sql.js';

// SQLite orders numbers before text and text before blobs.
const highestValue = sql`x''`;
const lowestValue = sql`-9e999`;

/** @returns {import('./resultCache.js').SortKey[]} Keys that put empty values last. */
export function createSortKeys(sorts, fields) {
  return sorts.map(({ fieldId, direction }) => {
    const value = createSortValueSql(fields.find((field) => field.id === fieldId));
    const isDescending = direction === 'descending';
    const expression = sql`ifnull(${value}, ${isDescending ? lowestValue : highestValue})`;
    return { expression, isDescending };
  });
}

function createSortValueSql(field) {
  // The index omits an unchecked value, which still has a direction.
  if (field.type === 'checkbox') return sql`${createValueSql(field)} IS NOT NULL`;
  if (field.type !== 'list') return createValueSql(field);
  if (!field.options.multiple) return createChoicePositionSql(field, createValueSql(field));
  const position = createChoicePositionSql(field, sql`value`);
  return sql`(SELECT min(${position}) FROM ${createSelectionSql(field)})`;
}

function createChoicePositionSql({ options: { choices = [] } }, choiceId) {
  if (!choices?.length) return sql`NULL`;
  const branches = choices.map((choice, position) => sql`WHEN ${choice.id} THEN ${position}`);
  return sql`CASE ${choiceId} ${joinSql(branches, ' ')} END`;
}
