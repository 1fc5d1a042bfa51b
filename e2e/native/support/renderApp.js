import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions } from 'react-native';

import { nativeAdapters } from '../../../src/adapters/nativeAdapters.js';
import { createApp } from '../../../src/createApp.js';
import { receiveCode } from '../../support/inbox.js';
import { signInLabels } from '../../support/signInLabels.js';
import { startProxy } from '../../support/startProxy.js';
import { waitUntil } from '../../support/waitUntil.js';
import { windowSizes } from '../../support/windowSizes.js';
import { emitAppStateChange, emitConnectionChange, emitUrl } from './installReactNativeModules.js';
import { nativeDevice, resetNativeDevice } from './nativeDevice.js';

jest.mock('../../../src/routeContext.js', () => require('./routeContext.js'));

configure({ asyncUtilTimeout: 30_000 });

let runningApp = null;
let consoleError;

beforeEach(() => {
  // Sync updates the tree whenever the server answers, which no act() scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(async () => {
  await runningApp?.stop();
  runningApp = null;
  resetNativeDevice();
  emitConnectionChange(true);
  await AsyncStorage.clear();

  const errorMessages = consoleError.mock.calls.map((parameters) => format(...parameters));
  consoleError.mockRestore();
  expect(errorMessages).toEqual([]);
});

function setWindowSize(size, fontScale = 1) {
  const metrics = { ...windowSizes[size], scale: 2, fontScale };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/**
 * Renders the app with the production adapters, connected to `server` through a proxy. There is
 * one device per test; other devices are API users. The test fails on any console.error.
 *
 * @param {'landscape' | 'portrait' | 'phone'} [options.size]
 * @param {string} [options.launchUrl] The link that opens the app.
 */
export async function renderApp(server, { size = 'landscape', launchUrl = null } = {}) {
  const proxy = await startProxy(server);
  const App = createApp({ ...nativeAdapters, defaultServerUrl: proxy.url });
  const user = userEvent.setup();
  nativeDevice.launchUrl = launchUrl;
  setWindowSize(size);
  let view = render(<App />);

  async function closeApp() {
    view.unmount();
    await waitUntil(() => nativeDevice.sqliteConnections.size === 0);
  }

  runningApp = {
    async stop() {
      await closeApp().finally(proxy.stop);
    },
  };

  return {
    user,
    serverUrl: proxy.url,
    setWindowSize,
    setAppState: (state) => act(() => emitAppStateChange(state)),
    openUrl: (url) => act(() => emitUrl(url)),

    /** Cuts or restores the connection to the server while the device still reports a network. */
    setServerReachable: proxy.setReachable,

    setAirplaneMode(isEnabled) {
      proxy.setReachable(!isEnabled);
      act(() => emitConnectionChange(!isEnabled));
    },

    /** Starts the app again on the same stored data, optionally opened by `launchUrl`. */
    async restart(options = {}) {
      await closeApp();
      nativeDevice.launchUrl = options.launchUrl ?? null;
      view = render(<App />);
    },

    /** Signs in through the screens and resolves when the code screen has closed. */
    async signIn({ email }) {
      await user.paste(await screen.findByLabelText(signInLabels.email), email);
      const code = await receiveCode(server, email, () =>
        user.press(screen.getByRole('button', { name: signInLabels.sendCode })),
      );
      await user.paste(await screen.findByLabelText(signInLabels.code), code);
      await waitUntil(() => screen.queryByLabelText(signInLabels.code) === null);
    },
  };
}
