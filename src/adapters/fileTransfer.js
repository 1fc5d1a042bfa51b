import { File, UploadType } from 'expo-file-system';

import { getDocumentFile, prepareDestination } from './documentFiles.js';

/**
 * Streams files. Both methods resolve to `{ status, body? }` for any HTTP answer, and reject when
 * there is none or `signal` aborts. `onProgress` receives the bytes transferred so far.
 */
export const fileTransfer = {
  /** Posts a multipart form: `fields`, then the file as `file`. */
  upload: ({ url, headers, fields, path, mime, signal, onProgress }) =>
    getDocumentFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: mime,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),

  /** A failed download may leave a partial file at `path`. */
  async download({ url, headers, path, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, prepareDestination(path), {
        idempotent: true,
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return { status: 200 };
    } catch (error) {
      // Both platforms report an HTTP status only in the error's message.
      const [, status] = error.message.match(/has status:? (\d{3})/) ?? [];
      if (!status) throw error;
      return { status: Number(status) };
    }
  },
};
