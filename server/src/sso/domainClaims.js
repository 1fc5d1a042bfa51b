import { getDomainProblem, normalizeDomain } from '@fieldstone/domain';
import { generateToken } from '../auth/secrets.js';
import { ApiError } from '../errors.js';
import { addDomainUsers } from '../organizations/queries.js';
import { isProofPublished } from './domainProof.js';
import * as queries from './queries.js';
import { changeSettings, getSettings } from './settings.js';

/** A claim has no effect until it is verified, and does not reveal who else has the domain. */
export function claimDomain(context, admin, input) {
  const problem = getDomainProblem(input);
  if (problem) throw new ApiError('invalid_request', { message: problem });
  const { organizationId } = admin;
  const domain = normalizeDomain(input);

  return changeSettings(context, admin, async (transaction, settings) => {
    if (domain === settings.domain) {
      throw new ApiError('invalid_request', { message: 'This is already your domain.' });
    }
    if (domain === settings.domainClaim?.domain) return null;
    await queries.upsertDomainClaim(transaction, {
      organizationId,
      domain,
      token: generateToken(),
    });
    return { action: 'domain.claim', details: { domain } };
  });
}

export function cancelDomainClaim(context, admin) {
  return changeSettings(context, admin, async (transaction, { domainClaim }) => {
    if (!domainClaim) return null;
    await queries.deleteDomainClaim(transaction, admin.organizationId);
    return { action: 'domain.cancel', details: { domain: domainClaim.domain } };
  });
}

/** Makes the claimed domain the organization's domain. Accounts in it without one join it. */
export async function verifyDomainClaim(context, admin) {
  const { database, config, rateLimiters, resolveTxt } = context;
  const { organizationId } = admin;
  await rateLimiters.ssoChecksPerOrganization.consume(organizationId);
  const { domainClaim } = await getSettings(database, { config, organizationId });
  if (!domainClaim) throw new ApiError('not_found');
  if (!(await isProofPublished(resolveTxt, domainClaim))) throw new ApiError('domain_not_verified');

  const { domain, recordValue } = domainClaim;
  return changeSettings(context, admin, async (transaction, settings) => {
    // Another admin may have replaced the claim during the DNS lookup.
    if (settings.domainClaim?.recordValue !== recordValue) throw new ApiError('not_found');
    if (!(await queries.updateVerifiedDomain(transaction, { organizationId, domain }))) {
      throw new ApiError('domain_taken');
    }
    await addDomainUsers(transaction, { id: organizationId, domain });
    await queries.deleteDomainClaim(transaction, organizationId);
    await queries.deleteAttempts(transaction, organizationId);
    return { action: 'domain.verify', details: { domain } };
  });
}
