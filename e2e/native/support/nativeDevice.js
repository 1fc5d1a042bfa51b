import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

function createInitialState() {
  return {
    cameraPhoto: null,
    clipboardText: '',
    databaseDirectory: null,
    deniedPermissions: [],
    documentDirectoryName: 'documents',
    exportedFiles: [],
    hapticEvents: [],
    isConnected: true,
    launchUrl: null,
    locale: { languageTag: 'en-US', decimalSeparator: '.' },
    calendar: { timeZone: 'UTC', uses24hourClock: false },
    openedUrls: [],
    permissionRequests: [],
    /** The `{ name, mime, bytes }` of the files that the user chooses in the next picker. */
    pickedFiles: [],
    scheduledTasks: new Map(),
    secureItems: new Map(),
    sqliteConnections: new Map(),
    /** For each navigation that a WebView asked about, whether the app let it load. */
    webViewDecisions: [],
  };
}

/** The state behind the mocked native modules. Tests read it and assign to it. */
export const nativeDevice = createInitialState();

export function getDatabaseDirectory() {
  nativeDevice.databaseDirectory ??= mkdtempSync(path.join(tmpdir(), 'fieldstone-device-'));
  return nativeDevice.databaseDirectory;
}

export function getDeviceDirectory(name) {
  const directory = path.join(getDatabaseDirectory(), name);
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Closes every database and rolls back open transactions, as a killed process does. */
export function closeDatabases() {
  for (const connection of nativeDevice.sqliteConnections.values()) connection.close();
  nativeDevice.sqliteConnections.clear();
}

/** Returns the device to the state of a new installation. */
export function resetNativeDevice() {
  closeDatabases();
  if (nativeDevice.databaseDirectory) rmSync(nativeDevice.databaseDirectory, { recursive: true });
  Object.assign(nativeDevice, createInitialState());
}
