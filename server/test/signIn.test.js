import { describe, expect, test } from 'vitest';
import { defaultRateLimits } from '../src/http/rateLimits.js';
import { createWorkspaceFixture } from './support/fixtures.js';
import { createMany } from './support/items.js';
import { createEmail, useTestServer } from './support/testServer.js';

const server = useTestServer({ rateLimits: defaultRateLimits });

const postCode = (email) => server.anonymous.post('/auth/code', { email });
const verifyCode = (email, code) => server.anonymous.post('/auth/verify', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function failAttempts({ email, code, count }) {
  for (let index = 0; index < count; index += 1) {
    await verifyCode(email, getWrongCode(code)).expect(400);
  }
}

describe('requesting a code', () => {
  test.each(['', 'anna', 'anna@acme.example, tom@acme.example', 'an\u0000na@acme.example'])(
    'refuses the address %j',
    async (email) => {
      const { body } = await postCode(email).expect(400);

      expect(body.error).toEqual({
        code: 'invalid_request',
        message: 'Enter a valid e-mail address.',
      });
    },
  );

  test('answers an outsider like a member but sends no mail', async () => {
    const email = createEmail('other.example');

    const outsiderResponse = await postCode(email);
    const memberResponse = await postCode(createEmail());

    expect([outsiderResponse.status, outsiderResponse.text]).toEqual([200, memberResponse.text]);
    expect(await server.listMail(email)).toEqual([]);
  });

  test('sends no mail to a deactivated account', async () => {
    const { user } = await server.createClient();
    await server.database.query('UPDATE users SET is_active = false WHERE id = $1', [user.id]);

    await postCode(user.email).expect(200);

    expect(await server.listMail(user.email)).toEqual([]);
  });

  test('refuses the sixth request for an address in 15 minutes', async () => {
    const email = createEmail();
    await Promise.all(createMany(5, () => postCode(email).expect(200)));

    const response = await postCode(email.toUpperCase()).expect(429);

    expect(response.body.error.message).toBe('Too many attempts. Try again in 15 minutes.');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });
});

describe('verifying a code', () => {
  test('refuses a wrong code', async () => {
    const email = createEmail();
    const code = await server.requestCode(email);

    const { body } = await verifyCode(email, getWrongCode(code)).expect(400);

    expect(body.error.code).toBe('invalid_code');
  });

  test('refuses the code of another address', async () => {
    const code = await server.requestCode(createEmail());

    expect((await verifyCode(createEmail(), code)).status).toBe(400);
  });

  test('refuses a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await server.requestCode(email);
    await server.database.query(
      `UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes' WHERE email = $1`,
      [email],
    );

    expect((await verifyCode(email, code)).status).toBe(400);
  });

  test('accepts a code once, also from parallel requests', async () => {
    const email = createEmail();
    const code = await server.requestCode(email);

    const responses = await Promise.all(createMany(3, () => verifyCode(email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts the right code gets %i', async (count, expectedStatus) => {
    const email = createEmail();
    const code = await server.requestCode(email);
    await failAttempts({ email, code, count });

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test('refuses even a new code after 15 failed attempts in a day', async () => {
    const email = createEmail();
    await failAttempts({ email, code: await server.requestCode(email), count: 15 });

    const response = await verifyCode(email, await server.requestCode(email));

    expect(response.body.error.code).toBe('rate_limited');
  });

  test('does not count a successful attempt as failed', async () => {
    const email = createEmail();
    await failAttempts({ email, code: await server.requestCode(email), count: 14 });
    await server.signIn(email);

    const response = await verifyCode(email, await server.requestCode(email));

    expect(response.status).toBe(200);
  });

  test('refuses a code whose invitation was withdrawn', async () => {
    const { owner, membersPath } = await createWorkspaceFixture(server);
    const email = createEmail('other.example');
    const { body: member } = await owner.post(membersPath, { email, role: 'viewer' });
    const code = await server.requestCode(email);
    await owner.delete(`${membersPath}/${member.id}`).expect(204);

    expect((await verifyCode(email, code)).status).toBe(400);
  });
});

describe('accounts', () => {
  test('an address in a verified domain joins the organization', async () => {
    const { user } = await server.signIn(createEmail());

    expect(user).toMatchObject({
      displayName: null,
      isAdmin: false,
      organization: { name: 'Acme' },
      canCreateWorkspaces: true,
    });
  });

  test('addresses are trimmed and compared without case', async () => {
    const { user } = await server.signIn(createEmail());

    const second = await server.signIn(`  ${user.email.toUpperCase()} `);

    expect(second.user.id).toBe(user.id);
  });

  test('an invited outsider signs in but cannot create workspaces', async () => {
    const { owner, membersPath } = await createWorkspaceFixture(server);
    const email = createEmail('other.example');
    await owner.post(membersPath, { email, role: 'editor' }).expect(201);

    const { user } = await server.signIn(email);

    expect(user).toMatchObject({ organization: null, canCreateWorkspaces: false });
  });

  test('codes and tokens are stored only as hashes', async () => {
    const { token, user } = await server.signIn(createEmail());
    const code = await server.requestCode(user.email);

    const { codeHash, tokenHash } = await server.database.queryRow(
      `SELECT code_hash AS "codeHash", token_hash AS "tokenHash" FROM sign_in_codes, sessions
       WHERE email = $1 AND user_id = $2`,
      [user.email, user.id],
    );

    expect(codeHash.includes(code)).toBe(false);
    expect(tokenHash.toString('base64url')).not.toBe(token);
    expect([codeHash.length, tokenHash.length]).toEqual([32, 32]);
  });
});

describe('with the open sign-up policy', () => {
  const openServer = useTestServer({ signUpPolicy: 'open' });

  test('anyone signs in and can create workspaces', async () => {
    const { user } = await openServer.signIn(createEmail('other.example'));

    expect(user).toMatchObject({ organization: null, canCreateWorkspaces: true });
  });
});

describe('with a limit of two code requests per IP address', () => {
  const limitedServer = useTestServer({
    rateLimits: { codeRequestsPerIp: { points: 2, duration: 900 } },
  });

  test('the third is refused, whatever X-Forwarded-For says', async () => {
    const sendRequest = () => limitedServer.anonymous.post('/auth/code', { email: createEmail() });
    await Promise.all(createMany(2, () => sendRequest().expect(200)));

    const response = await sendRequest().set('X-Forwarded-For', '203.0.113.7');

    expect(response.status).toBe(429);
  });
});
