import { generateKeyPair, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import express from 'express';
import Provider from 'oidc-provider';
import { renderErrorPage, renderLoginPage } from './loginPage.js';

const LIFETIME_SECONDS = 900;
const artifactNames = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

const denial = {
  error: 'access_denied',
  error_description: 'Your account is not assigned to Fieldstone. Ask your IT team for access.',
};

async function generateSigningKey() {
  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return privateKey.export({ format: 'jwk' });
}

/** Turns anna.weber@example.com into Anna Weber. */
function getName(email) {
  const words = email.split('@')[0].split('.');
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

async function createProvider({ issuer, clientId, clientSecret, redirectUri, ...options }) {
  const { claimsByAccount, putsClaimsInIdToken = false } = options;
  const getClaims = (accountId) => ({
    sub: accountId,
    email: accountId,
    email_verified: true,
    name: getName(accountId),
    ...claimsByAccount.get(accountId),
  });

  return new Provider(issuer, {
    clients: [{ client_id: clientId, client_secret: clientSecret, redirect_uris: [redirectUri] }],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    conformIdTokenClaims: !putsClaimsInIdToken,
    findAccount: (context, accountId) => ({ accountId, claims: () => getClaims(accountId) }),
    jwks: { keys: [await generateSigningKey()] },
    pkce: { required: () => true },
    // The session cookie's path matches no route, so each sign-in asks for an account again.
    cookies: { keys: [randomUUID()], long: { path: '/no-session', sameSite: 'lax' } },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(artifactNames.map((name) => [name, LIFETIME_SECONDS])),
    renderError(context, { error, error_description: description }) {
      context.type = 'html';
      context.body = renderErrorPage(description ?? error);
    },
  });
}

/** Returns the request listener of an oidc-provider with one client and a login page. */
export async function createProviderApp(options) {
  const provider = await createProvider(options);
  const app = express();

  async function grantAccess(accountId, { client_id: clientId, scope }) {
    const grant = new provider.Grant({ accountId, clientId });
    grant.addOIDCScope(scope);
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  }

  app.get('/interaction/:id', async (request, response) => {
    const { params } = await provider.interactionDetails(request, response);
    const { organizationName } = options;
    response.send(renderLoginPage({ organizationName, email: params.login_hint }));
  });

  app.post('/interaction/:id', express.urlencoded(), async (request, response) => {
    const { params } = await provider.interactionDetails(request, response);
    const { decision, email } = request.body;
    const result = decision === 'deny' ? denial : await grantAccess(email, params);
    await provider.interactionFinished(request, response, result);
  });

  return app.use(provider.callback());
}
