import { differenceInMilliseconds, isSameDay } from 'date-fns';

const groupInterval = 5 * 60_000;

function isSameGroup(previous, message, firstUnreadId) {
  return (
    previous !== undefined &&
    message !== undefined &&
    message.id !== firstUnreadId &&
    message.authorId === previous.authorId &&
    isSameDay(message.sentAt, previous.sentAt) &&
    Math.abs(differenceInMilliseconds(message.sentAt, previous.sentAt)) <= groupInterval
  );
}

/**
 * Returns `{ message, startsDay, startsUnread, startsGroup, endsGroup }` for each of `messages`,
 * oldest first. A group is one author's consecutive messages, at most five minutes apart.
 *
 * With `hasOlder`, the first message is left out. Its height depends on the message before it, and
 * would change under the reader when that one loads.
 */
export function listMessageItems(messages, { firstUnreadId, hasOlder }) {
  const items = messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      message,
      startsDay: !previous || !isSameDay(message.sentAt, previous.sentAt),
      startsUnread: message.id === firstUnreadId,
      startsGroup: !isSameGroup(previous, message, firstUnreadId),
      endsGroup: !isSameGroup(message, messages[index + 1], firstUnreadId),
    };
  });
  return hasOlder ? items.slice(1) : items;
}

/** Returns the highest sequence in `items`, or 0. An unsent message has none. */
export function getLatestSequence(items) {
  return Math.max(0, ...items.map(({ message }) => message.sequence ?? 0));
}
