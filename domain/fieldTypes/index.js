import { checkboxType } from './checkbox.js';
import { dateType } from './date.js';
import { fileType } from './file.js';
import { listType } from './list.js';
import { numberType } from './number.js';
import { textType } from './text.js';

/**
 * The rules of one field type. Each `get…Problem` returns user text, or null when there is none.
 *
 * @typedef {object} FieldType
 * @property {string} label
 * @property {Record<string, (value: unknown) => boolean>} optionGuards One guard per option.
 * @property {(options: object) => string | null} getOptionsProblem Rules across options.
 * @property {(field: object, data: unknown) => string | null} getShapeProblem Whether non-null
 *   `data` is a value of this field at all. Stored values always pass.
 * @property {(field: object, data: unknown) => string | null} getConstraintProblem Rules for new
 *   values, such as a range. Older stored values may break them.
 * @property {(field: object, text: string, settings: object) => unknown} parseText The value that
 *   `text` stands for, or null. `settings` is `{ decimalSeparator, timeZone }`.
 * @property {(field: object, data: unknown) => unknown} getComparableValue The form of a non-empty
 *   value that filters and sorting compare.
 * @property {Record<string, import('../conditions/operators.js').Operator>} operators
 * @property {boolean} isSearchable Whether search matches the text of the comparable value.
 */

/** @type {Record<string, FieldType>} */
export const fieldTypes = Object.freeze({
  text: textType,
  number: numberType,
  date: dateType,
  list: listType,
  checkbox: checkboxType,
  file: fileType,
});
