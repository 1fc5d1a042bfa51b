import { attachPhotos, queueComment, refuseUploads } from '../browser/support/comments.js';
import { getButton, getTextInput } from '../browser/support/rowForm.js';
import { openRow, signInAndSync } from '../browser/support/sharedTable.js';
import { createMentionFixture } from '../support/createMentionFixture.js';
import { expect, test } from './support/fixtures.js';

const fixtureOptions = { emailDomain: 'northwind.example' };

test('notifications', async ({ device, server, saveScreenshot }) => {
  const { page } = device;
  const fixture = await createMentionFixture(server, fixtureOptions);
  const { owner, member, table, row, mentionMember } = fixture;
  const kiosk = await owner.createRow(table, { Site: 'Bridge Street kiosk' });
  await mentionMember('the shutter is stuck', kiosk);
  await owner.deleteRow(kiosk);
  await mentionMember('can you bring the long ladder tomorrow? Ours is still at the harbor.');
  await mentionMember('the drain is blocked again.', row);
  await signInAndSync(device, member);
  await page.getByRole('tab', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: /added you to/ }).waitFor();
  await saveScreenshot('unread');

  await getButton(page, 'Mark all read').click();
  await page.getByRole('button', { name: /^Marco Rossi added you to/ }).waitFor();
  await saveScreenshot('read');

  await page.getByRole('radio', { name: 'Unread' }).click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await saveScreenshot('caught-up');

  await getButton(page, 'Show all').click();
  await page.getByRole('button', { name: /mentioned you on North depot/ }).click();
  await expect(page.getByTestId('linked-comment')).toBeInViewport();
  await saveScreenshot('linked-comment');

  await page.getByRole('switch', { name: 'Safe to enter' }).click();
  await getTextInput(page, 'Add a comment').pressSequentially('On my way, @m');
  await expect(page.getByRole('menuitem', { name: 'Mention Marco Rossi' })).toBeInViewport();
  await saveScreenshot('comment-above-save');
});

test('unsent comments and photos', async ({ device, server, saveScreenshot }) => {
  const { page } = device;
  const { owner, member, table, row } = await createMentionFixture(server, fixtureOptions);
  const kiosk = await owner.createRow(table, { Site: 'Bridge Street kiosk' });
  await signInAndSync(device, member);
  await device.setAirplaneMode(true);
  await openRow(device, kiosk);
  await queueComment(page, 'Shutter motor replaced');
  await openRow(device, row);
  await attachPhotos(page, ['Gauge.jpg', 'Roof.jpg']);
  await queueComment(page, 'The reading is low');
  await saveScreenshot('comment-waiting');

  await page.goto('/sync');
  await expect(page.getByLabel(/^2 photos/)).toBeVisible();
  await saveScreenshot('photos-waiting');

  await owner.deleteRow(kiosk);
  await refuseUploads(page);
  await device.setAirplaneMode(false);
  await expect(page.getByText('Needs attention · 3')).toBeVisible();
  await saveScreenshot('photos-and-comment-failed');
});
