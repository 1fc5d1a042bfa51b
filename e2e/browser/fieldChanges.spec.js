import pg from 'pg';

import { createApiUser } from '../support/createApiUser.js';
import {
  chooseAction,
  createChoices,
  createOwnedTable,
  getButton,
  listServerRecords,
  openDesigner,
} from './support/designer.js';
import { expect, test } from './support/fixtures.js';
import { signInAndSync } from './support/sharedTable.js';

const statusTable = {
  fields: [
    {
      name: 'Status',
      type: 'list',
      options: { choices: createChoices(['Open', 'Stuck', 'Done']) },
    },
  ],
  rows: [{ Status: 'stuck' }, { Status: 'stuck' }, { Status: 'done' }],
};

function pollValues({ owner, table }, fieldName) {
  return expect.poll(async () => (await owner.getRows(table)).map((row) => row[fieldName]).sort());
}

async function listReplacedValues(server, field) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  const { rows } = await client
    .query('SELECT previous_data FROM value_history WHERE field_id = $1', [field.id])
    .finally(() => client.end());
  return rows.map((row) => row.previous_data).sort();
}

async function removeStuckChoice(device, fixture) {
  await openDesigner(device, fixture, 'Status');
  await chooseAction(device.page, 'choice Stuck', 'Remove choice');
  await getButton(device.page, 'Save field').click();
  await expect(device.page.getByRole('dialog').getByText('is in 2 rows')).toBeVisible();
}

test('a type change reaches a second device and keeps the originals', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const fixture = await createOwnedTable(server, {
    fields: [{ name: 'Site' }, { name: 'Reading' }],
    rows: [
      { Site: 'North depot', Reading: '12,5' },
      { Site: 'Quarry Lane', Reading: 'meter broken' },
    ],
  });
  const editor = await createApiUser(server);
  await fixture.owner.addMember(fixture.workspace, editor, 'editor');
  const colleague = await openDevice();
  await signInAndSync(colleague, editor);
  await colleague.page.getByRole('button', { name: /^Site visits,/ }).click();
  await expect(colleague.page.getByText('meter broken')).toBeVisible();
  const device = await openDevice();
  const { page } = device;
  await openDesigner(device, fixture, 'Reading');

  await page.getByRole('radio', { name: 'Number' }).click();
  await getButton(page, 'Save field').click();
  const review = page.getByRole('dialog', { name: 'Convert “Reading”?' });
  await expect(review).toContainText(/1 value will convert.*12,5.*12\.5/);
  await expect(review).toContainText(/1 value won’t convert.*meter broken/);
  await getButton(page, 'Convert and save').click();

  await expect(colleague.page.getByText('12.5', { exact: true }).first()).toBeVisible();
  await expect(colleague.page.getByText('meter broken')).toBeHidden();
  await expect(getButton(colleague.page, 'Quarry Lane')).toBeVisible();
  expect(await listReplacedValues(server, fixture.table.fields[1])).toEqual([
    '12,5',
    'meter broken',
  ]);
});

test('text becomes a list with choices made from its values', async ({ server, openDevice }) => {
  const fixture = await createOwnedTable(server, {
    fields: [{ name: 'Status' }],
    rows: [{ Status: 'Done' }, { Status: 'Open' }, { Status: 'open ' }],
  });
  const device = await openDevice();
  const { page } = device;
  await openDesigner(device, fixture, 'Status');

  await page.getByRole('radio', { name: 'List' }).click();
  await getButton(page, 'Add 2 choices').click();
  await getButton(page, 'Save field').click();
  await expect(page.getByText('3 values will convert')).toBeVisible();
  await getButton(page, 'Convert and save').click();

  const listFields = () => listServerRecords(fixture.owner, fixture.workspace.id, 'fields');
  await expect.poll(listFields).toMatchObject([{ type: 'list' }]);
  const [open, done] = (await listFields())[0].options.choices;
  await pollValues(fixture, 'Status').toEqual([open.id, open.id, done.id].sort());
});

test('the rows of a removed choice move to another one', async ({ server, openDevice }) => {
  const fixture = await createOwnedTable(server, statusTable);
  const device = await openDevice();
  await removeStuckChoice(device, fixture);

  await device.page.getByRole('combobox', { name: 'Move Stuck to' }).click();
  await device.page.getByRole('radio', { name: 'Open' }).click();
  await getButton(device.page, 'Remove and save').click();

  await pollValues(fixture, 'Status').toEqual(['done', 'open', 'open']);
});

test('the rows of a removed choice are cleared on request', async ({ server, openDevice }) => {
  const fixture = await createOwnedTable(server, statusTable);
  const device = await openDevice({ size: 'phone' });
  await removeStuckChoice(device, fixture);

  await device.page.getByRole('radio', { name: 'Clear it' }).click();
  await getButton(device.page, 'Remove and save').click();

  await pollValues(fixture, 'Status').toEqual(['done', null, null]);
});

test('a choice removed offline is replaced in rows that the device has not pulled', async ({
  server,
  openDevice,
}) => {
  const fixture = await createOwnedTable(server, { ...statusTable, rows: [{ Status: 'done' }] });
  const device = await openDevice();
  await openDesigner(device, fixture, 'Status');
  await device.setAirplaneMode(true);
  await fixture.owner.createRow(fixture.table, { Status: 'stuck' });

  await chooseAction(device.page, 'choice Stuck', 'Remove choice');
  await getButton(device.page, 'Save field').click();
  await device.page.getByRole('combobox', { name: 'Move Stuck to' }).click();
  await device.page.getByRole('radio', { name: 'Open' }).click();
  await getButton(device.page, 'Remove and save').click();
  await device.setAirplaneMode(false);

  await pollValues(fixture, 'Status').toEqual(['done', 'open']);
});

test('a used choice is not removed without an answer', async ({ server, openDevice }) => {
  const fixture = await createOwnedTable(server, statusTable);
  const device = await openDevice();
  await removeStuckChoice(device, fixture);

  await getButton(device.page, 'Remove and save').click();

  await expect(device.page.getByRole('alert')).toHaveText('Pick the choice that replaces it');
});
