import type { Page } from '@playwright/test';

import type { SignInResult } from '@/services/api/apiTypes';
import type { Settings } from '@/services/settings/settings';

import type { DevState } from '../controls/devState';
import type { Dataset } from '../datasets/dataset';
import type { DatasetName } from '../datasets/datasets';
import { type ApiServer, signInByCode } from '../tools/apiServer';

/** Drives the browser preview in one Playwright page through its `devControls`. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    readonly server: ApiServer,
  ) {}

  /** Loads the page, like a start of the app. The session and the SQLite data are kept. */
  async open(path = '/'): Promise<void> {
    await this.page.addInitScript((apiUrl) => {
      globalThis.previewApiUrl = apiUrl;
    }, this.server.url);
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'devControls' in globalThis);
  }

  /** Skips the Sign in screen. Without `email`, the account is a new one. Returns its address. */
  async signIn(email?: string): Promise<string> {
    const result = await signInByCode(this.server, email);
    await this.startSession(result);
    return result.user.email;
  }

  async startSession(result: SignInResult): Promise<void> {
    await this.page.evaluate(
      (signInResult) => devControls.runtime.session.signIn(signInResult),
      result,
    );
    await this.page.waitForURL((url) => url.pathname === '/');
  }

  loadDataset(dataset: DatasetName | Dataset): Promise<void> {
    return this.page.evaluate((value) => devControls.loadDataset(value), dataset);
  }

  /** Opens a route on top of the current screen, without a page load. */
  navigate(path: string): Promise<void> {
    return this.page.evaluate((value) => devControls.navigate(value), path);
  }

  /** Resolves once the outbox is sent and the server's changes are stored. */
  runSync(): Promise<void> {
    return this.page.evaluate(() => devControls.getAccount().sync.runSync());
  }

  setSettings(changes: Partial<Settings>): Promise<void> {
    return this.page.evaluate(
      (value) => void devControls.runtime.settings.setState(value),
      changes,
    );
  }

  /** Sets billing, network or clock, also before `open`. The changes survive later page loads. */
  async setDevState(changes: Partial<DevState>): Promise<void> {
    await this.page.addInitScript((value) => {
      globalThis.previewDevState = { ...globalThis.previewDevState, ...value };
    }, changes);
    await this.page.evaluate((value) => globalThis.devControls?.setDevState(value), changes);
  }

  /** Refuses API connections while the device stays online, unlike `isOnline: false`. */
  async setServerReachable(isReachable: boolean): Promise<void> {
    const pattern = `${this.server.url}/**`;
    await this.page.unroute(pattern);
    if (!isReachable) await this.page.route(pattern, (route) => route.abort('connectionrefused'));
  }
}
