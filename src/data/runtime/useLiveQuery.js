import { useQuery } from '@tanstack/react-query';

import { useSession } from './RuntimeContext.js';

/**
 * @typedef {object} LiveQuery
 * @property {unknown[]} key Identifies the result: a name and every parameter of `read`.
 * @property {string[]} topics The changes that make it read again: `structure`, `rows`, `outbox`,
 *   `failures`, `drafts`, `downloads`, `messages`, `comments`, `readMarkers`, `notifications`,
 *   `attachments` or `messageOutbox`.
 * @property {string} [workspaceId] Ignores changes in other workspaces.
 * @property {(reader: import('../../database/openDatabase.js').Reader) => Promise<unknown>} read
 *   Must not resolve to undefined.
 */

/** Returns TanStack Query options for a `LiveQuery`. Other properties are passed through. */
export function getLiveQueryOptions(session, liveQuery) {
  const { key, topics, workspaceId, read, enabled = true, ...options } = liveQuery;
  return {
    queryKey: [session?.storageId, ...key],
    // Typing and commits queue reads faster than they run; one that nobody awaits is skipped.
    queryFn: ({ signal }) =>
      session.database.read((reader) => (signal.aborted ? null : read(reader))),
    meta: { topics, workspaceId },
    enabled: enabled && session !== null,
    ...options,
  };
}

/**
 * Reads from the device's database, and again after each commit that concerns the query.
 * Unchanged parts of `data` keep their identity.
 *
 * @param {LiveQuery} liveQuery
 */
export function useLiveQuery(liveQuery) {
  return useQuery(getLiveQueryOptions(useSession(), liveQuery));
}
