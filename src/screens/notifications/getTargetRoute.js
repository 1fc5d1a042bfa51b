/** Returns the route that a notification opens. On a tablet, a row opens beside its table. */
export function getTargetRoute({ workspaceId, refType, refId, rowId, tableId }, { isCompact }) {
  const workspacePath = '/workspaces/[workspaceId]';
  if (refType === 'workspace') return { pathname: workspacePath, params: { workspaceId } };
  if (!rowId) {
    return { pathname: `${workspacePath}/chat`, params: { workspaceId, messageId: refId } };
  }
  return {
    pathname: isCompact ? `${workspacePath}/rows/[rowId]` : workspacePath,
    params: { workspaceId, tableId, rowId, commentId: refId },
  };
}
