import { resolveTxt } from 'node:dns/promises';
import { once } from 'node:events';
import { readConfig } from './config.js';
import { createServer } from './createServer.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/createMailer.js';
import { stopOnSignal } from './stopOnSignal.js';

try {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await createServer({ config, logger, mailer: createMailer(config), resolveTxt });
  await once(server.httpServer.listen(config.port), 'listening');
  stopOnSignal(server.close);
  logger.info({ port: config.port }, 'Server is ready');
} catch (error) {
  console.error(`The server did not start. ${error.message || error.code}`);
  process.exit(1);
}
