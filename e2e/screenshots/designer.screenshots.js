import {
  chooseAction,
  createOwnedTable,
  getButton,
  getListItems,
  liftItem,
  openDesigner,
} from '../browser/support/designer.js';
import { answerDialog, signInAndSync } from '../browser/support/sharedTable.js';
import { expect, people, test } from './support/fixtures.js';

async function openSeededDesigner(device, person) {
  await signInAndSync(device, person);
  await device.page.getByRole('button', { name: /^Site visits,/ }).click();
  await device.page.waitForURL(/workspaces/);
  await device.page.goto(`${new URL(device.page.url()).pathname}/designer`);
}

test('fields and choices', async ({ device, saveScreenshot }) => {
  const { page } = device;
  await openSeededDesigner(device, people.anna);
  const items = getListItems(page, 'Fields');
  await expect(items.first()).toBeVisible();
  await saveScreenshot('fields');

  const { y } = await items.nth(2).boundingBox();
  await liftItem(page, items.nth(2), y + 100);
  await saveScreenshot('dragging');
  await page.mouse.move(0, y + 29, { steps: 5 });
  await page.mouse.up();

  await page.getByRole('button', { name: /^Status, List/ }).click();
  await expect(page.getByText(/^Filled in/)).toBeVisible();
  await saveScreenshot('list-field');

  await getButton(page, 'Edit Blocked').click();
  await page.getByLabel('Choice name').hover();
  await saveScreenshot('choice');
  await getButton(page, 'Cancel').click();

  await chooseAction(page, 'choice Blocked', 'Remove choice');
  await getButton(page, 'Put it back').hover();
  await saveScreenshot('removed-choice');

  await getButton(page, 'Save field').click();
  await getButton(page, 'Remove and save').hover();
  await saveScreenshot('removed-choice-review');
});

test('type change', async ({ device, server, saveScreenshot }) => {
  const { page } = device;
  const readings = ['1204', '88,5', 'Meter broken', '310.25', 'about 40', '1204'];
  const fixture = await createOwnedTable(server, {
    email: `colleague-${Date.now()}@northwind.example`,
    fields: [{ name: 'Meter reading taken at the main intake of the building' }],
    rows: readings.map((text) => ({
      'Meter reading taken at the main intake of the building': text,
    })),
  });
  await openDesigner(device, fixture, fixture.table.fields[0].name);

  await page.getByRole('radio', { name: 'List' }).click();
  await getButton(page, 'Add 5 choices').hover();
  await saveScreenshot('suggested-choices');

  await page.getByRole('radio', { name: 'Number' }).click();
  await page.getByLabel('Unit').fill('kWh');
  await page.getByLabel('Minimum').fill('10');
  await page.getByLabel('Maximum').fill('5');
  await saveScreenshot('number-field');

  await page.getByLabel('Maximum').fill('');
  await getButton(page, 'Save field').click();
  await page.getByText('2 values won’t convert').hover();
  await saveScreenshot('conversion-review');
  await getButton(page, 'Keep editing').click();

  await fixture.owner.push(fixture.workspace.id, [
    { type: 'field.delete', id: fixture.table.fields[0].id },
  ]);
  await expect(page.getByText('This field was deleted')).toBeVisible();
  await saveScreenshot('deleted-field');

  await getButton(page, 'Back').click();
  await answerDialog(device, 'Discard changes');
});

test('not an owner', async ({ device, saveScreenshot }) => {
  await openSeededDesigner(device, people.marco);
  await expect(device.page.getByText('Only owners can design tables')).toBeVisible();
  await saveScreenshot('owners-only');
});
