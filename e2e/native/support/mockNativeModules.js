// Jest setup file. It replaces native modules only: the libraries' JavaScript runs unchanged.
import 'react-native-gesture-handler/jestSetup.js';

import { installExpoModules } from './installExpoModules.js';
import { installReactNativeModules } from './installReactNativeModules.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// expo-sqlite would otherwise connect its inspector to Metro.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {}, sendMessage() {} }),
}));

// The test renderer has no layout. FlashList's own jestSetup.js mocks this module too, but also
// replaces FlashList with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => {
    const { width, height } = require('react-native').Dimensions.get('window');
    return { x: 0, y: 0, width, height };
  };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ ...measureWindow(), height: 48 }),
  };
});

installExpoModules();
installReactNativeModules();
