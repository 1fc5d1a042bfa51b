const MAXIMUM_QUOTE_LENGTH = 100;

function quote(value) {
  const text = JSON.stringify(value) ?? 'nothing';
  return text.length > MAXIMUM_QUOTE_LENGTH ? `${text.slice(0, MAXIMUM_QUOTE_LENGTH)}…` : text;
}

const createFailure = (code, reason) => ({ code, reason });

/** Each returns the `{code, reason}` of a row or a value that the integration API refuses. */
export const integrationFailures = {
  unknownField: (name) => createFailure('unknown_field', `The table has no field ${quote(name)}`),
  ambiguousField: (name, ids) =>
    createFailure(
      'ambiguous_field',
      `Several fields are named ${quote(name)}. Use an id: ${ids.join(', ')}`,
    ),
  duplicateField: ({ name }) =>
    createFailure('duplicate_field', `The row has two values for ${quote(name)}`),
  unknownChoice: ({ name }, label) =>
    createFailure('unknown_choice', `${quote(name)} has no choice ${quote(label)}`),
  ambiguousChoice: (label) =>
    createFailure('ambiguous_choice', `${quote(label)} is one choice’s id and another’s label`),
  inexactNumber: () =>
    createFailure('invalid_value', 'This number has too many digits to be stored exactly'),
  unknownAttachment: (id) =>
    createFailure('unknown_attachment', `The workspace has no attachment ${id}`),
  invalidValues: (names) =>
    createFailure('invalid_values', `Missing or invalid: ${names.map(quote).join(', ')}`),
  unknownRow: (id) => createFailure('not_found', `The table has no row ${quote(id)}`),
  missingKey: ({ name }) => createFailure('missing_key', `The key ${quote(name)} is empty`),
  duplicateKey: (key) =>
    createFailure('duplicate_key', `An earlier row of this call has the key ${quote(key)}`),
  ambiguousKey: (key, rowCount) =>
    createFailure('ambiguous_key', `${rowCount} rows have the key ${quote(key)}`),
};
