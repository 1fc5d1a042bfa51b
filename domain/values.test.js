import { areValuesEqual, getMissingRequiredFields, validateValue } from './values.js';

const choices = [{ id: 'open', label: 'Open' }];
const createField = (type, options = {}, required = false) => ({
  id: 'f',
  type,
  options,
  required,
});

test.each([
  ['text', {}, 'North depot 🏗'],
  ['number', { min: 0, max: 10 }, 10],
  ['date', {}, '2024-05-21'],
  ['date', { includeTime: true }, '2024-05-21T09:30:00.000Z'],
  ['list', { choices }, 'open'],
  ['list', { choices, multiple: true }, ['open']],
  ['checkbox', {}, false],
  ['number', {}, null],
])('a %s field with %j accepts %j', (type, options, data) => {
  expect(validateValue(createField(type, options), data)).toBeNull();
});

test.each([
  ['text', {}, 12, 'This field takes text'],
  ['text', {}, 'a\0b', 'This text contains a character that can’t be saved'],
  ['text', {}, 'a\ud83d', 'This text contains a character that can’t be saved'],
  ['number', {}, '12', 'This field takes a number'],
  ['number', { min: 0 }, -1, 'Must be at least 0'],
  ['number', { max: 10 }, 10.5, 'Must be at most 10'],
  ['date', {}, '2024-05-21T09:30:00Z', 'This field takes a date'],
  ['list', { choices }, 'Open', 'This isn’t one of the list’s choices'],
  ['list', { choices }, ['open'], 'This field takes one choice'],
  ['list', { choices, multiple: true }, ['open', 'open'], 'A choice is selected twice'],
  ['checkbox', {}, 'true', 'This field takes yes or no'],
])('a %s field with %j refuses %j', (type, options, data, reason) => {
  expect(validateValue(createField(type, options), data)).toEqual({
    code: 'invalid_value',
    reason,
  });
});

test('refuses text past the length limit and names both lengths', () => {
  expect(validateValue(createField('text'), 'x'.repeat(20_001)).reason).toBe(
    'This text has 20001 characters. The limit is 20000',
  );
});

test.each([null, '', '  '])('a required field refuses %j', (data) => {
  expect(validateValue(createField('text', {}, true), data).reason).toBe('This field is required');
});

test('zero fills a required number field', () => {
  expect(getMissingRequiredFields([createField('number', {}, true)], { f: 0 })).toEqual([]);
});

test.each([
  [undefined, null, true],
  [['a', 'b'], ['a', 'b'], true],
  [{ lat: 1, lng: 2 }, { lng: 2, lat: 1 }, true],
  [{ min: null }, { max: 5 }, false],
  [['a'], ['a', 'b'], false],
  [0, null, false],
  ['1', 1, false],
])('areValuesEqual(%j, %j) is %s', (first, second, expected) => {
  expect(areValuesEqual(first, second)).toBe(expected);
});
