import { screen } from '@testing-library/react-native';

import { createApiUser } from '../support/createApiUser.js';
import { startServer } from '../support/startServer.js';
import { renderApp } from './support/renderApp.js';

let server;
let owner;

beforeAll(async () => {
  server = await startServer();
  owner = await createApiUser(server);
  await owner.createWorkspace({ name: 'Site visits' });
});
afterAll(() => server.stop());

test('signing in with the mailed code shows the user’s workspaces', async () => {
  const app = await renderApp(server);

  await app.signIn(owner);

  expect(await screen.findByText('Site visits')).toBeOnTheScreen();
});

test('a stored session opens local data in airplane mode', async () => {
  const app = await renderApp(server, { size: 'phone' });
  await app.signIn(owner);
  await screen.findByText('Site visits');

  app.setAirplaneMode(true);
  await app.restart();

  expect(await screen.findByText('Site visits')).toBeOnTheScreen();
});

test('an invitation link that launches the app names the inviting server', async () => {
  await renderApp(server, { launchUrl: 'fieldstone://join?server=https://app.northwind.example' });

  expect(await screen.findByText('app.northwind.example')).toBeOnTheScreen();
});
