import { expect, test } from './support/fixtures.js';
import { createSharedTable, editRow, openRow, signInAndSync } from './support/sharedTable.js';

async function expectOpenRow({ page }, values) {
  for (const [name, text] of Object.entries(values)) {
    await expect(page.getByRole('textbox', { name, exact: true })).toHaveValue(text);
  }
}

test('two devices that edit one row offline end with the same data', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const { owner, editor, table, row } = await createSharedTable(server, { isShared: false });
  const tablet = await openDevice();
  const phone = await openDevice({ size: 'phone' });

  await test.step('both sign in and share the workspace', async () => {
    await signInAndSync(tablet, owner);
    await signInAndSync(phone, editor);
    await tablet.page.getByRole('button', { name: /^Site visits,/ }).click();
    await tablet.page.getByRole('tab', { name: 'Members' }).click();
    await tablet.page.getByRole('button', { name: 'Invite', exact: true }).click();
    await tablet.page.getByLabel('E-mail addresses').fill(editor.email);
    await tablet.page.getByRole('button', { name: 'Send invitation' }).click();
    await phone.page.getByRole('button', { name: /^Site visits,/ }).click();
    await expect(phone.page.getByText('North depot', { exact: true })).toBeVisible();
  });

  await test.step('both edit the row offline, the tablet last', async () => {
    await phone.setAirplaneMode(true);
    await tablet.setAirplaneMode(true);
    await editRow(phone, row, { Reading: '200', Notes: 'Gate is stuck' });
    await editRow(tablet, row, { Reading: '300' });
  });

  await test.step('the edits survive a reload while the API is unreachable', async () => {
    await phone.page.reload();
    await tablet.page.reload();
    await expectOpenRow(phone, { Reading: '200', Notes: 'Gate is stuck' });
    await expectOpenRow(tablet, { Reading: '300', Notes: '' });
  });

  await test.step('after reconnecting, both show the later value and the merged one', async () => {
    await tablet.setAirplaneMode(false);
    await expect.poll(() => owner.getRows(table)).toMatchObject([{ Reading: 300 }]);
    await phone.setAirplaneMode(false);
    await expectOpenRow(phone, { Reading: '300', Notes: 'Gate is stuck' });
    await expectOpenRow(tablet, { Reading: '300', Notes: 'Gate is stuck' });
  });

  const failedChange = phone.page.getByRole('group', { name: 'North depot · Reading' });
  await test.step('the losing value is in its author’s failed list', async () => {
    await phone.page.goto('/sync');
    await expect(failedChange).toContainText('Anna Weber changed this after you');
    await expect(failedChange).toContainText('Yours200Now300');
  });

  await test.step('Retry applies it on both devices', async () => {
    await failedChange.getByRole('button', { name: 'Retry' }).click();
    await expect(phone.page.getByRole('heading', { name: 'Everything is synced' })).toBeVisible();
    await expectOpenRow(tablet, { Reading: '200', Notes: 'Gate is stuck' });
    await openRow(phone, row);
    await expectOpenRow(phone, { Reading: '200', Notes: 'Gate is stuck' });
  });
});
