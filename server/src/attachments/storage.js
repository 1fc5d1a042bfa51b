import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

const STAGING_RETENTION_MS = 24 * 3_600_000;

/** The files in an attachment's directory, `<attachmentDirectory>/<objectKey>/`. */
export const fileNames = { original: 'original', thumbnail: 'thumbnail', preview: 'preview' };

const getStagingRoot = (config) => path.resolve(config.attachmentDirectory, 'staging');

function removeDirectory(directory) {
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

export function getObjectDirectory(config, objectKey) {
  return path.resolve(config.attachmentDirectory, objectKey);
}

/** Runs `operation(directory)` with a new directory, and then removes whatever is left of it. */
export async function withStagingDirectory(config, operation) {
  await mkdir(getStagingRoot(config), { recursive: true });
  const directory = await mkdtemp(path.join(getStagingRoot(config), 'file-'));
  try {
    return await operation(directory);
  } finally {
    await removeDirectory(directory);
  }
}

/** Forces the staged files to disk, because a device stops retrying once an upload is answered. */
export async function flushDirectory(directory) {
  for (const fileName of await readdir(directory)) {
    const handle = await open(path.join(directory, fileName), 'r+');
    await handle.sync().finally(() => handle.close());
  }
}

/** Makes a staging directory the attachment's. Replaces the files of an upload that rolled back. */
export async function storeObject(config, { stagingDirectory, objectKey }) {
  const objectDirectory = getObjectDirectory(config, objectKey);
  await mkdir(path.dirname(objectDirectory), { recursive: true });
  await removeDirectory(objectDirectory);
  await rename(stagingDirectory, objectDirectory);
}

/** Job: removes the files of deleted attachments. */
export async function deleteAttachmentFiles({ config }, { objectKeys }) {
  for (const objectKey of objectKeys) await removeDirectory(getObjectDirectory(config, objectKey));
}

/** Removes what a process that was killed during an upload left behind. */
export async function deleteAbandonedUploads(config) {
  const stagingRoot = getStagingRoot(config);
  await mkdir(stagingRoot, { recursive: true });
  for (const name of await readdir(stagingRoot)) {
    const directory = path.join(stagingRoot, name);
    // A running upload can remove its directory between readdir and stat.
    const stats = await stat(directory).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > STAGING_RETENTION_MS)
      await removeDirectory(directory);
  }
}
