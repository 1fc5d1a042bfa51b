import { createChatFixture } from '../../support/createChatFixture.js';
import { expect, test } from '../support/fixtures.js';
import { getChatControls } from '../support/openChat.js';
import { openGrid } from '../support/openGrid.js';

const syncTimeout = 30_000;

test('a row and a message from airplane mode are pending, then sync once online', async ({
  server,
  openDevice,
}) => {
  const fixture = await createChatFixture(server);
  const { page, rows, getButton, getRow, setAirplaneMode } = await openGrid(openDevice, fixture);
  const pendingMark = { name: 'Waiting to sync' };
  await getRow('North depot').waitFor();
  await setAirplaneMode(true);

  await getButton('New row').click();
  await page.getByRole('textbox', { name: 'Site' }).fill('Quarry Lane yard');
  await getButton('Save').click();

  await expect(getRow('Quarry Lane yard').getByRole('img', pendingMark)).toBeVisible();
  expect(await fixture.owner.getRows(fixture.table)).toHaveLength(1);

  const chat = getChatControls(page);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await chat.sendMessage('Quarry Lane is done');

  await expect(chat.getDeliveryMark('Waiting to send')).toBeVisible();
  expect(await fixture.listBodies()).toEqual([]);

  await setAirplaneMode(false);

  await expect(chat.getDeliveryMark('Sent')).toBeVisible({ timeout: syncTimeout });
  expect(await fixture.listBodies()).toEqual(['Quarry Lane is done']);
  await page.getByRole('tab', { name: 'Tables' }).click();
  await getRow('Quarry Lane yard').waitFor();
  await expect(rows.getByRole('img', pendingMark)).toHaveCount(0, { timeout: syncTimeout });
  expect(await fixture.owner.getRows(fixture.table)).toContainEqual(
    expect.objectContaining({ Site: 'Quarry Lane yard' }),
  );
});
