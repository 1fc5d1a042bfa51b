import { beforeEach, expect, test } from 'vitest';
import { defaultRateLimits } from '../src/http/rateLimits.js';
import { createLogger } from '../src/logger.js';
import { createWorkspaceFixture } from './support/fixtures.js';
import { createEmail, useTestServer, waitUntil } from './support/testServer.js';

const mailer = {
  isAvailable: false,
  recipients: [],
  async verifyConnection() {
    if (!mailer.isAvailable) throw new Error('connect ECONNREFUSED');
  },
  async sendMail({ to }) {
    await mailer.verifyConnection();
    mailer.recipients.push(to);
  },
};

const server = useTestServer({
  mailer,
  rateLimits: defaultRateLimits,
  logger: createLogger('silent'),
});

beforeEach(() => {
  mailer.isAvailable = false;
});

test.each(['acme.example', 'other.example'])('a code request from %s gets 503', async (domain) => {
  const response = await server.anonymous.post('/auth/code', { email: createEmail(domain) });

  expect([response.status, response.body.error.code]).toEqual([503, 'mail_unavailable']);
});

test('failed code requests do not use up the limit of the address', async () => {
  const email = createEmail();
  for (let index = 0; index < 5; index += 1) {
    await server.anonymous.post('/auth/code', { email }).expect(503);
  }
  mailer.isAvailable = true;

  expect((await server.anonymous.post('/auth/code', { email })).status).toBe(200);
});

test('an invitation is mailed when the SMTP server returns', async () => {
  const { owner, membersPath } = await createWorkspaceFixture(server);
  const email = createEmail();
  await owner.post(membersPath, { email, role: 'editor' }).expect(201);
  await waitUntil(() =>
    server.database.queryRow('SELECT id FROM graphile_worker.jobs WHERE last_error IS NOT NULL'),
  );

  mailer.isAvailable = true;

  await expect.poll(() => mailer.recipients).toContain(email);
});
