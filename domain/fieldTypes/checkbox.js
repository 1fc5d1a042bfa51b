import { checkboxOperators } from '../conditions/operators.js';
import { isBoolean } from '../guards.js';

const checkedWords = ['yes', 'y', 'true', '1', 'x', 'checked', '✓', '✔'];
const uncheckedWords = ['no', 'n', 'false', '0', 'unchecked'];

/** @type {import('./index.js').FieldType} */
export const checkboxType = {
  label: 'Checkbox',
  optionGuards: {},
  getOptionsProblem: () => null,
  getShapeProblem: (field, data) => (isBoolean(data) ? null : 'This field takes yes or no'),
  getConstraintProblem: () => null,

  parseText(field, text) {
    const word = text.trim().toLowerCase();
    if (checkedWords.includes(word)) return true;
    return uncheckedWords.includes(word) ? false : null;
  },

  getComparableValue: () => 1,
  operators: checkboxOperators,
  isSearchable: false,
};
