import { useSelector } from 'react-redux';

import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { listAuthors, listMembers } from './memberQueries.js';

/** `data` includes removed members. It is empty until the workspace has synced once. */
export function useMembers(workspaceId) {
  return useLiveQuery({
    key: ['members', workspaceId],
    topics: ['structure'],
    workspaceId,
    read: (reader) => listMembers(reader, workspaceId),
  });
}

/** Like `useMembers`, with the integrations that have written to the workspace. */
export function useAuthors(workspaceId) {
  return useLiveQuery({
    key: ['authors', workspaceId],
    topics: ['structure'],
    workspaceId,
    read: (reader) => listAuthors(reader, workspaceId),
  });
}

/**
 * `members` holds the active members, then the invited and deactivated ones, and is empty while they load.
 * A workspace that has not reached the server has its creator, with a null membership `id`.
 */
export function useCurrentMembers(workspace) {
  const user = useSelector((state) => state.account.user);
  const { data: allMembers = [], error, refetch } = useMembers(workspace.id);
  const members = ['active', 'invited', 'deactivated'].flatMap((status) =>
    allMembers.filter((member) => member.status === status),
  );
  if (user && !workspace.membershipId) {
    const { id: userId, email, displayName } = user;
    members.push({ id: null, userId, email, displayName, role: 'owner', status: 'active' });
  }
  return { members, error, refetch };
}
