import { isDeepStrictEqual } from 'node:util';

/** Returns one phrase per difference between two definitions of a field. A move has none. */
export function describeFieldChanges(previousField, field) {
  const changes = [];
  if (field.name !== previousField.name) changes.push(`renamed from “${previousField.name}”`);
  if (field.type !== previousField.type) {
    changes.push(`type from ${previousField.type} to ${field.type}`);
  } else if (!isDeepStrictEqual(field.options, previousField.options)) {
    changes.push('options edited');
  }
  if (field.required !== previousField.required) {
    changes.push(field.required ? 'now required' : 'no longer required');
  }
  return changes;
}
