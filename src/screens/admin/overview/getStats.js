import { formatCount } from '../../../components/format/formatCount.js';
import { formatFileSize } from '../../../data/attachments/formatFileSize.js';

/** Returns the figures of an `AdminOverview` for StatCards, by name. */
export function getStats({ users, devices, workspaces }) {
  return {
    users: {
      label: 'Active users',
      value: users.activeCount.toLocaleString(),
      detail: `${users.seenThisWeekCount.toLocaleString()} seen this week`,
    },
    devices: {
      label: 'Signed-in devices',
      value: devices.signedInCount.toLocaleString(),
      detail:
        devices.staleCount > 0
          ? `${devices.staleCount.toLocaleString()} not synced for 7 days`
          : 'All synced this week',
    },
    guests: {
      label: 'Guests',
      value: users.guestCount.toLocaleString(),
      detail: `in ${formatCount(workspaces.withGuestsCount, 'workspace')}`,
    },
    workspaces: {
      label: 'Workspaces',
      value: workspaces.count.toLocaleString(),
      detail: `with ${formatCount(workspaces.rowCount, 'row')}`,
    },
    storage: {
      label: 'Storage',
      value: formatFileSize(workspaces.storageBytes),
      detail: 'of files and photos',
    },
  };
}
