import { act, screen } from '@testing-library/react-native';
import axios from 'axios';

import { completeLogin } from '../../server/dev/identityProvider/completeLogin.js';
import { people } from '../../server/dev/seed/people.js';
import { createApiUser } from '../support/createApiUser.js';
import { expireSessions } from '../support/expireSessions.js';
import { signInLabels } from '../support/signInLabels.js';
import { startServer } from '../support/startServer.js';
import { nativeDevice } from './support/nativeDevice.js';
import { renderApp } from './support/renderApp.js';

const { email } = people.marco;
let server;

beforeAll(async () => {
  server = await startServer({ seed: true });
});
afterAll(() => server.stop());

const findWebView = () => screen.findByTestId('sign-in-web-view');
const findButton = (name) => screen.findByRole('button', { name });

async function startSso(address = email) {
  const app = await renderApp(server, { size: 'phone' });
  await app.user.paste(await screen.findByLabelText(signInLabels.email), address);
  await app.user.press(await findButton(signInLabels.sso));
  return app;
}

/** Signs in at the provider, and returns the link on the server's return page. */
async function getAppUrl(providerUrl, decision = 'allow') {
  const { data } = await axios.get(await completeLogin(providerUrl, { email, decision }));
  return /href="(fieldstone:[^"]+)"/.exec(data)[1];
}

async function emitWebViewEvent(name, nativeEvent) {
  const { props } = await findWebView();
  act(() => props[name]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }));
}

async function getWebViewAppUrl(decision) {
  return getAppUrl((await findWebView()).props.newSource.uri, decision);
}

async function finishInWebView(decision) {
  const url = await getWebViewAppUrl(decision);
  await emitWebViewEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 });
}

async function finishInBrowser(app, decision) {
  await app.user.press(await findButton('Open in browser'));
  await screen.findByText('Finish in your browser');
  return getAppUrl(nativeDevice.openedUrls[0], decision);
}

test('signing in at the provider in the WebView shows the workspaces', async () => {
  await startSso();

  await finishInWebView();

  expect(await screen.findByText('Site visits')).toBeOnTheScreen();
  expect(nativeDevice.webViewDecisions).toEqual([false]);
});

test('the return link counts also when the WebView tried to load it', async () => {
  await startSso();

  await emitWebViewEvent('onLoadingError', { url: await getWebViewAppUrl(), code: -10 });

  expect(await screen.findByText('Site visits')).toBeOnTheScreen();
});

test('a refusal shows the provider’s message, and Retry starts again', async () => {
  const app = await startSso();

  await finishInWebView('deny');
  await screen.findByText(/^Your account is not assigned to Fieldstone/);
  await app.user.press(await findButton('Retry'));
  await finishInWebView();

  expect(await screen.findByText('Site visits')).toBeOnTheScreen();
});

test('Retry after a lost connection signs in without the provider', async () => {
  const app = await startSso();
  await findWebView();
  app.setServerReachable(false);
  await finishInWebView();
  await screen.findByText(/^Can’t reach the server/);

  app.setServerReachable(true);
  await app.user.press(await findButton('Retry'));

  expect(await screen.findByText('Site visits')).toBeOnTheScreen();
});

test('a provider page that does not load offers the browser', async () => {
  await startSso();

  await emitWebViewEvent('onLoadingError', { url: server.url, code: -6 });

  expect(await screen.findByText(/sign-in page couldn’t be loaded/)).toBeOnTheScreen();
  expect(await findButton('Open in browser')).toBeOnTheScreen();
});

test('the system browser’s link finishes the sign-in', async () => {
  const app = await startSso();

  app.openUrl(await finishInBrowser(app));

  expect(await screen.findByText('Site visits')).toBeOnTheScreen();
});

test('the link finishes the sign-in after the app was killed', async () => {
  const app = await startSso();

  await app.restart({ launchUrl: await finishInBrowser(app) });

  expect(await screen.findByText('Site visits')).toBeOnTheScreen();
});

test('going back after a refusal in the browser returns to the address', async () => {
  const app = await startSso();
  app.openUrl(await finishInBrowser(app, 'deny'));
  await screen.findByText(/^Your account is not assigned to Fieldstone/);

  await app.user.press(await findButton('Back to sign-in'));

  expect(await screen.findByLabelText(signInLabels.email)).toHaveDisplayValue(email);
});

test('single sign-on renews an expired session', async () => {
  const app = await startSso();
  await finishInWebView();
  await screen.findByText('Site visits');
  await expireSessions(server, await createApiUser(server, { email }));
  await app.restart();

  await app.user.press(await findButton('Sign in again'));
  await app.user.press(await findButton(signInLabels.sso));
  await finishInWebView();

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a link for a sign-in that this device did not start is refused', async () => {
  await renderApp(server, { launchUrl: 'fieldstone://sso?code=foreign' });

  expect(await screen.findByText(/was started on another device/)).toBeOnTheScreen();
});

test('an address without a provider is told to use a code', async () => {
  await startSso(people.maria.email);

  expect(await screen.findByText(/^Single sign-on is not set up/)).toBeOnTheScreen();
});
