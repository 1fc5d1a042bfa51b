import { View } from 'react-native';
import { createStyles, useLayout } from '../../theme/index.js';
import { ActionMenu, SegmentedControl } from '../ui/index.js';
import { useWorkspaceActions } from '../workspaces/useWorkspaceActions.js';
import { WorkspaceIcon } from '../workspaces/WorkspaceIcon.js';
import { navigateBack, openWorkspaceList, openWorkspaceTab } from './navigation.js';
import { Screen } from './Screen.js';
import { BottomBarContext } from './screenInsets.js';
import { SyncSubtitle } from './SyncSubtitle.js';
import { useWorkspaceTabs } from './useWorkspaceTabs.js';
import { WorkspaceGuard } from './WorkspaceGuard.js';

function WorkspaceScreen({
  workspace,
  activeTab,
  compactTitle,
  compactActions,
  actions,
  menuActions = [],
  children,
  ...screenProps
}) {
  const styles = useStyles();
  const { isCompact, isMedium, isShort } = useLayout();
  const hasTabsBelowHeader = isMedium && !isShort;
  const { getActions, editSheet } = useWorkspaceActions({ onRemoved: openWorkspaceList });
  const tabOptions = useWorkspaceTabs(workspace.id).map((tab) => ({ ...tab, value: tab.key }));

  const tabs = (
    <SegmentedControl
      isTabList
      accessibilityLabel="Workspace"
      options={tabOptions}
      value={activeTab}
      onChange={(key) => openWorkspaceTab(workspace.id, key, activeTab)}
    />
  );
  const icon = (
    <View style={styles.icon}>
      <WorkspaceIcon workspace={workspace} />
    </View>
  );

  return (
    <BottomBarContext value>
      <Screen
        {...screenProps}
        onBack={isCompact ? navigateBack : undefined}
        leading={!isCompact && icon}
        title={(isCompact && compactTitle) || workspace.name}
        subtitle={<SyncSubtitle workspaceId={workspace.id} />}
        belowHeader={hasTabsBelowHeader && tabs}
        actions={
          <>
            {isCompact ? compactActions : actions}
            {!isCompact && !hasTabsBelowHeader && <View style={styles.headerTabs}>{tabs}</View>}
            <ActionMenu
              title={workspace.name}
              accessibilityLabel="Workspace actions"
              actions={[...menuActions, ...getActions(workspace)]}
              style={styles.menu}
            />
          </>
        }
      >
        {children}
      </Screen>
      {editSheet}
    </BottomBarContext>
  );
}

/**
 * The Screen of a workspace tab. On compact widths, `compactTitle` replaces the workspace's name,
 * `compactActions` replaces `actions`, and the tabs are in the bottom bar that MainLayout draws.
 * `menuActions` come first in the overflow menu.
 */
export function WorkspaceScaffold({ workspaceId, ...props }) {
  return (
    <WorkspaceGuard workspaceId={workspaceId}>
      {(workspace) => <WorkspaceScreen workspace={workspace} {...props} />}
    </WorkspaceGuard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  icon: { marginRight: spacing.xxs },
  headerTabs: { marginLeft: spacing.sm },
  menu: { marginRight: -spacing.sm },
}));
