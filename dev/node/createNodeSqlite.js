import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { openSqliteConnection } from './openSqliteConnection.js';

/** expo-sqlite takes parameters as an array, an object or separate arguments. */
function normalizeParameters(parameterArguments) {
  const [first] = parameterArguments;
  const isCollection = typeof first === 'object' && first !== null && !ArrayBuffer.isView(first);
  return parameterArguments.length === 1 && isCollection ? first : parameterArguments;
}

function createAsyncDatabase(connection) {
  const execute = (source, parameterArguments) =>
    connection.executeStatement(source, normalizeParameters(parameterArguments));

  return {
    execAsync: async (source) => connection.executeScript(source),
    async runAsync(source, ...parameters) {
      const { changes, lastInsertRowId } = execute(source, parameters);
      return { changes, lastInsertRowId };
    },
    getAllAsync: async (source, ...parameters) => execute(source, parameters).rows,
    getFirstAsync: async (source, ...parameters) => execute(source, parameters).rows[0] ?? null,
    isInTransactionAsync: async () => connection.isInTransaction(),
    closeAsync: async () => connection.close(),
  };
}

/** Returns the sqlite adapter on better-sqlite3 files in `directory`. */
export function createNodeSqlite({ directory, platform }) {
  mkdirSync(directory, { recursive: true });
  const connectionsByName = new Map();

  return {
    async openDatabase(name) {
      // Like expo-sqlite, this reuses an open connection with the same name.
      if (!connectionsByName.get(name)?.isOpen()) {
        connectionsByName.set(name, openSqliteConnection(path.join(directory, name), platform));
      }
      return createAsyncDatabase(connectionsByName.get(name));
    },

    async deleteDatabase(name) {
      if (connectionsByName.get(name)?.isOpen()) throw new Error(`Database "${name}" is open`);
      rmSync(path.join(directory, name));
    },

    /** Closes every connection and rolls back open transactions, as a killed process does. */
    closeAll() {
      for (const connection of connectionsByName.values()) connection.close();
    },
  };
}
