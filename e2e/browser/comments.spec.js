import { attachPhotos, queueComment, refuseUploads } from './support/comments.js';
import { expect, test } from './support/fixtures.js';
import {
  getButton,
  getTextInput,
  openVisitRow,
  openVisitsTable,
  saveForm,
} from './support/rowForm.js';
import { answerDialog } from './support/sharedTable.js';

async function listServerComments({ owner, workspace }) {
  const { messages } = await owner.request('GET', `/sync/pull?workspaceId=${workspace.id}`);
  return messages.filter(({ rowId }) => rowId).map(({ body }) => body);
}

test('a comment on a row made offline syncs with the row', async ({ server, openDevice }) => {
  const visits = await openVisitsTable({ server, openDevice });
  const { device, page } = visits;
  await device.setAirplaneMode(true);
  await getButton(page, 'New row').click();
  await page.getByRole('textbox', { name: /^Site/ }).fill('Harbor gate');
  await saveForm(page);

  await queueComment(page, 'Lock is rusty');
  await expect(getButton(page, 'Harbor gate').getByLabel('1 comment')).toBeVisible();
  await device.setAirplaneMode(false);

  await expect.poll(() => listServerComments(visits)).toEqual(['Lock is rusty']);
});

test('each row keeps its own comment draft', async ({ server, openDevice }) => {
  const { page, owner, table } = await openVisitRow({ server, openDevice });
  await owner.createRow(table, { Site: 'Harbor gate' });
  const input = getTextInput(page, 'Add a comment');
  await input.fill('Bring a ladder');

  await getButton(page, 'Harbor gate').click();
  await page.getByRole('heading', { name: 'Harbor gate' }).waitFor();
  await expect(input).toHaveValue('');

  await getButton(page, 'North depot').click();
  await expect(input).toHaveValue('Bring a ladder');
});

test('a refused comment is retried from Sync status', async ({ server, openDevice }) => {
  const visits = await openVisitRow({ server, openDevice });
  const { device, page, owner, row } = visits;
  await device.setAirplaneMode(true);
  await queueComment(page, 'Pump replaced');
  await owner.deleteRow(row);
  await device.setAirplaneMode(false);
  await page.getByText('This row was deleted').waitFor();

  await page.getByRole('tab', { name: 'Sync' }).click();
  const card = page.getByRole('group', { name: 'North depot · Your comment' });
  await expect(card).toContainText('Pump replaced');
  await card.getByRole('button', { name: 'Retry' }).click();
  await answerDialog(device, 'Restore and retry');

  await expect.poll(() => listServerComments(visits)).toEqual(['Pump replaced']);
});

test('Sync status shows a waiting photo, and retries it after a refusal', async ({
  server,
  openDevice,
}) => {
  const { device, page, owner, workspace } = await openVisitRow({ server, openDevice });
  await device.setAirplaneMode(true);
  await attachPhotos(page, ['Gauge.jpg']);
  await queueComment(page, 'Reading is low');
  await page.getByRole('tab', { name: 'Sync' }).click();
  await expect(page.getByLabel(/^1 photo · \d+ kB$/)).toBeVisible();

  const acceptUploads = await refuseUploads(page);
  await device.setAirplaneMode(false);
  const card = page.getByRole('group', { name: 'Gauge.jpg' });
  await expect(card).toContainText('This file is too large for the server');
  await acceptUploads();
  await card.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  const { attachments } = await owner.request('GET', `/sync/pull?workspaceId=${workspace.id}`);
  expect(attachments).toMatchObject([{ isUploaded: true }]);
});
