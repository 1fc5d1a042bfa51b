import { openAdminConsole } from '../browser/support/adminConsole.js';
import { signInLabels } from '../support/signInLabels.js';
import { expect, people, test } from './support/fixtures.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('signing in', async ({ device: { page }, saveScreenshot }) => {
  const emailInput = page.getByLabel(signInLabels.email, { exact: true });
  await emailInput.fill(people.maria.email);
  await getButton(page, signInLabels.sso).click();
  await expect(page.getByText('Single sign-on is not set up')).toBeVisible();
  await saveScreenshot('not-set-up');

  await emailInput.fill(people.marco.email);
  await getButton(page, signInLabels.sso).click();
  const provider = page.getByTitle('Sign-in page').contentFrame();
  await expect(getButton(provider, 'Sign in')).toBeVisible();
  await saveScreenshot('provider-page');

  await getButton(provider, 'Deny access').click();
  await expect(page.getByText('Your account is not assigned')).toBeVisible();
  await saveScreenshot('refused');

  await getButton(page, 'Retry').click();
  await getButton(page, 'Open in browser').click();
  await expect(page.getByText('Finish in your browser')).toBeVisible();
  await saveScreenshot('in-browser');
});

test('settings', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await openAdminConsole(device, people.sofia, 'Single sign-on');
  await getButton(page, 'Test connection').click();
  await expect(page.getByText('The connection works')).toBeVisible();
  await saveScreenshot('settings');

  await getButton(page, 'Edit').click();
  await page.getByLabel('Client secret', { exact: true }).fill('wrong');
  await getButton(page, 'Test connection').last().click();
  await expect(page.getByText('The connection failed')).toBeVisible();
  await saveScreenshot('failed-test');

  await page.reload();
  await getButton(page, 'Change domain').click();
  await page.getByLabel('New domain').fill('northwind-group.example');
  await saveScreenshot('change-domain');

  await getButton(page, 'Continue').click();
  await getButton(page, 'Verify domain').click();
  await expect(page.getByText('The record was not found yet')).toBeVisible();
  await page.mouse.wheel(0, 1000);
  await saveScreenshot('domain-proof');
});
