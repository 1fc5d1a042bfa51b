import { describe, expect, test } from 'vitest';
import { createDnsStandIn } from '../dev/createDnsStandIn.js';
import {
  createSsoDevice,
  createSsoFixture,
  getProviderInput,
  useIdentityProvider,
} from './support/identityProvider.js';
import { createOrganizationFixture } from './support/organizations.js';
import { createEmail, useTestServer } from './support/testServer.js';

const dns = createDnsStandIn();
const server = useTestServer({ resolveTxt: dns.resolveTxt, signUpPolicy: 'open' });
const provider = useIdentityProvider(server);

const createFixture = () => createSsoFixture(server, provider);

describe('the provider', () => {
  test('is returned without its secret', async () => {
    const { read, domain } = await createFixture();

    expect(await read('/admin/sso')).toEqual({
      domain,
      domainClaim: null,
      redirectUri: `${server.url}/auth/sso/callback`,
      provider: { issuer: provider.issuer, clientId: 'fieldstone' },
      isRequired: false,
    });
  });

  test('has its secret stored encrypted', async () => {
    const { organizationId } = await createFixture();

    const { stored } = await server.database.queryRow(
      'SELECT encrypted_client_secret AS stored FROM sso_providers WHERE organization_id = $1',
      [organizationId],
    );

    expect(stored.includes(provider.clientSecret)).toBe(false);
  });

  test.each([
    ['put', '/admin/sso/provider'],
    ['post', '/admin/sso/test'],
  ])('%s %s does not use the stored secret for another issuer', async (method, path) => {
    const { admin } = await createFixture();
    const input = { issuer: `${provider.issuer}/other`, clientId: provider.clientId };

    const { body } = await admin.request(method, path, input).expect(400);

    expect(body.error.message).toBe('Enter the client secret');
  });

  test('is refused when its issuer is not an address', async () => {
    const { admin } = await createFixture();
    const input = { ...getProviderInput(provider), issuer: 'login' };

    const { body } = await admin.put('/admin/sso/provider', input).expect(400);

    expect(body.error.message).toBe('Enter an address like https://login.company.com');
  });

  test("is untouched by another organization's admin", async () => {
    const { read } = await createFixture();
    const other = await createOrganizationFixture(server);

    await other.admin.delete('/admin/sso/provider').expect(200);

    expect((await read('/admin/sso')).provider).not.toBeNull();
  });
});

describe('the connection test', () => {
  test('passes with the stored secret', async () => {
    const { admin } = await createFixture();
    const { issuer, clientId } = provider;

    const { body } = await admin.post('/admin/sso/test', { issuer, clientId });

    expect(body.checks.map(({ status }) => status)).toEqual(['passed', 'passed', 'passed']);
  });

  test("reports a wrong secret in the provider's words", async () => {
    const { admin } = await createFixture();
    const input = { ...getProviderInput(provider), clientSecret: 'wrong' };

    const { body } = await admin.post('/admin/sso/test', input);

    expect(body.isOk).toBe(false);
    expect(body.checks[2]).toEqual({
      name: 'credentials',
      status: 'failed',
      message: 'Client authentication failed',
    });
  });

  test('skips the other checks when discovery fails', async () => {
    const { admin } = await createFixture();
    const input = { ...getProviderInput(provider), issuer: `${provider.issuer}/missing` };

    const { body } = await admin.post('/admin/sso/test', input);

    expect(body.checks.map(({ status }) => status)).toEqual(['failed', 'skipped', 'skipped']);
  });
});

describe('Require SSO', () => {
  const requireSso = (admin) => admin.patch('/admin/sso', { isRequired: true });

  async function createRequiredFixture() {
    const fixture = await createFixture();
    await requireSso(fixture.admin).expect(200);
    return fixture;
  }

  test('needs a provider', async () => {
    const { admin } = await createOrganizationFixture(server);

    const { body } = await requireSso(admin).expect(400);

    expect(body.error.message).toBe('Connect an identity provider first.');
  });

  test('mails a member an explanation instead of a code', async () => {
    const { email } = await createRequiredFixture();

    await server.anonymous.post('/auth/code', { email }).expect(200);

    expect(await server.listMail(email)).toMatchObject([
      { subject: 'Sign in to Fieldstone with single sign-on', code: null },
    ]);
  });

  test('refuses a code that a member received earlier', async () => {
    const { admin, email } = await createFixture();
    const code = await server.requestCode(email);
    await requireSso(admin).expect(200);

    const { body } = await server.anonymous.post('/auth/verify', { email, code });

    expect(body.error.code).toBe('invalid_code');
  });

  test('lets an admin sign in with a code', async () => {
    const { admin } = await createRequiredFixture();

    const { user } = await server.signIn(admin.user.email);

    expect(user.id).toBe(admin.user.id);
  });

  test('answers a code request alike for an admin, a member and an unknown address', async () => {
    const { admin, addUser, email } = await createRequiredFixture();
    const emails = [admin.user.email, (await addUser()).user.email, email];

    const responses = await Promise.all(
      emails.map((address) => server.anonymous.post('/auth/code', { email: address })),
    );

    expect(responses.map(({ text }) => text)).toEqual(Array(3).fill('{"isSsoRequired":true}'));
  });

  test("limits members' current sessions, and not admins'", async () => {
    const { admin, addUser, organizationId } = await createFixture();
    const member = await addUser();

    await requireSso(admin).expect(200);

    const limitedUsers = await server.database.queryRows(
      `SELECT users.id FROM sessions JOIN users ON users.id = user_id
       WHERE organization_id = $1 AND expires_at IS NOT NULL`,
      [organizationId],
    );
    expect(limitedUsers).toEqual([{ id: member.user.id }]);
  });

  test("limits a former admin's session", async () => {
    const { admin, addUser } = await createFixture();
    const colleague = await addUser();
    await admin.patch(colleague.adminPath, { isAdmin: true }).expect(200);
    await requireSso(admin).expect(200);

    await admin.patch(colleague.adminPath, { isAdmin: false }).expect(200);

    const statement = 'SELECT expires_at AS "expiresAt" FROM sessions WHERE user_id = $1';
    const { expiresAt } = await server.database.queryRow(statement, [colleague.user.id]);
    expect(expiresAt).not.toBeNull();
  });

  test('ends when the provider is removed', async () => {
    const { admin, email } = await createRequiredFixture();

    await admin.delete('/admin/sso/provider').expect(200);

    expect((await server.signIn(email)).user.email).toBe(email);
  });
});

describe('a new domain', () => {
  const verify = (admin) => admin.post('/admin/sso/domain-claim/verify');
  const publish = ({ recordName, recordValue }) => dns.records.set(recordName, recordValue);

  async function claim(admin, domain) {
    return (await admin.put('/admin/sso/domain-claim', { domain }).expect(200)).body.domainClaim;
  }

  test('routes no sign-in before it is verified', async () => {
    const { admin, domain } = await createFixture();
    await claim(admin, `new.${domain}`);

    const { body } = await createSsoDevice(server).start(createEmail(`new.${domain}`));

    expect(body.error.code).toBe('sso_not_configured');
  });

  test('is not verified without its record', async () => {
    const { admin, domain } = await createFixture();
    await claim(admin, `new.${domain}`);

    expect((await verify(admin)).body.error.code).toBe('domain_not_verified');
  });

  test("is not verified by another organization's record", async () => {
    const { admin, domain } = await createFixture();
    const other = await createOrganizationFixture(server);
    await claim(admin, `new.${domain}`);
    publish(await claim(other.admin, `new.${domain}`));

    expect((await verify(admin)).body.error.code).toBe('domain_not_verified');
  });

  test('cannot be taken from another organization', async () => {
    const { admin } = await createFixture();
    const other = await createOrganizationFixture(server);
    publish(await claim(admin, other.domain));

    expect((await verify(admin)).body.error.code).toBe('domain_taken');
  });

  test('replaces the old domain once its record is published', async () => {
    const { admin, domain } = await createFixture();
    publish(await claim(admin, ` New.${domain}`));

    const { body } = await verify(admin).expect(200);

    expect(body).toMatchObject({ domain: `new.${domain}`, domainClaim: null });
  });

  test('brings its existing accounts into the organization', async () => {
    const { admin, domain, organizationId } = await createFixture();
    const client = await server.createClient(createEmail(`new.${domain}`));
    publish(await claim(admin, `new.${domain}`));

    await verify(admin).expect(200);

    expect((await client.get('/me')).body.user.organization.id).toBe(organizationId);
  });
});

test('every change and test is audited', async () => {
  const { admin, domain, listSentences } = await createFixture();
  await admin.post('/admin/sso/test', getProviderInput(provider));
  await admin.patch('/admin/sso', { isRequired: true });
  await admin.delete('/admin/sso/provider');
  await admin.put('/admin/sso/domain-claim', { domain: 'first.example' });
  await admin.delete('/admin/sso/domain-claim');
  const { body } = await admin.put('/admin/sso/domain-claim', { domain: 'second.example' });
  dns.records.set(body.domainClaim.recordName, body.domainClaim.recordValue);
  await admin.post('/admin/sso/domain-claim/verify');

  expect((await listSentences({ category: 'singleSignOn' })).reverse()).toEqual([
    `Anna Weber set single sign-on for ${domain} to ${provider.issuer}, with the client “fieldstone” and a new secret.`,
    `Anna Weber tested the connection to ${provider.issuer}, which worked.`,
    `Anna Weber made single sign-on required for ${domain}.`,
    `Anna Weber turned off single sign-on for ${domain}.`,
    'Anna Weber started to verify the domain first.example.',
    'Anna Weber stopped verifying the domain first.example.',
    'Anna Weber started to verify the domain second.example.',
    `Anna Weber verified the domain second.example, which replaces ${domain}.`,
  ]);
});
