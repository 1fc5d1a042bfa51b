/** SQL expression for the user object of the API, without its computed permissions. */
export const USER_OBJECT = `json_build_object(
  'id', users.id,
  'email', users.email,
  'displayName', users.display_name,
  'isAdmin', users.is_admin,
  'emailsNotifications', users.emails_notifications,
  'organization', (
    SELECT json_build_object('id', id, 'name', name)
    FROM organizations WHERE organizations.id = users.organization_id
  )
)`;

/**
 * Serializes the transactions that create an account, rename it or give it a membership, so that
 * none misses another's uncommitted change. Take this lock before any workspace lock.
 */
export async function lockEmailAddress(transaction, email) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
}

export async function findUserByEmail(database, email) {
  const row = await database.queryRow(`SELECT ${USER_OBJECT} AS user FROM users WHERE email = $1`, [
    email,
  ]);
  return row?.user ?? null;
}

/** A user without an organization joins the one that has verified the domain of the address. */
export async function upsertUser(database, email) {
  const { user } = await database.queryRow(
    `INSERT INTO users (email, organization_id)
     VALUES ($1, (SELECT id FROM organizations WHERE verified_domain = split_part($1, '@', 2)))
     ON CONFLICT (email) DO UPDATE
       SET organization_id = coalesce(users.organization_id, excluded.organization_id)
     RETURNING ${USER_OBJECT} AS user`,
    [email],
  );
  return user;
}

/** Returns the user. */
export async function recordUserSeen(database, userId) {
  const { user } = await database.queryRow(
    `UPDATE users SET last_seen_at = now() WHERE id = $1 RETURNING ${USER_OBJECT} AS user`,
    [userId],
  );
  return user;
}

export async function updateDisplayName(database, { userId, displayName }) {
  await database.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

export async function updateMailPreference(database, { userId, emailsNotifications }) {
  await database.query('UPDATE users SET emails_notifications = $2 WHERE id = $1', [
    userId,
    emailsNotifications,
  ]);
}

/** Returns the user's address, or null when they are deactivated or turned notification mail off. */
export async function findMailRecipient(database, userId) {
  const row = await database.queryRow(
    'SELECT email FROM users WHERE id = $1 AND is_active AND emails_notifications',
    [userId],
  );
  return row?.email ?? null;
}

export function listUserNames(database, userIds) {
  return database.queryRows(
    'SELECT id, coalesce(display_name, email) AS name FROM users WHERE id = ANY($1)',
    [userIds],
  );
}
