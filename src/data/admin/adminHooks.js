import { useAdminList, useAdminQuery } from './useAdminQuery.js';

const overviewRefreshInterval = 60_000;
const pendingErasureRefreshInterval = 3_000;

export function useOverview() {
  return useAdminQuery(['overview'], (api) => api.admin.getOverview(), {
    refetchInterval: overviewRefreshInterval,
  });
}

const hasPendingErasure = (user) => user?.signedOutDevices.some(({ erasedAt }) => !erasedAt);

export function useAdminUser(userId) {
  return useAdminQuery(['user', userId], (api) => api.admin.getUser(userId), {
    refetchInterval: ({ state }) =>
      hasPendingErasure(state.data) ? pendingErasureRefreshInterval : false,
  });
}

export function useAdminWorkspace(workspaceId) {
  return useAdminQuery(['workspace', workspaceId], (api) => api.admin.getWorkspace(workspaceId));
}

// Each list takes the query parameters of its operation in server/openapi.yaml.

export function useAdminUsers(parameters) {
  return useAdminList('users', parameters, (api, ...page) => api.admin.listUsers(...page));
}

export function useAdminDevices(parameters) {
  return useAdminList('devices', parameters, (api, ...page) => api.admin.listDevices(...page));
}

export function useApiKeys(parameters) {
  return useAdminList('keys', parameters, (api, ...page) => api.admin.listKeys(...page));
}

export function useAdminWorkspaces(parameters) {
  return useAdminList('workspaces', parameters, (api, ...page) =>
    api.admin.listWorkspaces(...page),
  );
}

export function useAuditEntries(parameters) {
  return useAdminList('entries', parameters, (api, ...page) => api.admin.listAuditEntries(...page));
}
