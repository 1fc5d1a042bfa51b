import { expect, test } from 'vitest';
import { createIntegrationFixture, createKeyClient } from '../support/apiKeys.js';
import { createOwnedWorkspace } from '../support/organizations.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({
  rateLimits: {
    requestsPerApiKey: { points: 3, duration: 60 },
    writtenRowsPerApiKey: { points: 2, duration: 60 },
  },
});

test('lists only the workspaces of the key’s organization', async () => {
  await createIntegrationFixture(server);
  const { client, workspaceId } = await createIntegrationFixture(server);

  const { body } = await client.get('/v1/workspaces');

  expect(body.workspaces).toEqual([{ id: workspaceId, name: 'Site visits', kind: 'activity' }]);
});

test('lists only the workspaces in the key’s scope', async () => {
  const { owner } = await createIntegrationFixture(server);
  const { workspaceId } = await createOwnedWorkspace(owner, 'Expenses');
  const client = await createKeyClient(owner, { workspaceIds: [workspaceId] });

  const { body } = await client.get('/v1/workspaces');

  expect(body.workspaces).toMatchObject([{ name: 'Expenses' }]);
});

test('does not reach a table of another workspace through a workspace in scope', async () => {
  const other = await createIntegrationFixture(server);
  const { client, workspacePath } = await createIntegrationFixture(server);

  const response = await client.get(`${workspacePath}/tables/${other.tableId}/rows`);

  expect(response.status).toBe(404);
});

test('lists tables with their row counts', async () => {
  const { client, workspacePath, tableId, createRows } = await createIntegrationFixture(server);
  await createRows({ Site: 'North' });

  const { body } = await client.get(`${workspacePath}/tables`);

  expect(body.tables).toEqual([{ id: tableId, name: 'Visits', rowCount: 1 }]);
});

test('lists fields with their filter operators', async () => {
  const { client, tablePath } = await createIntegrationFixture(server);

  const { body } = await client.get(`${tablePath}/fields`);

  expect(body.fields[2]).toMatchObject({
    name: 'Status',
    type: 'list',
    operators: ['isAnyOf', 'isNoneOf', 'isEmpty', 'isNotEmpty'],
  });
});

test('answers 429 with Retry-After above the request limit', async () => {
  const { client } = await createIntegrationFixture(server);
  for (let count = 0; count < 3; count += 1) await client.get('/v1/workspaces').expect(200);

  const response = await client.get('/v1/workspaces');

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('answers 429 above the limit of written rows', async () => {
  const { client, rowsPath, createRows } = await createIntegrationFixture(server);
  await createRows({ Site: 'North' }, { Site: 'South' });

  const response = await client.post(rowsPath, { rows: [{ values: { Site: 'East' } }] });

  expect(response.status).toBe(429);
});

test('serves the OpenAPI file without a token', async () => {
  const response = await server.anonymous.get('/openapi.yaml');

  expect(response.text).toContain('operationId: upsertRows');
});
