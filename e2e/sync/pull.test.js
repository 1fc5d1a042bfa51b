import { randomUUID } from 'node:crypto';

import { listDownloads } from '../../src/data/sync/syncQueries.js';
import { getStructureRecord } from '../../src/database/structure.js';
import { createApiUser, createValueItems } from '../support/createApiUser.js';
import { waitUntil } from '../support/waitUntil.js';
import { connectToDatabase, queryDatabase } from './support/serverDatabase.js';
import { initialValues, setUpScenarios } from './support/setUpScenarios.js';

const createScenario = setUpScenarios();

// More than the 2,000 rows of one page.
const manyRowCount = 2_100;

function createManyRows({ owner, table, workspaceId }) {
  const items = Array.from({ length: manyRowCount }, () => randomUUID()).flatMap((id) => [
    { type: 'row.create', id, data: { tableId: table.id } },
    ...createValueItems({ id, table }, { Name: id }),
  ]);
  return owner.push(workspaceId, items);
}

test('a change by another member arrives by row:changed with no request from the user', async () => {
  const { device, owner, row } = await createScenario({ timing: { pollInterval: 300_000 } });
  await waitUntil(() => device.runtime.getSession().socket.connected && device.isIdle());

  await owner.setValues(row, { Notes: 'Gate 5' });
  await waitUntil(async () => (await device.getRows())[0].Notes !== initialValues.Notes);

  expect(await device.getRows()).toMatchObject([{ Notes: 'Gate 5' }]);
});

test('a pull that runs before the push keeps a new row and its outbox items', async () => {
  const { device, owner, row } = await createScenario();
  device.setOnline(false);
  await owner.setValues(row, { Notes: 'Gate 5' });
  device.interceptOnce('/sync/pull', async (request, forward) => {
    await device.createRow({ Name: 'North quay' });
    return forward(request);
  });
  device.intercept('/sync/push', () => null);

  device.setOnline(true);
  await waitUntil(async () => (await device.getRows())[0].Notes === 'Gate 5');

  expect(await device.getRows()).toMatchObject([{ Name: 'Harbor depot' }, { Name: 'North quay' }]);
  expect(await device.countPendingSaves()).toBe(1);
});

test('an acknowledged edit stays displayed while pulls fail', async () => {
  const { device, row } = await createScenario();
  device.intercept('/sync/pull', () => null);

  await device.setValues(row, { Notes: 'Gate 5' });
  await waitUntil(async () => (await device.countPendingSaves()) === 0);

  expect(await device.getRows()).toMatchObject([{ Notes: 'Gate 5' }]);
});

test('a replayed ok does not hide a later edit by another member', async () => {
  const { device, owner, row } = await createScenario();
  device.interceptOnce('/sync/push', async (request, forward) => {
    await forward(request);
    await owner.setValues(row, { Notes: 'Later' });
    return null;
  });

  await device.setValues(row, { Notes: 'Earlier' });
  await device.synchronize();

  expect(await device.getRows()).toMatchObject([{ Notes: 'Later' }]);
});

test('a slow transaction that commits after a pull is in the next pull', async () => {
  const { server, device, owner, row } = await createScenario();
  const lockHolder = await connectToDatabase(server);
  await lockHolder.query('BEGIN; LOCK TABLE value_history');
  const slowEdit = owner.setValues(row, { Notes: 'Slow' });
  const waitingLocks = `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE NOT granted AND datname = current_database()`;
  await waitUntil(async () => (await queryDatabase(server, waitingLocks)).length > 0);
  await device.run((session) => session.requestSync({ workspaceId: row.table.workspaceId }));
  await device.synchronize();
  expect(await device.getRows()).toEqual([initialValues]);

  await lockHolder.end();
  await slowEdit;
  await device.synchronize();

  expect(await device.getRows()).toMatchObject([{ Notes: 'Slow' }]);
});

test('a new member receives every old row', async () => {
  const scenario = await createScenario();
  await createManyRows(scenario);
  const newMember = await createApiUser(scenario.server);
  const device = await scenario.addDevice(newMember);

  await scenario.owner.addMember(scenario.workspace, newMember, 'viewer');
  await device.synchronize();

  expect(await device.getRows()).toHaveLength(manyRowCount + 1);
});

test('a first download that is killed continues after its last stored page', async () => {
  const scenario = await createScenario();
  await createManyRows(scenario);
  const newMember = await createApiUser(scenario.server);
  const device = await scenario.addDevice(newMember);
  const allowLaterPages = device.intercept('/sync/pull', (request, forward) =>
    request.url.includes('since=') ? null : forward(request),
  );
  await scenario.owner.addMember(scenario.workspace, newMember, 'viewer');
  device.requestSync();
  await waitUntil(async () => (await device.read(listDownloads))[0]?.progress > 0);

  device.kill();
  allowLaterPages();
  const receivedRowIds = new Set();
  device.intercept('/sync/pull', async (request, forward) => {
    const response = await forward(request);
    response.body.rows.forEach(({ id }) => receivedRowIds.add(id));
    return response;
  });
  await device.start();
  await device.synchronize();

  expect(receivedRowIds.size).toBe(101);
  expect(await device.getRows()).toHaveLength(manyRowCount + 1);
});

test('a role change downloads again and keeps the outbox', async () => {
  const { device, owner, table, row, workspaceId, changeRole } = await createScenario();
  device.setOnline(false);
  await changeRole('owner');
  let statusOfFirstPull;
  device.interceptOnce('/sync/pull', async (request, forward) => {
    await device.setValues(row, { Notes: 'Gate 5' });
    const response = await forward(request);
    statusOfFirstPull = response.status;
    return response;
  });

  await device.reconnect();

  expect(statusOfFirstPull).toBe(409);
  expect(await device.read(getStructureRecord, 'workspace', workspaceId)).toMatchObject({
    role: 'owner',
  });
  expect(await owner.getRows(table)).toMatchObject([{ Notes: 'Gate 5' }]);
  expect(await device.listFailedChanges()).toEqual([]);
});

test('a role change does not report an overwritten edit as lost in a restore', async () => {
  const { device, owner, row, changeRole } = await createScenario();
  device.interceptOnce('/sync/push', async (request, forward) => {
    const response = await forward(request);
    await owner.setValues(row, { Notes: 'Later' });
    await changeRole('viewer');
    return response;
  });

  // The edit is stamped in the future, so the server stores another time than the device holds.
  device.setClockOffset(3_600_000);
  await device.setValues(row, { Notes: 'Earlier' });
  await device.synchronize();

  expect(await device.listFailedChanges()).toEqual([]);
});
