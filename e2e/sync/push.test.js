import { createRows } from '../../src/data/rows/rowCommands.js';
import { enqueueItems } from '../../src/sync/enqueueItems.js';
import { createValueItems } from '../support/createApiUser.js';
import { waitUntil } from '../support/waitUntil.js';
import { initialValues, setUpScenarios } from './support/setUpScenarios.js';

const createScenario = setUpScenarios();

const hourMs = 3_600_000;
const getNames = (rows) => rows.map((row) => row.Name).sort();
const waitForEmptyOutbox = (device) =>
  waitUntil(async () => (await device.countPendingSaves()) === 0);
const createApiError = (status, code) => ({ status, body: { error: { code, message: code } } });

function createNamedRows({ device, workspaceId, table }, names) {
  const rows = names.map((name) => ({ [table.fields[0].id]: name }));
  return device.run(createRows, { workspaceId, tableId: table.id, rows });
}

test('an edit made offline survives a kill and then reaches the server', async () => {
  const { device, owner, table, row } = await createScenario();
  device.setOnline(false);
  await device.setValues(row, { Notes: 'Gate 5' });

  await device.restart();
  await device.reconnect();

  expect(await owner.getRows(table)).toEqual([{ ...initialValues, Notes: 'Gate 5' }]);
});

test('a value edited while its push is in flight stays pending, then syncs', async () => {
  const { device, owner, table, row } = await createScenario();
  let stateAfterFirstPush;
  device.interceptOnce('/sync/push', async (request, forward) => {
    await device.setValues(row, { Notes: 'Second' });
    device.interceptOnce('/sync/push', async (secondRequest, forwardSecond) => {
      stateAfterFirstPush = [await device.countPendingSaves(), (await device.getRows())[0].Notes];
      return forwardSecond(secondRequest);
    });
    return forward(request);
  });

  await device.setValues(row, { Notes: 'First' });
  await device.synchronize();

  expect(stateAfterFirstPush).toEqual([1, 'Second']);
  expect(await owner.getRows(table)).toMatchObject([{ Notes: 'Second' }]);
});

test('when item 4 of 10 is invalid, nine sync and one fails with a reason', async () => {
  const scenario = await createScenario();
  const { device, owner, table, workspaceId } = scenario;
  const rowIds = await createNamedRows(scenario, [...'0123456789']);
  await device.synchronize();
  const items = rowIds.flatMap((id, index) =>
    createValueItems({ id, table }, { Notes: index === 3 ? 'NUL \u0000' : 'Checked' }),
  );

  await device.run(({ database }) =>
    database.write((transaction) => enqueueItems(transaction, workspaceId, items)),
  );
  await device.synchronize();

  expect((await owner.getRows(table)).filter((row) => row.Notes === 'Checked')).toHaveLength(9);
  expect(await device.listFailedChanges()).toMatchObject([
    { recordId: rowIds[3], reason: 'This text contains a character that can’t be saved' },
  ]);
});

test.each([
  ['answers 503', () => createApiError(503, 'unavailable')],
  ['answers 429', () => createApiError(429, 'rate_limited')],
  ['closes the connection', () => null],
  ['never answers', () => new Promise(() => {})],
])('the outbox drains with no user action when the server %s once', async (_, handler) => {
  const { device, owner, table, row } = await createScenario({ timing: { requestTimeout: 500 } });
  device.interceptOnce('/sync/push', handler);

  await device.setValues(row, { Notes: 'Gate 5' });
  await waitForEmptyOutbox(device);

  expect(await owner.getRows(table)).toMatchObject([{ Notes: 'Gate 5' }]);
});

test('a batch whose response is lost is sent again unchanged, after a restart too', async () => {
  const { device, owner, table } = await createScenario();
  const bodies = [];
  device.intercept('/sync/push', async (request, forward) => {
    const response = await forward(request);
    bodies.push(request.body);
    if (bodies.length === 1) device.setOnline(false);
    return response;
  });
  await device.createRow({ Name: 'North quay' });
  await waitUntil(() => !device.isOnline());

  await device.restart();
  await device.createRow({ Name: 'South quay' });
  await device.reconnect();

  expect(bodies[1]).toEqual(bodies[0]);
  expect(getNames(await owner.getRows(table))).toEqual([
    'Harbor depot',
    'North quay',
    'South quay',
  ]);
});

test.each([
  ['fast', hourMs],
  ['slow', -hourMs],
])('the later edit wins when its device’s clock is one hour %s', async (_, clockOffset) => {
  const { device: earlierDevice, addDevice, owner, table, row } = await createScenario();
  const laterDevice = await addDevice(owner);
  earlierDevice.setClockOffset(-clockOffset);
  laterDevice.setClockOffset(clockOffset);
  for (const device of [earlierDevice, laterDevice]) {
    await device.synchronize();
    device.setOnline(false);
  }

  await earlierDevice.setValues(row, { Notes: 'Earlier' });
  // A corrected clock is exact only to within a round trip.
  const getServerTime = (device) => device.runtime.getSession().getServerTime();
  const earlierEditTime = getServerTime(earlierDevice);
  await waitUntil(() => Math.min(Date.now(), getServerTime(laterDevice)) > earlierEditTime);
  await laterDevice.setValues(row, { Notes: 'Later' });
  await laterDevice.reconnect();
  await earlierDevice.reconnect();

  expect(await owner.getRows(table)).toMatchObject([{ Notes: 'Later' }]);
  expect(await earlierDevice.listFailedChanges()).toMatchObject([{ code: 'conflict' }]);
});

test.each([
  ['413 from a proxy', { status: 413, body: '<h1>Request Entity Too Large</h1>' }],
  ['400 from the API', createApiError(400, 'invalid_request')],
])('on %s the batch is halved until the offending save fails alone', async (_, refusal) => {
  const scenario = await createScenario();
  const { device, owner, table } = scenario;
  device.intercept('/sync/push', (request, forward) =>
    request.body.items.some((item) => item.data === 'D') ? refusal : forward(request),
  );

  await createNamedRows(scenario, [...'ABCDEFG']);
  await device.synchronize();

  expect(getNames(await owner.getRows(table))).toEqual([...'ABCEFG', 'Harbor depot']);
  expect(await device.listFailedChanges()).toMatchObject([{ recordName: 'D' }]);
});

test.each([200, 204, 400, 401, 404, 511])(
  'a captive portal that answers %i loses nothing and keeps the session',
  async (status) => {
    const { device, owner, table, row } = await createScenario();
    const closePortal = device.intercept(null, () => ({ status, body: '<h1>Hotel Wi-Fi</h1>' }));
    await device.setValues(row, { Notes: 'Gate 5' });
    await waitUntil(() => device.getState().sync.connection === 'failing');
    expect(device.getState().sync.errorMessage).not.toMatch(/storage/);

    closePortal();
    await waitForEmptyOutbox(device);

    expect(await owner.getRows(table)).toMatchObject([{ Notes: 'Gate 5' }]);
  },
);

test('a server fault in one workspace does not hold up another', async () => {
  const { device, owner, member, workspaceId, row } = await createScenario();
  const otherWorkspace = await member.createWorkspace();
  const otherTable = await member.createTable(otherWorkspace, { fields: [{ name: 'Name' }] });
  await member.addMember(otherWorkspace, owner, 'viewer');
  await device.synchronize();
  device.intercept('/sync/push', (request, forward) =>
    request.body.workspaceId === workspaceId
      ? createApiError(500, 'internal_error')
      : forward(request),
  );

  await device.setValues(row, { Notes: 'Gate 5' });
  await createNamedRows({ device, workspaceId: otherWorkspace.id, table: otherTable }, ['A']);
  await waitUntil(async () => (await device.countPendingSaves()) === 1);

  expect(await owner.getRows(otherTable)).toEqual([{ Name: 'A' }]);
});
