import { createSearchPatterns } from '../../database/searchPatterns.js';
import {
  EXPIRY_TIME,
  IS_SIGNED_IN,
  IS_STALE,
  PERSON_OBJECT,
  USER_SORT_KEY,
} from '../sqlFragments.js';

// $2 is the session that makes the request.
const DEVICE_COLUMNS = `sessions.id, ${PERSON_OBJECT} AS user, device_model AS model,
  device_platform AS platform, app_version AS "appVersion", sessions.created_at AS "signedInAt",
  last_used_at AS "lastSyncAt", ${IS_STALE} AS "isStale", sessions.id = $2 AS "isCurrent",
  ${EXPIRY_TIME} <= now() AS "isExpired", revoked_at AS "signedOutAt", erased_at AS "erasedAt"`;

/** Never a guest's. */
export const MEMBER_SESSIONS = `sessions
  JOIN users ON users.id = sessions.user_id AND users.organization_id = $1`;

const conditionsByFilter = { all: 'true', stale: IS_STALE };

export function listDevices(database, { organizationId, sessionId, search, filter, after, limit }) {
  return database.queryRows(
    `SELECT ${DEVICE_COLUMNS}, "sortKey" FROM ${MEMBER_SESSIONS} JOIN (
       SELECT sessions.id, ${USER_SORT_KEY} AS "sortKey" FROM ${MEMBER_SESSIONS}
       WHERE ${IS_SIGNED_IN} AND ${conditionsByFilter[filter]}
         AND users.search_text || sessions.search_text LIKE ALL ($3)
         AND ($4::text IS NULL OR (${USER_SORT_KEY}, sessions.id) > ($4, $5))
       ORDER BY "sortKey", sessions.id LIMIT $6
     ) AS page ON page.id = sessions.id
     ORDER BY "sortKey", sessions.id`,
    [organizationId, sessionId, createSearchPatterns(search), after?.sortKey, after?.id, limit],
  );
}

/**
 * Lists the devices that hold data, which a device with an expired session still does, and those
 * that an admin signed out in the last 30 days.
 */
export function listUserDevices(database, { organizationId, sessionId, userId }) {
  return database.queryRows(
    `SELECT ${DEVICE_COLUMNS} FROM ${MEMBER_SESSIONS}
     WHERE user_id = $3 AND (revoked_at IS NULL OR revoked_at > now() - interval '30 days')
     ORDER BY last_used_at DESC, sessions.id`,
    [organizationId, sessionId, userId],
  );
}

export function findDevice(database, { organizationId, deviceId }) {
  return database.queryRow(
    `SELECT ${DEVICE_COLUMNS} FROM ${MEMBER_SESSIONS} WHERE sessions.id = $2`,
    [organizationId, deviceId],
  );
}

export async function revokeSession(database, sessionId) {
  await database.query('UPDATE sessions SET revoked_at = now() WHERE id = $1', [sessionId]);
}

export async function revokeUserSessions(database, userId) {
  await database.query(
    'UPDATE sessions SET revoked_at = now() WHERE user_id = $1 AND revoked_at IS NULL',
    [userId],
  );
}
