import { rmSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

import { openSqliteConnection } from '../../../dev/node/openSqliteConnection.js';
import { getDatabaseDirectory, nativeDevice } from './nativeDevice.js';

function getFilePath(databasePath) {
  return path.join(getDatabaseDirectory(), path.basename(databasePath));
}

class NativeDatabase {
  constructor(databasePath) {
    this.filePath = getFilePath(databasePath);
  }

  async initAsync() {
    const { sqliteConnections } = nativeDevice;
    if (!sqliteConnections.has(this.filePath)) {
      sqliteConnections.set(this.filePath, openSqliteConnection(this.filePath, Platform.OS));
    }
    this.connection = sqliteConnections.get(this.filePath);
  }

  async execAsync(source) {
    this.connection.executeScript(source);
  }

  async prepareAsync(statement, source) {
    statement.source = source;
  }

  async isInTransactionAsync() {
    return this.connection.isInTransaction();
  }

  async closeAsync() {
    this.connection.close();
    if (nativeDevice.sqliteConnections.get(this.filePath) === this.connection) {
      nativeDevice.sqliteConnections.delete(this.filePath);
    }
  }
}

class NativeStatement {
  async runAsync(database, primitiveParameters, blobParameters, isPositional) {
    const parameters = { ...primitiveParameters, ...blobParameters };
    const { rows, changes, lastInsertRowId } = database.connection.executeStatement(
      this.source,
      isPositional ? Object.values(parameters) : parameters,
    );
    this.columnNames = Object.keys(rows[0] ?? {});
    this.unreadRows = rows.map((row) => Object.values(row));
    return { changes, lastInsertRowId, firstRowValues: this.unreadRows.shift() ?? [] };
  }

  async getColumnNamesAsync() {
    return this.columnNames;
  }

  async stepAsync() {
    return this.unreadRows.shift() ?? null;
  }

  async getAllAsync() {
    return this.unreadRows.splice(0);
  }

  async finalizeAsync() {}
}

/** Returns the ExpoSQLite native module, implemented on better-sqlite3. */
export function createSqliteModule() {
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/SQLite',
    async ensureDatabasePathExistsAsync() {},
    async deleteDatabaseAsync(databasePath) {
      const filePath = getFilePath(databasePath);
      if (nativeDevice.sqliteConnections.has(filePath)) {
        throw new Error(`Unable to delete database '${filePath}' that is currently open`);
      }
      rmSync(filePath);
    },
  };
}
