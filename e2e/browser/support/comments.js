import { createPhoto } from '../../support/createPhoto.js';
import { getButton, getTextInput } from './rowForm.js';

export async function attachPhotos(page, names) {
  const buffer = await createPhoto();
  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'Choose photos' }).click();
  await (
    await fileChooser
  ).setFiles(names.map((name) => ({ name, mimeType: 'image/jpeg', buffer })));
  await page.getByPlaceholder('Add a caption').waitFor();
}

/** Sends a comment while offline, and resolves when it is stored. */
export async function queueComment(page, text) {
  await getTextInput(page, 'Add a comment').fill(text);
  await getButton(page, 'Send').click();
  await page.getByRole('img', { name: 'Waiting to send' }).waitFor();
}

/** Answers each upload as a reverse proxy with a size limit does. Resolves to an undo function. */
export async function refuseUploads(page) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/attachments', (route) => route.fulfill({ status: 413, headers }));
  return () => page.unroute('**/attachments');
}
