import { selectIsSyncRunning } from '../../../../src/store/syncSlice.js';
import { waitUntil } from '../../../support/waitUntil.js';

const hourMs = 3_600_000;

function waitForEndOfRun(device) {
  const hasEnded = () => device.process.isKilled() || !selectIsSyncRunning(device.getState());
  return waitUntil(hasEnded, { intervalMs: 2 });
}

export const deviceActions = {
  goOffline: { weight: 5, run: ({ device }) => device.setOnline(false) },

  goOnline: { weight: 9, run: ({ device }) => device.setOnline(true) },

  /** Without this, the actions would outrun sync and most would be pushed in a few batches. */
  waitForSync: { weight: 20, run: ({ device }) => waitForEndOfRun(device) },

  skewClock: {
    weight: 3,
    run: ({ device }, { random }) =>
      device.setClockOffset(random.pick([-hourMs, -900, 900, hourMs])),
  },

  /** The kill falls between any two SQL statements of a sync run, also inside a transaction. */
  killDuringSync: {
    weight: 6,
    async run({ device, ledger }, { random }) {
      device.process.killAfterStorageCalls(random.getInteger(50));
      device.setOnline(true);
      device.requestSync();
      await waitForEndOfRun(device);
      await device.restart();
      await ledger.startJournal();
    },
  },

  signOutAndIn: {
    weight: 1,
    async run({ device, ledger, account }) {
      await device.runtime.signOut();
      device.setOnline(true);
      await device.signIn(account.user);
      await ledger.startJournal();
    },
  },
};
