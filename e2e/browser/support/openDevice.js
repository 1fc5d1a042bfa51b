import { receiveCode } from '../../support/inbox.js';
import { signInLabels } from '../../support/signInLabels.js';
import { startProxy } from '../../support/startProxy.js';
import { windowSizes } from '../../support/windowSizes.js';

/** Runs in the page before the app. Playwright's offline mode would also cut off the bundle. */
function configurePage(serverUrl) {
  if (location.origin === 'null' || window !== window.top) return;
  localStorage.setItem('preview.serverUrl', serverUrl);
  Object.defineProperty(navigator, 'onLine', {
    get: () => localStorage.getItem('test.airplaneMode') !== 'true',
  });
}

function setPageAirplaneMode(isEnabled) {
  localStorage.setItem('test.airplaneMode', String(isEnabled));
  window.dispatchEvent(new Event(isEnabled ? 'offline' : 'online'));
}

/** Chromium logs every refused or failed request, including those that the app handles. */
function isApiRequestLog(message, serverUrl) {
  const text = message.text();
  return (
    (text.startsWith('Failed to load resource') && message.location().url.startsWith(serverUrl)) ||
    text.startsWith(`WebSocket connection to 'ws://${new URL(serverUrl).host}/`)
  );
}

function collectErrors(page, serverUrl) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isApiRequestLog(message, serverUrl)) {
      errors.push(message.text());
    }
  });
  return errors;
}

/**
 * Opens the preview as one device: its own browser context, and its own proxy to `server`.
 * Options other than those below go to Playwright's `newContext`.
 *
 * @param {'landscape' | 'portrait' | 'phone'} [options.size]
 * @param {string} [options.path] The route to open.
 */
export async function openDevice(browser, server, options = {}) {
  const { size = 'landscape', path = '/', ...contextOptions } = options;
  const proxy = await startProxy(server);
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: windowSizes[size],
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  await context.addInitScript(configurePage, proxy.url);
  // When PREVIEW_URL is a Metro server, saving a source file must not reload the page.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  const page = await context.newPage();
  const errors = collectErrors(page, proxy.url);
  await page.goto(path);

  return {
    page,
    errors,
    serverUrl: proxy.url,

    /** Cuts or restores the connection to the server while the device still reports a network. */
    setServerReachable: proxy.setReachable,

    /** The mode survives `page.reload()`. */
    async setAirplaneMode(isEnabled) {
      proxy.setReachable(!isEnabled);
      await page.evaluate(setPageAirplaneMode, isEnabled);
    },

    /** Signs in through the screens and resolves when the code screen has closed. */
    async signIn({ email }) {
      await page.getByLabel(signInLabels.email, { exact: true }).fill(email);
      const code = await receiveCode(server, email, () =>
        page.getByRole('button', { name: signInLabels.sendCode }).click(),
      );
      const codeInput = page.getByLabel(signInLabels.code, { exact: true });
      await codeInput.fill(code);
      await codeInput.waitFor({ state: 'hidden' });
    },

    async close() {
      await context.close();
      await proxy.stop();
    },
  };
}
