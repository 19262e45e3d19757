import type { PreviewPage } from '../scripts/previewPage';

/** Drives the preview through some states, and calls `visitState` in each. */
export type Scenario = (
  preview: PreviewPage,
  visitState: (stateName: string) => Promise<void>,
) => Promise<void>;

/** Scrolls the view at the right edge of the window, which on iPad is the detail pane. */
export async function scrollDown({ page }: PreviewPage, distance: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width * 0.7, height * 0.6);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(300);
}

/** Scrolls until the virtualized list has rendered its last row. */
export async function scrollToEnd(preview: PreviewPage): Promise<void> {
  for (let step = 0; step < 3; step += 1) await scrollDown(preview, 5000);
}

export async function openStudent(preview: PreviewPage, name: string): Promise<void> {
  await preview.openTab('Students');
  await preview.fill('Search students', name);
  await preview.press(new RegExp(`^${name.replace(/[+]/g, '\\+')}.*(%|yet)`));
}

export async function closeStudent(preview: PreviewPage): Promise<void> {
  if (!preview.isWide) await preview.press('Back');
}

export async function fillSetup(
  preview: PreviewPage,
  studentName: string,
  passageTitle: string,
  wordCount: number,
): Promise<void> {
  await preview.fill('Search students', studentName);
  await preview.choose(new RegExp(`^${studentName}`));
  await preview.fill('Passage title (optional)', passageTitle);
  await preview.fill('Text level (optional)', 'J');
  await preview.fill('Total words', String(wordCount));
}

export async function advanceTime({ page }: PreviewPage, durationMs: number): Promise<void> {
  await page.clock.fastForward(durationMs);
}
