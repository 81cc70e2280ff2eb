import type { Page } from '@playwright/test';

import { createSampleGarage } from '../../dev/datasets/sampleGarage';
import type { FakeNotifier } from '../../dev/fakes/fakeNotifier';
import type { NotificationPermission } from '../../src/services/reminders/notifier';
import { defineScene } from '../support/scene';

function setPermission(page: Page, permission: NotificationPermission): Promise<void> {
  return page.evaluate((value) => {
    const { services, reminders } = devControls.runtime;
    (services.notifier as FakeNotifier).permission = value;
    return reminders.runCheck();
  }, permission);
}

defineScene('notifications', {
  dataset: 'sample',
  path: '/notifications',
  async prepare({ page }) {
    await page
      .getByRole('button', { name: /^Unread, Brakes due soon/ })
      .first()
      .click();
    await page.getByRole('button', { name: 'Back' }).last().click();
    await page.getByText('Earlier', { exact: true }).waitFor();
  },
});
defineScene('notifications-fleet', { dataset: 'vans', path: '/notifications' });
defineScene('notifications-empty', { path: '/notifications' });
defineScene('notifications-blocked', {
  dataset: createSampleGarage('2026-07-11'),
  path: '/notifications',
  prepare: ({ page }) => setPermission(page, 'denied'),
});
defineScene('notifications-permission', {
  dataset: 'sample',
  prepare: ({ page }) => setPermission(page, 'requestable'),
});
defineScene('settings-reminders', {
  dataset: 'sample',
  path: '/settings',
  async prepare({ page }) {
    await setPermission(page, 'denied');
    await page.getByRole('button', { name: 'Open phone settings' }).scrollIntoViewIfNeeded();
  },
});
