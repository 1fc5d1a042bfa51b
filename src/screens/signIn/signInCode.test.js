import { findCode, getNextCode } from './signInCode.js';

test.each([
  ['042917', '042917'],
  [' 042 917\n', '042917'],
  ['Your code is 042917. It lasts 10 minutes.', '042917'],
  ['Call 5550429170', null],
  ['', null],
])('finds in %j the code %j', (text, expected) => {
  expect(findCode(text)).toBe(expected);
});

test('a pasted code replaces the digits typed before it', () => {
  expect(getNextCode('12', '12042917')).toBe('042917');
});

test('typing keeps only digits', () => {
  expect(getNextCode('12', '12a')).toBe('12');
});
