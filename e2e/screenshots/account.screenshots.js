import { signInAndSync } from '../browser/support/sharedTable.js';
import { expect, people, test } from './support/fixtures.js';

test('account', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await signInAndSync(device, people.sofia);
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('heading', { name: 'Appearance' })).toBeVisible();
  await saveScreenshot('account');

  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByLabel('Name', { exact: true }).fill('');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await saveScreenshot('name-error');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await device.setAirplaneMode(true);
  await page.getByRole('tab', { name: 'Workspaces' }).click();
  await page.getByRole('button', { name: 'New workspace' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill('Roof survey');
  await page.getByRole('button', { name: 'Create workspace' }).click();
  await page.getByRole('button', { name: 'Workspace actions' }).waitFor();
  await page.goto('/account');
  await expect(page.getByText('1 unsent change')).toBeVisible();
  await saveScreenshot('unsent-change');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot('sign-out');
});
