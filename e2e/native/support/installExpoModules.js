import { createHash, randomFillSync } from 'node:crypto';

import appConfig from '../../../app.json';
import { createBackgroundModules } from './createBackgroundModules.js';
import { createFileSystemModule } from './createFileSystemModule.js';
import { createMediaModules } from './createMediaModules.js';
import { createSqliteModule } from './createSqliteModule.js';
import { NativeCameraView } from './NativeCameraView.js';
import { nativeDevice } from './nativeDevice.js';

function createSecureStoreModule() {
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getValueWithKeyAsync: async (key) => nativeDevice.secureItems.get(key)?.value ?? null,
    async setValueWithKeyAsync(value, key, options) {
      nativeDevice.secureItems.set(key, { value, options });
    },
    async deleteValueWithKeyAsync(key) {
      nativeDevice.secureItems.delete(key);
    },
  };
}

function createExpoModules() {
  return {
    ...createBackgroundModules(),
    ...createMediaModules(),
    ExpoClipboard: {
      getStringAsync: async () => nativeDevice.clipboardText,
      async setStringAsync(text) {
        nativeDevice.clipboardText = text;
        return true;
      },
    },
    ExpoCrypto: {
      getRandomValues: randomFillSync,
      digestStringAsync: async (algorithm, text, { encoding }) =>
        createHash(algorithm).update(text).digest(encoding),
    },
    ExpoDevice: { modelName: 'Test tablet' },
    ExpoHaptics: {
      impactAsync: async (style) => void nativeDevice.hapticEvents.push(style),
      notificationAsync: async (type) => void nativeDevice.hapticEvents.push(type),
    },
    ExpoLinking: { getLinkingURL: () => nativeDevice.launchUrl },
    ExpoLocalization: {
      getLocales: () => [nativeDevice.locale],
      getCalendars: () => [nativeDevice.calendar],
    },
    ExponentConstants: { manifest: appConfig.expo, executionEnvironment: 'bare' },
    ExpoSecureStore: createSecureStoreModule(),
    ExpoSQLite: createSqliteModule(),
    FileSystem: createFileSystemModule(),
  };
}

/** Replaces jest-expo's empty mocks of these modules with ones backed by `nativeDevice`. */
export function installExpoModules() {
  const core = jest.requireMock('expo-modules-core');
  const modules = Object.fromEntries(
    Object.entries(createExpoModules()).map(([name, members]) => [
      name,
      Object.defineProperties(new core.NativeModule(), Object.getOwnPropertyDescriptors(members)),
    ]),
  );
  for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const loadDefaultMock = core[loaderName];
    core[loaderName] = (name) => modules[name] ?? loadDefaultMock(name);
  }
  const loadDefaultView = core.requireNativeViewManager;
  core.requireNativeViewManager = (name, ...parameters) =>
    name === 'ExpoCamera' ? NativeCameraView : loadDefaultView(name, ...parameters);
}
