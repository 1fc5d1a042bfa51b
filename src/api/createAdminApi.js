/** @typedef {import('./schema').components['schemas']} Schemas */

/** The `/admin` operations. A list takes its query parameters and an AbortSignal. */
export function createAdminApi(request) {
  const createList = (url) => (params, signal) => request({ url, params, signal });

  return {
    /** @returns {Promise<Schemas['AdminOverview']>} */
    getOverview: () => request({ url: '/admin/overview' }),

    updatePolicy: (data) => request({ method: 'patch', url: '/admin/policy', data }),

    listUsers: createList('/admin/users'),

    /** @returns {Promise<Schemas['AdminUserDetail']>} */
    getUser: (userId) => request({ url: `/admin/users/${userId}` }),

    /** @returns {Promise<Schemas['AdminUserDetail']>} */
    updateUser: (userId, data) => request({ method: 'patch', url: `/admin/users/${userId}`, data }),

    listDevices: createList('/admin/devices'),

    eraseDevice: (deviceId) => request({ method: 'delete', url: `/admin/devices/${deviceId}` }),

    listKeys: createList('/admin/keys'),

    /** @returns {Promise<Schemas['CreatedApiKey']>} */
    createKey: (data) => request({ method: 'post', url: '/admin/keys', data }),

    revokeKey: (keyId) => request({ method: 'delete', url: `/admin/keys/${keyId}` }),

    listWorkspaces: createList('/admin/workspaces'),

    /** @returns {Promise<Schemas['AdminWorkspace']>} */
    getWorkspace: (workspaceId) => request({ url: `/admin/workspaces/${workspaceId}` }),

    /** @returns {Promise<Schemas['AdminWorkspace']>} */
    transferWorkspace: (workspaceId, data) =>
      request({ method: 'post', url: `/admin/workspaces/${workspaceId}/transfer`, data }),

    listAuditEntries: createList('/admin/audit'),
  };
}
