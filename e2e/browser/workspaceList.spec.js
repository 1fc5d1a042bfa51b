import { createApiUser } from '../support/createApiUser.js';
import { expect, test } from './support/fixtures.js';

async function openWorkspaceList(openDevice, user, options) {
  const device = await openDevice(options);
  await device.signIn(user);
  await device.page.getByText('Up to date').waitFor();
  return device;
}

async function chooseAction(page, workspaceName, actionName) {
  await page.getByRole('button', { name: `Actions for ${workspaceName}` }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

function getTile(page, workspaceName) {
  return page.getByRole('button', { name: new RegExp(`^${workspaceName},`) });
}

async function listWorkspaces(user) {
  return (await user.request('GET', '/workspaces')).workspaces;
}

test('a workspace created offline waits on its tile and then syncs', async ({
  server,
  openDevice,
}) => {
  const owner = await createApiUser(server);
  const device = await openWorkspaceList(openDevice, owner, { size: 'phone' });
  const { page } = device;
  await device.setAirplaneMode(true);

  await page.getByRole('button', { name: 'Create a workspace' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Roof survey');
  await page.getByRole('radio', { name: 'Client' }).click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.getByRole('button', { name: 'Create workspace' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getTile(page, 'Roof survey')).toHaveAccessibleName(/1 change waiting/);
  await device.setAirplaneMode(false);

  await expect
    .poll(() => listWorkspaces(owner))
    .toMatchObject([{ name: 'Roof survey', kind: 'client', color: '#007e76' }]);
});

test('a rename keeps a colour that changed while the form was open', async ({
  server,
  openDevice,
}) => {
  const owner = await createApiUser(server);
  const workspace = await owner.createWorkspace({ name: 'Site visits' });
  const { page } = await openWorkspaceList(openDevice, owner);
  await chooseAction(page, 'Site visits', 'Edit workspace');
  await owner.push(workspace.id, [{ type: 'workspace.update', data: { color: '#c13859' } }]);

  await page.getByLabel('Name', { exact: true }).fill('Inspections');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listWorkspaces(owner))
    .toMatchObject([{ name: 'Inspections', color: '#c13859' }]);
});

test('deleting a workspace removes it from the server', async ({ server, openDevice }) => {
  const owner = await createApiUser(server);
  await owner.createWorkspace({ name: 'Site visits' });
  const { page } = await openWorkspaceList(openDevice, owner);

  await chooseAction(page, 'Site visits', 'Delete workspace');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No workspaces yet')).toBeVisible();
  await expect.poll(() => listWorkspaces(owner)).toEqual([]);
});

test('an editor can leave a workspace', async ({ server, openDevice }) => {
  const owner = await createApiUser(server);
  const editor = await createApiUser(server);
  await owner.addMember(await owner.createWorkspace({ name: 'Site visits' }), editor, 'editor');
  const { page } = await openWorkspaceList(openDevice, editor);

  await chooseAction(page, 'Site visits', 'Leave workspace');
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('No workspaces yet')).toBeVisible();
});

test('a workspace deleted while it is open says so', async ({ server, openDevice }) => {
  const owner = await createApiUser(server);
  const workspace = await owner.createWorkspace({ name: 'Site visits' });
  const { page } = await openWorkspaceList(openDevice, owner);
  await getTile(page, 'Site visits').click();

  await owner.push(workspace.id, [{ type: 'workspace.delete' }]);

  await expect(page.getByText('This workspace is no longer available')).toBeVisible();
});

test('search finds the last of 200 workspaces', async ({ server, openDevice }) => {
  const owner = await createApiUser(server);
  for (let index = 1; index < 200; index += 1) {
    await owner.createWorkspace({ name: `Depot ${index}` });
  }
  await owner.createWorkspace({ name: 'Zürich office' });
  const { page, signIn } = await openDevice();
  await signIn(owner);
  await page.getByText('200 workspaces').waitFor();
  await expect(getTile(page, 'Zürich office')).toHaveCount(0);

  await page.getByRole('searchbox').fill('zurich');

  await expect(getTile(page, 'Zürich office')).toBeVisible();
});
