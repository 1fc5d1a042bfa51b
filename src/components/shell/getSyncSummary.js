import { formatCount } from '../format/formatCount.js';

/** Returns "3 changes", or "2 files" once only uploads are left, or '' when nothing waits. */
export function describeWaitingWork({ pendingCount, uploadCount }) {
  if (pendingCount > 0) return formatCount(pendingCount, 'change');
  return uploadCount > 0 ? formatCount(uploadCount, 'file') : '';
}

/** Reduces the result of `useSyncStatus` to its most urgent fact: `{text, icon, color}`. */
export function getSyncSummary(status) {
  const { connection, failedCount, lastSyncedAt } = status;
  const waitingWork = describeWaitingWork(status);
  const appendWaiting = (text) => (waitingWork ? `${text} · ${waitingWork} waiting` : text);

  if (connection === 'expired') {
    return { text: appendWaiting('Sign in to sync'), icon: 'lock-outline', color: 'warning' };
  }
  if (failedCount > 0) {
    const failedText = formatCount(failedCount, 'change needs', 'changes need');
    const prefix = connection === 'offline' ? 'Offline · ' : '';
    return {
      text: `${prefix}${failedText} attention`,
      icon: 'alert-circle-outline',
      color: 'error',
    };
  }
  if (connection === 'offline') {
    return { text: appendWaiting('Offline'), icon: 'cloud-off-outline', color: 'warning' };
  }
  if (connection === 'failing') {
    return { text: appendWaiting('Sync delayed'), icon: 'cloud-alert-outline', color: 'warning' };
  }

  const inProgress = { icon: 'cloud-sync-outline', color: 'textSecondary' };
  if (connection === 'connecting') return { ...inProgress, text: appendWaiting('Connecting') };
  if (waitingWork) return { ...inProgress, text: `Sending ${waitingWork}` };
  if (lastSyncedAt === null) return { ...inProgress, text: 'Downloading' };
  return { text: 'Up to date', icon: 'cloud-check-outline', color: 'success' };
}
