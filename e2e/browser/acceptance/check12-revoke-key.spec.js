import {
  createOrganizationFixture,
  listWorkspacesWithKey,
} from '../../support/createOrganizationFixture.js';
import { openAdminConsole, openAdminSection } from '../support/adminConsole.js';
import { expect, test } from '../support/fixtures.js';
import { answerDialog } from '../support/sharedTable.js';

test('a revoked API key is refused, and the audit log shows it', async ({ server, openDevice }) => {
  const { admin } = await createOrganizationFixture(server);
  const device = await openDevice();
  const { page } = device;
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await openAdminConsole(device, admin, 'API keys');
  await pressButton('New key');
  await page.getByLabel('Label', { exact: true }).fill('Finance export');
  await pressButton('Choose workspaces');
  await page.getByRole('checkbox', { name: 'Site visits' }).click();
  await pressButton('Done');
  await pressButton('Create key');
  await pressButton('Copy');
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  const key = await page.evaluate(() => navigator.clipboard.readText());
  await pressButton('Done');
  expect(await listWorkspacesWithKey(server, key)).toMatchObject({
    status: 200,
    data: { workspaces: [{ name: 'Site visits' }] },
  });

  await pressButton('Revoke Finance export');
  await answerDialog(device, 'Revoke key');
  await expect(page.getByText('Key revoked')).toBeVisible();

  expect((await listWorkspacesWithKey(server, key)).status).toBe(401);
  await openAdminSection(device, 'Audit log');
  await expect(page.getByText('Anna Weber revoked the API key “Finance export”')).toBeVisible();
  await expect(page.getByText(/“Finance export” was used .*after it was revoked/)).toBeVisible();
});
