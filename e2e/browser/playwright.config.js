import { defineConfig } from '@playwright/test';

import { sharedConfig } from './support/sharedConfig.js';

export default defineConfig({ ...sharedConfig, testMatch: '*.spec.js', fullyParallel: true });
