import { screen, within } from '@testing-library/react-native';

import { createChatFixture } from '../../support/createChatFixture.js';
import { startServer } from '../../support/startServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { addChatSteps } from '../support/openChat.js';
import { openGrid } from '../support/openGrid.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a row and a message from airplane mode are pending, then sync once online', async () => {
  const fixture = await createChatFixture(server);
  const app = addChatSteps(await openGrid(server, fixture));
  app.setAirplaneMode(true);

  await app.pressButton('New row');
  await app.user.paste(await screen.findByLabelText('Site'), 'Quarry Lane yard');
  await app.pressButton('Save');

  const newRow = within(await screen.findByLabelText('Quarry Lane yard'));
  expect(newRow.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  expect(await fixture.owner.getRows(fixture.table)).toHaveLength(1);

  await app.press('tab', 'Chat');
  await app.sendMessage('Quarry Lane is done');

  expect(await screen.findByLabelText('Waiting to send')).toBeOnTheScreen();
  expect(await fixture.listBodies()).toEqual([]);

  app.setAirplaneMode(false);

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(await fixture.listBodies()).toEqual(['Quarry Lane is done']);
  await app.press('tab', 'Tables');
  await screen.findByLabelText('Quarry Lane yard');
  await waitUntil(() => screen.queryAllByLabelText('Waiting to sync').length === 0);
  expect(await fixture.owner.getRows(fixture.table)).toContainEqual(
    expect.objectContaining({ Site: 'Quarry Lane yard' }),
  );
});
