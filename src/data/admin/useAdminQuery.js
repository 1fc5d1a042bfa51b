import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../runtime/RuntimeContext.js';
import { useCommand } from '../runtime/useCommand.js';
import { useConnection } from '../sync/syncHooks.js';

// Admin data is held only in the query cache, which drops a result when its last reader unmounts.

/**
 * @typedef {object} AdminQuery
 * @property {unknown} data Undefined until it has loaded. It stays when a later refresh fails.
 * @property {Error | null} error
 * @property {boolean} isOffline No request is made until the connection returns.
 * @property {() => Promise<unknown>} refetch
 */

const getKeyPrefix = (session) => [session?.storageId, 'admin'];

/** A 403 means that the admin role was removed, so the stored profile is refreshed. */
async function requestAsAdmin(session, sendRequest) {
  try {
    return await sendRequest();
  } catch (error) {
    if (error.status === 403) session.requestSync({ refreshList: true });
    throw error;
  }
}

export function useIsOffline() {
  return useConnection() === 'offline';
}

function useSharedOptions(key, read) {
  const session = useSession();
  const isOffline = useIsOffline();
  return {
    queryKey: [...getKeyPrefix(session), ...key],
    queryFn: (context) => requestAsAdmin(session, () => read(session.api, context)),
    staleTime: 0,
    enabled: session !== null && !isOffline,
  };
}

/**
 * Reads from the server on mount, after each admin command and when the connection returns.
 *
 * @param {unknown[]} key A name and every parameter of `read`.
 * @param {(api: object) => Promise<unknown>} read
 * @returns {AdminQuery}
 */
export function useAdminQuery(key, read, options) {
  const { data, error, refetch } = useQuery({ ...useSharedOptions(key, read), ...options });
  return { data, error, refetch, isOffline: useIsOffline() };
}

/**
 * An `AdminQuery` whose `data` is the items of all loaded pages. While `isOutdated`, those are still
 * the items for the previous `parameters`.
 *
 * @param {string} name The property of a page that holds its items.
 * @param {(api: object, parameters: object, signal: AbortSignal) => Promise<object>} readPage
 */
export function useAdminList(name, parameters, readPage) {
  const isOffline = useIsOffline();
  const query = useInfiniteQuery({
    ...useSharedOptions([name, parameters], (api, { pageParam, signal }) =>
      readPage(api, { ...parameters, cursor: pageParam ?? undefined }, signal),
    ),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: isOffline ? undefined : keepPreviousData,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page[name]), [pages, name]);

  return {
    // An empty previous result would read as the answer for the new parameters.
    data: query.isPlaceholderData && items.length === 0 ? undefined : items,
    error: query.isFetchNextPageError ? null : query.error,
    refetch: query.refetch,
    isOffline,
    isOutdated: query.isPlaceholderData,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMoreError: query.isFetchNextPageError ? query.error : null,
    loadMore: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}

/** Returns a function that reads every mounted admin query again. */
export function useRefreshAdminData() {
  const session = useSession();
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: getKeyPrefix(session) });
}

/** A `useCommand` whose successful `run` resolves once the admin queries show its effect. */
export function useAdminCommand(command) {
  const refreshAdminData = useRefreshAdminData();
  return useCommand(async (session, parameters) => {
    const result = await requestAsAdmin(session, () => command(session, parameters));
    await refreshAdminData();
    return result;
  });
}
