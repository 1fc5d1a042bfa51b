import { limits } from './limits.js';

const surrogatePattern = /[\ud800-\udfff]/;
const surrogatePairPattern = /[\ud800-\udbff][\udc00-\udfff]/g;
const nonAsciiPattern = /[\u0080-\uffff]/;
const combiningMarkPattern = /[\u0300-\u036f]/g;

// Unicode normalization does not decompose these characters.
const characterFolds = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const foldedCharacterPattern = new RegExp(`[${Object.keys(characterFolds).join('')}]`, 'g');

/** Returns false for a NUL character or an unpaired surrogate, which PostgreSQL cannot store. */
export function isStorableText(value) {
  if (typeof value !== 'string' || value.includes('\0')) return false;
  if (!surrogatePattern.test(value)) return true;
  return !surrogatePattern.test(value.replace(surrogatePairPattern, ''));
}

export function isShortText(value, maximumLength = limits.nameLength) {
  return isStorableText(value) && value.length <= maximumLength;
}

/** Returns the user-facing reason why `name` cannot be used, or null. */
export function getNameProblem(name) {
  if (typeof name !== 'string' || name.trim() === '') return 'Enter a name';
  if (name.length > limits.nameLength) return `Use at most ${limits.nameLength} characters`;
  if (!isStorableText(name)) return 'The name contains a character that can’t be saved';
  return null;
}

/** Removes case and accents, for searching, filtering and sorting. */
export function normalizeSearchText(text) {
  const lowerCaseText = text.toLowerCase();
  if (!nonAsciiPattern.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(combiningMarkPattern, '')
    .replace(foldedCharacterPattern, (character) => characterFolds[character]);
}
