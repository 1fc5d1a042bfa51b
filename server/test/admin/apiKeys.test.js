import { expect, test } from 'vitest';
import { authenticateApiKey } from '../../src/apiKeys/authenticateApiKey.js';
import {
  createOrganizationFixture,
  createOwnedWorkspace,
  waitForMail,
} from '../support/organizations.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createKey(admin, properties) {
  return (await admin.post('/admin/keys', { label: 'ERP', ...properties }).expect(201)).body;
}

const authenticate = ({ key }) =>
  authenticateApiKey(server.context, key, { ipAddress: '203.0.113.7' });

test('a label alone gives a read-write key for all workspaces', async () => {
  const { admin, organizationId } = await createOrganizationFixture(server);
  const apiKey = await createKey(admin);

  expect(await authenticate(apiKey)).toEqual({
    id: apiKey.id,
    organizationId,
    label: 'ERP',
    isReadOnly: false,
    workspaceIds: null,
  });
});

test('a key can be read-only and limited to chosen workspaces', async () => {
  const { admin } = await createOrganizationFixture(server);
  const { workspaceId } = await createOwnedWorkspace(admin);
  const limits = { isReadOnly: true, workspaceIds: [workspaceId] };

  expect(await authenticate(await createKey(admin, limits))).toMatchObject(limits);
});

test('the key is neither stored, listed nor audited', async () => {
  const { admin, read } = await createOrganizationFixture(server);
  const { key } = await createKey(admin);

  const stored = await server.database.queryRows('SELECT api_keys::text FROM api_keys');

  const text = JSON.stringify([stored, await read('/admin/keys'), await read('/admin/audit')]);
  expect(text).not.toContain(key);
});

test.each([{ label: ' ' }, { label: 'x'.repeat(81) }, { label: 'ERP', workspaceIds: [] }])(
  'refuses the key %j',
  async (body) => {
    const { admin } = await createOrganizationFixture(server);

    expect((await admin.post('/admin/keys', body)).status).toBe(400);
  },
);

test('a key shows its last use', async () => {
  const { admin, read } = await createOrganizationFixture(server);

  await authenticate(await createKey(admin));

  expect((await read('/admin/keys')).keys).toMatchObject([{ lastUsedAt: expect.any(String) }]);
});

test('keys are paged newest first', async () => {
  const { admin, read } = await createOrganizationFixture(server);
  await createKey(admin, { label: 'Older' });
  await createKey(admin, { label: 'Newer' });

  const { nextCursor } = await read('/admin/keys', { limit: 1 });

  const page = await read('/admin/keys', { limit: 1, cursor: nextCursor });
  expect(page).toMatchObject({ keys: [{ label: 'Older' }], nextCursor: null });
});

test('a revoked key is refused', async () => {
  const { admin } = await createOrganizationFixture(server);
  const apiKey = await createKey(admin);

  await admin.delete(`/admin/keys/${apiKey.id}`).expect(204);

  await expect(authenticate(apiKey)).rejects.toMatchObject({ status: 401 });
});

test('many uses of a revoked key add one audit entry', async () => {
  const { admin, listSentences } = await createOrganizationFixture(server);
  const apiKey = await createKey(admin);
  await admin.delete(`/admin/keys/${apiKey.id}`).expect(204);

  await Promise.allSettled(Array.from({ length: 20 }, () => authenticate(apiKey)));

  expect(await listSentences({ category: 'apiKeys' })).toEqual([
    'The API key “ERP” was used from 203.0.113.7 after it was revoked, and was refused.',
    'Anna Weber revoked the API key “ERP”.',
    'Anna Weber created the API key “ERP” with read and write access to all workspaces.',
  ]);
});

test('an owner gets one mail for all their workspaces that a key reaches', async () => {
  const { admin, addUser } = await createOrganizationFixture(server);
  const tom = await addUser();
  await createOwnedWorkspace(tom, 'Depot');
  await createOwnedWorkspace(tom, 'Expenses');

  await createKey(admin);

  expect((await waitForMail(server, tom, 'integration')).text).toContain('Depot and Expenses');
});

test('the mail for a limited key names only its workspaces', async () => {
  const { admin, addUser } = await createOrganizationFixture(server);
  const tom = await addUser();
  const { workspaceId } = await createOwnedWorkspace(tom, 'Depot');
  await createOwnedWorkspace(tom, 'Expenses');

  await createKey(admin, { workspaceIds: [workspaceId] });

  const { subject } = await waitForMail(server, tom, 'integration');
  expect(subject).toBe('An integration has access to Depot');
});

test('the creator of a workspace is told about an existing key for all workspaces', async () => {
  const { admin, addUser } = await createOrganizationFixture(server);
  const tom = await addUser();
  await createKey(admin);

  await createOwnedWorkspace(tom, 'Depot');

  expect((await waitForMail(server, tom, 'Depot')).text).toContain('“ERP”');
});
