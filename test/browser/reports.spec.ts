import { expect } from '@playwright/test';

import { test } from '../../dev/scripts/previewTest';
import { renderPdf } from '../../dev/scripts/renderPdf';

test('the batch report prints one page for each of 26 students', async ({ preview, context }) => {
  await preview.launch('data=sample');
  await preview.openTab('Students');
  await preview.press('Class reports');
  await preview.choose('Conference pack');
  await preview.getControl('switch', 'Include notes').waitFor();

  const pdf = await renderPdf(context, (await preview.shareFile('Share PDF')).text);

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(26);
});
