import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../src/createApp.js';
import { previewAdapters } from './standIns/previewAdapters.js';

registerRootComponent(createApp(previewAdapters));
