import { getZonedDateTime, isInstant, isTimeZone } from './dates.js';
import { fieldTypes } from './fieldTypes/index.js';
import { findChoice } from './fieldTypes/list.js';
import { hasOnlyProperties, isPlainObject, isUuid } from './guards.js';
import { formatEditableNumber } from './numbers.js';
import { isShortText } from './text.js';

/**
 * What a field remembers from its earlier definitions, so that every device and the server convert
 * an old value in the same way.
 *
 * @typedef {object} Conversion
 * @property {'.' | ','} decimalSeparator Of the owner who changed the field.
 * @property {string} timeZone Of the same owner.
 * @property {Record<string, { label: string, replacementId: string | null }>} retiredChoices
 */

const retiredChoiceGuards = { label: isShortText, replacementId: isShortText };
const conversionGuards = {
  decimalSeparator: (value) => value === '.' || value === ',',
  timeZone: isTimeZone,
  retiredChoices: (choices) =>
    isPlainObject(choices) &&
    Object.entries(choices).every(
      ([id, choice]) => isShortText(id) && hasOnlyProperties(choice, retiredChoiceGuards),
    ),
};

export function isConversion(value) {
  return hasOnlyProperties(value, conversionGuards);
}

/** Returns true when values stored for `before` may not be values of `after`. */
export function requiresConversion(before, after) {
  return (
    before.type !== after.type ||
    Boolean(before.options.multiple) !== Boolean(after.options.multiple) ||
    Boolean(before.options.includeTime) !== Boolean(after.options.includeTime) ||
    listRemovedChoices(before, after).length > 0
  );
}

/** Returns the choices of `before` that `after` does not have. */
export function listRemovedChoices(before, after) {
  return (before.options.choices ?? []).filter((choice) => !findChoice(after, choice.id));
}

/**
 * Returns the `conversion` property for a field that changes from `before` to `after`.
 *
 * @param {Record<string, string>} [replacementIds] For a removed choice, the choice to use instead.
 * @returns {Conversion}
 */
export function createConversion(before, after, { decimalSeparator, timeZone, replacementIds }) {
  const retiredChoices = { ...before.conversion?.retiredChoices };
  for (const { id, label } of listRemovedChoices(before, after)) {
    retiredChoices[id] = { label, replacementId: replacementIds?.[id] ?? null };
  }
  for (const { id } of after.options.choices ?? []) delete retiredChoices[id];
  return { decimalSeparator, timeZone, retiredChoices };
}

/**
 * Returns `data`, written for any earlier definition of `field`, as a value of its current one, or
 * null when it does not convert. A current value is returned as it is, so converting is idempotent.
 */
export function convertValue(field, data) {
  if (data === null || data === undefined) return null;
  const fieldType = fieldTypes[field.type];
  if (!fieldType.getShapeProblem(field, data)) return data;

  const selection = field.type === 'list' ? convertSelection(field, [data].flat()) : null;
  if (selection) return selection;

  const settings = {
    decimalSeparator: field.conversion?.decimalSeparator ?? '.',
    timeZone: field.conversion?.timeZone ?? 'UTC',
  };
  const text = formatAsText(field, data, settings);
  return text.trim() === '' ? null : fieldType.parseText(field, text, settings);
}

function convertSelection(field, choiceIds) {
  const currentIds = [...new Set(choiceIds.map((id) => resolveChoiceId(field, id)))].filter(
    Boolean,
  );
  if (currentIds.length === 0) return null;
  if (field.options.multiple) return currentIds;
  return currentIds.length === 1 ? currentIds[0] : null;
}

function resolveChoiceId(field, choiceId) {
  const visitedIds = new Set();
  let currentId = choiceId;
  while (currentId && !findChoice(field, currentId) && !visitedIds.has(currentId)) {
    visitedIds.add(currentId);
    currentId = field.conversion?.retiredChoices?.[currentId]?.replacementId;
  }
  return findChoice(field, currentId)?.id;
}

function formatAsText(field, data, settings) {
  if (Array.isArray(data)) {
    // An id that has no label is an attachment's, and files convert to nothing.
    const labels = data.map((part) => formatAsText(field, part, settings));
    return labels.filter((label, index) => label !== data[index] || !isUuid(label)).join(', ');
  }
  if (typeof data === 'boolean') return data ? 'Yes' : 'No';
  if (typeof data === 'number') return formatEditableNumber(data, settings.decimalSeparator);
  if (typeof data !== 'string') return '';
  if (isInstant(data)) {
    const { day, time } = getZonedDateTime(data, settings.timeZone);
    return `${day} ${time}`;
  }
  return (findChoice(field, data) ?? field.conversion?.retiredChoices?.[data])?.label ?? data;
}
