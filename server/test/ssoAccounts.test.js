import { describe, expect, test } from 'vitest';
import { disconnectExpiredSessions } from '../src/auth/sessions.js';
import {
  createSsoDevice,
  createSsoFixture,
  getProviderInput,
  useIdentityProvider,
} from './support/identityProvider.js';
import { createOrganizationFixture, createOwnedWorkspace } from './support/organizations.js';
import { TestClient } from './support/TestClient.js';
import { useTestServer, waitUntil } from './support/testServer.js';

const server = useTestServer();
const provider = useIdentityProvider(server);
const idTokenProvider = useIdentityProvider(server, { putsClaimsInIdToken: true });

async function createFixture(identityProvider = provider) {
  return { ...(await createSsoFixture(server, identityProvider)), device: createSsoDevice(server) };
}

const createClient = ({ body }) => new TestClient({ url: server.url, ...body });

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

    expect((await listSentences())[0]).toMatch(/^Nina Holm signed in on .+ with single sign-on/);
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
