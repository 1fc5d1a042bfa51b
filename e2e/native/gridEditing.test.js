import { screen } from '@testing-library/react-native';

import { createVisitsFixture } from '../support/createVisitsFixture.js';
import { startServer } from '../support/startServer.js';
import { openGrid } from './support/openGrid.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function typeInCell(text) {
  const fixture = await createVisitsFixture(server);
  const app = await openGrid(server, fixture);
  await app.pressButton('Meter reading of North depot');
  await app.user.paste(await screen.findByLabelText('Meter reading'), text);
  return { app, fixture };
}

test('text typed in a cell is restored in Row detail after a restart', async () => {
  const { app } = await typeInCell('999');

  await app.restart();
  await app.pressButton(/^Site visits,/);
  await app.pressButton('North depot');

  expect(await screen.findByDisplayValue('999')).toBeOnTheScreen();
});

test('text typed in a cell stays when the window becomes narrow', async () => {
  const { app } = await typeInCell('12,.');

  app.setWindowSize('phone');

  await screen.findByLabelText('Table options', { includeHiddenElements: true });
  expect(screen.getByDisplayValue('12,.')).toBeOnTheScreen();
});

test('text typed in a cell stays, with the reason, when the user may no longer edit', async () => {
  const { app, fixture } = await typeInCell('999');
  await fixture.setMemberRole('viewer');
  await screen.findByText('View only', { includeHiddenElements: true });

  await app.pressButton('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('999')).toBeOnTheScreen();
});
