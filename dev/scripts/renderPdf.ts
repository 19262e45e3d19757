import type { BrowserContext } from '@playwright/test';

/** Prints report HTML with the page size and margins that the app passes to iOS. */
export async function renderPdf(
  context: BrowserContext,
  html: string,
  path?: string,
): Promise<Buffer> {
  const page = await context.newPage();
  await page.setContent(html);
  const margin = { top: '0.5in', right: '0.5in', bottom: '0.5in', left: '0.5in' };
  const pdf = await page.pdf({ path, format: 'Letter', margin });
  await page.close();
  return pdf;
}
