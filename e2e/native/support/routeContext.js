import { readdirSync } from 'node:fs';
import path from 'node:path';

const appDirectory = path.resolve('app');

/** Replaces src/routeContext.js, because `require.context` exists only in Metro. */
export const routeContext = Object.assign((key) => require(path.join(appDirectory, key)), {
  keys: () =>
    readdirSync(appDirectory, { recursive: true })
      .filter((filePath) => filePath.endsWith('.js'))
      .map((filePath) => `./${filePath.split(path.sep).join('/')}`),
});
