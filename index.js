import { registerRootComponent } from 'expo';

import { nativeAdapters } from './src/adapters/nativeAdapters.js';
import { createApp } from './src/createApp.js';

registerRootComponent(createApp(nativeAdapters));
