import { randomUUID } from 'node:crypto';

import { accentColors } from '@fieldstone/domain';

import { httpClient } from './httpClient.js';
import { receiveCode } from './inbox.js';

/** Returns an address that no other test uses, so that tests can share one server. */
export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

async function sendRequest(server, { method, path, body, token }) {
  const { status, data } = await httpClient.request({
    method,
    url: server.url + path,
    data: body,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });
  if (status >= 400)
    throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(data)}`);
  return data;
}

function getField(table, fieldName) {
  const field = table.fields.find(({ name }) => name === fieldName);
  if (!field) throw new Error(`Table "${table.name}" has no field "${fieldName}"`);
  return field;
}

/** Returns the items of one save. `values` maps field names to data. */
export function createValueItems(row, values, updatedAt = new Date().toISOString()) {
  return Object.entries(values).map(([fieldName, data]) => {
    const fieldId = getField(row.table, fieldName).id;
    return { type: 'value.set', rowId: row.id, fieldId, data, updatedAt };
  });
}

function createWorkspaceOperations(request) {
  /** Resolves to one result per item, failed ones included. */
  async function push(workspaceId, items) {
    const body = { workspaceId, batchId: randomUUID(), items };
    return (await request('POST', '/sync/push', body)).results;
  }

  async function applyItems(workspaceId, items) {
    const failure = (await push(workspaceId, items)).find(({ status }) => status !== 'ok');
    if (failure) throw new Error(`Push failed with ${failure.code}: ${failure.reason}`);
  }

  async function pullRows(workspaceId, since = '') {
    const query = `workspaceId=${workspaceId}${since && `&since=${encodeURIComponent(since)}`}`;
    const { rows, hasMore, cursor } = await request('GET', `/sync/pull?${query}`);
    return hasMore ? [...rows, ...(await pullRows(workspaceId, cursor))] : rows;
  }

  return {
    push,

    async createWorkspace({
      name = 'Site visits',
      kind = 'project',
      color = accentColors[0],
    } = {}) {
      const id = randomUUID();
      await applyItems(id, [{ type: 'workspace.create', data: { name, kind, color } }]);
      return { id, name };
    },

    addMember: (workspace, { email }, role) =>
      request('POST', `/workspaces/${workspace.id}/members`, { email, role }),

    /** `fields` is `[{ name, type = 'text', required = false, options = {} }]`. */
    async createTable(workspace, { name = 'Visits', fields, position = 0 }) {
      const tableId = randomUUID();
      const fieldItems = fields.map((field, index) => ({
        type: 'field.create',
        id: randomUUID(),
        data: { tableId, type: 'text', required: false, options: {}, position: index, ...field },
      }));
      const tableItem = { type: 'table.create', id: tableId, data: { name, position } };
      await applyItems(workspace.id, [tableItem, ...fieldItems]);
      const createdFields = fieldItems.map(({ id, data }) => ({ id, ...data }));
      return { id: tableId, workspaceId: workspace.id, name, fields: createdFields };
    },

    updateField: (table, fieldName, data) =>
      applyItems(table.workspaceId, [
        { type: 'field.update', id: getField(table, fieldName).id, data },
      ]),

    async createRow(table, values) {
      const row = { id: randomUUID(), table };
      const rowItem = { type: 'row.create', id: row.id, data: { tableId: table.id } };
      await applyItems(table.workspaceId, [rowItem, ...createValueItems(row, values)]);
      return row;
    },

    setValues: (row, values) => applyItems(row.table.workspaceId, createValueItems(row, values)),

    deleteRow: (row) => applyItems(row.table.workspaceId, [{ type: 'row.delete', id: row.id }]),

    /** Resolves to the server's live rows, each as `{ [fieldName]: data }`. */
    async getRows(table) {
      const rows = await pullRows(table.workspaceId);
      return rows
        .filter(({ tableId, deletedAt }) => tableId === table.id && !deletedAt)
        .map(({ values }) =>
          Object.fromEntries(table.fields.map(({ id, name }) => [name, values[id]?.data ?? null])),
        );
    },
  };
}

/**
 * Signs in through the API and returns the user with operations that arrange and read server data.
 * Every operation except `push` rejects when the server refuses it. An existing user keeps their
 * name unless `displayName` is given.
 */
export async function createApiUser(server, { email = createEmail(), displayName } = {}) {
  const post = (path, body) => sendRequest(server, { method: 'POST', path, body });
  const code = await receiveCode(server, email, () => post('/auth/code', { email }));
  const { token, user } = await post('/auth/verify', { email, code });

  const request = (method, path, body) => sendRequest(server, { method, path, body, token });
  const profile = await request('PATCH', '/me', {
    displayName: displayName ?? user.displayName ?? 'Robin Clarke',
  });
  return { ...profile.user, token, request, ...createWorkspaceOperations(request) };
}
