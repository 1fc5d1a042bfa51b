import { Router } from 'express';
import { prepareDownload } from './download.js';
import { receiveFile } from './receiveFile.js';
import { fileNames, withStagingDirectory } from './storage.js';
import { authorizeUpload, completeUpload } from './upload.js';

export function createUploadHandler(context) {
  return async (request, response) => {
    const attachment = await withStagingDirectory(context.config, async (stagingDirectory) => {
      const upload = await receiveFile(request, response, {
        directory: stagingDirectory,
        authorize: (fields) => authorizeUpload(context, { session: request.session, fields }),
      });
      return completeUpload(context, { upload, stagingDirectory });
    });
    response.json(attachment);
  };
}

function createDownloadHandler(context, fileName) {
  return async ({ session, params }, response) => {
    const { directory, name, mime } = await prepareDownload(context, {
      userId: session.user.id,
      attachmentId: params.attachmentId,
      fileName,
    });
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
