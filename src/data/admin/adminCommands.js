import { format } from 'date-fns';

import { createUnexpectedResponseError } from '../../api/ApiError.js';

const byteOrderMark = [0xef, 0xbb, 0xbf];

export function updatePolicy({ api }, policy) {
  return api.admin.updatePolicy(policy);
}

export function updateUser({ api }, { userId, ...changes }) {
  return api.admin.updateUser(userId, changes);
}

export function eraseDevice({ api }, { deviceId }) {
  return api.admin.eraseDevice(deviceId);
}

/** A null `workspaceIds` means all workspaces. The result is the only copy of `key`. */
export function createApiKey({ api }, { label, isReadOnly, workspaceIds }) {
  return api.admin.createKey({ label: label.trim(), isReadOnly, workspaceIds });
}

export function revokeApiKey({ api }, { keyId }) {
  return api.admin.revokeKey(keyId);
}

export function transferWorkspace({ api }, { workspaceId, userId }) {
  return api.admin.transferWorkspace(workspaceId, { userId });
}

/** Downloads the entries that match `parameters`, and resolves to a file for `fileExport`. */
export async function downloadAuditLog({ files, adapters }, parameters) {
  const name = `audit-log-${format(adapters.clock.now(), 'yyyy-MM-dd')}.csv`;
  const path = await files.downloadExport({ url: '/admin/audit/export', parameters, name });
  // A captive portal also answers 200, but not with the byte order mark of the server's CSV.
  const header = await adapters.fileSystem.readHeader(path, byteOrderMark.length);
  if (byteOrderMark.some((byte, index) => header[index] !== byte)) {
    throw createUnexpectedResponseError(200);
  }
  return { path, name, mime: 'text/csv' };
}
