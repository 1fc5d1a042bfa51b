// Usage: node dev/temporaryMain.js [--seed] [--open-sign-up] [--validate-responses]
// Prints one JSON line, {url, inboxUrl, databaseUrl}, when ready. Stops and drops its database on
// SIGTERM, on SIGINT, or when stdin closes, so it never outlives the process that spawned it.
import { parseArgs } from 'node:util';
import { stopOnSignal } from '../src/stopOnSignal.js';
import { startTemporaryServer } from './startTemporaryServer.js';

const flag = { type: 'boolean', default: false };
const { values } = parseArgs({
  options: { seed: flag, 'open-sign-up': flag, 'validate-responses': flag },
});

const startup = startTemporaryServer({
  seed: values.seed,
  signUpPolicy: values['open-sign-up'] ? 'open' : 'restricted',
  validateResponses: values['validate-responses'],
}).catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const stopAndExit = stopOnSignal(async () => (await startup).stop());
process.stdin.on('end', stopAndExit).resume();
// Writing fails when the parent has already exited.
process.stdout.on('error', stopAndExit);

const { url, inboxUrl, databaseUrl } = await startup;
console.log(JSON.stringify({ url, inboxUrl, databaseUrl }));
