import path from 'node:path';

import { test as browserTest } from '../../browser/support/fixtures.js';
import { outputDirectory } from '../../browser/support/sharedConfig.js';

export { people } from '../../../server/dev/seed/people.js';
export { expect } from '../../browser/support/fixtures.js';

export const test = browserTest.extend({
  /** A signed-out device with the window size and colour scheme of the current project. */
  device: async ({ openDevice }, use) => use(await openDevice()),

  /** Saves `device` as e2e/output/screenshots/<feature>/<stateName>.<size>-<scheme>.png. */
  saveScreenshot: async ({ device: { page } }, use, { file, project }) => {
    const featureName = path.basename(file, '.screenshots.js');
    await use(async (stateName) => {
      const fileName = `${stateName}.${project.name}.png`;
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: path.join(outputDirectory, 'screenshots', featureName, fileName),
        animations: 'disabled',
      });
    });
  },
});
