import { useEffect, useEffectEvent } from 'react';
import { markCommentsRead } from '../../../data/notifications/notificationCommands.js';
import { useUnreadNotificationCount } from '../../../data/notifications/notificationHooks.js';
import { useCommand } from '../../../data/runtime/useCommand.js';
import { useIsViewing } from '../../chat/useIsViewing.js';

// Comments that have just loaded may still push the end of the thread out of view.
const settleDelay = 500;

/** Marks the mentions in a row's comments as read once the end of its `thread` has been in view. */
export function useMarkCommentsRead({ rowId, thread, isAtEnd }) {
  const isViewing = useIsViewing();
  const unreadCount = useUnreadNotificationCount('mention');
  const marking = useCommand(markCommentsRead);
  const markRead = useEffectEvent(() => marking.run({ rowId }));
  const isEndInView = isViewing && isAtEnd && thread.messages.length > 0 && !thread.hasNewer;

  useEffect(() => {
    if (!isEndInView || unreadCount === 0) return undefined;
    const timer = setTimeout(() => markRead(), settleDelay);
    return () => clearTimeout(timer);
  }, [isEndInView, unreadCount]);
}
