import { isConversion } from './conversion.js';
import { isInstant } from './dates.js';
import { createInvalidItemFailure } from './failures.js';
import { fieldTypes } from './fieldTypes/index.js';
import { hasOnlyProperties, isBoolean, isPlainObject, isUuid } from './guards.js';
import { canChangeStructure, canWriteRows } from './roles.js';
import { getNameProblem, isShortText } from './text.js';

export const workspaceKinds = Object.freeze(['project', 'client', 'activity', 'other']);

const maximumPosition = 2 ** 31 - 1;

const isName = (value) => getNameProblem(value) === null;
const isPosition = (value) => Number.isInteger(value) && Math.abs(value) <= maximumPosition;
const allowNull = (guard) => (value) => value === null || guard(value);

/**
 * The records that push items create, update, delete and restore.
 * `guards` has one guard per property. `updatable` is absent for a record without `.update`.
 */
export const recordTypes = Object.freeze({
  workspace: {
    canWrite: canChangeStructure,
    guards: {
      name: isName,
      kind: (value) => workspaceKinds.includes(value),
      color: isShortText,
      templateKey: allowNull(isShortText),
    },
    required: ['name', 'kind', 'color'],
    updatable: ['name', 'kind', 'color'],
  },
  table: {
    canWrite: canChangeStructure,
    guards: { name: isName, position: isPosition, groupFieldId: allowNull(isUuid) },
    required: ['name', 'position'],
    updatable: ['name', 'position', 'groupFieldId'],
  },
  field: {
    canWrite: canChangeStructure,
    guards: {
      tableId: isUuid,
      name: isName,
      type: (value) => typeof value === 'string' && Object.hasOwn(fieldTypes, value),
      required: isBoolean,
      options: isPlainObject,
      position: isPosition,
      conversion: allowNull(isConversion),
      revisionId: allowNull(isUuid),
      baseRevisionId: allowNull(isUuid),
    },
    required: ['tableId', 'name', 'type', 'required', 'options', 'position'],
    updatable: [
      'name',
      'type',
      'required',
      'options',
      'position',
      'conversion',
      'revisionId',
      'baseRevisionId',
    ],
  },
  row: {
    canWrite: canWriteRows,
    guards: { tableId: isUuid, createdAt: isInstant },
    required: ['tableId'],
  },
});

/** Returns `record` with the `data` of an update item merged in. */
export function applyRecordUpdate(record, data) {
  const updatedRecord = { ...record, ...data };
  delete updatedRecord.baseRevisionId;
  return updatedRecord;
}

/**
 * Checks a whole field definition: its name, and its options against its type.
 *
 * @returns {import('./failures.js').Failure | null}
 */
export function validateField({ name, type, options }) {
  const { optionGuards, getOptionsProblem } = fieldTypes[type];
  const problem =
    getNameProblem(name) ??
    (hasOnlyProperties(options, optionGuards)
      ? getOptionsProblem(options)
      : 'These settings don’t fit the field’s type');
  return problem && createInvalidItemFailure(problem);
}
