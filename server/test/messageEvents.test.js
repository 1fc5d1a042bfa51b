import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../src/logger.js';
import { createWorkspaceFixture } from './support/fixtures.js';
import {
  createAttachmentItem,
  createMany,
  createMentionData,
  createMessageItem,
} from './support/items.js';
import { connectToSecondInstance, drainEvents, waitForEvent } from './support/sockets.js';
import { useTestServer, waitUntil } from './support/testServer.js';

const MESSAGE_LIMIT = 20;
const server = useTestServer({
  logger: createLogger('silent'),
  rateLimits: { messagesPerUser: { points: MESSAGE_LIMIT, duration: 3600 } },
});

let fixture, owner, viewer, workspaceId, ownerConnection, viewerConnection;
beforeEach(async () => {
  fixture = await createWorkspaceFixture(server);
  ({ owner, workspaceId } = fixture);
  viewer = await fixture.addMember('viewer');
  ownerConnection = await owner.connectSocket();
  viewerConnection = await viewer.connectSocket();
  await drainEvents(server, viewer, viewerConnection);
});

function sendMessage({ socket }, data) {
  const defaults = { workspaceId, clientId: randomUUID(), ...createMessageItem().data };
  return socket.emitWithAck('message:send', { ...defaults, ...data });
}

async function drainEventNames(client, connection) {
  return (await drainEvents(server, client, connection)).map(([name]) => name);
}

describe('message:send', () => {
  test('the acknowledgement and the event carry the message that a pull returns', async () => {
    const clientId = randomUUID();

    const acknowledgement = await sendMessage(ownerConnection, { clientId });

    const message = {
      ...(await owner.pullMessage(workspaceId, clientId)),
      workspaceId,
      attachments: [],
    };
    expect(acknowledgement).toEqual({ status: 'ok', id: clientId, message });
    expect(await waitForEvent(viewerConnection, 'message:new')).toEqual(message);
  });

  test('a message causes no pull, and no event for its own session', async () => {
    await sendMessage(ownerConnection);
    await waitForEvent(viewerConnection, 'message:new');

    expect(await drainEventNames(viewer, viewerConnection)).toEqual(['message:new']);
    expect(await drainEventNames(owner, ownerConnection)).toEqual([]);
  });

  test('a resend after a lost acknowledgement gives one message and one notification', async () => {
    const data = { clientId: randomUUID(), ...createMentionData([viewer]) };
    const first = await sendMessage(ownerConnection, data);

    const second = await sendMessage(await owner.connectSocket(), data);

    expect(second).toEqual(first);
    expect((await viewer.pull(workspaceId)).messages).toHaveLength(1);
    expect(await viewer.listNotifications('mention')).toHaveLength(1);
  });

  test('messages that are sent without waiting keep their order', async () => {
    const acknowledgements = await Promise.all(createMany(10, () => sendMessage(ownerConnection)));

    const sequences = acknowledgements.map(({ message }) => message.sequence);
    expect(sequences).toEqual(sequences.toSorted((first, second) => first - second));
  });

  test('a message posted while a member is disconnected is in their next pull', async () => {
    const { cursor } = await viewer.pull(workspaceId);
    viewerConnection.socket.close();

    const { id } = await sendMessage(ownerConnection);

    expect((await viewer.pull(workspaceId, cursor)).messages).toMatchObject([{ id }]);
  });

  test('a long message reaches a member on another instance', async () => {
    const connection = await connectToSecondInstance(server, viewer);
    const body = 'é'.repeat(20_000);

    await sendMessage(ownerConnection, { body });

    expect((await waitForEvent(connection, 'message:new')).body).toBe(body);
  });

  test('a member who was removed after connecting is refused', async () => {
    await owner.delete(viewer.membershipPath).expect(204);

    expect(await sendMessage(viewerConnection)).toMatchObject({
      status: 'failed',
      code: 'forbidden',
    });
  });

  test('a session that was revoked after connecting is disconnected, and sends nothing', async () => {
    await server.database.query('UPDATE sessions SET revoked_at = now() WHERE user_id = $1', [
      viewer.user.id,
    ]);

    expect(await sendMessage(viewerConnection)).toEqual({ status: 'retry' });

    await waitUntil(() => viewerConnection.socket.disconnected);
    expect((await owner.pull(workspaceId)).messages).toEqual([]);
  });

  test('a database fault asks for a retry', async () => {
    await server.database.query(`
      CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN RAISE disk_full; END';
      CREATE TRIGGER disk_full BEFORE INSERT ON messages EXECUTE FUNCTION raise_disk_full()`);
    onTestFinished(() => server.database.query('DROP FUNCTION raise_disk_full CASCADE'));

    expect(await sendMessage(ownerConnection)).toEqual({ status: 'retry' });
  });

  test.each([[null], ['text'], [7], [[]], [{ workspaceId: {} }]])(
    'the payload %j fails',
    async (payload) => {
      const { status } = await ownerConnection.socket.emitWithAck('message:send', payload);

      expect(status).toBe('failed');
    },
  );

  test.each([{ body: 7 }, { clientId: 'x' }, { mentions: null }, { rowId: {} }])(
    'the property %j is invalid',
    async (data) => {
      expect(await sendMessage(ownerConnection, data)).toMatchObject({ code: 'invalid_item' });
    },
  );

  test('events without a payload or a callback leave the socket working', async () => {
    ownerConnection.socket.emit('message:send');
    ownerConnection.socket.emit('typing', Buffer.from('text'), 'not a callback');

    expect((await sendMessage(ownerConnection)).status).toBe('ok');
  });
});

describe('rate limit', () => {
  const pushBacklog = () =>
    owner.apply(
      workspaceId,
      createMany(MESSAGE_LIMIT * 2, () => createMessageItem()),
    );

  test('a backlog larger than the limit is accepted in one push', async () => {
    await pushBacklog();

    expect((await viewer.pull(workspaceId)).messages).toHaveLength(MESSAGE_LIMIT * 2);
  });

  test('over the limit, the socket asks for a retry', async () => {
    await pushBacklog();

    expect(await sendMessage(ownerConnection)).toEqual({
      status: 'retry',
      retryAfterSeconds: expect.any(Number),
    });
  });

  test('over the limit, a push of messages gets 429', async () => {
    await pushBacklog();

    const response = await owner.post('/sync/push', {
      workspaceId,
      batchId: randomUUID(),
      items: [createMessageItem()],
    });

    expect(response.status).toBe(429);
  });
});

describe('record events', () => {
  test("a reaction's event carries the message with its attachments", async () => {
    const { id: attachmentId } = await owner.uploadFile(workspaceId);
    const id = await owner.postMessage(workspaceId, { attachmentIds: [attachmentId] });

    await owner.apply(workspaceId, [{ type: 'reaction.add', id, data: { emoji: '✅' } }]);

    expect(await waitForEvent(viewerConnection, 'message:changed')).toMatchObject({
      reactions: { '✅': [owner.user.id] },
      attachments: (await viewer.pull(workspaceId)).attachments,
    });
  });

  test('a finished upload is announced', async () => {
    const item = createAttachmentItem();
    await owner.apply(workspaceId, [item]);

    const attachment = await owner.uploadFile(workspaceId, { id: item.id });

    await expect
      .poll(() => viewerConnection.events)
      .toContainEqual(['attachment:changed', attachment]);
  });

  test('a read marker is announced', async () => {
    const { sequence } = (await sendMessage(ownerConnection)).message;

    await viewer.apply(workspaceId, [{ type: 'readMarker.set', data: { sequence } }]);

    expect(await waitForEvent(ownerConnection, 'readMarker:changed')).toEqual({
      workspaceId,
      userId: viewer.user.id,
      sequence,
    });
  });

  test('a notification goes only to the mentioned member', async () => {
    const editor = await fixture.addMember('editor');
    const editorConnection = await editor.connectSocket();

    await sendMessage(ownerConnection, createMentionData([editor]));

    const [notification] = await editor.listNotifications('mention');
    await expect
      .poll(() => editorConnection.events)
      .toContainEqual(['notification:new', notification]);
    expect(await drainEventNames(viewer, viewerConnection)).not.toContain('notification:new');
  });

  test('a bulk push of messages causes one pull instead of an event each', async () => {
    await owner.apply(
      workspaceId,
      createMany(501, () => createMessageItem()),
    );
    await waitForEvent(viewerConnection, 'row:changed');

    expect(await drainEventNames(viewer, viewerConnection)).toEqual(['row:changed']);
  });
});

describe('typing', () => {
  test('is relayed with the user and the row', async () => {
    const { rowId } = fixture;

    ownerConnection.socket.emit('typing', { workspaceId, rowId });

    expect(await waitForEvent(viewerConnection, 'typing')).toEqual({
      workspaceId,
      rowId,
      userId: owner.user.id,
    });
  });

  test('of a non-member is not relayed', async () => {
    const { socket } = await (await server.createClient()).connectSocket();

    await socket.emitWithAck('typing', { workspaceId });

    expect(await drainEventNames(viewer, viewerConnection)).toEqual([]);
  });
});
