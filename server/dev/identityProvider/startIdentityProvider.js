import { once } from 'node:events';
import http from 'node:http';
import { organization } from '../seed/people.js';

const client = { clientId: 'fieldstone', clientSecret: 'development-secret' };

/**
 * Starts a real OpenID Connect provider that signs in any address. oidc-provider is loaded at the
 * first request, so a server whose tests never use it starts no slower.
 *
 * @param {object} options
 * @param {string} options.redirectUri
 * @param {string} [options.host] The interface to listen on, and the host of the issuer.
 * @param {number} [options.port]
 * @param {boolean} [options.putsClaimsInIdToken] By default only userinfo has the address.
 * @returns `{issuer, clientId, clientSecret, claimsByAccount, stop}`. An entry in the map
 *   `claimsByAccount` overrides claims of the account that is typed on the login page.
 */
export async function startIdentityProvider({ host = '127.0.0.1', port = 0, ...options }) {
  const server = http.createServer().listen(port, host);
  await once(server, 'listening');
  const issuer = `http://${host}:${server.address().port}`;
  const provider = { ...client, issuer, claimsByAccount: new Map() };

  async function loadApp() {
    const { createProviderApp } = await import('./createProviderApp.js');
    return createProviderApp({ ...options, ...provider, organizationName: organization.name });
  }

  let appPromise;
  server.on('request', async (request, response) => {
    appPromise ??= loadApp();
    (await appPromise)(request, response);
  });

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { ...provider, stop };
}
