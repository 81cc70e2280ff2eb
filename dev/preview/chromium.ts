import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { loadDevEnvironment } from '../django/serverCommands';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  colorScheme: 'dark',
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

export function getChromiumLaunchOptions(): LaunchOptions {
  const { CHROMIUM_PATH, PATH = '' } = loadDevEnvironment();
  const candidates = PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH in .env.');
  return { executablePath, args: ['--disable-quic'] };
}
