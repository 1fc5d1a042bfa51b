/**
 * Each pair of server and user has a random storage id that names its database and its token, so
 * one user's outbox can never be opened with another user's session or sent to another server.
 */
export function createDeviceAccounts({ keyValueStorage, secureStorage, createId }) {
  const getTokenKey = (storageId) => `token.${storageId}`;

  return {
    async getStorageId(serverUrl, userId) {
      const key = `storageId:${JSON.stringify([serverUrl, userId])}`;
      const storedId = await keyValueStorage.getItem(key);
      if (storedId) return storedId;
      const storageId = createId();
      await keyValueStorage.setItem(key, storageId);
      return storageId;
    },
    getDatabaseName: (storageId) => `${storageId}.db`,
    getToken: (storageId) => secureStorage.getItem(getTokenKey(storageId)),
    storeToken: (storageId, token) => secureStorage.setItem(getTokenKey(storageId), token),
    deleteToken: (storageId) => secureStorage.removeItem(getTokenKey(storageId)),
  };
}
