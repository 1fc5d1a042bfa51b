import { createNodeAdapters } from '../../../dev/node/createNodeAdapters.js';

/**
 * Returns Node adapters for one run of the app. After `kill` no storage call has an effect or
 * returns, and open transactions are rolled back, as when the system ends the process.
 */
export function createKillableAdapters(options) {
  const adapters = createNodeAdapters(options);
  let remainingCallCount = Infinity;
  let isKilled = false;

  function kill() {
    isKilled = true;
    adapters.sqlite.closeAll();
  }

  function guardMethods(target) {
    const guardMethod =
      (method) =>
      (...parameters) => {
        remainingCallCount -= 1;
        if (remainingCallCount < 0) kill();
        return isKilled ? new Promise(() => {}) : method(...parameters);
      };
    return Object.fromEntries(
      Object.entries(target).map(([name, method]) => [name, guardMethod(method)]),
    );
  }

  return {
    adapters: {
      ...adapters,
      fileSystem: guardMethods(adapters.fileSystem),
      fileTransfer: guardMethods(adapters.fileTransfer),
      keyValueStorage: guardMethods(adapters.keyValueStorage),
      secureStorage: guardMethods(adapters.secureStorage),
      sqlite: guardMethods({
        openDatabase: async (name) => guardMethods(await adapters.sqlite.openDatabase(name)),
        deleteDatabase: adapters.sqlite.deleteDatabase,
      }),
    },
    kill,
    isKilled: () => isKilled,
    killAfterStorageCalls(callCount) {
      remainingCallCount = callCount;
    },
  };
}
