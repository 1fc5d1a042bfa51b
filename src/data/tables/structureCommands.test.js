import { limits } from '@fieldstone/domain';

import { createRow } from '../rows/rowCommands.js';
import { getRowViews } from '../rows/rowView.js';
import { createLocalSession, createTableFixture } from '../testing/createLocalSession.js';
import {
  createField,
  deleteField,
  reorderFields,
  restoreField,
  updateField,
} from './fieldCommands.js';
import { createReorderItems } from './positions.js';
import { listFields } from './tableQueries.js';

let session;
beforeEach(async () => {
  session = await createLocalSession();
});
afterEach(() => session.close());

const createTextFields = (names) => names.map((name) => ({ name, type: 'text' }));
const readFields = (tableId) => session.database.read((reader) => listFields(reader, tableId));
const readNames = async (tableId) => (await readFields(tableId)).map((field) => field.name);

function createFullTable() {
  const names = Array.from({ length: limits.fieldsPerTable }, (_, index) => `Field ${index}`);
  return createTableFixture(session, createTextFields(names));
}

test('a field missing from a new order goes last', async () => {
  const { fields, ...table } = await createTableFixture(session, createTextFields(['A', 'B', 'C']));
  await reorderFields(session, { ...table, fieldIds: [fields[2].id, fields[1].id] });
  expect(await readNames(table.tableId)).toEqual(['C', 'B', 'A']);
});

test('reordering updates only the records that move', () => {
  const records = ['a', 'b', 'c'].map((id, position) => ({ id, position }));
  const items = createReorderItems('field', records, ['a', 'c', 'b']);
  expect(items.map((item) => item.id)).toEqual(['c', 'b']);
});

test('a restored field returns to its position', async () => {
  const { fields, ...table } = await createTableFixture(session, createTextFields(['A', 'B', 'C']));
  await deleteField(session, { ...table, fieldId: fields[1].id });
  await restoreField(session, { ...table, fieldId: fields[1].id });
  expect(await readNames(table.tableId)).toEqual(['A', 'B', 'C']);
});

test('a full table refuses another field', async () => {
  const { workspaceId, tableId } = await createFullTable();
  await expect(
    createField(session, { workspaceId, tableId, name: 'Extra', type: 'text' }),
  ).rejects.toThrow('A table can have at most 200 fields');
});

test('a row shows the replacement of a removed choice before any sync', async () => {
  const choices = ['Open', 'Stuck'].map((label) => ({ id: label.toLowerCase(), label }));
  const definition = { name: 'Status', type: 'list', options: { choices } };
  const { fields, ...table } = await createTableFixture(session, [definition]);
  const [field] = fields;
  const rowId = await createRow(session, { ...table, values: { [field.id]: 'stuck' } });

  const changes = { options: { choices: [choices[0]] }, replacementIds: { stuck: 'open' } };
  await updateField(session, { field, changes });

  const changedFields = await readFields(table.tableId);
  const [row] = await session.database.read((reader) =>
    getRowViews(reader, [rowId], changedFields),
  );
  expect(row.values[field.id]).toBe('open');
});
