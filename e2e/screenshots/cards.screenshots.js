import { createBoardDriver } from '../browser/support/openBoard.js';
import { createApiUser } from '../support/createApiUser.js';
import { expect, people, test } from './support/fixtures.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function openCards(device, person, workspaceName = 'Site visits') {
  const board = createBoardDriver(device.page);
  await device.signIn(person);
  await device.page.getByRole('button', { name: new RegExp(`^${workspaceName},`) }).click();
  await board.showCards();
  return board;
}

test('board', async ({ device, saveScreenshot }) => {
  const { page } = device;
  const board = await openCards(device, people.anna);
  await page.getByText('Up to date').last().waitFor();
  await board.getCard('Harbor warehouse 3').first().waitFor();
  await saveScreenshot('board');

  await getButton(page, 'Group by').click();
  await expect(page.getByRole('radio', { name: 'Technician' })).toBeVisible();
  await saveScreenshot('group-by');
  await page.getByRole('radio', { name: 'Status' }).click();

  await device.setAirplaneMode(true);
  await getButton(page, 'Move Harbor warehouse 3 to').first().click();
  await expect(page.getByRole('radio', { name: 'Blocked' })).toBeVisible();
  await saveScreenshot('move-to');
  await page.getByRole('radio', { name: 'In progress' }).click();
  await board.getCardIn('In progress', 'Harbor warehouse 3').waitFor();
  await saveScreenshot('moved');

  await board.getCardIn('Open', 'Eastgate offices').hover();
  await page.mouse.down();
  await board.liftedCard.waitFor();
  const { x, y, width } = await board.getColumn('Open').boundingBox();
  await page.mouse.move(Math.min(x + width * 1.3, page.viewportSize().width - 80), y + 140);
  await saveScreenshot('dragging');
});

test('viewer', async ({ device, saveScreenshot }) => {
  const board = await openCards(device, people.tom);
  await board.getCardIn('Open', 'Harbor warehouse 3').waitFor();
  await saveScreenshot('viewer');
});

test('no list field', async ({ device, server, saveScreenshot }) => {
  const owner = await createApiUser(server, { email: 'jamie.ortiz@northwind.example' });
  const workspace = await owner.createWorkspace({ name: 'Key register' });
  const table = await owner.createTable(workspace, { name: 'Keys', fields: [{ name: 'Name' }] });
  await owner.createRow(table, { Name: 'Main gate' });
  await openCards(device, owner, workspace.name);
  await expect(getButton(device.page, 'Add a field')).toBeVisible();
  await saveScreenshot('no-list-field');
});
