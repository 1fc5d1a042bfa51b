import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

function startScript(script, { args = [], env } = {}) {
  const scriptPath = fileURLToPath(new URL(`../${script}`, import.meta.url));
  const child = spawn(process.execPath, [scriptPath, ...args], { env });
  onTestFinished(() => child.kill());
  return child;
}

async function runScript(script, options) {
  const child = startScript(script, options);
  const [stderr, [exitCode]] = await Promise.all([readText(child.stderr), once(child, 'exit')]);
  return { stderr, exitCode };
}

async function readFirstLine(child) {
  const [line] = await once(createInterface(child.stdout), 'line');
  return line;
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

describe('the production server', () => {
  test('names each invalid variable, but not its value', async () => {
    const { stderr, exitCode } = await runScript('src/main.js', {
      env: { SECRET_KEY: 'too-short' },
    });

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/DATABASE_URL.*PUBLIC_URL.*SECRET_KEY: must be 64 hexadecimal digits/);
    expect(stderr).not.toContain('too-short');
  });

  test('migrates an empty database, serves, and exits cleanly on SIGTERM', async () => {
    const { databaseUrl, drop } = await createTemporaryDatabase();
    onTestFinished(drop);
    const { smtpUrl, attachmentDirectory } = server.context.config;
    const port = await findFreePort();
    const child = startScript('src/main.js', {
      env: {
        DATABASE_URL: databaseUrl,
        PORT: port,
        PUBLIC_URL: 'https://fieldstone.example',
        SMTP_URL: smtpUrl,
        MAIL_FROM: 'no-reply@fieldstone.example',
        ATTACHMENT_DIRECTORY: attachmentDirectory,
        SECRET_KEY: 'ab'.repeat(32),
      },
    });
    await readFirstLine(child);

    const health = await (await fetch(`http://127.0.0.1:${port}/health`)).json();
    child.kill('SIGTERM');

    expect(health).toEqual({ status: 'ok', service: 'fieldstone' });
    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});

describe('organization:create', () => {
  const createOrganization = (domain, adminEmail) =>
    runScript('src/commands/createOrganization.js', {
      args: ['--name', 'Harbor', '--domain', domain, '--admin-email', adminEmail],
      env: { DATABASE_URL: server.databaseUrl },
    });

  test('refuses a domain that another organization has', async () => {
    expect(await createOrganization('acme.example', 'it@acme.example')).toEqual({
      exitCode: 1,
      stderr: 'domain "acme.example" belongs to another organization\n',
    });
  });

  test('refuses an admin from another organization', async () => {
    expect((await createOrganization('quay.example', 'admin@acme.example')).exitCode).toBe(1);
  });

  test('creates an admin who can sign in', async () => {
    await createOrganization('Harbor.example', 'IT@harbor.example');

    const { user } = await server.signIn('it@harbor.example');

    expect(user).toMatchObject({ isAdmin: true, organization: { name: 'Harbor' } });
  });
});

test('sync:reset-epoch changes the epoch that devices see', async () => {
  const client = await server.createClient();
  const { syncEpoch } = (await client.get('/workspaces')).body;

  await runScript('src/commands/resetSyncEpoch.js', { env: { DATABASE_URL: server.databaseUrl } });

  expect((await client.get('/workspaces')).body.syncEpoch).not.toBe(syncEpoch);
});

test('the dev server names DATABASE_URL in one line when PostgreSQL is unreachable', async () => {
  const env = { DATABASE_URL: `postgres://postgres@127.0.0.1:${await findFreePort()}/fieldstone` };

  const { stderr, exitCode } = await runScript('dev/main.js', { env });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^[^\n]*DATABASE_URL[^\n]*\n$/);
});

test('the temporary server drops its database when stdin closes', async () => {
  const child = startScript('dev/temporaryMain.js', { env: { DATABASE_URL: server.databaseUrl } });
  const name = new URL(JSON.parse(await readFirstLine(child)).databaseUrl).pathname.slice(1);

  child.stdin.end();
  await once(child, 'exit');

  const statement = 'SELECT datname FROM pg_database WHERE datname = $1';
  expect(await server.database.queryRows(statement, [name])).toEqual([]);
});
