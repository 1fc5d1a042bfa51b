import { stat } from 'node:fs/promises';
import path from 'node:path';
import { isUuid, validateItem } from '@fieldstone/domain';
import { ApiError } from '../errors.js';
import { writeItems } from '../sync/writeItems.js';
import { requireMembership } from '../workspaces/access.js';
import { listActiveUserIds, lockWorkspace, takeChangeSequence } from '../workspaces/queries.js';
import { detectMime } from './detectMime.js';
import { renderImage, renditionSizes } from './images.js';
import { attachmentStore, findAttachment } from './queries.js';
import { fileNames, flushDirectory, storeObject } from './storage.js';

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

/** Returns the existing record, or undefined. Throws unless the user may upload its content. */
async function findOwnAttachment(database, { session, workspaceId, id }) {
  await requireMembership(database, { workspaceId, userId: session.user.id });
  const attachment = await findAttachment(database, id);
  if (!attachment) return undefined;
  if (attachment.workspaceId !== workspaceId) throw new ApiError('not_found');
  if (attachment.createdBy !== session.user.id) throw new ApiError('forbidden');
  return attachment;
}

async function createAttachment(context, transaction, { session, workspaceId, id, name }) {
  const actor = { id: session.user.id, sessionId: session.id };
  const items = [createItem({ id, name })];
  const [result] = await writeItems(context, transaction, { workspaceId, actor, items });
  if (result.status === 'ok') return findAttachment(transaction, id);
  throw new Error(`Attachment ${id} was not created: ${result.code}`);
}

async function inspectContent(context, { stagingDirectory, name }) {
  const filePath = path.join(stagingDirectory, fileNames.original);
  const mime = await detectMime({ filePath, name });
  const dimensions = await renderImage(context, {
    filePath,
    mime,
    size: renditionSizes.thumbnail,
    outputPath: path.join(stagingDirectory, fileNames.thumbnail),
  });
  const { size: bytes } = await stat(filePath);
  const { width = null, height = null } = dimensions ?? {};
  return { mime, bytes, width, height, hasThumbnail: dimensions !== null };
}

async function commitUpload(context, transaction, { upload, stagingDirectory, content }) {
  const { session, workspaceId } = upload;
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
    exceptSessionId: session.id,
  };
  transaction.afterCommit(() =>
    context.realtime.emitToUsers({ ...recipients, event: 'attachment:changed', payload }),
  );
  return payload;
}

/** Checks the multipart `fields` and the user's access. Returns the input of `completeUpload`. */
export async function authorizeUpload({ database }, { session, fields }) {
  const { id, workspaceId, name } = fields;
  if (!isUuid(workspaceId) || validateItem(createItem({ id, name }))) {
    const detail = 'id and workspaceId must be UUIDs that precede file, and name must be valid';
    throw new ApiError('invalid_request', { detail });
  }
  const attachment = await findOwnAttachment(database, { session, workspaceId, id });
  return { session, workspaceId, id, name: attachment?.name ?? name, attachment };
}

/**
 * Makes the original in `stagingDirectory` the attachment's content, and returns the record. An
 * attachment that is already uploaded or deleted is returned unchanged.
 */
export async function completeUpload(context, { upload, stagingDirectory }) {
  if (isFinal(upload.attachment)) return formatAttachment(upload.attachment);
  const content = await inspectContent(context, { stagingDirectory, name: upload.name });
  await flushDirectory(stagingDirectory);
  return context.database.runTransaction((transaction) =>
    commitUpload(context, transaction, { upload, stagingDirectory, content }),
  );
}
