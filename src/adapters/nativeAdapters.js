import { appState } from './appState.js';
import { clipboard } from './clipboard.js';
import { clock } from './clock.js';
import { createId } from './createId.js';
import { DatePicker } from './DatePicker.js';
import { defaultServerUrl } from './defaultServerUrl.js';
import { device } from './device.js';
import { haptics } from './haptics.js';
import { keyValueStorage } from './keyValueStorage.js';
import { locale } from './locale.js';
import { network } from './network.js';
import { secureStorage } from './secureStorage.js';
import { sqlite } from './sqlite.js';

/** Everything that the app needs from the device. Each module documents its own contract. */
export const nativeAdapters = {
  appState,
  clipboard,
  clock,
  createId,
  DatePicker,
  defaultServerUrl,
  device,
  haptics,
  keyValueStorage,
  locale,
  network,
  secureStorage,
  sqlite,
};
