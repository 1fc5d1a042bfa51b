const SELECT_PROVIDER = `SELECT organization_id AS "organizationId", verified_domain AS domain,
    issuer, client_id AS "clientId", encrypted_client_secret AS "encryptedClientSecret",
    is_required AS "isRequired"
  FROM sso_providers JOIN organizations ON organizations.id = organization_id`;

export function findProvider(database, organizationId) {
  return database.queryRow(`${SELECT_PROVIDER} WHERE organization_id = $1`, [organizationId]);
}

export function findProviderByEmail(database, email) {
  return database.queryRow(`${SELECT_PROVIDER} WHERE verified_domain = split_part($1, '@', 2)`, [
    email,
  ]);
}

export async function upsertProvider(database, provider) {
  const { organizationId, issuer, clientId, encryptedClientSecret } = provider;
  await database.query(
    `INSERT INTO sso_providers (organization_id, issuer, client_id, encrypted_client_secret)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (organization_id) DO UPDATE
       SET issuer = $2, client_id = $3, encrypted_client_secret = $4`,
    [organizationId, issuer, clientId, encryptedClientSecret],
  );
}

export async function deleteProvider(database, organizationId) {
  await database.query('DELETE FROM sso_providers WHERE organization_id = $1', [organizationId]);
}

export async function updateRequirement(database, { organizationId, isRequired }) {
  await database.query('UPDATE sso_providers SET is_required = $2 WHERE organization_id = $1', [
    organizationId,
    isRequired,
  ]);
}

/** Gives an expiry to the unlimited sessions of the people who must use single sign-on. */
export async function limitMemberSessions(database, { organizationId, lifetimeDays }) {
  await database.query(
    `UPDATE sessions SET expires_at = now() + make_interval(days => $2)
     FROM users
       JOIN organizations ON organizations.id = users.organization_id
       JOIN sso_providers USING (organization_id)
     WHERE users.id = sessions.user_id AND organizations.id = $1 AND is_required AND NOT is_admin
       AND split_part(email, '@', 2) = verified_domain AND expires_at IS NULL`,
    [organizationId, lifetimeDays],
  );
}

/** Returns `{domain, claim}`, where `claim` is `{domain, token}` or null. */
export function getDomains(database, organizationId) {
  return database.queryRow(
    `SELECT verified_domain AS domain, (
       SELECT json_build_object('domain', domain, 'token', token)
       FROM domain_claims WHERE organization_id = $1
     ) AS claim
     FROM organizations WHERE id = $1`,
    [organizationId],
  );
}

export async function upsertDomainClaim(database, { organizationId, domain, token }) {
  await database.query(
    `INSERT INTO domain_claims (organization_id, domain, token) VALUES ($1, $2, $3)
     ON CONFLICT (organization_id) DO UPDATE SET domain = $2, token = $3`,
    [organizationId, domain, token],
  );
}

export async function deleteDomainClaim(database, organizationId) {
  await database.query('DELETE FROM domain_claims WHERE organization_id = $1', [organizationId]);
}

/** Returns false when another organization has the domain. */
export async function updateVerifiedDomain(database, { organizationId, domain }) {
  const { rowCount } = await database.query(
    `UPDATE organizations SET verified_domain = $2
     WHERE id = $1 AND NOT EXISTS (SELECT FROM organizations WHERE verified_domain = $2)`,
    [organizationId, domain],
  );
  return rowCount === 1;
}

export async function insertAttempt(database, attempt) {
  const { organizationId, stateHash, nonce, pkceVerifier, challenge, lifetimeMinutes } = attempt;
  await database.query(
    `INSERT INTO sso_attempts
       (organization_id, state_hash, nonce, pkce_verifier, device_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + make_interval(mins => $6))`,
    [organizationId, stateHash, nonce, pkceVerifier, challenge, lifetimeMinutes],
  );
}

/** Returns the attempt at most once. */
export function redeemState(database, stateHash) {
  return database.queryRow(
    `UPDATE sso_attempts SET state_hash = NULL WHERE state_hash = $1 AND expires_at > now()
     RETURNING id, organization_id AS "organizationId", nonce, pkce_verifier AS "pkceVerifier"`,
    [stateHash],
  );
}

export async function saveOutcome(database, { attemptId, codeHash, outcome, lifetimeMinutes }) {
  await database.query(
    `UPDATE sso_attempts
     SET code_hash = $2, outcome = $3, expires_at = now() + make_interval(mins => $4)
     WHERE id = $1`,
    [attemptId, codeHash, outcome, lifetimeMinutes],
  );
}

/** Returns `{organizationId, outcome}` at most once, and only for the starting device's challenge. */
export function redeemExchangeCode(database, { codeHash, challenge }) {
  return database.queryRow(
    `DELETE FROM sso_attempts WHERE code_hash = $1 AND device_challenge = $2 AND expires_at > now()
     RETURNING organization_id AS "organizationId", outcome`,
    [codeHash, challenge],
  );
}

export async function deleteAttempts(database, organizationId) {
  await database.query('DELETE FROM sso_attempts WHERE organization_id = $1', [organizationId]);
}

export async function deleteExpiredAttempts(database) {
  await database.query('DELETE FROM sso_attempts WHERE expires_at < now()');
}

/** Returns the address of the account that the identity is linked to, or null. */
export async function findLinkedEmail(database, { organizationId, issuer, subject }) {
  const row = await database.queryRow(
    `SELECT email FROM sso_identities JOIN users ON users.id = user_id
     WHERE sso_identities.organization_id = $1 AND issuer = $2 AND subject = $3`,
    [organizationId, issuer, subject],
  );
  return row?.email ?? null;
}

export async function linkIdentity(database, { organizationId, issuer, subject, userId }) {
  await database.query(
    `INSERT INTO sso_identities (organization_id, issuer, subject, user_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [organizationId, issuer, subject, userId],
  );
}
