import { fieldTypes, listRemovedChoices, requiresConversion } from '@fieldstone/domain';

// A `definition` is the `{ type, options }` that a saved `field` is about to get.

/** Returns true when every value has to be converted, and not only those with a removed choice. */
export function isTypeChange(field, { type, options }) {
  const { choices } = field.options;
  return requiresConversion(field, { type, options: { ...options, choices } });
}

/**
 * Returns `{ choice, rowCount }` for each choice in use that a field loses while it stays a list.
 * With `mayLackRows`, a choice that no row on this device has may be in use too.
 */
export function listRemovedChoicesInUse(field, definition, usage, { mayLackRows } = {}) {
  if (definition.type !== field.type) return [];
  return listRemovedChoices(field, definition)
    .map((choice) => ({ choice, rowCount: usage.rowCountsByChoiceId[choice.id] ?? 0 }))
    .filter(({ rowCount }) => rowCount > 0 || mayLackRows);
}

/** Returns true when saving would change values, or could change ones not downloaded yet. */
export function requiresReview({ field, definition, usage, mayLackRows }) {
  if (!requiresConversion(field, definition)) return false;
  if (mayLackRows) return true;
  if (isTypeChange(field, definition)) return usage.valueCount > 0;
  return listRemovedChoicesInUse(field, definition, usage).length > 0;
}

export function describeType({ type, options }) {
  if (options.includeTime) return 'Date and time';
  if (type === 'list') return options.multiple ? 'List, several choices' : 'List, one choice';
  return fieldTypes[type].label;
}

/** Returns user text about a change to the values that do convert, or null. */
export function describeSideEffect(field, definition) {
  if (field.type !== 'date' || definition.type !== 'date') return null;
  return definition.options.includeTime
    ? 'Each date gets the time 12:00.'
    : 'Each value keeps its day and loses its time.';
}
