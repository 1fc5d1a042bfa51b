import { getChatControls } from '../browser/support/openChat.js';
import { signInAndSync } from '../browser/support/sharedTable.js';
import { createApiUser } from '../support/createApiUser.js';
import { expect, people, test } from './support/fixtures.js';

test('chat', async ({ device, saveScreenshot }) => {
  const { page } = device;
  const { input, list, getButton, getDeliveryMark } = getChatControls(page);
  await signInAndSync(device, people.anna);
  await page.getByRole('button', { name: /^Site visits,/ }).click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(list.locator('img').last()).toBeVisible();
  await saveScreenshot('conversation');

  await device.setAirplaneMode(true);
  await list.getByText('Clearing it now.').click();
  await expect(page.getByRole('menuitem', { name: 'Reply' })).toBeVisible();
  await saveScreenshot('message-actions');
  await page.getByRole('menuitem', { name: 'Reply' }).click();
  await input.fill(
    'Thanks. The form is at https://northwind.example/forms/roof, or call +44 20 7946 0958.\nCan you sign it off @',
  );
  await expect(page.getByRole('menuitem', { name: 'Mention Marco Rossi' })).toBeVisible();
  await saveScreenshot('reply-and-mention');
  await page.getByRole('menuitem', { name: 'Mention Marco Rossi' }).click();
  await getButton('Send').click();
  await expect(getDeliveryMark('Waiting to send')).toBeInViewport();
  await saveScreenshot('offline');

  const search = page.getByRole('searchbox', { name: 'Search messages' });
  if (!(await search.isVisible())) await getButton('Search messages').click();
  await search.fill('roof');
  const result = page.getByRole('button', { name: /Photos from the roof$/ });
  await expect(result).toBeVisible();
  await saveScreenshot('search');
  await result.click();
  await expect(page.getByTestId('highlighted-message')).toBeInViewport();
  await saveScreenshot('search-result');
  await search.fill('quarry crane');
  await expect(page.getByText('No messages found')).toBeVisible();
  await saveScreenshot('no-search-result');
});

test('empty chat', async ({ device, server, saveScreenshot }) => {
  const owner = await createApiUser(server, { email: people.lena.email });
  const workspace = await owner.createWorkspace({ name: 'Solar roof survey' });
  await signInAndSync(device, people.lena);
  await device.page.goto(`/workspaces/${workspace.id}/chat`);
  await expect(device.page.getByText('No messages yet')).toBeVisible();
  await saveScreenshot('empty');
  await owner.push(workspace.id, [{ type: 'workspace.delete' }]);
});
