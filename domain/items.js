import { isInstant } from './dates.js';
import { createInvalidItemFailure } from './failures.js';
import { isPlainObject, isUuid } from './guards.js';
import { recordTypes, validateField } from './records.js';
import { getNameProblem } from './text.js';

const unknownType = createInvalidItemFailure('The server doesn’t know this kind of change');
const malformed = createInvalidItemFailure('This change is incomplete or damaged');

const targetsByItemType = new Map([['value.set', { recordType: 'row', action: 'set' }]]);
for (const [recordType, { updatable }] of Object.entries(recordTypes)) {
  for (const action of ['create', 'delete', 'restore', ...(updatable ? ['update'] : [])]) {
    targetsByItemType.set(`${recordType}.${action}`, { recordType, action });
  }
}

/**
 * Returns the record that a valid item changes. The target of `value.set` is its row.
 *
 * @returns {{ recordType: string, action: string, recordId: string }}
 */
export function getItemTarget(item, workspaceId) {
  const { recordType, action } = targetsByItemType.get(item.type);
  if (recordType === 'workspace') return { recordType, action, recordId: workspaceId };
  return { recordType, action, recordId: action === 'set' ? item.rowId : item.id };
}

/** Returns the ids of the records that must exist before a valid item applies, outermost first. */
export function getItemDependencyIds(item, workspaceId) {
  if (item.type === 'value.set') return [workspaceId, item.rowId, item.fieldId];
  const { action, recordId } = getItemTarget(item, workspaceId);
  return [workspaceId, action === 'create' ? item.data.tableId : recordId].filter(Boolean);
}

export function canApplyItem(role, item) {
  return recordTypes[targetsByItemType.get(item.type).recordType].canWrite(role);
}

/**
 * Checks the shape of a push item, which may be any JSON value. It does not check a value against
 * its field; `validateValue` does.
 *
 * @returns {import('./failures.js').Failure | null}
 */
export function validateItem(item) {
  if (!isPlainObject(item)) return malformed;
  const target = targetsByItemType.get(item.type);
  if (!target) return unknownType;

  const { recordType, action } = target;
  if (action === 'set') return isValueItem(item) ? null : malformed;

  const hasImplicitId = recordType === 'workspace' && item.id === undefined;
  if (!hasImplicitId && !isUuid(item.id)) return malformed;
  if (action === 'delete' || action === 'restore') return null;

  const failure = validateRecordData(recordTypes[recordType], action, item.data);
  return failure ?? (item.type === 'field.create' ? validateField(item.data) : null);
}

function isValueItem({ rowId, fieldId, data, updatedAt }) {
  return isUuid(rowId) && isUuid(fieldId) && data !== undefined && isInstant(updatedAt);
}

function validateRecordData({ guards, required, updatable }, action, data) {
  if (!isPlainObject(data)) return malformed;
  if (action === 'create' && required.some((name) => data[name] === undefined)) return malformed;

  const allowedNames = action === 'create' ? Object.keys(guards) : updatable;
  const invalidName = Object.keys(data).find(
    (name) => !allowedNames.includes(name) || !guards[name](data[name]),
  );
  if (invalidName === undefined) return null;
  const nameProblem = invalidName === 'name' && getNameProblem(data.name);
  return nameProblem ? createInvalidItemFailure(nameProblem) : malformed;
}
