import { Router } from 'express';
import { prepareDownload, requireMemberAttachment } from './download.js';
import { receiveFile } from './receiveFile.js';
import { fileNames, withStagingDirectory } from './storage.js';
import { authorizeUpload, completeUpload, createMemberUploader } from './upload.js';

/** Stores the request's file and returns its record. `authorize(fields)` calls `authorizeUpload`. */
export function receiveUpload(context, { request, response, authorize }) {
  return withStagingDirectory(context.config, async (stagingDirectory) => {
    const upload = await receiveFile(request, response, { directory: stagingDirectory, authorize });
    return completeUpload(context, { upload, stagingDirectory });
  });
}

/** The caller has checked access to `attachment`. */
export async function sendAttachment(context, { response, attachment, fileName }) {
  const { directory, name, mime } = await prepareDownload(context, { attachment, fileName });
  response.download(fileName, name, {
    root: directory,
    cacheControl: false,
    headers: {
      'Content-Type': mime,
      'Content-Security-Policy': "default-src 'none'; sandbox",
      // no-transform disables compression, which would remove Content-Length and break ranges.
      'Cache-Control': 'no-store, no-transform',
    },
  });
}

export function createUploadHandler(context) {
  return async (request, response) => {
    const uploader = createMemberUploader(request.session);
    const authorize = (fields) => authorizeUpload(context, { uploader, fields });
    response.json(await receiveUpload(context, { request, response, authorize }));
  };
}

function createDownloadHandler(context, fileName) {
  return async ({ session, params }, response) => {
    const attachment = await requireMemberAttachment(context, {
      userId: session.user.id,
      attachmentId: params.attachmentId,
    });
    await sendAttachment(context, { response, attachment, fileName });
  };
}

export function createDownloadRoutes(context) {
  const router = Router();
  const path = '/attachments/:attachmentId';
  router.get(path, createDownloadHandler(context, fileNames.original));
  router.get(`${path}/thumbnail`, createDownloadHandler(context, fileNames.thumbnail));
  router.get(`${path}/preview`, createDownloadHandler(context, fileNames.preview));
  return router;
}
