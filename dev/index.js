import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../src/createApp.js';
import { growTextAreas } from './standIns/growTextAreas.js';
import { previewAdapters } from './standIns/previewAdapters.js';

growTextAreas();
registerRootComponent(createApp(previewAdapters));
