import { expect, test } from './support/fixtures.js';
import {
  getButton,
  getTextInput,
  openVisitRow,
  openVisitsTable,
  saveForm,
} from './support/rowForm.js';
import { answerDialog } from './support/sharedTable.js';

async function sendComment(page, text) {
  await getTextInput(page, 'Add a comment').fill(text);
  await getButton(page, 'Send').click();
  await page.getByRole('img', { name: 'Waiting to send' }).waitFor();
}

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

  await sendComment(page, 'Lock is rusty');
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
  await sendComment(page, 'Pump replaced');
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
