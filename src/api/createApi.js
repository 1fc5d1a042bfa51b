import { gzipSync, strToU8 } from 'fflate';

import { createUnexpectedResponseError } from './ApiError.js';
import { createAdminApi } from './createAdminApi.js';
import { createHttpClient } from './createHttpClient.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

const minimumCompressedLength = 1_024;
// A third less CPU time than the default level, for 6% more bytes.
const compressionLevel = 4;

/** Takes the options of `createHttpClient`. A `transfer` parameter is `{ timeout, signal }`. */
export function createApi(options) {
  const request = createHttpClient(options);
  const getMemberUrl = (workspaceId, membershipId) =>
    `/workspaces/${workspaceId}/members/${membershipId}`;

  return {
    request,
    admin: createAdminApi(request),

    async checkHealth() {
      const { service } = await request({ url: '/health' });
      if (service !== 'fieldstone') throw createUnexpectedResponseError(200);
    },

    requestCode: (email) => request({ method: 'post', url: '/auth/code', data: { email } }),

    /** @returns {Promise<{ token: string, user: Schemas['User'], serverTime: string }>} */
    verifyCode: (data) => request({ method: 'post', url: '/auth/verify', data }),

    signOut: () => request({ method: 'post', url: '/auth/sign-out' }),

    /** @returns {Promise<{ user: Schemas['User'] }>} */
    updateProfile: (data) => request({ method: 'patch', url: '/me', data }),

    async listWorkspaces(transfer) {
      const list = await request({ url: '/workspaces', ...transfer });
      if (!Array.isArray(list.workspaces)) throw createUnexpectedResponseError(200);
      return list;
    },

    /** @returns {Promise<Schemas['Member']>} */
    inviteMember: (workspaceId, data) =>
      request({ method: 'post', url: `/workspaces/${workspaceId}/members`, data }),

    /** @returns {Promise<Schemas['Member']>} */
    updateMember: (workspaceId, membershipId, data) =>
      request({ method: 'patch', url: getMemberUrl(workspaceId, membershipId), data }),

    removeMember: (workspaceId, membershipId) =>
      request({ method: 'delete', url: getMemberUrl(workspaceId, membershipId) }),

    /** Sends `body`, the JSON text of a batch, and returns its `itemCount` results. */
    async push({ body, itemCount }, transfer) {
      const { results } = await request({
        method: 'post',
        url: '/sync/push',
        ...encodeJsonText(body),
        ...transfer,
      });
      if (results?.length !== itemCount) throw createUnexpectedResponseError(200);
      return results;
    },

    /** @returns {Promise<Schemas['PullPage']>} */
    async pull({ workspaceId, cursor }, transfer) {
      const params = { workspaceId, since: cursor ?? undefined };
      const page = await request({ url: '/sync/pull', params, ...transfer });
      if (typeof page.cursor !== 'string') throw createUnexpectedResponseError(200);
      return page;
    },
  };
}

function encodeJsonText(text) {
  const headers = { 'Content-Type': 'application/json' };
  if (text.length < minimumCompressedLength) return { data: text, headers };
  return {
    data: gzipSync(strToU8(text), { level: compressionLevel }).buffer,
    headers: { ...headers, 'Content-Encoding': 'gzip' },
  };
}
