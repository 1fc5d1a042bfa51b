import { appState } from '../../src/adapters/appState.js';
import { clipboard } from '../../src/adapters/clipboard.js';
import { clock } from '../../src/adapters/clock.js';
import { createId } from '../../src/adapters/createId.js';
import { createVerifier } from '../../src/adapters/createVerifier.js';
import { defaultServerUrl } from '../../src/adapters/defaultServerUrl.js';
import { device } from '../../src/adapters/device.js';
import { keyValueStorage } from '../../src/adapters/keyValueStorage.js';
import { locale } from '../../src/adapters/locale.js';
import { sqlite } from '../../src/adapters/sqlite.js';
import { fileSystem, readBlob, writeBlob } from './browserFiles.js';
import { camera, systemSettings } from './camera.js';
import { createFetchTransfer } from './createFetchTransfer.js';
import { DatePicker } from './DatePicker.js';
import { fileExport } from './fileExport.js';
import { FileImage } from './FileImage.js';
import { filePicker } from './filePicker.js';
import { imageEditor } from './imageEditor.js';
import { network } from './network.js';
import { secureStorage } from './secureStorage.js';
import { SignInWebView, systemBrowser } from './signInPages.js';
import { silentHaptics } from './silentHaptics.js';

/** The real adapters whose libraries work in a browser, and stand-ins for the others. */
export const previewAdapters = {
  appState,
  camera,
  clipboard,
  clock,
  createId,
  createVerifier,
  DatePicker,
  // The browser tests set this key to give each device its own server address.
  defaultServerUrl: localStorage.getItem('preview.serverUrl') ?? defaultServerUrl,
  device,
  fileExport,
  FileImage,
  filePicker,
  fileSystem,
  fileTransfer: createFetchTransfer({ readBlob, writeBlob }),
  haptics: silentHaptics,
  imageEditor,
  keyValueStorage,
  locale,
  network,
  secureStorage,
  SignInWebView,
  sqlite,
  systemBrowser,
  systemSettings,
};
