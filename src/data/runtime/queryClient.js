import { QueryClient } from '@tanstack/react-query';

// A query over all workspaces would otherwise run once per workspace during a first download.
const unscopedRefreshInterval = 250;

/** Queries read SQLite, so they ignore the network and stay fresh until a write reports a change. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refreshes live queries after each commit of the current session. Returns a function to stop. */
export function connectLiveQueries(runtime, queryClient) {
  let unsubscribeFromDatabase;
  let deferredChanges = [];
  let throttleTimer = null;

  function refreshQueries(changes, { isWorkspaceScoped }) {
    const predicate = ({ meta }) =>
      Boolean(meta?.workspaceId) === isWorkspaceScoped &&
      changes.some((change) => isAffected(meta, change));
    // A first read is not restarted by invalidation, and would keep its outdated result.
    queryClient.cancelQueries({ predicate: (query) => isLoading(query) && predicate(query) });
    queryClient.invalidateQueries({ predicate });
  }

  function refreshUnscopedQueries() {
    throttleTimer = null;
    if (deferredChanges.length === 0) return;
    refreshQueries(deferredChanges, { isWorkspaceScoped: false });
    deferredChanges = [];
    throttleTimer = setTimeout(refreshUnscopedQueries, unscopedRefreshInterval);
  }

  function subscribeToDatabase() {
    unsubscribeFromDatabase?.();
    unsubscribeFromDatabase = runtime.getSession()?.database.subscribe((changes) => {
      refreshQueries(changes, { isWorkspaceScoped: true });
      deferredChanges = deferredChanges.concat(changes);
      if (throttleTimer === null) refreshUnscopedQueries();
    });
  }

  subscribeToDatabase();
  const unsubscribeFromRuntime = runtime.subscribe(subscribeToDatabase);
  return () => {
    unsubscribeFromRuntime();
    unsubscribeFromDatabase?.();
    clearTimeout(throttleTimer);
    queryClient.clear();
  };
}

function isLoading({ state }) {
  return state.fetchStatus === 'fetching' && state.data === undefined;
}

function isAffected(meta, { topic, workspaceId }) {
  if (!meta?.topics?.includes(topic)) return false;
  return !meta.workspaceId || !workspaceId || meta.workspaceId === workspaceId;
}
