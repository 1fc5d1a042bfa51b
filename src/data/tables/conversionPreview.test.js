import { limits } from '@fieldstone/domain';

import { createRows, deleteRows } from '../rows/rowCommands.js';
import { createLocalSession, createTableFixture } from '../testing/createLocalSession.js';
import { previewConversion, suggestChoiceLabels } from './conversionPreview.js';
import { updateField } from './fieldCommands.js';
import { getFieldUsage } from './fieldUsage.js';
import { rowsPerChunk } from './scanFieldValues.js';
import { listFields } from './tableQueries.js';

const choices = ['Open', 'Stuck', 'Done'].map((label) => ({ id: label.toLowerCase(), label }));
const text = { type: 'text', options: {} };
const number = { type: 'number', options: {} };
const singleList = { type: 'list', options: { choices } };
const multipleList = { type: 'list', options: { choices, multiple: true } };

let session;
beforeEach(async () => {
  session = await createLocalSession({ platform: 'ios' });
});
afterEach(() => session.close());

/** Creates a field with `definition`, and one row for each of `values`. */
async function createFilledField(definition, values) {
  const { fields, ...table } = await createTableFixture(session, [{ name: 'A', ...definition }]);
  const [field] = fields;
  const rows = values.map((data) => ({ [field.id]: data }));
  return { field, rowIds: await createRows(session, { ...table, rows }) };
}

async function preview(before, values, definition, parameters) {
  const { field } = await createFilledField(before, values);
  return previewConversion(session, { field, definition, ...parameters });
}

const createNumerals = (count) => Array.from({ length: count }, (_, index) => String(index));

describe('previewConversion', () => {
  test('separates values that convert from those that do not', async () => {
    expect(await preview(text, ['12,5', 'broken', null], number)).toEqual({
      converted: { count: 1, examples: [{ before: '12,5', after: 12.5 }] },
      unconverted: { count: 1, examples: [{ before: 'broken', after: null }] },
    });
  });

  test('gives a repeated value as one example', async () => {
    const { unconverted } = await preview(text, ['n/a', 'n/a'], number);
    expect(unconverted).toEqual({ count: 2, examples: [{ before: 'n/a', after: null }] });
  });

  test('does not convert two choices to one', async () => {
    const { unconverted } = await preview(multipleList, [['open'], ['open', 'done']], singleList);
    expect(unconverted.examples).toEqual([{ before: ['open', 'done'], after: null }]);
  });

  test('applies the replacement of a removed choice', async () => {
    const { converted } = await preview(multipleList, [['open', 'stuck']], {
      type: 'list',
      options: { choices: [choices[0]] },
      replacementIds: { stuck: 'open' },
    });
    expect(converted.examples).toEqual([{ before: ['open', 'stuck'], after: 'open' }]);
  });

  test('reads every row once, a chunk at a time', async () => {
    const onProgress = jest.fn();
    await preview(text, createNumerals(2 * rowsPerChunk + 1), number, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([
      rowsPerChunk,
      2 * rowsPerChunk,
      2 * rowsPerChunk + 1,
    ]);
  });

  test('stops reading when its signal aborts', async () => {
    const controller = new AbortController();
    const parameters = { signal: controller.signal, onProgress: () => controller.abort() };
    const { converted } = await preview(text, createNumerals(rowsPerChunk + 1), number, parameters);
    expect(converted.count).toBe(rowsPerChunk);
  });

  test('starts from the result of an unsent type change', async () => {
    const { field: textField } = await createFilledField(text, ['7', 'broken']);
    await updateField(session, { field: textField, changes: number });
    const [field] = await session.database.read((reader) => listFields(reader, textField.tableId));

    const { converted } = await previewConversion(session, { field, definition: text });

    expect(converted).toEqual({ count: 1, examples: [{ before: 7, after: '7' }] });
  });
});

describe('suggestChoiceLabels', () => {
  async function suggest(values, { multiple = false } = {}) {
    const { field } = await createFilledField(text, values);
    return suggestChoiceLabels(session, { field, multiple });
  }

  test('lists the most frequent value first, ignoring case and spaces', async () => {
    const { labels } = await suggest(['Done', 'Open', ' OPEN']);
    expect(labels.map((label) => label.toLowerCase())).toEqual(['open', 'done']);
  });

  test('splits at commas for a list with several choices', async () => {
    const { labels } = await suggest(['Repair, Cleaning'], { multiple: true });
    expect(labels).toEqual(['Repair', 'Cleaning']);
  });

  test('leaves out a value that is too long for a choice', async () => {
    const suggestions = await suggest(['Open', 'x'.repeat(limits.nameLength + 1)]);
    expect(suggestions).toEqual({ labels: ['Open'], isComplete: false });
  });

  test('stops at the limit of choices', async () => {
    const { labels, isComplete } = await suggest(createNumerals(limits.choicesPerList + 1));
    expect([labels.length, isComplete]).toEqual([limits.choicesPerList, false]);
  });
});

describe('getFieldUsage', () => {
  const readUsage = (field) => session.database.read((reader) => getFieldUsage(reader, field));

  test.each([
    ['one choice', singleList, ['open', 'open', 'done', null]],
    ['several choices', multipleList, [['open'], ['open'], ['done'], null]],
  ])('counts the rows of each choice in a list with %s', async (name, definition, values) => {
    const { field } = await createFilledField(definition, values);
    expect(await readUsage(field)).toEqual({
      rowCount: 4,
      valueCount: 3,
      rowCountsByChoiceId: { open: 2, done: 1 },
    });
  });

  test('leaves out deleted rows', async () => {
    const { field, rowIds } = await createFilledField(text, ['a', 'b']);
    await deleteRows(session, { workspaceId: field.workspaceId, rowIds: [rowIds[0]] });
    expect(await readUsage(field)).toMatchObject({ rowCount: 1, valueCount: 1 });
  });
});
