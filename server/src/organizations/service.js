import { isEmailAddress, normalizeEmail } from '@fieldstone/domain';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { addDomainUsers, insertOrganization, upsertAdmin } from './queries.js';

/** Creates an organization with a verified domain. Existing accounts in that domain join it. */
export async function createOrganization(database, input) {
  const name = input.name.trim();
  const domain = input.domain.trim().toLowerCase();
  const email = normalizeEmail(input.adminEmail);
  if (name === '') throw new Error('name must not be empty');
  if (!isEmailAddress(`admin@${domain}`)) {
    throw new Error(`domain must be a domain name such as example.com, got "${domain}"`);
  }
  if (!isEmailAddress(email)) {
    throw new Error(`admin e-mail must be an e-mail address, got "${email}"`);
  }

  return database.runTransaction(async (transaction) => {
    const organization = await insertOrganization(transaction, { name, domain });
    if (!organization) throw new Error(`domain "${domain}" belongs to another organization`);
    await addDomainUsers(transaction, organization);
    if (!(await upsertAdmin(transaction, { organizationId: organization.id, email }))) {
      throw new Error(`admin e-mail "${email}" belongs to a user of another organization`);
    }
    await recordAuditEntry(transaction, {
      organizationId: organization.id,
      actor: null,
      action: 'organization.create',
      target: organization,
      details: { domain, adminEmail: email },
    });
    return organization;
  });
}
