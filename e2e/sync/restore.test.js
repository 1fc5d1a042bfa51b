import { deleteRows } from '../../src/data/rows/rowCommands.js';
import { retryFailedChange } from '../../src/data/sync/failedChangeCommands.js';
import { createTable } from '../../src/data/tables/tableCommands.js';
import { createWorkspace } from '../../src/data/workspaces/workspaceCommands.js';
import { waitUntil } from '../support/waitUntil.js';
import { createBackup } from './support/serverDatabase.js';
import { initialValues, setUpScenarios } from './support/setUpScenarios.js';

const createScenario = setUpScenarios();

/** Restores the server to its state before `makeChanges`, whose changes had synced. */
async function loseChanges(makeChanges, options) {
  const scenario = await createScenario(options);
  const { server, device } = scenario;
  await waitUntil(() => device.runtime.getSession().socket.connected && device.isIdle());
  const restoreBackup = await createBackup(server);
  await makeChanges(scenario);
  await waitUntil(device.isIdle);
  device.setOnline(false);
  await restoreBackup();
  await device.reconnect();
  return scenario;
}

async function retryAll(device) {
  for (const { id } of (await device.listFailedChanges()).reverse()) {
    await device.run(retryFailedChange, { id });
  }
  await device.synchronize();
}

test('after a restore the device shows the server’s data', async () => {
  const { device } = await loseChanges(async ({ owner, table, row, device }) => {
    await owner.setValues(row, { Notes: 'Gate 5' });
    await owner.createRow(table, { Name: 'North quay' });
    await device.synchronize();
  });

  expect(await device.getRows()).toEqual([initialValues]);
  expect(await device.listFailedChanges()).toEqual([]);
});

test('the user’s lost edit and row are offered again', async () => {
  const { device, owner, table } = await loseChanges(async ({ device, row }) => {
    await device.setValues(row, { Notes: 'Gate 5' });
    await device.createRow({ Name: 'North quay' });
  });
  const failedChanges = await device.listFailedChanges();
  expect(failedChanges.map(({ code }) => code)).toEqual(['lost_in_restore', 'lost_in_restore']);

  await retryAll(device);

  expect(await owner.getRows(table)).toMatchObject([{ Notes: 'Gate 5' }, { Name: 'North quay' }]);
});

test('a lost deletion is offered again', async () => {
  const { device, owner, table } = await loseChanges(({ device, workspaceId, row }) =>
    device.run(deleteRows, { workspaceId, rowIds: [row.id] }),
  );

  await retryAll(device);

  expect(await owner.getRows(table)).toEqual([]);
});

test('a lost edit that was acknowledged but never pulled is offered again', async () => {
  const { server, device, row } = await createScenario();
  const restoreBackup = await createBackup(server);
  const allowPulls = device.intercept('/sync/pull', () => null);
  await device.setValues(row, { Notes: 'Gate 5' });
  await waitUntil(async () => (await device.countPendingSaves()) === 0);

  await restoreBackup();
  allowPulls();
  await device.synchronize();

  expect(await device.listFailedChanges()).toMatchObject([{ values: [{ data: 'Gate 5' }] }]);
});

test('a lost edit is offered again when the restore also takes back a role change', async () => {
  const { device } = await loseChanges(async ({ device, row, changeRole }) => {
    await changeRole('owner');
    await device.setValues(row, { Notes: 'Gate 5' });
    await device.synchronize();
  });

  expect(await device.listFailedChanges()).toMatchObject([{ values: [{ data: 'Gate 5' }] }]);
});

test('a workspace that is newer than the backup is offered again by its creator', async () => {
  const { device, member } = await loseChanges(async ({ device }) => {
    const workspace = { name: 'Depot', kind: 'project', color: '#007e76' };
    const workspaceId = await device.run(createWorkspace, workspace);
    await device.run(createTable, { workspaceId, name: 'Tasks' });
  });
  expect(await device.listFailedChanges()).toMatchObject([
    { itemType: 'workspace.create', contents: { tableCount: 1, fieldCount: 1 } },
  ]);

  await retryAll(device);

  const { workspaces } = await member.request('GET', '/workspaces');
  expect(workspaces.map(({ name }) => name)).toContain('Depot');
});

test('a lost row that the user’s other device has sent again does not fail as a duplicate', async () => {
  let otherDevice;
  const { device } = await loseChanges(async ({ device, addDevice, member }) => {
    await device.createRow({ Name: 'North quay' });
    await device.synchronize();
    otherDevice = await addDevice(member);
  });
  await otherDevice.synchronize();
  await retryAll(otherDevice);
  await device.synchronize();

  await retryAll(device);

  expect(await device.listFailedChanges()).toEqual([]);
});
