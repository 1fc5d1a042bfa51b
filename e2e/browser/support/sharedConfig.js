import path from 'node:path';

import { launchOptions } from './launchOptions.js';

export const outputDirectory = path.resolve(import.meta.dirname, '../../output');

/** The Playwright settings of both the browser tests and the screenshot run. */
export const sharedConfig = {
  globalSetup: path.join(import.meta.dirname, 'servePreview.js'),
  // Playwright empties this directory at the start of a run.
  outputDir: path.join(outputDirectory, 'results'),
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
};
