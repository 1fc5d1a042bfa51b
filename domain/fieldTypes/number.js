import { numberOperators } from '../conditions/operators.js';
import { limits } from '../limits.js';
import { parseNumber } from '../numbers.js';
import { isShortText } from '../text.js';

/** @type {import('./index.js').FieldType} */
export const numberType = {
  label: 'Number',
  optionGuards: {
    decimals: (value) => Number.isInteger(value) && value >= 0 && value <= limits.numberDecimals,
    min: Number.isFinite,
    max: Number.isFinite,
    unit: (value) => isShortText(value, limits.unitLength),
  },

  getOptionsProblem({ min, max }) {
    return (min ?? -Infinity) > (max ?? Infinity) ? 'The minimum is above the maximum' : null;
  },

  getShapeProblem: (field, data) => (Number.isFinite(data) ? null : 'This field takes a number'),

  getConstraintProblem({ options: { min, max } }, data) {
    if (data < (min ?? -Infinity)) return `Must be at least ${min}`;
    if (data > (max ?? Infinity)) return `Must be at most ${max}`;
    return null;
  },

  parseText: (field, text, { decimalSeparator }) =>
    parseNumber(text, decimalSeparator).value ?? null,
  getComparableValue: (field, data) => data,
  operators: numberOperators,
  isSearchable: true,
};
