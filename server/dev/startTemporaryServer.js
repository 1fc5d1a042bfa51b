import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createServer } from '../src/createServer.js';
import { createLogger } from '../src/logger.js';
import { getRedirectUri } from '../src/sso/providerClient.js';
import { createTemporaryDatabase } from './databases.js';
import { createDevDependencies, raisedRateLimits } from './devDependencies.js';
import { startIdentityProvider } from './identityProvider/startIdentityProvider.js';
import { testLogins } from './seed/people.js';
import { seedDemoData } from './seed/seedDemoData.js';
import { seedSingleSignOn } from './seed/seedSingleSignOn.js';
import { startMailSink } from './startMailSink.js';

/**
 * Starts the real server on a temporary database and free loopback ports, with a mail sink.
 *
 * @param {object} [options] Any other option replaces that dependency of createServer.
 * @param {boolean} [options.seed] Adds the demo organization and its identity provider.
 * @param {'restricted' | 'open'} [options.signUpPolicy]
 * @param {object} [options.rateLimits] Replaces single limits. The others are raised.
 * @returns `{url, inboxUrl, databaseUrl, context, stop}`. `stop` drops the database.
 */
export async function startTemporaryServer(options = {}) {
  const { seed = false, signUpPolicy = 'restricted', rateLimits, ...dependencies } = options;
  const cleanupSteps = [];
  async function stop() {
    while (cleanupSteps.length > 0) await cleanupSteps.pop()();
  }

  try {
    const { databaseUrl, drop } = await createTemporaryDatabase();
    cleanupSteps.push(drop);
    const attachmentDirectory = await mkdtemp(path.join(tmpdir(), 'fieldstone-attachments-'));
    cleanupSteps.push(() => rm(attachmentDirectory, { recursive: true, force: true }));
    const mailSink = await startMailSink({ testLogins: seed ? testLogins : [] });
    cleanupSteps.push(mailSink.stop);

    // The server listens first because its port is part of PUBLIC_URL.
    const httpServer = http.createServer().listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    cleanupSteps.push(() => httpServer.close());
    const url = `http://127.0.0.1:${httpServer.address().port}`;

    const { context, close } = await createServer({
      ...createDevDependencies({
        DATABASE_URL: databaseUrl,
        PUBLIC_URL: url,
        SMTP_URL: mailSink.smtpUrl,
        ATTACHMENT_DIRECTORY: attachmentDirectory,
        SIGN_UP_POLICY: signUpPolicy,
        PRIVATE_ADDRESS_ALLOW_LIST: '127.0.0.1',
      }),
      logger: createLogger('error', process.stderr),
      httpServer,
      rateLimits: { ...raisedRateLimits, ...rateLimits },
      ...dependencies,
    });
    cleanupSteps.push(close);

    if (seed) {
      const provider = await startIdentityProvider({ redirectUri: getRedirectUri(context.config) });
      cleanupSteps.push(provider.stop);
      await seedDemoData(context);
      await seedSingleSignOn(context, provider);
    }
    return { url, inboxUrl: mailSink.inboxUrl, databaseUrl, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
