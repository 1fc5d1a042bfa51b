import { screen } from '@testing-library/react-native';

import {
  createOrganizationFixture,
  listWorkspacesWithKey,
} from '../../support/createOrganizationFixture.js';
import { startServer } from '../../support/startServer.js';
import { nativeDevice } from '../support/nativeDevice.js';
import { createKeyOnScreen, openAdminConsole } from '../support/openAdminConsole.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a revoked API key is refused, and the audit log shows it', async () => {
  const { admin } = await createOrganizationFixture(server);
  const app = await openAdminConsole(server, admin, 'API keys');
  await createKeyOnScreen(app, 'Finance export');
  await app.pressButton('Copy');
  await app.pressButton('Done');
  const key = nativeDevice.clipboardText;
  expect((await listWorkspacesWithKey(server, key)).status).toBe(200);

  await app.pressButton('Revoke Finance export');
  await app.pressButton('Revoke key');
  await screen.findByText('Key revoked');

  expect((await listWorkspacesWithKey(server, key)).status).toBe(401);
  await app.openSection('Audit log');
  expect(await screen.findByText(/^Anna Weber revoked the API key “Finance/)).toBeOnTheScreen();
  expect(screen.getByText(/“Finance export” was used .*after it was revoked/)).toBeOnTheScreen();
});
