import { createTaskQueue } from './createTaskQueue.js';
import { migrations as currentMigrations } from './migrations.js';

/**
 * @typedef {object} Reader
 * @property {string} userId The user that this database belongs to.
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} getAll
 * @property {(sql: string, parameters?: unknown[]) => Promise<object | null>} getFirst
 *
 * @typedef {Reader & {
 *   run: (sql: string, parameters?: unknown[]) => Promise<{ changes: number }>,
 *   reportChange: (topic: string, workspaceId?: string) => void,
 * }} Transaction `reportChange` tells subscribers, after the commit, what to read again.
 */

/**
 * Opens and migrates one user's database.
 *
 * `read` and `write` run one at a time on one connection, so a read sees one consistent state and
 * a transaction never captures an unrelated statement. A task must not call either of them again.
 */
export async function openDatabase({ sqlite, name, userId, migrations = currentMigrations }) {
  const connection = await sqlite.openDatabase(name);
  try {
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;',
    );
    await migrateSchema(connection, migrations);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const listeners = new Set();
  const reader = {
    userId,
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
  };
  const enqueueTask = createTaskQueue();

  async function write(task) {
    const changes = [];
    const transaction = {
      ...reader,
      run: (sql, parameters = []) => connection.runAsync(sql, parameters),
      reportChange: (topic, workspaceId) => changes.push({ topic, workspaceId }),
    };
    const result = await enqueueTask(() => runTransaction(connection, () => task(transaction)));
    if (changes.length > 0) listeners.forEach((listener) => listener(changes));
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(reader)),
    write,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Empties the write-ahead log, which would otherwise keep copies of deleted content. */
    truncateLog: () => enqueueTask(() => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}

async function runTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and would hide `error`.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrateSchema(connection, migrations) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version', []);
  if (version > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${version}`);
  }
  for (let index = version; index < migrations.length; index += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
