import { createInvalidItemFailure, limits } from '@fieldstone/domain';

import { addPickedFile } from '../../database/uploads.js';
import { getFilePath, splitFileName } from '../../sync/files/filePaths.js';
import { deleteFile } from '../../sync/files/fileStorage.js';
import { detectImageType, headerLength } from '../../sync/files/imageTypes.js';
import { CommandError } from '../runtime/CommandError.js';
import { formatFileSize } from './formatFileSize.js';

/**
 * A picked file under the document directory. It is JSON, and the file is kept for as long as a
 * draft contains its `id`.
 *
 * @typedef {object} PreparedFile
 * @property {string} id
 * @property {string} name
 * @property {string} mime
 * @property {number} bytes
 * @property {number | null} width
 * @property {number | null} height
 * @property {string} path
 */

const unknownMime = 'application/octet-stream';
const extensionsByFormat = { jpeg: 'jpg', png: 'png' };
// An image picked as a document, such as a site plan, keeps more detail than a photo.
const maximumSidesByKind = { photo: 2560, document: 4096 };
// A library photo of any other format, such as RAW, is converted or refused: it holds a location too.
const otherPhotoType = { convertedFormat: 'jpeg' };

const createRefusal = (reason) => new CommandError(createInvalidItemFailure(reason));

/** Returns a name that `attachment.create` accepts, with `extension` if one is given. */
function normalizeName(pickedName, extension) {
  const parts = splitFileName(pickedName.replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim() || 'File');
  const stem = [...parts.stem].slice(0, 120).join('');
  return [stem, extension ?? parts.extension].filter(Boolean).join('.');
}

/** Resolves to null for an image that this device cannot decode but the server can. */
async function convertImage({ imageEditor }, path, { imageType, kind }) {
  const format = imageType.convertedFormat;
  try {
    const image = await imageEditor.convert(path, {
      format,
      maximumSide: maximumSidesByKind[kind],
    });
    return { ...image, mime: `image/${format}`, extension: extensionsByFormat[format] };
  } catch {
    if (imageType.isConvertedByServer) return null;
    throw createRefusal('This photo is damaged or too large to open.');
  }
}

function validateSize(bytes) {
  if (bytes === 0) throw createRefusal('This file is empty.');
  if (bytes <= limits.attachmentBytes) return;
  const limit = formatFileSize(limits.attachmentBytes);
  throw createRefusal(`This file is ${formatFileSize(bytes)}. The limit is ${limit}.`);
}

async function importFile(session, { id, source, kind }) {
  const { adapters, storageId } = session;
  const { fileSystem } = adapters;
  const getPath = (name) => getFilePath(storageId, { attachmentId: id, variant: 'original', name });
  const name = normalizeName(source.name);
  const path = getPath(name);
  await fileSystem.importFile(source.uri, path);

  const imageType =
    detectImageType(await fileSystem.readHeader(path, headerLength)) ??
    (kind === 'photo' ? otherPhotoType : undefined);
  const image =
    imageType?.convertedFormat && (await convertImage(adapters, path, { imageType, kind }));
  if (!image) {
    const declaredMime = source.mime?.startsWith('image/') ? null : source.mime;
    const mime = imageType?.mime ?? (declaredMime || unknownMime);
    return { id, name, mime, width: null, height: null, path };
  }

  const { uri, extension, mime, width, height } = image;
  const imageName = normalizeName(source.name, extension);
  await deleteFile(session, path);
  await fileSystem.importFile(uri, getPath(imageName));
  return { id, name: imageName, mime, width, height, path: getPath(imageName) };
}

/**
 * Moves a picked file under the document directory. An image, recognized by its content, is encoded
 * again: downscaled, upright and without metadata. Rejects with a `CommandError` for a refused file.
 *
 * @param {{ uri: string, name: string, mime?: string }} parameters.source
 * @param {'photo' | 'document'} parameters.kind
 * @returns {Promise<PreparedFile>}
 */
export async function prepareFile(session, { source, kind }) {
  const id = session.createId();
  try {
    const importedFile = await importFile(session, { id, source, kind });
    const bytes = await session.adapters.fileSystem.getSize(importedFile.path);
    validateSize(bytes);
    const file = { ...importedFile, bytes };
    const createdAt = new Date(session.getServerTime()).toISOString();
    await session.database.write((transaction) => addPickedFile(transaction, file, createdAt));
    return file;
  } catch (error) {
    const key = { attachmentId: id, variant: 'original', name: source.name };
    await deleteFile(session, getFilePath(session.storageId, key));
    throw error;
  }
}
