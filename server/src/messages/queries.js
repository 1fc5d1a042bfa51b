import { attachmentStore } from '../attachments/queries.js';
import { createRecordStore } from '../database/createRecordStore.js';

export const messageStore = createRecordStore({
  tableName: 'messages',
  hasRevision: true,
  columns: {
    rowId: ['row_id', 'uuid'],
    replyToId: ['reply_to_id', 'uuid'],
    authorId: ['author_id', 'uuid'],
    body: ['body', 'text'],
    attachmentIds: ['attachment_ids', 'uuid[]'],
    mentions: ['mentions', 'uuid[]'],
    reactions: ['reactions', 'jsonb'],
    sequence: ['sequence', 'bigint'],
    sentAt: ['sent_at', 'timestamptz'],
    editedAt: ['edited_at', 'timestamptz'],
    deletedAt: ['deleted_at', 'timestamptz'],
  },
  internalColumns: {
    notifiedUserIds: ['notified_user_ids', 'uuid[]'],
    byteCount: ['byte_count', 'integer'],
  },
  prepareRecord: (message) => ({
    ...message,
    byteCount: Buffer.byteLength(JSON.stringify(message)),
  }),
});

/** Returns a message as socket events carry it. `getAttachment(id)` returns a stored record. */
export function formatMessagePayload(message, getAttachment) {
  return {
    ...messageStore.formatRecord(message),
    workspaceId: message.workspaceId,
    attachments: message.attachmentIds.map(getAttachment).map(attachmentStore.formatRecord),
  };
}

export async function getMessagePayload(database, messageId) {
  const [message] = await messageStore.listByIds(database, [messageId]);
  const attachments = await attachmentStore.listByIds(database, message.attachmentIds);
  return formatMessagePayload(message, (id) => attachments.find((record) => record.id === id));
}

export function listMessageSizes(database, { workspaceId, since, limit }) {
  return database.queryRows(
    `SELECT change_sequence AS "changeSequence", byte_count AS "byteCount" FROM messages
     WHERE workspace_id = $1 AND change_sequence > $2
     ORDER BY change_sequence LIMIT $3`,
    [workspaceId, since, limit],
  );
}

/** Returns the sequence of the latest chat message, and the user's marker. Each is 0 if absent. */
export function getReadState(database, { workspaceId, userId }) {
  return database.queryRow(
    `SELECT
       coalesce((SELECT max(sequence) FROM messages WHERE workspace_id = $1 AND row_id IS NULL), 0)
         AS "latestSequence",
       coalesce((SELECT sequence FROM read_markers WHERE workspace_id = $1 AND user_id = $2), 0)
         AS "readSequence"`,
    [workspaceId, userId],
  );
}

export async function saveReadMarker(database, { workspaceId, userId, sequence, changeSequence }) {
  await database.query(
    `INSERT INTO read_markers (workspace_id, user_id, sequence, change_sequence)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (workspace_id, user_id) DO UPDATE SET sequence = $3, change_sequence = $4`,
    [workspaceId, userId, sequence, changeSequence],
  );
}

export function listChangedReadMarkers(database, { workspaceId, since }) {
  return database.queryRows(
    `SELECT user_id AS "userId", sequence FROM read_markers
     WHERE workspace_id = $1 AND change_sequence > $2 ORDER BY change_sequence`,
    [workspaceId, since],
  );
}
