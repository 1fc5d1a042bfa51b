import { createNotes } from '../support/createChatFixture.js';
import { createMentionFixture } from '../support/createMentionFixture.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getTextInput } from './support/rowForm.js';
import { openRow, signInAndSync } from './support/sharedTable.js';

const getNotification = (page, text) => page.getByRole('button', { name: new RegExp(text) });

async function signInToNotifications(openDevice, user, deviceOptions) {
  const device = await openDevice(deviceOptions);
  await signInAndSync(device, user);
  await device.page.getByRole('tab', { name: 'Notifications' }).click();
  return device;
}

async function openNotifications({ server, openDevice }, deviceOptions) {
  const fixture = await createMentionFixture(server);
  const device = await signInToNotifications(openDevice, fixture.member, deviceOptions);
  return { ...fixture, device, page: device.page };
}

test('a viewer opens a comment from its notification and answers', async ({
  server,
  openDevice,
}) => {
  const fixture = await createMentionFixture(server, { role: 'viewer' });
  const { owner, member, row, mentionMember, receiveMessages } = fixture;
  await receiveMessages(createNotes(15), { rowId: row.id });
  await mentionMember('the drain is blocked', row);
  await receiveMessages(createNotes(15), { rowId: row.id });
  const { page } = await signInToNotifications(openDevice, member);
  await expect(page.getByRole('tab', { name: 'Notifications' })).toContainText('2');

  await getNotification(page, 'mentioned you on North depot').click();

  await expect(page.getByText('Comments · 31')).toBeAttached();
  await expect(page.getByTestId('row-detail').getByText('the drain is blocked')).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Notifications' })).toContainText('1');

  await getTextInput(page, 'Add a comment').pressSequentially('On it @mr');
  await page.getByRole('menuitem', { name: 'Mention Marco Rossi' }).click();
  await getButton(page, 'Send').click();

  await expect(page.getByText('On it @Marco Rossi')).toBeInViewport();
  await expect
    .poll(async () => (await owner.request('GET', '/notifications')).notifications)
    .toMatchObject([{ kind: 'mention', rowId: row.id }]);
});

test('scrolling to a row’s last comment marks its mentions read', async ({
  server,
  openDevice,
}) => {
  const fixture = await createMentionFixture(server);
  const { member, row, mentionMember, receiveMessages, listUnreadKinds } = fixture;
  await receiveMessages(createNotes(15), { rowId: row.id });
  await mentionMember('the drain is blocked', row);
  const device = await openDevice();
  const { page } = device;
  await signInAndSync(device, member);
  await openRow(device, row);
  await expect(page.getByText('the drain is blocked')).toBeAttached();
  expect(await listUnreadKinds()).toContain('mention');

  await getTextInput(page, 'Add a comment').scrollIntoViewIfNeeded();

  await expect.poll(listUnreadKinds).toEqual(['invite']);
});

test('a chat mention scrolls to its message, and Back returns', async ({ server, openDevice }) => {
  const { member, mentionMember, receiveMessages } = await createMentionFixture(server);
  await receiveMessages(createNotes(80));
  await mentionMember('who has the key?');
  await receiveMessages(createNotes(80));
  const { page } = await signInToNotifications(openDevice, member, { size: 'phone' });

  await getNotification(page, 'mentioned you in Site visits').click();

  await expect(page.getByTestId('message-list').getByText('who has the key?')).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(getNotification(page, '^Marco Rossi mentioned you')).toBeVisible();
});

test('a notification says that its row was deleted', async ({ server, openDevice }) => {
  const { page, owner, row, mentionMember } = await openNotifications({ server, openDevice });
  await mentionMember('the drain is blocked', row);
  await owner.deleteRow(row);

  await getNotification(page, '^Unread.*This row was deleted').click();

  await expect(getNotification(page, '^Marco Rossi.*This row was deleted')).toBeVisible();
});

test('"Mark all read" survives an offline restart and syncs', async ({ server, openDevice }) => {
  const fixture = await openNotifications({ server, openDevice });
  const { device, page, mentionMember, listUnreadKinds } = fixture;
  await mentionMember('call me');
  await getNotification(page, '^Unread.*call me').waitFor();
  await device.setAirplaneMode(true);

  await getButton(page, 'Mark all read').click();
  await getButton(page, 'Mark all read').waitFor({ state: 'hidden' });
  await page.reload();

  await expect(getNotification(page, '^Marco Rossi.*call me')).toBeVisible();
  await page.getByRole('radio', { name: 'Unread' }).click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await device.setAirplaneMode(false);
  await expect.poll(listUnreadKinds).toEqual([]);
});

test('the e-mail switch is stored on the server', async ({ server, openDevice }) => {
  const { page, member } = await openNotifications({ server, openDevice }, { size: 'phone' });
  await page.getByRole('tab', { name: 'Account' }).click();

  await page.getByRole('switch', { name: 'E-mail me what I miss' }).click();

  await expect
    .poll(async () => (await member.request('GET', '/workspaces')).user.emailsNotifications)
    .toBe(false);
});
