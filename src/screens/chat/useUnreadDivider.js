import { useState } from 'react';

/**
 * Returns `[messageId, clearDivider]`: the message under "New messages". The divider stays where it
 * is while the user reads. After everything was read, it moves to the next message that arrives
 * while the user is not `isWatchingEnd`.
 */
export function useUnreadDivider({ firstUnreadMessageId, isWatchingEnd }) {
  const [divider, setDivider] = useState({
    messageId: firstUnreadMessageId,
    isRead: !firstUnreadMessageId,
  });

  if (!firstUnreadMessageId && !divider.isRead) {
    setDivider({ ...divider, isRead: true });
  } else if (firstUnreadMessageId && divider.isRead && !isWatchingEnd) {
    setDivider({ messageId: firstUnreadMessageId, isRead: false });
  }
  return [divider.messageId, () => setDivider((current) => ({ ...current, messageId: null }))];
}
