import {
  areValuesEqual,
  convertValue,
  getChoiceLabelKey,
  getNameProblem,
  limits,
} from '@fieldstone/domain';

import { createDefinitionUpdate } from './fieldCommands.js';
import { scanFieldValues } from './scanFieldValues.js';

const examplesPerOutcome = 3;

/**
 * @typedef {object} Outcome
 * @property {number} count
 * @property {{ before: unknown, after: unknown }[]} examples The first few distinct values.
 */

/**
 * Works out what `definition`, `{ type, options, replacementIds? }`, would do to the values of
 * `field`. It writes nothing. `onProgress` receives the number of values checked so far.
 *
 * @returns {Promise<{ converted: Outcome, unconverted: Outcome }>}
 */
export async function previewConversion(session, { field, definition, signal, onProgress }) {
  const changedField = { ...field, ...createDefinitionUpdate(session, field, definition) };
  const converted = { count: 0, examples: [] };
  const unconverted = { count: 0, examples: [] };

  function recordChunk(values) {
    for (const before of values) {
      const after = convertValue(changedField, before);
      recordValue(after === null ? unconverted : converted, { before, after });
    }
    onProgress?.(converted.count + unconverted.count);
  }

  await scanFieldValues(session, { field, signal, onChunk: recordChunk });
  return { converted, unconverted };
}

function recordValue(outcome, example) {
  outcome.count += 1;
  if (outcome.examples.length === examplesPerOutcome) return;
  if (outcome.examples.some(({ before }) => areValuesEqual(before, example.before))) return;
  outcome.examples.push(example);
}

/**
 * Returns the distinct values of `field` as labels of list choices, the most frequent first.
 * With `multiple`, commas separate labels. `isComplete` is false when a list cannot hold them all.
 *
 * @returns {Promise<{ labels: string[], isComplete: boolean }>}
 */
export async function suggestChoiceLabels(session, { field, multiple, signal }) {
  const textDefinition = { type: 'text', options: {} };
  const textField = { ...field, ...createDefinitionUpdate(session, field, textDefinition) };
  const entriesByKey = new Map();
  let isComplete = true;

  function recordLabel(label) {
    const key = getChoiceLabelKey(label);
    if (entriesByKey.has(key)) entriesByKey.get(key).count += 1;
    else if (getNameProblem(label) || entriesByKey.size === limits.choicesPerList)
      isComplete = false;
    else entriesByKey.set(key, { label, count: 1 });
  }

  function recordChunk(values) {
    values
      .map((data) => convertValue(textField, data) ?? '')
      .flatMap((text) => (multiple ? text.split(',') : text))
      .map((label) => label.trim())
      .filter(Boolean)
      .forEach(recordLabel);
  }

  await scanFieldValues(session, { field, signal, onChunk: recordChunk });
  const entries = [...entriesByKey.values()].sort((first, second) => second.count - first.count);
  return { labels: entries.map((entry) => entry.label), isComplete };
}
