import { findChoice, findChoiceIdByLabel } from '@fieldstone/domain';
import { ApiError } from '../errors.js';
import { integrationFailures } from './failures.js';

const getNameKey = (name) => name.trim().toLowerCase();

/** Returns `resolveField(reference)`, which gives `{field}` or `{failure}` for an id or a name. */
export function createFieldResolver(fields) {
  const fieldsById = new Map(fields.map((field) => [field.id, field]));
  const fieldsByNameKey = new Map();
  for (const field of fields) {
    const nameKey = getNameKey(field.name);
    fieldsByNameKey.set(nameKey, [...(fieldsByNameKey.get(nameKey) ?? []), field]);
  }

  return function resolveField(reference) {
    if (fieldsById.has(reference)) return { field: fieldsById.get(reference) };
    const matches = fieldsByNameKey.get(getNameKey(reference));
    if (!matches) return { failure: integrationFailures.unknownField(reference) };
    if (matches.length === 1) return { field: matches[0] };
    const ids = matches.map(({ id }) => id);
    return { failure: integrationFailures.ambiguousField(reference, ids) };
  };
}

/** Returns a Map from field id to the field's name, or to its id where the name is ambiguous. */
export function getFieldReferences(fields) {
  const resolveField = createFieldResolver(fields);
  return new Map(
    fields.map(({ id, name }) => [id, resolveField(name).field?.id === id ? name : id]),
  );
}

function resolveChoice(field, reference) {
  const labelledId = typeof reference === 'string' && findChoiceIdByLabel(field, reference);
  if (!findChoice(field, reference)) {
    return labelledId
      ? { data: labelledId }
      : { failure: integrationFailures.unknownChoice(field, reference) };
  }
  const isOtherLabel =
    labelledId !== reference && findChoice(field, labelledId)?.label === reference;
  return isOtherLabel
    ? { failure: integrationFailures.ambiguousChoice(reference) }
    : { data: reference };
}

/** Returns `{data}` with choice ids for one id or label or an array of them, or `{failure}`. */
export function resolveChoices(field, references) {
  if (!Array.isArray(references)) return resolveChoice(field, references);
  const choices = references.map((reference) => resolveChoice(field, reference));
  return choices.find(({ failure }) => failure) ?? { data: choices.map(({ data }) => data) };
}

export function createParameterError(parameterName, reason) {
  return new ApiError('invalid_request', { message: `${parameterName}: ${reason}` });
}

/** Returns the field that a request parameter names, or throws invalid_request. */
export function requireField(fields, { reference, parameterName }) {
  const { field, failure } = createFieldResolver(fields)(reference);
  if (failure) throw createParameterError(parameterName, failure.reason);
  return field;
}
