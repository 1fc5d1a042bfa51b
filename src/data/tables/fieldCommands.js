import {
  areValuesEqual,
  createConversion,
  failures,
  limits,
  requiresConversion,
  validateField,
} from '@fieldstone/domain';

import { getStructureRecord, listStructureRecords } from '../../database/structure.js';
import { CommandError, throwIfFailure } from '../runtime/CommandError.js';
import { writeItems } from '../runtime/writeItems.js';
import { createReorderItems, getNextPosition } from './positions.js';

export function createFieldItem(session, field) {
  const { tableId, name, type, required = false, options = {}, position } = field;
  const data = { tableId, name: name.trim(), type, required, options, position };
  return { type: 'field.create', id: session.createId(), data };
}

/** Takes `{ workspaceId, tableId, name, type, required?, options? }`; resolves to the new id. */
export async function createField(session, { workspaceId, ...field }) {
  let item;
  await writeItems(session, workspaceId, async (transaction) => {
    const fields = await listStructureRecords(transaction, 'field', field.tableId);
    if (fields.length >= limits.fieldsPerTable) throw new CommandError(failures.tooManyFields);
    item = createFieldItem(session, { ...field, position: getNextPosition(fields) });
    return [item];
  });
  return item.id;
}

/**
 * Returns the `data` of the update that gives `field` another type or other options.
 *
 * @param {Record<string, string>} [definition.replacementIds] For a removed choice, the choice
 *   that its rows get. Without one they are cleared.
 */
export function createDefinitionUpdate(session, field, { type, options, replacementIds }) {
  const data = {
    type,
    options,
    revisionId: session.createId(),
    baseRevisionId: field.revisionId ?? null,
  };
  if (!requiresConversion(field, data)) return data;
  const { decimalSeparator, timeZone } = session.adapters.locale.getLocale();
  const conversion = createConversion(field, data, { decimalSeparator, timeZone, replacementIds });
  return { ...data, conversion };
}

/**
 * Sends the properties that differ from `field`, the field as the user began to edit it. If another
 * owner has changed its type or options since, a change to those ends in the failed list.
 *
 * @param {{ name?, required?, type?, options?, replacementIds? }} parameters.changes
 */
export function updateField(session, { field, changes }) {
  return writeItems(session, field.workspaceId, async (transaction) => {
    if (!(await getStructureRecord(transaction, 'field', field.id))) {
      throw new CommandError(failures.notFound);
    }
    const { name, required, type, options, replacementIds } = { ...field, ...changes };
    throwIfFailure(validateField({ name, type, options }));

    const isDefinitionChanged = type !== field.type || !areValuesEqual(options, field.options);
    const data = {
      ...(name.trim() !== field.name && { name: name.trim() }),
      ...(required !== field.required && { required }),
      ...(isDefinitionChanged &&
        createDefinitionUpdate(session, field, { type, options, replacementIds })),
    };
    return Object.keys(data).length === 0 ? [] : [{ type: 'field.update', id: field.id, data }];
  });
}

export function reorderFields(session, { workspaceId, tableId, fieldIds }) {
  return writeItems(session, workspaceId, async (transaction) => {
    const fields = await listStructureRecords(transaction, 'field', tableId);
    return createReorderItems('field', fields, fieldIds);
  });
}

export function deleteField(session, { workspaceId, fieldId }) {
  return writeItems(session, workspaceId, () => [{ type: 'field.delete', id: fieldId }]);
}

export function restoreField(session, { workspaceId, fieldId }) {
  return writeItems(session, workspaceId, () => [{ type: 'field.restore', id: fieldId }]);
}
