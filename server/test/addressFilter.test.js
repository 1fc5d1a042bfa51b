import { describe, expect, test } from 'vitest';
import { createDevDependencies } from '../dev/devDependencies.js';
import { completeLogin } from '../dev/identityProvider/completeLogin.js';
import { createFilteredFetch } from '../src/network/createFilteredFetch.js';
import {
  createAuthorizationRequest,
  discoverProvider,
  fetchClaims,
} from '../src/sso/providerClient.js';
import { describeProviderError } from '../src/sso/providerErrors.js';
import { startLoopbackServer, useIdentityProvider } from './support/identityProvider.js';

// Every request in this file goes to a loopback server that the file starts.
const startTarget = () => startLoopbackServer((request, response) => response.end('internal'));
const refusal = { code: 'ADDRESS_REFUSED' };

describe('filteredFetch', () => {
  test.each(['http://127.0.0.1', 'https://127.0.0.1', 'https://localhost'])(
    'refuses %s without an allow-list',
    async (origin) => {
      const { port, paths } = await startTarget();

      await expect(createFilteredFetch([])(`${origin}:${port}`)).rejects.toMatchObject(refusal);
      expect(paths).toEqual([]);
    },
  );

  test.each([
    ['127.0.0.1', '127.0.0.1'],
    ['127.0.0.0/8', '127.0.0.1'],
    ['LocalHost', 'localhost'],
  ])('the entry %s allows %s', async (entry, host) => {
    const { port } = await startTarget();

    const response = await createFilteredFetch([entry])(`http://${host}:${port}`);

    expect(await response.text()).toBe('internal');
  });

  test('refuses a redirect from a listed host to an unlisted address', async () => {
    const target = await startTarget();
    const { port } = await startLoopbackServer((request, response) => {
      response.writeHead(302, { Location: target.url }).end();
    });

    const request = createFilteredFetch(['localhost'])(`http://localhost:${port}`);

    await expect(request).rejects.toMatchObject(refusal);
    expect(target.paths).toEqual([]);
  });

  test('refuses a response over 1 MiB', async () => {
    const { url } = await startLoopbackServer((request, response) => {
      response.end(Buffer.alloc(1024 * 1024 + 1));
    });

    await expect(createFilteredFetch(['127.0.0.1'])(url)).rejects.toMatchObject({
      type: 'max-size',
    });
  });
});

test('an invalid allow-list is a configuration error', () => {
  expect(() => createDevDependencies({ PRIVATE_ADDRESS_ALLOW_LIST: '127.0.0.1/99' })).toThrow(
    'PRIVATE_ADDRESS_ALLOW_LIST: must be host names',
  );
});

describe('requests to an identity provider', () => {
  const publicUrl = 'https://fieldstone.example';
  const provider = useIdentityProvider({ context: { config: { publicUrl } } });

  /** Signs in with a filter that allows the provider, except for `refusedPath`. */
  async function signIn(refusedPath) {
    const filteredFetch = (url, options) =>
      createFilteredFetch(new URL(url).pathname === refusedPath ? [] : ['127.0.0.1'])(url, options);
    const client = await discoverProvider({ filteredFetch }, provider);
    const email = 'nina@acme.example';
    const redirectUri = `${publicUrl}/auth/sso/callback`;
    const request = await createAuthorizationRequest(client, { redirectUri, email });
    const callbackUrl = new URL(await completeLogin(request.url, { email }));
    return fetchClaims(client, { ...request, callbackUrl });
  }

  test.each([
    ['discovery', '/.well-known/openid-configuration'],
    ['the token request', '/token'],
    ['the JWKS request', '/jwks'],
    ['the userinfo request', '/me'],
  ])('%s goes through the filter', async (name, path) => {
    expect(await signIn(path).catch(describeProviderError)).toMatch(/is on a private network/);
  });
});
