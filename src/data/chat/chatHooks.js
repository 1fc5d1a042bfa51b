import { keepPreviousData } from '@tanstack/react-query';

import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { getMessageView } from './messageQueries.js';
import { getChatReadState } from './readStateQueries.js';
import { searchMessages } from './searchMessages.js';

/** `data` is a `MessageView`, also for a deleted message, or null. */
export function useMessage(messageId) {
  return useLiveQuery({
    key: ['message', messageId],
    topics: ['messages', 'comments'],
    enabled: Boolean(messageId),
    read: (reader) => getMessageView(reader, messageId),
  });
}

/** `data` is `{ unreadCount, mentionCount, firstUnreadMessageId, readSequence }`. */
export function useChatReadState(workspaceId) {
  return useLiveQuery({
    key: ['chatReadState', workspaceId],
    topics: ['messages', 'readMarkers'],
    workspaceId,
    enabled: Boolean(workspaceId),
    read: (reader) => getChatReadState(reader, workspaceId),
  });
}

/** `data` is `{ messages, hasMore }`, newest first, and keeps its value while `search` changes. */
export function useMessageSearch({ workspaceId, search, limit = 50 }) {
  return useLiveQuery({
    key: ['messageSearch', workspaceId, search, limit],
    topics: ['messages', 'structure'],
    workspaceId,
    read: (reader) => searchMessages(reader, { workspaceId, search, limit }),
    placeholderData: keepPreviousData,
  });
}
