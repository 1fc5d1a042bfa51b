import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createNodeAdapters } from '../../dev/node/createNodeAdapters.js';
import { createWorkspace } from '../../src/data/workspaces/workspaceCommands.js';
import { migrations } from '../../src/database/migrations.js';
import { openDatabase } from '../../src/database/openDatabase.js';
import { listEntries } from '../../src/database/outbox.js';
import { listStructureRecords } from '../../src/database/structure.js';
import { waitUntil } from '../support/waitUntil.js';
import { readDeviceFiles } from './support/deviceQueries.js';
import { queryDatabase } from './support/serverDatabase.js';
import { initialValues, setUpScenarios } from './support/setUpScenarios.js';

const createScenario = setUpScenarios();

const expireSession = 'UPDATE sessions SET expires_at = now() WHERE user_id = $1';
const revokeSession = 'UPDATE sessions SET revoked_at = now() WHERE user_id = $1';
const deactivateUser = 'UPDATE users SET is_active = false WHERE id = $1';
const syncedContent = /harbor depot|gate 4|site visits/i;

async function createUnsentEdit() {
  const scenario = await createScenario();
  scenario.device.setOnline(false);
  await scenario.device.setValues(scenario.row, { Notes: 'Unsent note' });
  return scenario;
}

async function refuseSession(statement) {
  const scenario = await createUnsentEdit();
  const { server, device, member } = scenario;
  await queryDatabase(server, statement, [member.id]);
  device.setOnline(true);
  await waitUntil(() => device.getState().account.isSessionExpired || !device.runtime.getSession());
  // Signing out with no session only waits for the transition that is running.
  if (!device.runtime.getSession()) await device.runtime.signOut();
  return scenario;
}

async function signInAndSynchronize(device, user) {
  device.setOnline(true);
  await device.signIn(user);
  await device.synchronize();
}

test('a stored session opens local data while the server is unreachable', async () => {
  const { device } = await createUnsentEdit();

  await device.restart();

  expect(await device.getRows()).toMatchObject([{ Notes: 'Unsent note' }]);
});

test('an expired session keeps local data and stops syncing', async () => {
  const { device } = await refuseSession(expireSession);

  expect(await device.getRows()).toEqual([{ ...initialValues, Notes: 'Unsent note' }]);
  expect(device.getState().sync.isSyncing).toBe(false);
});

test('an expired session that is then revoked erases synced data at the next start', async () => {
  const { server, device, member } = await refuseSession(expireSession);
  await queryDatabase(server, revokeSession, [member.id]);

  await device.restart();

  await waitUntil(() => !device.runtime.getSession());
  expect(readDeviceFiles(device)).not.toMatch(syncedContent);
});

test('signing in again deletes the expired session', async () => {
  const { server, device, member } = await refuseSession(expireSession);
  const statement = 'SELECT FROM sessions WHERE user_id = $1 AND expires_at IS NOT NULL';
  const countExpired = async () => (await queryDatabase(server, statement, [member.id])).length;
  const previousCount = await countExpired();

  await signInAndSynchronize(device, member);

  await waitUntil(async () => (await countExpired()) < previousCount);
  expect(await countExpired()).toBe(previousCount - 1);
});

test.each([
  ['a revoked session', revokeSession],
  ['a deactivated account', deactivateUser],
])('%s erases synced data and keeps only unsent work', async (_, statement) => {
  const { device } = await refuseSession(statement);

  expect(device.getState().account).toMatchObject({
    user: null,
    signOutMessage: expect.any(String),
  });
  expect(readDeviceFiles(device)).not.toMatch(syncedContent);
  expect(readDeviceFiles(device)).toMatch('Unsent note');
});

describe.each([
  ['an expired', expireSession],
  ['a revoked', revokeSession],
])('after %s session', (_, statement) => {
  test('the same user resumes the outbox', async () => {
    const { device, member, owner, table } = await refuseSession(statement);

    await signInAndSynchronize(device, member);

    expect(await owner.getRows(table)).toMatchObject([{ Notes: 'Unsent note' }]);
  });

  test('another user never sends or sees the outbox', async () => {
    const { device, owner, table } = await refuseSession(statement);

    await signInAndSynchronize(device, owner);

    expect(await owner.getRows(table)).toEqual([initialValues]);
    expect(await device.getRows()).toEqual([initialValues]);
  });
});

describe('signing out', () => {
  test('leaves no synced content in the device’s files', async () => {
    const { device } = await createUnsentEdit();
    expect(readDeviceFiles(device)).toMatch(syncedContent);

    await device.runtime.signOut();

    expect(readDeviceFiles(device)).not.toMatch(syncedContent);
  });

  test('keeps unsent work for that user while another user has the device', async () => {
    const { device, member, owner } = await createUnsentEdit();
    await device.createRow({ Name: 'North quay' });
    await device.runtime.signOut();
    await signInAndSynchronize(device, owner);
    await device.runtime.signOut();

    await signInAndSynchronize(device, member);

    expect(await device.getRows()).toMatchObject([
      { Notes: 'Unsent note' },
      { Name: 'North quay' },
    ]);
  });

  test('deletes the database when unsent work is discarded', async () => {
    const { device } = await createUnsentEdit();

    await device.runtime.signOut({ discardUnsent: true });

    expect(readdirSync(path.join(device.directory, 'sqlite'))).toEqual([]);
  });

  test('keeps a change that is saved while the session closes', async () => {
    const { device, member } = await createScenario();
    const session = device.runtime.getSession();
    const unsubscribe = device.runtime.subscribe(() => {
      unsubscribe();
      createWorkspace(session, { name: 'Last minute', kind: 'other', color: '#007e76' });
    });
    await device.runtime.signOut();

    await signInAndSynchronize(device, member);

    const { workspaces } = await member.request('GET', '/workspaces');
    expect(workspaces.map(({ name }) => name)).toContain('Last minute');
  });
});

describe('a member who is removed while offline', () => {
  test('has the workspace erased by the next sync', async () => {
    const { device, removeMember } = await createScenario();
    device.setOnline(false);
    await removeMember();

    await device.reconnect();

    expect(await device.read(listStructureRecords, 'workspace')).toEqual([]);
    expect(readDeviceFiles(device)).not.toMatch(syncedContent);
  });

  test('keeps unsent values in the failed list', async () => {
    const { device, removeMember } = await createUnsentEdit();
    await removeMember();

    await device.reconnect();

    expect(await device.listFailedChanges()).toMatchObject([
      { isWorkspaceAvailable: false, values: [{ field: { name: 'Notes' }, data: 'Unsent note' }] },
    ]);
  });

  test('keeps the names of fields and choices for values that outlived a sign-out', async () => {
    const { device, member, removeMember } = await createScenario();
    device.setOnline(false);
    await device.createRow({ Status: 'done' });
    await device.runtime.signOut();
    await removeMember();

    await signInAndSynchronize(device, member);

    expect(await device.listFailedChanges()).toMatchObject([
      { values: [{ field: { name: 'Status' }, data: 'done' }] },
    ]);
  });
});

test('a workspace whose creation has not synced is not erased', async () => {
  const { device } = await createScenario();
  device.intercept('/sync/push', () => null);
  let workspaceId;
  device.interceptOnce('/workspaces', async (request, forward) => {
    const workspace = { name: 'Offline', kind: 'other', color: '#007e76' };
    workspaceId = await device.run(createWorkspace, workspace);
    return forward(request);
  });

  device.requestSync();
  await waitUntil(() => device.getState().sync.connection === 'offline');

  const workspaces = await device.read(listStructureRecords, 'workspace');
  expect(workspaces.map(({ id }) => id)).toContain(workspaceId);
});

test('a schema upgrade keeps every item of a non-empty outbox', async () => {
  const { device, member, workspaceId } = await createUnsentEdit();
  await device.createRow({ Name: 'North quay' });
  const expectedEntries = await device.read(listEntries, workspaceId, { isAcknowledged: false });
  const name = `${device.runtime.getSession().storageId}.db`;
  device.kill();

  const database = await openDatabase({
    sqlite: createNodeAdapters({ directory: device.directory }).sqlite,
    name,
    userId: member.id,
    migrations: [...migrations, 'ALTER TABLE outbox ADD COLUMN added_later TEXT'],
  });
  const entries = await database.read((reader) =>
    listEntries(reader, workspaceId, { isAcknowledged: false }),
  );
  await database.close();

  expect(entries).toHaveLength(2);
  expect(entries).toEqual(expectedEntries);
});
