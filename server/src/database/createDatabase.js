import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

/** Queries return bigint as a number and timestamptz as an ISO 8601 string, as the API does. */
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

/** Query functions take either the database or a transaction; both have these methods. */
function createQueryMethods(connection) {
  const query = (text, values) => connection.query(text, values);
  return {
    query,
    queryRows: async (text, values) => (await query(text, values)).rows,
    queryRow: async (text, values) => (await query(text, values)).rows[0] ?? null,
  };
}

function createTransaction(client, commitCallbacks) {
  return {
    ...createQueryMethods(client),
    afterCommit: (callback) => commitCallbacks.push(callback),

    /**
     * Resolves to `{result}`, or to `{error}` after undoing what `operation` wrote and the
     * `afterCommit` callbacks that it added. Rejects only when the transaction cannot continue.
     */
    async tryInSavepoint(operation) {
      const callbackCount = commitCallbacks.length;
      await client.query('SAVEPOINT attempt');
      try {
        const result = await operation();
        await client.query('RELEASE attempt');
        return { result };
      } catch (error) {
        await client.query('ROLLBACK TO attempt; RELEASE attempt');
        commitCallbacks.length = callbackCount;
        return { error };
      }
    },
  };
}

export function createDatabase({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
    types,
    // Compiling a query takes about 100 ms, which is longer than any of them runs.
    onConnect: (client) => client.query('SET jit = off'),
  });
  // Without these listeners a lost connection is an uncaught exception. The pool reconnects.
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  async function runBetween(beginStatement, operation) {
    const client = await pool.connect();
    const commitCallbacks = [];
    let result;
    let rollbackError;
    try {
      await client.query(beginStatement);
      result = await operation(createTransaction(client, commitCallbacks));
      await client.query('COMMIT');
    } catch (error) {
      await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
      throw error;
    } finally {
      // Releasing with an error discards the connection.
      client.release(rollbackError);
    }
    commitCallbacks.forEach((callback) => callback());
    return result;
  }

  return {
    ...createQueryMethods(pool),
    pool,
    /** Commits when `operation(transaction)` resolves, then runs its `afterCommit` callbacks. */
    runTransaction: (operation) => runBetween('BEGIN', operation),
    /** Every query of `operation(snapshot)` sees the same committed state. */
    readSnapshot: (operation) =>
      runBetween('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', operation),
    close: () => pool.end(),
  };
}
