import { readDatabaseUrl } from '../config.js';
import { createDatabase } from '../database/createDatabase.js';
import { migrateDatabase } from '../database/migrate.js';
import { createLogger } from '../logger.js';

/** Runs `command(database)` on the migrated database, and prints its result or its error. */
export async function runCommand(command) {
  const logger = createLogger('warn');
  let database;
  try {
    const databaseUrl = readDatabaseUrl(process.env);
    await migrateDatabase({ databaseUrl, logger });
    database = createDatabase({ databaseUrl, logger });
    console.log(await command(database));
  } catch (error) {
    console.error(error.message || error.code);
    process.exitCode = 1;
  } finally {
    await database?.close();
  }
}
