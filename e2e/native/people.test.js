import { screen, within } from '@testing-library/react-native';

import { createApiUser, createEmail } from '../support/createApiUser.js';
import { startServer } from '../support/startServer.js';
import { renderApp } from './support/renderApp.js';

let server;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

async function signInAsOwner() {
  const owner = await createApiUser(server);
  await owner.createWorkspace();
  const app = await renderApp(server, { size: 'phone' });
  await app.signIn(owner);
  await screen.findByText('Up to date');
  return app;
}

test('invites an address from Members', async () => {
  const { user } = await signInAsOwner();
  const email = createEmail();
  await user.press(await screen.findByRole('button', { name: /^Site visits,/ }));
  await user.press(await screen.findByRole('tab', { name: 'Members' }));

  await user.press(await screen.findByRole('button', { name: 'Invite' }));
  await user.paste(await screen.findByLabelText('E-mail addresses'), email);
  await user.press(screen.getByRole('button', { name: 'Send invitation' }));

  expect(await screen.findByText('1 person invited')).toBeOnTheScreen();
});

test('shows a lost connection in Sync status', async () => {
  const { user, setAirplaneMode } = await signInAsOwner();
  await user.press(screen.getByRole('tab', { name: 'Sync' }));
  await screen.findByText('Everything is synced');

  setAirplaneMode(true);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('signs out from Account while offline', async () => {
  const { user, setAirplaneMode } = await signInAsOwner();
  setAirplaneMode(true);
  await user.press(screen.getByRole('tab', { name: 'Account' }));

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  const dialog = within(await screen.findByLabelText('Sign out?'));
  await user.press(dialog.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});
