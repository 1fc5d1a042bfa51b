import { applyReactionItem } from '@fieldstone/domain';

/**
 * Returns a message after one outbox item. `queuedAt`, which the device adds to each item, stands in
 * for the server's timestamps. The result has `isUnsent` while its text is still to be sent, and
 * `outboxSequence` until the server's `sequence` is known.
 */
export function applyMessageItem(message, item, entry, userId) {
  const isUnsent = !entry.isAcknowledged;
  if (item.type === 'message.create') {
    return message ?? { ...createMessage(item, userId), isUnsent, outboxSequence: entry.sequence };
  }
  if (!message || message.deletedAt) return message;

  switch (item.type) {
    case 'message.update':
      return { ...message, ...item.data, editedAt: item.queuedAt, isUnsent };
    case 'message.delete': {
      const emptyContent = { body: '', attachmentIds: [], mentions: [], reactions: {} };
      return { ...message, ...emptyContent, deletedAt: item.queuedAt, isUnsent };
    }
    default:
      return { ...message, reactions: applyReactionItem(message.reactions, item, userId) };
  }
}

function createMessage({ id, data, queuedAt }, userId) {
  return {
    id,
    rowId: null,
    replyToId: null,
    ...data,
    authorId: userId,
    reactions: {},
    sequence: null,
    sentAt: queuedAt,
    editedAt: null,
    deletedAt: null,
  };
}
