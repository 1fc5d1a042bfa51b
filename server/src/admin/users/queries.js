import { createSearchPatterns } from '../../database/searchPatterns.js';
import {
  IS_ACTIVE_OWNER,
  IS_OWN_WORKSPACE,
  IS_SIGNED_IN,
  ORGANIZATION_USERS,
  USER_SORT_KEY,
} from '../sqlFragments.js';

const USER_COLUMNS = `id, email, display_name AS "displayName", is_admin AS "isAdmin",
  is_guest AS "isGuest", is_active AS "isActive", last_seen_at AS "lastSeenAt",
  CASE WHEN NOT is_guest
    THEN (SELECT count(*) FROM sessions WHERE user_id = users.id AND ${IS_SIGNED_IN})
  END AS "deviceCount"`;

const conditionsByFilter = {
  all: 'true',
  admins: 'is_admin',
  members: 'NOT is_guest',
  activeMembers: 'NOT is_guest AND is_active',
  guests: 'is_guest',
  deactivated: 'NOT is_active',
};

export function listUsers(database, { organizationId, search, filter, after, limit }) {
  return database.queryRows(
    `SELECT ${USER_COLUMNS}, "sortKey" FROM (
       SELECT *, ${USER_SORT_KEY} AS "sortKey" FROM ${ORGANIZATION_USERS}
       WHERE ${conditionsByFilter[filter]} AND users.search_text LIKE ALL ($2)
         AND ($3::text IS NULL OR (${USER_SORT_KEY}, id) > ($3, $4))
       ORDER BY "sortKey", id LIMIT $5
     ) AS users ORDER BY "sortKey", id`,
    [organizationId, createSearchPatterns(search), after?.sortKey, after?.id, limit],
  );
}

/** Returns null for a user who is neither a member nor a guest of the organization. */
export function findUser(database, { organizationId, userId }) {
  return database.queryRow(`SELECT ${USER_COLUMNS} FROM ${ORGANIZATION_USERS} WHERE id = $2`, [
    organizationId,
    userId,
  ]);
}

export function listUserWorkspaces(database, { organizationId, userId }) {
  return database.queryRows(
    `SELECT workspaces.id, name, kind, color, own.role,
       own.role = 'owner' AND NOT EXISTS (
         SELECT FROM memberships WHERE ${IS_ACTIVE_OWNER} AND memberships.id <> own.id
       ) AS "isOnlyOwner"
     FROM memberships AS own JOIN workspaces ON workspaces.id = own.workspace_id
     WHERE ${IS_OWN_WORKSPACE} AND own.user_id = $2 AND own.status = 'active'
     ORDER BY lower(name), workspaces.id`,
    [organizationId, userId],
  );
}

export async function hasOtherActiveAdmin(database, { organizationId, userId }) {
  const { rowCount } = await database.query(
    'SELECT FROM users WHERE organization_id = $1 AND id <> $2 AND is_admin AND is_active LIMIT 1',
    [organizationId, userId],
  );
  return rowCount > 0;
}

export async function updateAdminRole(database, { userId, isAdmin }) {
  await database.query('UPDATE users SET is_admin = $2 WHERE id = $1', [userId, isAdmin]);
}

/** Does nothing for a guest. */
export async function updateMemberStatus(database, { organizationId, userId, isActive }) {
  await database.query('UPDATE users SET is_active = $3 WHERE organization_id = $1 AND id = $2', [
    organizationId,
    userId,
    isActive,
  ]);
}

export async function insertDeactivatedGuest(database, { organizationId, userId }) {
  await database.query(
    'INSERT INTO deactivated_guests (organization_id, user_id) VALUES ($1, $2)',
    [organizationId, userId],
  );
}

export async function deleteDeactivatedGuest(database, { organizationId, userId }) {
  await database.query(
    'DELETE FROM deactivated_guests WHERE organization_id = $1 AND user_id = $2',
    [organizationId, userId],
  );
}
