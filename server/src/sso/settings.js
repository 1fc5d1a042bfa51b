import { getProviderProblems, normalizeIssuer } from '@fieldstone/domain';
import { runAdminAction } from '../admin/runAdminAction.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { ApiError } from '../errors.js';
import { decryptClientSecret, encryptClientSecret } from './clientSecret.js';
import { getProofRecord } from './domainProof.js';
import { getRedirectUri } from './providerClient.js';
import * as queries from './queries.js';
import { SESSION_LIFETIME_DAYS } from './signIn.js';

/** Returns the settings as the API shows them, which is without the client secret. */
export async function getSettings(database, { config, organizationId }) {
  const { domain, claim } = await queries.getDomains(database, organizationId);
  const provider = await queries.findProvider(database, organizationId);
  return {
    domain,
    domainClaim: claim && { domain: claim.domain, ...getProofRecord(claim) },
    redirectUri: getRedirectUri(config),
    provider: provider && { issuer: provider.issuer, clientId: provider.clientId },
    isRequired: provider?.isRequired ?? false,
  };
}

/**
 * Runs `change(transaction, settings)` under the organization's lock and returns the new settings.
 * `change` returns the `{action, details}` to audit, or null when it changed nothing.
 */
export function changeSettings(context, admin, change) {
  const { config } = context;
  const { actor, organizationId } = admin;
  return runAdminAction(context, admin, async (transaction) => {
    const settings = await getSettings(transaction, { config, organizationId });
    const entry = await change(transaction, settings);
    if (!entry) return settings;

    await queries.limitMemberSessions(transaction, {
      organizationId,
      lifetimeDays: SESSION_LIFETIME_DAYS,
    });
    const target = { name: settings.domain };
    await recordAuditEntry(transaction, { ...entry, organizationId, actor, target });
    return getSettings(transaction, { config, organizationId });
  });
}

/** Returns `{issuer, clientId, clientSecret}` from an admin's input, with the stored secret if omitted. */
export async function readProviderInput(database, { config, organizationId, input }) {
  const stored = await queries.findProvider(database, organizationId);
  const problem = Object.values(getProviderProblems(input, stored)).find(Boolean);
  if (problem) throw new ApiError('invalid_request', { message: problem });
  const issuer = normalizeIssuer(input.issuer);
  const clientId = input.clientId.trim();
  if (input.clientSecret) return { issuer, clientId, clientSecret: input.clientSecret.trim() };

  const keySource = { secretKey: config.secretKey, organizationId };
  const clientSecret = decryptClientSecret(stored.encryptedClientSecret, keySource);
  return { issuer, clientId, clientSecret };
}

export function saveProvider(context, admin, input) {
  const { config } = context;
  const { organizationId } = admin;
  return changeSettings(context, admin, async (transaction) => {
    const { issuer, clientId, clientSecret } = await readProviderInput(transaction, {
      config,
      organizationId,
      input,
    });
    // Without a new secret the input equals the stored provider.
    if (!input.clientSecret) return null;

    const keySource = { secretKey: config.secretKey, organizationId };
    const encryptedClientSecret = encryptClientSecret(clientSecret, keySource);
    const provider = { organizationId, issuer, clientId, encryptedClientSecret };
    await queries.upsertProvider(transaction, provider);
    await queries.deleteAttempts(transaction, organizationId);
    return { action: 'sso.update', details: { issuer, clientId } };
  });
}

export function removeProvider(context, admin) {
  return changeSettings(context, admin, async (transaction, { provider }) => {
    if (!provider) return null;
    await queries.deleteProvider(transaction, admin.organizationId);
    return { action: 'sso.remove' };
  });
}

export function setRequirement(context, admin, isRequired) {
  const { organizationId } = admin;
  return changeSettings(context, admin, async (transaction, settings) => {
    if (settings.isRequired === isRequired) return null;
    if (!settings.provider) {
      throw new ApiError('invalid_request', { message: 'Connect an identity provider first.' });
    }
    await queries.updateRequirement(transaction, { organizationId, isRequired });
    return { action: 'sso.require', details: { isRequired } };
  });
}
