import { createApiUser } from '../support/createApiUser.js';
import { expect, test } from './support/fixtures.js';
import { answerDialog, createSharedTable, editRow, signInAndSync } from './support/sharedTable.js';

/** Leaves the editor offline, with one unsent change, at the sign-out question. */
async function startSignOutWithUnsentChange(server, openDevice) {
  const fixture = await createSharedTable(server);
  const device = await openDevice();
  await signInAndSync(device, fixture.editor);
  await device.setAirplaneMode(true);
  await editRow(device, fixture.row, { Notes: 'Gate is stuck' });
  await device.page.getByRole('tab', { name: 'Account' }).click();
  await device.page.getByRole('button', { name: 'Sign out' }).click();
  await expect(
    device.page.getByRole('alertdialog', { name: 'You have 1 unsent change' }),
  ).toBeVisible();
  return { ...fixture, device };
}

async function reconnectAndSignIn(device, user) {
  await expect(device.page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await device.setAirplaneMode(false);
  await signInAndSync(device, user);
}

test('keeps unsent changes for their author while another user has the device', async ({
  server,
  openDevice,
}) => {
  const { device, owner, editor, table } = await startSignOutWithUnsentChange(server, openDevice);
  await answerDialog(device, 'Keep and sign out');

  await reconnectAndSignIn(device, owner);
  expect(await owner.getRows(table)).toMatchObject([{ Notes: null }]);

  await device.page.getByRole('tab', { name: 'Account' }).click();
  await device.page.getByRole('button', { name: 'Sign out' }).click();
  await answerDialog(device, 'Sign out');
  await signInAndSync(device, editor);
  await expect.poll(() => owner.getRows(table)).toMatchObject([{ Notes: 'Gate is stuck' }]);
});

test('never sends changes that were discarded at sign-out', async ({ server, openDevice }) => {
  const { device, editor, table } = await startSignOutWithUnsentChange(server, openDevice);

  await answerDialog(device, 'Discard and sign out');
  await answerDialog(device, 'Discard');
  await reconnectAndSignIn(device, editor);

  expect(await editor.getRows(table)).toMatchObject([{ Notes: null }]);
});

test('shows the next user none of the previous user’s workspaces', async ({
  server,
  openDevice,
}) => {
  const { device } = await startSignOutWithUnsentChange(server, openDevice);

  await answerDialog(device, 'Keep and sign out');
  await reconnectAndSignIn(device, await createApiUser(server));

  await expect(device.page.getByText('No workspaces yet')).toBeVisible();
});

test('saves a new name on the server', async ({ server, openDevice }) => {
  const user = await createApiUser(server);
  const device = await openDevice({ size: 'phone' });
  const { page } = device;
  await device.signIn(user);
  await page.getByRole('tab', { name: 'Account' }).click();

  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Robin Okafor');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Robin Okafor', { exact: true })).toBeVisible();
  expect((await user.request('GET', '/me')).user.displayName).toBe('Robin Okafor');
});

test('keeps the chosen appearance after a restart', async ({ server, openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn(await createApiUser(server));
  await page.getByRole('tab', { name: 'Account' }).click();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
