import fc from 'fast-check';

import { updateField } from '../tables/fieldCommands.js';
import {
  findRowIndex,
  getRowSummary,
  getRowWindow,
  getTableRowCounts,
  listGroupCounts,
  listMatchingRowIds,
} from './rowQueries.js';
import { closeRowQueryFixtures, createRowQueryFixture } from './testing/createRowQueryFixture.js';

afterEach(closeRowQueryFixtures);

function createNumberedRows(length) {
  return Array.from({ length }, (_, index) => ({ Name: `row ${index}`, Units: index }));
}

describe('sorting', () => {
  describe.each([
    ['Notes', ['apple', 'Éclair', 'zebra']],
    ['Units', [-1.5, 2, 10]],
    ['Due', ['2023-12-31', '2024-02-01', '2024-10-01']],
    ['Visited', ['2024-05-21T12:00+14:00', '2024-05-21T01:00Z', '2024-05-20T23:00-11:00']],
    ['Status', ['open', 'blocked', 'done']],
    ['Tags', [['annual', 'urgent'], ['électrique'], ['annual']]],
  ])('by %s', (fieldName, [low, middle, high]) => {
    const rows = Object.entries({ empty: null, high, low, middle }).map(([Name, data]) => ({
      Name,
      [fieldName]: data,
    }));

    test.each([
      ['ascending', ['low', 'middle', 'high', 'empty']],
      ['descending', ['high', 'middle', 'low', 'empty']],
    ])(
      '%s puts empty values last, on the first and later reads',
      async (direction, expectedNames) => {
        const { findNames } = await createRowQueryFixture(rows);
        const query = { sortBy: [[fieldName, direction]] };

        expect(await findNames(query)).toEqual(expectedNames);
        expect(await findNames(query)).toEqual(expectedNames);
      },
    );
  });

  test('ascending puts unchecked before checked', async () => {
    const { findNames } = await createRowQueryFixture([{ Name: 'a', Paid: true }, { Name: 'b' }]);

    expect(await findNames({ sortBy: [['Paid', 'ascending']] })).toEqual(['b', 'a']);
  });

  test('a second sort breaks ties, and then the order of creation', async () => {
    const { findNames } = await createRowQueryFixture([
      { Name: 'a', Status: 'done', Units: 9 },
      { Name: 'b', Status: 'open', Units: 1 },
      { Name: 'c', Status: 'open', Units: 5 },
      { Name: 'd', Status: 'open', Units: 5 },
    ]);
    const sortBy = [
      ['Status', 'ascending'],
      ['Units', 'descending'],
    ];

    expect(await findNames({ sortBy })).toEqual(['c', 'd', 'b', 'a']);
  });

  test('follows a new order of the choices', async () => {
    const { session, fieldsByName, findNames } = await createRowQueryFixture([
      { Name: 'a', Status: 'open' },
      { Name: 'b', Status: 'done' },
    ]);
    const query = { sortBy: [['Status', 'ascending']] };
    const field = fieldsByName.Status;
    await findNames(query);

    const choices = [...field.options.choices].reverse();
    await updateField(session, { field, changes: { options: { choices } } });

    expect(await findNames(query)).toEqual(['b', 'a']);
  });
});

test('a list with the maximum number of choices sorts, filters and searches', async () => {
  const { session, fieldsByName, addRows, findNames } = await createRowQueryFixture([]);
  const choices = Array.from({ length: 1_000 }, (_, index) => ({
    id: `id${index}`,
    label: `Choice ${index}`,
  }));
  await updateField(session, { field: fieldsByName.Status, changes: { options: { choices } } });
  await addRows([
    { Name: 'last', Status: 'id999' },
    { Name: 'third', Status: 'id2' },
  ]);

  const names = await findNames({
    sortBy: [['Status', 'ascending']],
    where: [['Status', 'isAnyOf', choices.map((choice) => choice.id)]],
    search: 'choice',
  });

  expect(names).toEqual(['third', 'last']);
});

describe('windows', () => {
  test('reads the requested range of the sorted rows', async () => {
    const { findNames } = await createRowQueryFixture(createNumberedRows(50));

    const names = await findNames(
      { sortBy: [['Units', 'descending']] },
      { firstIndex: 40, length: 2 },
    );

    expect(names).toEqual(['row 9', 'row 8']);
  });

  test('a range past the end moves back to the last rows', async () => {
    const { read } = await createRowQueryFixture(createNumberedRows(5));

    const rowWindow = await read(getRowWindow, {}, { firstIndex: 900, length: 2 });

    expect(rowWindow).toMatchObject({ rowCount: 5, firstIndex: 3 });
  });

  test('finds the index of a row in the sorted rows', async () => {
    const { read, rowIds } = await createRowQueryFixture(createNumberedRows(5));

    expect(await read(findRowIndex, { sortBy: [['Units', 'descending']] }, rowIds[1])).toBe(3);
  });

  test('a row that does not match has the index -1', async () => {
    const { read, rowIds } = await createRowQueryFixture(createNumberedRows(5));

    expect(await read(findRowIndex, { where: [['Units', 'is', 0]] }, rowIds[1])).toBe(-1);
  });

  test('an unknown table has no rows', async () => {
    const { findNames } = await createRowQueryFixture(createNumberedRows(1));

    expect(await findNames({ tableId: 'unknown' })).toEqual([]);
  });

  test('a stored result follows any sequence of additions, edits and deletions', async () => {
    const { read, addRows, editRow, deleteRow } = await createRowQueryFixture([]);
    const query = { where: [['Units', 'isAtLeast', 3]], sortBy: [['Units', 'descending']] };
    const unitsByRowId = new Map();
    const stepArbitrary = fc.tuple(fc.constantFrom('add', 'edit', 'delete'), fc.nat(), fc.nat(9));

    async function applyStep([action, rowNumber, Units]) {
      const rowId = [...unitsByRowId.keys()][rowNumber % unitsByRowId.size];
      if (action === 'add' || !rowId) {
        unitsByRowId.set((await addRows([{ Units }]))[0], Units);
      } else if (action === 'edit') {
        await editRow(rowId, { Units });
        unitsByRowId.set(rowId, Units);
      } else {
        await deleteRow(rowId);
        unitsByRowId.delete(rowId);
      }
    }

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 4 }), async (steps) => {
        for (const step of steps) await applyStep(step);

        const expectedIds = [...unitsByRowId.keys()]
          .filter((id) => unitsByRowId.get(id) >= 3)
          .sort((first, second) => unitsByRowId.get(second) - unitsByRowId.get(first));
        expect(await read(listMatchingRowIds, query)).toEqual(expectedIds);
      }),
    );
  });

  test('a stored result follows more changes than the change log holds', async () => {
    const { read, addRows } = await createRowQueryFixture(createNumberedRows(1));
    await read(getRowSummary);

    await addRows(createNumberedRows(2_500));

    expect(await read(getRowSummary)).toMatchObject({ matchCount: 2_501 });
  });

  test('the number of stored results is bounded', async () => {
    const { session, findNames } = await createRowQueryFixture(createNumberedRows(1));

    for (let index = 0; index < 60; index += 1) await findNames({ search: String(index) });

    const tables = await session.database.read((reader) =>
      reader.getAll("SELECT name FROM sqlite_temp_master WHERE name GLOB 'result_*'"),
    );
    expect(tables).toHaveLength(24);
  });
});

describe('counts', () => {
  const rows = [
    { Name: 'a', Status: 'done', Cost: 1.5, Units: 2, Paid: true },
    { Name: 'b', Status: 'done', Cost: 10 },
    { Name: 'c', Cost: 3, Paid: true },
  ];

  test('the summary counts and sums the matching rows', async () => {
    const { read, fieldsByName } = await createRowQueryFixture(rows);

    expect(await read(getRowSummary, { where: [['Paid', 'isChecked']] })).toEqual({
      totalCount: 3,
      matchCount: 2,
      sumsByFieldId: { [fieldsByName.Cost.id]: 4.5, [fieldsByName.Units.id]: 2 },
    });
  });

  test('group counts list every choice, then the rows without one', async () => {
    const { read, fieldsByName } = await createRowQueryFixture(rows);

    expect(await read(listGroupCounts, {}, fieldsByName.Status.id)).toEqual([
      { choiceId: 'open', rowCount: 0 },
      { choiceId: 'blocked', rowCount: 0 },
      { choiceId: 'done', rowCount: 2 },
      { choiceId: null, rowCount: 1 },
    ]);
  });

  test.each([
    ['done', ['a', 'b']],
    [null, ['c']],
    ['removed', []],
  ])('the group %s holds only its rows', async (choiceId, expectedNames) => {
    const { findNames, fieldsByName } = await createRowQueryFixture(rows);

    const names = await findNames({ group: { fieldId: fieldsByName.Status.id, choiceId } });

    expect(names).toEqual(expectedNames);
  });

  test('a table’s row count leaves out deleted rows', async () => {
    const { session, workspaceId, tableId, rowIds, deleteRow } = await createRowQueryFixture(rows);

    await deleteRow(rowIds[0]);

    const counts = await session.database.read((reader) => getTableRowCounts(reader, workspaceId));
    expect(counts).toEqual({ [tableId]: 2 });
  });
});
