import { groupBy } from '../../database/collections.js';
import { enqueueItems } from '../../sync/enqueueItems.js';
import { listUnreadNotifications } from './notificationQueries.js';

export function markNotificationRead(session, { notificationId }) {
  return markNotificationsRead(session, ({ id }) => id === notificationId);
}

/** Marks the mentions in the comments of `rowId` as read. */
export function markCommentsRead(session, { rowId }) {
  return markNotificationsRead(session, (notification) => notification.rowId === rowId);
}

export function markAllNotificationsRead(session) {
  return markNotificationsRead(session, () => true);
}

function markNotificationsRead(session, isSelected) {
  return session.database.write(async (transaction) => {
    const notifications = (await listUnreadNotifications(transaction)).filter(isSelected);
    for (const [workspaceId, group] of groupBy(notifications, (entry) => entry.workspaceId)) {
      const items = group.map(({ id }) => ({ type: 'notification.read', id }));
      await enqueueItems(transaction, workspaceId, items);
    }
  });
}
