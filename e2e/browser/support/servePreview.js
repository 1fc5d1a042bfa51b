import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import path from 'node:path';

import sirv from 'sirv';

const previewDirectory = path.resolve(import.meta.dirname, '../../../dev');
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/**
 * Playwright's global setup: exports the preview once and serves it at PREVIEW_URL. When that
 * variable is already set, the run uses the preview that is served there.
 */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  execFileSync(process.execPath, [expoCliPath, 'export', '--platform', 'web'], {
    cwd: previewDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(path.join(previewDirectory, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;

  return () => {
    server.close();
    server.closeAllConnections();
  };
}
