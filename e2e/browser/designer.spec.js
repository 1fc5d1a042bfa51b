import { limits } from '@fieldstone/domain';

import { createApiUser } from '../support/createApiUser.js';
import {
  chooseAction,
  createChoices,
  createOwnedTable,
  getButton,
  getListItems,
  liftItem,
  listServerRecords,
  openDesigner,
} from './support/designer.js';
import { expect, test } from './support/fixtures.js';
import { answerDialog, signInAndSync } from './support/sharedTable.js';

const threeFields = [{ name: 'Site' }, { name: 'Reading' }, { name: 'Notes' }];

function pollServerNames({ owner, workspace }, collectionName) {
  return expect.poll(async () =>
    (await listServerRecords(owner, workspace.id, collectionName)).map(({ name }) => name),
  );
}

async function addField(page, name, typeName, setOptions) {
  await getButton(page, 'New field').click();
  await expect(page.getByLabel('Field name', { exact: true })).toHaveValue('');
  await page.getByLabel('Field name', { exact: true }).fill(name);
  await page.getByRole('radio', { name: typeName }).click();
  await setOptions();
  await getButton(page, 'Add field').click();
  await expect(getButton(page, 'Add field')).toBeHidden();
}

test('an owner designs a table offline in a blank workspace', async ({ server, openDevice }) => {
  test.slow();
  const owner = await createApiUser(server);
  const workspace = await owner.createWorkspace();
  const device = await openDevice();
  const { page } = device;
  await signInAndSync(device, owner);
  await device.setAirplaneMode(true);

  await page.getByRole('button', { name: /^Site visits,/ }).click();
  await getButton(page, 'New table').click();
  await page.getByLabel('Table name').fill('Visits');
  await getButton(page, 'Create table').click();
  await getButton(page, 'Table designer').click();
  await addField(page, 'Reading', 'Number', async () => {
    await page.getByRole('combobox', { name: 'Decimal places' }).click();
    await page.getByRole('radio', { name: /^2 / }).click();
    await page.getByLabel('Unit').fill('kWh');
    await page.getByLabel('Minimum').fill('0');
    await page.getByLabel('Maximum').fill('99,5');
  });
  await addField(page, 'Status', 'List', async () => {
    await page.getByRole('switch', { name: 'Required' }).click();
    await page.getByLabel('New choice').fill('Open');
    await page.getByLabel('New choice').press('Enter');
    await getButton(page, 'Paste many').click();
    await page.getByLabel('One choice per line').fill('Blocked\nopen\nDone');
    await getButton(page, 'Add 2 choices').click();
  });
  await addField(page, 'Arrival', 'Date', () =>
    page.getByRole('switch', { name: 'Include a time' }).click(),
  );
  await device.setAirplaneMode(false);

  const choices = [{ label: 'Open' }, { label: 'Blocked' }, { label: 'Done' }];
  await expect
    .poll(() => listServerRecords(owner, workspace.id, 'fields'))
    .toMatchObject([
      { name: 'Name', type: 'text' },
      { name: 'Reading', type: 'number', options: { decimals: 2, unit: 'kWh', min: 0, max: 99.5 } },
      { name: 'Status', type: 'list', required: true, options: { choices } },
      { name: 'Arrival', type: 'date', options: { includeTime: true } },
    ]);
});

test('dragging a field by its handle reorders it', async ({ server, openDevice }) => {
  const fixture = await createOwnedTable(server, { fields: threeFields });
  const device = await openDevice();
  await openDesigner(device, fixture);
  const items = getListItems(device.page, 'Fields');
  const { y, height } = await items.last().boundingBox();

  await liftItem(device.page, items.first(), y + height / 2);
  await device.page.mouse.up();

  await pollServerNames(fixture, 'fields').toEqual(['Reading', 'Notes', 'Site']);
});

test('a field held below the list scrolls through 200 fields', async ({ server, openDevice }) => {
  test.slow();
  const fields = Array.from({ length: limits.fieldsPerTable }, (_, index) => ({
    name: `Field ${index + 1}`,
  }));
  const fixture = await createOwnedTable(server, { fields });
  const device = await openDevice();
  const { page } = device;
  await openDesigner(device, fixture);

  await liftItem(page, getListItems(page, 'Fields').first(), page.viewportSize().height - 1);
  await expect(page.getByText('Field 200', { exact: true })).toBeInViewport({ timeout: 90_000 });
  await page.mouse.up();

  await expect
    .poll(async () => {
      const records = await listServerRecords(fixture.owner, fixture.workspace.id, 'fields');
      return records.findIndex(({ name }) => name === 'Field 1');
    })
    .toBeGreaterThan(190);
});

test('a list of 1,000 choices is searched and edited', async ({ server, openDevice }) => {
  const labels = Array.from({ length: limits.choicesPerList }, (_, index) => `Part ${index + 1}`);
  const fields = [{ name: 'Part', type: 'list', options: { choices: createChoices(labels) } }];
  const fixture = await createOwnedTable(server, { fields });
  const device = await openDevice();
  const { page } = device;
  await openDesigner(device, fixture, 'Part');

  await page.getByRole('searchbox', { name: 'Find a choice' }).fill('part 1000');
  await getButton(page, 'Edit Part 1000').click();
  await page.getByLabel('Choice name').fill('Gasket');
  await page.getByRole('radio', { name: 'Rose' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save field').click();

  await expect
    .poll(async () => {
      const [field] = await listServerRecords(fixture.owner, fixture.workspace.id, 'fields');
      return field.options.choices.at(-1);
    })
    .toEqual({ id: 'part 1000', label: 'Gasket', color: '#c13859' });
});

test('a phone renames and reorders tables', async ({ server, openDevice }) => {
  const fixture = await createOwnedTable(server, { fields: threeFields });
  await fixture.owner.createTable(fixture.workspace, { name: 'Sites', fields: [], position: 1 });
  const device = await openDevice({ size: 'phone' });
  const { page } = device;
  await openDesigner(device, fixture);

  await getButton(page, 'Visits, manage tables').click();
  await chooseAction(page, 'table Sites', 'Rename table');
  await page.getByLabel('Table name').fill('Depots');
  await getButton(page, 'Rename').click();
  await chooseAction(page, 'table Depots', 'Move up');

  await pollServerNames(fixture, 'tables').toEqual(['Depots', 'Visits']);
});

for (const { noun, name, collectionName, remainingNames } of [
  { noun: 'field', name: 'Notes', collectionName: 'fields', remainingNames: ['Site', 'Reading'] },
  { noun: 'table', name: 'Visits', collectionName: 'tables', remainingNames: [] },
]) {
  test(`Undo brings back a deleted ${noun} with its values`, async ({ server, openDevice }) => {
    const rows = [{ Site: 'North depot', Reading: '12', Notes: 'Gate is stuck' }];
    const fixture = await createOwnedTable(server, { fields: threeFields, rows });
    const device = await openDevice();
    const { page } = device;
    await openDesigner(device, fixture);
    await chooseAction(page, `${noun} ${name}`, `Delete ${noun}`);
    await expect(page.getByRole('alertdialog', { name: `Delete “${name}”?` })).toBeVisible();
    await answerDialog(device, `Delete ${noun}`);
    await pollServerNames(fixture, collectionName).toEqual(remainingNames);

    await getButton(page, 'Undo').click();

    await pollServerNames(fixture, collectionName).toEqual([...remainingNames, name]);
    expect(await fixture.owner.getRows(fixture.table)).toEqual(rows);
  });
}

test('opening another field offers to save unsaved edits', async ({ server, openDevice }) => {
  const fixture = await createOwnedTable(server, { fields: threeFields });
  const device = await openDevice();
  const { page } = device;
  await openDesigner(device, fixture, 'Site');

  await page.getByLabel('Field name', { exact: true }).fill('Depot');
  await getButton(page, 'Notes, Text').click();
  await answerDialog(device, 'Save changes');

  await expect(page.getByLabel('Field name', { exact: true })).toHaveValue('Notes');
  await pollServerNames(fixture, 'fields').toEqual(['Depot', 'Reading', 'Notes']);
});

test('a field deleted elsewhere keeps its edits for a restore', async ({ server, openDevice }) => {
  const fixture = await createOwnedTable(server, { fields: threeFields });
  const { owner, workspace, table } = fixture;
  const device = await openDevice();
  const { page } = device;
  await openDesigner(device, fixture, 'Site');
  await page.getByLabel('Field name', { exact: true }).fill('Depot');

  await owner.push(workspace.id, [{ type: 'field.delete', id: table.fields[0].id }]);
  await getButton(page, 'Restore').click();
  await getButton(page, 'Save field').click();

  await pollServerNames(fixture, 'fields').toEqual(['Depot', 'Reading', 'Notes']);
});

test('an editor is told that only owners can design', async ({ server, openDevice }) => {
  const { owner, workspace, table } = await createOwnedTable(server, { fields: threeFields });
  const editor = await createApiUser(server);
  await owner.addMember(workspace, editor, 'editor');
  const device = await openDevice();

  await openDesigner(device, { owner: editor, table });

  await expect(device.page.getByText('Only owners can design tables')).toBeVisible();
});
