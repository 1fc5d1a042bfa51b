import { updateField } from '../tables/fieldCommands.js';
import { createLocalSession, createTableFixture } from '../testing/createLocalSession.js';
import { duplicateRows, setValueInRows } from './bulkRowCommands.js';
import { createRows, updateRows } from './rowCommands.js';
import { getRowViews } from './rowView.js';

let session;

beforeEach(async () => {
  session = await createLocalSession();
});
afterEach(() => session.close());

async function createSites(names, { required = false } = {}) {
  const { fields, ...table } = await createTableFixture(session, [
    { name: 'Site', type: 'text', required },
  ]);
  const [field] = fields;
  const rows = names.map((name) => ({ [field.id]: name }));
  const rowIds = await createRows(session, { ...table, rows });

  async function listNames(ids = rowIds) {
    const rowViews = await session.database.read((reader) => getRowViews(reader, ids, fields));
    return rowViews.map((row) => row.values[field.id]);
  }

  return { ...table, field, rowIds, listNames };
}

test('setValueInRows resolves to the updates that revert it', async () => {
  const sites = await createSites(['Depot', null]);
  const updates = await setValueInRows(session, { ...sites, data: 'Yard' });

  await updateRows(session, { ...sites, updates });

  expect(await sites.listNames()).toEqual(['Depot', null]);
});

test('setValueInRows cannot be reverted to an empty required value', async () => {
  const sites = await createSites([null], { required: true });

  expect(await setValueInRows(session, { ...sites, data: 'Yard' })).toBeNull();
});

test('duplicateRows copies an incomplete row too', async () => {
  const sites = await createSites(['Depot', null], { required: true });

  const { copyIds } = await duplicateRows(session, sites);

  expect(await sites.listNames(copyIds)).toEqual(['Depot', null]);
});

test('duplicateRows omits a value outside a narrowed range, and names its field', async () => {
  const { fields, ...table } = await createTableFixture(session, [
    { name: 'Units', type: 'number' },
  ]);
  const [field] = fields;
  const rows = [{ [field.id]: 5 }, { [field.id]: 50 }];
  const rowIds = await createRows(session, { ...table, rows });
  await updateField(session, { field, changes: { options: { max: 10 } } });

  const { copyIds, omittedFields } = await duplicateRows(session, { ...table, rowIds });

  const copies = await session.database.read((reader) => getRowViews(reader, copyIds, fields));
  expect(copies.map((row) => row.values[field.id])).toEqual([5, null]);
  expect(omittedFields).toMatchObject([{ name: 'Units' }]);
});
