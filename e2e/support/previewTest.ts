import { test as baseTest, expect } from '@playwright/test';

import { startPreviewServer } from '../../dev/preview/previewExport';

/** Serves the exported preview as `baseURL`, and fails a test on an uncaught error in its page. */
export const previewTest = baseTest.extend<object, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      await server[Symbol.asyncDispose]();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  async page({ page }, provide) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await provide(page);
    expect(uncaughtErrors, 'Uncaught errors in the page').toEqual([]);
  },
});
