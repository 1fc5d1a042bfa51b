import { groupBy } from '../../database/collections.js';
import { listFailedMessageEntries } from '../../database/failedEntries.js';
import { getMessages } from '../../database/messageIndex.js';
import { projectRecord } from '../../database/projectRecord.js';
import { getOthersReadSequence } from '../../database/readMarkers.js';

/**
 * A message or a comment as screens use it.
 *
 * @typedef {object} MessageView
 * @property {string} id
 * @property {string | null} rowId Set for a comment.
 * @property {string} authorId
 * @property {boolean} isOwn
 * @property {string} body
 * @property {string[]} mentions
 * @property {string[]} attachmentIds
 * @property {Record<string, string[]>} reactions The ids of the users, by emoji.
 * @property {number | null} sequence Null until the server's order is known.
 * @property {string} sentAt
 * @property {string | null} editedAt
 * @property {boolean} isDeleted
 * @property {'pending' | 'sent' | 'read' | 'failed'} delivery
 * @property {import('@fieldstone/domain').Failure | null} failure
 * @property {string | null} replyToId
 * @property {{ id: string, authorId: string, body: string, attachmentIds: string[], isDeleted: boolean } | null} replyTo
 */

const endPosition = Number.MAX_SAFE_INTEGER;

/**
 * Reads up to `olderCount` messages before a pivot and up to `newerCount` from the pivot on. The
 * pivot is `position`, else the message `anchorMessageId`, else the end of the thread. Failed
 * messages follow the latest one.
 */
export async function getMessageWindow(reader, { workspaceId, rowId = null }, range) {
  const { anchorMessageId, olderCount, newerCount } = range;
  const thread = [workspaceId, rowId ?? ''];
  const anchorPosition = anchorMessageId && (await findPosition(reader, thread, anchorMessageId));
  const pivot = range.position ?? anchorPosition ?? endPosition;

  const olderEntries = await reader.getAll(
    `SELECT id, position FROM message_index WHERE workspace_id = ? AND row_id = ? AND position < ?
     ORDER BY position DESC LIMIT ?`,
    [...thread, pivot, olderCount + 1],
  );
  const newerEntries = await reader.getAll(
    `SELECT id, position FROM message_index WHERE workspace_id = ? AND row_id = ? AND position >= ?
     ORDER BY position LIMIT ?`,
    [...thread, pivot, newerCount + 1],
  );
  const entries = [
    ...olderEntries.slice(0, olderCount).reverse(),
    ...newerEntries.slice(0, newerCount),
  ];
  const hasNewer = newerEntries.length > newerCount;

  const messages = await getMessages(
    reader,
    entries.map((entry) => entry.id),
  );
  const failedMessages = hasNewer ? [] : await listFailedMessages(reader, workspaceId);
  const threadMessages = [
    ...messages.values(),
    ...failedMessages.filter((message) => message.rowId === rowId),
  ];
  return {
    messages: await createMessageViews(reader, workspaceId, threadMessages),
    hasOlder: olderEntries.length > olderCount,
    hasNewer,
    oldestPosition: entries[0]?.position ?? null,
    newestPosition: entries.at(-1)?.position ?? null,
    isAnchorMissing: Boolean(anchorMessageId) && anchorPosition === null,
  };
}

/** @returns {Promise<MessageView | null>} Null for a message that is failed or not on the device. */
export async function getMessageView(reader, messageId) {
  const entry = await reader.getFirst(
    'SELECT workspace_id AS workspaceId FROM message_index WHERE id = ?',
    [messageId],
  );
  if (!entry) return null;
  const messages = await getMessages(reader, [messageId]);
  const [view] = await createMessageViews(reader, entry.workspaceId, [...messages.values()]);
  return view;
}

async function findPosition(reader, thread, messageId) {
  const entry = await reader.getFirst(
    'SELECT position FROM message_index WHERE +workspace_id = ? AND +row_id = ? AND id = ?',
    [...thread, messageId],
  );
  return entry?.position ?? null;
}

/** Returns the messages that a failed entry's items create, as they would be after all of them. */
export function projectFailedMessages(items, userId) {
  const messageItems = items.filter((item) => item.type.startsWith('message.'));
  return [...groupBy(messageItems, (item) => item.id).values()]
    .map((ownItems) => projectRecord(null, [{ recordType: 'message', items: ownItems }], userId))
    .filter((message) => message && !message.deletedAt);
}

async function listFailedMessages(reader, workspaceId) {
  const entries = await listFailedMessageEntries(reader, workspaceId);
  const messages = entries.flatMap(({ items, code, reason }) =>
    projectFailedMessages(items, reader.userId).map((message) => ({
      ...message,
      failure: { code, reason },
    })),
  );
  // A message that arrived although its answer was lost is shown once, as delivered.
  const deliveredMessages = await getMessages(
    reader,
    messages.map((message) => message.id),
  );
  return messages
    .filter((message) => !deliveredMessages.has(message.id))
    .sort((first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt));
}

/** @returns {Promise<MessageView[]>} */
export async function createMessageViews(reader, workspaceId, messages) {
  const othersReadSequence = await getOthersReadSequence(reader, workspaceId);
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const missingIds = messages
    .map((message) => message.replyToId)
    .filter((id) => id && !messagesById.has(id));
  for (const [id, message] of await getMessages(reader, missingIds)) messagesById.set(id, message);

  return messages.map((message) => ({
    ...summarizeMessage(message),
    rowId: message.rowId,
    isOwn: message.authorId === reader.userId,
    mentions: message.mentions,
    reactions: message.reactions,
    sequence: message.sequence,
    sentAt: message.sentAt,
    editedAt: message.editedAt,
    delivery: getDelivery(message, othersReadSequence),
    failure: message.failure ?? null,
    replyToId: message.replyToId,
    replyTo: messagesById.has(message.replyToId)
      ? summarizeMessage(messagesById.get(message.replyToId))
      : null,
  }));
}

function summarizeMessage({ id, authorId, body, attachmentIds, deletedAt }) {
  return { id, authorId, body, attachmentIds, isDeleted: Boolean(deletedAt) };
}

function getDelivery({ failure, isUnsent, rowId, sequence }, othersReadSequence) {
  if (failure) return 'failed';
  if (isUnsent) return 'pending';
  // Read markers cover the chat only.
  return !rowId && sequence !== null && sequence <= othersReadSequence ? 'read' : 'sent';
}
