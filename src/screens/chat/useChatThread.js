import { useEffect, useEffectEvent, useState } from 'react';
import { useMessages } from '../../data/chat/useMessages.js';

/**
 * Returns `{ thread, isProvisional }`, where `thread` is the chat's `useMessages`. A list that opened
 * before the history was on the device `isProvisional`: it could not open at the first unread
 * message, so `onHistoryArrived` must open it again.
 */
export function useChatThread({ workspace, anchorMessageId, onHistoryArrived }) {
  // A window without an anchor slides, and a backlog would push the reader's position out of it.
  const [pinnedId, setPinnedId] = useState(anchorMessageId);
  const [isProvisional, setIsProvisional] = useState(false);
  const thread = useMessages({ workspaceId: workspace.id, anchorMessageId: pinnedId });
  const { messages, isPending } = thread;

  const latestId = messages.findLast(({ sequence }) => sequence !== null)?.id;
  if (!pinnedId && latestId) setPinnedId(latestId);

  const isIncomplete = !isPending && (workspace.isDownloading || messages.length === 0);
  // A single message is in view wherever the list opens.
  const hasHistory = !isIncomplete && messages.length > 1;
  if (!hasHistory && isProvisional !== isIncomplete) setIsProvisional(isIncomplete);

  const reportHistory = useEffectEvent(onHistoryArrived);
  useEffect(() => {
    if (isProvisional && hasHistory) reportHistory();
  }, [isProvisional, hasHistory]);

  return { thread, isProvisional };
}
