import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from '../dev/scripts/chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: BROWSER_OPTIONS,
});
