import { convertValue, isEmptyValue } from '@fieldstone/domain';

import { getFailedValuesByRowId } from '../../database/failedEntries.js';
import { countComments } from '../../database/messageIndex.js';
import { getRows } from '../../database/rows.js';

/**
 * A row as screens use it.
 *
 * @typedef {object} RowView
 * @property {string} id
 * @property {string} tableId
 * @property {string} createdAt
 * @property {string} createdBy
 * @property {string} updatedAt
 * @property {string} updatedBy
 * @property {boolean} isDeleted
 * @property {boolean} isPending Whether any change to the row is unsent.
 * @property {Record<string, unknown>} values By field id, for every field; null when not set.
 * @property {string[]} pendingFieldIds
 * @property {string[]} failedFieldIds
 * @property {number} commentCount
 */

/** @returns {RowView} */
export function toRowView(row, fields, { failedValues = [], commentCount = 0 } = {}) {
  const { id, tableId, createdAt, createdBy, updatedAt, updatedBy } = row;
  return {
    id,
    tableId,
    createdAt,
    createdBy,
    updatedAt,
    updatedBy,
    isDeleted: Boolean(row.deletedAt),
    isPending: Boolean(row.isPending),
    // A stored value has its field's previous type until the server's conversion is pulled.
    values: Object.fromEntries(
      fields.map((field) => [field.id, convertValue(field, row.values[field.id]?.data)]),
    ),
    pendingFieldIds: Object.keys(row.values).filter((fieldId) => row.values[fieldId].isPending),
    failedFieldIds: failedValues.map((failedValue) => failedValue.fieldId),
    commentCount,
  };
}

/** @returns {Promise<RowView[]>} The known rows among `rowIds`, all of one table, in that order. */
export async function getRowViews(reader, rowIds, fields) {
  const rows = await getRows(reader, rowIds);
  const failedValuesByRowId = await getFailedValuesByRowId(reader, rowIds);
  const commentCounts = await countComments(reader, rowIds);
  return [...rows.values()].map((row) =>
    toRowView(row, fields, {
      failedValues: failedValuesByRowId.get(row.id),
      commentCount: commentCounts.get(row.id),
    }),
  );
}

/** Returns the field that names a row: the table's first text field, or undefined. */
export function getTitleField(fields) {
  return fields.find((field) => field.type === 'text');
}

/** Returns the first line of the row's title field, or null when it is empty. */
export function getRowTitle({ values }, fields) {
  const text = values[getTitleField(fields)?.id];
  return isEmptyValue(text) ? null : text.trim().split('\n')[0];
}
