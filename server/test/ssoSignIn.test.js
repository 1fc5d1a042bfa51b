import { describe, expect, test } from 'vitest';
import { completeLogin } from '../dev/identityProvider/completeLogin.js';
import { discoverProvider } from '../src/sso/providerClient.js';
import { sendReturnPage } from '../src/sso/returnPage.js';
import {
  createSsoDevice,
  createSsoFixture,
  getProviderInput,
  startLoopbackServer,
  useIdentityProvider,
} from './support/identityProvider.js';
import { createOrganizationFixture } from './support/organizations.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer({ sendReturnPage });
const provider = useIdentityProvider(server);

async function createFixture(identityProvider = provider) {
  return { ...(await createSsoFixture(server, identityProvider)), device: createSsoDevice(server) };
}

function expireAttempts(organizationId) {
  const statement = 'UPDATE sso_attempts SET expires_at = now() WHERE organization_id = $1';
  return server.database.query(statement, [organizationId]);
}

describe('starting', () => {
  test("redirects to the domain's provider with state, nonce and PKCE", async () => {
    const { device, email } = await createFixture();

    const url = new URL(await device.getLoginUrl(email.toUpperCase()));

    expect(url.origin).toBe(provider.issuer);
    expect(Object.fromEntries(url.searchParams)).toMatchObject({
      login_hint: email,
      state: expect.any(String),
      nonce: expect.any(String),
      code_challenge_method: 'S256',
    });
  });

  test('asks the provider for a new login on request', async () => {
    const { device, email } = await createFixture();

    const { body } = await device.start(email).query({ prompt: 'login' }).accept('json');

    expect(new URL(body.url).searchParams.get('prompt')).toBe('login');
  });

  test('reports a provider that drops the connection', async () => {
    const { url: issuer } = await startLoopbackServer((request) => request.socket.destroy());
    const { device, email } = await createFixture({ ...provider, issuer });

    const { body } = await device.start(email);

    expect(body.error.message).toBe('The identity provider could not be reached.');
  });

  test('refuses a domain without a provider', async () => {
    const { admin } = await createOrganizationFixture(server);

    const { body } = await createSsoDevice(server).start(admin.user.email).expect(404);

    expect(body.error.code).toBe('sso_not_configured');
  });
});

test('a multi-tenant issuer is refused', async () => {
  const metadata = { issuer: 'https://login.microsoftonline.com/{tenantid}/v2.0' };
  const context = { filteredFetch: async () => Response.json(metadata) };
  const issuer = 'https://login.microsoftonline.com/common/v2.0';

  const discovery = discoverProvider(context, { ...getProviderInput(provider), issuer });

  await expect(discovery).rejects.toThrow('This issuer is shared by several tenants.');
});

describe('the exchange code', () => {
  test('works once', async () => {
    const { device, email } = await createFixture();
    const code = await device.getCode(email);

    const responses = await Promise.all([device.exchange(code), device.exchange(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('works only on the device that started', async () => {
    const { device, email } = await createFixture();
    const code = await device.getCode(email);

    const { body } = await createSsoDevice(server).exchange(code);

    expect(body.error.code).toBe('sso_expired');
    await device.exchange(code).expect(200);
  });

  test('expires', async () => {
    const { device, email, organizationId } = await createFixture();
    const code = await device.getCode(email);
    await expireAttempts(organizationId);

    expect((await device.exchange(code)).body.error.code).toBe('sso_expired');
  });

  test('stops working when single sign-on is turned off', async () => {
    const { device, email, admin } = await createFixture();
    const code = await device.getCode(email);
    await admin.delete('/admin/sso/provider').expect(200);

    expect((await device.exchange(code)).body.error.code).toBe('sso_expired');
  });
});

describe('the callback', () => {
  test("passes the provider's error message to the app", async () => {
    const { device, email } = await createFixture();

    const { body } = await device.signIn(email, { decision: 'deny' });

    expect(body.error).toEqual({
      code: 'sso_failed',
      message: 'Your account is not assigned to Fieldstone. Ask your IT team for access.',
    });
  });

  test('keeps markup in an error as text, without control characters', async () => {
    const { device, email } = await createFixture();
    const state = new URL(await device.getLoginUrl(email)).searchParams.get('state');
    const query = new URLSearchParams({
      state,
      error: 'x',
      error_description: '<b>No</b>\0\r\nentry',
    });

    const code = await device.receiveCode(`${server.url}/auth/sso/callback?${query}`);

    expect((await device.exchange(code)).body.error.message).toBe('<b>No</b> entry');
  });

  test('is handled once', async () => {
    const { device, email } = await createFixture();
    const callbackUrl = await completeLogin(await device.getLoginUrl(email), { email });
    await device.receiveCode(callbackUrl);

    const secondCode = await device.receiveCode(callbackUrl);

    expect((await device.exchange(secondCode)).body.error.code).toBe('sso_expired');
  });

  test('refuses an expired attempt', async () => {
    const { device, email, organizationId } = await createFixture();
    const callbackUrl = await completeLogin(await device.getLoginUrl(email), { email });
    await expireAttempts(organizationId);

    const code = await device.receiveCode(callbackUrl);

    expect((await device.exchange(code)).body.error.code).toBe('sso_expired');
  });

  test('refuses an ID token with another nonce', async () => {
    const { device, email } = await createFixture();
    const loginUrl = new URL(await device.getLoginUrl(email));
    loginUrl.searchParams.set('nonce', 'other');

    const code = await device.receiveCode(await completeLogin(loginUrl, { email }));

    expect((await device.exchange(code)).body.error.code).toBe('sso_failed');
  });
});
