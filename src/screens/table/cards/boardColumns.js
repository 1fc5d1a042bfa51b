import { validateValue } from '@fieldstone/domain';

export function listGroupFields(fields) {
  return fields.filter(({ type, options }) => type === 'list' && !options.multiple);
}

/** Returns the user's choice, else the table's default, else the first field that can group. */
export function findGroupField({ fields, view, table }) {
  const groupFields = listGroupFields(fields);
  const findById = (fieldId) => groupFields.find(({ id }) => id === fieldId);
  return findById(view.groupFieldId) ?? findById(table.groupFieldId) ?? groupFields[0];
}

/**
 * Returns `{ choiceId, label, color, rowCount, isAssignable }` for each choice, then for the rows
 * without one. A required field has that last column only while it holds rows.
 *
 * @param {{ choiceId: string | null, rowCount: number }[]} groupCounts
 */
export function listColumns(field, groupCounts) {
  const rowCounts = new Map(groupCounts.map(({ choiceId, rowCount }) => [choiceId, rowCount]));
  const choices = [...(field.options.choices ?? []), { id: null, label: `No ${field.name}` }];
  return choices
    .map(({ id, label, color }) => ({
      choiceId: id,
      label,
      color,
      rowCount: rowCounts.get(id) ?? 0,
      isAssignable: id !== null || !validateValue(field, null),
    }))
    .filter(({ isAssignable, rowCount }) => isAssignable || rowCount > 0);
}
