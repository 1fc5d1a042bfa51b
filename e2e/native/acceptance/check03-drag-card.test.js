import { screen } from '@testing-library/react-native';

import { createVisitsFixture } from '../../support/createVisitsFixture.js';
import { startServer } from '../../support/startServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
  dragCard,
  findCardIn,
  getColumnPoint,
  measureBoard,
  openBoard,
} from '../support/openBoard.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a card dragged from Open to Done has the status Done after reopening', async () => {
  const fixture = await createVisitsFixture(server);
  const app = await openBoard(server, fixture);

  await dragCard('North depot', getColumnPoint('Done'));

  await waitUntil(async () => (await fixture.getServerRow()).Status === 'done');
  await app.restart();
  await app.pressButton(new RegExp(`^${fixture.workspace.name},`));
  await measureBoard();
  await app.user.press(await findCardIn('Done', 'North depot'));
  expect(await screen.findByRole('combobox', { name: 'Status' })).toHaveTextContent(/Done/);
});
