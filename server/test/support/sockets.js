import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { createServer } from '../../src/createServer.js';
import { TestClient } from './TestClient.js';
import { waitUntil } from './testServer.js';

/** Removes and returns the events that a connection has received, once a marker sent after them arrives. */
export async function drainEvents(server, client, { events }) {
  server.context.realtime.emitToUsers({ userIds: [client.user.id], event: 'marker', payload: {} });
  await waitUntil(() => events.some(([name]) => name === 'marker'));
  return events.splice(0).filter(([name]) => name !== 'marker');
}

/** Resolves to the payload of the first event named `eventName`. */
export async function waitForEvent({ events }, eventName) {
  const [, payload] = await waitUntil(() => events.find(([name]) => name === eventName));
  return payload;
}

export async function connectToSecondInstance(server, { token }) {
  const { config, logger, mailer } = server.context;
  const instance = await createServer({ config, logger, mailer });
  onTestFinished(instance.close);
  await once(instance.httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${instance.httpServer.address().port}`;
  return new TestClient({ url, token }).connectSocket();
}
