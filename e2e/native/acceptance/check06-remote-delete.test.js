import { screen } from '@testing-library/react-native';

import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { startServer } from '../../support/startServer.js';
import { measureBoard } from '../support/openBoard.js';
import { openGrid } from '../support/openGrid.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a row deleted on another device leaves the grid, the cards and search', async () => {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, { Site: 'Quarry Lane yard' });
  const app = await openGrid(server, fixture);

  await fixture.owner.deleteRow(fixture.row);

  await screen.findByText('1 row');
  expect(screen.queryByText('North depot')).toBeNull();
  expect(screen.getByText('Quarry Lane yard')).toBeOnTheScreen();
  await app.user.press(screen.getByRole('radio', { name: 'Cards' }));
  await measureBoard();
  await screen.findByText('Quarry Lane yard');
  expect(screen.queryByText('North depot')).toBeNull();
  await app.user.paste(screen.getByLabelText('Search rows'), 'North depot');
  expect(await screen.findByText('No matching rows')).toBeOnTheScreen();
});
