import { callbackify, promisify } from 'node:util';
import { limits } from '@fieldstone/domain';
import multer from 'multer';
import { ApiError } from '../errors.js';
import { fileNames } from './storage.js';

const multipartLimits = {
  fileSize: limits.attachmentBytes,
  files: 1,
  fields: 10,
  fieldSize: 2048,
  fieldNestingDepth: 0,
};

function toUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const megabytes = limits.attachmentBytes / 1024 ** 2;
    return new ApiError('payload_too_large', { message: `A file can be at most ${megabytes} MB.` });
  }
  // An error without a system call comes from the parser: the body is malformed or was aborted.
  return error.syscall ? error : new ApiError('invalid_request', { detail: error.message });
}

/**
 * Streams the `file` part of a multipart request into `directory`. Before the first byte is
 * written, awaits `authorize(fields)` with the fields that precede the file, and resolves to its
 * result. `fields.name` defaults to the part's file name.
 */
export async function receiveFile(request, response, { directory, authorize }) {
  // multer would wait forever for a request that was aborted before it started to listen.
  if (request.destroyed) throw new ApiError('invalid_request', { detail: 'Request aborted' });

  let authorization;
  const parseBody = multer({
    limits: multipartLimits,
    defParamCharset: 'utf8',
    storage: multer.diskStorage({
      destination: (request, file, callback) => callback(null, directory),
      filename: (request, file, callback) => callback(null, fileNames.original),
    }),
    fileFilter: callbackify(async ({ body }, file) => {
      authorization = authorize({ ...body, name: body.name || file.originalname });
      await authorization;
      return true;
    }),
  }).single('file');

  await promisify(parseBody)(request, response).catch(async (error) => {
    // Rethrows the error of `authorize`, if it was the cause.
    await authorization;
    throw toUploadError(error);
  });
  if (!request.file) throw new ApiError('invalid_request', { detail: 'file is required' });
  return authorization;
}
