import { screen } from '@testing-library/react-native';

import { startServer } from '../../support/startServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { openVisitsTable } from '../support/rowForm.js';

let server;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('an empty required field blocks Save and is highlighted', async () => {
  const { owner, table, pressButton, enterText, saveForm } = await openVisitsTable(server);
  await pressButton('New row');
  await enterText('Notes', 'Gate was locked');

  await pressButton('Save');

  expect(await screen.findByText('This field is required')).toBeOnTheScreen();
  expect(screen.getByLabelText('Site')).toHaveProp('aria-invalid', true);

  // The blocked save must not have queued a row ahead of this one.
  await enterText('Site', 'Hilltop reservoir');
  await saveForm();
  const getSites = async () => (await owner.getRows(table)).map((row) => row.Site).sort();
  await waitUntil(async () => (await getSites()).includes('Hilltop reservoir'));
  expect(await getSites()).toEqual(['Hilltop reservoir', 'North depot']);
});
