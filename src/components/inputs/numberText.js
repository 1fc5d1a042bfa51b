import { formatEditableNumber, parseNumber } from '@fieldstone/domain';

/** Returns the text of an untouched input. `decimals` adds zeros and never removes a digit. */
export function formatNumberText(value, { decimals, decimalSeparator }) {
  if (value === null || value === undefined) return '';
  const text = formatEditableNumber(value, decimalSeparator);
  if (!decimals || text.includes('e')) return text;
  const [integerDigits, fractionDigits = ''] = text.split(decimalSeparator);
  return integerDigits + decimalSeparator + fractionDigits.padEnd(decimals, '0');
}

/** @returns {{ data: number | null, problem?: string }} Blank text reads as null. */
export function readNumberText(text, decimalSeparator) {
  if (text.trim() === '') return { data: null };
  const { value = null, problem } = parseNumber(text, decimalSeparator);
  return { data: value, problem };
}

/** Returns user text that says how `text` was read when it has two readings, and otherwise null. */
export function describeAmbiguousNumber(text, decimalSeparator) {
  const { value } = parseNumber(text, decimalSeparator);
  const { value: otherValue } = parseNumber(text, decimalSeparator === '.' ? ',' : '.');
  if (value === otherValue) return null;
  const kind = Number.isInteger(value) ? 'a whole number' : 'a decimal number';
  return `Read as ${formatEditableNumber(value, decimalSeparator)}, ${kind}`;
}

/** The iOS decimal pad has no minus key. Android's `numeric` pad is signed and decimal. */
export function getNumberKeyboardType({ min }, platform) {
  if (platform !== 'ios') return 'numeric';
  return (min ?? -Infinity) < 0 ? 'numbers-and-punctuation' : 'decimal-pad';
}
