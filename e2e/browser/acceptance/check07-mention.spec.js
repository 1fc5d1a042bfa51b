import { createChatFixture } from '../../support/createChatFixture.js';
import { expect, test } from '../support/fixtures.js';
import { openChat } from '../support/openChat.js';
import { signInAndSync } from '../support/sharedTable.js';

test('a member mentioned by initials gets a notification that opens the message', async ({
  server,
  openDevice,
}) => {
  const { owner, member, workspace } = await createChatFixture(server);
  const marco = await openDevice();
  await signInAndSync(marco, owner);
  const anna = await openChat(openDevice, { user: member, workspace }, { size: 'phone' });

  await anna.input.pressSequentially('Can you sign this off @mr');
  await anna.page.getByRole('menuitem', { name: 'Mention Marco Rossi' }).click();
  await expect(anna.input).toHaveValue('Can you sign this off @Marco Rossi ');
  await anna.getButton('Send').click();

  await marco.page.getByRole('tab', { name: 'Notifications' }).click();
  const notification = marco.page.getByRole('button', {
    name: /^Unread, Anna Weber mentioned you/,
  });
  await expect(notification).toHaveCount(1);
  await notification.click();

  await expect(marco.page.getByTestId('message-list').getByTestId('mention')).toHaveText(
    '@Marco Rossi',
  );
  await expect(anna.getDeliveryMark('Read')).toBeVisible();
});
