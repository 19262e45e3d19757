import { expect } from '@playwright/test';

import { test } from '../../dev/scripts/previewTest';

// The preview fixture fails the test on any request to another origin.
test('acceptance check 12: an assessment made offline is found after a restart', async ({
  preview,
  context,
}) => {
  await preview.launch();
  await context.setOffline(true);

  await preview.startFirstSession('Mia T', 100);
  await preview.tapSurface('left', 3);
  await preview.press('Finish');
  await preview.press('Save Assessment');
  await preview.press('Export Report');
  await preview.shareFile('Share PDF');
  // A device has the app's code installed. The preview has to load it again.
  await context.setOffline(false);
  await preview.launch();
  await context.setOffline(true);
  await preview.openTab('History');

  await expect(preview.getControl('button', /^Mia T.*97\.0%, Independent/)).toBeVisible();
});
