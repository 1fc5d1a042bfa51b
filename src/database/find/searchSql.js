import { normalizeSearchText } from '@fieldstone/domain';

import { createPredicateSql, createValueSql } from './conditionSql.js';
import { joinWithAnd, joinWithOr, sql } from './sql.js';

// Keep a pasted document within SQLite's limits on patterns and parameters.
const maximumWordCount = 12;
const maximumWordLength = 100;

const numberWordPattern = /^-?\d[\d.,']*$/;

/** Splits what the user typed into distinct words without case or accents. */
export function listSearchWords(search) {
  const words = normalizeSearchText(search)
    .replace(/\u2212/g, '-')
    .replaceAll('\0', ' ')
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => [...word].slice(0, maximumWordLength).join(''));
  return [...new Set(words)].slice(0, maximumWordCount);
}

/**
 * Returns the expression that holds for the rows that contain every term, in any of their fields.
 *
 * @param {string[][]} terms For each word of the search, the spellings that count as a match.
 */
export function createSearchSql(terms, fields, context) {
  return joinWithAnd(
    terms.map((words) => joinWithOr(words.map((word) => createWordSql(word, fields, context)))),
  );
}

export function createWordSql(word, fields, { decimalSeparator }) {
  const numberFields = fields.filter((field) => field.type === 'number');
  const listFields = fields.filter((field) => field.type === 'list');
  return joinWithOr([
    createTextSql(word),
    ...createNumberTests(word, numberFields, decimalSeparator),
    ...listFields.flatMap((field) => createChoiceTests(word, field)),
  ]);
}

// GLOB scans faster than instr. Brackets make its wildcard characters literal.
export function createTextSql(text) {
  return sql`search_text GLOB ${`*${text.replace(/[*?[]/g, '[$&]')}*`}`;
}

// Labels are resolved here and not stored in the index, so renaming a choice rewrites no row.
function createChoiceTests(word, field) {
  const choiceIds = (field.options.choices ?? [])
    .filter((choice) => normalizeSearchText(choice.label).includes(word))
    .map((choice) => choice.id);
  return choiceIds.length === 0 ? [] : [createPredicateSql(field, { kind: 'anyOf', choiceIds })];
}

/** The index holds 1204.5 where the user may see "1.204,50 kg". */
function createNumberTests(word, numberFields, decimalSeparator) {
  return numberFields.flatMap((field) => {
    const value = createValueSql(field);
    const unit = normalizeSearchText(field.options.unit ?? '');
    if (unit.split(/\s+/).includes(word)) return [sql`${value} IS NOT NULL`];

    const numberText = word.replace(unit, '');
    if (!numberWordPattern.test(numberText)) return [];
    const digits = removeNumberFormatting(numberText, decimalSeparator);
    const { decimals } = field.options;
    if (!Number.isInteger(decimals)) {
      return digits === word ? [] : [createTextSql(digits)];
    }
    const roundedText = sql`format(${`%.${decimals}f`}, ${value})`;
    return [sql`(instr(${roundedText}, ${digits}) > 0 AND ${value} IS NOT NULL)`];
  });
}

function removeNumberFormatting(text, decimalSeparator) {
  const groupPattern = decimalSeparator === ',' ? /[.'](?=\d{3})/g : /[,'](?=(\d\d,)*\d{3})/g;
  return text.replace(groupPattern, '').replace(',', '.');
}
