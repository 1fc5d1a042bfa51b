const WORKSPACE_COLUMNS = `workspaces.id, workspaces.name, kind, color, template_key AS "templateKey",
  workspaces.change_sequence AS "changeSequence"`;

const AUTHORSHIP_COLUMNS = `created_by AS "createdBy", workspaces.created_at AS "createdAt",
  updated_by AS "updatedBy", updated_at AS "updatedAt"`;

/** A condition on `memberships` and `workspaces`: no admin has deactivated the member. */
export const IS_NOT_DEACTIVATED = `(
  NOT EXISTS (
    SELECT FROM users AS accounts WHERE accounts.id = memberships.user_id AND NOT accounts.is_active
  ) AND NOT EXISTS (
    SELECT FROM deactivated_guests AS guests
    WHERE guests.organization_id = workspaces.organization_id AND guests.user_id = memberships.user_id
  )
)`;

/** Defines who has access: joins each workspace to its active memberships. */
export const WORKSPACES_WITH_MEMBERS = `workspaces JOIN memberships
  ON memberships.workspace_id = workspaces.id AND memberships.status = 'active'
  AND ${IS_NOT_DEACTIVATED}`;

const MEMBERSHIP_COLUMNS = `memberships.id AS "membershipId", memberships.role`;

/**
 * Locks the workspace until the transaction ends. Every change to a workspace takes this lock
 * before it reads memberships or assigns change sequences, so commit order equals sequence order.
 * Returns false when the workspace does not exist.
 */
export async function lockWorkspace(transaction, workspaceId) {
  const { rowCount } = await transaction.query(
    'SELECT FROM workspaces WHERE id = $1 FOR NO KEY UPDATE',
    [workspaceId],
  );
  return rowCount === 1;
}

/** Locks the workspace and returns a new change sequence for one record. */
export async function takeChangeSequence(transaction, workspaceId) {
  const { changeSequence } = await transaction.queryRow(
    `UPDATE workspaces SET change_sequence = change_sequence + 1 WHERE id = $1
     RETURNING change_sequence AS "changeSequence"`,
    [workspaceId],
  );
  return changeSequence;
}

/** Returns the workspace, deleted or not. `role` and `membershipId` are null for a non-member. */
export function findWorkspace(database, { workspaceId, userId }) {
  return database.queryRow(
    `SELECT ${WORKSPACE_COLUMNS}, ${AUTHORSHIP_COLUMNS}, deleted_at AS "deletedAt",
       organization_id AS "organizationId", access.*
     FROM workspaces
     LEFT JOIN (
       SELECT ${MEMBERSHIP_COLUMNS} FROM ${WORKSPACES_WITH_MEMBERS}
       WHERE workspaces.id = $1 AND user_id = $2
     ) AS access ON true
     WHERE id = $1`,
    [workspaceId, userId],
  );
}

export function listUserWorkspaces(database, userId) {
  return database.queryRows(
    `SELECT ${WORKSPACE_COLUMNS}, ${MEMBERSHIP_COLUMNS} FROM ${WORKSPACES_WITH_MEMBERS}
     WHERE user_id = $1 AND deleted_at IS NULL
     ORDER BY workspaces.created_at, workspaces.id`,
    [userId],
  );
}

export async function listActiveUserIds(database, workspaceId) {
  const rows = await database.queryRows(
    `SELECT user_id AS "userId" FROM ${WORKSPACES_WITH_MEMBERS} WHERE workspaces.id = $1`,
    [workspaceId],
  );
  return rows.map((row) => row.userId);
}

/** Returns false when the id exists. */
export async function insertWorkspace(database, workspace) {
  const { id, organizationId, name, kind, color, templateKey, createdBy, createdAt } = workspace;
  const { rowCount } = await database.query(
    `INSERT INTO workspaces (id, organization_id, name, kind, color, template_key,
       created_by, created_at, updated_by, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $7, $8)
     ON CONFLICT (id) DO NOTHING`,
    [id, organizationId, name, kind, color, templateKey, createdBy, createdAt],
  );
  return rowCount === 1;
}

export async function updateWorkspace(database, workspace) {
  const { id, name, kind, color, templateKey, updatedBy, updatedAt, deletedAt } = workspace;
  await database.query(
    `UPDATE workspaces SET name = $2, kind = $3, color = $4, template_key = $5,
       updated_by = $6, updated_at = $7, deleted_at = $8, change_sequence = $9
     WHERE id = $1`,
    [id, name, kind, color, templateKey, updatedBy, updatedAt, deletedAt, workspace.changeSequence],
  );
}

/** Returns `{name, memberEmail}` for those of `workspaceIds` that the user can open. */
export function listAccessibleWorkspaces(database, { userId, workspaceIds }) {
  return database.queryRows(
    `SELECT name, memberships.email AS "memberEmail" FROM ${WORKSPACES_WITH_MEMBERS}
     WHERE user_id = $1 AND workspaces.id = ANY($2) AND deleted_at IS NULL ORDER BY lower(name)`,
    [userId, workspaceIds],
  );
}

/** Adds to the workspace's totals for the UTC day of `at`. */
export async function recordActivity(database, { workspaceId, changeCount, messageCount, at }) {
  await database.query(
    `INSERT INTO workspace_activity AS activity
       (workspace_id, day, change_count, message_count, last_activity_at)
     VALUES ($1, ($4::timestamptz AT TIME ZONE 'UTC')::date, $2, $3, $4)
     ON CONFLICT (workspace_id, day) DO UPDATE SET change_count = activity.change_count + $2,
       message_count = activity.message_count + $3, last_activity_at = $4`,
    [workspaceId, changeCount, messageCount, at],
  );
}
