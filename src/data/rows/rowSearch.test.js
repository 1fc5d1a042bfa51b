import { deleteWorkspaceData } from '../../database/erase.js';
import { getRowSummary, getRowWindow } from './rowQueries.js';
import { closeRowQueryFixtures, createRowQueryFixture } from './testing/createRowQueryFixture.js';

afterEach(closeRowQueryFixtures);

const range = { firstIndex: 0, length: 10 };
const rows = [
  { Name: 'Café Müller', Notes: 'Boiler inspection', Status: 'open', Cost: 1204.5 },
  { Name: 'Harbor warehouse', Notes: 'Pump leaks', Tags: ['électrique'], Cost: 2.999 },
  { Name: 'Straße 12', Notes: 'Boiler replaced', Status: 'blocked', Units: 48000 },
];

test.each([
  ['ignores case and accents in rows', 'CAFE muller', ['Café Müller']],
  ['ignores accents in the search', 'hárbor', ['Harbor warehouse']],
  ['reads ß as ss', 'strasse', ['Straße 12']],
  ['matches part of a word', 'oile', ['Café Müller', 'Straße 12']],
  ['requires every word, in any field and order', 'replaced 12 boiler', ['Straße 12']],
  ['matches the label of a choice', 'block', ['Straße 12']],
  ['matches a label in a multi-select field', 'electrique', ['Harbor warehouse']],
  ['combines a label with text', 'open boiler', ['Café Müller']],
  ['matches a number with grouping and padding', '1,204.50', ['Café Müller']],
  ['matches a grouped integer', '48,000', ['Straße 12']],
  ['matches a number as it is rounded', '3.00', ['Harbor warehouse']],
  ['matches a number with its unit', '3.00 kg', ['Harbor warehouse']],
  ['does not read an empty number as zero', '0.00', []],
  ['shows every row for blank text', '  ', ['Café Müller', 'Harbor warehouse', 'Straße 12']],
])('search %s', async (_, search, expectedNames) => {
  const { findNames } = await createRowQueryFixture(rows);

  expect(await findNames({ search })).toEqual(expectedNames);
});

test.each(['1.204,50', '1 204,50', '1204,5'])(
  '%s finds 1204.5 with a decimal comma',
  async (search) => {
    const { findNames } = await createRowQueryFixture(rows);

    expect(await findNames({ search, context: { decimalSeparator: ',' } })).toEqual([
      'Café Müller',
    ]);
  },
);

test('a pasted document finds nothing and does not fail', async () => {
  const { findNames } = await createRowQueryFixture(rows);
  const words = Array.from({ length: 5_000 }, (_, index) => `word${index}`);

  expect(await findNames({ search: `${'x'.repeat(60_000)} ${words.join(' ')}` })).toEqual([]);
});

describe('typos', () => {
  test.each([
    ['a wrong letter', 'warehouze'],
    ['a missing letter', 'warehose'],
    ['an extra letter', 'warrehouse'],
    ['a wrong first letter', 'varehouse'],
    ['swapped letters', 'warehuose'],
    ['swapped letters in a short word', 'pmup'],
    ['two typos in a long word', 'warehuoze'],
    ['a typo in a half-typed word', 'wraeho'],
    ['a typo in a choice label', 'electriqe'],
    ['a typo beside a correct word', 'harbor laeks'],
  ])('finds a row despite %s', async (_, search) => {
    const { findNames } = await createRowQueryFixture(rows);

    expect(await findNames({ search })).toEqual(['Harbor warehouse']);
  });

  test('reports that the rows match a correction', async () => {
    const { read } = await createRowQueryFixture(rows);

    const rowWindow = await read(getRowWindow, { search: 'bioler' }, range);

    expect(rowWindow).toMatchObject({ rowCount: 2, isFuzzy: true });
  });

  test('adds no near matches to an exact one', async () => {
    const { findNames } = await createRowQueryFixture([{ Name: 'Pump' }, { Name: 'Dump' }]);

    expect(await findNames({ search: 'pump' })).toEqual(['Pump']);
  });

  test('does not correct a word whose rows a filter hides', async () => {
    const { findNames } = await createRowQueryFixture([
      { Name: 'Pump' },
      { Name: 'Dump', Paid: true },
    ]);

    expect(await findNames({ search: 'pump', where: [['Paid', 'isChecked']] })).toEqual([]);
  });

  test.each(['thermostat', '48001'])('finds nothing for the unrelated %s', async (search) => {
    const { read } = await createRowQueryFixture(rows);

    const rowWindow = await read(getRowWindow, { search }, range);

    expect(rowWindow).toMatchObject({ rowCount: 0, isFuzzy: false });
  });

  test('corrects a misspelling that a row once had', async () => {
    const { rowIds, editRow, findNames } = await createRowQueryFixture([{ Name: 'Warehuose' }]);

    await editRow(rowIds[0], { Name: 'Warehouse' });

    expect(await findNames({ search: 'warehuose' })).toEqual(['Warehouse']);
  });

  test('finds a row that is added after the search', async () => {
    const { addRows, findNames } = await createRowQueryFixture(rows);
    await findNames({ search: 'resevoir' });

    await addRows([{ Name: 'Reservoir' }]);

    expect(await findNames({ search: 'resevoir' })).toEqual(['Reservoir']);
  });

  test('finds the last row among thousands of similar words', async () => {
    const spell = (index) => [...String(index)].map((digit) => 'bcdfghjklm'[digit]).join('');
    const similarRows = Array.from({ length: 3_000 }, (_, index) => ({
      Name: `Subs${spell(index)} ${spell(index)}ation`,
    }));
    const { findNames } = await createRowQueryFixture([...similarRows, { Name: 'Substation' }]);

    expect(await findNames({ search: 'substaiton' })).toEqual(['Substation']);
  });

  test('counts every row with the corrected word', async () => {
    const { read } = await createRowQueryFixture(Array(500).fill({ Name: 'Warehouse' }));

    expect(await read(getRowSummary, { search: 'warehuose' })).toMatchObject({ matchCount: 500 });
  });

  test('erasing a workspace erases its dictionary', async () => {
    const { session, workspaceId } = await createRowQueryFixture(rows);

    await session.database.write((transaction) => deleteWorkspaceData(transaction, workspaceId));

    const words = await session.database.read((reader) =>
      reader.getAll('SELECT * FROM table_words'),
    );
    expect(words).toEqual([]);
  });
});

describe('a search within one group', () => {
  const similarRows = [
    { Name: 'Boiler house', Status: 'open' },
    { Name: 'Bailer shed', Status: 'blocked' },
  ];

  async function findBlockedNames(search) {
    const { findNames, fieldsByName } = await createRowQueryFixture(similarRows);
    return findNames({ search, group: { fieldId: fieldsByName.Status.id, choiceId: 'blocked' } });
  }

  test('is not corrected when another group has an exact match', async () => {
    expect(await findBlockedNames('boiler')).toEqual([]);
  });

  test('is corrected when no group has an exact match', async () => {
    expect(await findBlockedNames('bailler')).toEqual(['Bailer shed']);
  });
});
