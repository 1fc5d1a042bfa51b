import { createRecordStore } from '../database/createRecordStore.js';

// An upper estimate of one record in JSON.
const RECORD_BYTES = 600;

export const attachmentStore = createRecordStore({
  tableName: 'attachments',
  hasRevision: true,
  columns: {
    name: ['name', 'text'],
    mime: ['mime', 'text'],
    bytes: ['byte_count', 'integer'],
    width: ['width', 'integer'],
    height: ['height', 'integer'],
    isUploaded: ['is_uploaded', 'boolean'],
    hasThumbnail: ['has_thumbnail', 'boolean'],
    objectKey: ['object_key', 'text'],
    createdBy: ['created_by', 'uuid'],
    createdAt: ['created_at', 'timestamptz'],
    deletedAt: ['deleted_at', 'timestamptz'],
  },
  internalColumns: {
    messageCount: ['message_count', 'integer'],
    isUsedInRow: ['is_used_in_row', 'boolean'],
  },
});

/** Searches every workspace. Returns the record, deleted or not, or undefined. */
export async function findAttachment(database, id) {
  const [attachment] = await attachmentStore.listByIds(database, [id]);
  return attachment;
}

export function listAttachmentSizes(database, { workspaceId, since, limit }) {
  return database.queryRows(
    `SELECT change_sequence AS "changeSequence", ${RECORD_BYTES} AS "byteCount" FROM attachments
     WHERE workspace_id = $1 AND change_sequence > $2
     ORDER BY change_sequence LIMIT $3`,
    [workspaceId, since, limit],
  );
}
