import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../src/createApp.js';
import { blockScrollDuringCardDrag } from './standIns/blockScrollDuringCardDrag.js';
import { growTextAreas } from './standIns/growTextAreas.js';
import { previewAdapters } from './standIns/previewAdapters.js';

blockScrollDuringCardDrag();
growTextAreas();
registerRootComponent(createApp(previewAdapters));
