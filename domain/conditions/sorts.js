import { limits } from '../limits.js';
import { getComparableValue, isEmptyValue } from '../values.js';

/**
 * Lists sort by the order of their choices, and unchecked comes before checked.
 * Empty values come last in both directions, and rows
 * that compare equal stay in the order of their creation.
 *
 * @typedef {{ fieldId: string, direction: 'ascending' | 'descending' }} Sort
 */

export const sortDirections = Object.freeze(['ascending', 'descending']);

/** Returns the sorts whose field still exists, the first for each field. */
export function listApplicableSorts(sorts, fields) {
  return sorts
    .filter(
      ({ fieldId, direction }, index) =>
        sortDirections.includes(direction) &&
        fields.some((field) => field.id === fieldId && !field.deletedAt) &&
        sorts.findIndex((sort) => sort.fieldId === fieldId) === index,
    )
    .slice(0, limits.sortCount);
}

/** Returns `getSortValue(data)`, which gives the string or number to order by, or null if empty. */
export function createSortValueGetter(field) {
  if (field.type === 'checkbox') return (data) => (data ? 1 : 0);
  if (field.type !== 'list') return (data) => getComparableValue(field, data);
  const indexesById = new Map(field.options.choices?.map(({ id }, index) => [id, index]));
  return (data) =>
    isEmptyValue(data) ? null : Math.min(...[data].flat().map((id) => indexesById.get(id)));
}
