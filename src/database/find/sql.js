/** @typedef {{ text: string, parameters: unknown[] }} Sql A statement or a part of one. */

/** A template tag. An interpolated `Sql` is nested, and any other value is a bound parameter. */
export function sql(strings, ...values) {
  const parts = values.map((value) => (isSql(value) ? value : { text: '?', parameters: [value] }));
  return {
    text: strings.map((string, index) => string + (parts[index]?.text ?? '')).join(''),
    parameters: parts.flatMap((part) => part.parameters),
  };
}

/** Marks text that the program generated, such as a column name. Never pass a user's text. */
export function createRawSql(text) {
  return { text, parameters: [] };
}

export function joinSql(parts, separator) {
  return {
    text: parts.map((part) => part.text).join(separator),
    parameters: parts.flatMap((part) => part.parameters),
  };
}

export function joinWithAnd(parts) {
  return parts.length === 0 ? sql`1` : sql`(${joinSql(parts, ' AND ')})`;
}

export function joinWithOr(parts) {
  return parts.length === 0 ? sql`0` : sql`(${joinSql(parts, ' OR ')})`;
}

/** Runs a statement and resolves to its rows. */
export function runSql(reader, { text, parameters }) {
  return reader.getAll(text, parameters);
}

function isSql(value) {
  return Array.isArray(value?.parameters);
}
