import { deleteMessage, markChatRead } from '../../src/data/chat/messageCommands.js';
import { markAllNotificationsRead } from '../../src/data/notifications/notificationCommands.js';
import { countUnsentWork } from '../../src/data/sync/syncQueries.js';
import { waitUntil } from '../support/waitUntil.js';
import { createMention, setUpChatScenarios } from './support/setUpChatScenarios.js';

const createScenario = setUpChatScenarios();

test('reading on one device clears the unread count on the user’s other device', async () => {
  const { device, member, workspaceId, addDevice, postAsOwner } = await createScenario();
  await postAsOwner({ body: 'Any news?' });
  const otherDevice = await addDevice(member);
  await device.synchronize();
  expect(await otherDevice.getReadState()).toMatchObject({ unreadCount: 1 });

  await device.run(markChatRead, { workspaceId });

  await waitUntil(async () => (await otherDevice.getReadState()).unreadCount === 0);
});

test('a message is shown as read once another member has read it', async () => {
  const { device, owner, workspaceId } = await createScenario();
  await device.send({ body: 'On my way' });
  await device.synchronize();
  await device.run(markChatRead, { workspaceId });
  await device.synchronize();
  const [{ sequence, delivery }] = await device.getMessages();
  expect(delivery).toBe('sent');

  await owner.push(workspaceId, [{ type: 'readMarker.set', data: { sequence } }]);

  await waitUntil(async () => (await device.getMessages())[0].delivery === 'read');
});

test('a mention in a comment notifies with its text and row', async () => {
  const { device, member, row, postAsOwner } = await createScenario();

  await postAsOwner({ ...createMention(member, 'please check'), rowId: row.id });
  await waitUntil(async () => (await device.getMentions()).length === 1);

  expect(await device.getMentions()).toMatchObject([
    {
      text: '@Robin Clarke please check',
      rowTitle: 'Harbor depot',
      workspace: { name: 'Site visits' },
      read: false,
      targetState: 'available',
    },
  ]);
});

test('a notification says that its message was deleted', async () => {
  const { device, owner, addDevice } = await createScenario();
  const messageId = await device.send(createMention(owner, 'please check'));
  await device.runOnMessage(deleteMessage, messageId);
  await device.synchronize();

  const ownerDevice = await addDevice(owner);

  expect(await ownerDevice.getMentions()).toMatchObject([
    { text: '', targetState: 'messageDeleted' },
  ]);
});

test('notifications read offline are not unsent work, and sync later', async () => {
  const { device, member, addDevice, postAsOwner } = await createScenario();
  await postAsOwner(createMention(member, 'please check'));
  await device.synchronize();
  device.setOnline(false);

  await device.run(markAllNotificationsRead);
  expect(await device.getMentions()).toMatchObject([{ read: true }]);
  expect(await device.read(countUnsentWork)).toMatchObject({ totalCount: 0 });

  await device.reconnect();
  const otherDevice = await addDevice(member);
  expect(await otherDevice.getMentions()).toMatchObject([{ read: true }]);
});
