import { USER_OBJECT } from '../users/queries.js';
import { IS_NOT_DEACTIVATED } from '../workspaces/queries.js';

/** Replaces any earlier code of the address. */
export async function saveCode(database, { email, codeHash, lifetimeMinutes }) {
  await database.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, codeHash, lifetimeMinutes],
  );
}

/** Counts one attempt and deletes the code if it matches. The row lock serializes attempts. */
export async function redeemCode(transaction, { email, codeHash, maximumAttempts }) {
  const attempt = await transaction.queryRow(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND attempt_count < $3 AND expires_at > now()
     RETURNING code_hash = $2 AS "isMatch"`,
    [email, codeHash, maximumAttempts],
  );
  if (!attempt?.isMatch) return false;
  await transaction.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  return true;
}

export function getSignInStatus(database, email) {
  return database.queryRow(
    `SELECT
       EXISTS (SELECT FROM users WHERE email = $1 AND NOT is_active) AS "isDeactivated",
       EXISTS (SELECT FROM users WHERE email = $1 AND is_admin) AS "isAdmin",
       EXISTS (
         SELECT FROM sso_providers JOIN organizations ON organizations.id = organization_id
         WHERE is_required AND verified_domain = split_part($1, '@', 2) AND NOT EXISTS (
           SELECT FROM users WHERE email = $1 AND users.organization_id <> organizations.id
         )
       ) AS "isSsoRequired",
       EXISTS (SELECT FROM users WHERE email = $1 AND organization_id IS NOT NULL)
         OR EXISTS (SELECT FROM organizations WHERE verified_domain = split_part($1, '@', 2))
         AS "isInOrganization",
       EXISTS (
         SELECT FROM memberships JOIN workspaces ON workspaces.id = memberships.workspace_id
         WHERE email = $1 AND status <> 'removed' AND deleted_at IS NULL AND ${IS_NOT_DEACTIVATED}
       ) AS "isInvited"`,
    [email],
  );
}

export async function insertSession(database, { userId, tokenHash, device, expiresAt }) {
  await database.query(
    `INSERT INTO sessions (user_id, token_hash, device_model, device_platform, app_version, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [userId, tokenHash, device?.model, device?.platform, device?.appVersion, expiresAt],
  );
}

export function findSession(database, { tokenHash, idleTimeoutDays }) {
  return database.queryRow(
    `SELECT sessions.id, ${USER_OBJECT} AS user, users.is_active AS "isUserActive",
       revoked_at IS NOT NULL AS "isRevoked",
       least(expires_at, last_used_at + make_interval(days => $2)) <= now() AS "isExpired",
       last_used_at < now() - interval '1 minute' AS "isLastUseStale"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1`,
    [tokenHash, idleTimeoutDays],
  );
}

export async function recordSessionUse(database, sessionId) {
  await database.query('UPDATE sessions SET last_used_at = now() WHERE id = $1', [sessionId]);
}

export async function recordDeviceErasure(database, sessionId) {
  await database.query(
    'UPDATE sessions SET erased_at = now() WHERE id = $1 AND erased_at IS NULL',
    [sessionId],
  );
}

/** Returns the device's `{model}`, or null when the session was already deleted. */
export function deleteSession(database, sessionId) {
  return database.queryRow('DELETE FROM sessions WHERE id = $1 RETURNING device_model AS model', [
    sessionId,
  ]);
}

export async function listRecentlyExpiredSessionIds(database) {
  const rows = await database.queryRows(
    "SELECT id FROM sessions WHERE expires_at BETWEEN now() - interval '1 hour' AND now()",
  );
  return rows.map(({ id }) => id);
}

export async function deleteExpiredCodes(database) {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
}
