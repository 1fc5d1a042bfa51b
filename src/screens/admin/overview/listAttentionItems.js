import { formatCount } from '../../../components/format/formatCount.js';

/** Returns what an admin should look at, each with the `link` to the list that shows it. */
export function listAttentionItems({ workspaces, devices, users }) {
  const { needsOwnerCount } = workspaces;
  return [
    needsOwnerCount > 0 && {
      icon: 'account-alert-outline',
      title: `${formatCount(needsOwnerCount, 'workspace needs', 'workspaces need')} an owner`,
      subtitle: 'Nobody can change its tables or members until you transfer it.',
      link: { section: 'workspaces', filter: 'needsOwner' },
    },
    devices.staleCount > 0 && {
      icon: 'cellphone-off',
      title: `${formatCount(devices.staleCount, 'device hasn’t', 'devices haven’t')} synced for 7 days`,
      subtitle: 'Sign out and erase any that are lost or no longer in use.',
      link: { section: 'devices', filter: 'stale' },
    },
    users.adminCount === 1 && {
      icon: 'shield-alert-outline',
      title: 'You’re the only admin',
      subtitle: 'Add a second one, so that someone can step in while you’re away.',
      link: { section: 'users' },
    },
  ].filter(Boolean);
}
