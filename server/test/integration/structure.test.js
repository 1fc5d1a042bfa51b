import { expect, test } from 'vitest';
import { TestClient } from '../support/TestClient.js';
import { createOrganizationFixture, createOwnedWorkspace } from '../support/organizations.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('lists the workspaces of the key’s organization', async () => {
  const { admin } = await createOrganizationFixture(server);
  const { workspaceId } = await createOwnedWorkspace(admin);
  const { body: apiKey } = await admin.post('/admin/keys', { label: 'ERP' });

  const { body } = await new TestClient({ url: server.url, token: apiKey.key }).get(
    '/v1/workspaces',
  );

  expect(body.workspaces).toEqual([{ id: workspaceId, name: 'Site visits', kind: 'activity' }]);
});
