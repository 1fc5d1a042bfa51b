import { normalizeSearchText } from '@fieldstone/domain';

const MAXIMUM_TERM_COUNT = 8;
const MAXIMUM_WORD_LENGTH = 100;

const wordPattern = /[\p{L}\p{M}\p{N}]+/gu;
const addressPattern = /[\p{L}\p{N}][^\s@()“”]*@[\p{L}\p{N}.-]*[\p{L}\p{N}]/gu;

function listMatches(text, pattern) {
  const matches = text.match(pattern) ?? [];
  return matches.map((match) => [...match].slice(0, MAXIMUM_WORD_LENGTH).join(''));
}

/** Returns what an entry is found by: its words, and each e-mail address as a whole. */
export function listSearchWords(text) {
  const normalized = normalizeSearchText(text);
  return [...listMatches(normalized, wordPattern), ...listMatches(normalized, addressPattern)];
}

/**
 * Returns a tsquery in which every term matches the start of a word, or null without terms. An
 * address stays one term, because the words of its domain are in nearly every entry.
 */
export function formatSearchQuery(search = '') {
  const normalized = normalizeSearchText(search);
  const terms = [
    ...listMatches(normalized, addressPattern),
    ...listMatches(normalized.replace(addressPattern, ' '), wordPattern),
  ];
  const quoteTerm = (term) => `'${term.replace(/['\\]/g, '$&$&')}':*`;
  return terms.slice(0, MAXIMUM_TERM_COUNT).map(quoteTerm).join(' & ') || null;
}
