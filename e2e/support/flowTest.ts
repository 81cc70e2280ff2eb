import { type DjangoServer, startDjangoServer } from '../../dev/django/djangoServer';
import { PreviewApp } from '../../dev/preview/previewApp';
import { previewTest } from './previewTest';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** The preview in `page`, opened on the Sign in screen. */
  app: PreviewApp;
  /** The preview in a browser profile of its own, like a second phone. */
  secondApp: PreviewApp;
}

/** A flow runs against Django. A worker's tests share the server, so each uses its own account. */
export const test = previewTest.extend<TestFixtures, { server: DjangoServer }>({
  server: [
    async ({}, provide) => {
      const server = await startDjangoServer();
      await provide(server);
      await server[Symbol.asyncDispose]();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  async app({ page, server }, provide) {
    const app = new PreviewApp(page, server);
    await app.open();
    await provide(app);
  },
  async secondApp({ browser, server }, provide) {
    const page = await browser.newPage();
    const app = new PreviewApp(page, server);
    await app.open();
    await provide(app);
    await page.close();
  },
});
