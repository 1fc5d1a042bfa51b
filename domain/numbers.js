const notANumber = { problem: 'Enter a number, such as 12.5' };
const tooManyDigits = { problem: 'This number has more digits than can be stored exactly' };

const numberPattern = /^([+-]?)([\d., ]+?)(?:e([+-]?\d{1,3}))?$/i;
const ambiguousPattern = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Groups of two digits occur in Indian notation: 1,23,456.
const integerPattern = /^(\d*|[1-9]\d{0,2}([., ])(\d{2,3}\2)*\d{3})$/;

/**
 * Reads a typed number with a decimal point or comma and optional digit grouping.
 *
 * @param {'.' | ','} decimalSeparator Decides input that has two readings, such as "1,204".
 * @returns {{ value: number } | { problem: string }} `problem` is user text.
 */
export function parseNumber(text, decimalSeparator) {
  const match = numberPattern.exec(normalizeNumberText(text));
  if (!match) return notANumber;

  const [, sign, mantissa, exponent = '0'] = match;
  const decimalIndex = findDecimalIndex(mantissa, decimalSeparator);
  const integerPart = decimalIndex === -1 ? mantissa : mantissa.slice(0, decimalIndex);
  const fractionDigits = decimalIndex === -1 ? '' : mantissa.slice(decimalIndex + 1);
  if (!integerPattern.test(integerPart) || !/^\d*$/.test(fractionDigits)) return notANumber;

  const integerDigits = integerPart.replace(/\D/g, '');
  const digits = integerDigits + fractionDigits;
  if (digits === '') return notANumber;

  const value = Number(`${sign}0${integerDigits}.${fractionDigits}e${exponent}`);
  if (!Number.isFinite(value)) return tooManyDigits;
  const storedDigits = value.toExponential().split('e')[0].replace(/\D/g, '');
  if (trimZeros(storedDigits) !== trimZeros(digits)) return tooManyDigits;
  return { value: value === 0 ? 0 : value };
}

/** Returns every digit of `value` without grouping, so that `parseNumber` reads it back. */
export function formatEditableNumber(value, decimalSeparator) {
  return String(value).replace('.', decimalSeparator);
}

function normalizeNumberText(text) {
  return text
    .trim()
    .replace('\u2212', '-')
    .replace(/[\u00a0\u202f'’\u066c]/g, ' ')
    .replace('\u066b', '.')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns the index of the decimal separator in `mantissa`, or -1 for an integer. */
function findDecimalIndex(mantissa, decimalSeparator) {
  const lastIndex = Math.max(mantissa.lastIndexOf('.'), mantissa.lastIndexOf(','));
  if (lastIndex === -1) return -1;
  const separator = mantissa[lastIndex];
  if (mantissa.indexOf(separator) !== lastIndex) return -1;
  if (ambiguousPattern.test(mantissa) && separator !== decimalSeparator) return -1;
  return lastIndex;
}

function trimZeros(digits) {
  return digits.replace(/^0+|0+$/g, '');
}
