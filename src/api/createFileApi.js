import axios from 'axios';

import { convertAxiosError, createUnexpectedResponseError } from './ApiError.js';

const urlSuffixesByVariant = { original: '', preview: '/preview', thumbnail: '/thumbnail' };

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The requests that stream a file, which axios would hold in memory. Each rejects with an
 * `ApiError`. A `transfer` parameter is `{ signal, onProgress(bytes) }`.
 */
export function createFileApi({ serverUrl, token, fileTransfer }) {
  const headers = { Authorization: `Bearer ${token}` };

  async function send(request) {
    const { status, body } = await request.catch(() => {
      throw convertAxiosError({});
    });
    const data = parseJson(body);
    if (status >= 300) throw convertAxiosError({ response: { status, data, headers: {} } });
    return data;
  }

  return {
    async upload({ id, workspaceId, name, mime, path }, transfer) {
      const url = `${serverUrl}/attachments`;
      const fields = { id, workspaceId, name };
      const attachment = await send(
        fileTransfer.upload({ url, headers, fields, path, mime, ...transfer }),
      );
      if (attachment?.id !== id) throw createUnexpectedResponseError(200);
    },

    async download({ attachmentId, variant, path }, transfer) {
      const url = `${serverUrl}/attachments/${attachmentId}${urlSuffixesByVariant[variant]}`;
      await send(fileTransfer.download({ url, headers, path, ...transfer }));
    },

    async downloadExport({ url, parameters, path }, transfer) {
      const fullUrl = axios.getUri({ baseURL: serverUrl, url, params: parameters });
      await send(fileTransfer.download({ url: fullUrl, headers, path, ...transfer }));
    },
  };
}
