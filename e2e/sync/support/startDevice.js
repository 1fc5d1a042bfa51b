import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createRuntime } from '../../../src/data/runtime/createRuntime.js';
import { listFailedChanges } from '../../../src/data/sync/failedChangeQueries.js';
import { countUnsentWork } from '../../../src/data/sync/syncQueries.js';
import { selectConnectionState, selectIsSyncRunning } from '../../../src/store/syncSlice.js';
import { receiveCode } from '../../support/inbox.js';
import { startProxy } from '../../support/startProxy.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createKillableAdapters } from './createKillableAdapters.js';
import { startInterceptor } from './startInterceptor.js';

const shortRetryTiming = { firstRetryDelay: 10, maximumRetryDelay: 100 };

/**
 * Starts the app's real runtime without screens, behind its own proxies to `server`.
 * Nobody is signed in yet. `timing` overrides the sync loop's timing.
 */
export async function startDevice(server, { platform, timing } = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'fieldstone-device-'));
  const interceptor = await startInterceptor(server);
  const proxy = await startProxy(interceptor);
  let isOnline = true;
  let clockOffset = 0;

  const device = {
    directory,
    /** Takes effect at the next start. */
    documentDirectory: path.join(directory, 'documents'),
    /** The result of `createKillableAdapters` for the current run. */
    process: null,
    runtime: null,
    intercept: interceptor.intercept,
    interceptOnce: interceptor.interceptOnce,
    holdSocketEvents: interceptor.holdSocketEvents,

    getState: () => device.runtime.store.getState(),
    run: (command, parameters) => command(device.runtime.getSession(), parameters),
    read: (query, ...parameters) =>
      device.runtime.getSession().database.read((reader) => query(reader, ...parameters)),
    listFailedChanges: () => device.read(listFailedChanges),
    countPendingSaves: async () => (await device.read(countUnsentWork)).pendingCount,
    requestSync: () => device.runtime.getSession().requestSync({ refreshList: true }),
    isOnline: () => isOnline,

    isIdle() {
      const state = device.getState();
      return !selectIsSyncRunning(state) && selectConnectionState(state).connection === 'online';
    },

    async signIn({ email }) {
      const code = await receiveCode(server, email, () => device.runtime.requestCode(email));
      await device.runtime.signIn({ email, code });
    },

    /** Resolves when the device has pushed and pulled everything. */
    async synchronize() {
      device.requestSync();
      await waitUntil(device.isIdle, { intervalMs: 5 });
    },

    async reconnect() {
      device.setOnline(true);
      await device.synchronize();
    },

    setOnline(value) {
      isOnline = value;
      proxy.setReachable(value);
      device.process.adapters.network.setConnected(value);
    },

    setClockOffset(milliseconds) {
      clockOffset = milliseconds;
      device.process.adapters.clock.setOffset(milliseconds);
    },

    kill() {
      device.process.kill();
      // Ends the timers and the socket. It never resolves, because storage no longer answers.
      device.runtime.stop();
    },

    async start() {
      const options = { directory, platform, serverUrl: proxy.url, isConnected: isOnline };
      device.process = createKillableAdapters({
        ...options,
        documentDirectory: device.documentDirectory,
      });
      const { adapters } = device.process;
      adapters.clock.setOffset(clockOffset);
      device.runtime = await createRuntime(adapters, { ...shortRetryTiming, ...timing });
    },

    async restart() {
      device.kill();
      await device.start();
    },

    async stop() {
      device.kill();
      await proxy.stop();
      interceptor.stop();
      rmSync(directory, { recursive: true });
    },
  };

  await device.start();
  return device;
}
