import { createRecordStore } from '../database/createRecordStore.js';
import { WORKSPACES_WITH_MEMBERS } from '../workspaces/queries.js';

// An upper estimate of one record in JSON.
const RECORD_BYTES = 400;

/** The workspaces that user $1 can open. */
const ACCESSIBLE_WORKSPACE_IDS = `SELECT workspaces.id FROM ${WORKSPACES_WITH_MEMBERS}
  WHERE memberships.user_id = $1 AND workspaces.deleted_at IS NULL`;

export const notificationStore = createRecordStore({
  tableName: 'notifications',
  hasRevision: true,
  columns: {
    workspaceId: ['workspace_id', 'uuid'],
    kind: ['kind', 'text'],
    refType: ['ref_type', 'text'],
    refId: ['ref_id', 'uuid'],
    rowId: ['row_id', 'uuid'],
    actorId: ['actor_id', 'uuid'],
    read: ['is_read', 'boolean'],
    at: ['created_at', 'timestamptz'],
  },
  internalColumns: { userId: ['user_id', 'uuid'] },
});

export function listChangedNotifications(database, { workspaceId, userId, since, until }) {
  return database.queryRows(
    `${notificationStore.selectPulled}
     WHERE workspace_id = $1 AND user_id = $2 AND change_sequence > $3 AND change_sequence <= $4
     ORDER BY change_sequence`,
    [workspaceId, userId, since, until],
  );
}

export function listNotificationSizes(database, { workspaceId, userId, since, limit }) {
  return database.queryRows(
    `SELECT change_sequence AS "changeSequence", ${RECORD_BYTES} AS "byteCount" FROM notifications
     WHERE workspace_id = $1 AND user_id = $2 AND change_sequence > $3
     ORDER BY change_sequence LIMIT $4`,
    [workspaceId, userId, since, limit],
  );
}

/** Newest first. `beforeId` is the last notification of the previous page. */
export function listUserNotifications(database, { userId, beforeId, limit }) {
  return database.queryRows(
    `${notificationStore.selectPulled}
     WHERE user_id = $1 AND workspace_id IN (${ACCESSIBLE_WORKSPACE_IDS})
       AND ($2::uuid IS NULL OR (created_at, id) <
         (SELECT created_at, id FROM notifications WHERE id = $2 AND user_id = $1))
     ORDER BY created_at DESC, id DESC LIMIT $3`,
    [userId, beforeId, limit],
  );
}

/** Serializes the mails to one user. The lock blocks no write to a notification. */
export async function lockMentionMail(transaction, userId) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `mentionMail:${userId}`,
  ]);
}

/**
 * Returns the user's unread mentions that no mail has listed, oldest first, provided that one of
 * them was created at or before `notifiedAt`.
 */
export function listUnmailedMentions(database, { userId, notifiedAt }) {
  return database.queryRows(
    `WITH candidates AS (
       SELECT notifications.id, notifications.created_at AS "at", messages.sequence, body,
         mentions, messages.row_id AS "rowId", author_id AS "authorId",
         workspaces.name AS "workspaceName"
       FROM notifications
       JOIN messages ON messages.id = ref_id
       JOIN workspaces ON workspaces.id = notifications.workspace_id
       WHERE user_id = $1 AND notifications.kind = 'mention' AND NOT is_read AND NOT is_mailed
         AND $1 = ANY(mentions) AND workspaces.id IN (${ACCESSIBLE_WORKSPACE_IDS})
     )
     SELECT * FROM candidates WHERE EXISTS (SELECT FROM candidates WHERE "at" <= $2)
     ORDER BY "at", sequence`,
    [userId, notifiedAt],
  );
}

export async function markMentionsMailed(database, ids) {
  await database.query('UPDATE notifications SET is_mailed = true WHERE id = ANY($1)', [ids]);
}
