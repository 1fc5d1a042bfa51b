import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createServer } from '../src/createServer.js';
import { createLogger } from '../src/logger.js';
import { getRedirectUri } from '../src/sso/providerClient.js';
import { stopOnSignal } from '../src/stopOnSignal.js';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases.js';
import { createDevDependencies, raisedRateLimits } from './devDependencies.js';
import { findLanAddress } from './findLanAddress.js';
import { startIdentityProvider } from './identityProvider/startIdentityProvider.js';
import { testLogins } from './seed/people.js';
import { seedDemoData } from './seed/seedDemoData.js';
import { seedSingleSignOn } from './seed/seedSingleSignOn.js';
import { startMailSink } from './startMailSink.js';

function printMail({ to, code, subject }) {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
}

function printAddresses({ config, inboxUrl, issuer }) {
  const loginLines = testLogins.map(
    ({ email, description }) => `  ${email.padEnd(34)}${description}`,
  );
  const lines = [
    'Fieldstone server is ready',
    `  API         http://localhost:${config.port}`,
    `  On a phone  ${config.publicUrl}`,
    `  Mail inbox  ${inboxUrl}`,
    `  SSO issuer  ${issuer}`,
    '',
    'Test logins (the code appears here and in the mail inbox)',
    ...loginLines,
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function startDevServer() {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const port = process.env.PORT || '4000';
  const inboxPort = Number(process.env.INBOX_PORT || 4001);
  const mailSink = await startMailSink({ inboxPort, testLogins, onMessage: printMail });
  const issuerHost = process.env.ISSUER_HOST || 'localhost';
  const dependencies = createDevDependencies({
    PRIVATE_ADDRESS_ALLOW_LIST: issuerHost,
    PUBLIC_URL: `http://${findLanAddress()}:${port}`,
    SMTP_URL: mailSink.smtpUrl,
    ATTACHMENT_DIRECTORY: fileURLToPath(new URL('../.data/attachments', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: port,
  });

  const { config } = dependencies;
  const identityProvider = await startIdentityProvider({
    host: issuerHost,
    port: Number(process.env.ISSUER_PORT || inboxPort + 1),
    redirectUri: getRedirectUri(config),
  });

  const logger = createLogger(config.logLevel);
  const server = await createServer({ ...dependencies, logger, rateLimits: raisedRateLimits });
  await seedDemoData(server.context);
  await seedSingleSignOn(server.context, identityProvider);
  await once(server.httpServer.listen(config.port), 'listening');

  stopOnSignal(async () => {
    await server.close();
    await mailSink.stop();
    await identityProvider.stop();
  });
  printAddresses({ config, inboxUrl: mailSink.inboxUrl, issuer: identityProvider.issuer });
}

try {
  await startDevServer();
} catch (error) {
  const isPortInUse = error.code === 'EADDRINUSE';
  console.error(
    isPortInUse
      ? `Port ${error.port} is in use. Set PORT, INBOX_PORT or ISSUER_PORT.`
      : error.message,
  );
  process.exit(1);
}
