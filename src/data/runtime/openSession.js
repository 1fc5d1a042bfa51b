import { createApi } from '../../api/createApi.js';
import { createSocket } from '../../api/createSocket.js';
import { openDatabase } from '../../database/openDatabase.js';
import { serverTimeReceived } from '../../store/accountSlice.js';
import { syncRequested } from '../../store/syncSlice.js';
import { createFileSync } from '../../sync/files/createFileSync.js';
import { startSync } from '../../sync/startSync.js';

/**
 * Everything that commands and queries need for one signed-in user.
 *
 * @typedef {object} Session
 * @property {string} storageId
 * @property {string} userId
 * @property {string} serverUrl
 * @property {Awaited<ReturnType<typeof openDatabase>>} database
 * @property {ReturnType<typeof createApi>} api Replaced when the user signs in again.
 * @property {import('socket.io-client').Socket} socket Replaced together with `api`.
 * @property {ReturnType<typeof createFileSync>} files
 * @property {object} adapters
 * @property {(action: object) => void} dispatch
 * @property {() => string} createId
 * @property {() => number} getServerTime The device's clock corrected by the server's, in ms.
 * @property {(request?: { workspaceId?: string, refreshList?: boolean }) => void} requestSync
 * @property {(token: string | null) => void} connect Starts syncing, unless `token` is null.
 * @property {() => Promise<void>} disconnect Stops syncing.
 */

/** @returns {Promise<Session>} A session that is not connected yet. */
export async function openSession({ identity, adapters, appStore, timing, onSessionRefused }) {
  const { storageId, databaseName, serverUrl, userId } = identity;
  const { store, runSaga } = appStore;
  const { clock, createId, sqlite } = adapters;
  let stopSync = null;

  const session = {
    storageId,
    userId,
    serverUrl,
    adapters,
    createId,
    database: await openDatabase({ sqlite, name: databaseName, userId }),
    dispatch: store.dispatch,
    getServerTime: () => clock.now() + store.getState().account.clockOffset,
    requestSync: (request) => void store.dispatch(syncRequested(request)),

    connect(token) {
      const api = createApi({
        serverUrl,
        token,
        clock,
        onServerTime: (sample) => store.dispatch(serverTimeReceived(sample)),
        onSessionRefused: (error) => onSessionRefused(api, error),
      });
      session.api = api;
      session.socket = createSocket({ serverUrl, token });
      if (token) session.files.start(token);
      if (token) stopSync = startSync({ session, adapters, runSaga, timing });
    },

    async disconnect() {
      await Promise.all([stopSync?.(), session.files.stop()]);
      stopSync = null;
    },
  };
  session.files = createFileSync(session, { runSaga, timing });
  return session;
}
