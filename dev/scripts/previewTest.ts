import { test as baseTest, expect } from '@playwright/test';

import { DEVICES, PreviewPage, type Device } from './previewPage';
import { startPreviewServer } from './previewServer';

/** The generated data and the norms depend on the date. The clock runs on from this time. */
const START_TIME = '2027-01-12T09:41:00-06:00';

export interface PreviewOptions {
  device: Device;
  fontScale: number;
}

/** Provides `preview`, and fails a test on a page error or a request to another origin. */
export const test = baseTest.extend<PreviewOptions & { preview: PreviewPage }, { origin: string }>({
  device: [DEVICES.iphone, { option: true }],
  fontScale: [1, { option: true }],
  origin: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],
  preview: async ({ page, context, origin, device, fontScale }, provide) => {
    await page.clock.install({ time: START_TIME });
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Page error: ${error.stack}`));
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith('data:') && new URL(url).origin !== origin)
        problems.push(`Request to ${url}`);
    });
    await provide(await PreviewPage.create(page, origin, device, `fontScale=${fontScale}`));
    expect(problems).toEqual([]);
  },
});
