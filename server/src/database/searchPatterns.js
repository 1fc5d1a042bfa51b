const MAXIMUM_TERM_COUNT = 8;
const TRIGRAM_LENGTH = 3;

/**
 * Returns one LIKE pattern per word of `search`. Match all of them against lower-case text that
 * starts with a space. A word shorter than a trigram matches only the start of a word, which a
 * trigram index can still look up.
 */
export function createSearchPatterns(search = '') {
  const terms = search.toLowerCase().split(/\s+/).filter(Boolean).slice(0, MAXIMUM_TERM_COUNT);
  return terms.map((term) => {
    const literal = term.replace(/[\\%_]/g, '\\$&');
    return term.length < TRIGRAM_LENGTH ? `% ${literal}%` : `%${literal}%`;
  });
}
