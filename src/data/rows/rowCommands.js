import {
  areValuesEqual,
  convertValue,
  failures,
  listFileChanges,
  validateValue,
} from '@fieldstone/domain';

import { deleteFailedEntry, getFailedValuesByRowId } from '../../database/failedEntries.js';
import { getRows } from '../../database/rows.js';
import { getStructureRecord } from '../../database/structure.js';
import { getSaveTimestamp } from '../../sync/enqueueItems.js';
import { registerFiles } from '../attachments/attachmentCommands.js';
import { writeDraft } from '../drafts/drafts.js';
import { CommandError, throwIfFailure } from '../runtime/CommandError.js';
import { writeItems } from '../runtime/writeItems.js';

// `values` is a map from field id to data. An invalid value rejects the whole command with a
// CommandError that has its `fieldId`. Forms check for missing required values before they call.

/** Takes the other parameters of `createRows`, and resolves to the new row's id. */
export async function createRow(session, { values, ...parameters }) {
  const [rowId] = await createRows(session, { ...parameters, rows: [values] });
  return rowId;
}

/**
 * Creates a row for each `values` map in `rows`, and resolves to their ids. The draft `draftId` is
 * deleted in the same transaction, so a restart cannot offer the saved input as another new row.
 */
export async function createRows(session, { workspaceId, tableId, rows, draftId }) {
  const rowIds = rows.map(() => session.createId());
  await writeItems(session, workspaceId, async (transaction) => {
    const fieldsById = await getFieldsById(transaction, rows);
    const createdAt = getSaveTimestamp(null, session.getServerTime());
    const items = rows.flatMap((values, index) => [
      { type: 'row.create', id: rowIds[index], data: { tableId, createdAt } },
      ...createValueItems({ id: rowIds[index], values: {} }, { values }, fieldsById, createdAt),
    ]);
    if (draftId) await writeDraft(transaction, { workspaceId, draftId, data: null });
    return prependAttachmentItems(transaction, workspaceId, items);
  });
  return rowIds;
}

/**
 * Writes those of `values` that differ from the row's. A row or field that was deleted elsewhere is
 * written too: the server refuses the values, and the failed list keeps them.
 *
 * A file value is sent as the files added to and removed from `baseValues`, the values that the user
 * saw (by default the row's), so files that others add meanwhile stay.
 */
export function updateRow(session, { workspaceId, ...update }) {
  return updateRows(session, { workspaceId, updates: [update] });
}

/** Like `updateRow` for `updates`, a list of `{ rowId, values }` with distinct rows. */
export function updateRows(session, { workspaceId, updates }) {
  return writeItems(session, workspaceId, (transaction) =>
    createUpdateItems(session, transaction, { workspaceId, updates }),
  );
}

/**
 * Like `updateRow` for a form, in which the user sees each failed value. A new value resolves an
 * earlier one of theirs that the server refused as invalid. A value that lost a conflict stays in
 * the failed list. The same transaction deletes the draft `draftId`, and with `restoreDeleted`
 * first restores the row.
 */
export function saveRowForm(session, { workspaceId, draftId, restoreDeleted = false, ...update }) {
  const { rowId, values } = update;
  return writeItems(session, workspaceId, async (transaction) => {
    const failedValuesByRowId = await getFailedValuesByRowId(transaction, [rowId]);
    const correctedValues = (failedValuesByRowId.get(rowId) ?? []).filter(
      ({ fieldId, code }) => code === 'invalid_value' && fieldId in values,
    );
    for (const failedValue of correctedValues) await deleteFailedEntry(transaction, failedValue);

    const items = await createUpdateItems(session, transaction, { workspaceId, updates: [update] });
    if (draftId) await writeDraft(transaction, { workspaceId, draftId, data: null });
    return restoreDeleted ? [{ type: 'row.restore', id: rowId }, ...items] : items;
  });
}

export function deleteRows(session, { workspaceId, rowIds }) {
  return writeItems(session, workspaceId, () => rowIds.map((id) => ({ type: 'row.delete', id })));
}

export function restoreRows(session, { workspaceId, rowIds }) {
  return writeItems(session, workspaceId, () => rowIds.map((id) => ({ type: 'row.restore', id })));
}

async function createUpdateItems(session, transaction, { workspaceId, updates }) {
  const rowIds = updates.map((update) => update.rowId);
  const rows = await getRows(transaction, rowIds);
  const fieldsById = await getFieldsById(
    transaction,
    updates.map((update) => update.values),
  );
  const serverTime = session.getServerTime();

  const items = updates.flatMap((update) => {
    const row = rows.get(update.rowId);
    if (!row) throw new CommandError(failures.notFound);
    return createValueItems(row, update, fieldsById, getSaveTimestamp(row, serverTime));
  });
  return prependAttachmentItems(transaction, workspaceId, items);
}

async function getFieldsById(reader, valueMaps) {
  const fieldsById = new Map();
  for (const fieldId of new Set(valueMaps.flatMap((values) => Object.keys(values)))) {
    const field = await getStructureRecord(reader, 'field', fieldId);
    if (!field) throw new CommandError(failures.notFound, { fieldId });
    fieldsById.set(fieldId, field);
  }
  return fieldsById;
}

async function prependAttachmentItems(transaction, workspaceId, items) {
  const files = items.filter(({ type }) => type === 'value.add').map(({ data }) => ({ id: data }));
  return (await registerFiles(transaction, workspaceId, files)).concat(items);
}

function createValueItems(row, { values, baseValues }, fieldsById, updatedAt) {
  return Object.entries(values).flatMap(([fieldId, data]) => {
    const field = fieldsById.get(fieldId);
    const rowData = convertValue(field, row.values[fieldId]?.data);
    if (areValuesEqual(data, rowData)) return [];
    throwIfFailure(validateValue(field, data), { fieldId });
    const changes =
      field.type === 'file'
        ? listFileChanges(baseValues ? baseValues[fieldId] : rowData, data)
        : [{ type: 'value.set', data }];
    return changes.map((change) => ({ ...change, rowId: row.id, fieldId, updatedAt }));
  });
}
