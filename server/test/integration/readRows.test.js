import { describe, expect, test } from 'vitest';
import { createIntegrationFixture } from '../support/apiKeys.js';
import { createFieldItem, createMany } from '../support/items.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const getSites = (rows) => rows.map(({ values }) => values.Site);

async function createVisits() {
  const fixture = await createIntegrationFixture(server);
  const results = await fixture.createRows(
    { Site: 'North', Reading: 20, Status: 'Done', Due: '2024-03-01' },
    { Site: 'Éast', Status: 'Open' },
    { Site: 'South', Reading: 5, Status: 'Open', Due: '2999-01-01' },
    { Site: 'west', Reading: 20 },
  );
  return { ...fixture, rowIds: results.map(({ id }) => id) };
}

async function readAllSites({ readPage }, query) {
  const { rows, nextCursor } = await readPage(query);
  if (!nextCursor) return getSites(rows);
  return [
    ...getSites(rows),
    ...(await readAllSites({ readPage }, { ...query, cursor: nextCursor })),
  ];
}

test('returns one row with names and labels', async () => {
  const { client, rowsPath, rowIds } = await createVisits();

  const { body } = await client.get(`${rowsPath}/${rowIds[1]}`);

  expect(body.values).toEqual({
    Site: 'Éast',
    Reading: null,
    Status: 'Open',
    Tags: null,
    Due: null,
    Photos: null,
  });
});

test('returns fields that share a name under their ids', async () => {
  const { owner, workspaceId, tableId, fieldIds, readValues } = await createVisits();
  const field = createFieldItem(tableId, { name: 'Reading' });
  await owner.apply(workspaceId, [field]);

  const [values] = await readValues();

  expect(values).toMatchObject({ [fieldIds.Reading]: 20, [field.id]: null });
});

test('a deleted row is not found', async () => {
  const { client, rowsPath, rowIds, deleteRows } = await createVisits();
  await deleteRows(rowIds[0]);

  expect((await client.get(`${rowsPath}/${rowIds[0]}`)).status).toBe(404);
});

describe('filter', () => {
  test('reads + in the query as a space', async () => {
    const { client, rowsPath, createRows } = await createVisits();
    await createRows({ Site: 'Pump house (old)' });
    const filter = JSON.stringify([{ field: 'Site', operator: 'is', value: 'Pump house (old)' }]);

    const { body } = await client.get(`${rowsPath}?${new URLSearchParams({ filter })}`);

    expect(getSites(body.rows)).toEqual(['Pump house (old)']);
  });

  test.each([
    [{ field: 'Site', operator: 'contains', value: 'east' }, ['Éast']],
    [{ field: 'Reading', operator: 'isAtLeast', value: 10 }, ['North', 'west']],
    [{ field: 'Status', operator: 'isAnyOf', value: ['Open'] }, ['Éast', 'South']],
    [{ field: 'Status', operator: 'isEmpty' }, ['west']],
    [{ field: 'Due', operator: 'isWithin', value: 'overdue' }, ['North']],
  ])('applies %j', async (condition, expected) => {
    const fixture = await createVisits();

    expect(await readAllSites(fixture, { filter: [condition], limit: 1 })).toEqual(expected);
  });

  test.each([
    [{ field: 'Colour', operator: 'is', value: 'Red' }, 'The table has no field "Colour"'],
    [{ field: 'Reading', operator: 'is', value: '5' }, 'Enter a number'],
    [{ field: 'Status', operator: 'isAnyOf', value: ['Shut'] }, '"Status" has no choice "Shut"'],
    [{ field: 'Photos', operator: 'is' }, 'operator must be one of isEmpty, isNotEmpty'],
    [{ field: 'Site', operator: 'isEmpty', value: false }, 'This operator takes no value'],
  ])('refuses %j', async (condition, reason) => {
    const { requestRows } = await createVisits();

    const { body } = await requestRows({ filter: [condition] }).expect(400);

    expect(body.error.message).toBe(`filter[0]: ${reason}`);
  });

  test.each(['filter=Site', 'filter=null', 'filter={}', 'sort=Site', 'timeZone=Mars', 'cursor=x'])(
    'refuses the query %s',
    async (query) => {
      const { client, rowsPath } = await createVisits();

      expect((await client.get(`${rowsPath}?${query}`)).status).toBe(400);
    },
  );
});

describe('sort and paging', () => {
  test.each([
    [undefined, ['North', 'Éast', 'South', 'west']],
    [[{ field: 'Site' }], ['Éast', 'North', 'South', 'west']],
    [[{ field: 'Reading' }], ['South', 'North', 'west', 'Éast']],
    [[{ field: 'Reading', direction: 'descending' }], ['North', 'west', 'South', 'Éast']],
    [
      [{ field: 'Status' }, { field: 'Reading' }],
      ['South', 'Éast', 'North', 'west'],
    ],
  ])('pages in the order of %j', async (sort, expected) => {
    const fixture = await createVisits();

    expect(await readAllSites(fixture, { sort, limit: 1 })).toEqual(expected);
  });

  test('rows that are added or deleted before the cursor do not shift later pages', async () => {
    const { readPage, createRows, deleteRows } = await createVisits();
    const query = { sort: [{ field: 'Site' }], limit: 2 };
    const { rows, nextCursor } = await readPage(query);
    await deleteRows(...rows.map(({ id }) => id));
    await createRows({ Site: 'Airport' });

    const page = await readPage({ ...query, cursor: nextCursor });

    expect(getSites(page.rows)).toEqual(['South', 'west']);
  });

  test('refuses the cursor of another sort', async () => {
    const { readPage, requestRows } = await createVisits();
    const { nextCursor: cursor } = await readPage({ sort: [{ field: 'Site' }], limit: 1 });

    expect((await requestRows({ sort: [{ field: 'Reading' }], cursor })).status).toBe(400);
  });

  test('sorts across chunks', async () => {
    const fixture = await createIntegrationFixture(server);
    const rows = createMany(3000, (index) => ({ Site: `${index}`, Reading: (index * 7) % 3000 }));
    for (const start of [0, 1000, 2000])
      await fixture.createRows(...rows.slice(start, start + 1000));

    const sites = await readAllSites(fixture, { sort: [{ field: 'Reading' }], limit: 700 });

    rows.sort((first, second) => first.Reading - second.Reading);
    expect(sites).toEqual(rows.map(({ Site }) => Site));
  });

  test('ends a page early when its rows are large', async () => {
    const { createRows, readPage } = await createIntegrationFixture(server);
    await createRows(...createMany(250, () => ({ Site: 'x'.repeat(20_000) })));

    const first = await readPage({ limit: 1000 });
    const second = await readPage({ limit: 1000, cursor: first.nextCursor });

    expect([first.rows.length, second.rows.length]).toEqual([208, 42]);
  });
});

describe('changes', () => {
  const readChanges = async ({ client, tablePath }, query = {}) =>
    (await client.get(`${tablePath}/changes`).query(query).expect(200)).body;

  test('pages through every row', async () => {
    const fixture = await createVisits();

    const first = await readChanges(fixture, { limit: 3 });
    const second = await readChanges(fixture, { limit: 3, cursor: first.cursor });

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.changes, ...second.changes].map(({ id }) => id)).toEqual(fixture.rowIds);
  });

  test('reports updates and deletions after the cursor', async () => {
    const fixture = await createVisits();
    const [firstId, secondId] = fixture.rowIds;
    const { cursor } = await readChanges(fixture);
    await fixture.updateRows({ id: secondId, values: { Reading: 7 } });
    await fixture.deleteRows(firstId);

    const { changes } = await readChanges(fixture, { cursor });

    expect(changes[0]).toMatchObject({ id: secondId, row: { values: { Reading: 7 } } });
    expect(changes.slice(1)).toEqual([{ id: firstId, deletedAt: expect.any(String) }]);
  });

  test('reports a changed field once', async () => {
    const fixture = await createVisits();
    const { owner, workspaceId, fieldIds } = fixture;
    const { cursor } = await readChanges(fixture);
    await owner.apply(workspaceId, [{ type: 'field.delete', id: fieldIds.Due }]);

    const first = await readChanges(fixture, { cursor });
    const second = await readChanges(fixture, { cursor: first.cursor });

    expect([first.hasFieldChanges, second.hasFieldChanges]).toEqual([true, false]);
  });

  test('refuses the cursor of another table', async () => {
    const { cursor } = await readChanges(await createVisits());
    const { client, tablePath } = await createVisits();

    const { body } = await client.get(`${tablePath}/changes`).query({ cursor });

    expect(body.error.code).toBe('cursor_expired');
  });
});
