import { signInAndSync } from '../browser/support/sharedTable.js';
import { createApiUser } from '../support/createApiUser.js';
import { expect, people, test } from './support/fixtures.js';

test('members', async ({ device, server, saveScreenshot }) => {
  const { page } = device;
  const { priya, marco, lena, omar, tom, maria, jonas } = people;
  const owner = await createApiUser(server, { email: priya.email });
  const workspace = await owner.createWorkspace({ name: 'Solar roof survey' });
  for (const editor of [marco, lena, maria]) await owner.addMember(workspace, editor, 'editor');
  for (const viewer of [omar, tom, jonas, { email: 'facilities.procurement@eastquay.example' }]) {
    await owner.addMember(workspace, viewer, 'viewer');
  }
  await signInAndSync(device, priya);
  await page.goto(`/workspaces/${workspace.id}/members`);
  await expect(page.getByRole('link', { name: 'Sync status: Up to date' })).toBeVisible();
  await saveScreenshot('list');

  await page.getByRole('button', { name: 'Change access for Marco Rossi' }).click();
  await expect(page.getByRole('menuitem', { name: 'Viewer' })).toBeVisible();
  await saveScreenshot('role-menu');
  await page.getByRole('menuitem', { name: 'Remove from workspace' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot('remove');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByLabel('E-mail addresses').fill(`noor@eastquay.example, ${tom.email}`);
  await saveScreenshot('invite');
  await page.getByRole('button', { name: 'Send 2 invitations' }).click();
  await expect(page.getByText('1 of 2 invited')).toBeVisible();
  await saveScreenshot('invite-result');
  await page.getByRole('button', { name: 'Done' }).click();

  await device.setAirplaneMode(true);
  await page.getByRole('searchbox').fill('Quarry');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await saveScreenshot('offline-no-search-result');
  await owner.push(workspace.id, [{ type: 'workspace.delete' }]);
});
