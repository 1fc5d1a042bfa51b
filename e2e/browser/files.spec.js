import { attachFileByApi } from '../support/attachFileByApi.js';
import { createPhoto, readImageMetadata } from '../support/createPhoto.js';
import { expect, test } from './support/fixtures.js';
import { getButton, openVisitRow, saveForm } from './support/rowForm.js';

const extraFields = [{ name: 'Photos', type: 'file' }];

async function choosePhoto(page, name, buffer) {
  await getButton(page, 'Add to Photos').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'Choose photos' }).click();
  await (await chooser).setFiles({ name, mimeType: 'image/jpeg', buffer });
  await getButton(page, name).waitFor();
}

test('a photo added offline survives a restart, and a second user then opens it', async ({
  server,
  openDevice,
}) => {
  const { page, device, owner } = await openVisitRow({ server, openDevice }, { extraFields });
  await device.setAirplaneMode(true);
  await choosePhoto(page, 'Roof.jpg', await createPhoto({ orientation: 6 }));
  await saveForm(page);

  await page.reload();
  await expect(getButton(page, 'Roof.jpg')).toHaveAttribute('aria-valuetext', 'Waiting to upload');
  await device.setAirplaneMode(false);

  const colleague = await openDevice();
  await colleague.signIn(owner);
  await colleague.page.getByRole('button', { name: /^Site visits,/ }).click();
  await getButton(colleague.page, 'North depot').click();
  await getButton(colleague.page, 'Roof.jpg').click();
  await expect(colleague.page.getByRole('img', { name: 'Roof.jpg' })).toBeVisible();
  const download = colleague.page.waitForEvent('download');
  await getButton(colleague.page, 'Save to photos').click();

  const { width, height, exif } = await readImageMetadata(await (await download).path());
  expect({ width, height, exif }).toEqual({ width: 480, height: 640, exif: undefined });
});

test('a colleague’s photo joins an open form as a placeholder, and Save keeps it', async ({
  server,
  openDevice,
}) => {
  const { page, owner, row, getServerRow } = await openVisitRow(
    { server, openDevice },
    { extraFields },
  );
  const bytes = await createPhoto();
  await choosePhoto(page, 'Roof.jpg', bytes);

  const upload = await attachFileByApi(
    { server, user: owner, row, fieldName: 'Photos' },
    { name: 'Gauge.jpg', mime: 'image/jpeg', bytes },
  );
  await expect(getButton(page, 'Gauge.jpg')).toContainText('Not uploaded yet');
  await upload();
  await expect(getButton(page, 'Gauge.jpg').locator('img')).toBeVisible();
  await saveForm(page);

  await expect.poll(async () => (await getServerRow()).Photos).toHaveLength(2);
});
