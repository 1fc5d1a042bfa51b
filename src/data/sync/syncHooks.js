import { keepPreviousData } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { selectConnectionState } from '../../store/syncSlice.js';
import { useSession } from '../runtime/RuntimeContext.js';
import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { listFailedChanges } from './failedChangeQueries.js';
import { countUnsentWork, listDownloads } from './syncQueries.js';

const noUnsentWork = {
  pendingCount: 0,
  messageCount: 0,
  failedCount: 0,
  uploadCount: 0,
  draftCount: 0,
  totalCount: 0,
};

/** Whether the server answers, or is still expected to. */
export function useIsConnected() {
  return ['connecting', 'online'].includes(useConnection());
}

/** Returns `connecting`, `online`, `offline`, `failing`, or `expired` until the user signs in. */
export function useConnection() {
  return useSelector((state) =>
    state.account.isSessionExpired ? 'expired' : selectConnectionState(state).connection,
  );
}

/**
 * Returns the connection and the counts of `countUnsentWork`, for one workspace or for all.
 * `lastSyncedAt` is null until the first sync after a sign-in has finished.
 */
export function useSyncStatus(workspaceId) {
  const { data: counts = noUnsentWork, isPending } = useLiveQuery({
    key: ['unsentWork', workspaceId],
    topics: ['outbox', 'messageOutbox', 'failures', 'drafts', 'uploads'],
    workspaceId,
    read: (reader) => countUnsentWork(reader, workspaceId),
  });
  return {
    ...counts,
    isCounting: isPending,
    connection: useConnection(),
    isSyncing: useSelector((state) => state.sync.isSyncing),
    errorMessage: useSelector((state) => selectConnectionState(state).errorMessage),
    lastSyncedAt: useSelector((state) => state.account.lastSyncedAt),
  };
}

export function useSyncNow() {
  const session = useSession();
  return () => session.requestSync({ refreshList: true });
}

export function useDownloads() {
  return useLiveQuery({
    key: ['downloads'],
    topics: ['downloads', 'structure'],
    read: listDownloads,
  });
}

/** `data` is the newest `limit` failed changes. */
export function useFailedChanges(limit) {
  return useLiveQuery({
    key: ['failedChanges', limit],
    topics: ['failures', 'structure', 'rows'],
    placeholderData: keepPreviousData,
    read: (reader) => listFailedChanges(reader, { limit }),
  });
}

export function useRowFailedChanges(workspaceId, rowId) {
  return useLiveQuery({
    key: ['rowFailedChanges', rowId],
    topics: ['failures', 'structure', 'rows'],
    workspaceId,
    enabled: Boolean(rowId),
    read: (reader) => listFailedChanges(reader, { recordId: rowId }),
  });
}
