import { formatCount } from '../format/formatCount.js';

/** Reduces the result of `useSyncStatus` to its most urgent fact: `{text, icon, color}`. */
export function getSyncSummary({ connection, pendingCount, failedCount, lastSyncedAt }) {
  const waitingText = `${formatCount(pendingCount, 'change')} waiting`;
  const appendWaiting = (text) => (pendingCount > 0 ? `${text} · ${waitingText}` : text);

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
  if (pendingCount > 0) {
    return { ...inProgress, text: `Sending ${formatCount(pendingCount, 'change')}` };
  }
  if (lastSyncedAt === null) return { ...inProgress, text: 'Downloading' };
  return { text: 'Up to date', icon: 'cloud-check-outline', color: 'success' };
}
