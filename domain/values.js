import { createInvalidValueFailure, failures } from './failures.js';
import { fieldTypes } from './fieldTypes/index.js';

/** Blank text, an empty selection and an unchecked checkbox count as empty. */
export function isEmptyValue(data) {
  if (data === null || data === undefined || data === false) return true;
  if (typeof data === 'string') return data.trim() === '';
  return Array.isArray(data) && data.length === 0;
}

/** Compares two JSON values. A missing value equals null. */
export function areValuesEqual(first, second) {
  if ((first ?? null) === (second ?? null)) return true;
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) return false;
  if (Array.isArray(first) !== Array.isArray(second)) return false;
  const keys = [...Object.keys(first), ...Object.keys(second)];
  return keys.every((key) => areValuesEqual(first[key], second[key]));
}

/**
 * Checks `data` as a new value of `field`. `null` clears a value.
 *
 * @returns {import('./failures.js').Failure | null}
 */
export function validateValue(field, data) {
  if (data === null) return field.required ? failures.required : null;
  const fieldType = fieldTypes[field.type];
  const problem =
    fieldType.getShapeProblem(field, data) ?? fieldType.getConstraintProblem(field, data);
  if (problem) return createInvalidValueFailure(problem);
  return field.required && isEmptyValue(data) ? failures.required : null;
}

/** Returns the required fields that are empty in `values`, a map from field id to data. */
export function getMissingRequiredFields(fields, values) {
  return fields.filter((field) => field.required && isEmptyValue(values[field.id]));
}

/** Returns the form of `data` that filters and sorting compare, or null for an empty value. */
export function getComparableValue(field, data) {
  return isEmptyValue(data) ? null : fieldTypes[field.type].getComparableValue(field, data);
}
