import { useLiveQuery } from '../runtime/useLiveQuery.js';
import { getWorkspace, listWorkspaceSummaries } from './workspaceQueries.js';

export function useWorkspaceSummaries() {
  return useLiveQuery({
    key: ['workspaceSummaries'],
    topics: [
      'structure',
      'rows',
      'outbox',
      'failures',
      'downloads',
      'messages',
      'readMarkers',
      'messageOutbox',
      'uploads',
    ],
    read: listWorkspaceSummaries,
  });
}

/** `data` is null when the workspace is deleted or not on this device. */
export function useWorkspace(workspaceId) {
  return useLiveQuery({
    key: ['workspace', workspaceId],
    topics: ['structure', 'downloads'],
    workspaceId,
    read: (reader) => getWorkspace(reader, workspaceId),
  });
}
