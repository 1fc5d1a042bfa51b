import { appState } from './appState.js';
import { camera } from './camera.js';
import { clipboard } from './clipboard.js';
import { clock } from './clock.js';
import { createId } from './createId.js';
import { createVerifier } from './createVerifier.js';
import { DatePicker } from './DatePicker.js';
import { defaultServerUrl } from './defaultServerUrl.js';
import { device } from './device.js';
import { fileExport } from './fileExport.js';
import { FileImage } from './FileImage.js';
import { filePicker } from './filePicker.js';
import { fileSystem } from './fileSystem.js';
import { fileTransfer } from './fileTransfer.js';
import { haptics } from './haptics.js';
import { imageEditor } from './imageEditor.js';
import { keyValueStorage } from './keyValueStorage.js';
import { locale } from './locale.js';
import { network } from './network.js';
import { secureStorage } from './secureStorage.js';
import { SignInWebView } from './SignInWebView.js';
import { sqlite } from './sqlite.js';
import { systemBrowser } from './systemBrowser.js';
import { systemSettings } from './systemSettings.js';

/** Everything that the app needs from the device. Each module documents its own contract. */
export const nativeAdapters = {
  appState,
  camera,
  clipboard,
  clock,
  createId,
  createVerifier,
  DatePicker,
  defaultServerUrl,
  device,
  fileExport,
  FileImage,
  filePicker,
  fileSystem,
  fileTransfer,
  haptics,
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
