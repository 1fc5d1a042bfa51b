import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useSyncStatus } from '../../data/sync/syncHooks.js';
import { useWorkspace } from '../../data/workspaces/workspaceHooks.js';
import { Card, EmptyState, ErrorState, Skeleton, SkeletonList } from '../ui/index.js';
import { openWorkspaceList } from './navigation.js';
import { Screen } from './Screen.js';

function UnavailableWorkspace({ query }) {
  const { lastSyncedAt, connection } = useSyncStatus();
  const isFirstDownload = lastSyncedAt === null && ['connecting', 'online'].includes(connection);

  if (query.isPending || (isFirstDownload && !query.error)) {
    return (
      <Screen onBack={openWorkspaceList} title={<Skeleton width={160} height={20} />}>
        <Card padding="list">
          <SkeletonList accessibilityLabel="Loading workspace" />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen onBack={openWorkspaceList} title="Workspace">
      {query.error ? (
        <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />
      ) : (
        <EmptyState
          icon="folder-off-outline"
          title="This workspace is no longer available"
          message="It was deleted, or it isn’t shared with you any more."
          action={{ label: 'Back to workspaces', onPress: openWorkspaceList }}
        />
      )}
    </Screen>
  );
}

/**
 * Renders `children` once the workspace is loaded, and otherwise a screen that says why not.
 * `children` may be a function of the workspace.
 */
export function WorkspaceGuard({ workspaceId, children }) {
  const query = useWorkspace(workspaceId);
  if (!query.data) return <UnavailableWorkspace query={query} />;
  return typeof children === 'function' ? children(query.data) : children;
}
