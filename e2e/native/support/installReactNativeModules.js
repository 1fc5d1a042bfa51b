import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Linking,
  NativeModules,
  View,
} from 'react-native';

import { nativeDevice } from './nativeDevice.js';

// jest-expo defines its own mocks as getters, which ignore assignment.
function defineNativeModule(name, nativeModule) {
  Object.defineProperty(NativeModules, name, { configurable: true, value: nativeModule });
}

function getNetworkState() {
  const { isConnected } = nativeDevice;
  return { type: isConnected ? 'wifi' : 'none', isConnected, details: null };
}

/** Makes NetInfo's native module report a connection change. */
export function emitConnectionChange(isConnected) {
  nativeDevice.isConnected = isConnected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState());
}

/** Makes AppState report 'active', 'inactive' or 'background'. */
export function emitAppStateChange(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('appStateDidChange', state);
}

/** Delivers a link to the running app. */
export function emitUrl(url) {
  DeviceEventEmitter.emit('url', { url });
}

export function installReactNativeModules() {
  defineNativeModule('RNCNetInfo', {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => getNetworkState(),
  });
  defineNativeModule('RNDocumentViewer', {
    async viewDocument(uri, _permissions, mimeType) {
      nativeDevice.exportedFiles.push({ target: 'viewer', uri, mimeType });
    },
  });
  defineNativeModule('RNCWebViewModule', {
    shouldStartLoadWithLockIdentifier: (shouldStart) =>
      nativeDevice.webViewDecisions.push(shouldStart),
  });
  // Android's dialogs. A test sets their results with `open.mockResolvedValueOnce`.
  for (const name of [
    'RNCDatePicker',
    'RNCTimePicker',
    'RNCMaterialDatePicker',
    'RNCMaterialTimePicker',
  ]) {
    defineNativeModule(name, { open: jest.fn(), dismiss: jest.fn(async () => true) });
  }

  // The test renderer has no layout, and the dropdown opens only after it has measured its anchor.
  View.prototype.measureInWindow = (callback) => callback(0, 0, Dimensions.get('window').width, 48);

  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener(type === 'change' ? 'appStateDidChange' : type, listener);
  Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);
  Linking.openURL = async (url) => void nativeDevice.openedUrls.push(url);
  Linking.getInitialURL = async () => nativeDevice.launchUrl;
}
