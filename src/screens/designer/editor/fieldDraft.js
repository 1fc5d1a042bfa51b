import { areValuesEqual, getNameProblem } from '@fieldstone/domain';

import { typeDesigns } from '../options/index.js';

export const blankField = { name: '', type: 'text', required: false, options: {} };

/** Returns the editor's state for `field`. A form per type lets the user try a type and go back. */
export function createDraft({ name, type, required, options }, locale) {
  const forms = Object.entries(typeDesigns).map(([formType, { createForm }]) => [
    formType,
    createForm(formType === type ? options : {}, locale),
  ]);
  return { name, type, required, formsByType: Object.fromEntries(forms) };
}

/** Returns the field that `draft` describes as `values`, and the errors of its type's inputs. */
export function readDraft({ name, type, required, formsByType }, locale) {
  const { options, errors } = typeDesigns[type].readForm(formsByType[type], locale);
  return { values: { name: name.trim(), type, required, options }, optionErrors: errors };
}

/** Returns the `values` that differ from `baseValues`. `type` and `options` come together. */
export function getChanges(baseValues, { name, required, type, options }) {
  const isSameDefinition = type === baseValues.type && areValuesEqual(options, baseValues.options);
  return {
    ...(name !== baseValues.name && { name }),
    ...(required !== baseValues.required && { required }),
    ...(!isSameDefinition && { type, options }),
  };
}

/** Returns user text that says why a field cannot be called `name`, or null. */
export function getFieldNameProblem(name, otherFields) {
  const key = name.toLowerCase();
  const duplicate = otherFields.find((field) => field.name.toLowerCase() === key);
  return duplicate ? `This table already has a field “${duplicate.name}”` : getNameProblem(name);
}
