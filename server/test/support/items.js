import { randomUUID } from 'node:crypto';
import { formatMentionToken } from '@fieldstone/domain';

/** Returns a timestamp `minute` minutes after a fixed time in the past. */
export function getPastTime(minute) {
  return new Date(Date.UTC(2024, 0, 1, 0, minute)).toISOString();
}

export function createWorkspaceItem(data) {
  const defaults = { name: 'Site visits', kind: 'activity', color: '#007e76' };
  return { type: 'workspace.create', data: { ...defaults, ...data } };
}

export function createTableItem(data) {
  return { type: 'table.create', id: randomUUID(), data: { name: 'Visits', position: 0, ...data } };
}

export function createFieldItem(tableId, data) {
  const defaults = { name: 'Site', type: 'text', required: false, options: {}, position: 0 };
  return { type: 'field.create', id: randomUUID(), data: { tableId, ...defaults, ...data } };
}

export function createRowItem(tableId, data) {
  return { type: 'row.create', id: randomUUID(), data: { tableId, ...data } };
}

export function createValueItem(rowId, fieldId, data, updatedAt = getPastTime(0)) {
  return { type: 'value.set', rowId, fieldId, data, updatedAt };
}

export function createMessageItem(data) {
  const defaults = { body: 'Hello', attachmentIds: [], mentions: [] };
  return { type: 'message.create', id: randomUUID(), data: { ...defaults, ...data } };
}

/** Returns the `body` and `mentions` of a message that mentions the users of `clients`. */
export function createMentionData(clients, text = 'please check') {
  const mentions = clients.map(({ user }) => user.id);
  return { body: [...mentions.map(formatMentionToken), text].join(' '), mentions };
}

export function createAttachmentItem(data) {
  const defaults = { name: 'pump.jpg', mime: 'image/jpeg', bytes: 1000 };
  return { type: 'attachment.create', id: randomUUID(), data: { ...defaults, ...data } };
}

export function createMany(count, createItem) {
  return Array.from({ length: count }, (_, index) => createItem(index));
}
