import { MEMBER_SESSIONS } from '../devices/queries.js';
import {
  GUEST_MEMBERSHIPS,
  IS_OWN_WORKSPACE,
  IS_SIGNED_IN,
  IS_STALE,
  ORGANIZATION_USERS,
} from '../sqlFragments.js';
import { NEEDS_OWNER, STORAGE_BYTES } from '../workspaces/queries.js';

const ACTIVITY_DAY_COUNT = 30;

export function getOrganizationSummary(database, organizationId) {
  return database.queryRow(
    `SELECT json_build_object('id', id, 'name', name, 'domain', verified_domain) AS organization,
       (SELECT count(*) FROM api_keys WHERE organization_id = $1 AND revoked_at IS NULL)
         AS "activeKeyCount",
       (SELECT max(created_at) FROM audit_entries WHERE organization_id = $1) AS "lastAuditEntryAt"
     FROM organizations WHERE id = $1`,
    [organizationId],
  );
}

export function countUsers(database, organizationId) {
  return database.queryRow(
    `SELECT count(*) FILTER (WHERE NOT is_guest) AS "memberCount",
       count(*) FILTER (WHERE is_guest) AS "guestCount",
       count(*) FILTER (WHERE is_active) AS "activeCount",
       count(*) FILTER (WHERE is_active AND is_admin) AS "adminCount",
       count(*) FILTER (WHERE NOT is_active) AS "deactivatedCount",
       count(*) FILTER (WHERE is_active AND last_seen_at > now() - interval '7 days')
         AS "seenThisWeekCount"
     FROM ${ORGANIZATION_USERS}`,
    [organizationId],
  );
}

export function countDevices(database, organizationId) {
  return database.queryRow(
    `SELECT count(*) AS "signedInCount", count(*) FILTER (WHERE ${IS_STALE}) AS "staleCount"
     FROM ${MEMBER_SESSIONS} WHERE ${IS_SIGNED_IN}`,
    [organizationId],
  );
}

export function countWorkspaces(database, organizationId) {
  return database.queryRow(
    `SELECT
       (SELECT count(*) FROM workspaces WHERE ${IS_OWN_WORKSPACE}) AS count,
       (SELECT count(DISTINCT workspace_id) FROM (${GUEST_MEMBERSHIPS}) AS guests)
         AS "withGuestsCount",
       (SELECT count(*) FROM workspaces WHERE ${IS_OWN_WORKSPACE} AND ${NEEDS_OWNER})
         AS "needsOwnerCount"`,
    [organizationId],
  );
}

export function measureStorage(database, organizationId) {
  return database.queryRow(
    `SELECT coalesce(sum(${STORAGE_BYTES}), 0)::bigint AS "storageBytes",
       (SELECT coalesce(sum(row_count), 0)
        FROM data_tables JOIN workspaces ON workspaces.id = workspace_id
        WHERE ${IS_OWN_WORKSPACE} AND data_tables.deleted_at IS NULL) AS "rowCount"
     FROM workspaces WHERE ${IS_OWN_WORKSPACE}`,
    [organizationId],
  );
}

/** Returns one record for each of the last UTC days, oldest first. */
export function listDailyActivity(database, organizationId) {
  return database.queryRows(
    `WITH days AS (
       SELECT (now() AT TIME ZONE 'UTC')::date - age AS day FROM generate_series(0, $2 - 1) AS age
     ), totals AS (
       SELECT day, sum(change_count) AS change_count, sum(message_count) AS message_count
       FROM workspace_activity JOIN workspaces ON workspaces.id = workspace_id
       WHERE organization_id = $1 AND day > (now() AT TIME ZONE 'UTC')::date - $2 GROUP BY day
     )
     SELECT to_char(day, 'YYYY-MM-DD') AS date, coalesce(change_count, 0) AS "changeCount",
       coalesce(message_count, 0) AS "messageCount"
     FROM days LEFT JOIN totals USING (day) ORDER BY day`,
    [organizationId, ACTIVITY_DAY_COUNT],
  );
}
