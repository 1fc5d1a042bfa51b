import { syncRequested } from '../store/syncSlice.js';
import { createSyncRunner } from './createSyncRunner.js';
import { startMessageSync } from './messages/startMessageSync.js';
import { runSyncLoop } from './syncSaga.js';

/** All in milliseconds. */
export const defaultSyncTiming = Object.freeze({
  requestTimeout: 15_000,
  acknowledgementTimeout: 4_000,
  firstRetryDelay: 1_000,
  maximumRetryDelay: 15_000,
  pollInterval: 30_000,
  connectedPollInterval: 300_000,
});

/** Keeps a session in sync, and returns an async function that stops it. */
export function startSync({ session, adapters, runSaga, timing }) {
  const { socket, database, dispatch } = session;
  const runner = createSyncRunner(session, timing);
  const task = runSaga(runSyncLoop, { runner, socket, clock: adapters.clock, timing });
  const messageSync = startMessageSync({ session, runSaga, timing });
  const requestFullSync = () => dispatch(syncRequested({ refreshList: true }));

  socket.on('connect', requestFullSync);
  socket.on('disconnect', requestFullSync);
  socket.on('workspaces:changed', requestFullSync);
  socket.on('row:changed', ({ workspaceId }) => dispatch(syncRequested({ workspaceId })));
  socket.connect();

  let wasConnected = true;
  const unsubscribers = [
    adapters.network.subscribe((isConnected) => {
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      // A request that started on the previous network would only end with its timeout.
      runner.abortRequest();
      messageSync.abortRequest();
      requestFullSync();
    }),
    adapters.appState.subscribe((isActive) => isActive && requestFullSync()),
    database.subscribe((changes) => {
      if (changes.some(({ topic }) => topic === 'enqueued')) dispatch(syncRequested());
    }),
  ];

  return async function stopSync() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    task.cancel();
    socket.removeAllListeners();
    socket.disconnect();
    await Promise.all([runner.stop(), messageSync.stop()]);
  };
}
