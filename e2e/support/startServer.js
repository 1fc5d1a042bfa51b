import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Starts the real server in a child process, on a temporary database and free loopback ports.
 * The working directory must be the repository root, as it is under the npm scripts.
 *
 * @param {object} [options]
 * @param {boolean} [options.seed] Adds the demo organization.
 * @param {boolean} [options.openSignUp] Lets any address sign in and create workspaces.
 * @param {boolean} [options.validateResponses] Checks every response against openapi.yaml.
 * @returns {Promise<{ url: string, inboxUrl: string, databaseUrl: string, processId: number,
 *   stop: Function }>}
 */
export async function startServer({
  seed = false,
  openSignUp = true,
  validateResponses = true,
} = {}) {
  const flags = [
    validateResponses && '--validate-responses',
    seed && '--seed',
    openSignUp && '--open-sign-up',
  ];
  const child = spawn(process.execPath, ['server/dev/temporaryMain.js', ...flags.filter(Boolean)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const [readyLine] = await Promise.race([
    once(createInterface({ input: child.stdout }), 'line'),
    exit.then(([exitCode]) => {
      throw new Error(`The server exited with code ${exitCode} before it was ready`);
    }),
  ]);

  return {
    ...JSON.parse(readyLine),
    processId: child.pid,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
