import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeAdapters } from './createNodeAdapters.js';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'fieldstone-adapters-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function openDatabase(options) {
  return createNodeAdapters({ directory, ...options }).sqlite.openDatabase('test.db');
}

test.each([
  ['SELECT ? AS a, ? AS b', [['x', 2]]],
  ['SELECT ? AS a, ? AS b', ['x', 2]],
  ['SELECT ?2 AS a, ?1 AS b', [[2, 'x']]],
  ['SELECT $a AS a, :b AS b', [{ $a: 'x', ':b': 2 }]],
])('binds the parameters of %s from %j', async (source, parameters) => {
  const database = await openDatabase();

  expect(await database.getFirstAsync(source, ...parameters)).toStrictEqual({ a: 'x', b: 2 });
});

test.each([
  ['android', 'integer'],
  ['ios', 'real'],
])('binds a whole number on %s as %s', async (platform, type) => {
  const database = await openDatabase({ platform });

  expect(await database.getFirstAsync('SELECT typeof(?) AS type', 7)).toEqual({ type });
});

test('keeps committed rows and drops an open transaction across a restart', async () => {
  const { sqlite } = createNodeAdapters({ directory });
  const database = await sqlite.openDatabase('test.db');
  await database.execAsync('CREATE TABLE t (n); INSERT INTO t VALUES (1); BEGIN IMMEDIATE');
  await database.runAsync('INSERT INTO t VALUES (?)', 2);

  sqlite.closeAll();

  expect(await (await openDatabase()).getAllAsync('SELECT n FROM t')).toEqual([{ n: 1 }]);
});

test('refuses to delete an open database', async () => {
  const { sqlite } = createNodeAdapters({ directory });
  await sqlite.openDatabase('test.db');

  await expect(sqlite.deleteDatabase('test.db')).rejects.toThrow('is open');
});

test.each(['secureStorage', 'keyValueStorage'])('%s survives a restart', async (name) => {
  await createNodeAdapters({ directory })[name].setItem('key', 'value');

  expect(await createNodeAdapters({ directory })[name].getItem('key')).toBe('value');
});

test('secureStorage rejects a key that expo-secure-store rejects', async () => {
  const { secureStorage } = createNodeAdapters({ directory });

  await expect(secureStorage.getItem('token:https://a')).rejects.toThrow('key must match');
});
