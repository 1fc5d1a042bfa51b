import { requiresReview } from './changeReview.js';

const open = { id: 'open', label: 'Open' };
const done = { id: 'done', label: 'Done' };
const createList = (choices, multiple) => ({ type: 'list', options: { choices, multiple } });
const list = createList([open, done]);
const date = { type: 'date', options: {} };
const usage = { valueCount: 2, rowCountsByChoiceId: { open: 2 } };
const emptyUsage = { valueCount: 0, rowCountsByChoiceId: {} };

test.each([
  ['another type', list, date, true],
  ['several choices instead of one', list, createList([open, done], true), true],
  ['adding a time', date, { type: 'date', options: { includeTime: true } }, true],
  ['removing a used choice', list, createList([done]), true],
  ['removing an unused choice', list, createList([open]), false],
  ['renaming a used choice', list, createList([{ ...open, label: 'New' }, done]), false],
])('%s', (name, field, definition, isExpected) => {
  expect(requiresReview({ field, definition, usage })).toBe(isExpected);
});

test('a field without values changes type without a review', () => {
  expect(requiresReview({ field: list, definition: date, usage: emptyUsage })).toBe(false);
});

test('a type change is reviewed while rows may still be downloading', () => {
  const change = { field: list, definition: date, usage: emptyUsage, mayLackRows: true };
  expect(requiresReview(change)).toBe(true);
});
