export function findApiKeyByHash(database, keyHash) {
  return database.queryRow(
    `SELECT id, organization_id AS "organizationId", label, is_read_only AS "isReadOnly",
       workspace_ids AS "workspaceIds", revoked_at IS NOT NULL AS "isRevoked",
       coalesce(last_used_at < now() - interval '1 minute', true) AS "isLastUseStale"
     FROM api_keys WHERE key_hash = $1`,
    [keyHash],
  );
}

export async function recordApiKeyUse(database, keyId) {
  await database.query('UPDATE api_keys SET last_used_at = now() WHERE id = $1', [keyId]);
}

/** Returns true at most once an hour for a key, also for concurrent calls. */
export async function claimRefusalAudit(transaction, keyId) {
  const { rowCount } = await transaction.query(
    `UPDATE api_keys SET refusal_audited_at = now()
     WHERE id = $1 AND coalesce(refusal_audited_at < now() - interval '1 hour', true)`,
    [keyId],
  );
  return rowCount === 1;
}
