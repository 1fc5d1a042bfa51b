import { queryDatabase } from '../sync/support/serverDatabase.js';

/** Makes the server answer `session_expired` to every current session of `user`. */
export function expireSessions(server, user) {
  return queryDatabase(server, 'UPDATE sessions SET expires_at = now() WHERE user_id = $1', [
    user.id,
  ]);
}
