import { createApiUser } from '../support/createApiUser.js';
import { expect, test } from './support/fixtures.js';

let owner;

test.beforeAll(async ({ server }) => {
  owner = await createApiUser(server);
  await owner.createWorkspace({ name: 'Site visits' });
});

test('signing in with the mailed code shows the user’s workspaces', async ({ openDevice }) => {
  const device = await openDevice();

  await device.signIn(owner);

  await expect(device.page.getByText('Site visits')).toBeVisible();
});

test('a stored session opens local data in airplane mode', async ({ openDevice }) => {
  const device = await openDevice({ size: 'phone' });
  await device.signIn(owner);
  await device.page.getByText('Site visits').waitFor();

  await device.setAirplaneMode(true);
  await device.page.reload();

  await expect(device.page.getByText('Site visits')).toBeVisible();
});
