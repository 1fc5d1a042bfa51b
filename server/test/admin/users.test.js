import { normalizeSearchText } from '@fieldstone/domain';
import { expect, test } from 'vitest';
import {
  createGuestFixture,
  createOrganizationFixture,
  createOwnedWorkspace,
} from '../support/organizations.js';
import { useTestServer } from '../support/testServer.js';
import { holdTransaction, waitUntilBlocked } from '../support/transactions.js';

const server = useTestServer();

const getNames = ({ users }) => users.map(({ displayName }) => displayName);

test.each([
  ['all', ['Anna Weber', 'Maria Duarte', 'Omar Haddad']],
  ['admins', ['Anna Weber']],
  ['members', ['Anna Weber', 'Omar Haddad']],
  ['activeMembers', ['Anna Weber']],
  ['guests', ['Maria Duarte']],
  ['deactivated', ['Omar Haddad']],
])('the filter %s lists %j', async (filter, expected) => {
  const { admin, addUser, read } = await createGuestFixture(server);
  await admin.patch((await addUser('Omar Haddad')).adminPath, { isActive: false }).expect(200);

  expect(getNames(await read('/admin/users', { filter }))).toEqual(expected);
});

test.each([
  ['BECKER tom', ['Tom Becker']],
  ['anna@', ['Anna Weber']],
  ['w', ['Anna Weber']],
  ['%%%', []],
  ['', ['Anna Weber', 'Tom Becker']],
])('searching for "%s" finds %j', async (search, expected) => {
  const { addUser, read } = await createOrganizationFixture(server);
  await addUser('Tom Becker');

  expect(getNames(await read('/admin/users', { search }))).toEqual(expected);
});

test.each(['soren muller', 'SØREN', 'Müll'])(
  'searching for "%s" ignores case and accents',
  async (search) => {
    const { addUser, read } = await createOrganizationFixture(server);
    await addUser('Søren Müller');

    expect(getNames(await read('/admin/users', { search }))).toEqual(['Søren Müller']);
  },
);

test('a name that starts with an accent is sorted by its base letter', async () => {
  const { addUser, read } = await createOrganizationFixture(server);
  await Promise.all([addUser('Tom Becker'), addUser('Émile Roux')]);

  expect(getNames(await read('/admin/users'))).toEqual(['Anna Weber', 'Émile Roux', 'Tom Becker']);
});

test.each(['Plain TEXT', 'ßæœøłđıς’ ÆŒØŁĐ', 'Éé İ Ñ Ψάρι Сергей Nguyễn 한국 東京'])(
  'the database normalizes "%s" as search terms are normalized',
  async (input) => {
    const statement = 'SELECT normalize_search_text($1) AS text';

    const { text } = await server.database.queryRow(statement, [input]);

    expect(text).toBe(normalizeSearchText(input));
  },
);

test('pages list users with the same name once each', async () => {
  const { addUser, read } = await createOrganizationFixture(server);
  await Promise.all([addUser('Tom Becker'), addUser('Tom Becker')]);

  const first = await read('/admin/users', { limit: 2 });
  const second = await read('/admin/users', { limit: 2, cursor: first.nextCursor });

  expect([...first.users, ...second.users]).toEqual((await read('/admin/users')).users);
  expect(second.nextCursor).toBeNull();
});

test.each(['users', 'devices', 'keys', 'workspaces', 'audit'])(
  'the %s list refuses a malformed cursor',
  async (list) => {
    const { admin } = await createOrganizationFixture(server);

    const response = await admin.get(`/admin/${list}`).query({ cursor: 'abc' });

    expect(response.body.error.code).toBe('invalid_request');
  },
);

test("a user's detail marks the workspaces that they alone own", async () => {
  const { admin, addUser, read } = await createOrganizationFixture(server);
  const tom = await addUser();
  await createOwnedWorkspace(tom, 'Alone');
  await (await createOwnedWorkspace(tom, 'Shared')).invite(admin, 'owner').expect(201);

  expect((await read(tom.adminPath)).workspaces).toMatchObject([
    { name: 'Alone', isOnlyOwner: true },
    { name: 'Shared', isOnlyOwner: false },
  ]);
});

test("a guest's detail shows nothing from their own organization", async () => {
  const { home, guest, read } = await createGuestFixture(server);
  await home.admin.patch(guest.adminPath, { isAdmin: true }).expect(200);
  await createOwnedWorkspace(guest, 'Private');

  expect(await read(guest.adminPath)).toMatchObject({
    isAdmin: false,
    lastSeenAt: null,
    deviceCount: null,
    devices: [],
    workspaces: [{ name: 'Site visits' }],
  });
});

test('a new admin can open the console', async () => {
  const { admin, addUser } = await createOrganizationFixture(server);
  const tom = await addUser();

  await admin.patch(tom.adminPath, { isAdmin: true }).expect(200);

  expect((await tom.get('/admin/overview')).status).toBe(200);
});

test('a guest cannot be made an admin', async () => {
  const { admin, guest } = await createGuestFixture(server);

  expect((await admin.patch(guest.adminPath, { isAdmin: true })).status).toBe(400);
});

test.each([{ isAdmin: false }, { isActive: false }])(
  'the last admin refuses %j',
  async (change) => {
    const { admin } = await createOrganizationFixture(server);

    const response = await admin.patch(admin.adminPath, change);

    expect(response.body.error.code).toBe('last_admin');
  },
);

test.each([
  { change: { isAdmin: false }, target: 'themselves', expected: [200, 409] },
  { change: { isActive: false }, target: 'each other', expected: [200, 403] },
])('two admins who send $change for $target at once leave one', async (scenario) => {
  const { organizationId, admin, addUser } = await createOrganizationFixture(server);
  const tom = await addUser();
  await admin.patch(tom.adminPath, { isAdmin: true }).expect(200);
  const [first, second] = scenario.target === 'themselves' ? [admin, tom] : [tom, admin];
  const commit = await holdTransaction(server, (transaction) =>
    transaction.query('SELECT FROM organizations WHERE id = $1 FOR UPDATE', [organizationId]),
  );

  const responses = Promise.all([
    admin.patch(first.adminPath, scenario.change),
    tom.patch(second.adminPath, scenario.change),
  ]);
  await waitUntilBlocked(server, 2);
  await commit();

  expect((await responses).map(({ status }) => status).sort()).toEqual(scenario.expected);
});
