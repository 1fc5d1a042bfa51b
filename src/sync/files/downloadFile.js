import { createUnexpectedResponseError } from '../../api/ApiError.js';
import { storeCachedFile, touchCachedFile } from '../../database/fileCache.js';
import { getFilePath, splitFileName } from './filePaths.js';
import { addToCache, deleteFile } from './fileStorage.js';
import { detectImageType, headerLength } from './imageTypes.js';

function getVariantName({ name }, variant) {
  if (variant === 'thumbnail') return 'thumbnail.jpg';
  return variant === 'preview' ? `${splitFileName(name).stem}.jpg` : name;
}

/** A captive portal answers 200 with its own page, which must not be cached as the file. */
async function isExpectedContent(fileSystem, attachment, { variant, path, bytes }) {
  if (variant === 'original') return bytes === attachment.bytes;
  return Boolean(detectImageType(await fileSystem.readHeader(path, headerLength)));
}

/** Resolves to the path of the cached file, which it downloads first unless the device has it. */
export async function downloadFile(session, { fileApi, transfers }, { attachment, variant }) {
  const { database, storageId, adapters } = session;
  const { fileSystem, clock } = adapters;
  const key = { attachmentId: attachment.id, variant };
  const cachedFile = await database.write((transaction) =>
    touchCachedFile(transaction, key, clock.now()),
  );
  if (cachedFile && (await fileSystem.getSize(cachedFile.path)) !== null) return cachedFile.path;

  const path = getFilePath(storageId, { ...key, name: getVariantName(attachment, variant) });
  const totalBytes = variant === 'original' ? attachment.bytes : undefined;
  try {
    await transfers.run({ ...key, totalBytes }, (transfer) =>
      fileApi.download({ ...key, path }, transfer),
    );
    const bytes = await fileSystem.getSize(path);
    const file = { ...key, workspaceId: attachment.workspaceId, path, bytes };
    if (!(await isExpectedContent(fileSystem, attachment, file))) {
      throw createUnexpectedResponseError(200);
    }
    await addToCache(session, (transaction) => storeCachedFile(transaction, file, clock.now()));
  } catch (error) {
    await deleteFile(session, path);
    throw error;
  }
  return path;
}
