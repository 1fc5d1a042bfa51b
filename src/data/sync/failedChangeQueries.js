import {
  applyValueItem,
  canApplyItem,
  convertValue,
  failures,
  fieldTypes,
  isValueItem,
} from '@fieldstone/domain';

import { groupBy } from '../../database/collections.js';
import { getMainItem, listFailedEntries } from '../../database/failedEntries.js';
import { getMessages } from '../../database/messageIndex.js';
import { getRows } from '../../database/rows.js';
import { getStructureRecords } from '../../database/structure.js';
import { projectFailedMessages } from '../chat/messageQueries.js';
import { findMemberName, formatMessageText } from '../chat/messageText.js';
import { listIntegrationAuthors } from '../members/memberQueries.js';
import { getRowTitle, toRowView } from '../rows/rowView.js';

/**
 * A failed entry, with what the user needs to decide about it.
 *
 * @typedef {object} FailedChange
 * @property {number} id
 * @property {string} workspaceId
 * @property {string} itemType The type of its main item, such as `value.set` or `row.create`.
 * @property {object | undefined} itemData That item's `data`.
 * @property {string} recordType
 * @property {string} recordId
 * @property {string | null} fieldId Set when the change is one value.
 * @property {string} code
 * @property {string} reason
 * @property {string | null} workspaceName
 * @property {string | null} tableName Of the row or field.
 * @property {string | null} recordName The title of the row or of a comment's row, or the name of the other record.
 * @property {FailedValue[]} values The user's values, for a value or a created row.
 * @property {{ id: string, rowId: string | null, text: string, attachmentCount: number }[]} messages
 *   The messages and comments that the change creates, or the one that it edits, deletes or reacts to.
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
 *   What the row holds now; null when the row or field is gone, and after a conflict until the
 *   winning value has been pulled.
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
  const messageIds = entries
    .filter((entry) => entry.recordType === 'message')
    .map((entry) => entry.recordId);
  const storedMessages = await getMessages(reader, messageIds);
  const getRowId = ({ recordType, recordId, items }) =>
    recordType === 'row'
      ? recordId
      : (storedMessages.get(recordId) ?? getMainItem(items).data)?.rowId;
  const rows = await getRows(reader, entries.map(getRowId).filter(Boolean));
  const recordsByWorkspaceId = new Map();
  for (const workspaceId of new Set(entries.map((entry) => entry.workspaceId))) {
    recordsByWorkspaceId.set(workspaceId, await getStructureRecords(reader, workspaceId));
  }
  return entries.map((entry) => {
    const records = recordsByWorkspaceId.get(entry.workspaceId);
    return {
      ...describeEntry(entry, records, rows.get(getRowId(entry))),
      messages: listMessages(entry, records, storedMessages.get(entry.recordId)),
    };
  });
}

function listMessages({ recordType, recordId, items }, records, storedMessage) {
  const { type, data } = getMainItem(items);
  const isChange = recordType === 'message' && type !== 'message.create';
  const messages = isChange
    ? [{ id: recordId, rowId: null, body: '', attachmentIds: [], ...storedMessage, ...data }]
    : projectFailedMessages(items);
  return messages.map(({ id, rowId, body, attachmentIds }) => ({
    id,
    rowId,
    text: formatMessageText(body, [...records.values()]),
    attachmentCount: attachmentIds.length,
  }));
}

function describeEntry(entry, records, row) {
  const { id, workspaceId, recordType, recordId, fieldId, code, reason, items, labels } = entry;
  const mainItem = getMainItem(items);
  const createdData = mainItem.type.endsWith('.create') ? mainItem.data : null;
  const workspace = records.get(workspaceId);
  const record = row ?? records.get(recordId);
  const table = records.get((record ?? createdData)?.tableId);
  const values = recordType === 'row' ? listValues(entry, records, row) : [];
  const restoreItems = listRestoreItems({ entry, table, record, field: records.get(fieldId) });

  return {
    id,
    workspaceId,
    itemType: mainItem.type,
    itemData: mainItem.data,
    recordType,
    recordId,
    fieldId,
    code,
    reason,
    workspaceName: workspace?.name ?? labels.workspaceName ?? null,
    tableName: table?.name ?? labels.tableName ?? null,
    recordName:
      recordType === 'row' || row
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

function listValues({ code, items, labels }, records, row) {
  const itemsByFieldId = groupBy(items.filter(isValueItem), (item) => item.fieldId);

  return [...itemsByFieldId].map(([fieldId, fieldItems]) => {
    const data = fieldItems.reduce(applyValueItem, row?.values[fieldId]?.data);
    const currentField = records.get(fieldId);
    const candidates = [currentField, labels.fields.find((field) => field.id === fieldId)];
    // The value that won a conflict is later than the refused one.
    const isOutdated =
      code === failures.conflict.code &&
      !(row?.values[fieldId]?.updatedAt > fieldItems.at(-1).updatedAt);
    const isCurrent =
      row && !row.deletedAt && currentField && !currentField.deletedAt && !isOutdated;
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
  const authors = [...records.values(), ...listIntegrationAuthors(records.get(field.workspaceId))];
  return {
    field,
    data: convertValue(field, value?.data),
    updatedAt: value?.updatedAt,
    authorName: value ? findMemberName(authors, value.updatedBy) : null,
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
  const { type } = getMainItem(entry.items);
  // Of the changes to a comment, only its creation needs the row.
  const isMessage = entry.recordType === 'message';
  if (isMessage && type !== 'message.create') return [];
  const changesRecord = !/\.(delete|restore)$/.test(type);
  const candidates = [
    ['table', table],
    ['field', field],
    [isMessage ? 'row' : entry.recordType, changesRecord ? record : null],
  ];
  return candidates
    .filter(([, candidate]) => candidate?.deletedAt || isDeletionUnpulled(entry, candidate))
    .map(([recordType, { id }]) => ({ type: `${recordType}.restore`, id }));
}

/** A deletion raises a row's version, so an unchanged version means that no pull has brought it. */
function isDeletionUnpulled({ code, labels }, record) {
  const { liveRowVersion } = labels;
  return (
    code === 'row_deleted' && liveRowVersion !== undefined && record?.version === liveRowVersion
  );
}

function countContents(items) {
  const countItems = (type) => items.filter((item) => item.type === type).length;
  return {
    tableCount: countItems('table.create'),
    fieldCount: countItems('field.create'),
    rowCount: countItems('row.create'),
    valueCount: items.filter(isValueItem).length,
  };
}
