import { getSyncSummary } from './getSyncSummary.js';

const syncedStatus = { connection: 'online', pendingCount: 0, failedCount: 0, lastSyncedAt: 1 };

test.each([
  [{}, 'Up to date'],
  [{ connection: 'connecting' }, 'Connecting'],
  [{ lastSyncedAt: null }, 'Downloading'],
  [{ pendingCount: 1 }, 'Sending 1 change'],
  [{ connection: 'offline', pendingCount: 3 }, 'Offline · 3 changes waiting'],
  [{ connection: 'offline', uploadCount: 2 }, 'Offline · 2 files waiting'],
  [{ connection: 'failing' }, 'Sync delayed'],
  [{ failedCount: 1, pendingCount: 3 }, '1 change needs attention'],
  [{ connection: 'expired', failedCount: 1 }, 'Sign in to sync'],
])('%j reads %s', (status, expected) => {
  expect(getSyncSummary({ ...syncedStatus, ...status }).text).toBe(expected);
});
