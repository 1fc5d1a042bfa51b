import { storeCachedFile } from '../../database/fileCache.js';
import {
  countUploadAttempt,
  deleteUpload,
  getNextUpload,
  queueAcceptedUploads,
  setUploadState,
} from '../../database/uploads.js';
import { accessEnded } from '../workspaceList.js';
import { addToCache, deleteRowsAndFiles } from './fileStorage.js';
import { getImageType } from './imageTypes.js';

const transientStatuses = [401, 408, 429];

/** Returns user text for an upload that can never succeed as it is, or null to retry it. */
function getRefusalReason({ status, isFromApi, message }) {
  // A reverse proxy may refuse the size before the API sees the request.
  if (status === 413) return isFromApi ? message : 'This file is too large for the server';
  if (!isFromApi || status >= 500 || transientStatuses.includes(status)) return null;
  return status === 404 ? accessEnded.reason : message;
}

/** Resolves to the reason why the upload is refused, or to null once the server has the file. */
async function sendUpload({ adapters }, { fileApi, transfers }, upload) {
  if ((await adapters.fileSystem.getSize(upload.path)) === null) {
    return 'This file is no longer on this device';
  }
  try {
    await transfers.run({ attachmentId: upload.id, totalBytes: upload.bytes }, (transfer) =>
      fileApi.upload(upload, transfer),
    );
    return null;
  } catch (error) {
    const reason = getRefusalReason(error);
    if (!reason) throw error;
    return reason;
  }
}

/** The uploaded file stays on the device as a cached one, unless the server has converted it. */
function completeUpload(session, upload) {
  if (getImageType(upload.mime)?.isConvertedByServer) {
    return deleteRowsAndFiles(session, (transaction) => deleteUpload(transaction, upload.id));
  }
  return addToCache(session, async (transaction) => {
    const [deletedUpload] = await deleteUpload(transaction, upload.id);
    if (!deletedUpload) return;
    const file = { ...upload, attachmentId: upload.id, variant: 'original' };
    await storeCachedFile(transaction, file, session.adapters.clock.now());
  });
}

/**
 * Sends the next queued file, and resolves to false when there is none. A rejection leaves the
 * file queued; a refusal by the server leaves it failed.
 */
export async function uploadNextFile(session, connection) {
  const { database } = session;
  const upload = await database.write(async (transaction) => {
    await queueAcceptedUploads(transaction);
    const nextUpload = await getNextUpload(transaction);
    if (nextUpload) await countUploadAttempt(transaction, nextUpload.id);
    return nextUpload;
  });
  if (!upload) return false;

  const failureReason = await sendUpload(session, connection, upload);
  if (failureReason) {
    const change = { fromStates: ['queued'], state: 'failed', failureReason };
    await database.write((transaction) => setUploadState(transaction, upload.id, change));
    return true;
  }
  await completeUpload(session, upload);
  // The server sends no event to the session that uploaded.
  session.requestSync({ workspaceId: upload.workspaceId });
  return true;
}
