import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Applies pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase({ databaseUrl, logger }) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    // The runner reports each step and its own thrown errors; the caller handles the errors.
    log: (message) => logger.debug(message),
  });
}
