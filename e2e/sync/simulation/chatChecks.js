import { groupBy } from '../../../src/database/collections.js';
import { checkEachDevice, listRefusedEntries } from './checks.js';

const listCreations = (items) => items.filter((item) => item.type === 'message.create');
const getMentionKey = ({ messageId, userId }) => `${messageId}/${userId}`;

function getRefusedIds(device) {
  const items = listRefusedEntries(device).flatMap((entry) => entry.items);
  return new Set(listCreations(items).map((item) => item.id));
}

function listDroppedMessages(device, { serverRecords }) {
  const refusedIds = getRefusedIds(device);
  return listCreations(device.ledger.savedItems)
    .filter(({ id }) => !serverRecords.has(id) && !refusedIds.has(id))
    .map(({ data }) => `dropped the message "${data.body}"`);
}

/** Every text that the actions write is unique. */
function listRepeatedMessages({ serverMessages }) {
  const liveMessages = serverMessages.filter((message) => !message.deletedAt);
  return [...groupBy(liveMessages, (message) => message.body)]
    .filter(([, messages]) => messages.length > 1)
    .map(([body]) => `the server has "${body}" more than once`);
}

function listReorderedMessages(device, { serverRecords }) {
  const refusedIds = getRefusedIds(device);
  const messages = listCreations(device.ledger.savedItems)
    .filter(({ id }) => serverRecords.has(id) && !refusedIds.has(id))
    .map(({ id }) => serverRecords.get(id));
  return [...groupBy(messages, (message) => message.rowId).values()].flatMap((thread) =>
    thread
      .filter((message, index) => message.sequence < thread[index - 1]?.sequence)
      .map(({ id }) => `sent message ${id} before an earlier one of its thread`),
  );
}

function listNotificationFaults({ serverMessages, mentionNotifications }) {
  const notificationsByKey = groupBy(mentionNotifications, getMentionKey);
  const mentionKeys = serverMessages.flatMap(({ id, authorId, mentions }) =>
    mentions
      .filter((userId) => userId !== authorId)
      .map((userId) => getMentionKey({ messageId: id, userId })),
  );
  return [...new Set([...mentionKeys, ...notificationsByKey.keys()])]
    .map((key) => [key, notificationsByKey.get(key)?.length ?? 0])
    .filter(([, notificationCount]) => notificationCount !== 1)
    .map(([key, notificationCount]) => `mention ${key} has ${notificationCount} notifications`);
}

function listLostFiles({ serverMessages, serverRecords, devices }) {
  const unsentIds = devices.flatMap(({ unsentUploads }) => unsentUploads.map(({ id }) => id));
  return serverMessages
    .flatMap((message) => message.attachmentIds)
    .filter((id) => !serverRecords.get(id).isUploaded && !unsentIds.includes(id))
    .map((id) => `attachment ${id} is neither on the server nor on a device`);
}

/** Like `checks`, for messages. `devicesConverge` covers the order that each device shows. */
export const chatChecks = {
  messagesAreKept: checkEachDevice(listDroppedMessages),
  messagesArriveOnce: listRepeatedMessages,
  messagesKeepTheirOrder: checkEachDevice(listReorderedMessages),
  mentionsNotifyOnce: listNotificationFaults,
  filesAreKept: listLostFiles,
};
