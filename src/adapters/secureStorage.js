import * as SecureStore from 'expo-secure-store';

// Readable while the device is locked, so that a running sync continues, and never restored from a
// backup to another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Short strings in the Keychain or Keystore. A key must match /^[\w.-]+$/. */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
