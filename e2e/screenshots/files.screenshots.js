import { getButton, openVisitRow, saveForm } from '../browser/support/rowForm.js';
import { attachFileByApi } from '../support/attachFileByApi.js';
import { createPhoto } from '../support/createPhoto.js';
import { expect, people, test } from './support/fixtures.js';

const options = {
  emailDomain: people.anna.email.split('@')[1],
  extraFields: [{ name: 'Photos', type: 'file' }],
};
const report = { name: 'Inspection report.pdf', mime: 'application/pdf', bytes: '%PDF-1.4' };

test('file field', async ({ server, device, saveScreenshot }) => {
  const { page, owner, row } = await openVisitRow({ server, openDevice: () => device }, options);
  const target = { server, user: owner, row, fieldName: 'Photos' };
  const uploadReport = await attachFileByApi(target, report);
  await uploadReport();
  await attachFileByApi(target, {
    name: 'Roof.jpg',
    mime: 'image/jpeg',
    bytes: await createPhoto(),
  });
  await getButton(page, 'Roof.jpg').waitFor();

  await getButton(page, 'Add to Photos').click();
  await page.getByRole('menuitem', { name: 'Take a photo' }).click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Add 1 photo')).toBeEnabled();
  await page.getByRole('dialog').locator('img').waitFor();
  await saveScreenshot('camera');

  await page.route(`${device.serverUrl}/attachments`, () => {});
  await getButton(page, 'Add 1 photo').click();
  await saveForm(page);
  await getButton(page, /^Cancel upload/).scrollIntoViewIfNeeded();
  await expect(page.getByText('Changes saved')).toBeHidden();
  await saveScreenshot('uploading');

  await getButton(page, /^Cancel upload/).click();
  await page.getByText('Upload cancelled').scrollIntoViewIfNeeded();
  await saveScreenshot('cancelled');

  await page.goto('/sync');
  await page.getByText('Upload cancelled').waitFor();
  await page.locator('img').waitFor();
  await saveScreenshot('sync-status');
});

test('photos and files', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await device.signIn(people.anna);
  await page.getByRole('button', { name: /^Site visits,/ }).click();
  await page.getByRole('button', { name: 'North depot' }).first().waitFor();
  await page.goto(`${new URL(page.url()).pathname}/files`);
  const photos = getButton(page, /\.jpg$/);
  await photos.first().waitFor();
  await expect(photos.filter({ hasNot: page.locator('img') })).toHaveCount(0);
  await saveScreenshot('photos');

  await photos.nth(1).click();
  await page.getByRole('dialog').locator('img').first().waitFor();
  await saveScreenshot('viewer');

  await getButton(page, 'Close photo').click();
  await page.getByText('Files', { exact: true }).click();
  await getButton(page, 'Roof plan.pdf').waitFor();
  await saveScreenshot('files');
});
