import { randomUUID } from 'node:crypto';
import { takeChangeSequence } from '../workspaces/queries.js';
import { listUserNotifications, notificationStore } from './queries.js';

export async function listNotifications({ database }, { userId, cursor, limit }) {
  const records = await listUserNotifications(database, {
    userId,
    beforeId: cursor,
    limit: limit + 1,
  });
  const notifications = records.slice(0, limit);
  return { notifications, nextCursor: records.length > limit ? notifications.at(-1).id : null };
}

export async function notifyInvitee({ realtime }, transaction, { workspaceId, userId, invitedBy }) {
  const notification = {
    id: randomUUID(),
    workspaceId,
    userId,
    kind: 'invite',
    refType: 'workspace',
    refId: workspaceId,
    rowId: null,
    actorId: invitedBy,
    read: false,
    at: new Date().toISOString(),
    changeSequence: await takeChangeSequence(transaction, workspaceId),
  };
  await notificationStore.insert(transaction, [notification]);
  const payload = notificationStore.formatRecord(notification);
  transaction.afterCommit(() =>
    realtime.emitToUsers({ userIds: [userId], event: 'notification:new', payload }),
  );
}
