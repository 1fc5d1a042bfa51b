// `npm run dev`: starts the development server, the browser preview and Metro for a phone.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { findLanAddress } from '../../server/dev/findLanAddress.js';

const rootDirectory = path.resolve(import.meta.dirname, '../..');
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const ports = {
  PORT: process.env.PORT ?? '4000',
  METRO_PORT: process.env.METRO_PORT ?? '8081',
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? '8082',
};
const children = new Set();
let isStopping = false;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function isPortAvailable(port) {
  return new Promise((resolve) => {
    const server = createServer().on('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

function stopChildren(exitCode) {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  for (const child of children) child.kill('SIGTERM');
}

/** Runs a Node script. When it exits, the other children are stopped. */
function startChild(scriptArguments, { directory = '.', environment, stdio }) {
  const child = spawn(process.execPath, scriptArguments, {
    cwd: path.join(rootDirectory, directory),
    env: { ...process.env, ...environment },
    stdio,
  });
  children.add(child);
  child.on('exit', (exitCode) => {
    children.delete(child);
    stopChildren(exitCode ?? 0);
  });
}

/** Resolves to true when `url` answers, or to false when a child exits first. */
async function waitUntilServing(url) {
  while (!isStopping) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return !isStopping;
    await delay(200);
  }
  return false;
}

async function checkPrerequisites() {
  if (!existsSync(path.join(rootDirectory, 'server/node_modules'))) {
    exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortAvailable(port))) {
      exitWithMessage(`Port ${port} is in use. Stop the process that uses it, or set ${name}.`);
    }
  }
}

async function startDevelopment() {
  const localApiUrl = `http://127.0.0.1:${ports.PORT}`;
  const lanApiUrl = process.env.PUBLIC_URL ?? `http://${findLanAddress()}:${ports.PORT}`;
  const previewUrl = `http://localhost:${ports.PREVIEW_PORT}`;

  // The server prints the inbox address and the test logins, or why PostgreSQL is unreachable.
  // This is its `dev` script, run without npm, whose shell would not forward SIGTERM.
  startChild(['dev/main.js'], {
    directory: 'server',
    environment: { PORT: ports.PORT, PUBLIC_URL: lanApiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  if (!(await waitUntilServing(`${localApiUrl}/health`))) return;

  startChild([expoCliPath, 'start', '--port', ports.PREVIEW_PORT], {
    directory: 'dev',
    environment: { EXPO_PUBLIC_API_URL: localApiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (!(await waitUntilServing(`${previewUrl}/status`))) return;

  console.log(`
Browser preview   ${previewUrl}
Metro             http://${findLanAddress()}:${ports.METRO_PORT} (open it in a development build)
Press Ctrl-C to stop.
`);
  // This child owns the terminal, so that Expo's QR code and keyboard commands work.
  startChild([expoCliPath, 'start', '--dev-client', '--port', ports.METRO_PORT], {
    environment: { EXPO_PUBLIC_API_URL: lanApiUrl },
    stdio: 'inherit',
  });
}

await checkPrerequisites();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopChildren(0));
await startDevelopment();
