import {
  describeAmbiguousNumber,
  formatNumberText,
  getNumberKeyboardType,
  readNumberText,
} from './numberText.js';

describe('formatNumberText', () => {
  test('keeps digits beyond the field’s decimals', () => {
    expect(formatNumberText(3.14159, { decimals: 2, decimalSeparator: '.' })).toBe('3.14159');
  });

  test('pads to the field’s decimals with the device’s separator', () => {
    expect(formatNumberText(42.5, { decimals: 2, decimalSeparator: ',' })).toBe('42,50');
  });

  test.each([0, -5, 1.5, 1204, 1.204, 1e21, 1.5e-7])('%p reads back unchanged', (value) => {
    const text = formatNumberText(value, { decimals: 3, decimalSeparator: ',' });

    expect(readNumberText(text, ',').data).toBe(value);
  });
});

describe('readNumberText', () => {
  test.each([
    ['1,5', '.'],
    ['1.5', '.'],
    ['1,5', ','],
    ['1.5', ','],
  ])('reads %p as 1.5 where the decimal separator is %p', (text, decimalSeparator) => {
    expect(readNumberText(text, decimalSeparator)).toEqual({ data: 1.5 });
  });

  test('reads blank text as an empty value', () => {
    expect(readNumberText('  ', '.')).toEqual({ data: null });
  });

  test('reports a problem for text that is not a number', () => {
    expect(readNumberText('123,.,123', '.')).toEqual({ data: null, problem: expect.any(String) });
  });
});

describe('describeAmbiguousNumber', () => {
  test.each([
    ['.', 'Read as 1204, a whole number'],
    [',', 'Read as 1,204, a decimal number'],
  ])('explains "1,204" where the decimal separator is %p', (decimalSeparator, expected) => {
    expect(describeAmbiguousNumber('1,204', decimalSeparator)).toBe(expected);
  });

  test.each(['1,5', '1,204.5', '12', 'abc'])('returns null for %p', (text) => {
    expect(describeAmbiguousNumber(text, '.')).toBeNull();
  });
});

test.each([
  ['ios', {}, 'numbers-and-punctuation'],
  ['ios', { min: -10 }, 'numbers-and-punctuation'],
  ['ios', { min: 0 }, 'decimal-pad'],
  ['android', {}, 'numeric'],
])('the %s keypad for the options %j is %s', (platform, options, expected) => {
  expect(getNumberKeyboardType(options, platform)).toBe(expected);
});
