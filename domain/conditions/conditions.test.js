import {
  createRowMatcher,
  getConditionProblem,
  getConditionsProblem,
  listApplicableConditions,
} from './conditions.js';
import { listApplicableSorts } from './sorts.js';

const choices = ['a', 'b', 'c'].map((id) => ({ id, label: id.toUpperCase() }));
const fields = [
  { id: 'text', name: 'Name', type: 'text', options: {} },
  { id: 'number', name: 'Cost', type: 'number', options: {} },
  { id: 'date', name: 'Due', type: 'date', options: {} },
  { id: 'single', name: 'Status', type: 'list', options: { choices } },
  { id: 'multiple', name: 'Tags', type: 'list', options: { choices, multiple: true } },
  { id: 'checkbox', name: 'Paid', type: 'checkbox', options: {} },
  { id: 'deleted', name: 'Old', type: 'text', options: {}, deletedAt: '2024-01-01T00:00:00Z' },
];
const context = { now: Date.parse('2024-05-21T12:00:00Z'), timeZone: 'UTC' };

test.each([
  ['text', 'contains', 'CAFE', ['Le Café'], ['Bar', null]],
  ['text', 'doesNotContain', 'cafe', ['Bar', null], ['Le Café']],
  ['text', 'is', ' cafe ', ['Café'], ['Le Café', null]],
  ['text', 'isNot', 'cafe', ['Le Café', null], ['Café']],
  ['text', 'startsWith', 'le', ['Le Café'], ['Sale', null]],
  ['text', 'isEmpty', null, [null, '  '], ['0']],
  ['number', 'is', 0, [0], [1, null]],
  ['number', 'isNot', 0, [1, null], [0]],
  ['number', 'isAtLeast', 2, [2, 10], [1.9, null]],
  ['number', 'isAtMost', 2, [2, -1], [10, null]],
  ['number', 'isMoreThan', 2, [2.1], [2, null]],
  ['number', 'isLessThan', 2, [0], [2, null]],
  ['number', 'isNotEmpty', null, [0], [null]],
  ['date', 'isOn', '2024-02-29', ['2024-02-29'], ['2024-02-28', '2024-03-01', null]],
  ['date', 'isBefore', '2024-03-01', ['2024-02-29'], ['2024-03-01', null]],
  ['date', 'isAfter', '2024-02-29', ['2024-03-01'], ['2024-02-29', null]],
  ['date', 'isOnOrBefore', '2024-02-29', ['2024-02-29'], ['2024-03-01', null]],
  ['date', 'isOnOrAfter', '2024-03-01', ['2024-03-01'], ['2024-02-29', null]],
  ['date', 'isWithin', 'overdue', ['2024-05-20'], ['2024-05-21', null]],
  ['single', 'isAnyOf', ['a', 'b'], ['a', 'b'], ['c', null]],
  ['single', 'isNoneOf', ['a'], ['b', null], ['a']],
  ['multiple', 'isAnyOf', ['a'], [['c', 'a']], [['b'], []]],
  ['multiple', 'hasAllOf', ['a', 'b'], [['b', 'c', 'a']], [['a'], null]],
  ['checkbox', 'isChecked', null, [true], [false, null]],
  ['checkbox', 'isNotChecked', null, [false, null], [true]],
])('%s %s %j matches %j and not %j', (fieldId, operator, value, matching, others) => {
  const isMatch = createRowMatcher([{ fieldId, operator, value }], fields, context);

  const matches = [...matching, ...others].filter((data) => isMatch({ [fieldId]: data }));

  expect(matches).toEqual(matching);
});

test('a row must meet every condition', () => {
  const conditions = [
    { fieldId: 'number', operator: 'isAtLeast', value: 1 },
    { fieldId: 'number', operator: 'isAtMost', value: 3 },
  ];
  const isMatch = createRowMatcher(conditions, fields, context);

  expect([0, 2, 4].filter((number) => isMatch({ number }))).toEqual([2]);
});

test('an invalid condition throws instead of matching', () => {
  const conditions = [{ fieldId: 'deleted', operator: 'isEmpty' }];

  expect(() => createRowMatcher(conditions, fields, context)).toThrow('condition must be valid');
});

test.each([
  ['unknown', 'isEmpty', null, 'The field no longer exists'],
  ['number', 'contains', '1', 'Choose a comparison that fits “Cost”'],
  ['single', 'hasAllOf', ['a'], 'Choose a comparison that fits “Status”'],
  ['text', 'constructor', 'a', 'Choose a comparison that fits “Name”'],
  ['text', 'contains', ' ', 'Enter the text to look for'],
  ['text', 'contains', 5, 'Enter the text to look for'],
  ['number', 'is', '5', 'Enter a number'],
  ['date', 'isOn', '2023-02-29', 'Choose a date'],
  ['date', 'isOn', '9999-12-31', 'Choose a date'],
  ['date', 'isWithin', 'toString', 'Choose a period'],
  ['single', 'isAnyOf', [], 'Select at least one choice'],
  ['single', 'isAnyOf', ['z'], 'This isn’t one of the list’s choices'],
])('%s %s %j is refused', (fieldId, operator, value, expectedProblem) => {
  expect(getConditionProblem({ fieldId, operator, value }, fields)).toBe(expectedProblem);
});

test('more conditions than the limit are refused', () => {
  const conditions = Array(21).fill({ fieldId: 'text', operator: 'isEmpty' });

  expect(getConditionsProblem(conditions, fields)).toBe('Use at most 20 conditions');
});

test('a condition keeps those of its choices that still exist', () => {
  const conditions = [{ fieldId: 'single', operator: 'isAnyOf', value: ['a', 'removed'] }];

  expect(listApplicableConditions(conditions, fields)).toEqual([
    { fieldId: 'single', operator: 'isAnyOf', value: ['a'] },
  ]);
});

test('a condition that no longer fits its field’s type is left out', () => {
  const conditions = [{ fieldId: 'number', operator: 'is', value: 'north' }];

  expect(listApplicableConditions(conditions, fields)).toEqual([]);
});

test('sorts on a deleted or repeated field are left out', () => {
  const sorts = ['deleted', 'text', 'text'].map((fieldId) => ({ fieldId, direction: 'ascending' }));

  expect(listApplicableSorts(sorts, fields)).toEqual([{ fieldId: 'text', direction: 'ascending' }]);
});
