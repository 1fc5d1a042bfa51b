import pino from 'pino';

export function createLogger(level, destination) {
  // PostgreSQL errors quote user data in `detail` and `where`, and pg attaches its client to some.
  const redact = { paths: ['err.detail', 'err.where', 'err.client', 'err.body'], remove: true };
  return pino({ level, redact }, destination);
}
