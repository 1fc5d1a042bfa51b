import { convertValue } from '../conversion.js';
import { isDay } from '../dates.js';
import { fieldTypes } from '../fieldTypes/index.js';
import { findChoice } from '../fieldTypes/list.js';
import { isPlainObject } from '../guards.js';
import { limits } from '../limits.js';
import { isStorableText } from '../text.js';
import { getComparableValue, isEmptyValue } from '../values.js';
import { periods } from './periods.js';
import { evaluatePredicate } from './predicates.js';

/**
 * One test of a row's value. It refers to fields and choices by id, so renaming keeps it valid.
 *
 * @typedef {object} Condition
 * @property {string} fieldId
 * @property {string} operator A key of the field type's `operators`.
 * @property {string | number | string[] | null} [value] As the operator's `operand` requires.
 */

const operandCheckers = {
  none: () => null,
  text(value) {
    if (!isStorableText(value) || isEmptyValue(value)) return 'Enter the text to look for';
    const { conditionTextLength } = limits;
    return value.length > conditionTextLength
      ? `Use at most ${conditionTextLength} characters`
      : null;
  },
  number: (value) => (Number.isFinite(value) ? null : 'Enter a number'),
  // The adjacent days must have four-digit years too.
  day: (value) => (isDay(value) && value > '1001' && value < '9999' ? null : 'Choose a date'),
  period: (value) => (hasKey(periods, value) ? null : 'Choose a period'),
  choices(value, field) {
    if (!Array.isArray(value) || value.length === 0) return 'Select at least one choice';
    const areKnown = value.every((choiceId) => findChoice(field, choiceId));
    return areKnown ? null : 'This isn’t one of the list’s choices';
  },
};

/** Returns the operators that fit `field`, each with its `name`. The first is the default. */
export function listOperators(field) {
  return Object.entries(fieldTypes[field.type].operators)
    .filter(([, operator]) => operator.isAvailable?.(field) ?? true)
    .map(([name, operator]) => ({ name, ...operator }));
}

/** Returns the operator with this name if it fits `field`, or undefined. */
export function findOperator(field, name) {
  return listOperators(field).find((operator) => operator.name === name);
}

/** Returns the user-facing reason why `condition` cannot be applied to `fields`, or null. */
export function getConditionProblem(condition, fields) {
  if (!isPlainObject(condition)) return 'This isn’t a condition';
  const field = findField(fields, condition.fieldId);
  if (!field) return 'The field no longer exists';
  const operator = findOperator(field, condition.operator);
  if (!operator) return `Choose a comparison that fits “${field.name}”`;
  return operandCheckers[operator.operand](condition.value, field);
}

/** Like `getConditionProblem`, for a list of conditions. */
export function getConditionsProblem(conditions, fields) {
  if (!Array.isArray(conditions)) return 'This isn’t a list of conditions';
  if (conditions.length > limits.conditionCount) {
    return `Use at most ${limits.conditionCount} conditions`;
  }
  const problems = conditions.map((condition) => getConditionProblem(condition, fields));
  return problems.find(Boolean) ?? null;
}

/**
 * Returns the conditions that still apply after `fields` changed. A removed choice gives way to
 * its replacement, as it does in rows; a condition that no longer fits its field is left out.
 */
export function listApplicableConditions(conditions, fields) {
  return conditions
    .map((condition) => replaceRetiredChoices(condition, findField(fields, condition.fieldId)))
    .filter((condition) => !getConditionProblem(condition, fields));
}

/**
 * Returns `{ field, predicate }` for a condition, and throws for an invalid one.
 *
 * @param {import('./periods.js').TimeContext} context
 */
export function compileCondition(condition, fields, context) {
  const problem = getConditionProblem(condition, fields);
  if (problem) {
    throw new Error(`condition must be valid (${problem}), got ${JSON.stringify(condition)}`);
  }
  const field = findField(fields, condition.fieldId);
  const { createPredicate } = findOperator(field, condition.operator);
  return { field, predicate: createPredicate(condition.value, field, context) };
}

/**
 * Returns a function that tells whether `values`, a map from field id to data, meet every
 * condition. Throws for an invalid condition, so that a broken rule never matches every row.
 *
 * @param {Condition[]} conditions
 * @param {import('./periods.js').TimeContext} context
 */
export function createRowMatcher(conditions, fields, context) {
  const compiled = conditions.map((condition) => compileCondition(condition, fields, context));
  return (values) =>
    compiled.every(({ field, predicate }) => {
      const data = convertValue(field, values[field.id]);
      return evaluatePredicate(predicate, getComparableValue(field, data));
    });
}

function findField(fields, fieldId) {
  return fields.find((field) => field.id === fieldId && !field.deletedAt);
}

function hasKey(object, key) {
  return typeof key === 'string' && Object.hasOwn(object, key);
}

function replaceRetiredChoices(condition, field) {
  if (field?.type !== 'list' || !Array.isArray(condition.value)) return condition;
  const choiceIds = condition.value.flatMap((choiceId) => convertValue(field, choiceId) ?? []);
  return { ...condition, value: [...new Set(choiceIds)] };
}
