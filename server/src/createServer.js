import http from 'node:http';
import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrate.js';
import { createApp } from './http/createApp.js';
import { createRateLimiters, defaultRateLimits } from './http/rateLimits.js';
import { startJobRunner } from './jobs/startJobRunner.js';
import { createFilteredFetch } from './network/createFilteredFetch.js';
import { createRealtime } from './realtime/createRealtime.js';
import { sendReturnPage as sendDeepLinkPage } from './sso/returnPage.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// Node's default of 5 minutes is too short for a 25 MB upload on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** Lets running requests finish, for at most SHUTDOWN_TIMEOUT_MS. */
async function drainConnections({ httpServer, realtime }) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await realtime.close();
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/**
 * Migrates the database and attaches the API, Socket.IO and the job runner to `httpServer`.
 * The caller makes `httpServer` listen. `context` is what routes, services and jobs receive.
 */
export async function createServer({
  config,
  logger,
  mailer,
  resolveTxt,
  sendReturnPage = sendDeepLinkPage,
  httpServer = http.createServer(),
  rateLimits = defaultRateLimits,
  validateResponses = false,
}) {
  const { databaseUrl } = config;
  await migrateDatabase({ databaseUrl, logger });
  const database = createDatabase({ databaseUrl, logger });
  const rateLimiters = createRateLimiters(database, rateLimits);
  const filteredFetch = createFilteredFetch(config.privateAddressAllowList);
  const context = {
    config,
    logger,
    mailer,
    database,
    rateLimiters,
    filteredFetch,
    resolveTxt,
    sendReturnPage,
  };

  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
  // Socket.IO wraps the request listeners that exist when it attaches, so the app comes first.
  httpServer.on('request', createApp(context, { validateResponses }));
  context.realtime = createRealtime(context, httpServer);
  const jobRunner = await startJobRunner(context);

  async function close() {
    await drainConnections({ httpServer, realtime: context.realtime });
    await jobRunner.stop();
    await database.close();
  }

  return { httpServer, context, close };
}
