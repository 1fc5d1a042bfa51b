const BATCH_RETENTION_DAYS = 90;

export async function getSyncEpoch(database) {
  return (await database.queryRow('SELECT epoch FROM sync_state')).epoch;
}

export async function randomizeSyncEpoch(database) {
  const statement = 'UPDATE sync_state SET epoch = gen_random_uuid() RETURNING epoch';
  return (await database.queryRow(statement)).epoch;
}

/**
 * Returns false when the user has sent this batch before. While another transaction holds the same
 * claim, this waits for it to commit or roll back.
 */
export async function claimBatch(transaction, { userId, batchId, workspaceId, itemCount }) {
  const { rowCount } = await transaction.query(
    `INSERT INTO sync_batches (user_id, batch_id, workspace_id, item_count) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [userId, batchId, workspaceId, itemCount],
  );
  return rowCount === 1;
}

export function findBatch(database, { userId, batchId }) {
  return database.queryRow(
    `SELECT workspace_id AS "workspaceId", item_count AS "itemCount",
       failed_results AS "failedResults"
     FROM sync_batches WHERE user_id = $1 AND batch_id = $2`,
    [userId, batchId],
  );
}

export async function saveFailedResults(database, { userId, batchId, failedResults }) {
  await database.query(
    'UPDATE sync_batches SET failed_results = $3 WHERE user_id = $1 AND batch_id = $2',
    [userId, batchId, failedResults],
  );
}

export async function deleteExpiredBatches(database) {
  await database.query(
    'DELETE FROM sync_batches WHERE created_at < now() - make_interval(days => $1)',
    [BATCH_RETENTION_DAYS],
  );
}
