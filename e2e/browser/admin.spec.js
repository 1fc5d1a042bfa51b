import { readFile } from 'node:fs/promises';

import { createOrganizationFixture } from '../support/createOrganizationFixture.js';
import { openAdminConsole } from './support/adminConsole.js';
import { expect, test } from './support/fixtures.js';
import { answerDialog, signInAndSync } from './support/sharedTable.js';

/** Runs in the page. The preview keeps its databases and files in the origin private file system. */
async function isTextStored(text) {
  async function containsText(handle) {
    if (handle.kind === 'file') return (await (await handle.getFile()).text()).includes(text);
    const children = await Array.fromAsync(handle.values());
    return (await Promise.all(children.map(containsText))).includes(true);
  }
  return containsText(await navigator.storage.getDirectory());
}

test('deactivating a user signs their open device out and erases it', async ({
  server,
  openDevice,
}) => {
  const { admin, member } = await createOrganizationFixture(server);
  const memberDevice = await openDevice({ size: 'phone' });
  const isRowStored = () => memberDevice.page.evaluate(isTextStored, 'North depot');
  await signInAndSync(memberDevice, member);
  await expect.poll(isRowStored).toBe(true);
  const adminDevice = await openDevice();
  await openAdminConsole(adminDevice, admin, 'Users');

  await adminDevice.page.getByRole('switch', { name: 'Marco Rossi is active' }).click();
  await answerDialog(adminDevice, 'Deactivate');

  await expect(memberDevice.page.getByText('Your account was deactivated')).toBeVisible();
  await expect(memberDevice.page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect.poll(isRowStored).toBe(false);
});

test('exports the audit entries that match the filters', async ({ server, openDevice }) => {
  const { admin, member } = await createOrganizationFixture(server);
  const device = await openDevice({ size: 'portrait' });
  const { page } = device;
  await openAdminConsole(device, admin, 'Audit log');
  await page.getByRole('button', { name: 'Person', exact: true }).click();
  await page.getByRole('button', { name: 'Marco Rossi', exact: true }).click();
  await page.getByRole('button', { name: 'Action', exact: true }).click();
  await page.getByRole('menuitem', { name: 'Sign-ins' }).click();
  await page.getByRole('button', { name: 'Date', exact: true }).click();
  await page.getByRole('menuitem', { name: 'Last 7 days' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text.trim().split('\n').slice(1)).toEqual([
    expect.stringContaining(`${member.email} signed in`),
  ]);
});
