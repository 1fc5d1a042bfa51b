import { screen, within } from '@testing-library/react-native';

import { createChatFixture } from '../../support/createChatFixture.js';
import { startServer } from '../../support/startServer.js';
import { findInput, openChat } from '../support/openChat.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a member mentioned by initials gets a notification that opens the message', async () => {
  const fixture = await createChatFixture(server);
  const app = await openChat(server, fixture);

  await app.user.type(await findInput(), 'Sign off @mr');
  await app.press('menuitem', 'Mention Marco Rossi');
  expect(await findInput()).toHaveDisplayValue('Sign off @Marco Rossi ');
  await app.press('button', 'Send');
  await screen.findByLabelText('Sent');

  await app.press('button', 'Back');
  await app.press('tab', 'Account');
  await app.press('button', 'Sign out');
  const dialog = within(await screen.findByLabelText('Sign out?'));
  await app.user.press(dialog.getByRole('button', { name: 'Sign out' }));
  await app.signIn(fixture.owner);
  await app.press('tab', 'Notifications');
  await app.press('button', /^Unread, Anna Weber mentioned you/);

  expect(await screen.findByTestId('mention')).toHaveTextContent('@Marco Rossi');
});
