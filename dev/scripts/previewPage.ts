import { readFile } from 'node:fs/promises';

import type { CDPSession, Locator, Page } from '@playwright/test';

import type { StorageFault } from '../preview/previewControls';

export interface Device {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

export const DEVICES = {
  iphone: { width: 393, height: 852, topInset: 59, bottomInset: 34 },
  ipad: { width: 1194, height: 834, topInset: 24, bottomInset: 20 },
  smallIphone: { width: 375, height: 667, topInset: 20, bottomInset: 0 },
  ipadPortrait: { width: 834, height: 1194, topInset: 24, bottomInset: 20 },
  splitView: { width: 320, height: 834, topInset: 24, bottomInset: 20 },
} satisfies Record<string, Device>;

export type Side = 'left' | 'right';

export interface TouchPoint {
  id: number;
  x: number;
  y: number;
}

/** Drives the browser preview as a teacher would, for tests, screenshots and the benchmark. */
export class PreviewPage {
  private constructor(
    readonly page: Page,
    readonly devTools: CDPSession,
    private readonly origin: string,
    private readonly baseQuery: string,
  ) {}

  static async create(
    page: Page,
    origin: string,
    device: Device,
    baseQuery = '',
  ): Promise<PreviewPage> {
    const preview = new PreviewPage(
      page,
      await page.context().newCDPSession(page),
      origin,
      baseQuery,
    );
    await preview.setDevice(device);
    return preview;
  }

  get isWide(): boolean {
    return (this.page.viewportSize()?.width ?? 0) >= 768;
  }

  async setDevice({ width, height, topInset, bottomInset }: Device): Promise<void> {
    await this.page.setViewportSize({ width, height });
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: topInset, bottom: bottomInset },
    });
  }

  /** Loads the app, which is a relaunch if it was loaded before. */
  async launch(query = ''): Promise<void> {
    // The previous page's worker must release the database before the next one opens it.
    await this.page.goto('about:blank');
    await this.page.goto(`${this.origin}/?${query}&${this.baseQuery}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  getControl(
    role: 'button' | 'radio' | 'tab' | 'checkbox' | 'switch' | 'textbox',
    name: string | RegExp,
  ): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async press(name: string | RegExp): Promise<void> {
    await this.getControl('button', name).click();
  }

  /** Presses a button that opens the Setup sheet, and waits until the sheet is at rest. */
  async openSetup(buttonName: string): Promise<void> {
    await this.press(buttonName);
    // Scrolling to a control of a moving sheet would scroll the sheet's clipping container.
    await this.page.waitForFunction(() => {
      const bounds = document
        .querySelector('[role=dialog] [aria-label=Continue]')
        ?.getBoundingClientRect();
      return bounds !== undefined && bounds.bottom <= innerHeight;
    });
    await this.getControl('button', 'Continue').click({ trial: true });
  }

  async choose(name: string | RegExp): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async fill(label: string, text: string): Promise<void> {
    await this.getControl('textbox', label).fill(text);
  }

  async setFault(fault: StorageFault | null): Promise<void> {
    await this.page.evaluate(
      (value) => Object.assign(window.previewControls, { fault: value }),
      fault,
    );
  }

  /** Presses Continue in the Setup sheet and waits until the sheet has closed. */
  async continueSetup(): Promise<void> {
    await this.press('Continue');
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  /** Adds a student to an empty app and starts the timer. */
  async startFirstSession(studentName: string, wordCount: number): Promise<void> {
    await this.openSetup('Live Assessment');
    await this.fill('Name', studentName);
    await this.fill('Total words', String(wordCount));
    await this.continueSetup();
    await this.press('Start');
  }

  async pickFile(buttonName: string | RegExp, content: string | Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (
      await fileChooser
    ).setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  async shareFile(buttonName: string): Promise<{ fileName: string; text: string }> {
    const downloadEvent = this.page.waitForEvent('download');
    await this.press(buttonName);
    const download = await downloadEvent;
    return {
      fileName: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async getTouchPoint(side: Side, id = 0): Promise<TouchPoint> {
    const box = (await this.page.getByTestId('markSurface').boundingBox())!;
    return {
      id,
      x: box.x + box.width * (side === 'left' ? 0.25 : 0.75),
      y: box.y + box.height * 0.7,
    };
  }

  /** For `touchStart`, `touchPoints` lists every finger that is down. An empty `touchEnd` lifts all. */
  async sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: TouchPoint[],
  ): Promise<void> {
    await this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async tapSurface(side: Side, tapCount = 1): Promise<void> {
    const point = await this.getTouchPoint(side);
    for (let index = 0; index < tapCount; index += 1) {
      await this.sendTouch('touchStart', [point]);
      await this.sendTouch('touchEnd', []);
    }
  }

  /** Pauses the installed page clock except for `gapMs`, so that a busy machine cannot widen it. */
  async tapWithTwoFingers(gapMs: number): Promise<void> {
    const points = [await this.getTouchPoint('left', 0), await this.getTouchPoint('right', 1)];
    const { clock } = this.page;
    await clock.pauseAt(await this.page.evaluate(() => Date.now() + 2000));
    await this.sendTouch('touchStart', points.slice(0, 1));
    await clock.runFor(gapMs);
    await this.sendTouch('touchStart', points);
    await this.sendTouch('touchEnd', []);
    await clock.resume();
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.scrollIntoViewIfNeeded();
    const box = (await row.boundingBox())!;
    const start = { id: 0, x: box.x + box.width - 30, y: box.y + box.height / 2 };
    await this.sendTouch('touchStart', [start]);
    for (let distance = 20; distance <= 200; distance += 20) {
      await this.sendTouch('touchMove', [{ ...start, x: start.x - distance }]);
    }
    await this.sendTouch('touchEnd', []);
  }
}
