import { defineConfig } from '@playwright/test';

import { sharedConfig } from '../browser/support/sharedConfig.js';
import { windowSizes } from '../support/windowSizes.js';

export default defineConfig({
  ...sharedConfig,
  testMatch: '*.screenshots.js',
  projects: Object.keys(windowSizes).flatMap((size) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${size}-${colorScheme}`,
      use: {
        serverOptions: { seed: true, openSignUp: false },
        deviceOptions: { size, colorScheme, reducedMotion: 'reduce' },
      },
    })),
  ),
});
