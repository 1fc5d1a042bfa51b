import { formatCount } from '../../components/format/formatCount.js';

/** Lists the counts of `useSyncStatus`, such as "2 waiting to sync, 1 unsaved draft". */
export function describeUnsentWork({ pendingCount, failedCount, draftCount }) {
  const parts = [
    pendingCount > 0 && `${pendingCount.toLocaleString()} waiting to sync`,
    failedCount > 0 && formatCount(failedCount, 'needs attention', 'need attention'),
    draftCount > 0 && formatCount(draftCount, 'unsaved draft'),
  ];
  return parts.filter(Boolean).join(', ');
}
