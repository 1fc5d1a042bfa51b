import { onTestFinished } from 'vitest';
import { waitUntil } from './testServer.js';

/** Runs `operation(transaction)` and keeps the transaction open. Returns its commit function. */
export async function holdTransaction(server, operation) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  onTestFinished(() => release());

  let committed;
  await new Promise((resolve, reject) => {
    committed = server.database.runTransaction(async (transaction) => {
      await operation(transaction);
      resolve();
      await released;
    });
    committed.catch(reject);
  });

  return () => {
    release();
    return committed;
  };
}

export function waitUntilBlocked(server, connectionCount) {
  return waitUntil(async () => {
    const { count } = await server.database.queryRow(
      `SELECT count(*) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return count >= connectionCount;
  });
}

/**
 * Makes requests overlap: holds the workspace's lock until all of them wait for a lock.
 * `requests` are functions that each send one request. Returns their results.
 */
export async function runConcurrently(server, workspaceId, requests) {
  const commit = await holdTransaction(server, (transaction) =>
    transaction.query('SELECT FROM workspaces WHERE id = $1 FOR UPDATE', [workspaceId]),
  );
  const results = Promise.all(requests.map((sendRequest) => sendRequest()));
  await waitUntilBlocked(server, requests.length);
  await commit();
  return results;
}
