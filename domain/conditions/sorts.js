import { limits } from '../limits.js';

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
