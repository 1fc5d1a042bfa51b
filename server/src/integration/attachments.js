import { randomUUID } from 'node:crypto';
import { findAttachment } from '../attachments/queries.js';
import { authorizeUpload } from '../attachments/upload.js';
import { ApiError } from '../errors.js';
import { canKeyUseAttachment, createKeyActor, requireKeyWorkspace } from './access.js';
import { recordIntegration } from './queries.js';

export function formatAttachment({ id, name, mime, bytes, width, height, isUploaded, createdAt }) {
  return { id, name, mime, bytes, width, height, isUploaded, createdAt };
}

export async function requireKeyAttachment({ database }, target) {
  await requireKeyWorkspace(database, target);
  const attachment = await findAttachment(database, target.attachmentId);
  if (!canKeyUseAttachment(target, attachment) || attachment.deletedAt)
    throw new ApiError('not_found');
  return attachment;
}

/** `authorizeUpload` for a key. The multipart field `id` is optional. */
export async function authorizeKeyUpload(context, target, { id = randomUUID(), name }) {
  const { apiKey, workspaceId } = target;
  const uploader = {
    actor: createKeyActor(apiKey),
    requireAccess: (database) => requireKeyWorkspace(database, target),
  };
  const upload = await authorizeUpload(context, { uploader, fields: { id, workspaceId, name } });
  await recordIntegration(context.database, { workspaceId, apiKeyId: apiKey.id });
  return upload;
}
