import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

import { readSetting } from './settings';
import { SetupError } from './setupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  timezoneId: 'Australia/Sydney',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const executablePath =
    readSetting('CHROMIUM_PATH') ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      'Chromium is not on PATH.\nInstall it, or put its location in .env:\n  CHROMIUM_PATH=/path/to/chromium',
    );
  }
  return executablePath;
}

/** The installed Chromium, with its background traffic turned off. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
