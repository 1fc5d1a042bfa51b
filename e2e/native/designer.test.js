import { screen } from '@testing-library/react-native';

import { createApiUser } from '../support/createApiUser.js';
import { startServer } from '../support/startServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { renderApp } from './support/renderApp.js';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

/** Opens the designer on a tablet. It shows the editor of "Reading", a text field with two values. */
async function openDesigner() {
  const owner = await createApiUser(server);
  const workspace = await owner.createWorkspace();
  const table = await owner.createTable(workspace, {
    fields: [{ name: 'Reading' }, { name: 'Site' }],
  });
  await owner.createRow(table, { Reading: '12.5' });
  await owner.createRow(table, { Reading: 'broken' });

  const app = await renderApp(server);
  const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));
  await app.signIn(owner);
  await pressButton(/^Site visits,/);
  await pressButton('Table designer');
  await screen.findByText('Filled in 2 of 2 rows');

  async function enterName(name) {
    await app.user.paste(screen.getByLabelText('Field name'), name);
  }
  return { app, owner, table, pressButton, enterName };
}

test('a type change is previewed and then converts the values', async () => {
  const { app, owner, table, pressButton } = await openDesigner();

  await app.user.press(screen.getByRole('radio', { name: 'Number' }));
  await pressButton('Save field');
  await screen.findByText('1 value won’t convert');
  await pressButton('Convert and save');

  const listReadings = async () => (await owner.getRows(table)).map((row) => row.Reading).sort();
  await waitUntil(async () => (await listReadings()).includes(12.5));
  expect(await listReadings()).toEqual([12.5, null]);
});

test('leaving the designer asks about unsaved edits', async () => {
  const { pressButton, enterName } = await openDesigner();
  await enterName('Meter');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Field name')).toHaveDisplayValue('Meter');
});

test('unsaved edits survive a change to a narrow window', async () => {
  const { app, enterName } = await openDesigner();
  await enterName('Meter');

  app.setWindowSize('phone');

  expect(await screen.findByLabelText('Field name')).toHaveDisplayValue('Meter');
});

test('a remote change is announced and does not replace the input', async () => {
  const { owner, table, enterName } = await openDesigner();
  await enterName('Meter');

  await owner.updateField(table, 'Reading', {
    options: { multiline: true },
    revisionId: crypto.randomUUID(),
  });

  await screen.findByText('This field was just changed elsewhere');
  expect(screen.getByLabelText('Field name')).toHaveDisplayValue('Meter');
});

test('the name of another field is refused', async () => {
  const { enterName } = await openDesigner();

  await enterName('site');

  expect(await screen.findByText('This table already has a field “Site”')).toBeOnTheScreen();
});
