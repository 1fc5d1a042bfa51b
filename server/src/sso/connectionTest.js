import * as oidc from 'openid-client';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { discoverProvider, getRedirectUri } from './providerClient.js';
import { describeProviderError, getOAuthError } from './providerErrors.js';
import { readProviderInput } from './settings.js';

const checkNames = ['discovery', 'signingKeys', 'credentials'];

async function checkSigningKeys({ filteredFetch }, client) {
  const response = await filteredFetch(client.serverMetadata().jwks_uri, { redirect: 'manual' });
  const { keys } = await response.json();
  if (!Array.isArray(keys) || keys.length === 0) throw new Error('jwks_uri lists no keys');
}

/** Sends a code that was never issued. A provider that accepts the client answers invalid_grant. */
async function checkCredentials({ config }, client) {
  try {
    await oidc.genericGrantRequest(client, 'authorization_code', {
      code: oidc.randomState(),
      code_verifier: oidc.randomPKCECodeVerifier(),
      redirect_uri: getRedirectUri(config),
    });
  } catch (error) {
    if (getOAuthError(error)?.error !== 'invalid_grant') throw error;
  }
}

/** Returns `{name, message}` of the first check that fails, or null. */
async function findFailure(context, provider) {
  let name = 'discovery';
  try {
    const client = await discoverProvider(context, provider);
    name = 'signingKeys';
    await checkSigningKeys(context, client);
    name = 'credentials';
    await checkCredentials(context, client);
    return null;
  } catch (error) {
    return { name, message: describeProviderError(error) };
  }
}

function listChecks(failure) {
  const failedIndex = failure ? checkNames.indexOf(failure.name) : checkNames.length;
  return checkNames.map((name, index) => {
    if (index === failedIndex) return { name, status: 'failed', message: failure.message };
    return { name, status: index < failedIndex ? 'passed' : 'skipped' };
  });
}

/** Tests an admin's input without saving it. */
export async function testConnection(context, { actor, organizationId }, input) {
  const { database, config, rateLimiters } = context;
  await rateLimiters.ssoChecksPerOrganization.consume(organizationId);
  const provider = await readProviderInput(database, { config, organizationId, input });
  const failure = await findFailure(context, provider);
  await recordAuditEntry(database, {
    organizationId,
    actor,
    action: 'sso.test',
    target: { name: provider.issuer },
    details: { isOk: !failure },
  });
  return { isOk: !failure, checks: listChecks(failure) };
}
