import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { createApiUser } from './createApiUser.js';
import { httpClient } from './httpClient.js';

/**
 * Creates an organization as an operator does, on a domain that no other test uses. It has one
 * admin, and one member who owns a workspace with one row.
 */
export async function createOrganizationFixture(server) {
  const domain = `${randomUUID().slice(0, 8)}.example`;
  const adminEmail = `anna@${domain}`;
  const options = ['--name', 'Northwind', '--domain', domain, '--admin-email', adminEmail];
  await promisify(execFile)(
    process.execPath,
    ['server/src/commands/createOrganization.js', ...options],
    { env: { ...process.env, DATABASE_URL: server.databaseUrl } },
  );

  const admin = await createApiUser(server, { email: adminEmail, displayName: 'Anna Weber' });
  const member = await createApiUser(server, {
    email: `marco@${domain}`,
    displayName: 'Marco Rossi',
  });
  const workspace = await member.createWorkspace({ name: 'Site visits' });
  const table = await member.createTable(workspace, { fields: [{ name: 'Site' }] });
  await member.createRow(table, { Site: 'North depot' });
  return { admin, member, workspace };
}

/** Resolves to the response of the integration API, whatever its status. */
export function listWorkspacesWithKey(server, key) {
  return httpClient.get(`${server.url}/v1/workspaces`, {
    headers: { Authorization: `Bearer ${key}` },
    validateStatus: null,
  });
}
