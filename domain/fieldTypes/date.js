import { dateOperators } from '../conditions/operators.js';
import { getZonedInstant, isDay, isInstant } from '../dates.js';
import { parseDateText } from '../dateText.js';
import { isBoolean } from '../guards.js';

// Noon falls on the same calendar day in most other time zones.
const defaultTime = '12:00';

/** @type {import('./index.js').FieldType} */
export const dateType = {
  label: 'Date',
  optionGuards: { includeTime: isBoolean },
  getOptionsProblem: () => null,

  getShapeProblem({ options }, data) {
    if (options.includeTime) return isInstant(data) ? null : 'This field takes a date and time';
    return isDay(data) ? null : 'This field takes a date';
  },

  getConstraintProblem: () => null,

  parseText({ options }, text, { timeZone }) {
    const dateTime = parseDateText(text);
    if (!dateTime) return null;
    if (!options.includeTime) return dateTime.day;
    return getZonedInstant({ day: dateTime.day, time: dateTime.time ?? defaultTime }, timeZone);
  },

  getComparableValue: ({ options }, data) => (options.includeTime ? Date.parse(data) : data),
  operators: dateOperators,
  isSearchable: false,
};
