import { normalizeSearchText } from '@fieldstone/domain';
import Fuse from 'fuse.js';

import { getIndexRevision } from './resultCache.js';
import { createGlobSql, createWordSql } from './searchSql.js';
import { createRawSql, joinSql, joinWithOr, runSql, sql } from './sql.js';

/**
 * fuse.js is too slow to search a table, so it corrects words instead. SQL collects the text of a
 * few rows that nearly contain a misspelled word, fuse.js picks the closest words in that text,
 * and the ordinary search then finds every row that has them.
 */

// Shorter words are one edit away from too many others, and a near miss of a number or a code is
// a different thing rather than a typo.
const correctableWordPattern = /^[\p{L}'-]{4,32}$/u;
const wordSeparatorPattern = /[^\p{L}\p{N}'-]+/u;
const lengthForTwoTypos = 8;
const maximumMisspelledWordCount = 3;
const candidateRowCount = 50;
const candidateWordCount = 300;
const correctionCount = 5;

const lastCorrectionsByReader = new WeakMap();

/**
 * Returns the terms for `createSearchSql` in which each word that occurs nowhere in the table is
 * replaced by its closest words, or null when that would not find more than `words` do.
 *
 * @param {{ tableFilter: import('./sql.js').Sql, fields: object[], context: object }} scope
 */
export async function correctSearchWords(reader, words, scope) {
  if (!words.some((word) => correctableWordPattern.test(word))) return null;

  // The window, its summary and every column of a board ask for the same words.
  const { tableFilter, fields } = scope;
  const key = JSON.stringify([await getIndexRevision(reader), words, tableFilter, fields]);
  if (lastCorrectionsByReader.get(reader)?.key !== key) {
    lastCorrectionsByReader.set(reader, { key, terms: await findTerms(reader, words, scope) });
  }
  return lastCorrectionsByReader.get(reader).terms;
}

async function findTerms(reader, words, scope) {
  const terms = [];
  let misspelledWordCount = 0;
  for (const word of words) {
    if (!correctableWordPattern.test(word) || (await isWordInTable(reader, word, scope))) {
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

async function isWordInTable(reader, word, { tableFilter, fields, context }) {
  const wordFilter = createWordSql(word, fields, context);
  const rows = await runSql(
    reader,
    sql`SELECT 1 FROM row_index WHERE ${tableFilter} AND ${wordFilter} LIMIT 1`,
  );
  return rows.length > 0;
}

async function findCorrections(reader, word, { tableFilter, fields }) {
  const labels = fields
    .flatMap((field) => field.options.choices ?? [])
    .map((choice) => normalizeSearchText(choice.label));

  async function searchCandidates(clauses, typoCount) {
    const rows = await runSql(
      reader,
      sql`SELECT search_text AS text FROM row_index WHERE ${tableFilter} AND ${clauses}
          LIMIT ${createRawSql(String(candidateRowCount))}`,
    );
    return listClosestWords(word, [...labels, ...rows.map((row) => row.text)], typoCount);
  }

  const corrections = await searchCandidates(createOneTypoSql(word), 1);
  if (corrections.length > 0 || word.length < lengthForTwoTypos) return corrections;
  return searchCandidates(createTwoTypoSql(word), 2);
}

/** Matches text that is one edit from `word`. Such text has an intact half, which is tested first. */
function createOneTypoSql(word) {
  const [head, tail] = splitWord(word, 2);
  const anyGlob = (patterns) => joinWithOr([...new Set(patterns)].map(createGlobSql));
  return joinWithOr([
    sql`${createGlobSql(head)} AND ${anyGlob(listEditPatterns(tail).map((edit) => head + edit))}`,
    sql`${createGlobSql(tail)} AND ${anyGlob(listEditPatterns(head).map((edit) => edit + tail))}`,
    createGlobSql(transposeLetters(word, head.length - 1)),
    createGlobSql(`${head}?${tail}`),
  ]);
}

/** Matches text with an intact third of `word`, and puts the most shared trigrams first. */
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

function listClosestWords(word, texts, typoCount) {
  // fuse.js counts a transposition as two errors, so those spellings are searched for separately.
  const transpositions = [...word.slice(1)].map((_, index) => transposeLetters(word, index));
  const pieces = [...splitWord(word, typoCount + 1), ...transpositions];
  const candidates = [...new Set(texts.flatMap((text) => text.split(wordSeparatorPattern)))]
    .filter((candidate) => pieces.some((piece) => candidate.includes(piece)))
    .slice(0, candidateWordCount);

  const searchWithin = (pattern, errorCount) =>
    new Fuse(candidates, { threshold: errorCount / word.length, ignoreLocation: true })
      .search(pattern)
      .map((match) => match.item);
  const matches = [
    ...transpositions.flatMap((transposition) => searchWithin(transposition, typoCount - 1)),
    ...searchWithin(word, typoCount),
  ];

  // A word that merely contains a near match counts only if no whole word is near.
  const wholeWords = matches.filter((match) => Math.abs(match.length - word.length) <= typoCount);
  return [...new Set(wholeWords.length > 0 ? wholeWords : matches)].slice(0, correctionCount);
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
