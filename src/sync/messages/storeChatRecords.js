import { groupBy } from '../../database/collections.js';
import { createReadMarkerRecord } from '../../database/readMarkers.js';
import { refreshProjections } from '../../database/refreshProjections.js';
import { storeServerRecords } from '../../database/serverRecords.js';

/**
 * Stores the chat records of a pull page or of socket events, without projecting them.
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

const readMessagePayload = ({ workspaceId, attachments, ...message }) => ({
  attachments,
  messages: [message],
});
const readNotificationPayload = (notification) => ({ notifications: [notification] });

// Each returns an event's records in the shape of a pull page.
const payloadReaders = {
  'message:new': readMessagePayload,
  'message:changed': readMessagePayload,
  'notification:new': readNotificationPayload,
  'notification:changed': readNotificationPayload,
  'attachment:changed': ({ workspaceId, ...attachment }) => ({ attachments: [attachment] }),
  'readMarker:changed': ({ workspaceId, ...marker }) => ({ readMarkers: [marker] }),
};

export const chatEventNames = Object.keys(payloadReaders);

/**
 * Stores and projects the records of socket events.
 *
 * @param {{ name: string, payload: object }[]} events
 */
export async function storeChatEvents(transaction, events) {
  for (const [workspaceId, group] of groupBy(events, ({ payload }) => payload.workspaceId)) {
    if (!(await acceptsEvents(transaction, workspaceId))) continue;
    const pages = group.map(({ name, payload }) => payloadReaders[name](payload));
    const listRecords = (property) => pages.flatMap((page) => page[property] ?? []);
    const targets = await storeChatRecords(transaction, workspaceId, {
      attachments: listRecords('attachments'),
      messages: listRecords('messages'),
      readMarkers: listRecords('readMarkers'),
      notifications: listRecords('notifications'),
    });
    await refreshProjections(transaction, workspaceId, targets);
  }
}
