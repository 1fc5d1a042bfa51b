import { deleteRows } from '../../src/data/rows/rowCommands.js';
import {
  discardFailedChange,
  retryFailedChange,
} from '../../src/data/sync/failedChangeCommands.js';
import { updateField } from '../../src/data/tables/fieldCommands.js';
import { listFields } from '../../src/data/tables/tableQueries.js';
import { createValueItems } from '../support/createApiUser.js';
import { waitUntil } from '../support/waitUntil.js';
import { createChoice, initialValues, setUpScenarios } from './support/setUpScenarios.js';

const createScenario = setUpScenarios();

async function retryOnlyFailedChange(device, parameters) {
  const [{ id }] = await device.listFailedChanges();
  await device.run(retryFailedChange, { id, ...parameters });
  await device.synchronize();
}

async function createValueConflict() {
  const scenario = await createScenario();
  const { device, addDevice, owner, row } = scenario;
  device.setOnline(false);
  await device.setValues(row, { Notes: 'Earlier' });
  const ownerDevice = await addDevice(owner);
  await ownerDevice.setValues(row, { Notes: 'Later' });
  await ownerDevice.synchronize();
  await device.reconnect();
  return scenario;
}

describe('a value that lost a conflict', () => {
  test('is listed beside the current value', async () => {
    const { device } = await createValueConflict();

    expect(await device.listFailedChanges()).toMatchObject([
      { code: 'conflict', values: [{ data: 'Earlier', current: { data: 'Later' } }] },
    ]);
  });

  test('has no current value until the winning one has been pulled', async () => {
    const { device, owner, row } = await createScenario();
    device.setOnline(false);
    await device.setValues(row, { Notes: 'Earlier' });
    const later = new Date(Date.now() + 60_000).toISOString();
    await owner.push(row.table.workspaceId, createValueItems(row, { Notes: 'Later' }, later));
    device.intercept('/sync/pull', () => null);

    device.setOnline(true);
    await waitUntil(async () => (await device.listFailedChanges()).length === 1);

    expect(await device.listFailedChanges()).toMatchObject([
      { code: 'conflict', values: [{ data: 'Earlier', current: null }] },
    ]);
  });

  test('wins after Retry', async () => {
    const { device, owner, table } = await createValueConflict();

    await retryOnlyFailedChange(device);

    expect(await owner.getRows(table)).toMatchObject([{ Notes: 'Earlier' }]);
    expect(await device.listFailedChanges()).toEqual([]);
  });

  test('leaves the server’s value after Discard', async () => {
    const { device } = await createValueConflict();
    const [{ id }] = await device.listFailedChanges();

    await device.run(discardFailedChange, { id });

    expect(await device.getRows()).toMatchObject([{ Notes: 'Later' }]);
    expect(await device.listFailedChanges()).toEqual([]);
  });
});

describe('a refused row with later edits', () => {
  async function createRefusedRow() {
    const scenario = await createScenario();
    const { device, changeRole } = scenario;
    device.setOnline(false);
    await changeRole('viewer');
    const row = await device.createRow({ Name: 'North quay', Notes: 'First' });
    await device.setValues(row, { Notes: 'Second' });
    device.interceptOnce('/sync/push', async (request, forward) => {
      await device.setValues(row, { Status: 'done' });
      return forward(request);
    });
    await device.reconnect();
    return scenario;
  }

  test('is one failed change, including an edit made during the push', async () => {
    const { device } = await createRefusedRow();

    expect(await device.listFailedChanges()).toMatchObject([
      { code: 'forbidden', recordName: 'North quay', contents: { rowCount: 1, valueCount: 4 } },
    ]);
  });

  test('is retried together', async () => {
    const { device, owner, table, changeRole } = await createRefusedRow();
    await changeRole('editor');

    await retryOnlyFailedChange(device);

    expect(await owner.getRows(table)).toEqual([
      initialValues,
      { Name: 'North quay', Notes: 'Second', Status: 'done' },
    ]);
  });

  test('is discarded together', async () => {
    const { device } = await createRefusedRow();
    const [{ id }] = await device.listFailedChanges();

    await device.run(discardFailedChange, { id });

    expect(await device.listFailedChanges()).toEqual([]);
    expect(await device.getRows()).toEqual([initialValues]);
  });
});

describe('an edit of a row that was deleted elsewhere', () => {
  async function editDeletedRow() {
    const scenario = await createScenario();
    scenario.device.setOnline(false);
    await scenario.device.setValues(scenario.row, { Notes: 'Gate 5' });
    await scenario.owner.deleteRow(scenario.row);
    await scenario.device.reconnect();
    return scenario;
  }

  test('fails and offers to restore the row', async () => {
    const { device, row } = await editDeletedRow();

    expect(await device.listFailedChanges()).toMatchObject([
      { reason: 'Row was deleted elsewhere', restoreItems: [{ type: 'row.restore', id: row.id }] },
    ]);
  });

  test('offers to restore the row before the deletion is pulled', async () => {
    const { device, owner, row } = await createScenario();
    device.intercept('/sync/pull', () => null);
    await owner.deleteRow(row);

    await device.setValues(row, { Notes: 'Gate 5' });

    await waitUntil(async () => (await device.listFailedChanges()).length > 0);
    expect(await device.listFailedChanges()).toMatchObject([
      { restoreItems: [{ type: 'row.restore', id: row.id }] },
    ]);
  });

  test('does not offer to restore a row that was restored since', async () => {
    const { device, owner, row, workspaceId } = await editDeletedRow();

    await owner.push(workspaceId, [{ type: 'row.restore', id: row.id }]);
    await device.synchronize();

    expect(await device.listFailedChanges()).toMatchObject([{ restoreItems: [] }]);
  });

  test('applies after Retry with restore', async () => {
    const { device, owner, table } = await editDeletedRow();

    await retryOnlyFailedChange(device, { restoreDeleted: true });

    expect(await owner.getRows(table)).toEqual([{ ...initialValues, Notes: 'Gate 5' }]);
  });
});

test('a refused deletion shows the row again', async () => {
  const { device, row, workspaceId, changeRole } = await createScenario();
  device.setOnline(false);
  await device.run(deleteRows, { workspaceId, rowIds: [row.id] });
  await changeRole('viewer');

  await device.reconnect();

  expect(await device.getRows()).toEqual([initialValues]);
});

test('Retry is refused for an erased workspace, and the change stays readable', async () => {
  const { device, row, removeMember } = await createScenario();
  device.setOnline(false);
  await device.setValues(row, { Status: 'done' });
  await removeMember();
  await device.reconnect();

  await expect(retryOnlyFailedChange(device)).rejects.toThrow('no longer have access');

  expect(await device.listFailedChanges()).toMatchObject([
    {
      workspaceName: 'Site visits',
      tableName: 'Visits',
      values: [{ field: { name: 'Status' }, data: 'done' }],
    },
  ]);
});

describe('two owners who add a choice at the same time', () => {
  const getStatusField = async (device, table) => (await device.read(listFields, table.id))[2];
  const getLabels = (field) => field.options.choices.map((choice) => choice.label);

  async function addChoice(device, table, label) {
    const field = await getStatusField(device, table);
    const options = { choices: [...field.options.choices, createChoice(label)] };
    await device.run(updateField, { field, changes: { options } });
  }

  async function createStructureConflict() {
    const scenario = await createScenario({ role: 'owner' });
    const { device, addDevice, owner, table } = scenario;
    device.setOnline(false);
    await addChoice(device, table, 'Blocked');
    const otherDevice = await addDevice(owner);
    await addChoice(otherDevice, table, 'Invoiced');
    await otherDevice.synchronize();
    await device.reconnect();
    return scenario;
  }

  test('keep the first change, and the second fails', async () => {
    const { device, table } = await createStructureConflict();

    expect(getLabels(await getStatusField(device, table))).toEqual(['Open', 'Done', 'Invoiced']);
    expect(await device.listFailedChanges()).toMatchObject([{ code: 'conflict' }]);
  });

  test('keep both choices after Retry', async () => {
    const { device, table } = await createStructureConflict();

    await retryOnlyFailedChange(device);

    const labels = getLabels(await getStatusField(device, table));
    expect(labels).toEqual(['Open', 'Done', 'Blocked', 'Invoiced']);
    expect(await device.listFailedChanges()).toEqual([]);
  });
});
