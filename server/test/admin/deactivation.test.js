import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { sendInvitationMail } from '../../src/members/invitationMail.js';
import { sendMentionMail } from '../../src/notifications/mentionMail.js';
import { createMentionData, createRowItem } from '../support/items.js';
import {
  createGuestFixture,
  createOrganizationFixture,
  createOwnedWorkspace,
} from '../support/organizations.js';
import { connectToSecondInstance, drainEvents } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const deactivate = (admin, client) =>
  admin.patch(client.adminPath, { isActive: false }).expect(200);
const activate = (admin, client) => admin.patch(client.adminPath, { isActive: true }).expect(200);

/** Runs a job's task and returns the mail that it sent. */
async function collectMail(task, payload) {
  const mails = [];
  await task({ ...server.context, mailer: { sendMail: (mail) => mails.push(mail) } }, payload);
  return mails;
}

describe('a deactivated member', () => {
  test('gets the error that makes the device erase its data', async () => {
    const { admin, addUser } = await createOrganizationFixture(server);
    const tom = await addUser();

    await deactivate(admin, tom);

    expect((await tom.get('/workspaces')).body.error.code).toBe('account_deactivated');
  });

  test('loses a socket on another instance', async () => {
    const { admin, addUser } = await createOrganizationFixture(server);
    const tom = await addUser();
    const { socket } = await connectToSecondInstance(server, tom);

    await deactivate(admin, tom);

    await expect.poll(() => socket.connected).toBe(false);
  });

  test('stays signed out on old devices after activation', async () => {
    const { admin, addUser } = await createOrganizationFixture(server);
    const tom = await addUser();
    await deactivate(admin, tom);

    await activate(admin, tom);

    expect((await tom.get('/me')).body.error.code).toBe('session_revoked');
  });

  test('has their workspaces again after activation', async () => {
    const { admin, addUser } = await createOrganizationFixture(server);
    const tom = await addUser();
    await createOwnedWorkspace(tom);
    await deactivate(admin, tom);

    await activate(admin, tom);

    expect(await (await server.signIn(tom.user.email)).listWorkspaces()).toHaveLength(1);
  });

  test('cannot be invited', async () => {
    const { admin, addUser } = await createOrganizationFixture(server);
    const tom = await addUser();
    await deactivate(admin, tom);

    const response = await (await createOwnedWorkspace(admin)).invite(tom);

    expect(response.body.error.code).toBe('user_deactivated');
  });
});

describe('a deactivated guest', () => {
  test('reaches the other members as deactivated in their next pull', async () => {
    const { admin, guest, workspaceId } = await createGuestFixture(server);
    const { cursor } = await admin.pull(workspaceId);

    await deactivate(admin, guest);

    expect((await admin.pull(workspaceId, cursor)).members).toMatchObject([
      { userId: guest.user.id, status: 'deactivated' },
    ]);
  });

  test("keeps the session and other organizations' workspaces", async () => {
    const { admin, guest } = await createGuestFixture(server);
    await createOwnedWorkspace(guest, 'Private');

    await deactivate(admin, guest);

    expect(await guest.listWorkspaces()).toMatchObject([{ name: 'Private' }]);
  });

  test('is told that their workspaces changed, and nothing after it', async () => {
    const { admin, guest, workspaceId, tableId } = await createGuestFixture(server);
    const connection = await guest.connectSocket();

    await deactivate(admin, guest);
    await admin.apply(workspaceId, [createRowItem(tableId)]);
    await admin.postMessage(workspaceId, createMentionData([guest]));

    expect(await drainEvents(server, guest, connection)).toEqual([['workspaces:changed', {}]]);
  });

  test('cannot send a message through an open socket', async () => {
    const { admin, guest, workspaceId } = await createGuestFixture(server);
    const { socket } = await guest.connectSocket();
    await deactivate(admin, guest);

    const message = { workspaceId, clientId: randomUUID(), body: 'Hello' };

    expect(await socket.emitWithAck('message:send', message)).toMatchObject({ code: 'forbidden' });
  });

  test('no longer lists earlier notifications', async () => {
    const { admin, guest } = await createGuestFixture(server);

    await deactivate(admin, guest);

    expect(await guest.listNotifications('invite')).toEqual([]);
  });

  test('gets no mail about an earlier mention', async () => {
    const { admin, guest, workspaceId } = await createGuestFixture(server);
    await admin.postMessage(workspaceId, createMentionData([guest]));

    await deactivate(admin, guest);

    const payload = { userIds: [guest.user.id], notifiedAt: new Date().toISOString() };
    expect(await collectMail(sendMentionMail, payload)).toEqual([]);
  });

  test('gets no mail about an earlier invitation', async () => {
    const { admin, guest } = await createGuestFixture(server);
    const [{ membershipId }] = await guest.listWorkspaces();

    await deactivate(admin, guest);

    expect(await collectMail(sendInvitationMail, { membershipId })).toEqual([]);
  });

  test('cannot be invited to another workspace of the organization', async () => {
    const { admin, guest } = await createGuestFixture(server);
    await deactivate(admin, guest);

    const response = await (await createOwnedWorkspace(admin)).invite(guest);

    expect(response.body.error.code).toBe('user_deactivated');
  });

  test('does not count as the remaining owner', async () => {
    const { admin, guest, membersPath } = await createGuestFixture(server);
    const getPath = async (client) =>
      `${membersPath}/${(await client.listWorkspaces())[0].membershipId}`;
    await admin.patch(await getPath(guest), { role: 'owner' }).expect(200);
    await deactivate(admin, guest);

    const response = await admin.delete(await getPath(admin));

    expect(response.body.error.code).toBe('last_owner');
  });

  test('has the workspace again after activation', async () => {
    const { admin, guest } = await createGuestFixture(server);
    await deactivate(admin, guest);

    await activate(admin, guest);

    expect(await guest.listWorkspaces()).toHaveLength(1);
  });

  test('stays deactivated in their own organization when the host activates them', async () => {
    const { admin, guest, home } = await createGuestFixture(server);
    await deactivate(admin, guest);
    await deactivate(home.admin, guest);

    await activate(admin, guest);

    expect((await home.read(guest.adminPath)).isActive).toBe(false);
  });
});
