import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from '../scripts/chromium';
import { DEVICES } from '../scripts/previewPage';
import type { PreviewOptions } from '../scripts/previewTest';

export default defineConfig<PreviewOptions>({
  testMatch: 'captureScreenshots.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 4,
  timeout: 240_000,
  reporter: 'dot',
  use: { ...BROWSER_OPTIONS, deviceScaleFactor: 2 },
  projects: [
    { name: 'iphone-light', use: { device: DEVICES.iphone } },
    { name: 'iphone-dark', use: { device: DEVICES.iphone, colorScheme: 'dark' } },
    { name: 'ipad-light', use: { device: DEVICES.ipad, deviceScaleFactor: 1 } },
    { name: 'ipad-dark', use: { device: DEVICES.ipad, deviceScaleFactor: 1, colorScheme: 'dark' } },
    { name: 'small-iphone', use: { device: DEVICES.smallIphone } },
    { name: 'ipad-portrait', use: { device: DEVICES.ipadPortrait, deviceScaleFactor: 1 } },
    { name: 'split-view', use: { device: DEVICES.splitView } },
    { name: 'large-text', use: { device: DEVICES.iphone, fontScale: 2 } },
    { name: 'reports', testMatch: 'captureReports.ts' },
  ],
});
