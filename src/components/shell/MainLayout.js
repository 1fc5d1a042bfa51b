import { Stack, useNavigationContainerRef, usePathname } from 'expo-router';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAccount } from '../../data/account/accountHooks.js';
import { useUnreadNotificationCount } from '../../data/notifications/notificationHooks.js';
import { useSyncStatus } from '../../data/sync/syncHooks.js';
import { useWorkspace } from '../../data/workspaces/workspaceHooks.js';
import { createStyles, durations, useLayout } from '../../theme/index.js';
import { formatCount } from '../format/formatCount.js';
import { BottomBar } from './BottomBar.js';
import { getNavigationLocation, mainDestinations } from './destinations.js';
import { openDestination, openWorkspaceTab } from './navigation.js';
import { NavigationRail } from './NavigationRail.js';
import { RailContext } from './screenInsets.js';
import { useWorkspaceTabs } from './useWorkspaceTabs.js';

function useLocation() {
  return getNavigationLocation(usePathname());
}

function useMainNavigationProps() {
  const { destinationKey } = useLocation();
  const { user } = useAccount();
  const { failedCount } = useSyncStatus();
  const unreadCount = useUnreadNotificationCount();
  const navigationRef = useNavigationContainerRef();
  const badges = {
    notifications: unreadCount > 0 && {
      badgeCount: unreadCount,
      badgeHint: `${unreadCount} unread`,
    },
    sync: failedCount > 0 && {
      badgeCount: failedCount,
      badgeHint: `${formatCount(failedCount, 'change')} failed`,
    },
  };
  return {
    items: mainDestinations
      .filter(({ isAdminOnly }) => !isAdminOnly || user?.isAdmin)
      .map((item) => ({ ...item, ...badges[item.key] })),
    activeKey: destinationKey,
    onSelect: (key) => openDestination(key, destinationKey, navigationRef.getRootState()),
  };
}

function MainRail({ user }) {
  return <NavigationRail {...useMainNavigationProps()} user={user} />;
}

function MainBottomBar() {
  return <BottomBar {...useMainNavigationProps()} />;
}

function WorkspaceBottomBar({ workspaceId, workspaceTabKey }) {
  const { data: workspace } = useWorkspace(workspaceId);
  const tabs = useWorkspaceTabs(workspaceId);
  if (!workspace || !workspaceTabKey) return null;
  return (
    <BottomBar
      items={tabs}
      activeKey={workspaceTabKey}
      onSelect={(key) => openWorkspaceTab(workspaceId, key, workspaceTabKey)}
    />
  );
}

function CompactNavigation() {
  const location = useLocation();
  if (location.workspaceId) return <WorkspaceBottomBar {...location} />;
  return location.destinationKey ? <MainBottomBar /> : null;
}

/** Destinations and workspace tabs cross-fade; detail screens use the platform's push. */
function getScreenAnimation(routeName) {
  const location = getNavigationLocation(`/${routeName}`.replace(/\/index$/, '') || '/');
  const isTab = location.workspaceId ? location.workspaceTabKey : location.destinationKey;
  return isTab ? { animation: 'fade', animationDuration: durations.fast } : {};
}

/** The signed-in stack. The rail and the bottom bar are outside it, so they persist across screens. */
export function MainLayout() {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const isMotionReduced = useReducedMotion();
  const { isSignedIn, user } = useAccount();
  if (!isSignedIn) return null;

  return (
    <RailContext value={!isCompact}>
      <View style={styles.layout}>
        {!isCompact && <MainRail user={user} />}
        <View style={styles.stack}>
          <Stack
            screenOptions={({ route }) => ({
              headerShown: false,
              ...(isMotionReduced ? { animation: 'none' } : getScreenAnimation(route.name)),
            })}
          />
        </View>
        {isCompact && <CompactNavigation />}
      </View>
    </RailContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  stack: { flex: 1 },
}));
