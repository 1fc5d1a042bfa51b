import { resetNativeDevice } from '../../e2e/native/support/nativeDevice.js';
import { sqlite } from './sqlite.js';

afterEach(resetNativeDevice);

async function createDatabase() {
  const database = await sqlite.openDatabase('test.db');
  await database.execAsync('CREATE TABLE sites (name TEXT, visit_count INTEGER)');
  await database.runAsync('INSERT INTO sites VALUES (?, ?), (?, ?)', ['North', 2, 'South', 5]);
  return database;
}

test('keeps rows after the database is reopened', async () => {
  await (await createDatabase()).closeAsync();

  const database = await sqlite.openDatabase('test.db');

  expect(await database.getAllAsync('SELECT * FROM sites')).toEqual([
    { name: 'North', visit_count: 2 },
    { name: 'South', visit_count: 5 },
  ]);
});

test('deletes a closed database', async () => {
  await (await createDatabase()).closeAsync();

  await sqlite.deleteDatabase('test.db');

  const database = await sqlite.openDatabase('test.db');
  expect(await database.getFirstAsync('SELECT name FROM sqlite_master')).toBeNull();
});

test('refuses to delete an open database', async () => {
  await createDatabase();

  await expect(sqlite.deleteDatabase('test.db')).rejects.toThrow('currently open');
});
