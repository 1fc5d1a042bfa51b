import { describeDevice, recordAuditEntry } from '../audit/recordAuditEntry.js';
import { ApiError } from '../errors.js';
import { recordUserSeen } from '../users/queries.js';
import { addUserPermissions } from '../users/service.js';
import {
  deleteSession,
  findSession,
  insertSession,
  listRecentlyExpiredSessionIds,
  recordDeviceErasure,
  recordSessionUse,
} from './queries.js';
import { generateToken, hashToken } from './secrets.js';

export const IDLE_TIMEOUT_DAYS = 90;

function auditSession(transaction, { action, user, device, method }) {
  return recordAuditEntry(transaction, {
    organizationId: user.organization?.id,
    actor: user,
    action,
    target: { name: describeDevice(device) },
    details: { method },
  });
}

/**
 * Returns the new session's token. `expiresAt` optionally limits its total lifetime. `method`
 * completes "signed in on iPad with" in the audit log.
 */
export async function createSession(transaction, session) {
  const { userId, device, expiresAt, method = 'an e-mail code' } = session;
  const token = generateToken();
  await insertSession(transaction, { userId, tokenHash: hashToken(token), device, expiresAt });
  const user = await recordUserSeen(transaction, userId);
  await auditSession(transaction, { action: 'session.create', user, device, method });
  return token;
}

/** Returns the token's session, expired or not, or throws the matching 401 error. */
async function requireSession(database, token) {
  if (typeof token !== 'string') throw new ApiError('unauthenticated');
  const session = await findSession(database, {
    tokenHash: hashToken(token),
    idleTimeoutDays: IDLE_TIMEOUT_DAYS,
  });
  if (!session) throw new ApiError('unauthenticated');
  if (session.isRevoked) await recordDeviceErasure(database, session.id);
  // These two make the device erase its data, so they take precedence over expiry.
  if (!session.isUserActive) throw new ApiError('account_deactivated');
  if (session.isRevoked) throw new ApiError('session_revoked');
  return session;
}

/** Returns `{id, user}` for a valid token, and throws the matching 401 error for any other. */
export async function authenticateToken({ database, config }, token) {
  const session = await requireSession(database, token);
  if (session.isExpired) throw new ApiError('session_expired');

  if (session.isLastUseStale) {
    await recordSessionUse(database, session.id);
    await recordUserSeen(database, session.user.id);
  }
  return { id: session.id, user: addUserPermissions(session.user, config) };
}

/** A socket that only listens is never authenticated again, and would outlive its session. */
export async function disconnectExpiredSessions({ database, realtime }) {
  for (const id of await listRecentlyExpiredSessionIds(database)) realtime.disconnectSession(id);
}

/** Also deletes an expired session, which the console lists until then. */
export async function signOut({ database, realtime }, token) {
  const session = await requireSession(database, token);
  await database.runTransaction(async (transaction) => {
    const device = await deleteSession(transaction, session.id);
    if (!device || session.isExpired) return;
    await auditSession(transaction, { action: 'session.end', user: session.user, device });
  });
  realtime.disconnectSession(session.id);
}
