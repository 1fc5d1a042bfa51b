import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../errors.js';
import { requireMembership } from '../workspaces/access.js';
import { renderImage, renditionSizes } from './images.js';
import { findAttachment } from './queries.js';
import { fileNames, getObjectDirectory, withStagingDirectory } from './storage.js';

/** Few images need a preview, so it is rendered at its first request and then kept. */
async function ensurePreview(context, { directory, mime }) {
  const previewPath = path.join(directory, fileNames.preview);
  if (existsSync(previewPath)) return;
  await withStagingDirectory(context.config, async (stagingDirectory) => {
    const outputPath = path.join(stagingDirectory, fileNames.preview);
    const filePath = path.join(directory, fileNames.original);
    const size = renditionSizes.preview;
    if (await renderImage(context, { filePath, mime, size, outputPath })) {
      await rename(outputPath, previewPath);
    }
  });
}

/** An attachment that is unknown or outside the user's workspaces gets not_found. */
export async function requireMemberAttachment({ database }, { userId, attachmentId }) {
  const attachment = await findAttachment(database, attachmentId);
  if (!attachment) throw new ApiError('not_found');
  await requireMembership(database, { workspaceId: attachment.workspaceId, userId });
  return attachment;
}

/**
 * Returns `{directory, name, mime}` for one of the `fileNames` of an attachment. One that is
 * deleted or not uploaded gets not_found.
 */
export async function prepareDownload(context, { attachment, fileName }) {
  const { isUploaded, objectKey, name, mime, hasThumbnail } = attachment;
  if (!isUploaded) throw new ApiError('not_found');

  const directory = getObjectDirectory(context.config, objectKey);
  if (fileName === fileNames.original) return { directory, name, mime };
  if (!hasThumbnail) throw new ApiError('not_found');
  if (fileName === fileNames.preview) await ensurePreview(context, { directory, mime });
  return { directory, name: `${path.parse(name).name}.jpg`, mime: 'image/jpeg' };
}
