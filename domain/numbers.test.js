import fc from 'fast-check';

import { formatEditableNumber, parseNumber } from './numbers.js';

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' -0,25 ', -0.25],
    ['−7', -7],
    ['.5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1 234 567,8', 1234567.8],
    ['1’234.50', 1234.5],
    ['1,23,456', 123456],
    ['1.234.567', 1234567],
    ['1e3', 1000],
    ['١٢٫٥', 12.5],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseNumber(text, decimalSeparator)).toEqual({ value });
  });

  test.each(['', '-', '.', 'abc', '123,.,123', '1.2.3', '1,2,3', '12 34', '1,234,5', '0x10'])(
    'refuses "%s"',
    (text) => {
      expect(parseNumber(text, decimalSeparator)).toEqual({
        problem: 'Enter a number, such as 12.5',
      });
    },
  );

  test('reads back every number that it formats', () => {
    const finiteNumbers = fc.double({ noNaN: true, noDefaultInfinity: true }).map((n) => n + 0);
    fc.assert(
      fc.property(finiteNumbers, (value) => {
        const text = formatEditableNumber(value, decimalSeparator);
        expect(parseNumber(text, decimalSeparator)).toEqual({ value });
      }),
    );
  });
});

test.each([
  ['.', 1204],
  [',', 1.204],
])('lets the decimal separator "%s" decide "1,204"', (decimalSeparator, value) => {
  expect(parseNumber('1,204', decimalSeparator)).toEqual({ value });
});

test.each(['12345678901234567890', '0.1234567890123456789', '1e999', '1e-999'])(
  'refuses %s instead of rounding it',
  (text) => {
    expect(parseNumber(text, '.')).toEqual({
      problem: 'This number has more digits than can be stored exactly',
    });
  },
);
