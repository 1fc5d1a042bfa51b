import { normalizeSearchText } from '../text.js';
import { addDays, getDayStart, getPeriodRange } from './periods.js';

/**
 * @typedef {object} Operator
 * @property {string} label User text that follows the field's name.
 * @property {'none' | 'text' | 'number' | 'day' | 'period' | 'choices'} operand What the
 *   condition's `value` holds.
 * @property {(field: object) => boolean} [isAvailable] The default is every field of the type.
 * @property {(value: unknown, field: object, context: object) => object} createPredicate
 */

const isEmpty = { label: 'is empty', operand: 'none', createPredicate: () => ({ kind: 'empty' }) };
export const emptinessOperators = { isEmpty, isNotEmpty: negateOperator('is not empty', isEmpty) };

const textContains = createTextOperator('contains', (text) => ({ kind: 'contains', text }));
const textIs = createTextOperator('is', (text) => createComparison('=', text));

export const textOperators = {
  contains: textContains,
  doesNotContain: negateOperator('does not contain', textContains),
  is: textIs,
  isNot: negateOperator('is not', textIs),
  startsWith: createTextOperator('starts with', (text) => ({ kind: 'startsWith', text })),
  ...emptinessOperators,
};

const numberIs = createNumberOperator('is', '=');

export const numberOperators = {
  isAtLeast: createNumberOperator('is at least', '>='),
  isAtMost: createNumberOperator('is at most', '<='),
  isMoreThan: createNumberOperator('is more than', '>'),
  isLessThan: createNumberOperator('is less than', '<'),
  is: numberIs,
  isNot: negateOperator('is not', numberIs),
  ...emptinessOperators,
};

export const dateOperators = {
  isWithin: createDateOperator('is', 'period', getPeriodRange),
  isOn: createDateOperator('is on', 'day', (day) => ({ firstDay: day, lastDay: day })),
  isBefore: createDateOperator('is before', 'day', (day) => ({ lastDay: addDays(day, -1) })),
  isAfter: createDateOperator('is after', 'day', (day) => ({ firstDay: addDays(day, 1) })),
  isOnOrBefore: createDateOperator('is on or before', 'day', (day) => ({ lastDay: day })),
  isOnOrAfter: createDateOperator('is on or after', 'day', (day) => ({ firstDay: day })),
  ...emptinessOperators,
};

const isAnyOf = createChoiceOperator('is any of', 'anyOf');

export const listOperators = {
  isAnyOf,
  isNoneOf: negateOperator('is none of', isAnyOf),
  hasAllOf: {
    ...createChoiceOperator('has all of', 'allOf'),
    isAvailable: (field) => Boolean(field.options.multiple),
  },
  ...emptinessOperators,
};

export const checkboxOperators = {
  isChecked: negateOperator('is checked', isEmpty),
  isNotChecked: { ...isEmpty, label: 'is not checked' },
};

function negateOperator(label, { operand, createPredicate }) {
  return {
    label,
    operand,
    createPredicate: (...parameters) => ({ ...createPredicate(...parameters), isNegated: true }),
  };
}

function createComparison(comparator, operand) {
  return { kind: 'compare', comparisons: [[comparator, operand]] };
}

function createTextOperator(label, createTextPredicate) {
  const createPredicate = (text) => createTextPredicate(normalizeSearchText(text.trim()));
  return { label, operand: 'text', createPredicate };
}

function createNumberOperator(label, comparator) {
  const createPredicate = (number) => createComparison(comparator, number);
  return { label, operand: 'number', createPredicate };
}

function createChoiceOperator(label, kind) {
  return { label, operand: 'choices', createPredicate: (choiceIds) => ({ kind, choiceIds }) };
}

/** A date without a time is the same day everywhere. One with a time falls on the viewer's day. */
function createDateOperator(label, operand, getDayRange) {
  function createPredicate(value, field, context) {
    const { firstDay, lastDay } = getDayRange(value, context);
    const getBound = (day) =>
      field.options.includeTime ? getDayStart(day, context.timeZone) : day;
    const comparisons = [];
    if (firstDay) comparisons.push(['>=', getBound(firstDay)]);
    if (lastDay) comparisons.push(['<', getBound(addDays(lastDay, 1))]);
    return { kind: 'compare', comparisons };
  }
  return { label, operand, createPredicate };
}
