import { applyReactionItem, areValuesEqual, failures, validateMessage } from '@fieldstone/domain';
import { getReadState, saveReadMarker } from '../../messages/queries.js';
import { getAttachmentsFailure, releaseFromMessage, retainForMessage } from './attachment.js';
import { notifyMentionedUsers } from './notification.js';

const notAuthor = { code: failures.forbidden.code, reason: 'Only its author can change a message' };
const messageDeleted = { code: failures.notFound.code, reason: 'This message was deleted' };

function addReferences(references, { id }) {
  references.messages.add(id);
}

function addCreationReferences(references, { id, data }) {
  references.messages.add(id);
  if (data.replyToId) references.messages.add(data.replyToId);
  if (data.rowId) references.rows.add(data.rowId);
  for (const attachmentId of data.attachmentIds) references.attachments.add(attachmentId);
}

function getRowFailure(batch, rowId) {
  if (!rowId) return null;
  const row = batch.rows.get(rowId);
  if (!row) return failures.notFound;
  if (batch.tables.get(row.tableId).deletedAt) return failures.tableDeleted;
  return row.deletedAt ? failures.rowDeleted : null;
}

/** A reply stays in its thread: the chat, or the comments of one row. Its target may be deleted. */
function getReplyFailure(batch, { replyToId, rowId }) {
  return !replyToId || batch.messages.get(replyToId)?.rowId === rowId ? null : failures.notFound;
}

function getAuthorFailure(batch, message) {
  if (!message) return failures.notFound;
  return message.authorId === batch.actor.id ? null : notAuthor;
}

async function filterMembers(batch, userIds) {
  if (userIds.length === 0) return [];
  const memberIds = await batch.listMemberIds();
  return userIds.filter((userId) => memberIds.includes(userId));
}

async function createMessage(batch, { id, data }) {
  if (batch.messages.isIdTaken(id)) {
    const isResend = batch.messages.get(id)?.authorId === batch.actor.id;
    return isResend ? null : failures.duplicateId;
  }
  const { body, rowId = null, replyToId = null, attachmentIds } = data;
  const failure =
    getRowFailure(batch, rowId) ??
    getReplyFailure(batch, { replyToId, rowId }) ??
    getAttachmentsFailure(batch, attachmentIds);
  if (failure) return failure;

  const message = batch.messages.create({
    id,
    rowId,
    replyToId,
    authorId: batch.actor.id,
    body,
    attachmentIds,
    mentions: await filterMembers(batch, data.mentions),
    notifiedUserIds: [],
    reactions: {},
    sentAt: batch.now,
    editedAt: null,
  });
  message.sequence = message.changeSequence;
  retainForMessage(batch, attachmentIds);
  await notifyMentionedUsers(batch, message);
  return null;
}

async function updateMessage(batch, { id, data }) {
  const message = batch.messages.get(id);
  const authorFailure = getAuthorFailure(batch, message);
  if (authorFailure) return authorFailure;
  if (message.deletedAt) return messageDeleted;
  const editedMessage = { ...message, ...data };
  const failure = validateMessage(editedMessage);
  if (failure) return failure;

  const { body } = editedMessage;
  const mentions = await filterMembers(batch, editedMessage.mentions);
  if (body === message.body && areValuesEqual(mentions, message.mentions)) return null;
  batch.messages.update(message, { body, mentions, editedAt: batch.now });
  await notifyMentionedUsers(batch, message);
  return null;
}

async function deleteMessage(batch, { id }) {
  const message = batch.messages.get(id);
  const failure = getAuthorFailure(batch, message);
  if (failure || message.deletedAt) return failure;

  await releaseFromMessage(batch, message.attachmentIds);
  batch.messages.update(message, {
    body: '',
    attachmentIds: [],
    mentions: [],
    reactions: {},
    deletedAt: batch.now,
  });
  return null;
}

function changeReaction(batch, item) {
  const message = batch.messages.get(item.id);
  if (!message) return failures.notFound;
  // Deleting a message removes its reactions, so a late one has the same outcome as an early one.
  if (message.deletedAt) return null;
  const reactions = applyReactionItem(message.reactions, item, batch.actor.id);
  if (!areValuesEqual(reactions, message.reactions)) batch.messages.update(message, { reactions });
  return null;
}

async function setReadMarker(batch, { data }) {
  const { transaction, workspaceId } = batch;
  const userId = batch.actor.id;
  // The latest message can be an earlier item of this batch.
  await batch.saveRecords();
  const { latestSequence, readSequence } = await getReadState(transaction, { workspaceId, userId });
  const sequence = Math.min(data.sequence, latestSequence);
  if (sequence <= readSequence) return null;

  const changeSequence = batch.takeChangeSequence({ hasOwnEvent: true });
  batch.readMarker = { workspaceId, userId, sequence };
  await saveReadMarker(transaction, { ...batch.readMarker, changeSequence });
  return null;
}

export const messageHandlers = {
  'message.create': { addReferences: addCreationReferences, apply: createMessage },
  'message.update': { addReferences, apply: updateMessage },
  'message.delete': { addReferences, apply: deleteMessage },
  'reaction.add': { addReferences, apply: changeReaction },
  'reaction.remove': { addReferences, apply: changeReaction },
  'readMarker.set': { apply: setReadMarker },
};
