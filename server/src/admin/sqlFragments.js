import { IDLE_TIMEOUT_DAYS } from '../auth/sessions.js';
import { IS_NOT_DEACTIVATED } from '../workspaces/queries.js';

// In every console query, $1 is the id of the admin's organization.

export const PERSON_OBJECT = `json_build_object(
  'id', users.id, 'email', users.email, 'displayName', users.display_name
)`;
export const USER_SORT_KEY = `normalize_search_text(coalesce(users.display_name, users.email))`;

export const IS_OWN_WORKSPACE = `workspaces.organization_id = $1 AND workspaces.deleted_at IS NULL`;

/** The memberships that guests hold in the organization's workspaces. */
export const GUEST_MEMBERSHIPS = `SELECT user_id, workspace_id FROM memberships
  JOIN workspaces ON workspaces.id = memberships.workspace_id
  JOIN users ON users.id = memberships.user_id
  WHERE ${IS_OWN_WORKSPACE} AND status = 'active' AND users.organization_id IS DISTINCT FROM $1`;

/**
 * The organization's members and guests, as `users`. A guest's sessions, admin role and standing
 * in their own organization are not this organization's data, so they are left out.
 */
export const ORGANIZATION_USERS = `(
  WITH deactivated AS (SELECT user_id FROM deactivated_guests WHERE organization_id = $1)
  SELECT id, email, display_name, search_text, false AS is_guest, is_admin, last_seen_at,
    is_active AND id NOT IN (TABLE deactivated) AS is_active
  FROM users WHERE organization_id = $1
  UNION ALL
  SELECT id, email, display_name, search_text, true, false, NULL, id NOT IN (TABLE deactivated)
  FROM users WHERE organization_id IS DISTINCT FROM $1 AND id IN (
    SELECT user_id FROM (${GUEST_MEMBERSHIPS}) AS guests UNION ALL TABLE deactivated
  )
) AS users`;

/** A condition on `memberships` and `workspaces`. */
export const IS_ACTIVE_OWNER = `memberships.workspace_id = workspaces.id
  AND memberships.role = 'owner' AND memberships.status = 'active' AND ${IS_NOT_DEACTIVATED}`;

export const EXPIRY_TIME = `least(expires_at, last_used_at + interval '${IDLE_TIMEOUT_DAYS} days')`;
export const IS_SIGNED_IN = `revoked_at IS NULL AND ${EXPIRY_TIME} > now()`;
export const IS_STALE = `last_used_at < now() - interval '7 days'`;
