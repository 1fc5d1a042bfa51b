const uuidPattern = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/;

export function isUuid(value) {
  return typeof value === 'string' && uuidPattern.test(value);
}

export function isPlainObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isBoolean(value) {
  return typeof value === 'boolean';
}

/**
 * Returns true when `object` is a plain object and each of its properties has a guard in `guards`
 * that accepts it. Absent and null properties are accepted.
 */
export function hasOnlyProperties(object, guards) {
  if (!isPlainObject(object)) return false;
  return Object.entries(object).every(
    ([name, value]) => Object.hasOwn(guards, name) && (value === null || guards[name](value)),
  );
}
