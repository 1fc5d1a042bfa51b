import fc from 'fast-check';

import { convertValue, createConversion, requiresConversion } from './conversion.js';
import { fieldTypes } from './fieldTypes/index.js';

const open = { id: 'id-open', label: 'Open' };
const done = { id: 'id-done', label: 'Done' };
const fields = {
  text: { type: 'text', options: {} },
  number: { type: 'number', options: {} },
  day: { type: 'date', options: {} },
  instant: { type: 'date', options: { includeTime: true } },
  checkbox: { type: 'checkbox', options: {} },
  single: { type: 'list', options: { choices: [open, done] } },
  multiple: { type: 'list', options: { choices: [open, done], multiple: true } },
};

function changeField(before, after, replacementIds) {
  const settings = { decimalSeparator: ',', timeZone: 'Europe/Berlin', replacementIds };
  return { ...after, conversion: createConversion(before, after, settings) };
}

test.each([
  ['text', '1,204', 'number', 1.204],
  ['text', 'about 12', 'number', null],
  ['text', ' done ', 'single', 'id-done'],
  ['text', 'Open, Done', 'multiple', ['id-open', 'id-done']],
  ['text', 'Open, Later', 'multiple', null],
  ['text', '21.05.2024', 'day', '2024-05-21'],
  ['text', 'Yes', 'checkbox', true],
  ['number', 12.5, 'text', '12,5'],
  ['checkbox', true, 'text', 'Yes'],
  ['single', 'id-done', 'text', 'Done'],
  ['single', 'id-done', 'multiple', ['id-done']],
  ['multiple', ['id-done'], 'single', 'id-done'],
  ['multiple', ['id-open', 'id-done'], 'single', null],
  ['multiple', ['id-open', 'id-done'], 'text', 'Open, Done'],
  ['instant', '2024-05-21T22:30:00.000Z', 'day', '2024-05-22'],
  ['day', '2024-05-21', 'instant', '2024-05-21T10:00:00.000Z'],
])('converts the %s value %j to %s', (from, data, to, expected) => {
  expect(convertValue(changeField(fields[from], fields[to]), data)).toEqual(expected);
});

test('gives rows with a removed choice its replacement', () => {
  const after = { type: 'list', options: { choices: [done] } };

  const field = changeField(fields.single, after, { 'id-open': 'id-done' });

  expect(convertValue(field, 'id-open')).toBe('id-done');
});

test('keeps the other choices of a selection when one is removed', () => {
  const after = { type: 'list', options: { choices: [done], multiple: true } };

  expect(convertValue(changeField(fields.multiple, after), ['id-open', 'id-done'])).toEqual([
    'id-done',
  ]);
});

test('does not convert a value that is only outside a new range', () => {
  expect(convertValue({ type: 'number', options: { max: 10 } }, 500)).toBe(500);
});

test('renaming a choice needs no conversion', () => {
  const after = { type: 'list', options: { choices: [open, { ...done, label: 'Finished' }] } };

  expect(requiresConversion(fields.single, after)).toBe(false);
});

test('any JSON value converts to null or to a value of the new field', () => {
  const anyField = fc.constantFrom(...Object.values(fields));
  fc.assert(
    fc.property(anyField, anyField, fc.jsonValue(), (before, after, data) => {
      const field = changeField(before, after);
      const converted = convertValue(field, data);
      const problem =
        converted === null ? null : fieldTypes[field.type].getShapeProblem(field, converted);
      expect(problem).toBeNull();
    }),
  );
});
