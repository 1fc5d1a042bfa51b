import { screen, within } from '@testing-library/react-native';

import { startServer } from '../../support/startServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { openVisitRow } from '../support/rowForm.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('of three changed values only the rejected number fails', async () => {
  const { app, owner, table, getServerRow, pressButton, enterText, saveForm } =
    await openVisitRow(server);
  const form = within(screen.getByTestId('row-detail'));
  app.setAirplaneMode(true);
  await owner.updateField(table, 'Meter reading', { options: { max: 500 } });
  await enterText('Meter reading', '900');
  await enterText('Notes', 'Meter replaced');
  await app.user.press(form.getByRole('switch', { name: 'Safe to enter' }));
  await saveForm();
  expect(form.getAllByLabelText('Waiting to sync')).toHaveLength(3);

  app.setAirplaneMode(false);

  await pressButton('Not synced: Meter reading');
  expect(await form.findByText('Must be at most 500')).toBeOnTheScreen();
  await waitUntil(() => form.queryAllByLabelText('Waiting to sync').length === 0);
  expect(form.getAllByRole('button', { name: /^Not synced/ })).toHaveLength(1);
  expect(await getServerRow()).toMatchObject({
    'Meter reading': 120,
    Notes: 'Meter replaced',
    'Safe to enter': true,
  });
});
