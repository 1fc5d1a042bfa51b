import {
  deleteAllCachedFiles,
  deleteObsoleteCachedFiles,
  evictCachedFiles,
  listStoredPaths,
} from '../../database/fileCache.js';
import { deleteObsoleteUploads, discardAbandonedFiles } from '../../database/uploads.js';
import { getParentDirectory, getUserDirectory } from './filePaths.js';

const megabyte = 1024 * 1024;

const cacheLimits = Object.freeze({
  thumbnailBytes: 200 * megabyte,
  fileBytes: 500 * megabyte,
});

// A file is written before its row and deleted after it, so a crash leaves at most a file without
// a row, which `deleteOrphanedFiles` finds.

export function deleteFile({ adapters }, path) {
  return adapters.fileSystem.deleteDirectory(getParentDirectory(path));
}

/** Runs a write that returns deleted rows, and then deletes their files. */
export async function deleteRowsAndFiles(session, deleteRows) {
  for (const { path } of await session.database.write(deleteRows)) await deleteFile(session, path);
}

/** Runs `storeFile(transaction)`, and evicts what then exceeds the cache's limits. */
export function addToCache(session, storeFile) {
  return deleteRowsAndFiles(session, async (transaction) => {
    await storeFile(transaction);
    return evictCachedFiles(transaction, cacheLimits);
  });
}

export function deleteObsoleteFiles(session) {
  return deleteRowsAndFiles(session, async (transaction) => [
    ...(await deleteObsoleteUploads(transaction)),
    ...(await deleteObsoleteCachedFiles(transaction)),
  ]);
}

/** Call this only when a session starts or ends: no form is open and no file is being written. */
export async function deleteOrphanedFiles(session) {
  const { database, storageId, adapters } = session;
  const userDirectory = getUserDirectory(storageId);
  // Listed first, so that a file written while this runs is not among the candidates.
  const names = await adapters.fileSystem.listDirectory(userDirectory);
  await deleteRowsAndFiles(session, async (transaction) => {
    await discardAbandonedFiles(transaction);
    return deleteObsoleteUploads(transaction);
  });

  const usedDirectories = new Set((await database.read(listStoredPaths)).map(getParentDirectory));
  for (const name of names) {
    const directory = `${userDirectory}/${name}`;
    if (!usedDirectories.has(directory)) await adapters.fileSystem.deleteDirectory(directory);
  }
}

/** Erases the files that the server also has. Unsent files and those of drafts stay. */
export async function eraseSyncedFiles(session) {
  await session.database.write(deleteAllCachedFiles);
  await deleteOrphanedFiles(session);
}

export function eraseAllFiles({ adapters, storageId }) {
  return adapters.fileSystem.deleteDirectory(getUserDirectory(storageId));
}
