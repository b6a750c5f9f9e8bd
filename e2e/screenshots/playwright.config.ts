import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config';

export default defineConfig(testConfig, {
  testMatch: '*.screenshots.ts',
  outputDir: '../test-results',
  globalSetup: '../support/global-setup.ts',
  timeout: 600_000,
});
