import { createApiUser } from '../support/createApiUser.js';
import { expect, people, test } from './support/fixtures.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const isPhone = (page) => page.viewportSize().width < 760;

async function openWorkspace(device, person, name = 'Site visits') {
  await device.signIn(person);
  await device.page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
  await device.page.getByText('Up to date').last().waitFor();
}

async function pressTableAction(page, name) {
  if (!isPhone(page)) return getButton(page, name).click();
  await getButton(page, 'Table options').click();
  return page.getByRole('menuitem', { name }).click();
}

test('grid', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await openWorkspace(device, people.anna);
  await expect(getButton(page, 'Status column')).toBeVisible();
  await saveScreenshot('grid');

  await pressTableAction(page, 'Columns');
  await expect(getButton(page, 'Reset columns')).toBeVisible();
  await saveScreenshot('columns');
  await getButton(page, 'Done').click();

  await page.getByRole('searchbox').fill('warehuose');
  await expect(page.getByText('No exact match')).toBeVisible();
  await saveScreenshot('similar-rows');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No matching rows')).toBeVisible();
  await saveScreenshot('no-matches');
  await page.getByRole('searchbox').fill('');

  await getButton(page, 'Status column').click();
  await page.getByRole('menuitem', { name: 'Hide column' }).click({ trial: true });
  await saveScreenshot('column-menu');
});

test('selection', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await openWorkspace(device, people.anna);
  await pressTableAction(page, 'Select rows');
  for (const index of [1, 2, 4]) await page.getByRole('checkbox').nth(index).click();
  await saveScreenshot('selection');

  await getButton(page, 'Set value').click();
  await page.getByRole('combobox', { name: 'Field' }).click();
  await page.getByRole('radio', { name: 'Technician' }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await saveScreenshot('set-value');
});

test('editing in place', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await openWorkspace(device, people.anna);
  await device.setAirplaneMode(true);
  await getButton(page, 'Status of Harbor warehouse 3').first().click();
  // A phone opens Row detail instead of an editor.
  await expect(page.getByRole(isPhone(page) ? 'combobox' : 'radio').first()).toBeVisible();
  await saveScreenshot('pressed-cell');
  if (isPhone(page)) return;

  await page.getByRole('radio', { name: 'Done' }).click();
  await getButton(page, 'Meter reading of Airport cold store').first().click();
  await page.getByRole('textbox', { name: 'Meter reading' }).fill('12,.5');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('invalid-cell');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'North depot').first().click();
  await expect(page.getByRole('heading', { name: 'North depot' })).toBeVisible();
  await saveScreenshot('row-detail');
});

test('viewer', async ({ device, saveScreenshot }) => {
  await openWorkspace(device, people.tom);
  await expect(device.page.getByText('View only')).toBeVisible();
  await saveScreenshot('viewer');
});

test('empty states', async ({ device, server, saveScreenshot }) => {
  const { page } = device;
  const owner = await createApiUser(server, { email: 'robin.clarke@northwind.example' });
  const workspace = await owner.createWorkspace({ name: 'Roof surveys' });
  await openWorkspace(device, owner, workspace.name);
  await expect(page.getByRole('heading', { name: 'No tables yet' })).toBeVisible();
  await saveScreenshot('no-tables');

  const table = await owner.createTable(workspace, { name: 'Roofs', fields: [{ name: 'Name' }] });
  await expect(getButton(page, 'Add a row')).toBeVisible();
  await saveScreenshot('no-rows');

  await owner.push(workspace.id, [{ type: 'table.delete', id: table.id }]);
  await expect(page.getByText('This table was deleted')).toBeVisible();
  await saveScreenshot('deleted-table');
});
