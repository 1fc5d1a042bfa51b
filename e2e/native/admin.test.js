import { screen } from '@testing-library/react-native';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createOrganizationFixture } from '../support/createOrganizationFixture.js';
import { startServer } from '../support/startServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { nativeDevice } from './support/nativeDevice.js';
import { createKeyOnScreen, openAdminConsole } from './support/openAdminConsole.js';
import { renderApp } from './support/renderApp.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a member has no Admin tab', async () => {
  const { member } = await createOrganizationFixture(server);
  const app = await renderApp(server);

  await app.signIn(member);

  await screen.findByRole('tab', { name: 'Sync' });
  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
});

test('explains why the only admin cannot be deactivated', async () => {
  const { admin } = await createOrganizationFixture(server);
  const app = await openAdminConsole(server, admin, 'Users', { size: 'phone' });

  await app.press('switch', 'Anna Weber is active');
  await app.pressButton('Deactivate');

  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
});

test('closes the console when the admin role is removed elsewhere', async () => {
  const { admin, member } = await createOrganizationFixture(server);
  await admin.request('PATCH', `/admin/users/${member.id}`, { isAdmin: true });
  const app = await openAdminConsole(server, member, 'Users');
  await screen.findByText(admin.email);

  await admin.request('PATCH', `/admin/users/${member.id}`, { isAdmin: false });
  app.setAppState('background');
  app.setAppState('active');

  await screen.findByRole('heading', { name: 'You’re no longer an admin' });
  expect(screen.queryByText(admin.email)).toBeNull();
});

test('transfers a workspace that the overview flags as having no owner', async () => {
  const { admin, member, workspace } = await createOrganizationFixture(server);
  await admin.request('PATCH', `/admin/users/${member.id}`, { isActive: false });
  const app = await openAdminConsole(server, admin, 'Overview');

  await app.press('link', '1 workspace needs an owner');
  await app.pressButton(/^Site visits, Marco Rossi/);
  await app.pressButton('Transfer ownership');
  await app.pressButton('Anna Weber');
  await app.pressButton('Transfer');

  await screen.findByText('Anna Weber now owns Site visits');
  expect(await admin.request('GET', `/admin/workspaces/${workspace.id}`)).toMatchObject({
    owners: [{ id: admin.id }],
  });
});

test('asks before closing a new key that was not copied', async () => {
  const { admin } = await createOrganizationFixture(server);
  const app = await openAdminConsole(server, admin, 'API keys');
  await createKeyOnScreen(app, 'Finance export');

  await app.pressButton('Close');
  await app.pressButton('Go back');

  expect(await screen.findByText(/^fsk_[\w-]{20,}$/)).toBeOnTheScreen();
});

test('loads a list by itself when the connection returns', async () => {
  const { admin, member } = await createOrganizationFixture(server);
  const app = await openAdminConsole(server, admin, 'Overview');
  app.setAirplaneMode(true);
  await app.openSection('Users');
  await screen.findByRole('heading', { name: 'You’re offline' });

  app.setAirplaneMode(false);

  expect(await screen.findByText(member.email)).toBeOnTheScreen();
});

test('deletes an exported audit log at sign-out', async () => {
  const { admin } = await createOrganizationFixture(server);
  const app = await openAdminConsole(server, admin, 'Audit log');
  await screen.findByRole('heading', { name: 'Today' });
  await app.pressButton('Export CSV');
  await waitUntil(() => nativeDevice.exportedFiles.length === 1);
  const path = fileURLToPath(nativeDevice.exportedFiles[0].uri);
  expect(existsSync(path)).toBe(true);

  await app.press('tab', 'Account');
  await app.pressButton('Sign out');
  await app.pressButton('Sign out');

  await screen.findByRole('button', { name: 'Send me a code' });
  expect(existsSync(path)).toBe(false);
});
