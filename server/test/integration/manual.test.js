import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createIntegrationFixture } from '../support/apiKeys.js';
import { createFieldItem } from '../support/items.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();
const manualUrl = new URL('../../../docs/integration-api.md', import.meta.url);

function extractBlocks(markdown, language) {
  const blocks = markdown.matchAll(/^```(\w+)\n(.*?)^```$/gms);
  return [...blocks].filter((block) => block[1] === language).map((block) => block[2]);
}

test('the manual’s commands print the output that it shows', async () => {
  const { owner, client, workspaceId, tableId, createRows } =
    await createIntegrationFixture(server);
  const readingField = createFieldItem(tableId, { name: 'Meter reading', type: 'number' });
  await owner.apply(workspaceId, [readingField]);
  // More than one page of rows that the commands must leave out.
  await createRows(...Array(150).fill({ Site: 'North depot', Status: 'Open' }));
  const manual = await readFile(manualUrl, 'utf8');
  const directory = await mkdtemp(path.join(tmpdir(), 'fieldstone-manual-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const script = extractBlocks(manual, 'sh').join('\n');

  const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], {
    cwd: directory,
    env: { PATH: process.env.PATH, FIELDSTONE_URL: server.url, FIELDSTONE_KEY: client.token },
  });

  expect(stdout).toBe(extractBlocks(manual, 'text').join(''));
});
