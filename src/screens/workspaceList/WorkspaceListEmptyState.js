import { Card, EmptyState, ErrorState } from '../../components/ui/index.js';
import { getErrorMessage } from '../../data/runtime/CommandError.js';
import { useSyncNow, useSyncStatus } from '../../data/sync/syncHooks.js';
import { createStyles } from '../../theme/index.js';
import { WorkspaceTileSkeletons } from './WorkspaceTileSkeletons.js';

function StateCard({ children }) {
  const styles = useStyles();
  return <Card style={styles.card}>{children}</Card>;
}

/** Explains an empty list. "No workspaces yet" appears only once the server has confirmed it. */
export function WorkspaceListEmptyState({ query, searchText, user, onClearSearch, onCreate }) {
  const { lastSyncedAt, connection, errorMessage } = useSyncStatus();
  const syncNow = useSyncNow();
  const isConnected = connection === 'connecting' || connection === 'online';

  if (query.error) {
    return (
      <StateCard>
        <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />
      </StateCard>
    );
  }
  if (query.data?.length > 0) {
    return (
      <StateCard>
        <EmptyState
          icon="magnify"
          title="No workspace found"
          message={`No name contains “${searchText.trim()}”.`}
          action={{ label: 'Show all workspaces', variant: 'tonal', onPress: onClearSearch }}
        />
      </StateCard>
    );
  }
  if (query.isPending || (lastSyncedAt === null && isConnected)) return <WorkspaceTileSkeletons />;
  if (lastSyncedAt === null) {
    return (
      <StateCard>
        <ErrorState
          icon="cloud-off-outline"
          tone="warning"
          title="Your workspaces aren’t on this device yet"
          message={errorMessage}
          onRetry={connection === 'expired' ? undefined : syncNow}
        />
      </StateCard>
    );
  }
  return (
    <StateCard>
      <EmptyState
        icon="view-grid-plus-outline"
        title="No workspaces yet"
        message={
          onCreate
            ? 'Create one for a project, a client or an activity, then invite the people you work with.'
            : `A workspace appears here when someone shares it with ${user.email}.`
        }
        action={onCreate && { label: 'Create a workspace', icon: 'plus', onPress: onCreate }}
      />
    </StateCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { paddingVertical: spacing.xxxl },
}));
