import { createVisitsFixture } from '../support/createVisitsFixture.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { openGrid } from './support/openGrid.js';

const test = baseTest.extend({
  fixture: async ({ server }, use) => {
    const fixture = await createVisitsFixture(server);
    await fixture.owner.createRow(fixture.table, { Site: 'Quarry Lane yard', Status: 'blocked' });
    await use(fixture);
  },
  grid: async ({ openDevice, fixture }, use) => use(await openGrid(openDevice, fixture)),
});

async function typeReading({ page, getCell }, text) {
  await getCell('Meter reading', 'North depot').click();
  const input = page.getByRole('textbox', { name: 'Meter reading' });
  await input.fill(text);
  return input;
}

async function selectAllRows({ page, getButton, getRow }) {
  await getRow('North depot').click({ delay: 700 });
  await getButton('Select all').click();
  await page.getByText('2 selected').waitFor();
}

async function listServerValues({ owner, table }, fieldName) {
  return (await owner.getRows(table)).map((row) => row[fieldName]).sort();
}

async function getNorthDepot({ owner, table }) {
  return (await owner.getRows(table)).find((row) => row.Site === 'North depot');
}

test.describe('editing in place', () => {
  test('a press outside the editor saves the typed value', async ({ grid, fixture }) => {
    await typeReading(grid, '1,5');

    await grid.page.getByTestId('cell-editor-backdrop').click({ position: { x: 600, y: 700 } });

    await expect.poll(() => getNorthDepot(fixture)).toMatchObject({ 'Meter reading': 1.5 });
  });

  test('an unreadable number stays in the editor with the reason', async ({ grid }) => {
    const input = await typeReading(grid, '123,.,123');

    await input.press('Enter');

    await expect(grid.page.getByRole('alert')).toHaveText('Enter a number, such as 12.5');
    await expect(input).toHaveValue('123,.,123');
  });

  test('Cancel keeps the stored value and leaves no draft', async ({ grid }) => {
    await typeReading(grid, '999');

    await grid.getButton('Cancel').click();
    await grid.getRow('North depot').click();

    await expect(grid.page.getByRole('textbox', { name: 'Meter reading' })).toHaveValue('120');
  });

  test('typed text outlives the deletion of its row elsewhere', async ({ grid, fixture }) => {
    const input = await typeReading(grid, '999');

    await fixture.owner.deleteRow(fixture.row);

    await grid.getRow('North depot').waitFor({ state: 'hidden' });
    await expect(input).toHaveValue('999');
  });

  test('an untouched editor keeps a colleague’s newer value', async ({ grid, fixture }) => {
    const cell = grid.getCell('Meter reading', 'North depot');
    await cell.click();
    await fixture.owner.setValues(fixture.row, { 'Meter reading': 300 });
    await expect(cell).toHaveText('300 kWh');

    await grid.getButton('Save').click();

    await expect(grid.page.getByRole('dialog')).toBeHidden();
    await expect(cell).toHaveText('300 kWh');
  });

  test('one press on a choice sets it', async ({ grid, fixture }) => {
    await grid.getCell('Status', 'North depot').click();

    await grid.page.getByRole('radio', { name: 'Done' }).click();

    await expect.poll(() => getNorthDepot(fixture)).toMatchObject({ Status: 'done' });
  });

  test('a picked date is saved', async ({ grid, fixture }) => {
    await grid.getCell('Visit date', 'North depot').click();

    await grid.getButton('May 23, 2024').click();
    await grid.getButton('Done').click();

    await expect.poll(() => getNorthDepot(fixture)).toMatchObject({ 'Visit date': '2024-05-23' });
  });
});

test.describe('selected rows', () => {
  test('take one value, and Undo restores each row’s own', async ({ grid, fixture }) => {
    await selectAllRows(grid);

    await grid.getButton('Set value').click();
    await grid.page.getByRole('combobox', { name: 'Field' }).click();
    await grid.page.getByRole('radio', { name: 'Status' }).click();
    await grid.page.getByRole('combobox', { name: 'Status' }).click();
    await grid.page.getByRole('radio', { name: 'Done' }).click();
    await grid.getButton('Update 2 rows').click();
    await expect.poll(() => listServerValues(fixture, 'Status')).toEqual(['done', 'done']);

    await grid.getButton('Undo').click();
    await expect.poll(() => listServerValues(fixture, 'Status')).toEqual(['blocked', 'open']);
  });

  test('are deleted after a confirmation, and Undo restores them', async ({ grid, fixture }) => {
    await selectAllRows(grid);

    await grid.getButton('Delete').click();
    await grid.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect.poll(() => listServerValues(fixture, 'Site')).toEqual([]);

    await grid.getButton('Undo').click();
    await expect
      .poll(() => listServerValues(fixture, 'Site'))
      .toEqual(['North depot', 'Quarry Lane yard']);
  });

  test('are duplicated with their values', async ({ grid, fixture }) => {
    await grid.getButton('Select rows').click();
    await grid.page.getByRole('checkbox', { name: 'North depot' }).click();

    await grid.getButton('Duplicate').click();

    await expect.poll(() => listServerValues(fixture, 'Meter reading')).toEqual([120, 120, null]);
  });
});
