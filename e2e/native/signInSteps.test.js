import { screen } from '@testing-library/react-native';

import { createApiUser, createEmail } from '../support/createApiUser.js';
import { expireSessions } from '../support/expireSessions.js';
import { receiveCode } from '../support/inbox.js';
import { signInLabels } from '../support/signInLabels.js';
import { startServer } from '../support/startServer.js';
import { nativeDevice } from './support/nativeDevice.js';
import { renderApp } from './support/renderApp.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function pressButton(app, name) {
  await app.user.press(await screen.findByRole('button', { name }));
}

async function requestCode(app, { email }) {
  await app.user.paste(await screen.findByLabelText(signInLabels.email), email);
  return receiveCode(server, email, () => pressButton(app, signInLabels.sendCode));
}

async function renderSignedInApp() {
  const user = await createApiUser(server);
  const app = await renderApp(server);
  await app.signIn(user);
  await screen.findByText('Up to date');
  return { app, user };
}

test('Paste code finds the code in copied text', async () => {
  const app = await renderApp(server);
  const code = await requestCode(app, await createApiUser(server));
  nativeDevice.clipboardText = `Your code is ${code}.`;

  await pressButton(app, 'Paste code');

  expect(await screen.findByRole('heading', { name: 'Workspaces' })).toBeOnTheScreen();
});

test('Retry sends the same code again once the server is reachable', async () => {
  const app = await renderApp(server);
  const code = await requestCode(app, await createApiUser(server));
  const codeInput = await screen.findByLabelText(signInLabels.code);
  app.setServerReachable(false);
  await app.user.paste(codeInput, code);
  await screen.findByText(/Can’t reach the server/);

  app.setServerReachable(true);
  await pressButton(app, 'Retry');

  expect(await screen.findByRole('heading', { name: 'Workspaces' })).toBeOnTheScreen();
});

test('a new user gives their name before the workspace list opens', async () => {
  const app = await renderApp(server);
  await app.signIn({ email: createEmail() });

  await app.user.paste(await screen.findByLabelText('Your name'), 'Noor Aziz');
  await pressButton(app, 'Continue');

  expect(await screen.findByText(/^Good \w+, Noor$/)).toBeOnTheScreen();
});

test('signing in again after the session expired resumes sync', async () => {
  const { app, user } = await renderSignedInApp();
  await expireSessions(server, user);
  await app.restart();

  await pressButton(app, 'Sign in again');
  const code = await receiveCode(server, user.email, () => pressButton(app, signInLabels.sendCode));
  await app.user.paste(await screen.findByLabelText(signInLabels.code), code);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('declining an invitation for another address keeps the user signed in', async () => {
  const { app } = await renderSignedInApp();

  app.openUrl(`fieldstone://join?server=${app.serverUrl}&email=other@example.com`);
  await pressButton(app, 'Stay signed in');

  expect(await screen.findByRole('heading', { name: 'Workspaces' })).toBeOnTheScreen();
});

test('accepting an invitation for another address opens sign-in with that address', async () => {
  const { app } = await renderSignedInApp();

  app.openUrl(`fieldstone://join?server=${app.serverUrl}&email=other@example.com`);
  await pressButton(app, 'Sign out and continue');

  expect(await screen.findByLabelText(signInLabels.email)).toHaveDisplayValue('other@example.com');
});
