import { getProjectedRecords } from './rows.js';

/** Brings `notification_index` in line with the server's notifications and the outbox. */
export async function indexNotifications(transaction, workspaceId, notificationIds) {
  const notifications = await getProjectedRecords(transaction, 'notification', notificationIds);
  await transaction.run(
    'DELETE FROM notification_index WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(notificationIds)],
  );
  await transaction.run(
    `INSERT INTO notification_index (id, workspace_id, ref_id, created_at, is_read)
     SELECT value ->> 'id', ?, value ->> 'refId', value ->> 'at', value ->> 'read'
     FROM json_each(?)`,
    [workspaceId, JSON.stringify([...notifications.values()])],
  );
  transaction.reportChange('notifications', workspaceId);
}
