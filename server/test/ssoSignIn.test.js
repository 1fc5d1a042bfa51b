import { describe, expect, test } from 'vitest';
import { completeLogin } from '../dev/identityProvider/completeLogin.js';
import { disconnectExpiredSessions } from '../src/auth/sessions.js';
import { sendReturnPage } from '../src/sso/returnPage.js';
import {
  createSsoDevice,
  createSsoFixture,
  getProviderInput,
  useIdentityProvider,
} from './support/identityProvider.js';
import { createOrganizationFixture, createOwnedWorkspace } from './support/organizations.js';
import { TestClient } from './support/TestClient.js';
import { useTestServer, waitUntil } from './support/testServer.js';

const server = useTestServer({ sendReturnPage });
const provider = useIdentityProvider(server);
const idTokenProvider = useIdentityProvider(server, { putsClaimsInIdToken: true });

async function createFixture(identityProvider = provider) {
  return { ...(await createSsoFixture(server, identityProvider)), device: createSsoDevice(server) };
}

const createClient = ({ body }) => new TestClient({ url: server.url, ...body });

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

  test('refuses a domain without a provider', async () => {
    const { admin } = await createOrganizationFixture(server);

    const { body } = await createSsoDevice(server).start(admin.user.email).expect(404);

    expect(body.error.code).toBe('sso_not_configured');
  });
});

describe('accounts', () => {
  test("the first sign-in creates a member with the provider's name", async () => {
    const { device, email, organizationId } = await createFixture();

    const { body } = await createClient(await device.signIn(email)).get('/me');

    expect(body.user).toMatchObject({
      email,
      displayName: 'Nina Holm',
      isAdmin: false,
      organization: { id: organizationId },
    });
  });

  test('the first sign-in activates invitations', async () => {
    const { device, email, admin } = await createFixture();
    const { invite } = await createOwnedWorkspace(admin);
    await invite({ user: { email } }).expect(201);

    const client = createClient(await device.signIn(email));

    expect(await client.listWorkspaces()).toMatchObject([{ name: 'Site visits', role: 'editor' }]);
  });

  test('an existing account is linked and keeps its name', async () => {
    const { device, email, addUser } = await createFixture();
    const { user } = await addUser('Nina H.', email);

    const { body } = await device.signIn(email);

    expect(body.user).toMatchObject({ id: user.id, displayName: 'Nina H.' });
  });

  test('a subject keeps its account when its address changes', async () => {
    const { device, email, domain } = await createFixture();
    const first = await device.signIn(email);
    provider.claimsByAccount.set(email, { email: `nina.berg@${domain}` });

    const second = await device.signIn(email);

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test('the same subject at another issuer is another identity', async () => {
    const { device, email, domain, admin } = await createFixture();
    await device.signIn(email);
    await admin.put('/admin/sso/provider', getProviderInput(idTokenProvider)).expect(200);
    idTokenProvider.claimsByAccount.set(email, { email: `erik@${domain}` });

    const { body } = await device.signIn(email);

    expect(body.user.email).toBe(`erik@${domain}`);
  });

  test('the same subject in another organization is another identity', async () => {
    const first = await createFixture();
    const second = await createFixture();
    await first.device.signIn(first.email);
    provider.claimsByAccount.set(first.email, { email: second.email });

    const { body } = await second.device.signIn(second.email, { email: first.email });

    expect(body.user.email).toBe(second.email);
  });

  test('a deactivated user is refused', async () => {
    const { device, email, admin, addUser } = await createFixture();
    const { adminPath } = await addUser('Nina Holm', email);
    await admin.patch(adminPath, { isActive: false }).expect(200);

    const { body } = await device.signIn(email);

    expect(body.error.message).toBe('Your account was deactivated. Contact your administrator.');
  });

  test('an account of another organization is refused', async () => {
    const { device, email, addUser } = await createFixture();
    const other = await createOrganizationFixture(server);
    await addUser('Nina Holm', email);
    const statement = 'UPDATE users SET organization_id = $2 WHERE email = $1';
    await server.database.query(statement, [email, other.organizationId]);

    const { body } = await device.signIn(email);

    expect(body.error.message).toContain('belongs to another organization');
  });

  test('the sign-in is audited', async () => {
    const { device, email, listSentences } = await createFixture();

    await device.signIn(email);

    expect((await listSentences())[0]).toMatch(/^Nina Holm signed in with single sign-on/);
  });
});

describe.each([
  ['userinfo', provider],
  ['the ID token', idTokenProvider],
])('claims from %s', (source, identityProvider) => {
  async function signInWith(getClaims) {
    const { device, email, domain } = await createFixture(identityProvider);
    identityProvider.claimsByAccount.set(email, getClaims(domain));
    return device.signIn(email);
  }

  test('an absent email_verified is accepted', async () => {
    const response = await signInWith(() => ({ email_verified: undefined }));

    expect(response.status).toBe(200);
  });

  test.each([
    ['email_verified false', () => ({ email_verified: false }), 'has not verified'],
    ['email_verified "false"', () => ({ email_verified: 'false' }), 'has not verified'],
    ['another domain', () => ({ email: 'nina@other.example' }), 'You signed in as'],
    ['a subdomain', (domain) => ({ email: `nina@mail.${domain}` }), 'You signed in as'],
    ['no address', () => ({ email: undefined }), 'did not share your e-mail address'],
  ])('%s is refused', async (name, getClaims, message) => {
    const { body } = await signInWith(getClaims);

    expect(body.error).toEqual({ code: 'sso_failed', message: expect.stringContaining(message) });
  });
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

describe('the session', () => {
  test('lasts 30 days', async () => {
    const { device, email } = await createFixture();
    const { user } = createClient(await device.signIn(email));

    const { days } = await server.database.queryRow(
      `SELECT round(extract(epoch FROM expires_at - created_at) / 86400)::int AS days
       FROM sessions WHERE user_id = $1`,
      [user.id],
    );

    expect(days).toBe(30);
  });

  test('loses its socket when it expires', async () => {
    const { device, email } = await createFixture();
    const client = createClient(await device.signIn(email));
    const { socket } = await client.connectSocket();
    const statement = 'UPDATE sessions SET expires_at = now() WHERE user_id = $1';
    await server.database.query(statement, [client.user.id]);

    await disconnectExpiredSessions(server.context);

    expect(await waitUntil(() => socket.disconnected)).toBe(true);
  });
});
