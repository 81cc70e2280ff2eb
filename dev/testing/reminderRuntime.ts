import { afterEach, beforeEach } from 'vitest';

import type { Database } from '@/db/database';
import { listNotifications } from '@/db/reminders/notificationQueries';
import { type Runtime, startRuntime } from '@/services/runtime';

import { getOpenAccount, signInTestUser, stopRuntime } from './testRuntime';
import { createTestServices, type TestServices } from './testServices';

/** A signed-in runtime for Vitest. */
export class ReminderFixture {
  services!: TestServices;
  runtime!: Runtime;

  get database(): Database {
    return getOpenAccount(this.runtime).database;
  }

  async start(services = createTestServices()): Promise<void> {
    this.services = services;
    this.runtime = await startRuntime(services);
    await signInTestUser(this.runtime);
  }

  /** Ends the process and launches it again at the local time `time`. */
  async relaunchAt(time: string): Promise<void> {
    await this.runtime.reminders.runCheck();
    await stopRuntime(this.runtime);
    this.services.clock.setNow(new Date(time));
    this.runtime = await startRuntime(this.services);
  }

  /** Runs a check, and lists the titles of all system notifications shown so far. */
  async listDeliveredTitles(): Promise<string[]> {
    await this.runtime.reminders.runCheck();
    return this.services.notifier.listDelivered().map(({ title }) => title);
  }

  /** Runs a check, and lists the in-app notifications as `itemKey kind`, sorted. */
  async listStoredAlerts(): Promise<string[]> {
    await this.runtime.reminders.runCheck();
    const notifications = await this.database.read(listNotifications);
    return notifications.map(({ itemKey, kind }) => `${itemKey} ${kind}`).sort();
  }
}

/** Starts the returned fixture before each test of the file, and stops it afterwards. */
export function registerReminderFixture(): ReminderFixture {
  const fixture = new ReminderFixture();
  beforeEach(() => fixture.start());
  afterEach(() => stopRuntime(fixture.runtime));
  return fixture;
}
