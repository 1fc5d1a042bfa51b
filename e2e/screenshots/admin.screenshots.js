import { openAdminSection } from '../browser/support/adminConsole.js';
import { answerDialog } from '../browser/support/sharedTable.js';
import { expect, people, test } from './support/fixtures.js';

test('admin console', async ({ device, saveScreenshot }) => {
  const { page } = device;
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  await device.signIn(people.anna);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await expect(page.getByText('Northwind Facilities · northwind.example')).toBeVisible();
  await saveScreenshot('home');

  await openAdminSection(device, 'Overview');
  await expect(page.getByRole('heading', { name: 'Activity' })).toBeVisible();
  await saveScreenshot('overview');

  await openAdminSection(device, 'Users');
  await expect(getButton(/^Anna Weber,/)).toBeVisible();
  await saveScreenshot('users');
  await page.getByRole('searchbox').fill('Marco Rossi');
  await getButton(/^Marco Rossi,/).click();
  await expect(page.getByRole('heading', { name: 'Access' })).toBeVisible();
  await saveScreenshot('user');
  await page.getByRole('switch', { name: 'Active', exact: true }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot('deactivate');
  await answerDialog(device, 'Cancel');
  await getButton('Close').click();
  await page.getByRole('searchbox').fill('Quarry');
  await expect(page.getByText('No results')).toBeVisible();
  await saveScreenshot('no-result');

  await openAdminSection(device, 'Devices');
  await expect(getButton(/Last sync/).first()).toBeVisible();
  await saveScreenshot('devices');

  await openAdminSection(device, 'API keys');
  await getButton('New key').click();
  await page.getByLabel('Label', { exact: true }).fill('Meter readings import');
  await getButton('Choose workspaces').click();
  await page.getByRole('checkbox').first().click();
  await saveScreenshot('key-workspaces');
  await getButton('Done').click();
  await saveScreenshot('new-key');
  await getButton('Create key').click();
  await expect(getButton('Copy')).toBeVisible();
  await saveScreenshot('created-key');
  await getButton('Copy').click();
  await getButton('Done').click();
  await saveScreenshot('keys');

  await openAdminSection(device, 'Workspaces');
  await expect(getButton(/Last activity/).first()).toBeVisible();
  await saveScreenshot('workspaces');
  await getButton(/Last activity/)
    .first()
    .click();
  await expect(getButton('Transfer ownership')).toBeVisible();
  await saveScreenshot('workspace');
  await getButton('Close').click();

  await openAdminSection(device, 'Audit log');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await saveScreenshot('audit');

  await device.setAirplaneMode(true);
  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await saveScreenshot('offline-loaded');
  await openAdminSection(device, 'Users');
  await expect(page.getByText('Admin data isn’t kept on this device')).toBeVisible();
  await saveScreenshot('offline');
});
