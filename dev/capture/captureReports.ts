import path from 'node:path';

import type { PreviewPage } from '../scripts/previewPage';
import { test } from '../scripts/previewTest';
import { renderPdf } from '../scripts/renderPdf';
import { openStudent } from './scenarioSteps';

async function savePdf(preview: PreviewPage, name: string): Promise<void> {
  const { text } = await preview.shareFile('Share PDF');
  await renderPdf(
    preview.page.context(),
    text,
    path.join(__dirname, `../screenshots/reports/${name}.pdf`),
  );
}

const STUDENT_NAMES = {
  '60-records': 'Owen Hart',
  '1-record': '<img',
  'longest-text': 'Alexandria',
};

for (const [name, studentName] of Object.entries(STUDENT_NAMES)) {
  test(`student report: ${name}`, async ({ preview }) => {
    await preview.launch('data=edgeCases');
    await openStudent(preview, studentName);
    await preview.choose('All Time');
    await preview.press('Export Report');
    await savePdf(preview, name);
  });
}

test('record report', async ({ preview }) => {
  await preview.launch('data=sample');
  await preview.press(/^Mia Tran/);
  await preview.press('Share Report');
  await savePdf(preview, 'record');
});

test('class reports', async ({ preview }) => {
  await preview.launch('data=sample');
  await preview.openTab('Students');
  await preview.press('Class reports');
  await savePdf(preview, 'class-summary');
  await preview.choose('Conference pack');
  await preview.getControl('switch', 'Include notes').waitFor();
  await savePdf(preview, 'batch');
});
