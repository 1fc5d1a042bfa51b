import { randomFillSync } from 'node:crypto';
import path from 'node:path';

import { createIdGenerator } from '../../src/adapters/createIdGenerator.js';
import { createSecureStorage } from '../standIns/createSecureStorage.js';
import { silentHaptics } from '../standIns/silentHaptics.js';
import { createFileStorage } from './createFileStorage.js';
import { createNodeFiles } from './createNodeFiles.js';
import { createNodeSqlite } from './createNodeSqlite.js';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createNetwork(isInitiallyConnected) {
  const emitter = createEmitter();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listener(isConnected);
      return unsubscribe;
    },
    /** Changes only what the device reports. A proxy makes the server unreachable. */
    setConnected(value) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

function createAppState() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setActive: emit };
}

function createClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    /** Makes the clock run `milliseconds` ahead of the real time, or behind when negative. */
    setOffset(milliseconds) {
      offsetMs = milliseconds;
    },
  };
}

function createClipboard() {
  let storedText = '';
  return {
    getText: async () => storedText,
    async setText(text) {
      storedText = text;
    },
  };
}

/**
 * Returns headless adapters for tests and benchmarks. Everything stored is in `directory`, so a
 * second call with the same directory is a restart of the same device.
 *
 * Controls beyond the adapter contract: `network.setConnected`, `appState.setActive`,
 * `clock.setOffset` and `sqlite.closeAll`. `platform` selects how SQLite binds whole numbers.
 */
export function createNodeAdapters({
  directory,
  documentDirectory = path.join(directory, 'documents'),
  serverUrl = '',
  platform = 'android',
  isConnected = true,
}) {
  return {
    ...createNodeFiles(documentDirectory),
    appState: createAppState(),
    clipboard: createClipboard(),
    clock: createClock(),
    createId: createIdGenerator(randomFillSync),
    defaultServerUrl: serverUrl,
    device: { getInfo: () => ({ model: 'Headless device', platform, appVersion: '0.0.0' }) },
    haptics: silentHaptics,
    keyValueStorage: createFileStorage(path.join(directory, 'key-value')),
    locale: {
      getLocale: () => ({
        languageTag: 'en-US',
        decimalSeparator: '.',
        timeZone: 'UTC',
        uses24HourClock: false,
        weekStartsOn: 1,
      }),
    },
    network: createNetwork(isConnected),
    secureStorage: createSecureStorage(createFileStorage(path.join(directory, 'secure'))),
    sqlite: createNodeSqlite({ directory: path.join(directory, 'sqlite'), platform }),
  };
}
