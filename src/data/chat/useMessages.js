import { useCallback, useState } from 'react';

import { getThreadTopic } from '../../database/messageIndex.js';
import { shareUnchangedElements } from '../runtime/shareUnchangedElements.js';
import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { getMessageWindow } from './messageQueries.js';
import { getInitialRange, getNewerRange, getOlderRange } from './messageRanges.js';

const emptyWindow = { messages: [], hasOlder: false, hasNewer: false, isAnchorMissing: false };

// With a selector, TanStack Query also shares structure between the results of different keys.
const selectWindow = (messageWindow) => messageWindow;
const shareUnchangedMessages = shareUnchangedElements('messages');

/**
 * Holds a bounded window of a workspace's chat, or of the comments of the row `rowId`, oldest first.
 * It starts around `anchorMessageId`, or at the latest message, and again when that id changes.
 * While another window is read, the previous one stays and `isPlaceholderData` is true.
 */
export function useMessages({ workspaceId, rowId = null, anchorMessageId = null }) {
  const threadKey = `${workspaceId}/${rowId}`;
  const startKey = `${threadKey}/${anchorMessageId}`;
  const [selection, setSelection] = useState({ startKey, range: null });
  const isCurrent = selection.startKey === startKey;
  if (!isCurrent) setSelection({ startKey, range: null });
  const range = (isCurrent && selection.range) || getInitialRange(anchorMessageId);

  const { data, isPending, isPlaceholderData, error, refetch } = useLiveQuery({
    key: ['messages', threadKey, range],
    topics: [getThreadTopic(rowId), 'failures', ...(rowId ? [] : ['readMarkers'])],
    workspaceId,
    read: (reader) => getMessageWindow(reader, { workspaceId, rowId }, range),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey.includes(threadKey) ? previousData : undefined,
    select: selectWindow,
    structuralSharing: shareUnchangedMessages,
  });
  const { messages, hasOlder, hasNewer, isAnchorMissing } = data ?? emptyWindow;

  const loadOlder = useCallback(() => {
    if (hasOlder && !isPlaceholderData) setSelection({ startKey, range: getOlderRange(data) });
  }, [data, hasOlder, isPlaceholderData, startKey]);
  const loadNewer = useCallback(() => {
    if (hasNewer && !isPlaceholderData) setSelection({ startKey, range: getNewerRange(data) });
  }, [data, hasNewer, isPlaceholderData, startKey]);
  const showLatest = useCallback(
    () => setSelection({ startKey, range: getInitialRange(null) }),
    [startKey],
  );

  return {
    messages,
    hasOlder,
    hasNewer,
    isAnchorMissing,
    loadOlder,
    loadNewer,
    showLatest,
    isPending,
    isPlaceholderData,
    error,
    refetch,
  };
}
