import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/fieldstone_dev';

export function getDevDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

/** Runs one statement on the maintenance database of the server that `databaseUrl` names. */
async function runMaintenanceQuery(databaseUrl, text, values) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (cause) {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  if (!URL.canParse(databaseUrl)) throw new Error('DATABASE_URL must be a postgres:// URL.');
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const statement = 'SELECT FROM pg_database WHERE datname = $1';
  const { rowCount } = await runMaintenanceQuery(databaseUrl, statement, [name]);
  if (rowCount > 0) return;
  await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database on the DATABASE_URL server. Returns `{databaseUrl, drop}`. */
export async function createTemporaryDatabase() {
  const name = `fieldstone_temporary_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return {
    databaseUrl,
    drop: () => runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
