import { createApiUser } from '../support/createApiUser.js';
import { expireSessions } from '../support/expireSessions.js';
import { expect, people, test } from './support/fixtures.js';

function createColleagueEmail() {
  return `colleague-${Date.now()}@northwind.example`;
}

async function createWorkspace(page, name) {
  await page.getByRole('button', { name: 'New workspace' }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('button', { name: 'Create workspace' }).click();
  await page.getByRole('button', { name: 'Workspace actions' }).waitFor();
}

test('list', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await device.signIn(people.anna);
  await expect(page.getByText('Up to date')).toBeVisible();
  await saveScreenshot('list');

  await page.getByRole('button', { name: 'New workspace' }).click();
  await page.getByRole('button', { name: 'Create workspace' }).click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await saveScreenshot('new-workspace');
  await page.getByRole('button', { name: 'Cancel' }).click();

  const searchButton = page.getByRole('button', { name: 'Search', exact: true });
  if (await searchButton.isVisible()) await searchButton.click();
  await page.getByRole('searchbox').fill('Quarry');
  await expect(page.getByText('No workspace found')).toBeVisible();
  await saveScreenshot('no-search-result');
});

test('first use', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await device.signIn({ email: createColleagueEmail() });
  await page.getByLabel('Your name').fill('Noor Aziz');
  await saveScreenshot('name-prompt');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('No workspaces yet')).toBeVisible();
  await saveScreenshot('empty');

  await device.setAirplaneMode(true);
  await createWorkspace(
    page,
    'Fire door inspections for the northern and eastern distribution hubs',
  );
  await page.getByRole('button', { name: 'Workspace actions' }).click();
  await expect(page.getByRole('menuitem', { name: 'Delete workspace' })).toBeVisible();
  await saveScreenshot('menu');

  await page.getByRole('menuitem', { name: 'Delete workspace' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot('delete-confirmation');

  await page.goto('/');
  await expect(page.getByText('Offline · 1 change waiting')).toBeVisible();
  await expect(page.getByText('No tables yet')).toBeVisible();
  await saveScreenshot('offline');
});

test('links and an expired session', async ({ device, server, saveScreenshot }) => {
  const { page } = device;
  const user = await createApiUser(server, { email: createColleagueEmail() });
  await user.createWorkspace();
  await device.signIn(user);
  await expect(page.getByText('Up to date')).toBeVisible();

  await page.goto('/join?server=https://app.harbor.example&email=robin@harbor.example');
  await expect(page.getByText('Switch account?')).toBeVisible();
  await saveScreenshot('invitation-for-another-account');

  await page.goto('/workspaces/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText('no longer available')).toBeVisible();
  await saveScreenshot('workspace-unavailable');

  await page.goto('/unknown');
  await expect(page.getByText('doesn’t lead anywhere')).toBeVisible();
  await saveScreenshot('unknown-link');

  await expireSessions(server, user);
  await page.getByRole('button', { name: 'Open Fieldstone' }).click();
  await page.reload();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByText('Site visits')).toBeVisible();
  await saveScreenshot('session-expired');

  await page.getByRole('button', { name: 'Sign in again' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await saveScreenshot('sign-in-again');
});
