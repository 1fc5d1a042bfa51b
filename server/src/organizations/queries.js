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
