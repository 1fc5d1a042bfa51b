import { canPairFields, isShortField } from './fieldLayout.js';

const shortChoices = [{ label: 'In progress' }];

test.each([
  ['number', {}, true],
  ['checkbox', {}, true],
  ['date', {}, true],
  ['date', { includeTime: true }, false],
  ['list', { choices: shortChoices }, true],
  ['list', { choices: shortChoices, multiple: true }, false],
  ['list', { choices: [{ label: 'Waiting for the customer' }] }, false],
  ['text', {}, false],
])('a %s field with the options %j is short: %p', (type, options, expected) => {
  expect(isShortField({ name: 'Value', type, options })).toBe(expected);
});

test('a long label takes the full width', () => {
  const field = { name: 'Meter reading before the repair', type: 'number', options: {} };

  expect(isShortField(field)).toBe(false);
});

test('large text on a phone gets one column', () => {
  expect(canPairFields({ width: 393, fontScale: 1.5 })).toBe(false);
});
