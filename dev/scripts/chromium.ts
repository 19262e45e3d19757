import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory: string) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      `No ${EXECUTABLE_NAMES.join(', ')} on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-quic'] };
}

export const BROWSER_OPTIONS = {
  launchOptions: getLaunchOptions(),
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  actionTimeout: 15_000,
};
