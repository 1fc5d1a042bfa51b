const MAXIMUM_TERM_COUNT = 8;

/**
 * Returns one LIKE pattern per word of `search`. Match all of them against lower-case text that
 * starts with a space. One or two letters occur in most names, so they match only a word's start.
 */
export function createSearchPatterns(search = '') {
  const terms = search.toLowerCase().split(/\s+/).filter(Boolean).slice(0, MAXIMUM_TERM_COUNT);
  return terms.map((term) => {
    const literal = term.replace(/[\\%_]/g, '\\$&');
    return /^[a-z]{1,2}$/.test(term) ? `% ${literal}%` : `%${literal}%`;
  });
}
