import { screen, within } from '@testing-library/react-native';

import { createMentionFixture } from '../support/createMentionFixture.js';
import { startServer } from '../support/startServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { renderApp } from './support/renderApp.js';
import { findButton, queryButton } from './support/rowForm.js';

let server;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

async function openNotifications(options) {
  const fixture = await createMentionFixture(server);
  const app = await renderApp(server, options);
  await app.signIn(fixture.member);
  await app.user.press(await screen.findByRole('tab', { name: 'Notifications' }));
  await findButton(/^Unread, Marco Rossi added you to Site visits/);
  return { ...fixture, app };
}

test('a mention in a comment opens the row at that comment and becomes read', async () => {
  const { app, row, mentionMember, listUnreadKinds } = await openNotifications({ size: 'phone' });
  await mentionMember('the drain is blocked', row);

  await app.user.press(await findButton(/^Unread, Marco Rossi mentioned you on North depot/));

  const comment = await screen.findByTestId('linked-comment');
  expect(within(comment).getByText('@Anna Weber the drain is blocked')).toBeOnTheScreen();
  await waitUntil(async () => (await listUnreadKinds()).length === 1);
  expect(await listUnreadKinds()).toEqual(['invite']);
});

test('"Mark all read" works offline and syncs later', async () => {
  const { app, mentionMember, listUnreadKinds } = await openNotifications();
  await mentionMember('call me');
  await findButton(/^Unread, Marco Rossi mentioned you in Site visits/);
  app.setAirplaneMode(true);

  await app.user.press(await findButton('Mark all read'));
  await waitUntil(() => queryButton('Mark all read') === null);
  await findButton(/^Marco Rossi mentioned you in Site visits/);
  expect(await listUnreadKinds()).toEqual(['mention', 'invite']);

  app.setAirplaneMode(false);
  await waitUntil(async () => (await listUnreadKinds()).length === 0);
});
