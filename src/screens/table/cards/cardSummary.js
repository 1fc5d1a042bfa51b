import { isEmptyValue } from '@fieldstone/domain';

import { getTitleField } from '../../../data/rows/rowView.js';

const maximumDetailCount = 2;
const maximumListCount = 2;

/**
 * Selects what a card shows of `row`: a title, a few filled fields and one date. The column
 * already shows the group field.
 */
export function selectCardFields(row, fields, groupFieldId) {
  const otherFields = fields.filter(({ id }) => id !== groupFieldId);
  const titleField = getTitleField(otherFields) ?? otherFields[0];
  const filledFields = otherFields.filter(
    (field) => field !== titleField && !isEmptyValue(row.values[field.id]),
  );
  const dateField = filledFields.find(({ type }) => type === 'date');
  return {
    titleField,
    dateField,
    fileFields: otherFields.filter(({ type }) => type === 'file'),
    listFields: filledFields.filter(({ type }) => type === 'list').slice(0, maximumListCount),
    detailFields: filledFields
      .filter((field) => field !== dateField && !['list', 'file'].includes(field.type))
      .slice(0, maximumDetailCount),
  };
}

/** Returns the `SyncMark` state of a whole row. */
export function getRowSyncState(row) {
  if (row.failedFieldIds.length > 0) return 'failed';
  return row.isPending ? 'pending' : null;
}
