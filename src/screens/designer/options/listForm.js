import { getChoiceProblem, getDefaultChoiceColor } from './choices.js';

/** `newChoice` is the `{ id, label }` that is being typed below the list. */
export function createListForm({ choices, multiple }) {
  return { choices: choices ?? [], multiple: Boolean(multiple), newChoice: null };
}

/** A typed choice counts as added, so that Save does not lose it. */
export function readListForm({ choices, multiple, newChoice }) {
  const label = newChoice?.label.trim();
  if (!label) return { options: { choices, multiple }, errors: {} };

  const problem = getChoiceProblem(label, choices);
  if (problem) return { options: { choices, multiple }, errors: { newChoice: problem } };
  const choice = { id: newChoice.id, label, color: getDefaultChoiceColor(choices.length) };
  return { options: { choices: [...choices, choice], multiple }, errors: {} };
}
