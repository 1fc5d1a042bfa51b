function validateKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key must match /^[\\w.-]+$/, got "${key}"`);
  return key;
}

/** Wraps an unencrypted `storage` so that it rejects the keys that expo-secure-store rejects. */
export function createSecureStorage(storage) {
  return {
    getItem: async (key) => storage.getItem(validateKey(key)),
    setItem: async (key, value) => storage.setItem(validateKey(key), value),
    removeItem: async (key) => storage.removeItem(validateKey(key)),
  };
}
