import { areValuesEqual, convertValue, isEmptyValue, validateValue } from '@fieldstone/domain';

import { getRows } from '../../database/rows.js';
import { CommandError } from '../runtime/CommandError.js';
import { listFields } from '../tables/tableQueries.js';
import { createRows, updateRows } from './rowCommands.js';
import { getRowViews } from './rowView.js';

/**
 * Creates a copy of each row of one table. A value that the server would refuse now, such as a
 * number outside a range that was narrowed later, is omitted from its copy.
 *
 * @returns {Promise<{ copyIds: string[], omittedFields: object[] }>}
 */
export async function duplicateRows(session, { workspaceId, tableId, rowIds }) {
  const fields = await session.database.read((reader) => listFields(reader, tableId));
  const rowViews = await session.database.read((reader) => getRowViews(reader, rowIds, fields));
  const omittedFields = new Set();

  const rows = rowViews.map(({ values }) => {
    const copiedValues = {};
    for (const field of fields.filter(({ id }) => !isEmptyValue(values[id]))) {
      if (validateValue(field, values[field.id])) omittedFields.add(field);
      else copiedValues[field.id] = values[field.id];
    }
    return copiedValues;
  });
  const copyIds = await createRows(session, { workspaceId, tableId, rows });
  return { copyIds, omittedFields: [...omittedFields] };
}

/**
 * Sets `field` to `data` in each row. Resolves to the `updates` with which `updateRows` reverts the
 * change, or to null when a previous value is invalid now, such as an empty required one.
 */
export async function setValueInRows(session, { workspaceId, rowIds, field, data }) {
  const rows = await session.database.read((reader) => getRows(reader, rowIds));
  const changes = [...rows.values()]
    .map((row) => ({
      rowId: row.id,
      previousData: convertValue(field, row.values[field.id]?.data),
    }))
    .filter(({ previousData }) => !areValuesEqual(previousData, data));

  const updates = changes.map(({ rowId }) => ({ rowId, values: { [field.id]: data } }));
  await updateRows(session, { workspaceId, updates });

  if (changes.some(({ previousData }) => validateValue(field, previousData))) return null;
  return changes.map(({ rowId, previousData }) => ({
    rowId,
    values: { [field.id]: previousData },
  }));
}

/** Like `setValueInRows` for one row, which is refused when it has been deleted in the meantime. */
export async function setRowValue(session, { rowId, ...parameters }) {
  const rows = await session.database.read((reader) => getRows(reader, [rowId]));
  const row = rows.get(rowId);
  if (!row || row.deletedAt) throw new CommandError({ reason: 'This row was deleted' });
  return setValueInRows(session, { rowIds: [rowId], ...parameters });
}
