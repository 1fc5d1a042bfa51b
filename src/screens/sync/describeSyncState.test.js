import { describeLastSync, describeSyncState } from './describeSyncState.js';

const syncedStatus = {
  connection: 'online',
  pendingCount: 0,
  failedCount: 0,
  lastSyncedAt: '2024-05-21T09:58:00.000Z',
};

test.each([
  [{}, 'Everything is synced'],
  [{ pendingCount: 1 }, 'Sending your changes'],
  [{ uploadCount: 1 }, 'Uploading your files'],
  [{ failedCount: 2 }, 'Some changes didn’t sync'],
  [{ lastSyncedAt: null }, 'Downloading'],
  [{ connection: 'offline', failedCount: 2 }, 'You’re offline'],
  [{ connection: 'expired' }, 'Your session has ended'],
])('sums up %j', (overrides, expectedTitle) => {
  const state = describeSyncState({ ...syncedStatus, ...overrides }, { isDownloading: false });

  expect(state.title).toBe(expectedTitle);
});

test('gives the cause of a failing sync', () => {
  const status = { ...syncedStatus, connection: 'failing', errorMessage: 'The server is busy.' };

  expect(describeSyncState(status, { isDownloading: false }).message).toMatch(
    'The server is busy.',
  );
});

test.each([
  [21, 'Last synced today at 09:58'],
  [20, 'Last synced yesterday at 09:58'],
  [17, 'Last synced Friday at 09:58'],
  [2, 'Last synced 2 May at 09:58'],
])('dates a sync on May %i', (day, expectedText) => {
  const now = new Date(2024, 4, 21, 12);
  const lastSyncedAt = new Date(2024, 4, day, 9, 58).toISOString();

  expect(describeLastSync(lastSyncedAt, { now, languageTag: 'en-GB', uses24HourClock: true })).toBe(
    expectedText,
  );
});
