import {
  deleteMessage,
  editMessage,
  sendMessage,
  toggleReaction,
} from '../../src/data/chat/messageCommands.js';
import { createWorkspace } from '../../src/data/workspaces/workspaceCommands.js';
import { waitUntil } from '../support/waitUntil.js';
import { readDeviceFiles } from './support/deviceQueries.js';
import { pickTextFile } from './support/pickTextFile.js';
import { queryDatabase } from './support/serverDatabase.js';
import {
  createMention,
  holdNextResponse,
  recordRequestPaths,
  setUpChatScenarios,
  waitForSocket,
} from './support/setUpChatScenarios.js';

const createScenario = setUpChatScenarios();

const waitForLength = (getList, length) =>
  waitUntil(async () => (await getList()).length === length);

test('a connected device sends and receives messages without an HTTP request', async () => {
  const { device, postAsOwner } = await createScenario({ role: 'viewer' });
  const requestPaths = recordRequestPaths(device);

  await device.send({ body: 'On my way' });
  await waitUntil(device.isIdle);
  await postAsOwner({ body: 'Thanks' });
  await waitForLength(device.getMessages, 2);

  expect(await device.getMessages()).toMatchObject([
    { body: 'On my way', isOwn: true, delivery: 'sent' },
    { body: 'Thanks', isOwn: false },
  ]);
  expect(requestPaths).toEqual([]);
});

test('a resend after a lost acknowledgement gives one message and one notification', async () => {
  const scenario = await createScenario({ timing: { acknowledgementTimeout: 300 } });
  const { device, owner, getServerBodies, countServerMentions } = scenario;
  const requestPaths = recordRequestPaths(device);
  device.holdSocketEvents();

  await device.send(createMention(owner, 'gate is locked'));
  await waitUntil(device.isIdle);

  expect(requestPaths).toContain('/sync/push');
  expect(await getServerBodies()).toHaveLength(1);
  expect(await countServerMentions()).toBe(1);
  expect(await device.getMessages()).toMatchObject([{ delivery: 'sent' }]);
});

test('a message that arrives before its acknowledgement is shown once', async () => {
  const scenario = await createScenario({ timing: { acknowledgementTimeout: 60_000 } });
  const { device, getServerBodies } = scenario;
  const releaseSocketEvents = device.holdSocketEvents();
  await device.send({ body: 'On my way' });
  await waitForLength(getServerBodies, 1);

  device.requestSync();
  await waitUntil(async () => (await device.getMessages())[0].sequence !== null);
  expect(await device.getBodies()).toEqual(['On my way']);

  releaseSocketEvents();
  await waitUntil(device.isIdle);
  expect(await device.getBodies()).toEqual(['On my way']);
});

test('five queued messages arrive once and in order when the app is killed mid-send', async () => {
  const scenario = await createScenario({ timing: { acknowledgementTimeout: 60_000 } });
  const { device, getServerBodies } = scenario;
  const bodies = ['One', 'Two', 'Three', 'Four', 'Five'];
  device.holdSocketEvents();
  for (const body of bodies) await device.send({ body });
  await waitForLength(getServerBodies, 1);

  await device.restart();
  await device.synchronize();

  expect(await getServerBodies()).toEqual(bodies);
  expect(await device.getBodies()).toEqual(bodies);
});

test('a message posted while the member is disconnected appears after reconnecting', async () => {
  const { device, postAsOwner } = await createScenario();
  device.setOnline(false);
  await postAsOwner({ body: 'Gate 4 is closed' });

  await device.reconnect();

  expect(await device.getBodies()).toEqual(['Gate 4 is closed']);
});

test('a message written offline is pending, and then takes the server’s order', async () => {
  const { device, postAsOwner } = await createScenario();
  device.setOnline(false);
  await device.send({ body: 'Written first' });
  await postAsOwner({ body: 'Arrived first' });
  expect(await device.getMessages()).toMatchObject([{ delivery: 'pending' }]);

  await device.reconnect();

  expect(await device.getBodies()).toEqual(['Arrived first', 'Written first']);
});

test('a message with a file written offline creates its attachment', async () => {
  const { server, device } = await createScenario();
  device.setOnline(false);
  const file = await pickTextFile(device, 'Meter 4411');
  await device.send({ body: '', files: [file] });

  await device.reconnect();

  expect(await device.getMessages()).toMatchObject([
    { attachmentIds: [file.id], delivery: 'sent' },
  ]);
  expect(
    await queryDatabase(server, 'SELECT name FROM attachments WHERE id = $1', [file.id]),
  ).toEqual([{ name: 'Notes.txt' }]);
});

test('an edit and a reaction made offline reach another member', async () => {
  const { device, owner, member, addDevice } = await createScenario();
  const ownerDevice = await addDevice(owner);
  device.setOnline(false);
  const messageId = await device.send({ body: 'Gate 4' });
  await device.runOnMessage(editMessage, messageId, { body: 'Gate 5' });
  await device.runOnMessage(toggleReaction, messageId, { emoji: '👍' });

  await device.reconnect();
  await waitForLength(ownerDevice.getMessages, 1);

  expect(await ownerDevice.getMessages()).toMatchObject([
    { body: 'Gate 5', editedAt: expect.any(String), reactions: { '👍': [member.id] } },
  ]);
});

test('a deleted message’s text leaves every device and the quotes of its replies', async () => {
  const { device, owner, addDevice } = await createScenario();
  const ownerDevice = await addDevice(owner);
  const messageId = await device.send({ body: 'door code 7731' });
  await waitForLength(ownerDevice.getMessages, 1);
  await ownerDevice.send({ body: 'Noted', replyToId: messageId });

  await device.runOnMessage(deleteMessage, messageId);

  await waitUntil(() => !readDeviceFiles(device).includes('door code 7731'));
  await waitUntil(() => !readDeviceFiles(ownerDevice).includes('door code 7731'));
  expect(await ownerDevice.getMessages()).toMatchObject([
    { body: '', isDeleted: true },
    { body: 'Noted', replyTo: { body: '', isDeleted: true } },
  ]);
});

test('a late event does not replace a newer revision', async () => {
  const { device, owner, workspaceId, postAsOwner } = await createScenario();
  const id = await postAsOwner({ body: 'Gate 4' });
  await waitForLength(device.getMessages, 1);
  const releaseSocketEvents = device.holdSocketEvents();
  await owner.push(workspaceId, [{ type: 'message.update', id, data: { body: 'Gate 5' } }]);
  await owner.push(workspaceId, [{ type: 'message.update', id, data: { body: 'Gate 6' } }]);
  await device.synchronize();
  const bodiesAfterEvents = [];
  device.runtime
    .getSession()
    .socket.on('message:changed', async () =>
      bodiesAfterEvents.push(...(await device.getBodies())),
    );

  releaseSocketEvents();
  await waitUntil(() => bodiesAfterEvents.length === 2);

  expect(bodiesAfterEvents).toEqual(['Gate 6', 'Gate 6']);
});

test('events that arrive while the database is busy are stored in one commit', async () => {
  const { device, postAsOwner } = await createScenario();
  const { database, socket } = device.runtime.getSession();
  const commits = [];
  database.subscribe((changes) => commits.push(changes.map(({ topic }) => topic)));
  let eventCount = 0;
  socket.on('message:new', () => (eventCount += 1));
  const longRead = database.read(() => waitUntil(() => eventCount === 3));

  for (const body of ['One', 'Two', 'Three']) await postAsOwner({ body });
  await longRead;

  expect(await device.getBodies()).toEqual(['One', 'Two', 'Three']);
  expect(commits.filter((topics) => topics.includes('messages'))).toHaveLength(1);
});

describe('the two queues', () => {
  test('a message does not wait for a push of the table queue', async () => {
    const { device, row, getServerBodies } = await createScenario();
    const push = holdNextResponse(device, '/sync/push');
    await device.setValues(row, { Notes: 'Gate 5' });
    await waitUntil(push.hasStarted);

    await device.send({ body: 'Changed the gate', rowId: row.id });
    await waitForLength(getServerBodies, 1);

    expect(await device.getBodies(row.id)).toEqual(['Changed the gate']);
    push.release();
  });

  test('a value does not wait for a message', async () => {
    const scenario = await createScenario({ timing: { acknowledgementTimeout: 60_000 } });
    const { device, owner, table, row } = scenario;
    device.holdSocketEvents();
    await device.send({ body: 'On my way' });

    await device.setValues(row, { Notes: 'Gate 5' });
    await waitUntil(async () => (await owner.getRows(table))[0].Notes === 'Gate 5');

    expect(device.getState().sync.isSendingMessages).toBe(true);
  });

  test('a comment waits for its new row while a chat message passes it', async () => {
    const { device, getServerBodies } = await createScenario();
    const push = holdNextResponse(device, '/sync/push');
    const row = await device.createRow({ Name: 'North quay' });
    await waitUntil(push.hasStarted);
    await device.send({ body: 'Comment', rowId: row.id });
    await device.send({ body: 'Chat' });
    await waitForLength(getServerBodies, 1);

    push.release();
    await waitUntil(device.isIdle);

    expect(await getServerBodies()).toEqual(['Chat', 'Comment']);
  });

  test('a message in a workspace created offline is sent after the workspace', async () => {
    const { server, device } = await createScenario();
    device.setOnline(false);
    const workspace = { name: 'North quay', kind: 'project', color: '#007e76' };
    const workspaceId = await device.run(createWorkspace, workspace);
    const id = await device.run(sendMessage, { workspaceId, body: 'Welcome' });

    await device.reconnect();

    expect(await queryDatabase(server, 'SELECT body FROM messages WHERE id = $1', [id])).toEqual([
      { body: 'Welcome' },
    ]);
  });

  test('a pull that started before an acknowledgement does not undo the edit', async () => {
    const { device, workspaceId } = await createScenario();
    const messageId = await device.send({ body: 'Gate 4' });
    await waitForSocket(device);
    const earlierPull = holdNextResponse(device, '/sync/pull');
    device.runtime.getSession().requestSync({ workspaceId });
    await waitUntil(earlierPull.hasStarted);
    await device.runOnMessage(editMessage, messageId, { body: 'Gate 5' });
    await waitUntil(async () => (await device.countPendingSaves()) === 0);
    const laterPull = holdNextResponse(device, '/sync/pull');

    earlierPull.release();
    await waitUntil(laterPull.hasStarted);

    expect(await device.getBodies()).toEqual(['Gate 5']);
    laterPull.release();
  });
});

test('syncOnce resolves when both queues have drained', async () => {
  const { device, owner, table, getServerBodies } = await createScenario();
  const row = await device.createRow({ Name: 'North quay' });
  await device.send({ body: 'Comment', rowId: row.id });

  expect(await device.runtime.syncOnce()).toBe(true);

  expect(await owner.getRows(table)).toHaveLength(2);
  expect(await getServerBodies()).toEqual(['Comment']);
});

test('syncOnce reports a failure while offline', async () => {
  const { device } = await createScenario();
  device.setOnline(false);

  expect(await device.runtime.syncOnce()).toBe(false);
});
