import { firstUnconfirmedPosition } from '../../database/messageIndex.js';

const getPosition = ({ expected }) =>
  expected.sequence ?? firstUnconfirmedPosition + expected.outboxSequence;

/**
 * Returns the items that repeat the user's messages, edits, deletions and reactions that a restored
 * server no longer has, in the order of the messages.
 *
 * @param {{ expected: object, current: object | null }[]} comparisons Each message as the server had
 *   confirmed it, and as the server has it now.
 */
export function listLostMessageItems(comparisons, userId) {
  return [...comparisons]
    .sort((first, second) => getPosition(first) - getPosition(second))
    .flatMap((comparison) => [
      ...(comparison.expected.authorId === userId ? listLostText(comparison) : []),
      ...listLostReactions(comparison, userId),
    ]);
}

function listLostText({ expected, current }) {
  const { id, body, mentions, rowId, replyToId, attachmentIds, editedAt, deletedAt } = expected;
  if (!current) {
    const data = { body, mentions, rowId, replyToId, attachmentIds };
    return deletedAt ? [] : [{ type: 'message.create', id, data, queuedAt: expected.sentAt }];
  }
  if (current.deletedAt) return [];
  if (deletedAt) return [{ type: 'message.delete', id, queuedAt: deletedAt }];
  const hasLostEdit = body !== current.body && editedAt > (current.editedAt ?? '');
  return hasLostEdit
    ? [{ type: 'message.update', id, data: { body, mentions }, queuedAt: editedAt }]
    : [];
}

function listLostReactions({ expected, current }, userId) {
  // A higher revision may be the user's own later change, made on another device.
  if (!current || current.revision > expected.revision) return [];
  if (current.deletedAt || expected.deletedAt) return [];
  const listEmojis = ({ reactions }) =>
    Object.keys(reactions).filter((emoji) => reactions[emoji].includes(userId));
  const createItems = (type, message, otherMessage) =>
    listEmojis(message)
      .filter((emoji) => !listEmojis(otherMessage).includes(emoji))
      .map((emoji) => ({ type, id: expected.id, data: { emoji } }));
  return [
    ...createItems('reaction.add', expected, current),
    ...createItems('reaction.remove', current, expected),
  ];
}
