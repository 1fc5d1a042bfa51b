import { generateToken, hashToken } from '../auth/secrets.js';
import { createSession } from '../auth/sessions.js';
import { ApiError } from '../errors.js';
import { parseEmailAddress } from '../users/emailAddress.js';
import { addUserPermissions } from '../users/service.js';
import { decryptClientSecret } from './clientSecret.js';
import { readIdentity, registerIdentity } from './identity.js';
import {
  createAuthorizationRequest,
  discoverProvider,
  fetchClaims,
  getRedirectUri,
} from './providerClient.js';
import { describeOAuthError, describeProviderError } from './providerErrors.js';
import * as queries from './queries.js';

export const SESSION_LIFETIME_DAYS = 30;
const ATTEMPT_LIFETIME_MINUTES = 15;
const CODE_LIFETIME_MINUTES = 2;
const DAY_MS = 86_400_000;

function discoverStoredProvider(context, provider) {
  const keySource = {
    secretKey: context.config.secretKey,
    organizationId: provider.organizationId,
  };
  const clientSecret = decryptClientSecret(provider.encryptedClientSecret, keySource);
  return discoverProvider(context, { ...provider, clientSecret });
}

/** Logs no error object, because openid-client attaches tokens and claims to them. */
function reportProviderError({ logger }, { organizationId }, error) {
  const reasons = error instanceof ApiError ? [] : [error.message, error.cause?.message];
  logger.warn({ organizationId, code: error.code, reasons }, 'Single sign-on failed');
  return describeProviderError(error);
}

/** Returns the provider's sign-in URL. `challenge` is the SHA-256 of the device's verifier. */
export async function startSignIn(context, { email: input, challenge, forceLogin, ipAddress }) {
  const { database, config, rateLimiters } = context;
  const email = parseEmailAddress(input);
  await rateLimiters.ssoAttemptsPerIp.consume(ipAddress);
  const provider = await queries.findProviderByEmail(database, email);
  if (!provider) throw new ApiError('sso_not_configured');

  let request;
  try {
    const client = await discoverStoredProvider(context, provider);
    const redirectUri = getRedirectUri(config);
    request = await createAuthorizationRequest(client, { redirectUri, email, forceLogin });
  } catch (error) {
    throw new ApiError('sso_failed', { message: reportProviderError(context, provider, error) });
  }

  await queries.insertAttempt(database, {
    organizationId: provider.organizationId,
    stateHash: hashToken(request.state),
    nonce: request.nonce,
    pkceVerifier: request.pkceVerifier,
    challenge,
    lifetimeMinutes: ATTEMPT_LIFETIME_MINUTES,
  });
  return request.url;
}

/** Returns `{identity}` or `{errorMessage}`. */
async function getOutcome(context, { attempt, parameters }) {
  // Read here because openid-client hides the description when the answer lacks `iss`.
  if (parameters.has('error')) {
    return { errorMessage: describeOAuthError(Object.fromEntries(parameters)) };
  }
  const provider = await queries.findProvider(context.database, attempt.organizationId);
  const callbackUrl = new URL(`${getRedirectUri(context.config)}?${parameters}`);
  try {
    const client = await discoverStoredProvider(context, provider);
    const claims = await fetchClaims(client, { ...attempt, callbackUrl });
    return { identity: readIdentity(claims, provider) };
  } catch (error) {
    return { errorMessage: reportProviderError(context, attempt, error) };
  }
}

/**
 * Handles the provider's redirect, and returns the code that the app exchanges for the outcome.
 * For an unknown or expired `state` the code matches nothing, so its exchange reports the expiry.
 *
 * @param {URLSearchParams} parameters
 */
export async function receiveCallback(context, parameters) {
  const code = generateToken();
  const stateHash = hashToken(parameters.get('state') ?? '');
  const attempt = await queries.redeemState(context.database, stateHash);
  if (!attempt) return code;

  await queries.saveOutcome(context.database, {
    attemptId: attempt.id,
    codeHash: hashToken(code),
    outcome: await getOutcome(context, { attempt, parameters }),
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
  });
  return code;
}

export async function exchangeCode(context, { code, verifier, device }) {
  const { database, config } = context;
  const attempt = await queries.redeemExchangeCode(database, {
    codeHash: hashToken(code),
    challenge: hashToken(verifier).toString('hex'),
  });
  if (!attempt) throw new ApiError('sso_expired');
  const { organizationId, outcome } = attempt;
  const { identity, errorMessage } = outcome;
  if (!identity) throw new ApiError('sso_failed', { message: errorMessage });

  return database.runTransaction(async (transaction) => {
    const user = await registerIdentity(context, transaction, { organizationId, identity });
    const token = await createSession(transaction, {
      userId: user.id,
      device,
      expiresAt: new Date(Date.now() + SESSION_LIFETIME_DAYS * DAY_MS),
      method: 'single sign-on',
    });
    return { token, user: addUserPermissions(user, config) };
  });
}
