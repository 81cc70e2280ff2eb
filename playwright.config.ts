import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './dev/preview/chromium';

const { reducedMotion, ...phoneOptions } = PHONE_CONTEXT_OPTIONS;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...phoneOptions,
    contextOptions: { reducedMotion },
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.scenes.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts', use: { deviceScaleFactor: 2 } },
  ],
});
