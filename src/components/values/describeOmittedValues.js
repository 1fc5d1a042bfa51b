/** Returns user text about the `omittedFields` of `duplicateRows`, or null when there are none. */
export function describeOmittedValues(omittedFields) {
  if (omittedFields.length === 0) return null;
  const names = omittedFields.map((field) => `“${field.name}”`).join(', ');
  return `Values that no longer fit ${names} weren’t copied.`;
}
