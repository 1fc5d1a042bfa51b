import { screen } from '@testing-library/react-native';

import { createOrganizationFixture } from '../support/createOrganizationFixture.js';
import { httpClient } from '../support/httpClient.js';
import { startServer } from '../support/startServer.js';
import { renderApp } from './support/renderApp.js';
import { findButton } from './support/rowForm.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a row that an API key adds appears live, with the key’s label as its author', async () => {
  const { admin, member, workspace } = await createOrganizationFixture(server);
  const { key } = await admin.request('POST', '/admin/keys', { label: 'Nightly import' });
  const options = { headers: { Authorization: `Bearer ${key}` } };
  const tablesUrl = `${server.url}/v1/workspaces/${workspace.id}/tables`;
  const [table] = (await httpClient.get(tablesUrl, options)).data.tables;
  const app = await renderApp(server);
  await app.signIn(member);
  await screen.findByText(/You added “North depot”/);

  const rows = [{ values: { Site: 'Harbor yard' } }];
  await httpClient.post(`${tablesUrl}/${table.id}/rows`, { rows }, options);

  await screen.findByText(/Nightly import added “Harbor yard”/);
  await app.user.press(await findButton(/^Site visits,/));
  await app.user.press(await findButton('Harbor yard'));
  expect(await screen.findByText(/Added by Nightly import/)).toBeOnTheScreen();
});
