import { randomUUID } from 'node:crypto';
import { scheduleMentionMail } from '../../notifications/mentionMail.js';

/** Notifies the users whom a new or edited message mentions for the first time. */
export async function notifyMentionedUsers(batch, message) {
  const userIds = message.mentions.filter(
    (userId) => userId !== message.authorId && !message.notifiedUserIds.includes(userId),
  );
  if (userIds.length === 0) return;

  message.notifiedUserIds.push(...userIds);
  for (const userId of userIds) {
    batch.notifications.create({
      id: randomUUID(),
      userId,
      kind: 'mention',
      refType: 'message',
      refId: message.id,
      rowId: message.rowId,
      actorId: message.authorId,
      read: false,
      at: batch.now,
    });
  }
  await scheduleMentionMail(batch.transaction, { userIds, notifiedAt: batch.now });
}

function readNotification(batch, { id }) {
  const notification = batch.notifications.get(id);
  if (notification?.userId === batch.actor.id && !notification.read) {
    batch.notifications.update(notification, { read: true });
  }
  return null;
}

export const notificationHandlers = {
  'notification.read': {
    addReferences: (references, { id }) => references.notifications.add(id),
    apply: readNotification,
  },
};
