import { createChatFixture } from '../support/createChatFixture.js';
import { expect, test } from './support/fixtures.js';
import { openChat } from './support/openChat.js';

test('a photo sent offline survives a restart, and a second user opens it', async ({
  server,
  openDevice,
}) => {
  const { owner, member, workspace } = await createChatFixture(server);
  const anna = await openChat(openDevice, { user: member, workspace }, { size: 'phone' });
  const buffer = await anna.page.screenshot({ type: 'jpeg' });
  await anna.setAirplaneMode(true);

  await anna.getButton('Attach').click();
  const fileChooser = anna.page.waitForEvent('filechooser');
  await anna.page.getByRole('menuitem', { name: 'Choose photos' }).click();
  await (await fileChooser).setFiles({ name: 'Roof.jpg', mimeType: 'image/jpeg', buffer });
  await anna.getButton('Remove Roof.jpg').waitFor();
  await anna.sendMessage('East side');
  await expect(anna.getDeliveryMark('Waiting to send')).toBeVisible();
  await anna.page.reload();
  await expect(anna.getDeliveryMark('Waiting to send')).toBeVisible();
  await anna.setAirplaneMode(false);
  await expect(anna.getDeliveryMark('Sent')).toBeVisible();

  const marco = await openChat(openDevice, { user: owner, workspace });
  await expect(marco.getMessage('East side')).toBeVisible();
  await marco.list.getByRole('button', { name: 'Roof.jpg', exact: true }).click();

  const photo = marco.page.getByLabel('Photo viewer').locator('img[alt="Roof.jpg"]');
  await expect(photo).toHaveJSProperty('naturalWidth', anna.page.viewportSize().width);
});
