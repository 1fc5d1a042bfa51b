import { isConversion } from './conversion.js';
import { isInstant } from './dates.js';
import { createInvalidItemFailure } from './failures.js';
import { fieldTypes } from './fieldTypes/index.js';
import { hasOnlyProperties, isBoolean, isPlainObject, isUuid } from './guards.js';
import { limits } from './limits.js';
import { reactionEmojis, validateMessage } from './messages.js';
import { canChangeStructure, canChat, canWriteRows } from './roles.js';
import { getNameProblem, isShortText } from './text.js';

export const workspaceKinds = Object.freeze(['project', 'client', 'activity', 'other']);

const maximumPosition = 2 ** 31 - 1;

const isName = (value) => getNameProblem(value) === null;
const isPosition = (value) => Number.isInteger(value) && Math.abs(value) <= maximumPosition;
const allowNull = (guard) => (value) => value === null || guard(value);
const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
const isIdList = (maximumLength) => (value) =>
  Array.isArray(value) &&
  value.length <= maximumLength &&
  value.every(isUuid) &&
  new Set(value).size === value.length;

/**
 * The records that push items change, each with the `actions` that its item types end in.
 * `guards` has one guard per property of an item's `data`. An update takes the `updatable` ones;
 * any other action with `data` needs the `required` ones. `validateNew` checks a whole new record.
 */
export const recordTypes = Object.freeze({
  workspace: {
    actions: ['create', 'update', 'delete', 'restore'],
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
    actions: ['create', 'update', 'delete', 'restore'],
    canWrite: canChangeStructure,
    guards: { name: isName, position: isPosition, groupFieldId: allowNull(isUuid) },
    required: ['name', 'position'],
    updatable: ['name', 'position', 'groupFieldId'],
  },
  field: {
    actions: ['create', 'update', 'delete', 'restore'],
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
    validateNew: validateField,
  },
  row: {
    actions: ['create', 'delete', 'restore'],
    canWrite: canWriteRows,
    guards: { tableId: isUuid, createdAt: isInstant },
    required: ['tableId'],
  },
  attachment: {
    actions: ['create', 'delete'],
    canWrite: canChat,
    guards: {
      name: (value) => isShortText(value, limits.fileNameLength) && value !== '',
      mime: (value) => isShortText(value, limits.fileNameLength),
      bytes: (value) => isCount(value) && value <= limits.attachmentBytes,
      width: allowNull(isPosition),
      height: allowNull(isPosition),
    },
    required: ['name', 'mime', 'bytes'],
  },
  message: {
    actions: ['create', 'update', 'delete'],
    canWrite: canChat,
    guards: {
      body: (value) => typeof value === 'string',
      rowId: allowNull(isUuid),
      replyToId: allowNull(isUuid),
      attachmentIds: isIdList(limits.attachmentsPerMessage),
      mentions: isIdList(limits.mentionsPerMessage),
    },
    required: ['body', 'attachmentIds', 'mentions'],
    updatable: ['body', 'mentions'],
    validateNew: validateMessage,
  },
  reaction: {
    actions: ['add', 'remove'],
    canWrite: canChat,
    guards: { emoji: (value) => reactionEmojis.includes(value) },
    required: ['emoji'],
  },
  readMarker: {
    actions: ['set'],
    canWrite: canChat,
    guards: { sequence: isCount },
    required: ['sequence'],
  },
  notification: { actions: ['read'], canWrite: canChat, guards: {}, required: [] },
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
