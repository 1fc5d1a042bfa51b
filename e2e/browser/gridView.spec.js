import { randomUUID } from 'node:crypto';

import { createApiUser, createValueItems } from '../support/createApiUser.js';
import { createVisitsFixture } from '../support/createVisitsFixture.js';
import { expect, test } from './support/fixtures.js';
import { openGrid } from './support/openGrid.js';

/** Row n has the name "Row n" and the number n in the last field. */
async function createLargeTable(server, { rowCount, fieldCount }) {
  const member = await createApiUser(server);
  const workspace = await member.createWorkspace();
  const numberFields = Array.from({ length: fieldCount - 1 }, (_, index) => ({
    name: `Field ${index + 2}`,
    type: 'number',
  }));
  const table = await member.createTable(workspace, {
    fields: [{ name: 'Name' }, ...numberFields],
  });
  const items = Array.from({ length: rowCount }, (_, index) => {
    const row = { id: randomUUID(), table };
    const createdAt = new Date(Date.UTC(2024, 0, 1, 0, 0, index)).toISOString();
    return [
      { type: 'row.create', id: row.id, data: { tableId: table.id, createdAt } },
      ...createValueItems(row, { Name: `Row ${index + 1}`, [`Field ${fieldCount}`]: index + 1 }),
    ];
  });
  await member.push(workspace.id, items.flat());
  return { member, workspace };
}

function scrollToEnd(locator) {
  return locator.evaluate((element) => element.scroll(element.scrollWidth, element.scrollHeight));
}

async function getWidth(locator) {
  return Math.round((await locator.boundingBox()).width);
}

test('the last cell of a large table is aligned, and only nearby cells are mounted', async ({
  server,
  openDevice,
}) => {
  const fixture = await createLargeTable(server, { rowCount: 1_000, fieldCount: 200 });
  const { page, rows, getButton, getRow, getCell } = await openGrid(openDevice, fixture);
  await page.getByText('1,000 rows', { exact: true }).waitFor();

  await scrollToEnd(rows);
  await scrollToEnd(page.getByTestId('grid-columns'));

  const lastCell = getCell('Field 200', 'Row 1000');
  await expect(lastCell).toHaveText('1,000');
  const { x, y } = await lastCell.boundingBox();
  expect(await getButton('Field 200 column').boundingBox()).toMatchObject({ x });
  expect(await getRow('Row 1000').boundingBox()).toMatchObject({ y });
  expect(await rows.getByRole('button').count()).toBeLessThan(600);
});

test('a new row is scrolled into view', async ({ server, openDevice }) => {
  const fixture = await createLargeTable(server, { rowCount: 100, fieldCount: 2 });
  const { page, getButton, getRow } = await openGrid(openDevice, fixture);

  await getButton('New row').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Newest');
  await getButton('Save').click();

  await expect(getRow('Newest')).toBeInViewport();
});

test('a row added on a phone is in view after going back', async ({ server, openDevice }) => {
  const fixture = await createLargeTable(server, { rowCount: 100, fieldCount: 2 });
  const { page, getButton, getRow } = await openGrid(openDevice, fixture, { size: 'phone' });

  await getButton('New row').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Newest');
  await getButton('Save').click();
  await page.getByRole('heading', { name: 'Newest' }).waitFor();
  await getButton('Back').click();

  await expect(getRow('Newest')).toBeInViewport();
});

test('a dragged column keeps its width after a restart', async ({ server, openDevice }) => {
  const { page, getButton } = await openGrid(openDevice, await createVisitsFixture(server));
  const header = getButton('Status column');
  const { x, y, width, height } = await header.boundingBox();

  await page.mouse.move(x + width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 100, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => getWidth(header)).toBeGreaterThan(width + 80);
  await page.reload();

  await expect.poll(() => getWidth(header)).toBeGreaterThan(width + 80);
});

test('a column is widened from its menu', async ({ server, openDevice }) => {
  const grid = await openGrid(openDevice, await createVisitsFixture(server));
  const header = grid.getButton('Status column');
  const width = await getWidth(header);

  await header.click();
  await grid.chooseMenuItem('Make wider');

  await expect.poll(() => getWidth(header)).toBe(width + 40);
});

test('a hidden column is shown again from Columns', async ({ server, openDevice }) => {
  const grid = await openGrid(openDevice, await createVisitsFixture(server));
  await grid.getButton('Status column').click();
  await grid.chooseMenuItem('Hide column');
  await expect(grid.getCell('Status', 'North depot')).toBeHidden();

  await grid.getButton('Columns, 1 hidden').click();
  await grid.page.getByRole('switch', { name: 'Status' }).click();

  await expect(grid.getCell('Status', 'North depot')).toBeVisible();
});

test('a column’s menu sorts the rows', async ({ server, openDevice }) => {
  const fixture = await createLargeTable(server, { rowCount: 3, fieldCount: 2 });
  const grid = await openGrid(openDevice, fixture);

  await grid.getButton('Field 2 column').click();
  await grid.chooseMenuItem('Sort descending');

  await expect(grid.rows.getByText(/^Row/)).toHaveText(['Row 3', 'Row 2', 'Row 1']);
});

test('the footer counts and sums the matching rows', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, { Site: 'South depot', 'Meter reading': 5.5 });
  await fixture.owner.createRow(fixture.table, { Site: 'Library', 'Meter reading': 900 });
  const { page, searchFor } = await openGrid(openDevice, fixture);

  await searchFor('depot');

  await expect(page.getByText('2 of 3 rows')).toBeVisible();
  await expect(page.getByText('Sum 125.5 kWh')).toBeVisible();
});

test('a search with a typo says that it shows similar rows', async ({ server, openDevice }) => {
  const grid = await openGrid(openDevice, await createVisitsFixture(server));

  await grid.searchFor('depott');

  await expect(grid.page.getByText('No exact match for “depott”')).toBeVisible();
  await expect(grid.getRow('North depot')).toBeVisible();
});

test('a row without a required value is marked', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server);
  const { getRow } = await openGrid(openDevice, fixture);

  await fixture.owner.updateField(fixture.table, 'Notes', { required: true });

  await expect(getRow('North depot').getByLabel('Missing a required value')).toBeVisible();
});

test('an owner’s new table opens empty', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server, { role: 'owner' });
  const { page, getButton, chooseMenuItem } = await openGrid(openDevice, fixture, {
    size: 'phone',
  });

  await getButton('Visits, choose a table').click();
  await chooseMenuItem('New table');
  await page.getByLabel('Table name').fill('Sites');
  await getButton('Create table').click();

  await expect(getButton('Sites, choose a table')).toBeVisible();
  await expect(page.getByText('No rows – add one or scan a document')).toBeVisible();
});

test('a table deleted while open says so and leads to another', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server);
  const { owner, workspace, table } = fixture;
  await owner.createTable(workspace, { name: 'Sites', position: 1, fields: [{ name: 'Name' }] });
  const { page, getButton } = await openGrid(openDevice, fixture);

  await owner.push(workspace.id, [{ type: 'table.delete', id: table.id }]);

  await expect(page.getByText('This table was deleted')).toBeVisible();
  await getButton('Back to tables').click();
  await expect(page.getByRole('tab', { name: 'Sites', selected: true })).toBeVisible();
});

test('switching rows asks about unsaved edits', async ({ server, openDevice }) => {
  const fixture = await createVisitsFixture(server);
  await fixture.owner.createRow(fixture.table, { Site: 'Quarry Lane yard' });
  const { page, getButton, getRow } = await openGrid(openDevice, fixture);
  const notesInput = page.getByRole('textbox', { name: 'Notes' });
  await getRow('North depot').click();
  await notesInput.fill('Gate code changed');

  await getRow('Quarry Lane yard').click();
  await getButton('Keep editing').click();

  await expect(notesInput).toHaveValue('Gate code changed');
});
