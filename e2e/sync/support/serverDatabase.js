import pg from 'pg';

// In the order of their foreign keys.
const workspaceTables = [
  'workspaces',
  'memberships',
  'data_tables',
  'fields',
  'table_rows',
  'value_history',
  'sync_batches',
  'attachments',
  'messages',
  'read_markers',
  'notifications',
];

export async function connectToDatabase({ databaseUrl }) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  return client;
}

/** Runs one statement on the server's database and resolves to its rows. */
export async function queryDatabase(server, sql, parameters) {
  const client = await connectToDatabase(server);
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Copies all workspace data, and returns a function that restores it with a new sync epoch. */
export async function createBackup(server) {
  const forEachTable = (formatStatement) => workspaceTables.map(formatStatement).join(';');
  await queryDatabase(
    server,
    `DROP SCHEMA IF EXISTS backup CASCADE; CREATE SCHEMA backup;
     ${forEachTable((name) => `CREATE TABLE backup.${name} AS TABLE ${name}`)}`,
  );
  return () =>
    queryDatabase(
      server,
      `TRUNCATE ${workspaceTables.join(', ')} CASCADE;
       ${forEachTable((name) => `INSERT INTO ${name} OVERRIDING SYSTEM VALUE TABLE backup.${name}`)};
       UPDATE sync_state SET epoch = gen_random_uuid()`,
    );
}
