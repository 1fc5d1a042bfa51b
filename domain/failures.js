import { limits } from './limits.js';

/**
 * Why an item or a value was refused. `code` is part of the sync protocol; `reason` is user text.
 *
 * @typedef {{ code: string, reason: string }} Failure
 */

export const failures = Object.freeze({
  forbidden: { code: 'forbidden', reason: 'Your role in this workspace doesn’t allow this change' },
  conflict: { code: 'conflict', reason: 'Someone changed this after you' },
  structureConflict: { code: 'conflict', reason: 'Another owner changed this at the same time' },
  rowDeleted: { code: 'row_deleted', reason: 'Row was deleted elsewhere' },
  fieldDeleted: { code: 'field_deleted', reason: 'Field was deleted elsewhere' },
  tableDeleted: { code: 'not_found', reason: 'Table was deleted elsewhere' },
  notFound: { code: 'not_found', reason: 'This is no longer in the workspace' },
  duplicateId: { code: 'invalid_item', reason: 'This was already created' },
  internalError: { code: 'internal_error', reason: 'The server couldn’t save this change' },
  tooManyTables: createInvalidItemFailure(
    `A workspace can have at most ${limits.tablesPerWorkspace} tables`,
  ),
  tooManyFields: createInvalidItemFailure(
    `A table can have at most ${limits.fieldsPerTable} fields`,
  ),
  required: { code: 'invalid_value', reason: 'This field is required' },
});

/** @returns {Failure} */
export function createInvalidValueFailure(reason) {
  return { code: 'invalid_value', reason };
}

/** @returns {Failure} */
export function createInvalidItemFailure(reason) {
  return { code: 'invalid_item', reason };
}
