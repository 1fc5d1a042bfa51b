import { textOperators } from '../conditions/operators.js';
import { isBoolean } from '../guards.js';
import { limits } from '../limits.js';
import { isStorableText, normalizeSearchText } from '../text.js';

/** @type {import('./index.js').FieldType} */
export const textType = {
  label: 'Text',
  optionGuards: { multiline: isBoolean },
  getOptionsProblem: () => null,

  getShapeProblem(field, data) {
    if (typeof data !== 'string') return 'This field takes text';
    // A choice id that was queued while the field was a list must not be stored as text.
    if (Object.hasOwn(field.conversion?.retiredChoices ?? {}, data)) {
      return 'This field is no longer a list';
    }
    return null;
  },

  getConstraintProblem(field, data) {
    if (data.length > limits.textLength) {
      return `This text has ${data.length} characters. The limit is ${limits.textLength}`;
    }
    return isStorableText(data) ? null : 'This text contains a character that can’t be saved';
  },

  parseText: (field, text) => (text.length <= limits.textLength ? text : null),
  getComparableValue: (field, data) => normalizeSearchText(data.trim()),
  operators: textOperators,
  isSearchable: true,
};
