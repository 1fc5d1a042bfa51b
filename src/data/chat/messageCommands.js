import { failures, formatMentionToken, validateMessage } from '@fieldstone/domain';

import { firstUnconfirmedPosition, getMessages } from '../../database/messageIndex.js';
import { deleteSupersededReadMarkers, getReadSequences } from '../../database/readMarkers.js';
import { registerFiles } from '../attachments/attachmentCommands.js';
import { writeDraft } from '../drafts/drafts.js';
import { CommandError, throwIfFailure } from '../runtime/CommandError.js';
import { writeItems } from '../runtime/writeItems.js';
import { deleteFailedChangesOfMessage } from './failedMessageCommands.js';

export { discardMessage, retryMessage } from './failedMessageCommands.js';

const messageDeleted = { ...failures.notFound, reason: 'This message was deleted' };
const messageMissing = { ...failures.notFound, reason: 'This message is not in the conversation' };
const notAuthor = { ...failures.forbidden, reason: 'Only its author can change a message' };

const getQueuedAt = (session) => new Date(session.getServerTime()).toISOString();

/** A mention that the user has removed from the text notifies nobody. */
function createContent({ body, mentions = [] }) {
  return {
    body: body.trim(),
    mentions: [...new Set(mentions)].filter((id) => body.includes(formatMentionToken(id))),
  };
}

async function requireMessage(reader, messageId) {
  const message = (await getMessages(reader, [messageId])).get(messageId);
  if (!message) throw new CommandError(messageMissing);
  return message;
}

async function requireOwnMessage(reader, messageId) {
  const message = await requireMessage(reader, messageId);
  if (message.authorId !== reader.userId) throw new CommandError(notAuthor);
  return message;
}

/**
 * Queues a chat message, or a comment on the row `rowId`, and resolves to its id.
 *
 * @param {object[]} [parameters.files] From `useFilePicker`.
 * @param {string} [parameters.draftId] A draft to delete in the same transaction.
 */
export async function sendMessage(session, parameters) {
  const { workspaceId, rowId = null, replyToId = null, files = [], draftId } = parameters;
  const id = session.createId();
  const attachmentIds = files.map((file) => file.id);
  const data = { ...createContent(parameters), rowId, replyToId, attachmentIds };

  await writeItems(session, workspaceId, async (transaction) => {
    if (replyToId) await requireMessage(transaction, replyToId);
    const attachmentItems = await registerFiles(transaction, workspaceId, files);
    if (draftId) await writeDraft(transaction, { workspaceId, draftId, data: null });
    return [
      ...attachmentItems,
      { type: 'message.create', id, data, queuedAt: getQueuedAt(session) },
    ];
  });
  return id;
}

export function editMessage(session, { workspaceId, messageId, body, mentions }) {
  return writeItems(session, workspaceId, async (transaction) => {
    const message = await requireOwnMessage(transaction, messageId);
    if (message.deletedAt) throw new CommandError(messageDeleted);
    const data = createContent({ body, mentions });
    throwIfFailure(validateMessage({ ...message, ...data }));
    if (data.body === message.body) return [];
    return [{ type: 'message.update', id: messageId, data, queuedAt: getQueuedAt(session) }];
  });
}

/** Removes the text and the files for everyone. */
export function deleteMessage(session, { workspaceId, messageId }) {
  return writeItems(session, workspaceId, async (transaction) => {
    const message = await requireOwnMessage(transaction, messageId);
    if (message.deletedAt) return [];
    await deleteFailedChangesOfMessage(transaction, messageId);
    return [{ type: 'message.delete', id: messageId, queuedAt: getQueuedAt(session) }];
  });
}

export function toggleReaction(session, { workspaceId, messageId, emoji }) {
  return writeItems(session, workspaceId, async (transaction) => {
    const message = await requireMessage(transaction, messageId);
    if (message.deletedAt) throw new CommandError(messageDeleted);
    const hasReacted = message.reactions[emoji]?.includes(session.userId);
    const type = hasReacted ? 'reaction.remove' : 'reaction.add';
    return [{ type, id: messageId, data: { emoji } }];
  });
}

/**
 * Marks the chat as read up to `sequence`, or up to its latest message, together with the
 * notifications of those messages. The marker never moves back.
 */
export function markChatRead(session, { workspaceId, sequence }) {
  return writeItems(session, workspaceId, async (transaction) => {
    const latestEntry = await transaction.getFirst(
      `SELECT position FROM message_index WHERE workspace_id = ? AND row_id = '' AND position <= ?
       ORDER BY position DESC LIMIT 1`,
      [workspaceId, sequence ?? firstUnconfirmedPosition],
    );
    if (!latestEntry) return [];

    const { position } = latestEntry;
    const items = await createNotificationItems(transaction, workspaceId, position);
    const readSequence = (await getReadSequences(transaction, [workspaceId])).get(workspaceId);
    if (position <= readSequence) return items;
    await deleteSupersededReadMarkers(transaction, workspaceId);
    return [{ type: 'readMarker.set', data: { sequence: position } }, ...items];
  });
}

async function createNotificationItems(reader, workspaceId, lastPosition) {
  const notifications = await reader.getAll(
    `SELECT notification.id FROM notification_index AS notification
     CROSS JOIN message_index AS message ON message.id = notification.ref_id
     WHERE notification.workspace_id = ? AND is_read = 0 AND row_id = '' AND position <= ?`,
    [workspaceId, lastPosition],
  );
  return notifications.map(({ id }) => ({ type: 'notification.read', id }));
}
