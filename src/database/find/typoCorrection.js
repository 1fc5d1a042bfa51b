import { normalizeSearchText } from '@fieldstone/domain';
import Fuse from 'fuse.js';

import { listDictionaryWords } from '../rowIndex.js';
import { getIndexRevision } from './resultCache.js';
import { createWordSql } from './searchSql.js';
import { joinSql, joinWithOr, runSql, sql } from './sql.js';

/**
 * fuse.js is too slow to search a table, so it corrects words instead. SQL narrows the table's
 * dictionary to a few candidates, fuse.js picks the closest of those and of the choice labels, and
 * the ordinary search then finds every row that has one of them.
 */

// A shorter word is one edit away from too many others.
const minimumWordLength = 4;
const maximumWordLength = 40;
const lengthForTwoTypos = 8;
const maximumMisspelledWordCount = 3;
const candidateCount = 100;
const correctionCount = 8;

const lastCorrectionsByReader = new WeakMap();

/**
 * Returns the terms for `createSearchSql` in which each word that occurs nowhere in the table is
 * replaced by its closest words, or null when that would not find more than `words` do.
 *
 * @param {string[]} words The words of a search.
 * @param {{ tableFilter, fields, context }} scope
 */
export async function correctSearchWords(reader, words, scope) {
  if (!words.some(isCorrectable)) return null;

  // The window, its summary and every column of a board ask for the same words.
  const revision = await getIndexRevision(reader);
  const key = JSON.stringify([revision, words, scope.tableFilter, scope.fields]);
  if (lastCorrectionsByReader.get(reader)?.key !== key) {
    lastCorrectionsByReader.set(reader, { key, terms: await findTerms(reader, words, scope) });
  }
  return lastCorrectionsByReader.get(reader).terms;
}

async function findTerms(reader, words, scope) {
  const terms = [];
  let misspelledWordCount = 0;
  for (const word of words) {
    if (!isCorrectable(word) || (await isWordInTable(reader, word, scope))) {
      terms.push([word]);
      continue;
    }
    misspelledWordCount += 1;
    if (misspelledWordCount > maximumMisspelledWordCount) return null;
    const corrections = await findCorrections(reader, word, scope);
    if (corrections.length === 0) return null;
    terms.push(corrections);
  }
  return misspelledWordCount === 0 ? null : terms;
}

// A near miss of a number or a code is another thing rather than a typo.
function isCorrectable(word) {
  const hasWordLength = word.length >= minimumWordLength && word.length <= maximumWordLength;
  return hasWordLength && listDictionaryWords(word)[0] === word;
}

async function isWordInTable(reader, word, { tableFilter, fields, context }) {
  async function hasMatch(table, filter) {
    const query = sql`SELECT 1 FROM ${table} WHERE ${tableFilter} AND ${filter} LIMIT 1`;
    return (await runSql(reader, query)).length > 0;
  }

  const isInDictionary =
    listFieldWords(fields).some((fieldWord) => fieldWord.includes(word)) ||
    (await hasMatch(
      sql`table_words`,
      sql`word_length >= ${word.length} AND ${createGlobSql(word)}`,
    ));
  // The dictionary also has words that were since edited away.
  return isInDictionary && hasMatch(sql`row_index`, createWordSql(word, fields, context));
}

async function findCorrections(reader, word, { tableFilter, fields }) {
  async function searchCandidates(clauses, typoCount) {
    const rows = await runSql(
      reader,
      sql`SELECT word FROM table_words WHERE ${tableFilter}
          AND word_length >= ${word.length - typoCount} AND ${clauses} LIMIT ${candidateCount}`,
    );
    const pieces = [...splitWord(word, typoCount + 1), ...listTranspositions(word)];
    const fieldWords = listFieldWords(fields)
      .filter((fieldWord) => pieces.some((piece) => fieldWord.includes(piece)))
      .slice(0, candidateCount);
    const candidates = [...fieldWords, ...rows.map((row) => row.word)];
    return listClosestWords(word, candidates, typoCount);
  }

  const corrections = await searchCandidates(createOneTypoSql(word), 1);
  if (corrections.length > 0 || word.length < lengthForTwoTypos) return corrections;
  return searchCandidates(createTwoTypoSql(word), 2);
}

/** Returns the words that rows show but do not hold: choice labels and units. */
function listFieldWords(fields) {
  const texts = fields.flatMap(({ options: { choices, unit } }) => [
    ...(choices ?? []).map((choice) => choice.label),
    unit ?? '',
  ]);
  return listDictionaryWords(normalizeSearchText(texts.join('\n')));
}

// A correctable word has none of GLOB's wildcard characters.
function createGlobSql(pattern) {
  return sql`word GLOB ${`*${pattern}*`}`;
}

/**
 * Matches words that are one edit from `word`, the most similar in length first. The edit leaves
 * one half intact, which is tested before the many patterns for the other half.
 */
function createOneTypoSql(word) {
  const [head, tail] = splitWord(word, 2);
  const matchAny = (patterns) => joinWithOr([...new Set(patterns)].map(createGlobSql));
  const tailEdits = [...listEditPatterns(tail), `?${tail}`].map((edit) => head + edit);
  const headEdits = listEditPatterns(head).map((edit) => edit + tail);
  const filter = joinWithOr([
    sql`${createGlobSql(head)} AND ${matchAny(tailEdits)}`,
    sql`${createGlobSql(tail)} AND ${matchAny(headEdits)}`,
    createGlobSql(transposeLetters(word, head.length - 1)),
  ]);
  return sql`${filter} ORDER BY abs(word_length - ${word.length})`;
}

/** Matches words with an intact third of `word`, and puts the most shared trigrams first. */
function createTwoTypoSql(word) {
  const trigrams = [...word.slice(2)].map((_, index) => word.slice(index, index + 3));
  const trigramTests = trigrams.map((trigram) => sql`(${createGlobSql(trigram)})`);
  return sql`${joinWithOr(splitWord(word, 3).map(createGlobSql))}
             ORDER BY ${joinSql(trigramTests, ' + ')} DESC`;
}

/** Returns GLOB patterns for `text` with one letter replaced, removed, inserted or transposed. */
function listEditPatterns(text) {
  return [...text].flatMap((letter, index) => {
    const [before, after] = [text.slice(0, index), text.slice(index + 1)];
    return [
      `${before}?${after}`,
      before + after,
      ...(index > 0 ? [`${before}?${letter}${after}`, transposeLetters(text, index - 1)] : []),
    ];
  });
}

function listClosestWords(word, candidates, typoCount) {
  const searchWithin = (pattern, errorCount) =>
    new Fuse(candidates, { threshold: errorCount / word.length, ignoreLocation: true })
      .search(pattern)
      .map((match) => match.item);
  // fuse.js counts a transposition as two errors, so those spellings are searched for separately.
  const matches = [
    ...listTranspositions(word).flatMap((spelling) => searchWithin(spelling, typoCount - 1)),
    ...searchWithin(word, typoCount),
  ].filter((match) => !match.includes(word));

  // A word that merely contains a near match counts only if no whole word is near.
  const wholeWords = matches.filter((match) => Math.abs(match.length - word.length) <= typoCount);
  return [...new Set(wholeWords.length > 0 ? wholeWords : matches)].slice(0, correctionCount);
}

function listTranspositions(word) {
  return [...word.slice(1)].map((_, index) => transposeLetters(word, index));
}

function splitWord(word, pieceCount) {
  const getOffset = (index) => Math.round((index * word.length) / pieceCount);
  return Array.from({ length: pieceCount }, (_, index) =>
    word.slice(getOffset(index), getOffset(index + 1)),
  );
}

function transposeLetters(text, index) {
  return text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2);
}
