import Database from 'better-sqlite3';

function convertValue(value, platform) {
  if (value === undefined) return null;
  if (typeof value === 'boolean') return convertValue(Number(value), platform);
  // expo-sqlite binds a whole number as INTEGER on Android, and every number as REAL on iOS.
  if (platform === 'android' && Number.isSafeInteger(value)) return BigInt(value);
  return value;
}

/** Converts expo-sqlite's parameters (an array, or an object with prefixed names) to arguments. */
function convertParameters(source, parameters, platform) {
  const entries = Object.entries(parameters).map(([key, value]) => [
    Array.isArray(parameters) ? Number(key) + 1 : removeNamePrefix(key),
    convertValue(value, platform),
  ]);
  // better-sqlite3 treats ?1 as a parameter named "1".
  const isPositional = Array.isArray(parameters) && !/\?\d/.test(source);
  return isPositional ? entries.map(([, value]) => value) : Object.fromEntries(entries);
}

function removeNamePrefix(name) {
  if (!/^[$:@]/.test(name)) {
    throw new Error(`expo-sqlite ignores a parameter name without $, : or @, got "${name}"`);
  }
  return name.slice(1);
}

// expo-sqlite's errors carry no SQLite result code in `code`.
function rethrowAsPlainError(operation) {
  try {
    return operation();
  } catch (error) {
    throw new Error(error.message, { cause: error });
  }
}

/** Opens a synchronous better-sqlite3 connection with expo-sqlite's defaults and binding rules. */
export function openSqliteConnection(filePath, platform) {
  const database = new Database(filePath);
  database.pragma('foreign_keys = OFF');

  return {
    isOpen: () => database.open,
    isInTransaction: () => database.inTransaction,
    close: () => void database.close(),
    executeScript: (source) => void rethrowAsPlainError(() => database.exec(source)),

    /** Runs one statement to completion and returns `{ rows, changes, lastInsertRowId }`. */
    executeStatement: (source, parameters) =>
      rethrowAsPlainError(() => {
        const statement = database.prepare(source);
        const boundValues = convertParameters(source, parameters, platform);
        if (!statement.reader) {
          const { changes, lastInsertRowid } = statement.run(boundValues);
          return { rows: [], changes, lastInsertRowId: lastInsertRowid };
        }
        // The copies belong to the caller's realm, which Jest's strict equality requires.
        const rows = Array.from(statement.all(boundValues), (row) => ({ ...row }));
        return { rows, changes: statement.readonly ? 0 : rows.length, lastInsertRowId: 0 };
      }),
  };
}
