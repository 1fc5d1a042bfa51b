import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { nativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { keyValueStorage } from './keyValueStorage.js';
import { secureStorage } from './secureStorage.js';

describe.each([
  ['keyValueStorage', keyValueStorage],
  ['secureStorage', secureStorage],
])('%s', (_name, storage) => {
  test('returns a stored item', async () => {
    await storage.setItem('stored', 'value');

    expect(await storage.getItem('stored')).toBe('value');
  });

  test('returns null for a removed item', async () => {
    await storage.setItem('removed', 'value');

    await storage.removeItem('removed');

    expect(await storage.getItem('removed')).toBeNull();
  });
});

test('secureStorage binds an item to this device', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(nativeDevice.secureItems.get('token').options).toEqual({
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('secureStorage rejects a key with a colon', async () => {
  await expect(secureStorage.setItem('token:a', 'secret')).rejects.toThrow('Invalid key');
});
