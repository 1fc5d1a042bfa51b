import { IS_ACTIVE_OWNER, IS_OWN_WORKSPACE, PERSON_OBJECT } from '../admin/sqlFragments.js';
import { createSearchPatterns, formatSearchText } from '../database/searchPatterns.js';

const SORT_KEY = `to_char(api_keys.created_at AT TIME ZONE 'UTC', 'YYYYMMDDHH24MISSUS')`;

const KEY_COLUMNS = `api_keys.id, label, key_prefix AS prefix, is_read_only AS "isReadOnly",
  (SELECT ${PERSON_OBJECT} FROM users WHERE users.id = created_by) AS "createdBy",
  (SELECT json_agg(json_build_object('id', id, 'name', name) ORDER BY lower(name))
   FROM workspaces WHERE id = ANY(workspace_ids)) AS workspaces,
  created_at AS "createdAt", last_used_at AS "lastUsedAt", revoked_at AS "revokedAt"`;

const conditionsByFilter = {
  all: 'true',
  active: 'revoked_at IS NULL',
  revoked: 'revoked_at IS NOT NULL',
};

export function listApiKeys(database, { organizationId, search, filter, after, limit }) {
  return database.queryRows(
    `SELECT ${KEY_COLUMNS}, ${SORT_KEY} AS "sortKey" FROM api_keys
     WHERE organization_id = $1 AND ${conditionsByFilter[filter]}
       AND ${formatSearchText('label', 'key_prefix')} LIKE ALL ($2)
       AND ($3::text IS NULL OR (${SORT_KEY}, id) < ($3, $4))
     ORDER BY api_keys.created_at DESC, id DESC LIMIT $5`,
    [organizationId, createSearchPatterns(search), after?.sortKey, after?.id, limit],
  );
}

export function findApiKey(database, { organizationId, keyId }) {
  return database.queryRow(
    `SELECT ${KEY_COLUMNS} FROM api_keys WHERE organization_id = $1 AND id = $2`,
    [organizationId, keyId],
  );
}

export function insertApiKey(database, apiKey) {
  const { organizationId, label, keyHash, prefix, isReadOnly, workspaceIds, createdBy } = apiKey;
  return database.queryRow(
    `INSERT INTO api_keys (organization_id, label, key_hash, key_prefix, is_read_only,
       workspace_ids, created_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${KEY_COLUMNS}`,
    [organizationId, label, keyHash, prefix, isReadOnly, workspaceIds, createdBy],
  );
}

export async function markApiKeyRevoked(database, keyId) {
  await database.query('UPDATE api_keys SET revoked_at = now() WHERE id = $1', [keyId]);
}

export async function hasEveryWorkspace(database, { organizationId, workspaceIds }) {
  const { rowCount } = await database.query(
    `SELECT FROM workspaces WHERE ${IS_OWN_WORKSPACE} AND id = ANY($2)`,
    [organizationId, workspaceIds],
  );
  return rowCount === workspaceIds.length;
}

/** Returns `{userId, workspaceIds}` for each active owner. Null `workspaceIds` means all. */
export function listWorkspaceOwners(database, { organizationId, workspaceIds }) {
  return database.queryRows(
    `SELECT user_id AS "userId", array_agg(workspace_id) AS "workspaceIds"
     FROM workspaces JOIN memberships ON ${IS_ACTIVE_OWNER}
     WHERE ${IS_OWN_WORKSPACE} AND ($2::uuid[] IS NULL OR workspaces.id = ANY($2))
     GROUP BY user_id`,
    [organizationId, workspaceIds],
  );
}

/** Lists the keys that are not revoked and that reach every workspace of the organization. */
export function listOrganizationWideKeys(database, organizationId) {
  return database.queryRows(
    `SELECT ${KEY_COLUMNS} FROM api_keys
     WHERE organization_id = $1 AND workspace_ids IS NULL AND revoked_at IS NULL
     ORDER BY api_keys.created_at`,
    [organizationId],
  );
}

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
