/**
 * An operator compiles to a predicate over a value's comparable form (`getComparableValue`).
 * JavaScript and SQL implement only these few kinds, so a new operator needs neither.
 *
 * An empty value fails every kind except `empty`, and so passes their negations.
 *
 * @typedef {{ isNegated?: boolean } & (
 *   { kind: 'empty' } |
 *   { kind: 'compare', comparisons: ['=' | '<' | '<=' | '>' | '>=', string | number][] } |
 *   { kind: 'contains' | 'startsWith', text: string } |
 *   { kind: 'anyOf' | 'allOf', choiceIds: string[] }
 * )} Predicate
 */

const comparators = {
  '=': (value, operand) => value === operand,
  '<': (value, operand) => value < operand,
  '<=': (value, operand) => value <= operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
};

const evaluators = {
  empty: () => false,
  compare: (value, { comparisons }) =>
    comparisons.every(([comparator, operand]) => comparators[comparator](value, operand)),
  contains: (value, { text }) => value.includes(text),
  startsWith: (value, { text }) => value.startsWith(text),
  anyOf: (value, { choiceIds }) => choiceIds.some((id) => [value].flat().includes(id)),
  allOf: (value, { choiceIds }) => choiceIds.every((id) => [value].flat().includes(id)),
};

/** @param {Predicate} predicate */
export function evaluatePredicate(predicate, comparableValue) {
  const isMatch =
    comparableValue === null
      ? predicate.kind === 'empty'
      : evaluators[predicate.kind](comparableValue, predicate);
  return predicate.isNegated ? !isMatch : isMatch;
}
