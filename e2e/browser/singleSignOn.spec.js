import { people } from '../../server/dev/seed/people.js';
import { createApiUser } from '../support/createApiUser.js';
import { signInLabels } from '../support/signInLabels.js';
import { openAdminConsole } from './support/adminConsole.js';
import { expect, test } from './support/fixtures.js';

test.use({ serverOptions: { seed: true } });

// Other tests share the server and sign in with codes.
test.afterAll(async ({ server }) => {
  const admin = await createApiUser(server, people.sofia);
  await admin.request('PATCH', '/admin/sso', { isRequired: false });
});

/** Returns the provider's page. */
async function startSso(page, email) {
  await page.getByLabel(signInLabels.email, { exact: true }).fill(email);
  await page.getByRole('button', { name: signInLabels.sso }).click();
  return page.getByTitle('Sign-in page').contentFrame();
}

test('a refusal shows the provider’s message, and Retry signs in', async ({ openDevice }) => {
  const { page } = await openDevice();
  const provider = await startSso(page, people.marco.email);

  await provider.getByRole('button', { name: 'Deny access' }).click();
  await expect(page.getByText('Your account is not assigned to Fieldstone.')).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await provider.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('button', { name: /^Site visits,/ })).toBeVisible();
});

test('a sign-in can be finished in the browser', async ({ openDevice }) => {
  const { page } = await openDevice({ size: 'phone' });
  await startSso(page, people.marco.email);

  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Open in browser' }).click();
  const popup = await popupPromise;
  await popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });

  await expect(page.getByRole('button', { name: /^Site visits,/ })).toBeVisible();
});

test('once an admin requires SSO, asking for a code leads to it', async ({ openDevice }) => {
  const admin = await openDevice();
  await openAdminConsole(admin, people.sofia, 'Single sign-on');
  await admin.page.getByRole('button', { name: 'Test connection' }).click();
  await expect(admin.page.getByText('The connection works')).toBeVisible();
  await admin.page.getByRole('switch', { name: 'Require SSO' }).click();
  await admin.page.getByRole('button', { name: 'Require SSO' }).click();
  await expect(admin.page.getByRole('switch', { name: 'Require SSO' })).toBeChecked();

  const { page } = await openDevice();
  await page.getByLabel(signInLabels.email, { exact: true }).fill(people.marco.email);
  await page.getByRole('button', { name: signInLabels.sendCode }).click();

  await expect(page.getByRole('heading', { name: 'Use your company account' })).toBeVisible();
});
