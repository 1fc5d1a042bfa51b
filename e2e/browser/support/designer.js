import { expect } from '@playwright/test';

import { createApiUser } from '../../support/createApiUser.js';
import { signInAndSync } from './sharedTable.js';

/** Returns list choices whose ids are their labels in lower case. */
export function createChoices(labels) {
  return labels.map((label) => ({ id: label.toLowerCase(), label, color: '#1967ce' }));
}

/** Creates an owner with a workspace that has one table, "Visits". */
export async function createOwnedTable(server, { fields, rows = [], email }) {
  const owner = await createApiUser(server, { email });
  const workspace = await owner.createWorkspace();
  const table = await owner.createTable(workspace, { fields });
  for (const values of rows) await owner.createRow(table, values);
  return { owner, workspace, table };
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Signs in and opens the designer by its link, with the editor of `fieldName` when given. */
export async function openDesigner(device, { owner, table }, fieldName) {
  await signInAndSync(device, owner);
  const field = table.fields.find(({ name }) => name === fieldName);
  const query = `tableId=${table.id}${field ? `&fieldId=${field.id}` : ''}`;
  await device.page.goto(`/workspaces/${table.workspaceId}/designer?${query}`);
  await expect(device.page.getByRole('heading', { name: 'Table designer' })).toBeVisible();
}

/** `subject` is such as "field Site" or "choice Open". */
export async function chooseAction(page, subject, actionName) {
  await getButton(page, `Actions for ${subject}`).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

export function getListItems(page, listName) {
  return page.getByRole('list', { name: listName }).getByRole('listitem');
}

/** Presses the handle of `item` and moves it to the page coordinate `y`, without releasing it. */
export async function liftItem(page, item, y) {
  const handle = item.getByTestId('drag-handle');
  await handle.hover();
  const { x, width } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y, { steps: 25 });
}

/** Resolves to the server's live `tables` or `fields` of a workspace, in order. */
export async function listServerRecords(user, workspaceId, collectionName) {
  const page = await user.request('GET', `/sync/pull?workspaceId=${workspaceId}`);
  return page[collectionName]
    .filter((record) => !record.deletedAt)
    .sort((first, second) => first.position - second.position);
}
