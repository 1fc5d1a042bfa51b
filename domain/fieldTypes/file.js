import { emptinessOperators } from '../conditions/operators.js';
import { isUuid } from '../guards.js';
import { limits } from '../limits.js';

/** @type {import('./index.js').FieldType} */
export const fileType = {
  label: 'File',
  optionGuards: {},
  getOptionsProblem: () => null,

  getShapeProblem(field, data) {
    // The value of a former list with several choices is an array of ids too.
    const isAttachmentId = (id) => isUuid(id) && !field.conversion?.retiredChoices?.[id];
    if (!Array.isArray(data) || !data.every(isAttachmentId)) return 'This field takes files';
    return new Set(data).size === data.length ? null : 'A file is attached twice';
  },

  getConstraintProblem: (field, data) =>
    data.length > limits.attachmentsPerValue
      ? `A field can hold at most ${limits.attachmentsPerValue} files`
      : null,

  parseText: () => null,
  getComparableValue: (field, data) => data.length,
  operators: emptinessOperators,
  isSearchable: false,
};

/**
 * Returns the `{ type, data }` of the `value.add` and `value.remove` items that turn one file value
 * into another. No intermediate value is empty or larger than both, so each item is valid alone.
 */
export function listFileChanges(previousData, data) {
  const previousIds = previousData ?? [];
  const ids = data ?? [];
  const additions = ids
    .filter((id) => !previousIds.includes(id))
    .map((id) => ({ type: 'value.add', data: id }));
  const removals = previousIds
    .filter((id) => !ids.includes(id))
    .map((id) => ({ type: 'value.remove', data: id }));
  if (removals.length < previousIds.length) return [...removals, ...additions];
  return [...removals.slice(1), additions[0], removals[0], ...additions.slice(1)].filter(Boolean);
}
