import { normalizeSearchText } from '@fieldstone/domain';

const MAXIMUM_TERM_COUNT = 8;

/** Returns the SQL expression of `columns` without case or accents, each after a space. */
export function formatSearchText(...columns) {
  return `concat(${columns.map((column) => `' ', normalize_search_text(${column})`).join(', ')})`;
}

/**
 * Returns one LIKE pattern per word of `search`. Match all of them against `formatSearchText` or a
 * search_text column. One or two letters occur in most names, so they match only a word's start.
 */
export function createSearchPatterns(search = '') {
  const terms = normalizeSearchText(search).split(/\s+/).filter(Boolean);
  return terms.slice(0, MAXIMUM_TERM_COUNT).map((term) => {
    const literal = term.replace(/[\\%_]/g, '\\$&');
    return /^[a-z]{1,2}$/.test(term) ? `% ${literal}%` : `%${literal}%`;
  });
}
