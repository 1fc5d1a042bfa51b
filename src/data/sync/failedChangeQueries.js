import { canApplyItem, convertValue, fieldTypes } from '@fieldstone/domain';

import { listFailedEntries } from '../../database/failedEntries.js';
import { getRows } from '../../database/rows.js';
import { getStructureRecords } from '../../database/structure.js';
import { getMemberName } from '../members/memberQueries.js';
import { getRowTitle, toRowView } from '../rows/rowView.js';

/**
 * A failed entry, with what the user needs to decide about it.
 *
 * @typedef {object} FailedChange
 * @property {number} id
 * @property {string} workspaceId
 * @property {string} itemType The type of its first item, such as `value.set` or `row.create`.
 * @property {object | undefined} itemData That item's `data`.
 * @property {string} recordType
 * @property {string} recordId
 * @property {string | null} fieldId Set when the change is one value.
 * @property {string} code
 * @property {string} reason
 * @property {string | null} workspaceName
 * @property {string | null} tableName Of the row or field.
 * @property {string | null} recordName The row's title, or the name of the other record.
 * @property {FailedValue[]} values The user's values, for a value or a created row.
 * @property {{ rowCount: number, fieldCount: number, tableCount: number, valueCount: number }} contents
 * @property {boolean} isWorkspaceAvailable
 * @property {boolean} isRecordAvailable Whether the record can be opened.
 * @property {{ type: string, id: string }[]} restoreItems What Retry must restore first.
 * @property {boolean} canRestore Whether the user's role allows `restoreItems`.
 *
 * @typedef {object} FailedValue
 * @property {object | null} field A definition that `data` is a value of; null when none is known.
 * @property {unknown} data
 * @property {{ field: object, data: unknown, updatedAt?: string, authorName: string | null } | null} current
 *   What the row holds now; null when the row or field is gone.
 */

/**
 * @param {{ recordId?: string, limit?: number }} [filter]
 * @returns {Promise<FailedChange[]>} Newest first.
 */
export async function listFailedChanges(reader, filter) {
  const entries = await listFailedEntries(reader, filter);
  return describeFailedEntries(reader, entries);
}

export async function describeFailedEntries(reader, entries) {
  const rowIds = entries.filter((entry) => entry.recordType === 'row').map((row) => row.recordId);
  const rows = await getRows(reader, rowIds);
  const recordsByWorkspaceId = new Map();
  for (const workspaceId of new Set(entries.map((entry) => entry.workspaceId))) {
    recordsByWorkspaceId.set(workspaceId, await getStructureRecords(reader, workspaceId));
  }
  return entries.map((entry) =>
    describeEntry(entry, recordsByWorkspaceId.get(entry.workspaceId), rows.get(entry.recordId)),
  );
}

function describeEntry(entry, records, row) {
  const { id, workspaceId, recordType, recordId, fieldId, code, reason, items, labels } = entry;
  const [firstItem] = items;
  const createdData = firstItem.type.endsWith('.create') ? firstItem.data : null;
  const workspace = records.get(workspaceId);
  const record = recordType === 'row' ? row : records.get(recordId);
  const table = records.get((record ?? createdData)?.tableId);
  const values = recordType === 'row' ? listValues(entry, records, row) : [];
  const restoreItems = listRestoreItems({ entry, table, record, field: records.get(fieldId) });

  return {
    id,
    workspaceId,
    itemType: firstItem.type,
    itemData: firstItem.data,
    recordType,
    recordId,
    fieldId,
    code,
    reason,
    workspaceName: workspace?.name ?? labels.workspaceName ?? null,
    tableName: table?.name ?? labels.tableName ?? null,
    recordName:
      recordType === 'row'
        ? findRowTitle({ row, records, ownValues: createdData ? values : [] })
        : (record?.name ?? createdData?.name ?? labels.recordName ?? null),
    values,
    contents: countContents(items),
    isWorkspaceAvailable: Boolean(workspace) && !workspace.deletedAt,
    isRecordAvailable: Boolean(record) && !record.deletedAt && !table?.deletedAt,
    restoreItems,
    canRestore: restoreItems.every((item) => canApplyItem(workspace?.role, item)),
  };
}

function listValues({ items, labels }, records, row) {
  const valueItems = items.filter((item) => item.type === 'value.set');
  const latestItems = new Map(valueItems.map((item) => [item.fieldId, item]));

  return [...latestItems.values()].map(({ fieldId, data }) => {
    const currentField = records.get(fieldId);
    const candidates = [currentField, labels.fields.find((field) => field.id === fieldId)];
    const isCurrent = row && !row.deletedAt && currentField && !currentField.deletedAt;
    return {
      ...findReadableValue(candidates.filter(Boolean), data),
      current: isCurrent ? describeCurrentValue(currentField, row.values[fieldId], records) : null,
    };
  });
}

/** The field's type or choices may have changed since the edit; then the value reads as text. */
function findReadableValue(fields, data) {
  const field = fields.find(
    (candidate) => data === null || !fieldTypes[candidate.type].getShapeProblem(candidate, data),
  );
  if (field || fields.length === 0) return { field: field ?? null, data };
  const textField = { ...fields[0], type: 'text', options: {} };
  const retiredChoices = { ...textField.conversion?.retiredChoices };
  for (const choice of fields.flatMap((candidate) => candidate.options.choices ?? [])) {
    retiredChoices[choice.id] = choice;
  }
  const conversion = { ...textField.conversion, retiredChoices };
  return { field: textField, data: convertValue({ ...textField, conversion }, data) };
}

function describeCurrentValue(field, value, records) {
  const author = value && [...records.values()].find(({ userId }) => userId === value.updatedBy);
  return {
    field,
    data: convertValue(field, value?.data),
    updatedAt: value?.updatedAt,
    authorName: author ? getMemberName(author) : null,
  };
}

function findRowTitle({ row, records, ownValues }) {
  if (!row) {
    const knownValues = ownValues.filter((value) => value.field);
    const fields = knownValues.map((value) => value.field);
    const values = Object.fromEntries(knownValues.map(({ field, data }) => [field.id, data]));
    return getRowTitle({ values }, fields);
  }
  const fields = [...records.values()]
    .filter((record) => record.tableId === row.tableId && record.options && !record.deletedAt)
    .sort((first, second) => first.position - second.position);
  return getRowTitle(toRowView(row, fields), fields);
}

function listRestoreItems({ entry, table, record, field }) {
  const changesRecord = !/\.(delete|restore)$/.test(entry.items[0].type);
  const candidates = [
    ['table', table],
    ['field', field],
    [entry.recordType, changesRecord ? record : null],
  ];
  return candidates
    .filter(([, candidate]) => candidate?.deletedAt)
    .map(([type, { id }]) => ({ type: `${type}.restore`, id }));
}

function countContents(items) {
  const countItems = (type) => items.filter((item) => item.type === type).length;
  return {
    tableCount: countItems('table.create'),
    fieldCount: countItems('field.create'),
    rowCount: countItems('row.create'),
    valueCount: countItems('value.set'),
  };
}
