import { screen } from '@testing-library/react-native';

import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { startServer } from '../../support/startServer.js';
import { openGrid } from '../support/openGrid.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a row deleted on another device leaves the grid, the count and search', async () => {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, { Site: 'Quarry Lane yard' });
  const app = await openGrid(server, fixture, { size: 'phone' });

  await fixture.owner.deleteRow(fixture.row);

  await screen.findByText('1 row');
  expect(screen.queryByText('North depot')).toBeNull();
  expect(screen.getByText('Quarry Lane yard')).toBeOnTheScreen();
  await app.user.paste(screen.getByLabelText('Search rows'), 'North depot');
  expect(await screen.findByText('No matching rows')).toBeOnTheScreen();
});
