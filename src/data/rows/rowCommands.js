import { areValuesEqual, convertValue, failures, validateValue } from '@fieldstone/domain';

import { deleteFailedEntry, getFailedValuesByRowId } from '../../database/failedEntries.js';
import { getRows } from '../../database/rows.js';
import { getStructureRecord } from '../../database/structure.js';
import { getSaveTimestamp } from '../../sync/enqueueItems.js';
import { CommandError, throwIfFailure } from '../runtime/CommandError.js';
import { writeItems } from '../runtime/writeItems.js';

// `values` is a map from field id to data. An invalid value rejects the whole command with a
// CommandError that has its `fieldId`. Forms check for missing required values before they call.

/** Resolves to the new row's id. */
export async function createRow(session, { workspaceId, tableId, values }) {
  const [rowId] = await createRows(session, { workspaceId, tableId, rows: [values] });
  return rowId;
}

/** Creates a row for each `values` map in `rows`, and resolves to their ids. */
export async function createRows(session, { workspaceId, tableId, rows }) {
  const rowIds = rows.map(() => session.createId());
  await writeItems(session, workspaceId, async (transaction) => {
    const fieldsById = await getFieldsById(transaction, rows);
    const createdAt = getSaveTimestamp(null, session.getServerTime());
    return rows.flatMap((values, index) => [
      { type: 'row.create', id: rowIds[index], data: { tableId, createdAt } },
      ...createValueItems({ id: rowIds[index], values: {} }, values, fieldsById, createdAt),
    ]);
  });
  return rowIds;
}

/**
 * Writes those of `values` that differ from the row's. A row or field that was deleted elsewhere is
 * written too: the server refuses the values, and the failed list keeps them.
 */
export function updateRow(session, { workspaceId, rowId, values }) {
  return updateRows(session, { workspaceId, updates: [{ rowId, values }] });
}

/** Like `updateRow` for `updates`, a list of `{ rowId, values }` with distinct rows. */
export function updateRows(session, { workspaceId, updates }) {
  return writeItems(session, workspaceId, async (transaction) => {
    const rowIds = updates.map((update) => update.rowId);
    const rows = await getRows(transaction, rowIds);
    const fieldsById = await getFieldsById(
      transaction,
      updates.map((update) => update.values),
    );
    const serverTime = session.getServerTime();

    return updates.flatMap(({ rowId, values }) => {
      const row = rows.get(rowId);
      if (!row) throw new CommandError(failures.notFound);
      return createValueItems(row, values, fieldsById, getSaveTimestamp(row, serverTime));
    });
  });
}

/**
 * Saves a form, in which the user sees each failed value. A new value resolves an earlier one of
 * theirs that the server refused as invalid. A value that lost a conflict stays in the failed list.
 */
export async function saveRowForm(session, { workspaceId, rowId, values }) {
  const failedValuesByRowId = await session.database.read((reader) =>
    getFailedValuesByRowId(reader, [rowId]),
  );
  await updateRow(session, { workspaceId, rowId, values });

  const correctedValues = (failedValuesByRowId.get(rowId) ?? []).filter(
    ({ fieldId, code }) => code === 'invalid_value' && fieldId in values,
  );
  if (correctedValues.length === 0) return;
  await session.database.write(async (transaction) => {
    for (const failedValue of correctedValues) await deleteFailedEntry(transaction, failedValue);
  });
}

export function deleteRows(session, { workspaceId, rowIds }) {
  return writeItems(session, workspaceId, () => rowIds.map((id) => ({ type: 'row.delete', id })));
}

export function restoreRows(session, { workspaceId, rowIds }) {
  return writeItems(session, workspaceId, () => rowIds.map((id) => ({ type: 'row.restore', id })));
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

function createValueItems(row, values, fieldsById, updatedAt) {
  return Object.entries(values).flatMap(([fieldId, data]) => {
    const field = fieldsById.get(fieldId);
    if (areValuesEqual(data, convertValue(field, row.values[fieldId]?.data))) return [];
    throwIfFailure(validateValue(field, data), { fieldId });
    return [{ type: 'value.set', rowId: row.id, fieldId, data, updatedAt }];
  });
}
