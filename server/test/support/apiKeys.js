import { TestClient } from './TestClient.js';
import { statusChoices } from './fixtures.js';
import { createFieldItem } from './items.js';
import { createOrganizationFixture, createOwnedWorkspace } from './organizations.js';

const visitFields = {
  Site: { required: true },
  Reading: { type: 'number' },
  Status: { type: 'list', options: { choices: statusChoices } },
  Tags: { type: 'list', options: { choices: statusChoices, multiple: true } },
  Due: { type: 'date' },
  Photos: { type: 'file' },
};

/** Returns a client whose bearer token is a new API key, with the key's id as `keyId`. */
export async function createKeyClient(admin, settings) {
  const { body } = await admin.post('/admin/keys', { label: 'ERP', ...settings }).expect(201);
  return Object.assign(new TestClient({ url: admin.url, token: body.key }), { keyId: body.id });
}

/** Creates an organization with a key, and the empty table "Visits" that the admin owns. */
export async function createIntegrationFixture(server) {
  const { admin: owner } = await createOrganizationFixture(server);
  const { workspaceId, tableId } = await createOwnedWorkspace(owner);
  const fieldItems = Object.entries(visitFields).map(([name, data], position) =>
    createFieldItem(tableId, { name, position, ...data }),
  );
  await owner.apply(workspaceId, fieldItems);
  const client = await createKeyClient(owner);
  const workspacePath = `/v1/workspaces/${workspaceId}`;
  const tablePath = `${workspacePath}/tables/${tableId}`;
  const rowsPath = `${tablePath}/rows`;

  const send = async (method, body, path = rowsPath) =>
    (await client.request(method, path, body).expect(200)).body.results;
  const toRows = (valueMaps) => valueMaps.map((values) => ({ values }));

  /** Returns the request. */
  function requestRows({ filter, sort, ...query } = {}) {
    const jsonQuery = { filter: JSON.stringify(filter), sort: JSON.stringify(sort) };
    return client.get(rowsPath).query({ ...query, ...jsonQuery });
  }
  const readPage = async (query) => (await requestRows(query).expect(200)).body;

  return {
    ...{ owner, client, workspaceId, tableId, workspacePath, tablePath, rowsPath },
    fieldIds: Object.fromEntries(fieldItems.map(({ id, data }) => [data.name, id])),
    requestRows,
    readPage,
    readValues: async (query) => (await readPage(query)).rows.map((row) => row.values),
    createRows: (...valueMaps) => send('post', { rows: toRows(valueMaps) }),
    updateRows: (...rows) => send('patch', { rows }),
    upsertRows: (keyField, ...valueMaps) => send('put', { keyField, rows: toRows(valueMaps) }),
    deleteRows: (...ids) => send('post', { ids }, `${tablePath}/deletions`),
  };
}
