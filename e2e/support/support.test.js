import { once } from 'node:events';

import { io } from 'socket.io-client';

import { createApiUser } from './createApiUser.js';
import { httpClient } from './httpClient.js';
import { startProxy } from './startProxy.js';
import { startServer } from './startServer.js';

let server;
let proxy;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  proxy = await startProxy(server);
});
afterEach(() => proxy.stop());

test('a member reads the rows that the owner arranged through the API', async () => {
  const [owner, viewer] = await Promise.all([createApiUser(server), createApiUser(server)]);
  const workspace = await owner.createWorkspace();
  await owner.addMember(workspace, viewer, 'viewer');
  const table = await owner.createTable(workspace, {
    fields: [{ name: 'Site' }, { name: 'Hours', type: 'number' }],
  });

  await owner.setValues(await owner.createRow(table, { Site: 'North depot' }), { Hours: 2 });
  await owner.deleteRow(await owner.createRow(table, { Site: 'South depot' }));

  expect(await viewer.getRows(table)).toEqual([{ Site: 'North depot', Hours: 2 }]);
});

test('an API operation rejects when the server refuses an item', async () => {
  const owner = await createApiUser(server);
  const table = await owner.createTable(await owner.createWorkspace(), {
    fields: [{ name: 'Hours', type: 'number' }],
  });
  await owner.updateField(table, 'Hours', { options: { max: 8 } });

  await expect(owner.createRow(table, { Hours: 9 })).rejects.toThrow('invalid_value');
});

test('the proxy fails requests only while it is unreachable', async () => {
  proxy.setReachable(false);
  await expect(httpClient.get(`${proxy.url}/health`)).rejects.toMatchObject({ code: 'ECONNRESET' });

  proxy.setReachable(true);
  expect((await httpClient.get(`${proxy.url}/health`)).status).toBe(200);
});

test('the proxy closes an open WebSocket when it becomes unreachable', async () => {
  const { token } = await createApiUser(server);
  const socket = io(proxy.url, { auth: { token }, transports: ['websocket'], reconnection: false });
  await once(socket, 'connect');

  proxy.setReachable(false);

  expect((await once(socket, 'disconnect'))[0]).toBe('transport close');
});
