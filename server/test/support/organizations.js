import { randomUUID } from 'node:crypto';
import { createOrganization } from '../../src/organizations/service.js';
import { createTableItem, createWorkspaceItem } from './items.js';
import { createEmail, waitUntil } from './testServer.js';

/** Creates an organization whose admin is Anna Weber. Tests that use it share no console data. */
export async function createOrganizationFixture(server) {
  const domain = `${randomUUID()}.example`;
  const adminEmail = `anna@${domain}`;
  const { id } = await createOrganization(server.database, { name: 'Acme', domain, adminEmail });

  /** Returns the client, with the user's console path as `adminPath`. */
  async function addUser(displayName, email = createEmail(domain)) {
    const client = await server.createClient(email);
    if (displayName) await client.patch('/me', { displayName }).expect(200);
    client.adminPath = `/admin/users/${client.user.id}`;
    return client;
  }

  const admin = await addUser('Anna Weber', adminEmail);
  const read = async (path, query = {}) => (await admin.get(path).query(query).expect(200)).body;
  const listSentences = async (query) =>
    (await read('/admin/audit', query)).entries.map(({ description }) => description);

  return { organizationId: id, domain, admin, addUser, read, listSentences };
}

/** Creates a workspace with one table. `invite(client)` returns the request. */
export async function createOwnedWorkspace(owner, name = 'Site visits') {
  const workspaceId = randomUUID();
  const table = createTableItem();
  await owner.apply(workspaceId, [createWorkspaceItem({ name }), table]);
  const membersPath = `/workspaces/${workspaceId}/members`;
  const invite = ({ user }, role = 'editor') =>
    owner.post(membersPath, { email: user.email, role });
  return { workspaceId, tableId: table.id, membersPath, invite };
}

/** Creates an organization, and a guest in its workspace who belongs to another organization. */
export async function createGuestFixture(server) {
  const host = await createOrganizationFixture(server);
  const home = await createOrganizationFixture(server);
  const guest = await home.addUser('Maria Duarte');
  const workspace = await createOwnedWorkspace(host.admin);
  await workspace.invite(guest).expect(201);
  return { ...host, ...workspace, home, guest };
}

/** Returns the user's newest mail whose subject contains `text`, once it has arrived. */
export function waitForMail(server, { user }, text) {
  return waitUntil(async () =>
    (await server.listMail(user.email)).find(({ subject }) => subject.includes(text)),
  );
}
