import { createApiUser, createEmail } from '../support/createApiUser.js';
import { getMessages } from '../support/inbox.js';
import { expect, test } from './support/fixtures.js';
import { answerDialog, createSharedTable, signInAndSync } from './support/sharedTable.js';

async function openMembers(openDevice, { user, workspace, size }) {
  const device = await openDevice({ size });
  await signInAndSync(device, user);
  await device.page.goto(`/workspaces/${workspace.id}/members`);
  await expect(device.page.getByRole('heading', { name: 'People with access' })).toBeVisible();
  return device;
}

async function fillInvitation(page, text) {
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByLabel('E-mail addresses').fill(text);
}

async function chooseAccess(page, memberName, actionName) {
  await page.getByRole('button', { name: `Change access for ${memberName}` }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

async function listWorkspaceRoles(user) {
  const { workspaces } = await user.request('GET', '/workspaces');
  return workspaces.map(({ role }) => role);
}

test('mails an invitation that gives the chosen role', async ({ server, openDevice }) => {
  const { owner, workspace } = await createSharedTable(server);
  const { page } = await openMembers(openDevice, { user: owner, workspace, size: 'phone' });
  const email = createEmail();

  await fillInvitation(page, email);
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('group', { name: email })).toContainText('Invited');
  await expect
    .poll(() => getMessages(server, email))
    .toMatchObject([
      { subject: expect.stringContaining('Site visits'), link: expect.stringContaining('/join') },
    ]);
  expect(await listWorkspaceRoles(await createApiUser(server, { email }))).toEqual(['viewer']);
});

test('reports a result for each pasted address', async ({ server, openDevice }) => {
  const { owner, editor, workspace } = await createSharedTable(server);
  const colleague = await createApiUser(server);
  const newEmail = createEmail();
  const { page } = await openMembers(openDevice, { user: owner, workspace });

  await fillInvitation(page, `Marco Rossi <${editor.email}>; ${colleague.email}\n${newEmail}`);
  await page.getByRole('button', { name: 'Send 3 invitations' }).click();

  await expect(
    page.getByRole('dialog', { name: '2 of 3 invited' }).getByRole('group'),
  ).toContainText([
    `${editor.email}Already a member or invited`,
    `${colleague.email}Has access now`,
    `${newEmail}Invitation on its way`,
  ]);
});

test('names a mistyped address and keeps the typed text', async ({ server, openDevice }) => {
  const { owner, workspace } = await createSharedTable(server);
  const { page } = await openMembers(openDevice, { user: owner, workspace });

  await fillInvitation(page, 'lena@example.com, tom@example');
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByText('“tom@example” isn’t an e-mail address')).toBeVisible();
  await expect(page.getByLabel('E-mail addresses')).toHaveValue('lena@example.com, tom@example');
});

test('changes a member’s role', async ({ server, openDevice }) => {
  const { owner, editor, workspace } = await createSharedTable(server);
  const { page } = await openMembers(openDevice, { user: owner, workspace });

  await chooseAccess(page, 'Marco Rossi', 'Viewer');

  await expect(page.getByRole('group', { name: 'Marco Rossi' })).toContainText('Viewer');
  expect(await listWorkspaceRoles(editor)).toEqual(['viewer']);
});

test('removes a member after a confirmation by name', async ({ server, openDevice }) => {
  const { owner, editor, workspace } = await createSharedTable(server);
  const device = await openMembers(openDevice, { user: owner, workspace, size: 'phone' });

  await chooseAccess(device.page, 'Marco Rossi', 'Remove from workspace');
  await expect(device.page.getByRole('alertdialog', { name: 'Remove Marco Rossi?' })).toBeVisible();
  await answerDialog(device, 'Remove');

  await expect(device.page.getByRole('group', { name: 'Marco Rossi' })).toBeHidden();
  expect(await listWorkspaceRoles(editor)).toEqual([]);
});

test('explains why the only owner cannot take another role', async ({ server, openDevice }) => {
  const { owner, workspace } = await createSharedTable(server);
  const device = await openMembers(openDevice, { user: owner, workspace });

  await chooseAccess(device.page, 'Anna Weber', 'Editor');
  await answerDialog(device, 'Change my role');

  await expect(
    device.page.getByRole('alertdialog', { name: 'You’re the only owner' }),
  ).toContainText('Make someone else an owner first.');
});

test('shows an editor the members without controls', async ({ server, openDevice }) => {
  const { editor, workspace } = await createSharedTable(server);

  const { page } = await openMembers(openDevice, { user: editor, workspace });

  await expect(page.getByRole('group', { name: 'Anna Weber' })).toContainText('Owner');
  await expect(page.getByRole('button', { name: /^Invite$|Change access/ })).toHaveCount(0);
});

test('lets an editor leave', async ({ server, openDevice }) => {
  const { editor, workspace } = await createSharedTable(server);
  const device = await openMembers(openDevice, { user: editor, workspace });

  await device.page.getByRole('button', { name: 'Leave workspace' }).click();
  await answerDialog(device, 'Leave');

  await expect(device.page.getByText('No workspaces yet')).toBeVisible();
  expect(await listWorkspaceRoles(editor)).toEqual([]);
});

test('says that sharing needs a connection', async ({ server, openDevice }) => {
  const { owner, workspace } = await createSharedTable(server);
  const device = await openMembers(openDevice, { user: owner, workspace });

  await device.setAirplaneMode(true);

  await expect(device.page.getByText('Changing who has access needs a connection.')).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Invite', exact: true })).toBeDisabled();
});

test('offers Invite once a workspace created offline has synced', async ({
  server,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await signInAndSync(device, await createApiUser(server));
  await device.setAirplaneMode(true);
  await page.getByRole('button', { name: 'New workspace' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill('Roof survey');
  await page.getByRole('button', { name: 'Create workspace' }).click();
  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByText('This workspace hasn’t synced yet')).toBeVisible();

  await device.setAirplaneMode(false);

  await expect(page.getByRole('button', { name: 'Invite', exact: true })).toBeEnabled();
});

test('searches a long member list', async ({ server, openDevice }) => {
  const { owner, workspace } = await createSharedTable(server);
  for (let index = 0; index < 8; index += 1) {
    await owner.addMember(workspace, { email: createEmail() }, 'viewer');
  }
  const { page } = await openMembers(openDevice, { user: owner, workspace });

  await page.getByRole('searchbox', { name: 'Search name or e-mail' }).fill('rossi');

  await expect(page.getByRole('group')).toHaveText([/Marco Rossi/]);
});
