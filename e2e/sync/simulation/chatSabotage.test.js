// Each test breaks one property of messages from outside the product, to show that its check can fail.
import { startServer } from '../../support/startServer.js';
import { queryDatabase } from '../support/serverDatabase.js';
import { runSimulation } from './runSimulation.js';

// The messages are written offline, so they leave in one batch.
const steps = ['goOffline', ...Array(12).fill('sendMessage')].map((name) => [0, name]);

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function listFailedChecks(sabotage) {
  const { violations } = await runSimulation(server, { seed: 'sabotage', steps, sabotage });
  return Object.keys(violations);
}

/** Sends the server `changeItems(items)` in place of the device's batch, which is told `ok`. */
function replaceBatchItems(changeItems) {
  return ({ participants: [{ device }] }) => {
    // Without its socket, the device has to push.
    device.runtime.getSession().socket.connect = () => {};
    device.runtime.getSession().socket.disconnect();
    device.intercept('/sync/push', async (request, forward) => {
      const { items } = request.body;
      await forward({ ...request, body: { ...request.body, items: changeItems(items) } });
      return { status: 200, body: { results: items.map(() => ({ status: 'ok' })) } };
    });
  };
}

test('a message that is acknowledged but not stored is reported', async () => {
  const failedChecks = await listFailedChecks(replaceBatchItems((items) => items.slice(0, -1)));

  expect(failedChecks).toContain('messagesAreKept');
});

test('messages that are stored in another order are reported', async () => {
  const failedChecks = await listFailedChecks(replaceBatchItems((items) => [...items].reverse()));

  expect(failedChecks).toContain('messagesKeepTheirOrder');
});

test('a mention without a notification is reported', async () => {
  let failedChecks;
  try {
    failedChecks = await listFailedChecks(() =>
      queryDatabase(
        server,
        `CREATE FUNCTION skip_row() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RETURN NULL; END';
         CREATE TRIGGER skip_row BEFORE INSERT ON notifications
           FOR EACH ROW EXECUTE FUNCTION skip_row()`,
      ),
    );
  } finally {
    await queryDatabase(server, 'DROP FUNCTION IF EXISTS skip_row CASCADE');
  }

  expect(failedChecks).toContain('mentionsNotifyOnce');
});
