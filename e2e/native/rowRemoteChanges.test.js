import { screen } from '@testing-library/react-native';

import { startServer } from '../support/startServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { nativeDevice } from './support/nativeDevice.js';
import { findButton, openVisitRow, queryButton } from './support/rowForm.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

/** Opens the row with the unsaved note "Drain cleared". */
async function openEditedRow() {
  const visits = await openVisitRow(server);
  await visits.enterText('Notes', 'Drain cleared');
  return visits;
}

/** Opens the row with the note of a reading of 300 that lost to the owner's 450. */
async function openLostConflict() {
  const visits = await openVisitRow(server);
  visits.app.setAirplaneMode(true);
  await visits.enterText('Meter reading', '300');
  await visits.saveForm();
  await visits.owner.setValues(visits.row, { 'Meter reading': 450 });
  visits.app.setAirplaneMode(false);
  await visits.pressButton('Not synced: Meter reading');
  await screen.findByText('Marco Rossi changed this after you');
  return visits;
}

test('a remote change updates an untouched field and leaves the edited one', async () => {
  const { owner, row } = await openEditedRow();

  await owner.setValues(row, { 'Meter reading': 450, Notes: 'Flooded' });

  expect(await screen.findByDisplayValue('450')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Drain cleared');
  expect(screen.getByText(/Changed elsewhere to “Flooded”/)).toBeOnTheScreen();
});

test('an unedited row that is deleted elsewhere says so', async () => {
  const { owner, row } = await openVisitRow(server);

  await owner.deleteRow(row);

  expect(await screen.findByText('This row was deleted')).toBeOnTheScreen();
});

test('an edited row that is deleted elsewhere can be restored with the edit', async () => {
  const { owner, row, getServerRow, pressButton } = await openEditedRow();
  await owner.deleteRow(row);

  await pressButton('Restore and save');

  expect(await waitUntil(getServerRow)).toMatchObject({ Site: 'North depot' });
  await waitUntil(async () => (await getServerRow()).Notes === 'Drain cleared');
});

test('input for a field that is deleted elsewhere can be copied', async () => {
  const { owner, table, pressButton } = await openEditedRow();
  const notesField = table.fields.find((field) => field.name === 'Notes');
  await owner.push(table.workspaceId, [{ type: 'field.delete', id: notesField.id }]);

  await pressButton('Copy');

  await screen.findByText('Copied');
  expect(nativeDevice.clipboardText).toBe('Drain cleared');
});

test('input that a field’s new type cannot hold stays readable', async () => {
  const { owner, table } = await openEditedRow();

  await owner.updateField(table, 'Notes', { type: 'number', options: {} });

  expect(await screen.findByText('Some input no longer fits')).toBeOnTheScreen();
  expect(screen.getByText('Drain cleared')).toBeOnTheScreen();
});

test('an editor who becomes a viewer keeps the input readable and cannot save', async () => {
  const { setMemberRole } = await openEditedRow();

  await setMemberRole('viewer');

  expect(await screen.findByText('You can no longer edit rows')).toBeOnTheScreen();
  expect(screen.getByText('Drain cleared')).toBeOnTheScreen();
  expect(queryButton('Save')).toBeNull();
});

test('Retry on a failed value sends the user’s value again', async () => {
  const { getServerRow, pressButton } = await openLostConflict();

  await pressButton('Retry');

  await waitUntil(async () => (await getServerRow())['Meter reading'] === 300);
  expect(await screen.findByDisplayValue('300')).toBeOnTheScreen();
});

test('Discard on a failed value keeps the current value', async () => {
  const { app, pressButton } = await openLostConflict();

  await pressButton('Discard');
  await screen.findByText('Discard your change?');
  await app.user.press(await findButton('Discard'));

  await waitUntil(() => queryButton('Not synced: Meter reading') === null);
  expect(await screen.findByDisplayValue('450')).toBeOnTheScreen();
});
