import { accentColors, getChoiceLabelKey, getNameProblem, limits } from '@fieldstone/domain';

const listFullProblem = `A list can have at most ${limits.choicesPerList.toLocaleString()} choices`;

/** Returns the colour of a new choice at `index`, so that neighbours differ. */
export function getDefaultChoiceColor(index) {
  return accentColors[index % accentColors.length];
}

export function findChoiceByLabel(choices, label) {
  const labelKey = getChoiceLabelKey(label);
  return choices.find((choice) => getChoiceLabelKey(choice.label) === labelKey);
}

/** Returns user text that says why `label` cannot join `otherChoices`, or null. */
export function getChoiceProblem(label, otherChoices) {
  if (otherChoices.length >= limits.choicesPerList) return listFullProblem;
  const duplicate = findChoiceByLabel(otherChoices, label);
  return duplicate ? `“${duplicate.label}” is already a choice` : getNameProblem(label.trim());
}

/** Returns those of `labels` that `choices` does not have, each once. */
export function listNewLabels(labels, choices) {
  const knownKeys = new Set(choices.map((choice) => getChoiceLabelKey(choice.label)));
  return labels.filter((label) => {
    const key = getChoiceLabelKey(label);
    const isNew = !knownKeys.has(key);
    knownKeys.add(key);
    return isNew;
  });
}

/**
 * Reads one label per line, or per cell of a copied spreadsheet row.
 *
 * @returns {{ labels: string[], duplicateCount: number, problem: string | null }}
 */
export function readPastedLabels(text, choices) {
  const pastedLabels = text
    .split(/[\r\n\t]/)
    .map((label) => label.trim())
    .filter(Boolean);
  const labels = listNewLabels(pastedLabels, choices);
  const duplicateCount = pastedLabels.length - labels.length;
  return { labels, duplicateCount, problem: getLabelsProblem(labels, choices) };
}

function getLabelsProblem(labels, choices) {
  const invalidLabel = labels.find((label) => getNameProblem(label));
  if (invalidLabel) return `“${invalidLabel.slice(0, 24)}…”: ${getNameProblem(invalidLabel)}`;
  const excessCount = choices.length + labels.length - limits.choicesPerList;
  return excessCount > 0 ? `${listFullProblem}. Leave out ${excessCount.toLocaleString()}.` : null;
}

export function appendChoices(choices, labels, createId) {
  const addedChoices = labels.map((label, index) => ({
    id: createId(),
    label,
    color: getDefaultChoiceColor(choices.length + index),
  }));
  return [...choices, ...addedChoices];
}
