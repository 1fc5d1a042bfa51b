import { normalizeEmail } from '@fieldstone/domain';

import { createApi } from '../../api/createApi.js';
import { createTaskQueue } from '../../database/createTaskQueue.js';
import {
  serverTimeReceived,
  sessionExpired,
  signedIn,
  signedOut,
} from '../../store/accountSlice.js';
import { createAppStore } from '../../store/createAppStore.js';
import { eraseSyncedData } from '../../sync/eraseSyncedData.js';
import { eraseAllFiles, eraseSyncedFiles } from '../../sync/files/fileStorage.js';
import { defaultSyncTiming } from '../../sync/startSync.js';
import { syncOnce } from '../../sync/syncOnce.js';
import { createSsoSignIn } from '../sso/createSsoSignIn.js';
import { countUnsentWork } from '../sync/syncQueries.js';
import { createDeviceAccounts } from './deviceAccounts.js';
import { openSession } from './openSession.js';

const erasingErrorCodes = ['session_revoked', 'account_deactivated'];

/**
 * Starts the app without its screens: the store, the stored session if there is one, and sync.
 * It makes no request before it resolves, so local data opens with the server unreachable.
 *
 * @param {Partial<typeof defaultSyncTiming>} [timingOverrides]
 */
export async function createRuntime(adapters, timingOverrides) {
  const appStore = await createAppStore(adapters.keyValueStorage);
  const { store, persistor } = appStore;
  const accounts = createDeviceAccounts(adapters);
  const timing = { ...defaultSyncTiming, ...timingOverrides };
  // Signing in, signing out and a refusal by the server must not interleave.
  const enqueueTransition = createTaskQueue();
  const listeners = new Set();
  let session = null;

  const getServerUrl = () => store.getState().account.serverUrl ?? adapters.defaultServerUrl;

  function createPublicApi(serverUrl) {
    const onServerTime = (sample) => store.dispatch(serverTimeReceived(sample));
    return createApi({ serverUrl, clock: adapters.clock, onServerTime });
  }

  function setSession(nextSession) {
    session = nextSession;
    listeners.forEach((listener) => listener());
  }

  async function openUserSession(serverUrl, userId) {
    const storageId = await accounts.getStorageId(serverUrl, userId);
    const databaseName = accounts.getDatabaseName(storageId);
    const identity = { storageId, databaseName, serverUrl, userId };
    return openSession({ identity, adapters, appStore, timing, onSessionRefused });
  }

  async function endSession({ discardUnsent = false, message = null } = {}) {
    const { database, storageId, disconnect } = session;
    await disconnect();
    // Erasing comes first: after a crash here the user is still signed in and downloads again.
    await eraseSyncedData(database);
    await eraseSyncedFiles(session);

    setSession(null);
    store.dispatch(signedOut(message));
    await persistor.flush();
    await accounts.deleteToken(storageId);
    // Counted last, because a screen that closes with the session may still save its draft.
    const [{ totalCount }] = await Promise.all([database.read(countUnsentWork), database.close()]);
    if (discardUnsent || totalCount === 0) {
      await eraseAllFiles({ adapters, storageId });
      await adapters.sqlite.deleteDatabase(accounts.getDatabaseName(storageId));
    }
  }

  function onSessionRefused(api, error) {
    enqueueTransition(async () => {
      if (session?.api !== api) return;
      if (erasingErrorCodes.includes(error.code)) {
        await endSession({ message: error.message });
        return;
      }
      await session.disconnect();
      store.dispatch(sessionExpired());
    }).catch((transitionError) => console.error('Ending the session failed', transitionError));
  }

  async function startSession({ serverUrl, token, user }) {
    const isSameUser = session?.userId === user.id && session.serverUrl === serverUrl;
    if (session && !isSameUser) await endSession();

    const previousApi = session?.api;
    const nextSession = session ?? (await openUserSession(serverUrl, user.id));
    await nextSession.disconnect();
    await accounts.storeToken(nextSession.storageId, token);
    store.dispatch(signedIn({ serverUrl, user }));
    await persistor.flush();
    nextSession.connect(token);
    setSession(nextSession);
    // Otherwise the admin console lists the expired session as a second device.
    previousApi?.signOut().catch(() => {});
  }

  const { user, serverUrl } = store.getState().account;
  if (user) {
    session = await openUserSession(serverUrl, user.id);
    const token = await accounts.getToken(session.storageId);
    if (!token) store.dispatch(sessionExpired());
    session.connect(token);
  }

  return {
    store,
    getServerUrl,

    /** @returns {import('./openSession.js').Session | null} */
    getSession: () => session,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Rejects with an `ApiError` unless a Fieldstone server answers at `url`. */
    checkServer: (url) => createPublicApi(url).checkHealth(),

    requestCode: (email) => createPublicApi(getServerUrl()).requestCode(normalizeEmail(email)),

    async signIn({ email, code }) {
      const url = getServerUrl();
      const credentials = await createPublicApi(url).verifyCode({
        email: normalizeEmail(email),
        code,
        device: adapters.device.getInfo(),
      });
      await enqueueTransition(() => startSession({ ...credentials, serverUrl: url }));
    },

    sso: createSsoSignIn({
      adapters,
      getServerUrl,
      createPublicApi,
      signIn: (credentials) => enqueueTransition(() => startSession(credentials)),
    }),

    /** Erases local data. Unsent work waits for this user's next sign-in, unless discarded. */
    signOut({ discardUnsent = false } = {}) {
      return enqueueTransition(async () => {
        if (!session) return;
        const { api } = session;
        await endSession({ discardUnsent });
        // Signing out works offline: the token is deleted here and expires on the server.
        api.signOut().catch(() => {});
      });
    },

    /** Drains every queue and pulls. Resolves to false when that failed, and to true when signed out. */
    syncOnce: async () => !session || syncOnce(session, store),

    stop() {
      return enqueueTransition(async () => {
        await session?.disconnect();
        await session?.database.close();
        await persistor.flush();
      });
    },
  };
}
