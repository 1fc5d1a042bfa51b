import { editRow, signInAndSync } from '../browser/support/sharedTable.js';
import { createApiUser } from '../support/createApiUser.js';
import { expireSessions } from '../support/expireSessions.js';
import { expect, people, test } from './support/fixtures.js';

const fields = [
  { name: 'Site' },
  { name: 'Meter reading', type: 'number', options: { decimals: 1 } },
  { name: 'Notes' },
];

test('sync status', async ({ device, server, saveScreenshot }) => {
  const { page } = device;
  const owner = await createApiUser(server, { email: people.marco.email });
  const workspace = await owner.createWorkspace({ name: 'Meter round' });
  const membership = await owner.addMember(workspace, people.lena, 'editor');
  const table = await owner.createTable(workspace, { fields });
  const depot = await owner.createRow(table, { Site: 'North depot' });
  const kiosk = await owner.createRow(table, { Site: 'Bridge Street kiosk' });
  await signInAndSync(device, people.lena);
  await page.getByRole('tab', { name: 'Sync' }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await saveScreenshot('synced');

  await device.setAirplaneMode(true);
  await editRow(device, kiosk, { Notes: 'Shutter motor replaced' });
  await editRow(device, depot, { 'Meter reading': '4790' });
  await page.goto('/sync');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await saveScreenshot('offline');

  await owner.setValues(depot, { 'Meter reading': 4812.5 });
  await owner.deleteRow(kiosk);
  await device.setAirplaneMode(false);
  await expect(page.getByText('Marco Rossi changed this after you')).toBeVisible();
  await saveScreenshot('failed-changes');

  await page
    .getByRole('group', { name: /Notes$/ })
    .getByRole('button', { name: 'Retry' })
    .click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot('restore-row');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await owner.request('DELETE', `/workspaces/${workspace.id}/members/${membership.id}`);
  await expect(page.getByText('if an owner invites you again').first()).toBeVisible();
  await saveScreenshot('access-lost');
  await owner.push(workspace.id, [{ type: 'workspace.delete' }]);
});

test('expired session', async ({ device, server, saveScreenshot }) => {
  const { page } = device;
  const user = await createApiUser(server, { email: people.omar.email });
  await signInAndSync(device, user);
  await page.getByRole('tab', { name: 'Sync' }).click();

  await expireSessions(server, user);
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByRole('heading', { name: 'Your session has ended' })).toBeVisible();
  await saveScreenshot('session-expired');
});
