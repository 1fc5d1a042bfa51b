import { isAttachmentUsedSql } from '../../database/attachmentUses.js';
import { indexById } from '../../database/collections.js';
import { getCachedFiles } from '../../database/fileCache.js';
import { getUploads, listUnsentUploads } from '../../database/uploads.js';
import { getImageType } from '../../sync/files/imageTypes.js';

/**
 * An attachment as screens use it.
 *
 * @typedef {object} AttachmentView
 * @property {string} id
 * @property {string | null} workspaceId
 * @property {string} name
 * @property {string} mime
 * @property {number} bytes
 * @property {number | null} width
 * @property {number | null} height
 * @property {string | null} createdBy
 * @property {string | null} createdAt
 * @property {'picked' | 'registered' | 'queued' | 'failed' | 'available' | 'awaited' | 'missing'} state
 *   That of its `Upload` until this device has sent it. `awaited` means that another device has not
 *   uploaded it yet, and `missing` that it is deleted or unknown.
 * @property {string | null} failureReason
 * @property {boolean} isPhoto
 * @property {'original' | 'preview'} displayVariant What shows a photo at full size.
 * @property {{ original?: string, preview?: string, thumbnail?: string }} paths On this device.
 */

const missingRecord = { name: 'File', mime: '', bytes: 0 };

async function getAttachmentRecords(reader, ids) {
  const records = await reader.getAll(
    `SELECT workspace_id AS workspaceId, data FROM server_records
     WHERE type = 'attachment' AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return indexById(records.map(({ workspaceId, data }) => ({ ...JSON.parse(data), workspaceId })));
}

/** Until the next pull, only the acknowledged `attachment.create` describes a file just sent. */
async function getOutboxRecords(reader, ids) {
  const entries = await reader.getAll(
    `SELECT record_id AS id, workspace_id AS workspaceId, items -> '$[0].data' AS data FROM outbox
     WHERE record_id IN (SELECT value FROM json_each(?))
       AND items ->> '$[0].type' = 'attachment.create'`,
    [JSON.stringify(ids)],
  );
  return indexById(
    entries.map(({ data, ...keys }) => ({
      ...JSON.parse(data),
      ...keys,
      createdBy: reader.userId,
    })),
  );
}

function getState({ record, upload, paths }) {
  if (upload) return upload.state;
  if (!record || record.deletedAt) return 'missing';
  return record.isUploaded || paths.original ? 'available' : 'awaited';
}

function toAttachmentView({ id, record, upload, cachedFiles = [] }) {
  const paths = Object.fromEntries(cachedFiles.map(({ variant, path }) => [variant, path]));
  if (upload) paths.original = upload.path;
  const state = getState({ record, upload, paths });
  const source = state === 'missing' ? missingRecord : (upload ?? record);
  const imageType = getImageType(source.mime);
  return {
    id,
    workspaceId: source.workspaceId ?? null,
    name: source.name,
    mime: source.mime,
    bytes: source.bytes,
    width: source.width ?? null,
    height: source.height ?? null,
    createdBy: source.createdBy ?? null,
    createdAt: source.createdAt ?? null,
    state,
    failureReason: source.failureReason ?? null,
    isPhoto: source.isUploaded ? source.hasThumbnail : Boolean(imageType),
    displayVariant: imageType?.isPortable ? 'original' : 'preview',
    paths: state === 'missing' ? {} : paths,
  };
}

/** @returns {Promise<AttachmentView[]>} One for each of `ids`, in that order. */
export async function getAttachments(reader, ids) {
  if (ids.length === 0) return [];
  const uploads = await getUploads(reader, ids);
  const records = await getAttachmentRecords(reader, ids);
  const cachedFiles = await getCachedFiles(reader, ids);
  const unknownIds = ids.filter((id) => !uploads.has(id) && !records.has(id));
  const outboxRecords =
    unknownIds.length > 0 ? await getOutboxRecords(reader, unknownIds) : records;

  return ids.map((id) =>
    toAttachmentView({
      id,
      record: records.get(id) ?? outboxRecords.get(id),
      upload: uploads.has(id) ? { ...uploads.get(id), createdBy: reader.userId } : undefined,
      cachedFiles: cachedFiles.get(id),
    }),
  );
}

/** @returns {Promise<AttachmentView[]>} The files that this device has yet to send, oldest first. */
export async function listUploads(reader, workspaceId) {
  const uploads = await listUnsentUploads(reader, workspaceId);
  return getAttachments(
    reader,
    uploads.map((upload) => upload.id),
  );
}

/**
 * Returns `{ entries, totalCount }`: the `{ id, createdAt }` of a workspace's newest `limit` photos
 * or other files that a message or a row holds, unsent ones included.
 *
 * @param {'photos' | 'files'} parameters.kind
 */
export async function listWorkspaceAttachments(reader, { workspaceId, kind, search = '', limit }) {
  const entries = await reader.getAll(
    `WITH attachments (id, name, created_at, is_photo) AS (
       SELECT id, data ->> 'name', data ->> 'createdAt',
         iif(data ->> 'isUploaded', data ->> 'hasThumbnail', data ->> 'mime' LIKE 'image/%')
       FROM server_records INDEXED BY attachments_by_time
       WHERE type = 'attachment' AND workspace_id = ?1 AND data ->> 'deletedAt' IS NULL
         AND id NOT IN (SELECT id FROM uploads)
       UNION ALL
       SELECT id, name, created_at, mime LIKE 'image/%' FROM uploads
       WHERE workspace_id = ?1 AND state != 'discarded')
     SELECT id, created_at AS createdAt, count(*) OVER () AS totalCount FROM attachments
     WHERE is_photo = ?2 AND instr(lower(name), lower(?3)) AND ${isAttachmentUsedSql}
     ORDER BY created_at DESC, id DESC LIMIT ?4`,
    [workspaceId, kind === 'photos' ? 1 : 0, search.trim(), limit],
  );
  return {
    entries: entries.map(({ id, createdAt }) => ({ id, createdAt })),
    totalCount: entries[0]?.totalCount ?? 0,
  };
}
