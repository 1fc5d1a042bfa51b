import { groupBy } from './collections.js';
import { getFileTopic } from './uploads.js';

/**
 * A file that the server also has. Unsent and draft files are in `uploads`, out of eviction's reach.
 *
 * @typedef {object} CachedFile
 * @property {string} attachmentId
 * @property {'original' | 'preview' | 'thumbnail'} variant
 * @property {string} workspaceId
 * @property {string} path Relative to the document directory.
 * @property {number} bytes
 */

const fileColumns =
  'attachment_id AS attachmentId, variant, workspace_id AS workspaceId, path, bytes';

async function deleteCachedFiles(transaction, condition, parameters) {
  const files = await transaction.getAll(
    `DELETE FROM cached_files WHERE ${condition} RETURNING ${fileColumns}`,
    parameters,
  );
  for (const file of files) {
    transaction.reportChange(getFileTopic(file.attachmentId), file.workspaceId);
  }
  return files;
}

/** @param {CachedFile} file */
export async function storeCachedFile(transaction, file, usedAt) {
  const { attachmentId, variant, workspaceId, path, bytes } = file;
  await transaction.run(
    `INSERT OR REPLACE INTO cached_files (attachment_id, variant, workspace_id, path, bytes, used_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [attachmentId, variant, workspaceId, path, bytes, usedAt],
  );
  transaction.reportChange(getFileTopic(attachmentId), workspaceId);
}

/** Records a use of the file, and returns it or null. */
export async function touchCachedFile(transaction, { attachmentId, variant }, usedAt) {
  const [file = null] = await transaction.getAll(
    `UPDATE cached_files SET used_at = ? WHERE attachment_id = ? AND variant = ?
     RETURNING ${fileColumns}`,
    [usedAt, attachmentId, variant],
  );
  return file;
}

/** @returns {Promise<Map<string, CachedFile[]>>} */
export async function getCachedFiles(reader, attachmentIds) {
  const files = await reader.getAll(
    `SELECT ${fileColumns} FROM cached_files
     WHERE attachment_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(attachmentIds)],
  );
  return groupBy(files, (file) => file.attachmentId);
}

/**
 * Deletes and returns the least recently used files beyond the limits. Thumbnails have a limit of
 * their own, so that large files never displace them.
 */
export function evictCachedFiles(transaction, { thumbnailBytes, fileBytes }) {
  return deleteCachedFiles(
    transaction,
    `rowid IN (SELECT rowid FROM (
       SELECT rowid, variant, sum(bytes) OVER (
         PARTITION BY variant = 'thumbnail' ORDER BY used_at DESC, rowid DESC) AS total_bytes
       FROM cached_files)
     WHERE total_bytes > iif(variant = 'thumbnail', ?, ?))`,
    [thumbnailBytes, fileBytes],
  );
}

/** Deletes and returns the files of deleted attachments and of erased workspaces. */
export function deleteObsoleteCachedFiles(transaction) {
  return deleteCachedFiles(
    transaction,
    `workspace_id NOT IN (SELECT id FROM structure WHERE type = 'workspace')
     OR EXISTS (SELECT 1 FROM server_records
       WHERE id = attachment_id AND type = 'attachment' AND data ->> 'deletedAt' IS NOT NULL)`,
  );
}

export function deleteAllCachedFiles(transaction) {
  return deleteCachedFiles(transaction, 'true');
}

/** Returns the path of every file that the database refers to, uploads included. */
export async function listStoredPaths(reader) {
  const files = await reader.getAll(
    'SELECT path FROM uploads UNION ALL SELECT path FROM cached_files',
  );
  return files.map((file) => file.path);
}

/** Returns the attachments among the newest `photoCount` photos that have no cached thumbnail. */
export function listMissingThumbnails(reader, photoCount) {
  return reader.getAll(
    `SELECT id, workspaceId FROM (
       SELECT id, workspace_id AS workspaceId FROM server_records INDEXED BY attachments_by_time
       WHERE type = 'attachment' AND data ->> 'hasThumbnail' AND data ->> 'deletedAt' IS NULL
       ORDER BY data ->> 'createdAt' DESC LIMIT ?)
     WHERE NOT EXISTS (
       SELECT 1 FROM cached_files WHERE attachment_id = id AND variant = 'thumbnail')`,
    [photoCount],
  );
}
