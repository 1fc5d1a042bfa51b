/** The top-level screens, in the order of the rail and the bottom bar. */
export const mainDestinations = [
  {
    key: 'workspaces',
    label: 'Workspaces',
    path: '/',
    icon: 'view-grid-outline',
    activeIcon: 'view-grid',
  },
  {
    key: 'notifications',
    label: 'Notifications',
    path: '/notifications',
    icon: 'bell-outline',
    activeIcon: 'bell',
  },
  {
    key: 'sync',
    label: 'Sync',
    path: '/sync',
    icon: 'cloud-sync-outline',
    activeIcon: 'cloud-sync',
  },
  {
    key: 'admin',
    label: 'Admin',
    path: '/admin',
    icon: 'shield-account-outline',
    activeIcon: 'shield-account',
    isAdminOnly: true,
  },
  {
    key: 'account',
    label: 'Account',
    path: '/account',
    icon: 'account-circle-outline',
    activeIcon: 'account-circle',
  },
];

/** The tabs of a workspace. `suffix` follows the workspace's path. */
export const workspaceTabs = [
  {
    key: 'tables',
    label: 'Tables',
    suffix: '',
    icon: 'view-list-outline',
    activeIcon: 'view-list',
  },
  {
    key: 'chat',
    label: 'Chat',
    suffix: '/chat',
    icon: 'forum-outline',
    activeIcon: 'forum',
  },
  {
    key: 'members',
    label: 'Members',
    suffix: '/members',
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
  },
];

/**
 * Classifies a pathname. `workspaceTabKey` is undefined on a workspace's detail screens, and
 * `workspaceId` is undefined outside a workspace.
 */
export function getNavigationLocation(pathname) {
  const [, workspaceId, suffix] = pathname.match(/^\/workspaces\/([^/]+)(.*)$/) ?? [];
  if (workspaceId) {
    const workspaceTabKey = workspaceTabs.find((tab) => tab.suffix === suffix)?.key;
    return { destinationKey: 'workspaces', workspaceId, workspaceTabKey };
  }
  const destination = mainDestinations.find(({ path }) => path === pathname);
  return { destinationKey: destination?.key };
}
