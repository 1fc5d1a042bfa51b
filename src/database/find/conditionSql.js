import { compileCondition } from '@fieldstone/domain';

import { getIndexKey } from '../rowIndex.js';
import { createRawSql, joinSql, joinWithAnd, sql } from './sql.js';

const predicateBuilders = {
  empty: (field) => sql`${createValueSql(field)} IS NULL`,

  compare: (field, { comparisons }) =>
    joinWithAnd(
      comparisons.map(
        ([comparator, operand]) =>
          sql`${createValueSql(field)} ${createRawSql(comparator)} ${createOperandSql(operand)}`,
      ),
    ),

  contains: (field, { text }) => sql`instr(${createValueSql(field)}, ${text}) > 0`,
  startsWith: (field, { text }) => sql`instr(${createValueSql(field)}, ${text}) = 1`,

  anyOf(field, { choiceIds }) {
    const choices = createChoiceSetSql(choiceIds);
    if (!field.options.multiple) return sql`${createValueSql(field)} IN ${choices}`;
    return sql`EXISTS (SELECT 1 FROM ${createSelectionSql(field)} WHERE value IN ${choices})`;
  },

  allOf: (field, { choiceIds }) =>
    sql`(SELECT count(*) FROM ${createSelectionSql(field)}
         WHERE value IN ${createChoiceSetSql(choiceIds)}) = ${new Set(choiceIds).size}`,
};

/** Returns the expression for a field's comparable value in `row_index`; NULL when it is empty. */
export function createValueSql(field) {
  return createRawSql(`(comparable_values ->> '$.${getIndexKey(field)}')`);
}

/** Returns a table whose `value` column holds the selected choices of a multi-select field. */
export function createSelectionSql(field) {
  return createRawSql(`json_each(comparable_values, '$.${getIndexKey(field)}')`);
}

/** The SQL form of `evaluatePredicate`. NULL stands for false. */
export function createPredicateSql(field, predicate) {
  const test = predicateBuilders[predicate.kind](field, predicate);
  return predicate.isNegated ? sql`(${test}) IS NOT TRUE` : test;
}

/** Returns the expression that holds for the rows that meet every condition. */
export function createConditionsSql(conditions, fields, context) {
  return joinWithAnd(
    conditions.map((condition) => {
      const { field, predicate } = compileCondition(condition, fields, context);
      return createPredicateSql(field, predicate);
    }),
  );
}

// SQLite can round a decimal differently from JavaScript, so an operand takes the same path
// through JSON as the indexed values.
function createOperandSql(operand) {
  return sql`(${JSON.stringify(operand)} ->> '$')`;
}

function createChoiceSetSql(choiceIds) {
  // SQLite compares with up to two values directly. A longer list would only use up parameters.
  if (choiceIds.length <= 2)
    return sql`(${joinSql(
      choiceIds.map((id) => sql`${id}`),
      ', ',
    )})`;
  return sql`(SELECT value FROM json_each(${JSON.stringify(choiceIds)}))`;
}
