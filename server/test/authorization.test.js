import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { parse } from 'yaml';
import { apiSpecPath } from '../src/http/createApp.js';
import { createKeyClient } from './support/apiKeys.js';
import { createWorkspaceFixture } from './support/fixtures.js';
import { createJpeg } from './support/images.js';
import { integrationCases } from './support/integrationCases.js';
import { createRowItem } from './support/items.js';
import { createOrganizationFixture } from './support/organizations.js';
import { ORGANIZATION_DOMAIN, createEmail, useTestServer } from './support/testServer.js';

const server = useTestServer();

const httpMethods = ['get', 'post', 'put', 'patch', 'delete'];
const operations = Object.entries(parse(readFileSync(apiSpecPath, 'utf8')).paths).flatMap(
  ([path, pathItem]) =>
    httpMethods
      .filter((method) => pathItem[method])
      .map((method) => ({ operationId: pathItem[method].operationId, method, path })),
);

const callers = {
  noToken: () => server.anonymous,
  nonMember: () => server.createClient(),
  viewer: (fixture) => fixture.addMember('viewer'),
  admin: createAdmin,
  otherAdmin: async () => (await createOrganizationFixture(server)).admin,
  deactivatedMember: (fixture) => addDeactivatedOwner(fixture, createEmail()),
  deactivatedGuest: (fixture) => addDeactivatedOwner(fixture, createEmail('partner.example')),
  apiKey: ({ workspaceId }) => createScopedKey({ workspaceId }),
};

/** Only the integration API tells these apart. Elsewhere `apiKey` shows that no key is accepted. */
const restrictedKeys = {
  readOnlyKey: ({ workspaceId }) => createScopedKey({ workspaceId, isReadOnly: true }),
  async revokedKey({ workspaceId }) {
    const client = await createScopedKey({ workspaceId });
    await (await createAdmin()).delete(`/admin/keys/${client.keyId}`).expect(204);
    return client;
  },
  otherWorkspaceKey: async () => createScopedKey(await createWorkspaceFixture(server)),
  otherOrganizationKey: async () => createKeyClient(await callers.otherAdmin()),
};

/** These callers get the other caller's result, unless a case names their own. */
const equivalentCallers = {
  admin: 'nonMember',
  otherAdmin: 'nonMember',
  deactivatedMember: 'noToken',
  deactivatedGuest: 'nonMember',
  apiKey: 'noToken',
  revokedKey: 'noToken',
  otherOrganizationKey: 'otherWorkspaceKey',
};

const forEveryone = (outcome) => ({ noToken: outcome, nonMember: outcome, viewer: outcome });
const forSignedIn = (outcome) => ({ noToken: 401, nonMember: outcome, viewer: outcome });
const forMembers = (outcome) => ({ noToken: 401, nonMember: 404, viewer: outcome });
const forAdmins = (admin, otherAdmin = admin) => ({ ...forSignedIn(403), admin, otherAdmin });

/**
 * One entry per operation. `expected` is the HTTP status for each caller, or the failure code of
 * the pushed item. `getRequest(fixture)` returns a valid `{params, query, body}`, and
 * `fields` for a multipart body.
 */
const cases = {
  getHealth: { expected: forEveryone(200) },
  getJoinPage: { expected: forEveryone(200) },
  requestCode: {
    expected: forEveryone(200),
    getRequest: () => ({ body: { email: createEmail() } }),
  },
  verifyCode: {
    expected: forEveryone(400),
    getRequest: ({ owner }) => ({ body: { email: owner.user.email, code: '000000' } }),
  },
  startSso: {
    expected: forEveryone(404),
    getRequest: () => ({ query: { email: createEmail(), challenge: '0'.repeat(64) } }),
  },
  receiveSsoCallback: { expected: forEveryone(200) },
  exchangeSsoCode: {
    expected: forEveryone(400),
    getRequest: () => ({ body: { code: 'unknown', verifier: '0'.repeat(64) } }),
  },
  getSsoSettings: { expected: forAdmins(200) },
  setSsoRequirement: {
    expected: forAdmins(200),
    getRequest: () => ({ body: { isRequired: false } }),
  },
  // Both lack the client secret, so an admin's request ends at validation and contacts no issuer.
  saveSsoProvider: { expected: forAdmins(400), getRequest: getIncompleteProvider },
  testSsoConnection: { expected: forAdmins(400), getRequest: getIncompleteProvider },
  removeSsoProvider: { expected: forAdmins(200) },
  claimDomain: {
    expected: forAdmins(200),
    getRequest: () => ({ body: { domain: 'claimed.example' } }),
  },
  cancelDomainClaim: { expected: forAdmins(200) },
  verifyDomainClaim: {
    expected: forAdmins(409, 404),
    async getRequest(fixture) {
      const admin = await createAdmin(fixture);
      await admin.put('/admin/sso/domain-claim', { domain: 'claimed.example' }).expect(200);
    },
  },
  signOut: { expected: forSignedIn(204) },
  getProfile: { expected: forSignedIn(200) },
  updateProfile: {
    expected: forSignedIn(200),
    getRequest: () => ({ body: { displayName: 'Tom Becker' } }),
  },
  listWorkspaces: { expected: forSignedIn(200) },
  inviteMember: {
    expected: forMembers(403),
    getRequest: ({ workspaceId }) => ({
      params: { workspaceId },
      body: { email: createEmail(), role: 'viewer' },
    }),
  },
  changeMemberRole: {
    expected: forMembers(403),
    getRequest: async (fixture) => ({ params: await addEditor(fixture), body: { role: 'viewer' } }),
  },
  removeMember: {
    expected: forMembers(403),
    getRequest: async (fixture) => ({ params: await addEditor(fixture) }),
  },
  pushChanges: {
    expected: forSignedIn('forbidden'),
    getRequest: ({ workspaceId, tableId }) => ({
      body: { workspaceId, batchId: randomUUID(), items: [createRowItem(tableId)] },
    }),
  },
  pullChanges: {
    expected: forMembers(200),
    getRequest: ({ workspaceId }) => ({ query: { workspaceId } }),
  },
  uploadAttachment: {
    expected: forMembers(200),
    getRequest: ({ workspaceId }) => ({ fields: { id: randomUUID(), workspaceId } }),
  },
  downloadAttachment: { expected: forMembers(200), getRequest: addPhoto },
  downloadThumbnail: { expected: forMembers(200), getRequest: addPhoto },
  downloadPreview: { expected: forMembers(200), getRequest: addPhoto },
  listNotifications: { expected: forSignedIn(200) },
  getAdminOverview: { expected: forAdmins(200) },
  getPolicy: { expected: forAdmins(200) },
  updatePolicy: {
    expected: forAdmins(200),
    getRequest: () => ({ body: { allowsGuestInvitations: true } }),
  },
  listAdminUsers: { expected: forAdmins(200) },
  getAdminUser: {
    expected: forAdmins(200, 404),
    getRequest: ({ owner }) => ({ params: { userId: owner.user.id } }),
  },
  updateAdminUser: {
    expected: forAdmins(200, 404),
    getRequest: ({ owner }) => ({ params: { userId: owner.user.id }, body: { isActive: false } }),
  },
  listAdminDevices: { expected: forAdmins(200) },
  eraseDevice: {
    expected: forAdmins(204, 404),
    getRequest: async ({ owner }) => {
      const { body } = await (await createAdmin()).get(`/admin/users/${owner.user.id}`);
      return { params: { deviceId: body.devices[0].id } };
    },
  },
  listApiKeys: { expected: forAdmins(200) },
  createApiKey: {
    expected: forAdmins(201, 404),
    getRequest: ({ workspaceId }) => ({ body: { label: 'ERP', workspaceIds: [workspaceId] } }),
  },
  revokeApiKey: {
    expected: forAdmins(204, 404),
    getRequest: async ({ workspaceId }) => {
      const apiKey = { label: 'ERP', workspaceIds: [workspaceId] };
      const { body } = await (await createAdmin()).post('/admin/keys', apiKey);
      return { params: { keyId: body.id } };
    },
  },
  listAdminWorkspaces: { expected: forAdmins(200) },
  getAdminWorkspace: {
    expected: forAdmins(200, 404),
    getRequest: ({ workspaceId }) => ({ params: { workspaceId } }),
  },
  transferWorkspace: {
    expected: forAdmins(200, 404),
    getRequest: async ({ workspaceId }) => ({
      params: { workspaceId },
      body: { userId: (await server.createClient()).user.id },
    }),
  },
  listAuditEntries: { expected: forAdmins(200) },
  exportAuditEntries: { expected: forAdmins(200) },
  getApiDescription: { expected: forEveryone(200) },
  ...integrationCases,
};

function createAdmin() {
  return server.createClient(`admin@${ORGANIZATION_DOMAIN}`);
}

async function createScopedKey({ workspaceId, isReadOnly }) {
  return createKeyClient(await createAdmin(), { workspaceIds: [workspaceId], isReadOnly });
}

async function addDeactivatedOwner({ addMember }, email) {
  const client = await addMember('owner', email);
  const admin = await createAdmin();
  await admin.patch(`/admin/users/${client.user.id}`, { isActive: false }).expect(200);
  return client;
}

function getIncompleteProvider() {
  return { body: { issuer: server.url, clientId: 'fieldstone' } };
}

async function addPhoto({ owner, workspaceId }) {
  const { id } = await owner.uploadFile(workspaceId, { content: await createJpeg() });
  return { params: { attachmentId: id } };
}

async function addEditor({ workspaceId, addMember }) {
  const [{ membershipId }] = await (await addMember('editor')).listWorkspaces();
  return { workspaceId, membershipId };
}

test('every operation in openapi.yaml has an expected result', () => {
  expect(Object.keys(cases).sort()).toEqual(
    operations.map(({ operationId }) => operationId).sort(),
  );
});

describe.each(operations)('$operationId', ({ operationId, method, path }) => {
  const operationCallers = path.startsWith('/v1/') ? { ...callers, ...restrictedKeys } : callers;

  test.each(Object.keys(operationCallers))('%s gets the expected result', async (callerName) => {
    const { expected, getRequest } = cases[operationId];
    const fixture = await createWorkspaceFixture(server);
    const caller = await operationCallers[callerName](fixture);
    const { params, query = {}, body, fields } = (await getRequest?.(fixture)) ?? {};
    const filledPath = path.replace(/\{(\w+)\}/g, (placeholder, name) => params[name]);

    const request = caller.request(method, filledPath, body).query(query);
    if (fields) request.field(fields).attach('file', Buffer.from('Notes'), 'notes.txt');

    const response = await request;

    expect(response.body.results?.[0].code ?? response.status).toBe(
      expected[callerName] ?? expected[equivalentCallers[callerName]],
    );
  });
});
