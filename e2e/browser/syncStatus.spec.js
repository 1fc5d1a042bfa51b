import { expireSessions } from '../support/expireSessions.js';
import { expect, test } from './support/fixtures.js';
import { answerDialog, createSharedTable, editRow, signInAndSync } from './support/sharedTable.js';

/** Leaves the editor offline on Sync status, with `values` saved but unsent. */
async function editOffline(server, openDevice, values) {
  const fixture = await createSharedTable(server);
  const device = await openDevice();
  await signInAndSync(device, fixture.editor);
  await device.setAirplaneMode(true);
  await editRow(device, fixture.row, values);
  await device.page.getByRole('tab', { name: 'Sync' }).click();
  const notesChange = device.page.getByRole('group', { name: /Notes$/ });
  return { ...fixture, device, page: device.page, notesChange };
}

test('counts a waiting change until it has synced', async ({ server, openDevice }) => {
  const { device, page } = await editOffline(server, openDevice, { Notes: 'Gate is stuck' });
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await expect(page.getByLabel('1 change waiting', { exact: true })).toBeVisible();

  await device.setAirplaneMode(false);

  await expect(page.getByRole('heading', { name: 'Everything is synced' })).toBeVisible();
  await expect(page.getByText(/^Last synced today at/)).toBeVisible();
});

test('Discard keeps the current value', async ({ server, openDevice }) => {
  const { device, page, notesChange, owner, row, table } = await editOffline(server, openDevice, {
    Notes: 'Gate is stuck',
  });
  await owner.setValues(row, { Notes: 'Gate repaired' });
  await device.setAirplaneMode(false);

  await notesChange.getByRole('button', { name: 'Discard' }).click();
  await answerDialog(device, 'Discard');

  await expect(page.getByRole('heading', { name: 'Nothing needs attention' })).toBeVisible();
  expect(await owner.getRows(table)).toMatchObject([{ Notes: 'Gate repaired' }]);
});

test('opens the row of a failed value', async ({ server, openDevice }) => {
  const { device, page, notesChange, owner, row } = await editOffline(server, openDevice, {
    Notes: 'Gate is stuck',
  });
  await owner.setValues(row, { Notes: 'Gate repaired' });
  await device.setAirplaneMode(false);

  await notesChange.getByRole('button', { name: 'Open row' }).click();

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Gate repaired');
});

test('Retry on a deleted row restores it with the value', async ({ server, openDevice }) => {
  const { device, notesChange, owner, row, table } = await editOffline(server, openDevice, {
    Notes: 'Gate is stuck',
  });
  await owner.deleteRow(row);
  await device.setAirplaneMode(false);
  await expect(notesChange).toContainText('Row was deleted elsewhere');

  await notesChange.getByRole('button', { name: 'Retry' }).click();
  await answerDialog(device, 'Restore and retry');

  await expect
    .poll(() => owner.getRows(table))
    .toEqual([{ Site: 'North depot', Reading: 100, Notes: 'Gate is stuck' }]);
});

test('lets a removed member copy their unsent text', async ({ server, openDevice }) => {
  const { device, page, notesChange, owner, workspace, membership } = await editOffline(
    server,
    openDevice,
    { Notes: 'Gate is stuck' },
  );
  await owner.request('DELETE', `/workspaces/${workspace.id}/members/${membership.id}`);
  await device.setAirplaneMode(false);
  await expect(notesChange).toContainText('You can retry if an owner invites you again.');

  await notesChange.getByRole('button', { name: 'Copy' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Gate is stuck');
});

test('Retry all sends every failed value', async ({ server, openDevice }) => {
  const { device, page, owner, row, table } = await editOffline(server, openDevice, {
    Reading: '200',
    Notes: 'Gate is stuck',
  });
  await owner.setValues(row, { Reading: 300, Notes: 'Gate repaired' });
  await device.setAirplaneMode(false);

  await page.getByRole('button', { name: 'Retry all' }).click();
  await answerDialog(device, 'Retry all');

  await expect
    .poll(() => owner.getRows(table))
    .toMatchObject([{ Reading: 200, Notes: 'Gate is stuck' }]);
});

test('offers Sign in when the server has ended the session', async ({ server, openDevice }) => {
  const { device, page, editor } = await editOffline(server, openDevice, {
    Notes: 'Gate is stuck',
  });
  await expireSessions(server, editor);

  await device.setAirplaneMode(false);

  await expect(page.getByRole('heading', { name: 'Your session has ended' })).toBeVisible();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL(/\/sign-in$/);
});
