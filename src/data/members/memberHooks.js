import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { listMembers } from './memberQueries.js';

/** `data` includes removed members. It is empty until the workspace has synced once. */
export function useMembers(workspaceId) {
  return useLiveQuery({
    key: ['members', workspaceId],
    topics: ['structure'],
    workspaceId,
    read: (reader) => listMembers(reader, workspaceId),
  });
}
