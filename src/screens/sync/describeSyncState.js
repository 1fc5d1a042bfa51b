import { accentColors } from '@fieldstone/domain';
import { differenceInCalendarDays } from 'date-fns';
import { formatClockTime, formatRecentTime } from '../../components/format/formatRecentTime.js';

const [blue, teal, orange, rose] = accentColors;
const savedHere = 'Your work is saved on this device.';

/** Returns the `{ icon, color, title, message }` that sum up the result of `useSyncStatus`. */
export function describeSyncState(status, { isDownloading }) {
  const { connection, errorMessage, pendingCount, uploadCount, failedCount, lastSyncedAt } = status;
  const createState = (icon, color, title, message) => ({ icon, color, title, message });

  if (connection === 'expired') {
    const message = `Sign in again to sync. ${savedHere}`;
    return createState('lock-clock', orange, 'Your session has ended', message);
  }
  if (connection === 'offline') {
    return createState('cloud-off-outline', orange, 'You’re offline', savedHere);
  }
  if (connection === 'failing') {
    const message = `${errorMessage}\n${savedHere}`;
    return createState('cloud-alert-outline', rose, 'Sync isn’t working', message);
  }
  if (connection === 'connecting') {
    return createState('cloud-sync-outline', blue, 'Connecting…', savedHere);
  }
  if (pendingCount > 0) {
    return createState('cloud-upload-outline', blue, 'Sending your changes', savedHere);
  }
  if (uploadCount > 0) {
    return createState('cloud-upload-outline', blue, 'Uploading your files', savedHere);
  }
  if (isDownloading || !lastSyncedAt) {
    const message = 'You can keep working meanwhile.';
    return createState('cloud-download-outline', blue, 'Downloading', message);
  }
  if (failedCount > 0) {
    const title = failedCount === 1 ? 'A change didn’t sync' : 'Some changes didn’t sync';
    return createState('cloud-alert-outline', rose, title, 'Everything else is up to date.');
  }
  const message = 'Your workspaces also work offline.';
  return createState('cloud-check-outline', teal, 'Everything is synced', message);
}

/** Returns "Last synced today at 09:58", with the day in the words of `formatRecentTime`. */
export function describeLastSync(lastSyncedAt, timeContext) {
  if (!lastSyncedAt) return 'Not synced yet';
  const dayCount = differenceInCalendarDays(timeContext.now, lastSyncedAt);
  const day = ['today', 'yesterday'][Math.max(dayCount, 0)];
  const time = formatClockTime(lastSyncedAt, timeContext);
  return `Last synced ${day ?? formatRecentTime(lastSyncedAt, timeContext)} at ${time}`;
}
