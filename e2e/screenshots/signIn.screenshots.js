import { receiveCode } from '../support/inbox.js';
import { signInLabels } from '../support/signInLabels.js';
import { expect, people, test } from './support/fixtures.js';

async function submitEmail(page, email) {
  await page.getByLabel(signInLabels.email, { exact: true }).fill(email);
  await page.getByRole('button', { name: signInLabels.sendCode }).click();
}

test('address', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await expect(page.getByRole('button', { name: signInLabels.sendCode })).toBeVisible();
  await saveScreenshot('address');

  await submitEmail(page, 'anna.weber');
  await expect(page.getByText('Enter an address like')).toBeVisible();
  await saveScreenshot('invalid-address');

  device.setServerReachable(false);
  await submitEmail(page, people.anna.email);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshot('server-unreachable');
});

test('code', async ({ device: { page }, server, saveScreenshot }) => {
  const { email } = people.anna;
  const code = await receiveCode(server, email, () => submitEmail(page, email));
  const codeInput = page.getByLabel(signInLabels.code, { exact: true });
  await expect(codeInput).toBeVisible();
  await saveScreenshot('code');

  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await saveScreenshot('refused-code');
});
