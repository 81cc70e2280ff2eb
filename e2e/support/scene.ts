import { expect, type Page } from '@playwright/test';

import type { DevState } from '../../dev/controls/devState';
import type { Dataset } from '../../dev/datasets/dataset';
import type { DatasetName } from '../../dev/datasets/datasets';
import { PreviewApp } from '../../dev/preview/previewApp';
import { type StandInServer, startStandInServer } from '../../dev/standIn/standInServer';
import testLogins from '../../dev/testLogins.json';
import { signInByPassword } from '../../dev/tools/apiServer';
import { expectNoAxeViolations } from './accessibility';
import { waitForStableLayout } from './pageLayout';
import { previewTest } from './previewTest';
import { captureVariants } from './screenshots';

/** Noon on the builders' `TEST_DATE`, in the preview's time zone. */
const SCENE_TIME = '2027-01-11T18:00:00.000Z';

export interface SceneContext {
  app: PreviewApp;
  page: Page;
  server: StandInServer;
}

/** One screen in one state. The steps apply in the order of these properties. */
interface Scene {
  devState?: Partial<DevState>;
  isSignedOut?: boolean;
  /** Without a dataset, the garage is empty. */
  dataset?: DatasetName | Dataset;
  path?: string;
  /** Runs once, in English and the dark theme. */
  prepare?(context: SceneContext): Promise<unknown>;
  /** Without this, the scene fails if it ends on the error page. */
  isErrorPage?: boolean;
}

const test = previewTest.extend<{ server: StandInServer }>({
  async server({}, provide) {
    const server = await startStandInServer();
    await provide(server);
    await server[Symbol.asyncDispose]();
  },
});

/** Declares a scene for both `npm run screenshots` and the axe run of `npm run test:e2e`. */
export function defineScene(name: string, scene: Scene): void {
  test(name, async ({ page, server }, testInfo) => {
    const app = new PreviewApp(page, server);
    await app.setDevState({ now: SCENE_TIME, isSyncSupported: false, ...scene.devState });
    await app.open();
    if (!scene.isSignedOut) await app.startSession(await signInByPassword(server, testLogins.free));
    if (scene.dataset) await app.loadDataset(scene.dataset);
    await waitForStableLayout(page);
    if (scene.path) await app.navigate(scene.path);
    await scene.prepare?.({ app, page, server });
    await waitForStableLayout(page);
    const errorHeading = page.getByRole('heading', { name: 'Something went wrong' });
    await expect(errorHeading).toHaveCount(scene.isErrorPage ? 1 : 0);

    if (testInfo.project.name === 'screenshots') {
      await captureVariants(app, name);
    } else {
      await expectNoAxeViolations(page);
    }
  });
}
