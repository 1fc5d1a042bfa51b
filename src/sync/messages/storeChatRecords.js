import { createReadMarkerRecord } from '../../database/readMarkers.js';
import { refreshProjections } from '../../database/refreshProjections.js';
import { storeServerRecords } from '../../database/serverRecords.js';

/**
 * Stores the chat records of a pull page or of a socket event, without projecting them.
 *
 * @returns {Promise<{ recordType: string, recordId: string }[]>} The records to project again.
 */
export async function storeChatRecords(transaction, workspaceId, source) {
  const { attachments = [], messages = [], readMarkers = [], notifications = [] } = source;
  const recordsByType = Object.entries({
    attachment: attachments,
    message: messages,
    readMarker: readMarkers.map((marker) => createReadMarkerRecord(workspaceId, marker)),
    notification: notifications,
  });
  for (const [type, records] of recordsByType) {
    await storeServerRecords(transaction, { workspaceId, type, records });
  }
  if (messages.some((message) => message.deletedAt)) {
    transaction.reportChange('deletedContent', workspaceId);
  }
  return recordsByType.flatMap(([recordType, records]) =>
    records.map((record) => ({ recordType, recordId: record.id })),
  );
}

/** An event for an erased workspace must not bring its content back; a new one arrives by pull. */
export async function acceptsEvents(reader, workspaceId) {
  const state = await reader.getFirst('SELECT 1 FROM pull_states WHERE workspace_id = ?', [
    workspaceId,
  ]);
  return state !== null;
}

async function storeEventRecords(transaction, workspaceId, source) {
  if (!(await acceptsEvents(transaction, workspaceId))) return;
  const targets = await storeChatRecords(transaction, workspaceId, source);
  await refreshProjections(transaction, workspaceId, targets);
}

export function storeMessageEvent(transaction, { workspaceId, attachments, ...message }) {
  return storeEventRecords(transaction, workspaceId, { attachments, messages: [message] });
}

function storeNotificationEvent(transaction, notification) {
  const source = { notifications: [notification] };
  return storeEventRecords(transaction, notification.workspaceId, source);
}

/** For each socket event that carries a record, the function `(transaction, payload)` to store it. */
export const chatEventHandlers = {
  'message:new': storeMessageEvent,
  'message:changed': storeMessageEvent,
  'notification:new': storeNotificationEvent,
  'notification:changed': storeNotificationEvent,
  'attachment:changed': (transaction, { workspaceId, ...attachment }) =>
    storeEventRecords(transaction, workspaceId, { attachments: [attachment] }),
  'readMarker:changed': (transaction, { workspaceId, ...marker }) =>
    storeEventRecords(transaction, workspaceId, { readMarkers: [marker] }),
};
