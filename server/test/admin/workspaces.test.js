import { describe, expect, test } from 'vitest';
import { createRowItem } from '../support/items.js';
import {
  createGuestFixture,
  createOrganizationFixture,
  createOwnedWorkspace,
  waitForMail,
} from '../support/organizations.js';
import { createEmail, useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Tom owns a workspace that the admin is not in. */
async function createTomFixture() {
  const fixture = await createOrganizationFixture(server);
  const tom = await fixture.addUser('Tom Becker', `tom@${fixture.domain}`);
  const workspace = await createOwnedWorkspace(tom);
  const transferTo = ({ user }) =>
    fixture.admin.post(`/admin/workspaces/${workspace.workspaceId}/transfer`, { userId: user.id });
  return { ...fixture, ...workspace, tom, transferTo };
}

describe('metadata', () => {
  test('counts members, guests, rows and storage', async () => {
    const { admin, workspaceId, tableId, read } = await createGuestFixture(server);
    await admin.apply(workspaceId, [createRowItem(tableId), createRowItem(tableId)]);
    await admin.uploadFile(workspaceId, { content: Buffer.from('Notes') });

    expect((await read('/admin/workspaces')).workspaces).toMatchObject([
      { memberCount: 1, guestCount: 1, tableCount: 1, rowCount: 2, storageBytes: 5 },
    ]);
  });

  test('the overview totals only this organization', async () => {
    const { admin, guest, workspaceId, tableId, read } = await createGuestFixture(server);
    await admin.apply(workspaceId, [createRowItem(tableId)]);
    await guest.uploadFile((await createOwnedWorkspace(guest)).workspaceId);

    expect(await read('/admin/overview')).toMatchObject({
      users: { memberCount: 1, guestCount: 1, activeCount: 2, seenThisWeekCount: 1 },
      devices: { signedInCount: 1 },
      workspaces: { count: 1, withGuestsCount: 1, rowCount: 1, storageBytes: 0 },
    });
  });

  test('the activity counts changes and messages', async () => {
    const { tom, workspaceId, tableId, read } = await createTomFixture();
    await tom.apply(workspaceId, [createRowItem(tableId)]);
    await tom.postMessage(workspaceId);

    const { activity } = await read('/admin/overview');

    const sum = (name) => activity.reduce((total, day) => total + day[name], 0);
    expect([activity.length, sum('changeCount'), sum('messageCount')]).toEqual([30, 2, 1]);
  });

  test.each(['visits', 'becker'])('searching for "%s" finds the workspace', async (search) => {
    const { admin, workspaceId, read } = await createTomFixture();
    await createOwnedWorkspace(admin, 'Expenses');

    const { workspaces } = await read('/admin/workspaces', { search });

    expect(workspaces).toMatchObject([{ id: workspaceId }]);
  });

  test('a workspace whose only owner is deactivated needs an owner', async () => {
    const { admin, tom, workspaceId, read } = await createTomFixture();
    await createOwnedWorkspace(admin, 'Expenses');

    await admin.patch(tom.adminPath, { isActive: false }).expect(200);

    const { workspaces } = await read('/admin/workspaces', { filter: 'needsOwner' });
    expect(workspaces).toMatchObject([{ id: workspaceId, owners: [{ isActive: false }] }]);
  });

  test('an admin cannot read the content', async () => {
    const { admin, workspaceId } = await createTomFixture();

    expect((await admin.requestPull(workspaceId)).status).toBe(404);
  });
});

describe('a transfer', () => {
  test('makes the recipient the owner and the previous owner an editor', async () => {
    const { tom, addUser, transferTo } = await createTomFixture();
    const lena = await addUser();

    await transferTo(lena).expect(200);

    expect(await lena.listWorkspaces()).toMatchObject([{ role: 'owner' }]);
    expect(await tom.listWorkspaces()).toMatchObject([{ role: 'editor' }]);
  });

  test('promotes an existing member', async () => {
    const { addUser, invite, transferTo } = await createTomFixture();
    const lena = await addUser();
    await invite(lena, 'viewer').expect(201);

    const { body } = await transferTo(lena).expect(200);

    expect(body).toMatchObject({ owners: [{ id: lena.user.id }], memberCount: 2 });
  });

  test('to the admin is mailed to the previous owner', async () => {
    const { admin, tom, transferTo } = await createTomFixture();

    await transferTo(admin).expect(200);

    expect((await waitForMail(server, tom, 'has a new owner')).text).toContain('to Anna Weber');
  });

  test('is audited', async () => {
    const { admin, domain, transferTo, listSentences } = await createTomFixture();

    await transferTo(admin).expect(200);

    expect(await listSentences({ action: 'workspace.transfer' })).toEqual([
      `Anna Weber transferred the workspace “Site visits” from Tom Becker (tom@${domain}) to Anna Weber (anna@${domain}).`,
    ]);
  });

  test('to a guest is refused', async () => {
    const { invite, transferTo } = await createTomFixture();
    const guest = await server.createClient();
    await invite(guest).expect(201);

    expect((await transferTo(guest)).status).toBe(400);
  });
});

describe('with guest invitations switched off', () => {
  async function createPolicyFixture() {
    const fixture = await createTomFixture();
    await fixture.admin.patch('/admin/policy', { allowsGuestInvitations: false }).expect(200);
    return fixture;
  }
  const outsider = { user: { email: createEmail('partner.example') } };

  test('a member cannot invite a guest', async () => {
    const { tom, workspaceId, invite } = await createPolicyFixture();

    const response = await invite(outsider);

    expect(response.body.error.code).toBe('guests_not_allowed');
    expect((await tom.pull(workspaceId)).members).toHaveLength(1);
  });

  test('a member can invite a colleague without an account', async () => {
    const { domain, invite } = await createPolicyFixture();

    expect((await invite({ user: { email: createEmail(domain) } })).status).toBe(201);
  });

  test('an admin can invite a guest', async () => {
    const { invite } = await createOwnedWorkspace((await createPolicyFixture()).admin);

    expect((await invite(outsider)).status).toBe(201);
  });

  test("another organization's admin cannot invite a guest as an owner", async () => {
    const { admin, membersPath, invite } = await createTomFixture();
    const { admin: otherAdmin } = await createOrganizationFixture(server);
    await invite(otherAdmin, 'owner').expect(201);
    await admin.patch('/admin/policy', { allowsGuestInvitations: false }).expect(200);

    const response = await otherAdmin.post(membersPath, { ...outsider.user, role: 'viewer' });

    expect(response.body.error.code).toBe('guests_not_allowed');
  });
});
