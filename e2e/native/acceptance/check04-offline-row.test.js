import { screen, within } from '@testing-library/react-native';

import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { startServer } from '../../support/startServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { openGrid } from '../support/openGrid.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a row added in airplane mode is pending, and syncs once the device is online', async () => {
  const fixture = await createVisitsFixture(server);
  const app = await openGrid(server, fixture);
  app.setAirplaneMode(true);

  await app.pressButton('New row');
  await app.user.paste(await screen.findByLabelText('Site'), 'Quarry Lane yard');
  await app.pressButton('Save');

  const newRow = within(await screen.findByLabelText('Quarry Lane yard'));
  expect(newRow.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  expect(await fixture.owner.getRows(fixture.table)).toHaveLength(1);

  app.setAirplaneMode(false);

  await waitUntil(() => screen.queryAllByLabelText('Waiting to sync').length === 0);
  expect(await fixture.owner.getRows(fixture.table)).toContainEqual(
    expect.objectContaining({ Site: 'Quarry Lane yard' }),
  );
});
