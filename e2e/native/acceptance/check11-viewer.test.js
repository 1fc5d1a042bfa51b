import { screen } from '@testing-library/react-native';

import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { startServer } from '../../support/startServer.js';
import { openGrid } from '../support/openGrid.js';

const writeControls =
  /^(New row|New table|Select rows|Table designer|Save|Delete row|Duplicate row|Row actions)$/;

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a viewer has no add, edit or delete controls', async () => {
  const app = await openGrid(server, await createVisitsFixture(server, { role: 'viewer' }));

  await app.pressButton('Meter reading of North depot');

  await screen.findByRole('heading', { name: 'North depot' });
  expect(screen.queryAllByLabelText(writeControls)).toHaveLength(0);
  expect(screen.queryByDisplayValue('120')).toBeNull();
});

test('the server refuses a change that an editor made before becoming a viewer', async () => {
  const fixture = await createVisitsFixture(server);
  const app = await openGrid(server, fixture);
  app.setAirplaneMode(true);
  await app.pressButton('Safe to enter of North depot');
  await screen.findByLabelText('Waiting to sync');
  await fixture.setMemberRole('viewer');

  app.setAirplaneMode(false);

  expect(await screen.findByLabelText('Not synced')).toBeOnTheScreen();
  expect(await fixture.getServerRow()).toMatchObject({ 'Safe to enter': null });
});
