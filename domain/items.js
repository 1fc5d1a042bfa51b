import { isInstant } from './dates.js';
import { createInvalidItemFailure } from './failures.js';
import { isPlainObject, isUuid } from './guards.js';
import { recordTypes } from './records.js';
import { getNameProblem } from './text.js';

const unknownType = createInvalidItemFailure('The server doesn’t know this kind of change');
const malformed = createInvalidItemFailure('This change is incomplete or damaged');

const valueItemTypes = ['value.set', 'value.add', 'value.remove'];
const actionsWithoutData = ['delete', 'restore', 'read'];
// A workspace has one of each for the sender, so their items need no id.
const singletonTypes = ['workspace', 'readMarker'];

const descriptionsByItemType = new Map([
  ...valueItemTypes.map((type) => [type, { recordType: 'row', action: type.split('.')[1] }]),
  ...Object.entries(recordTypes).flatMap(([recordType, { actions }]) =>
    actions.map((action) => [`${recordType}.${action}`, { recordType, action }]),
  ),
]);

export function isValueItem(item) {
  return valueItemTypes.includes(item.type);
}

/**
 * Returns the record that a valid item changes. The target of a value is its row, of a reaction its
 * message, and the id of a read marker is its workspace's.
 *
 * @returns {{ recordType: string, action: string, recordId: string }}
 */
export function getItemTarget(item, workspaceId) {
  const { recordType, action } = descriptionsByItemType.get(item.type);
  if (singletonTypes.includes(recordType)) return { recordType, action, recordId: workspaceId };
  if (recordType === 'reaction') return { recordType: 'message', action, recordId: item.id };
  return { recordType, action, recordId: isValueItem(item) ? item.rowId : item.id };
}

/** Returns the ids of the records that must exist before a valid item applies, outermost first. */
export function getItemDependencyIds(item, workspaceId) {
  if (item.type === 'value.set') return [workspaceId, item.rowId, item.fieldId];
  if (isValueItem(item)) return [workspaceId, item.rowId, item.fieldId, item.data];
  const { action, recordId } = getItemTarget(item, workspaceId);
  if (action !== 'create') return [workspaceId, recordId];
  const { tableId, rowId, replyToId, attachmentIds = [] } = item.data;
  return [workspaceId, tableId, rowId, replyToId, ...attachmentIds].filter(Boolean);
}

export function canApplyItem(role, item) {
  return recordTypes[descriptionsByItemType.get(item.type).recordType].canWrite(role);
}

/** Returns the data of a value after a value item. `currentData` may be undefined. */
export function applyValueItem(currentData, { type, data }) {
  if (type === 'value.set') return data;
  const ids = Array.isArray(currentData) ? currentData : [];
  if (type === 'value.add') return ids.includes(data) ? ids : [...ids, data];
  const remainingIds = ids.filter((id) => id !== data);
  return remainingIds.length > 0 ? remainingIds : null;
}

/**
 * Checks the shape of a push item, which may be any JSON value. It does not check a value against
 * its field; `validateValue` does.
 *
 * @returns {import('./failures.js').Failure | null}
 */
export function validateItem(item) {
  if (!isPlainObject(item)) return malformed;
  const description = descriptionsByItemType.get(item.type);
  if (!description) return unknownType;
  if (isValueItem(item)) return hasValueProperties(item) ? null : malformed;

  const { recordType, action } = description;
  const hasImplicitId = singletonTypes.includes(recordType) && item.id === undefined;
  if (!hasImplicitId && !isUuid(item.id)) return malformed;
  if (actionsWithoutData.includes(action)) return null;

  const definition = recordTypes[recordType];
  const failure = validateRecordData(definition, action, item.data);
  if (failure || action !== 'create') return failure;
  return definition.validateNew?.(item.data) ?? null;
}

function hasValueProperties({ type, rowId, fieldId, data, updatedAt }) {
  const hasData = type === 'value.set' ? data !== undefined : isUuid(data);
  return hasData && isUuid(rowId) && isUuid(fieldId) && isInstant(updatedAt);
}

function validateRecordData({ guards, required, updatable }, action, data) {
  if (!isPlainObject(data)) return malformed;
  if (action !== 'update' && required.some((name) => data[name] === undefined)) return malformed;

  const allowedNames = action === 'update' ? updatable : Object.keys(guards);
  const invalidName = Object.keys(data).find(
    (name) => !allowedNames.includes(name) || !guards[name](data[name]),
  );
  if (invalidName === undefined) return null;
  const nameProblem = invalidName === 'name' && getNameProblem(data.name);
  return nameProblem ? createInvalidItemFailure(nameProblem) : malformed;
}
