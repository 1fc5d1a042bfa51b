import { formatCount } from '../../components/format/formatCount.js';

/** Lists the counts of `useSyncStatus`, such as "2 waiting to sync, 1 unsaved draft". */
export function describeUnsentWork({ pendingCount, failedCount, uploadCount, draftCount }) {
  const parts = [
    pendingCount > 0 && `${pendingCount.toLocaleString()} waiting to sync`,
    failedCount > 0 && formatCount(failedCount, 'needs attention', 'need attention'),
    uploadCount > 0 && formatCount(uploadCount, 'file not uploaded', 'files not uploaded'),
    draftCount > 0 && formatCount(draftCount, 'unsaved draft'),
  ];
  return parts.filter(Boolean).join(', ');
}
