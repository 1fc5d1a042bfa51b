import { ApiError } from '../errors.js';
import { addUserPermissions } from '../users/service.js';
import { deleteSession, findSession, insertSession, recordSessionUse } from './queries.js';
import { generateToken, hashToken } from './secrets.js';

const IDLE_TIMEOUT_DAYS = 90;

/** Returns the new session's token. `expiresAt` optionally limits its total lifetime. */
export async function createSession(transaction, { userId, device, expiresAt }) {
  const token = generateToken();
  await insertSession(transaction, { userId, tokenHash: hashToken(token), device, expiresAt });
  return token;
}

/** Returns `{id, user}` for a valid token, and throws the matching 401 error for any other. */
export async function authenticateToken({ database, config }, token) {
  if (typeof token !== 'string') throw new ApiError('unauthenticated');
  const session = await findSession(database, {
    tokenHash: hashToken(token),
    idleTimeoutDays: IDLE_TIMEOUT_DAYS,
  });
  if (!session) throw new ApiError('unauthenticated');
  // These two make the device erase its data, so they take precedence over expiry.
  if (!session.isUserActive) throw new ApiError('account_deactivated');
  if (session.isRevoked) throw new ApiError('session_revoked');
  if (session.isExpired) throw new ApiError('session_expired');

  if (session.isLastUseStale) await recordSessionUse(database, session.id);
  return { id: session.id, user: addUserPermissions(session.user, config) };
}

export async function signOut({ database, realtime }, session) {
  await deleteSession(database, session.id);
  realtime.disconnectSession(session.id);
}
