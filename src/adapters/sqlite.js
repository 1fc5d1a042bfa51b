import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const sqlite = {
  /** Resolves to an expo-sqlite database, which is created when it does not exist. */
  openDatabase: (name) => openDatabaseAsync(name),

  /** Rejects when the database is open or does not exist. */
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
