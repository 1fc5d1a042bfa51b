import { listActiveUserIds } from './queries.js';

/** After the commit, tells the workspace's active members to pull. */
export async function announceWorkspaceChange({ realtime }, transaction, change) {
  const { workspaceId, exceptSessionId } = change;
  const userIds = await listActiveUserIds(transaction, workspaceId);
  transaction.afterCommit(() =>
    realtime.emitToUsers({
      userIds,
      exceptSessionId,
      event: 'row:changed',
      payload: { workspaceId },
    }),
  );
}

/** After the commit, tells users that their set of workspaces or one of their roles changed. */
export function announceAccessChange({ realtime }, transaction, { userIds, exceptSessionId }) {
  transaction.afterCommit(() =>
    realtime.emitToUsers({ userIds, exceptSessionId, event: 'workspaces:changed', payload: {} }),
  );
}
