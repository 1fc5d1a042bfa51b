import { registerRootComponent } from 'expo';

import { backgroundTask } from './src/adapters/backgroundTask.js';
import { nativeAdapters } from './src/adapters/nativeAdapters.js';
import { createApp } from './src/createApp.js';
import { syncInBackground } from './src/data/runtime/syncInBackground.js';

backgroundTask
  .schedule(() => syncInBackground(nativeAdapters))
  .catch((error) => console.error('Scheduling background sync failed', error));

registerRootComponent(createApp(nativeAdapters));
