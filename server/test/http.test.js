import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { tasks } from '../src/jobs/tasks.js';
import { createLogger } from '../src/logger.js';
import { createWorkspaceFixture } from './support/fixtures.js';
import { createRowItem } from './support/items.js';
import { createEmail, startTestServer, useTestServer, waitUntil } from './support/testServer.js';
import { holdTransaction, waitUntilBlocked } from './support/transactions.js';

const logLines = [];
const server = useTestServer({
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
});

test('an unknown path gets an error from the catalogue', async () => {
  const { status, body } = await server.anonymous.get('/nothing');

  expect([status, body.error.code]).toEqual([404, 'not_found']);
});

test.each([
  ['broken JSON', { 'Content-Type': 'application/json' }, 400],
  ['broken gzip', { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' }, 400],
  ['another media type', { 'Content-Type': 'text/plain' }, 415],
])('a body with %s is refused', async (description, headers, expectedStatus) => {
  const response = await server.anonymous.post('/auth/code').set(headers).send('{"email":');

  expect(response.status).toBe(expectedStatus);
});

test('another origin may send a token and a compressed body', async () => {
  const { headers } = await server.anonymous.request('options', '/sync/push').set({
    Origin: 'http://localhost:8090',
    'Access-Control-Request-Method': 'POST',
    'Access-Control-Request-Headers': 'authorization,content-encoding',
  });

  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization,content-encoding',
  });
});

test('the log holds no token or address', async () => {
  const { token, user } = await server.signIn(createEmail());

  await server.anonymous.get('/join').query({ email: user.email }).auth(token, { type: 'bearer' });

  await waitUntil(() => logLines.some((line) => line.includes('/join')));
  expect(logLines.join('')).not.toContain(token);
  expect(logLines.join('')).not.toContain(user.email.split('@')[0]);
});

test('the clean-up job deletes batch results after 90 days', async () => {
  const { owner, workspaceId } = await createWorkspaceFixture(server);
  const batchIdsByAge = { 89: randomUUID(), 91: randomUUID() };
  for (const [days, batchId] of Object.entries(batchIdsByAge)) {
    await owner.push(workspaceId, [], batchId);
    await server.database.query(
      'UPDATE sync_batches SET created_at = now() - make_interval(days => $2) WHERE batch_id = $1',
      [batchId, days],
    );
  }

  await tasks.deleteExpiredRecords(server.context);

  const remaining = await server.database.queryRows(
    'SELECT batch_id AS id FROM sync_batches WHERE batch_id = ANY($1)',
    [Object.values(batchIdsByAge)],
  );
  expect(remaining).toEqual([{ id: batchIdsByAge[89] }]);
});

test('shutdown lets a running push finish', async () => {
  const stoppingServer = await startTestServer();
  const { owner, workspaceId, tableId } = await createWorkspaceFixture(stoppingServer);
  const commit = await holdTransaction(stoppingServer, (transaction) =>
    transaction.query('SELECT FROM workspaces FOR UPDATE'),
  );
  const codes = owner.pushForCodes(workspaceId, [createRowItem(tableId)]);
  await waitUntilBlocked(stoppingServer, 1);

  const stopped = stoppingServer.stop();
  await waitUntil(() => !stoppingServer.context.realtime.io.httpServer.listening);
  await commit();
  await stopped;

  expect(await codes).toEqual(['ok']);
});
