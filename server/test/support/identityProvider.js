import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { completeLogin } from '../../dev/identityProvider/completeLogin.js';
import { startIdentityProvider } from '../../dev/identityProvider/startIdentityProvider.js';
import { getRedirectUri } from '../../src/sso/providerClient.js';
import { createOrganizationFixture } from './organizations.js';

/** Returns an object that is the started provider within the tests of the enclosing suite. */
export function useIdentityProvider(server, options) {
  const provider = {};
  beforeAll(async () => {
    const redirectUri = getRedirectUri(server.context.config);
    Object.assign(provider, await startIdentityProvider({ redirectUri, ...options }));
  });
  afterAll(() => provider.stop?.());
  return provider;
}

export function getProviderInput({ issuer, clientId, clientSecret }) {
  return { issuer, clientId, clientSecret };
}

/** Creates an organization that is connected to `provider`. `email` has no account yet. */
export async function createSsoFixture(server, provider) {
  const fixture = await createOrganizationFixture(server);
  await fixture.admin.put('/admin/sso/provider', getProviderInput(provider)).expect(200);
  return { ...fixture, email: `nina.holm@${fixture.domain}` };
}

/** Returns the steps of one device's sign-in. `start` and `exchange` return requests. */
export function createSsoDevice({ anonymous }) {
  const verifier = randomBytes(32).toString('hex');
  const challenge = createHash('sha256').update(verifier).digest('hex');

  const start = (email) => anonymous.get('/auth/sso').query({ email, challenge });
  const exchange = (code) => anonymous.post('/auth/sso/exchange', { code, verifier });
  const getLoginUrl = async (email) => (await start(email).expect(302)).headers.location;

  /** Returns the code that the callback page hands to the app. */
  async function receiveCode(callbackUrl) {
    return /fieldstone:\/\/sso\?code=([\w-]+)/.exec(await (await fetch(callbackUrl)).text())[1];
  }

  async function getCode(email, form) {
    return receiveCode(await completeLogin(await getLoginUrl(email), { email, ...form }));
  }

  /** Returns the exchange's response. `form` overrides what is entered on the login page. */
  const signIn = async (email, form) => exchange(await getCode(email, form));

  return { start, exchange, getLoginUrl, receiveCode, getCode, signIn };
}

/** Starts an HTTP server on loopback for one test. `paths` lists the requests that reached it. */
export async function startLoopbackServer(listener) {
  const paths = [];
  const server = http.createServer((request, response) => {
    paths.push(request.url);
    listener(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const { port } = server.address();
  return { port, url: `http://127.0.0.1:${port}`, paths };
}
