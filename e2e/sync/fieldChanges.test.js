import { retryFailedChange } from '../../src/data/sync/failedChangeCommands.js';
import { updateField } from '../../src/data/tables/fieldCommands.js';
import { listFields } from '../../src/data/tables/tableQueries.js';
import { listIndexDifferences } from './support/listIndexDifferences.js';
import { queryDatabase } from './support/serverDatabase.js';
import { createChoice, setUpScenarios } from './support/setUpScenarios.js';

const createScenario = setUpScenarios();

const getNotes = (rows) => Object.fromEntries(rows.map((row) => [row.Name, row.Notes]));

async function changeField(device, { table, name, changes }) {
  const fields = await device.read(listFields, table.id);
  await device.run(updateField, { field: fields.find((field) => field.name === name), changes });
}

test('an edit of a deleted field fails and stays readable, and the rest of the save syncs', async () => {
  const { device, owner, table, row, workspaceId } = await createScenario();
  device.setOnline(false);
  await device.setValues(row, { Name: 'North quay', Notes: 'Gate 5' });
  await owner.push(workspaceId, [{ type: 'field.delete', id: table.fields[1].id }]);

  await device.reconnect();

  expect(await owner.getRows(table)).toMatchObject([{ Name: 'North quay' }]);
  expect(await device.listFailedChanges()).toMatchObject([
    { code: 'field_deleted', values: [{ field: { name: 'Notes' }, data: 'Gate 5' }] },
  ]);
});

describe.each([
  { type: 'number', options: {}, text: '12.5', converted: 12.5 },
  { type: 'list', options: { choices: [createChoice('Dry')] }, text: 'Dry', converted: 'dry' },
])('a text field that becomes a $type', ({ type, options, text, converted }) => {
  async function changeTypeWhileOffline() {
    const scenario = await createScenario();
    const { device, owner, table } = scenario;
    await owner.createRow(table, { Name: 'Stored', Notes: text });
    await device.synchronize();
    device.setOnline(false);
    await device.createRow({ Name: 'Queued', Notes: text });
    await device.createRow({ Name: 'Queued, other text', Notes: 'Ask Anna' });
    await owner.updateField(table, 'Notes', { type, options });
    await device.reconnect();
    return scenario;
  }

  test('converts a stored value', async () => {
    const { device } = await changeTypeWhileOffline();

    expect(getNotes(await device.getRows()).Stored).toBe(converted);
  });

  test('keeps a stored value that does not convert in the history', async () => {
    const { server, row } = await changeTypeWhileOffline();

    const sql = 'SELECT previous_data AS data FROM value_history WHERE row_id = $1';
    expect(await queryDatabase(server, sql, [row.id])).toEqual([{ data: 'Gate 4' }]);
  });

  test('keeps queued values readable in the failed list', async () => {
    const { device } = await changeTypeWhileOffline();

    expect(await device.listFailedChanges()).toMatchObject([
      { code: 'invalid_value', values: [{ field: { type: 'text' }, data: 'Ask Anna' }] },
      { code: 'invalid_value', values: [{ field: { type: 'text' }, data: text }] },
    ]);
  });

  test('converts a queued value on Retry, and keeps one that does not convert', async () => {
    const { device, owner, table } = await changeTypeWhileOffline();

    for (const { id } of await device.listFailedChanges()) {
      await device.run(retryFailedChange, { id });
    }
    await device.synchronize();

    expect(getNotes(await owner.getRows(table)).Queued).toBe(converted);
    expect(await device.listFailedChanges()).toMatchObject([{ values: [{ data: 'Ask Anna' }] }]);
  });
});

test('a choice that is renamed while a device is offline still matches its queued value', async () => {
  const { device, owner, table, row } = await createScenario();
  device.setOnline(false);
  await device.setValues(row, { Status: 'done' });
  const choices = [createChoice('Open'), { ...createChoice('Done'), label: 'Finished' }];
  await owner.updateField(table, 'Status', { options: { choices } });

  await device.reconnect();

  expect(await owner.getRows(table)).toMatchObject([{ Status: 'done' }]);
  expect(await device.listFailedChanges()).toEqual([]);
});

test('a refused type change shows the original values again', async () => {
  const { device, table, changeRole } = await createScenario({ role: 'owner' });
  device.setOnline(false);
  await changeField(device, { table, name: 'Notes', changes: { type: 'number', options: {} } });
  expect(await device.getRows()).toMatchObject([{ Notes: null }]);
  await changeRole('editor');

  await device.reconnect();

  expect(await device.getRows()).toMatchObject([{ Notes: 'Gate 4' }]);
});

test('the row index follows a choice that is added before a type change has synced', async () => {
  const { device, table } = await createScenario({ role: 'owner' });
  device.setOnline(false);
  const setChoices = (labels) => {
    const changes = { type: 'list', options: { choices: labels.map(createChoice) } };
    return changeField(device, { table, name: 'Notes', changes });
  };

  await setChoices(['Gate 1']);
  await setChoices(['Gate 1', 'Gate 4']);

  expect(await listIndexDifferences(device)).toEqual([]);
});
