import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, beforeAll, vi } from 'vitest';
import { startTemporaryServer } from '../../dev/startTemporaryServer.js';
import { createSession } from '../../src/auth/sessions.js';
import { createOrganization } from '../../src/organizations/service.js';
import { registerUser } from '../../src/users/service.js';
import { TestClient } from './TestClient.js';

export const ORGANIZATION_DOMAIN = 'acme.example';

export function createEmail(domain = ORGANIZATION_DOMAIN) {
  return `user-${randomUUID()}@${domain}`;
}

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 20_000, interval: 20 });
}

/** Starts a server with one organization. It validates its responses against openapi.yaml. */
export async function startTestServer(options) {
  const server = await startTemporaryServer({ validateResponses: true, ...options });
  const { context, url, inboxUrl } = server;
  const { database } = context;
  await createOrganization(database, {
    name: 'Acme',
    domain: ORGANIZATION_DOMAIN,
    adminEmail: `admin@${ORGANIZATION_DOMAIN}`,
  });
  const anonymous = new TestClient({ url });

  async function listMail(email) {
    return (await supertest(inboxUrl).get('/messages').query({ to: email })).body.messages;
  }

  async function requestCode(email) {
    await anonymous.post('/auth/code', { email }).expect(200);
    return (await listMail(email)).find((message) => message.code).code;
  }

  /** Signs in through the API and the mailed code. */
  async function signIn(email) {
    const code = await requestCode(email);
    const { body } = await anonymous.post('/auth/verify', { email, code }).expect(200);
    return new TestClient({ url, ...body });
  }

  /** Returns a client with a new session, without the mail. Creates the account if needed. */
  function createClient(email = createEmail()) {
    return database.runTransaction(async (transaction) => {
      const user = await registerUser(context, transaction, email);
      const token = await createSession(transaction, { userId: user.id });
      return new TestClient({ url, token, user });
    });
  }

  return { ...server, database, anonymous, listMail, requestCode, signIn, createClient };
}

/** Returns an object that is the started server within the tests of the enclosing suite. */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop?.());
  return server;
}
