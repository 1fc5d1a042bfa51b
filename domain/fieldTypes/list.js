import { listOperators } from '../conditions/operators.js';
import { hasOnlyProperties, isBoolean } from '../guards.js';
import { limits } from '../limits.js';
import { getNameProblem, isShortText } from '../text.js';

const choiceGuards = { id: isShortText, label: () => true, color: isShortText };
const choiceIndexesByOptions = new WeakMap();

function getChoiceIndexes(options) {
  if (!choiceIndexesByOptions.has(options)) {
    const choices = options.choices ?? [];
    choiceIndexesByOptions.set(options, {
      byId: new Map(choices.map((choice) => [choice.id, choice])),
      byLabelKey: new Map(choices.map((choice) => [getChoiceLabelKey(choice.label), choice])),
    });
  }
  return choiceIndexesByOptions.get(options);
}

/** Returns the choice of a list field with this id, or undefined. */
export function findChoice({ options }, choiceId) {
  return getChoiceIndexes(options).byId.get(choiceId);
}

/** Returns the key under which two choice labels count as the same. */
export function getChoiceLabelKey(label) {
  return label.trim().toLowerCase();
}

/** @type {import('./index.js').FieldType} */
export const listType = {
  label: 'List',
  optionGuards: {
    multiple: isBoolean,
    choices: (choices) =>
      Array.isArray(choices) &&
      choices.every((choice) => hasOnlyProperties(choice, choiceGuards) && Boolean(choice.id)),
  },

  getOptionsProblem(options) {
    const choices = options.choices ?? [];
    if (choices.length > limits.choicesPerList) {
      return `A list can have at most ${limits.choicesPerList} choices`;
    }
    if (choices.some((choice) => getNameProblem(choice.label))) {
      return `Each choice needs a name of at most ${limits.nameLength} characters`;
    }
    if (hasDuplicates(choices.map((choice) => choice.id))) return 'A choice is listed twice';
    if (hasDuplicates(choices.map((choice) => getChoiceLabelKey(choice.label)))) {
      return 'Two choices have the same name';
    }
    return null;
  },

  getShapeProblem(field, data) {
    const { multiple } = field.options;
    if (multiple && !Array.isArray(data)) return 'This field takes several choices';
    if (!multiple && Array.isArray(data)) return 'This field takes one choice';
    const choiceIds = multiple ? data : [data];
    if (!choiceIds.every((choiceId) => findChoice(field, choiceId))) {
      return 'This isn’t one of the list’s choices';
    }
    return multiple && hasDuplicates(choiceIds) ? 'A choice is selected twice' : null;
  },

  getConstraintProblem: () => null,

  parseText(field, text) {
    const choiceId = findChoiceIdByLabel(field, text);
    if (!field.options.multiple) return choiceId ?? null;
    if (choiceId) return [choiceId];
    const choiceIds = text
      .split(',')
      .filter((label) => label.trim() !== '')
      .map((label) => findChoiceIdByLabel(field, label));
    return choiceIds.length > 0 && choiceIds.every(Boolean) ? [...new Set(choiceIds)] : null;
  },

  getComparableValue: (field, data) => data,
  operators: listOperators,
  isSearchable: false,
};

/** Returns the id of the choice with this label, in any case, or undefined. */
export function findChoiceIdByLabel({ options }, label) {
  return getChoiceIndexes(options).byLabelKey.get(getChoiceLabelKey(label))?.id;
}

function hasDuplicates(values) {
  return new Set(values).size !== values.length;
}
