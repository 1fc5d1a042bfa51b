import { createSearchPatterns, formatSearchText } from '../../database/searchPatterns.js';
import { IS_NOT_DEACTIVATED } from '../../workspaces/queries.js';
import {
  GUEST_MEMBERSHIPS,
  IS_ACTIVE_OWNER,
  IS_OWN_WORKSPACE,
  USER_SORT_KEY,
} from '../sqlFragments.js';

export const NEEDS_OWNER = `NOT EXISTS (SELECT FROM memberships WHERE ${IS_ACTIVE_OWNER})`;

export const STORAGE_BYTES = `(SELECT coalesce(sum(byte_count), 0) FROM attachments
  WHERE workspace_id = workspaces.id AND is_uploaded)`;

const SORT_KEY = 'normalize_search_text(name)';

const MEMBERS = `memberships JOIN users ON users.id = memberships.user_id
  WHERE workspace_id = workspaces.id AND status = 'active'`;

/** Reads the metadata of each row of `workspaces`, which is a table or a subquery. */
const selectMetadata = (workspaces) => `
  SELECT id, name, kind, color, created_at AS "createdAt", ${SORT_KEY} AS "sortKey",
    ${NEEDS_OWNER} AS "needsOwner", member_counts.*, table_counts.*,
    (SELECT coalesce(json_agg(owners), '[]') FROM (
       SELECT users.id, users.email, display_name AS "displayName",
         ${IS_NOT_DEACTIVATED} AS "isActive"
       FROM ${MEMBERS} AND role = 'owner' ORDER BY "isActive" DESC, ${USER_SORT_KEY}
     ) AS owners) AS owners,
    ${STORAGE_BYTES} AS "storageBytes",
    coalesce(
      (SELECT last_activity_at FROM workspace_activity
       WHERE workspace_id = workspaces.id ORDER BY day DESC LIMIT 1),
      updated_at
    ) AS "lastActivityAt"
  FROM ${workspaces},
    LATERAL (
      SELECT count(*) FILTER (WHERE users.organization_id = $1) AS "memberCount",
        count(*) FILTER (WHERE users.organization_id IS DISTINCT FROM $1) AS "guestCount"
      FROM ${MEMBERS}
    ) AS member_counts,
    LATERAL (
      SELECT count(*) AS "tableCount", coalesce(sum(row_count), 0) AS "rowCount"
      FROM data_tables WHERE workspace_id = workspaces.id AND deleted_at IS NULL
    ) AS table_counts`;

const conditionsByFilter = {
  all: 'true',
  needsOwner: NEEDS_OWNER,
  withGuests: `id IN (SELECT workspace_id FROM (${GUEST_MEMBERSHIPS}) AS guests)`,
};

export function listWorkspaces(database, { organizationId, search, filter, after, limit }) {
  const page = `(
    SELECT * FROM workspaces
    WHERE ${IS_OWN_WORKSPACE} AND ${conditionsByFilter[filter]}
      AND (${formatSearchText('name')} LIKE ALL ($2) OR EXISTS (
        SELECT FROM ${MEMBERS} AND role = 'owner' AND users.search_text LIKE ALL ($2)
      ))
      AND ($3::text IS NULL OR (${SORT_KEY}, id) > ($3, $4))
    ORDER BY ${SORT_KEY}, id LIMIT $5
  ) AS workspaces`;
  return database.queryRows(`${selectMetadata(page)} ORDER BY "sortKey", id`, [
    organizationId,
    createSearchPatterns(search),
    after?.sortKey,
    after?.id,
    limit,
  ]);
}

export async function findWorkspaceMetadata(database, { organizationId, workspaceId }) {
  const workspace = await database.queryRow(
    `${selectMetadata('workspaces')} WHERE ${IS_OWN_WORKSPACE} AND id = $2`,
    [organizationId, workspaceId],
  );
  delete workspace?.sortKey;
  return workspace;
}

/** Lists the owners, invited ones too, and the membership of `email` in any role. */
export function listTransferMemberships(database, { workspaceId, email }) {
  return database.queryRows(
    `SELECT id AS "membershipId", user_id AS "userId", email FROM memberships
     WHERE workspace_id = $1 AND status <> 'removed' AND (role = 'owner' OR email = $2)`,
    [workspaceId, email],
  );
}
