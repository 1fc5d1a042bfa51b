import * as oidc from 'openid-client';
import { ApiError } from '../errors.js';

const REQUEST_TIMEOUT_SECONDS = 8;

export function getRedirectUri({ publicUrl }) {
  return `${publicUrl}/auth/sso/callback`;
}

/** Prefers the request body, because providers disagree on how to decode Basic credentials. */
function createClientAuthentication(clientSecret) {
  return (metadata, ...parameters) => {
    const methods = metadata.token_endpoint_auth_methods_supported;
    const isPostSupported = Array.isArray(methods) && methods.includes('client_secret_post');
    const createMethod = isPostSupported ? oidc.ClientSecretPost : oidc.ClientSecretBasic;
    return createMethod(clientSecret)(metadata, ...parameters);
  };
}

/** Returns openid-client's configuration. Each of its requests goes through `filteredFetch`. */
export async function discoverProvider({ filteredFetch }, { issuer, clientId, clientSecret }) {
  const issuerUrl = new URL(issuer);
  const extensions = [oidc.enableNonRepudiationChecks];
  // filteredFetch sends plain HTTP only to the operator's allow-list.
  if (issuerUrl.protocol === 'http:') extensions.push(oidc.allowInsecureRequests);

  const client = await oidc.discovery(
    issuerUrl,
    clientId,
    undefined,
    createClientAuthentication(clientSecret),
    { [oidc.customFetch]: filteredFetch, timeout: REQUEST_TIMEOUT_SECONDS, execute: extensions },
  );
  // openid-client accepts Entra ID's multi-tenant issuer, where any tenant can assert any address.
  if (new URL(client.serverMetadata().issuer).href !== issuerUrl.href) {
    const message = 'This issuer is shared by several tenants. Use the issuer of your own tenant.';
    throw new ApiError('sso_failed', { message });
  }
  return client;
}

/** Returns the provider's sign-in `url`, and the values that its answer is checked against. */
export async function createAuthorizationRequest(client, { redirectUri, email, forceLogin }) {
  const state = oidc.randomState();
  const nonce = oidc.randomNonce();
  const pkceVerifier = oidc.randomPKCECodeVerifier();
  const url = oidc.buildAuthorizationUrl(client, {
    redirect_uri: redirectUri,
    scope: 'openid email profile',
    login_hint: email,
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(pkceVerifier),
    code_challenge_method: 'S256',
    ...(forceLogin && { prompt: 'login' }),
  });
  return { url: url.href, state, nonce, pkceVerifier };
}

/** Redeems the provider's code, and returns the user's claims from the ID token or from userinfo. */
export async function fetchClaims(client, { callbackUrl, nonce, pkceVerifier }) {
  const tokens = await oidc.authorizationCodeGrant(client, callbackUrl, {
    expectedState: callbackUrl.searchParams.get('state'),
    expectedNonce: nonce,
    pkceCodeVerifier: pkceVerifier,
  });
  const claims = tokens.claims();
  if (claims.email || !client.serverMetadata().userinfo_endpoint) return claims;
  return { ...claims, ...(await oidc.fetchUserInfo(client, tokens.access_token, claims.sub)) };
}
