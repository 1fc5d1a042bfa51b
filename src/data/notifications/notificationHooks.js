import { keepPreviousData } from '@tanstack/react-query';

import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { listNotifications, listUnreadNotifications } from './notificationQueries.js';

/** `data` is `{ notifications, hasMore }`: the newest `limit` that match `condition`. */
export function useNotifications(limit, condition) {
  return useLiveQuery({
    key: ['notifications', limit, condition],
    topics: ['notifications', 'messages', 'comments', 'structure', 'rows'],
    placeholderData: keepPreviousData,
    read: (reader) => listNotifications(reader, limit, condition),
  });
}

/** Counts the unread notifications of one `kind`, or of all. */
export function useUnreadNotificationCount(kind) {
  const { data = 0 } = useLiveQuery({
    key: ['unreadNotificationCount', kind],
    topics: ['notifications', 'structure'],
    read: async (reader) => (await listUnreadNotifications(reader, kind)).length,
  });
  return data;
}
