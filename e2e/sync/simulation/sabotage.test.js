// Each test breaks one guarantee from outside the product, to show that its check can fail.
import { randomUUID } from 'node:crypto';

import { startServer } from '../../support/startServer.js';
import { queryDatabase } from '../support/serverDatabase.js';
import { runSimulation } from './runSimulation.js';

const actionNames = ['createRow', ...Array(12).fill('updateRow'), 'saveMalformedItem'];
const steps = actionNames.map((name) => [0, name]);

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function listFailedChecks(sabotage) {
  const { violations } = await runSimulation(server, { seed: 'sabotage', steps, sabotage });
  return Object.keys(violations);
}

function answerEveryItem({ body }, result) {
  return { status: 200, body: { results: body.items.map(() => result) } };
}

test('the steps pass every check without sabotage', async () => {
  expect(await listFailedChecks()).toEqual([]);
});

test('guarantee 1 fails when a batch is acknowledged but not applied', async () => {
  const failedChecks = await listFailedChecks(({ participants }) =>
    participants[0].device.interceptOnce('/sync/push', (request) =>
      answerEveryItem(request, { status: 'ok' }),
    ),
  );

  expect(failedChecks).toContain('savedChangesAreKept');
});

test('guarantee 2 fails when one malformed item fails its whole batch', async () => {
  const failure = { status: 'failed', code: 'invalid_item', reason: 'The batch is invalid' };
  const failedChecks = await listFailedChecks(({ participants: [{ device, ledger }] }) =>
    device.intercept('/sync/push', (request, forward) =>
      ledger.malformedItems.length > 0 ? answerEveryItem(request, failure) : forward(request),
    ),
  );

  expect(failedChecks).toContain('rejectionsAreIsolated');
});

test('guarantee 3 fails when a repeated batch is not recognized', async () => {
  const failedChecks = await listFailedChecks(({ participants }) =>
    participants[0].device.intercept('/sync/push', async (request, forward) => {
      const response = await forward(request);
      await forward({ ...request, body: { ...request.body, batchId: randomUUID() } });
      return response;
    }),
  );

  expect(failedChecks).toContain('retriesAreHarmless');
});

test('guarantee 4 fails when incremental pulls omit rows', async () => {
  const failedChecks = await listFailedChecks(({ participants }) =>
    participants[1].device.intercept('/sync/pull', async (request, forward) => {
      const { status, body } = await forward(request);
      return { status, body: { ...body, rows: [] } };
    }),
  );

  expect(failedChecks).toContain('pullsMissNothing');
});

test('guarantee 5 fails when a device pulls new rows but does not show them', async () => {
  const failedChecks = await listFailedChecks(({ participants }) =>
    participants[1].device.runtime
      .getSession()
      .database.write((transaction) =>
        transaction.run(
          'CREATE TRIGGER skip_rows BEFORE INSERT ON row_index BEGIN SELECT RAISE(IGNORE); END',
        ),
      ),
  );

  expect(failedChecks).toContain('devicesConverge');
});

test('guarantee 6 fails when the server keeps no history', async () => {
  let failedChecks;
  try {
    failedChecks = await listFailedChecks(() =>
      queryDatabase(
        server,
        'CREATE RULE skip_history AS ON INSERT TO value_history DO INSTEAD NOTHING',
      ),
    );
  } finally {
    await queryDatabase(server, 'DROP RULE IF EXISTS skip_history ON value_history');
  }

  expect(failedChecks).toEqual(['overwrittenValuesAreRecoverable']);
});
