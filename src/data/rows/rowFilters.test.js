import { createRowMatcher, listOperators, periods } from '@fieldstone/domain';
import fc from 'fast-check';

import { deleteField, updateField } from '../tables/fieldCommands.js';
import { createRows, deleteRows } from './rowCommands.js';
import { listMatchingRowIds } from './rowQueries.js';
import { closeRowQueryFixtures, createRowQueryFixture } from './testing/createRowQueryFixture.js';

afterEach(closeRowQueryFixtures);

// Small pools make equal and adjacent values likely.
const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'aAéEß1. %_\'"\\*?[😀\n'), maxLength: 3 }),
  fc.string({ unit: 'grapheme', maxLength: 4 }).filter((text) => !text.includes('\0')),
);
const numberArbitrary = fc.oneof(
  fc.constantFrom(0, 1, -1, 0.1, 0.3, 0.1 + 0.2, 2 ** 53, 2 ** 63, 1e21, 1.1e-300, 123456.789),
  fc.double({ min: -1e6, max: 1e6, noNaN: true }),
);
const timeArbitrary = fc
  .tuple(fc.integer({ min: -96, max: 96 }), fc.constantFrom(-1, 0))
  .map(([hours, offset]) => Date.parse('2024-03-31T00:00:00Z') + hours * 3_600_000 + offset);
const instantArbitrary = timeArbitrary.map((time) => new Date(time).toISOString());
const dayArbitrary = instantArbitrary.map((instant) => instant.slice(0, 10));
const contextArbitrary = fc.record({
  now: timeArbitrary,
  timeZone: fc.constantFrom('UTC', 'Europe/Berlin', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'),
  weekStartsOn: fc.constantFrom(0, 1, 6),
});

function createDataArbitrary({ type, options }) {
  if (type === 'text') return textArbitrary;
  if (type === 'number') return numberArbitrary;
  if (type === 'date') return options.includeTime ? instantArbitrary : dayArbitrary;
  if (type === 'checkbox') return fc.boolean();
  const choiceIds = options.choices.map((choice) => choice.id);
  return options.multiple ? fc.shuffledSubarray(choiceIds) : fc.constantFrom(...choiceIds);
}

function createConditionArbitrary(field) {
  const choiceIds = field.options.choices?.map((choice) => choice.id) ?? [''];
  const arbitrariesByOperand = {
    none: fc.constant(null),
    text: textArbitrary.filter((text) => text.trim() !== ''),
    number: numberArbitrary,
    day: dayArbitrary,
    period: fc.constantFrom(...Object.keys(periods)),
    choices: fc.shuffledSubarray(choiceIds, { minLength: 1 }),
  };
  return fc.oneof(
    ...listOperators(field).map(({ name, operand }) =>
      arbitrariesByOperand[operand].map((value) => ({ fieldId: field.id, operator: name, value })),
    ),
  );
}

test.each(['ios', 'android'])('SQL and JavaScript select the same rows on %s', async (platform) => {
  const { session, workspaceId, tableId, fields, read } = await createRowQueryFixture([], {
    platform,
  });
  const valuesArbitrary = fc.record(
    Object.fromEntries(fields.map((field) => [field.id, fc.option(createDataArbitrary(field))])),
  );
  const queryArbitrary = fc.record({
    conditions: fc.array(fc.oneof(...fields.map(createConditionArbitrary)), {
      minLength: 1,
      maxLength: 2,
    }),
    context: contextArbitrary,
  });

  async function compareEvaluations(rows, queries) {
    const rowIds = await createRows(session, { workspaceId, tableId, rows });
    try {
      for (const query of queries) {
        const isMatch = createRowMatcher(query.conditions, fields, query.context);
        const expectedIds = rowIds.filter((_, index) => isMatch(rows[index]));
        expect(await read(listMatchingRowIds, query)).toEqual(expectedIds);
      }
    } finally {
      await deleteRows(session, { workspaceId, rowIds });
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(valuesArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
      fc.array(queryArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
      compareEvaluations,
    ),
    { numRuns: 60 },
  );
});

test.each(['%', '_', '*', '?', '[', "'", '"', '\\', "' OR 1=1 --"])(
  'a filter and a search take %s as text',
  async (text) => {
    const { findNames } = await createRowQueryFixture([{ Name: `a${text}b` }, { Name: 'axb' }]);

    expect(await findNames({ where: [['Name', 'contains', text]] })).toEqual([`a${text}b`]);
    expect(await findNames({ search: text })).toEqual([`a${text}b`]);
  },
);

test('a filter still matches after its choice is renamed', async () => {
  const { session, fieldsByName, findNames } = await createRowQueryFixture([
    { Name: 'Depot', Status: 'done' },
    { Name: 'Yard', Status: 'open' },
  ]);
  const field = fieldsByName.Status;
  const choices = field.options.choices.map((choice) =>
    choice.id === 'done' ? { ...choice, label: 'Finished' } : choice,
  );

  await updateField(session, { field, changes: { options: { choices } } });

  expect(await findNames({ where: [['Status', 'isAnyOf', ['done']]] })).toEqual(['Depot']);
  expect(await findNames({ search: 'finished' })).toEqual(['Depot']);
});

test('a filter follows a removed choice to its replacement', async () => {
  const { session, fieldsByName, findNames } = await createRowQueryFixture([
    { Name: 'Depot', Status: 'blocked' },
    { Name: 'Yard', Status: 'done' },
  ]);
  const field = fieldsByName.Status;
  const choices = field.options.choices.filter((choice) => choice.id !== 'blocked');

  await updateField(session, {
    field,
    changes: { options: { choices }, replacementIds: { blocked: 'open' } },
  });

  expect(await findNames({ where: [['Status', 'isAnyOf', ['blocked']]] })).toEqual(['Depot']);
});

test('a condition on a deleted field is ignored', async () => {
  const { session, workspaceId, fieldsByName, findNames } = await createRowQueryFixture([
    { Name: 'Depot', Cost: 1 },
  ]);

  await deleteField(session, { workspaceId, fieldId: fieldsByName.Cost.id });

  expect(await findNames({ where: [['Cost', 'isAtLeast', 5]] })).toEqual(['Depot']);
});

describe.each([
  { timeZone: 'Pacific/Pago_Pago', offset: '-11:00' },
  { timeZone: 'Pacific/Kiritimati', offset: '+14:00' },
])('at UTC$offset', ({ timeZone, offset }) => {
  const days = ['2024-05-20', '2024-05-21', '2024-05-22'].map((day) => ({ Name: day, Due: day }));

  test('"is on 2024-05-21" matches only that day', async () => {
    const { findNames } = await createRowQueryFixture(days);

    const names = await findNames({
      where: [['Due', 'isOn', '2024-05-21']],
      context: { timeZone },
    });

    expect(names).toEqual(['2024-05-21']);
  });

  test.each(['00:00', '23:59'])('"today" is the local day at %s', async (time) => {
    const { findNames } = await createRowQueryFixture(days);
    const context = { timeZone, now: Date.parse(`2024-05-21T${time}${offset}`) };

    const names = await findNames({ where: [['Due', 'isWithin', 'today']], context });

    expect(names).toEqual(['2024-05-21']);
  });

  test('a date with a time falls on the local day', async () => {
    const times = ['20T23:59', '21T00:00', '21T23:59', '22T00:00'];
    const { findNames } = await createRowQueryFixture(
      times.map((time) => ({ Name: time, Visited: `2024-05-${time}${offset}` })),
    );
    const where = [['Visited', 'isOn', '2024-05-21']];

    expect(await findNames({ where, context: { timeZone } })).toEqual(['21T00:00', '21T23:59']);
  });
});
