/** Returns null when another organization has the domain. */
export function insertOrganization(database, { name, domain }) {
  return database.queryRow(
    `INSERT INTO organizations (name, verified_domain) VALUES ($1, $2)
     ON CONFLICT (verified_domain) DO NOTHING
     RETURNING id, name, verified_domain AS domain`,
    [name, domain],
  );
}

export async function addDomainUsers(database, { id, domain }) {
  await database.query(
    `UPDATE users SET organization_id = $1
     WHERE organization_id IS NULL AND split_part(email, '@', 2) = $2`,
    [id, domain],
  );
}

/** Returns false when the address belongs to a user of another organization. */
export async function upsertAdmin(database, { organizationId, email }) {
  const { rowCount } = await database.query(
    `INSERT INTO users (organization_id, email, is_admin) VALUES ($1, $2, true)
     ON CONFLICT (email) DO UPDATE SET organization_id = $1, is_admin = true
       WHERE coalesce(users.organization_id, $1) = $1`,
    [organizationId, email],
  );
  return rowCount === 1;
}

/** Take this lock before `lockEmailAddress` and any workspace lock. */
export async function lockOrganization(transaction, organizationId) {
  await transaction.query('SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE', [
    organizationId,
  ]);
}

export async function isActiveAdmin(database, userId) {
  const { rowCount } = await database.query(
    'SELECT FROM users WHERE id = $1 AND is_admin AND is_active',
    [userId],
  );
  return rowCount === 1;
}

export function getPolicy(database, organizationId) {
  return database.queryRow(
    'SELECT allows_guest_invitations AS "allowsGuestInvitations" FROM organizations WHERE id = $1',
    [organizationId],
  );
}

/** Returns false when the policy already had these values. */
export async function savePolicy(database, { organizationId, allowsGuestInvitations }) {
  const { rowCount } = await database.query(
    `UPDATE organizations SET allows_guest_invitations = $2
     WHERE id = $1 AND allows_guest_invitations <> $2`,
    [organizationId, allowsGuestInvitations],
  );
  return rowCount === 1;
}
