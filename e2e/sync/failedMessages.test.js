import {
  deleteMessage,
  discardMessage,
  editMessage,
  markChatRead,
  retryMessage,
  toggleReaction,
} from '../../src/data/chat/messageCommands.js';
import { retryAllFailedChanges } from '../../src/data/sync/bulkFailedChangeCommands.js';
import { waitUntil } from '../support/waitUntil.js';
import { readDeviceFiles } from './support/deviceQueries.js';
import { pickTextFile } from './support/pickTextFile.js';
import { createBackup } from './support/serverDatabase.js';
import { createMention, setUpChatScenarios } from './support/setUpChatScenarios.js';

const createScenario = setUpChatScenarios();

/** A comment and a reply to it, both refused because their row was deleted. */
async function createRefusedComments() {
  const scenario = await createScenario();
  const { device, owner, row } = scenario;
  device.setOnline(false);
  const commentId = await device.send({ body: 'Comment', rowId: row.id });
  const replyId = await device.send({ body: 'Reply', rowId: row.id, replyToId: commentId });
  await owner.deleteRow(row);
  await device.reconnect();
  return { ...scenario, commentId, replyId };
}

test('a message refused on the socket stays in its thread as failed', async () => {
  const { device, owner, row } = await createScenario();
  await owner.deleteRow(row);

  await device.send({ body: 'Comment', rowId: row.id });
  await waitUntil(device.isIdle);

  expect(await device.getMessages(row.id)).toMatchObject([
    { body: 'Comment', delivery: 'failed', failure: { reason: 'Row was deleted elsewhere' } },
  ]);
});

test('a refused message and the reply to it are one failed change', async () => {
  const { device } = await createRefusedComments();

  expect(await device.listFailedChanges()).toMatchObject([
    {
      itemType: 'message.create',
      recordName: 'Harbor depot',
      messages: [{ text: 'Comment' }, { text: 'Reply' }],
      restoreItems: [{ type: 'row.restore' }],
    },
  ]);
});

test('Retry restores the row and sends a failed message with its reply', async () => {
  const { device, commentId, getServerBodies } = await createRefusedComments();

  await device.runOnMessage(retryMessage, commentId, { restoreDeleted: true });
  await device.synchronize();

  expect(await getServerBodies()).toEqual(['Comment', 'Reply']);
  expect(await device.listFailedChanges()).toEqual([]);
});

test('deleting a failed message keeps the reply, which is sent without its quote', async () => {
  const { device, row, commentId, replyId } = await createRefusedComments();

  await device.runOnMessage(discardMessage, commentId);
  await device.runOnMessage(retryMessage, replyId, { restoreDeleted: true });
  await device.synchronize();

  expect(await device.getMessages(row.id)).toMatchObject([
    { body: 'Reply', replyToId: null, delivery: 'sent' },
  ]);
});

test('a comment on a refused row fails and is retried with the row', async () => {
  const { device, changeRole, getServerBodies } = await createScenario();
  device.setOnline(false);
  const row = await device.createRow({ Name: 'North quay' });
  await device.send({ body: 'Comment', rowId: row.id });
  await changeRole('viewer');
  await device.reconnect();
  const [change, ...otherChanges] = await device.listFailedChanges();
  expect(change).toMatchObject({ itemType: 'row.create', messages: [{ text: 'Comment' }] });
  expect(otherChanges).toEqual([]);

  await changeRole('editor');
  await device.run(retryAllFailedChanges, { lastId: change.id });
  await device.synchronize();

  expect(await getServerBodies()).toEqual(['Comment']);
});

describe('a member who is removed while offline', () => {
  test('has the messages and notifications erased by the next sync', async () => {
    const { device, member, postAsOwner, removeMember } = await createScenario();
    await postAsOwner(createMention(member, 'door code 7731'));
    await device.synchronize();
    device.setOnline(false);
    await removeMember();

    await device.reconnect();

    expect(await device.getMentions()).toEqual([]);
    expect(readDeviceFiles(device)).not.toContain('door code 7731');
  });

  test('keeps an unsent message and its files as one failed change', async () => {
    const { device, workspaceId, postAsOwner, removeMember } = await createScenario();
    await postAsOwner({ body: 'Any news?' });
    await device.synchronize();
    device.setOnline(false);
    await device.run(markChatRead, { workspaceId });
    const files = [await pickTextFile(device, 'Meter 1'), await pickTextFile(device, 'Meter 2')];
    await device.send({ body: 'Readings', files });
    await removeMember();

    await device.reconnect();

    expect(await device.listFailedChanges()).toMatchObject([
      { itemType: 'message.create', messages: [{ text: 'Readings', attachmentCount: 2 }] },
    ]);
  });

  test('ignores an event that arrives after the erasure', async () => {
    const { device, postAsOwner, removeMember } = await createScenario();
    const releaseSocketEvents = device.holdSocketEvents();
    await postAsOwner({ body: 'door code 7731' });
    await removeMember();
    await device.synchronize();
    const { socket } = device.runtime.getSession();
    const event = new Promise((resolve) => socket.once('message:new', resolve));

    releaseSocketEvents();
    await event;

    expect(await device.getMessages()).toEqual([]);
  });
});

test('signing out erases received messages and keeps an unsent one for the next sign-in', async () => {
  const { device, member, postAsOwner, getServerBodies } = await createScenario();
  const replyToId = await postAsOwner({ body: 'door code 7731' });
  await device.synchronize();
  device.setOnline(false);
  await device.send({ body: 'Noted', replyToId });

  await device.runtime.signOut();
  expect(readDeviceFiles(device)).not.toContain('door code 7731');

  device.setOnline(true);
  await device.signIn(member);
  await device.synchronize();
  expect(await getServerBodies()).toEqual(['door code 7731', 'Noted']);
});

test('the download after a role change reports no message as lost', async () => {
  const { device, changeRole } = await createScenario();
  await device.send({ body: 'On my way' });
  await device.synchronize();

  await changeRole('viewer');
  await device.synchronize();

  expect(await device.getMessages()).toMatchObject([{ body: 'On my way', delivery: 'sent' }]);
  expect(await device.listFailedChanges()).toEqual([]);
});

describe('after a restore', () => {
  /** Restores the server to its state before `makeChanges`, whose changes had synced. */
  async function loseChanges({ server, device }, makeChanges) {
    await device.synchronize();
    const restoreBackup = await createBackup(server);
    await makeChanges();
    await device.synchronize();
    device.setOnline(false);
    await restoreBackup();
    await device.reconnect();
  }

  async function retryAll(device) {
    await device.run(retryAllFailedChanges, { lastId: Number.MAX_SAFE_INTEGER });
    await device.synchronize();
  }

  test('only the user’s own lost messages are offered again, in order', async () => {
    const scenario = await createScenario();
    const { device, postAsOwner, getServerBodies } = scenario;
    await loseChanges(scenario, async () => {
      const replyToId = await postAsOwner({ body: 'Any news?' });
      await device.synchronize();
      await device.send({ body: 'One', replyToId });
      await device.send({ body: 'Two' });
    });
    expect(await device.getMessages()).toMatchObject([
      { body: 'One', failure: { code: 'lost_in_restore' } },
      { body: 'Two', failure: { code: 'lost_in_restore' } },
    ]);

    await retryAll(device);

    expect(await getServerBodies()).toEqual(['One', 'Two']);
  });

  test('a lost edit and a lost deletion are offered again', async () => {
    const scenario = await createScenario();
    const { device, getServerBodies } = scenario;
    const editedId = await device.send({ body: 'Gate 4' });
    const deletedId = await device.send({ body: 'door code 7731' });
    await loseChanges(scenario, async () => {
      await device.runOnMessage(editMessage, editedId, { body: 'Gate 5' });
      await device.runOnMessage(deleteMessage, deletedId);
    });

    await retryAll(device);

    expect(await getServerBodies()).toEqual(['Gate 5', '']);
  });

  test('lost changes to reactions are offered again', async () => {
    const scenario = await createScenario();
    const { device, member } = scenario;
    const messageId = await device.send({ body: 'Gate 4' });
    await device.runOnMessage(toggleReaction, messageId, { emoji: '👍' });
    await loseChanges(scenario, async () => {
      await device.runOnMessage(toggleReaction, messageId, { emoji: '👍' });
      await device.runOnMessage(toggleReaction, messageId, { emoji: '✅' });
    });

    await retryAll(device);

    expect((await device.getMessages())[0].reactions).toEqual({ '✅': [member.id] });
  });

  test('a new message is unread although the lost read marker was further', async () => {
    const scenario = await createScenario();
    const { device, workspaceId, postAsOwner } = scenario;
    await loseChanges(scenario, async () => {
      await postAsOwner({ body: 'One' });
      await postAsOwner({ body: 'Two' });
      await device.synchronize();
      await device.run(markChatRead, { workspaceId });
    });

    await postAsOwner({ body: 'Three' });
    await device.synchronize();

    expect(await device.getReadState()).toMatchObject({ unreadCount: 1 });
  });
});
