import { applyRecordUpdate, applyValueItem } from '@fieldstone/domain';

import { applyMessageItem } from './applyMessageItem.js';

// The server assigns the real time of a deletion; until then any timestamp marks the record.
const pendingDeletionTime = new Date(0).toISOString();

/**
 * Returns a record as the user sees it: the server's last known state with the outbox applied.
 *
 * @param {object | undefined} serverRecord
 * @param {import('./outbox.js').OutboxEntry[]} entries The record's entries, oldest first.
 * @returns {object | null} Null when neither the server nor the outbox has created the record.
 *   With entries, it has `isPending`, and so has each value that the outbox sets.
 */
export function projectRecord(serverRecord, entries, userId) {
  let record = serverRecord ?? null;
  for (const entry of entries) {
    for (const item of entry.items) record = applyItem(record, item, entry, userId);
    if (record) record = { ...record, isPending: !entry.isAcknowledged };
  }
  return record;
}

function applyItem(record, item, entry, userId) {
  if (entry.recordType === 'message') return applyMessageItem(record, item, entry, userId);
  const action = item.type.split('.')[1];
  if (action === 'create') return record ?? createRecord(item, entry, userId);
  if (!record) return null;

  switch (action) {
    case 'set':
    case 'add':
    case 'remove':
      return setValue(record, item, { userId, isPending: !entry.isAcknowledged });
    case 'update':
      return applyRecordUpdate(record, item.data);
    case 'delete':
      return { ...record, deletedAt: record.deletedAt ?? pendingDeletionTime };
    case 'restore':
      return { ...record, deletedAt: null };
    case 'read':
      return { ...record, read: true };
    default:
      throw new Error(`item.type must name a known action, got ${item.type}`);
  }
}

function createRecord({ data }, { recordType, recordId }, userId) {
  const record = { ...data, id: recordId, createdBy: userId, updatedBy: userId, deletedAt: null };
  if (recordType === 'workspace') return { ...record, role: 'owner', membershipId: null };
  if (recordType === 'row') return { ...record, version: 0, updatedAt: data.createdAt, values: {} };
  return record;
}

function setValue(row, item, { userId, isPending }) {
  const { fieldId, updatedAt } = item;
  const data = applyValueItem(row.values[fieldId]?.data, item);
  const value = { data, updatedAt, updatedBy: userId, isPending };
  return { ...row, updatedAt, updatedBy: userId, values: { ...row.values, [fieldId]: value } };
}
