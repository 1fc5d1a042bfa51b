import { accentColors, normalizeSearchText } from '@fieldstone/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTimeContext } from '../../components/format/useTimeContext.js';
import { MainScaffold } from '../../components/shell/MainScaffold.js';
import { SyncSubtitle } from '../../components/shell/SyncSubtitle.js';
import { Banner, Button, IconButton, SearchField } from '../../components/ui/index.js';
import { useWorkspaceActions } from '../../components/workspaces/useWorkspaceActions.js';
import { WorkspaceFormSheet } from '../../components/workspaces/WorkspaceFormSheet.js';
import { useAccount } from '../../data/account/accountHooks.js';
import { useUnreadNotificationCount } from '../../data/notifications/notificationHooks.js';
import { useWorkspaceSummaries } from '../../data/workspaces/workspaceHooks.js';
import { createStyles, useLayout } from '../../theme/index.js';
import { GreetingCover } from './GreetingCover.js';
import { WorkspaceGrid } from './WorkspaceGrid.js';
import { WorkspaceListEmptyState } from './WorkspaceListEmptyState.js';
import { describeUnread, describeWorkspaceList } from './workspaceText.js';
import { WorkspaceTile } from './WorkspaceTile.js';

/** The default colour is one that the fewest of the user's workspaces have. */
function createWorkspaceDefaults(workspaces) {
  const useCounts = accentColors.map(
    (color) => workspaces.filter((workspace) => workspace.color === color).length,
  );
  const color = accentColors[useCounts.indexOf(Math.min(...useCounts))];
  return { name: '', kind: 'project', color };
}

function ExpiredSessionBanner() {
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      title="Your session has ended"
      message="You can keep working. Your changes stay on this device until you sign in again."
      actions={[{ label: 'Sign in again', onPress: () => router.push('/sign-in') }]}
    />
  );
}

export function WorkspaceListScreen() {
  const styles = useStyles();
  const { isCompact, isWide } = useLayout();
  const { user, isSessionExpired } = useAccount();
  const timeContext = useTimeContext();
  const query = useWorkspaceSummaries();
  const mentionCount = useUnreadNotificationCount('mention');
  const { getActions, editSheet } = useWorkspaceActions();
  const [searchText, setSearchText] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [newWorkspace, setNewWorkspace] = useState(null);

  const workspaces = query.data ?? [];
  const hasWorkspaces = workspaces.length > 0;
  const unreadCount = workspaces.reduce((sum, workspace) => sum + workspace.unreadCount, 0);
  const normalizedSearch = normalizeSearchText(searchText.trim());
  const matches = workspaces.filter(({ name }) =>
    normalizeSearchText(name).includes(normalizedSearch),
  );
  const isSearching = hasWorkspaces && (searchText !== '' || (isCompact && isSearchOpen));
  const openCreateSheet = user.canCreateWorkspaces
    ? () => setNewWorkspace(createWorkspaceDefaults(workspaces))
    : undefined;

  function closeSearch() {
    setSearchText('');
    setIsSearchOpen(false);
  }

  function openCreatedWorkspace(workspaceId) {
    closeSearch();
    router.push(`/workspaces/${workspaceId}`);
  }

  const searchProps = {
    placeholder: 'Search workspaces',
    value: searchText,
    onChangeText: setSearchText,
  };
  const compactActions = (
    <>
      {hasWorkspaces && (
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          accessibilityLabel={isSearching ? 'Close search' : 'Search'}
          onPress={isSearching ? closeSearch : () => setIsSearchOpen(true)}
        />
      )}
      {openCreateSheet && (
        <IconButton
          icon="plus"
          variant="round"
          accessibilityLabel="New workspace"
          onPress={openCreateSheet}
        />
      )}
    </>
  );
  const regularActions = (
    <>
      {hasWorkspaces && (
        <SearchField {...searchProps} style={[styles.search, isWide && styles.wideSearch]} />
      )}
      {openCreateSheet && <Button label="New workspace" icon="plus" onPress={openCreateSheet} />}
    </>
  );
  const header = !isSearching && (
    <>
      <GreetingCover
        name={user.displayName}
        summary={
          hasWorkspaces &&
          (describeUnread({ mentionCount, unreadCount }) ||
            describeWorkspaceList(workspaces, timeContext.now))
        }
        timeContext={timeContext}
      />
      {isSessionExpired && <ExpiredSessionBanner />}
    </>
  );

  return (
    <MainScaffold
      title="Workspaces"
      subtitle={<SyncSubtitle />}
      actions={isCompact ? compactActions : regularActions}
      belowHeader={isCompact && isSearching && <SearchField {...searchProps} autoFocus />}
    >
      <WorkspaceGrid
        workspaces={matches}
        header={header}
        renderTile={(workspace) => (
          <WorkspaceTile {...{ workspace, user, timeContext }} actions={getActions(workspace)} />
        )}
        emptyState={
          <WorkspaceListEmptyState
            {...{ query, searchText, user }}
            onClearSearch={closeSearch}
            onCreate={openCreateSheet}
          />
        }
      />
      {editSheet}
      {newWorkspace && (
        <WorkspaceFormSheet
          workspace={newWorkspace}
          onCreated={openCreatedWorkspace}
          onClose={() => setNewWorkspace(null)}
        />
      )}
    </MainScaffold>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { width: 240, marginRight: spacing.xs },
  wideSearch: { width: 300 },
}));
