import { Logger, run } from 'graphile-worker';
import { schedule, tasks } from './tasks.js';

const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/** Migrates the queue's own schema and starts working. Resolves to an object with `stop()`. */
export function startJobRunner(context) {
  const taskList = Object.fromEntries(
    Object.entries(tasks).map(([name, task]) => [
      name,
      (payload, helpers) => task(context, payload, helpers),
    ]),
  );
  return run({
    // The runner gets its own pool: it expects pg's default type parsers and holds a connection.
    connectionString: context.config.databaseUrl,
    maxPoolSize: 4,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[logLevels[level]](message)),
    taskList,
    crontab: schedule.join('\n'),
  });
}
