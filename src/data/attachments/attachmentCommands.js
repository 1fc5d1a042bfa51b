import { indexById } from '../../database/collections.js';
import { getStructureRecord } from '../../database/structure.js';
import { getUploads, registerUploads, setUploadState } from '../../database/uploads.js';
import { enqueueItems } from '../../sync/enqueueItems.js';
import { deleteObsoleteFiles } from '../../sync/files/fileStorage.js';

/**
 * Queues the uploads of picked files, and returns their `attachment.create` items, which go before
 * the item that uses them. A file that is already an attachment gives no item.
 *
 * @param {{ id: string }[]} files
 */
export async function registerFiles(transaction, workspaceId, files) {
  if (files.length === 0) return [];
  const ids = [...new Set(files.map((file) => file.id))];
  const uploads = indexById(await registerUploads(transaction, workspaceId, ids));
  return ids
    .filter((id) => uploads.has(id))
    .map((id) => {
      const { name, mime, bytes, width, height } = uploads.get(id);
      return { type: 'attachment.create', id, data: { name, mime, bytes, width, height } };
    });
}

function changeUpload(session, attachmentId, change) {
  return session.database.write((transaction) => setUploadState(transaction, attachmentId, change));
}

export async function retryUpload(session, { attachmentId }) {
  await changeUpload(session, attachmentId, { fromStates: ['failed'], state: 'queued' });
}

/** Stops a download or an upload. An upload stays failed, with its file, until Retry or Discard. */
export async function cancelTransfer(session, { attachmentId }) {
  const change = { fromStates: ['queued'], state: 'failed', failureReason: 'Upload cancelled' };
  await changeUpload(session, attachmentId, change);
  session.files.transfers.cancel(attachmentId);
}

/**
 * Deletes the only copy of a file that failed to upload, or that was picked and not used. A failed
 * one's attachment is deleted too, so that other members stop waiting for it.
 */
export async function discardUpload(session, { attachmentId }) {
  await session.database.write(async (transaction) => {
    const change = { fromStates: ['failed', 'picked'], state: 'discarded' };
    const [upload] = await setUploadState(transaction, attachmentId, change);
    const workspaceId = upload?.workspaceId;
    if (!workspaceId || !(await getStructureRecord(transaction, 'workspace', workspaceId))) return;
    await enqueueItems(transaction, workspaceId, [{ type: 'attachment.delete', id: attachmentId }]);
  });
  await deleteObsoleteFiles(session);
}

/**
 * Resolves to the path of an attachment's file on this device, after downloading it if necessary.
 *
 * @param {'original' | 'preview' | 'thumbnail'} [parameters.variant]
 */
export async function fetchFile(session, { attachment, variant = 'original' }) {
  const uploads = await session.database.read((reader) => getUploads(reader, [attachment.id]));
  return uploads.get(attachment.id)?.path ?? session.files.download(attachment, variant);
}
