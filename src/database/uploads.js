import { indexById } from './collections.js';

/**
 * A file that exists only on this device. Its `id` is the attachment's.
 *
 * @typedef {object} Upload
 * @property {'picked' | 'registered' | 'queued' | 'failed' | 'discarded'} state A picked file is
 *   part of a draft. A registered one waits for the server to accept its `attachment.create`.
 * @property {string | null} workspaceId Null while the file is only picked.
 * @property {string} path Relative to the document directory.
 * @property {string | null} failureReason User text.
 */

const uploadColumns = `id, workspace_id AS workspaceId, state, path, name, mime, bytes, width,
  height, created_at AS createdAt, failure_reason AS failureReason`;

export const isUnsentSql = "state IN ('registered', 'queued', 'failed')";
export const isWaitingSql = "state IN ('registered', 'queued')";
const isInDraftSql = 'SELECT 1 FROM drafts WHERE instr(drafts.data, uploads.id)';

/** Returns the live query topic of one attachment's files on this device. */
export function getFileTopic(attachmentId) {
  return `file:${attachmentId}`;
}

async function changeUploads(transaction, sql, parameters) {
  const uploads = await transaction.getAll(`${sql} RETURNING ${uploadColumns}`, parameters);
  for (const { id, workspaceId } of uploads) {
    transaction.reportChange('uploads', workspaceId);
    transaction.reportChange(getFileTopic(id), workspaceId);
  }
  return uploads;
}

export async function addPickedFile(transaction, file, createdAt) {
  const { id, path, name, mime, bytes, width, height } = file;
  await changeUploads(
    transaction,
    `INSERT INTO uploads (id, path, name, mime, bytes, width, height, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, path, name, mime, bytes, width, height, createdAt],
  );
}

/** Registers the picked files among `ids`, and returns them in no particular order. */
export function registerUploads(transaction, workspaceId, ids) {
  return changeUploads(
    transaction,
    `UPDATE uploads SET state = 'registered', workspace_id = ?
     WHERE state = 'picked' AND id IN (SELECT value FROM json_each(?))`,
    [workspaceId, JSON.stringify(ids)],
  );
}

/**
 * Registers the cached originals of these `attachment.create` items again. After a restore from a
 * backup the server has lost the content together with the record.
 */
export async function registerCachedFiles(transaction, items) {
  if (items.length === 0) return;
  await changeUploads(
    transaction,
    `INSERT OR IGNORE INTO uploads
       (id, workspace_id, state, path, name, mime, bytes, width, height, created_at)
     SELECT attachment_id, workspace_id, 'registered', cached_files.path, value ->> '$.data.name',
       value ->> '$.data.mime', bytes, value ->> '$.data.width', value ->> '$.data.height',
       strftime('%Y-%m-%dT%H:%M:%fZ', used_at / 1000, 'unixepoch')
     FROM json_each(?) JOIN cached_files ON attachment_id = value ->> 'id'
     WHERE variant = 'original'`,
    [JSON.stringify(items)],
  );
  await transaction.run(
    "DELETE FROM cached_files WHERE variant = 'original' AND attachment_id IN (SELECT id FROM uploads)",
  );
}

/** Queues each registered file whose `attachment.create` the server has accepted. */
export function queueAcceptedUploads(transaction) {
  return changeUploads(
    transaction,
    `UPDATE uploads SET state = 'queued' WHERE state = 'registered' AND (
       EXISTS (SELECT 1 FROM outbox WHERE record_id = uploads.id AND +is_acknowledged = 1)
       OR EXISTS (SELECT 1 FROM server_records WHERE id = uploads.id AND type = 'attachment'))`,
  );
}

/** Has no effect unless the upload's state is one of `fromStates`. */
export function setUploadState(transaction, id, { fromStates, state, failureReason = null }) {
  return changeUploads(
    transaction,
    `UPDATE uploads SET state = ?, failure_reason = ?
     WHERE id = ? AND state IN (SELECT value FROM json_each(?))`,
    [state, failureReason, id, JSON.stringify(fromStates)],
  );
}

/** Call this before the workspace's drafts are deleted. */
export function discardDraftFiles(transaction, workspaceId) {
  return changeUploads(
    transaction,
    `UPDATE uploads SET state = 'discarded'
     WHERE state = 'picked' AND EXISTS (${isInDraftSql} AND drafts.workspace_id = ?)`,
    [workspaceId],
  );
}

/** Call this only while no form is open, because a form may not have stored its draft yet. */
export function discardAbandonedFiles(transaction) {
  return changeUploads(
    transaction,
    `UPDATE uploads SET state = 'discarded' WHERE state = 'picked' AND NOT EXISTS (${isInDraftSql})`,
  );
}

/**
 * Deletes and returns the uploads that are discarded, whose attachment was deleted, or whose
 * refused `attachment.create` the user has discarded.
 */
export async function deleteObsoleteUploads(transaction) {
  await queueAcceptedUploads(transaction);
  return changeUploads(
    transaction,
    `DELETE FROM uploads WHERE state = 'discarded'
       OR EXISTS (SELECT 1 FROM server_records
         WHERE id = uploads.id AND type = 'attachment' AND data ->> 'deletedAt' IS NOT NULL)
       OR (state = 'registered'
         AND NOT EXISTS (SELECT 1 FROM outbox WHERE record_id = uploads.id)
         AND NOT EXISTS (SELECT 1 FROM failed_entries WHERE instr(items, uploads.id)))`,
  );
}

export function deleteUpload(transaction, id) {
  return changeUploads(transaction, 'DELETE FROM uploads WHERE id = ?', [id]);
}

/** Moves an upload behind those that have had fewer attempts, so that it cannot block them. */
export async function countUploadAttempt(transaction, id) {
  await transaction.run('UPDATE uploads SET attempt_count = attempt_count + 1 WHERE id = ?', [id]);
}

/** @returns {Promise<Upload | null>} */
export function getNextUpload(reader) {
  return reader.getFirst(
    `SELECT ${uploadColumns} FROM uploads WHERE state = 'queued'
     ORDER BY attempt_count, rowid LIMIT 1`,
  );
}

/** @returns {Promise<Map<string, Upload>>} */
export async function getUploads(reader, ids) {
  return indexById(
    await reader.getAll(
      `SELECT ${uploadColumns} FROM uploads
       WHERE state != 'discarded' AND id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    ),
  );
}

/** @returns {Promise<Upload[]>} Oldest first, without files that are only picked. */
export function listUnsentUploads(reader, workspaceId = null) {
  return reader.getAll(
    `SELECT ${uploadColumns} FROM uploads
     WHERE ${isUnsentSql} AND workspace_id = coalesce(?, workspace_id) ORDER BY rowid`,
    [workspaceId],
  );
}

/** Returns a Map from workspace id to `{ waitingCount, failedCount }`. */
export async function countUploadsByWorkspace(reader) {
  const counts = await reader.getAll(
    `SELECT workspace_id AS workspaceId, sum(${isWaitingSql}) AS waitingCount,
       sum(state = 'failed') AS failedCount
     FROM uploads GROUP BY workspace_id`,
  );
  return new Map(counts.map(({ workspaceId, ...count }) => [workspaceId, count]));
}
