import { IS_NOT_DEACTIVATED, WORKSPACES_WITH_MEMBERS } from '../workspaces/queries.js';

// A guest is outside the workspace's organization. Without an account, the address decides.
const SELECT_MEMBERS = `
  SELECT memberships.id, user_id AS "userId", memberships.email, display_name AS "displayName",
    role,
    CASE WHEN status = 'active' AND NOT ${IS_NOT_DEACTIVATED} THEN 'deactivated' ELSE status END
      AS status,
    CASE
      WHEN organizations.id IS NULL THEN false
      WHEN users.id IS NULL THEN split_part(memberships.email, '@', 2) <> verified_domain
      ELSE users.organization_id IS DISTINCT FROM organizations.id
    END AS "isGuest"
  FROM memberships
  JOIN workspaces ON workspaces.id = memberships.workspace_id
  LEFT JOIN organizations ON organizations.id = workspaces.organization_id
  LEFT JOIN users ON users.id = memberships.user_id`;

/** Returns an invited or active member of this workspace, or null. */
export function findMember(database, { workspaceId, membershipId }) {
  return database.queryRow(
    `${SELECT_MEMBERS} WHERE workspace_id = $1 AND memberships.id = $2 AND status <> 'removed'`,
    [workspaceId, membershipId],
  );
}

export function listChangedMembers(database, { workspaceId, since }) {
  return database.queryRows(
    `${SELECT_MEMBERS} WHERE workspace_id = $1 AND memberships.change_sequence > $2
     ORDER BY memberships.created_at, memberships.id`,
    [workspaceId, since],
  );
}

/** Returns the new id, or null when the address is already invited or active. */
export async function insertMembership(database, membership) {
  const { workspaceId, userId, email, role, invitedBy, changeSequence } = membership;
  const row = await database.queryRow(
    `INSERT INTO memberships (workspace_id, user_id, email, role, status, invited_by, change_sequence)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (email, workspace_id) WHERE status <> 'removed' DO NOTHING
     RETURNING id`,
    [workspaceId, userId, email, role, userId ? 'active' : 'invited', invitedBy, changeSequence],
  );
  return row?.id ?? null;
}

/** Leaves `role` and `status` unchanged when they are omitted. */
export async function updateMembership(database, { membershipId, role, status, changeSequence }) {
  await database.query(
    `UPDATE memberships
     SET role = coalesce($2, role), status = coalesce($3, status), change_sequence = $4
     WHERE id = $1`,
    [membershipId, role, status, changeSequence],
  );
}

/** Does nothing when the invitation was withdrawn in the meantime. */
export async function activateMembership(database, { membershipId, userId, changeSequence }) {
  await database.query(
    `UPDATE memberships SET user_id = $2, status = 'active', change_sequence = $3
     WHERE id = $1 AND status = 'invited'`,
    [membershipId, userId, changeSequence],
  );
}

export async function hasOtherActiveOwner(database, { workspaceId, membershipId }) {
  const { rowCount } = await database.query(
    `SELECT FROM ${WORKSPACES_WITH_MEMBERS}
     WHERE workspace_id = $1 AND memberships.id <> $2 AND role = 'owner'
     LIMIT 1`,
    [workspaceId, membershipId],
  );
  return rowCount > 0;
}

// Callers lock the workspaces of the next two lists. The common order prevents deadlocks.

export function listInvitations(database, email) {
  return database.queryRows(
    `SELECT id AS "membershipId", workspace_id AS "workspaceId", invited_by AS "invitedBy"
     FROM memberships WHERE email = $1 AND status = 'invited' ORDER BY workspace_id`,
    [email],
  );
}

export function listUserMemberships(database, userId) {
  return database.queryRows(
    `SELECT id AS "membershipId", workspace_id AS "workspaceId" FROM memberships
     WHERE user_id = $1 ORDER BY workspace_id`,
    [userId],
  );
}

/** Returns null when the invitation was withdrawn, its workspace deleted or its user deactivated. */
export function findInvitationDetails(database, membershipId) {
  return database.queryRow(
    `SELECT memberships.email, role, workspaces.name AS "workspaceName",
       inviters.display_name AS "inviterName", inviters.email AS "inviterEmail"
     FROM memberships
     JOIN workspaces ON workspaces.id = memberships.workspace_id
     JOIN users AS inviters ON inviters.id = memberships.invited_by
     WHERE memberships.id = $1 AND status <> 'removed' AND deleted_at IS NULL
       AND ${IS_NOT_DEACTIVATED}`,
    [membershipId],
  );
}

/** True when the workspace's organization has deactivated the user, as a member or as a guest. */
export async function isDeactivatedBy(database, { organizationId, userId }) {
  const { rowCount } = await database.query(
    `SELECT FROM users WHERE organization_id = $1 AND id = $2 AND NOT is_active
     UNION ALL SELECT FROM deactivated_guests WHERE organization_id = $1 AND user_id = $2`,
    [organizationId, userId],
  );
  return rowCount > 0;
}
