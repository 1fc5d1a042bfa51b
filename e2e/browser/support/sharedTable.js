import { expect } from '@playwright/test';

import { createApiUser } from '../../support/createApiUser.js';

/** Creates a workspace that an owner shares with an editor, with one table and one row. */
export async function createSharedTable(server, { isShared = true } = {}) {
  const owner = await createApiUser(server, { displayName: 'Anna Weber' });
  const editor = await createApiUser(server, { displayName: 'Marco Rossi' });
  const workspace = await owner.createWorkspace();
  const membership = isShared ? await owner.addMember(workspace, editor, 'editor') : null;
  const table = await owner.createTable(workspace, {
    fields: [{ name: 'Site' }, { name: 'Reading', type: 'number' }, { name: 'Notes' }],
  });
  const row = await owner.createRow(table, { Site: 'North depot', Reading: 100 });
  return { owner, editor, workspace, membership, table, row };
}

/** Signs in and resolves when the first download has finished. */
export async function signInAndSync(device, user) {
  await device.signIn(user);
  await expect(device.page.getByRole('link', { name: 'Sync status: Up to date' })).toBeVisible();
}

export async function openRow({ page }, row) {
  await page.goto(`/workspaces/${row.table.workspaceId}/rows/${row.id}`);
}

/** Opens the row by its link and saves `values`, a map from field name to typed text. */
export async function editRow(device, row, values) {
  const { page } = device;
  await openRow(device, row);
  for (const [name, text] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Changes saved')).toBeVisible();
}

export async function answerDialog({ page }, buttonName) {
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: buttonName, exact: true })
    .click();
}
