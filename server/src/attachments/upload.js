import { stat } from 'node:fs/promises';
import path from 'node:path';
import { isUuid, limits, validateItem } from '@fieldstone/domain';
import { ApiError } from '../errors.js';
import { writeItems } from '../sync/writeItems.js';
import { requireMembership } from '../workspaces/access.js';
import { listActiveUserIds, lockWorkspace, takeChangeSequence } from '../workspaces/queries.js';
import { detectMime } from './detectMime.js';
import { isHeifMime, renderImage, renditionSizes } from './images.js';
import { attachmentStore, findAttachment } from './queries.js';
import { fileNames, flushDirectory, storeObject } from './storage.js';

/**
 * @typedef {object} Uploader
 * @property {object} actor As `writeItems` takes it.
 * @property {(database: object, workspaceId: string) => Promise<unknown>} requireAccess Rejects
 *   unless the actor may upload to the workspace.
 */

// The upload replaces these values with those of the content.
const unknownContent = { mime: 'application/octet-stream', bytes: 0 };

const createItem = ({ id, name }) => ({
  type: 'attachment.create',
  id,
  data: { name, ...unknownContent },
});

const isFinal = (attachment) => Boolean(attachment?.isUploaded || attachment?.deletedAt);

const formatAttachment = (attachment) => ({
  ...attachmentStore.formatRecord(attachment),
  workspaceId: attachment.workspaceId,
});

/** Returns the existing record, or undefined. Throws unless the actor may upload its content. */
async function findOwnAttachment(database, { uploader, workspaceId, id }) {
  await uploader.requireAccess(database, workspaceId);
  const attachment = await findAttachment(database, id);
  if (!attachment) return undefined;
  if (attachment.workspaceId !== workspaceId) throw new ApiError('not_found');
  if (attachment.createdBy !== uploader.actor.id) throw new ApiError('forbidden');
  return attachment;
}

async function createAttachment(context, transaction, { uploader, workspaceId, id, name }) {
  const { actor } = uploader;
  const items = [createItem({ id, name })];
  const [result] = await writeItems(context, transaction, { workspaceId, actor, items });
  if (result.status === 'ok') return findAttachment(transaction, id);
  throw new Error(`Attachment ${id} was not created: ${result.code}`);
}

/** Replaces a HEIC or AVIF file with a JPEG without metadata. Returns the stored `{name, mime}`. */
async function convertHeif(context, { filePath, name }) {
  const mime = await detectMime({ filePath, name });
  if (!isHeifMime(mime)) return { name, mime };

  const size = renditionSizes.original;
  if (!(await renderImage(context, { filePath, mime, size, outputPath: filePath }))) {
    throw new ApiError('unsupported_media_type', {
      message: 'This photo is damaged or too large to open.',
    });
  }
  const stem = name.replace(/\.[a-z0-9]{1,8}$/i, '');
  const jpegName = `${stem}.jpg`;
  return {
    name: jpegName.length > limits.fileNameLength ? 'Photo.jpg' : jpegName,
    mime: 'image/jpeg',
  };
}

async function prepareContent(context, { stagingDirectory, name: uploadedName }) {
  const filePath = path.join(stagingDirectory, fileNames.original);
  const { name, mime } = await convertHeif(context, { filePath, name: uploadedName });
  const dimensions = await renderImage(context, {
    filePath,
    mime,
    size: renditionSizes.thumbnail,
    outputPath: path.join(stagingDirectory, fileNames.thumbnail),
  });
  const { size: bytes } = await stat(filePath);
  const { width = null, height = null } = dimensions ?? {};
  return { name, mime, bytes, width, height, hasThumbnail: dimensions !== null };
}

async function commitUpload(context, transaction, { upload, stagingDirectory, content }) {
  const { uploader, workspaceId } = upload;
  await lockWorkspace(transaction, workspaceId);
  // The membership and the record can have changed while the file was streaming.
  const attachment =
    (await findOwnAttachment(transaction, upload)) ??
    (await createAttachment(context, transaction, upload));
  if (isFinal(attachment)) return formatAttachment(attachment);

  const changeSequence = await takeChangeSequence(transaction, workspaceId);
  const uploadedAttachment = { ...attachment, ...content, isUploaded: true, changeSequence };
  await attachmentStore.update(transaction, [uploadedAttachment]);
  await storeObject(context.config, { stagingDirectory, objectKey: attachment.objectKey });

  const payload = formatAttachment(uploadedAttachment);
  const recipients = {
    userIds: await listActiveUserIds(transaction, workspaceId),
    exceptSessionId: uploader.actor.sessionId,
  };
  transaction.afterCommit(() =>
    context.realtime.emitToUsers({ ...recipients, event: 'attachment:changed', payload }),
  );
  return payload;
}

/** @returns {Uploader} For a session. */
export function createMemberUploader({ id: sessionId, user }) {
  return {
    actor: { id: user.id, sessionId },
    requireAccess: (database, workspaceId) =>
      requireMembership(database, { workspaceId, userId: user.id }),
  };
}

/** Checks the multipart `fields` and the uploader's access. Returns the input of `completeUpload`. */
export async function authorizeUpload({ database }, { uploader, fields }) {
  const { id, workspaceId, name } = fields;
  if (!isUuid(workspaceId) || validateItem(createItem({ id, name }))) {
    const detail = 'id and workspaceId must be UUIDs that precede file, and name must be valid';
    throw new ApiError('invalid_request', { detail });
  }
  const attachment = await findOwnAttachment(database, { uploader, workspaceId, id });
  return { uploader, workspaceId, id, name: attachment?.name ?? name, attachment };
}

/**
 * Makes the original in `stagingDirectory` the attachment's content, and returns the record. An
 * attachment that is already uploaded or deleted is returned unchanged.
 */
export async function completeUpload(context, { upload, stagingDirectory }) {
  if (isFinal(upload.attachment)) return formatAttachment(upload.attachment);
  const content = await prepareContent(context, { stagingDirectory, name: upload.name });
  await flushDirectory(stagingDirectory);
  return context.database.runTransaction((transaction) =>
    commitUpload(context, transaction, { upload, stagingDirectory, content }),
  );
}
