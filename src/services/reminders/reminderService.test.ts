import { describe, expect, it, vi } from 'vitest';

import { deleteReadings } from '@/db/odometer/readingWrites';
import { markNotificationsRead } from '@/db/reminders/notificationQueries';
import { listVehicles } from '@/db/vehicles/vehicleQueries';
import { deleteVehicles, saveVehicles } from '@/db/vehicles/vehicleWrites';

import { saveDataset } from '../../../dev/datasets/dataset';
import { createDataset } from '../../../dev/datasets/datasets';
import { seedReading, seedRecord, seedVehicle, TEST_DATE } from '../../../dev/testing/builders';
import { seedCustomItem } from '../../../dev/testing/healthBuilders';
import { seedOilWear } from '../../../dev/testing/reminderBuilders';
import { registerReminderFixture } from '../../../dev/testing/reminderRuntime';
import { getOpenAccount } from '../../../dev/testing/testRuntime';

const app = registerReminderFixture();

async function markAllRead(): Promise<void> {
  await app.runtime.reminders.runCheck();
  await app.database.write(markNotificationsRead);
}

async function listScheduled(): Promise<[string, Date][]> {
  await app.runtime.reminders.runCheck();
  return app.services.notifier
    .listScheduled()
    .map(({ notification, time }) => [notification.title, time]);
}

describe('alerts', () => {
  it('follow a ledger write without an explicit check', async () => {
    const vehicleId = await seedOilWear(app.database, {}, 10_300);

    await vi.waitFor(() =>
      expect(app.services.notifier.listDelivered()).toMatchObject([
        {
          title: 'Oil overdue',
          body: 'Daily Civic · 300\u00a0km over',
          target: { path: `/vehicles/${vehicleId}/items/oil` },
        },
      ]),
    );
  });

  it('fire once per status, and again in the next service cycle', async () => {
    const vehicleId = await seedOilWear(app.database, {}, 8000);
    for (const value of [59_000, 60_001, 61_000]) {
      await markAllRead();
      await seedReading(app.database, vehicleId, value);
    }
    await seedRecord(app.database, vehicleId, { itemKeys: ['oil'], odometer: 61_000 });
    await seedReading(app.database, vehicleId, 69_000);

    expect(await app.listDeliveredTitles()).toEqual([
      'Oil due soon',
      'Oil overdue',
      'Oil due soon',
    ]);
  });

  it('fire once for concurrent checks', async () => {
    await seedOilWear(app.database, {}, 10_300);

    app.services.lifecycle.enterForeground();
    await Promise.all([app.runtime.reminders.runCheck(), app.runtime.reminders.runCheck()]);

    expect(await app.listStoredAlerts()).toEqual(['oil overdue']);
    expect(await app.listDeliveredTitles()).toEqual(['Oil overdue']);
  });

  it('are withdrawn when a wrong reading is deleted, and fire when the item is really due', async () => {
    const vehicleId = await seedOilWear(app.database, {}, 100);
    const reading = await seedReading(app.database, vehicleId, 500_100);
    expect(await app.listStoredAlerts()).toEqual(['oil overdue']);

    await app.database.write((transaction) => deleteReadings(transaction, [reading.id]));
    expect(await app.listStoredAlerts()).toEqual([]);
    expect(await app.services.notifier.listPresentedIds()).toEqual([]);

    await seedReading(app.database, vehicleId, 60_300);
    expect(await app.listDeliveredTitles()).toEqual(['Oil overdue', 'Oil overdue']);
  });

  it('fire when the item is really due, after a typo whose alert was read', async () => {
    const vehicleId = await seedOilWear(app.database, {}, 100);
    const reading = await seedReading(app.database, vehicleId, 500_100);
    await markAllRead();
    await app.database.write((transaction) => deleteReadings(transaction, [reading.id]));
    expect(await listScheduled()).toHaveLength(2);

    await seedReading(app.database, vehicleId, 60_300);

    expect(await app.listDeliveredTitles()).toEqual(['Oil overdue', 'Oil overdue']);
  });

  it('stay for a year after a service if they were read', async () => {
    const vehicle = await seedVehicle(app.database);
    await seedRecord(app.database, vehicle.id, { itemKeys: ['battery'], date: '2020-01-01' });
    await markAllRead();

    await seedRecord(app.database, vehicle.id, { itemKeys: ['battery'] });
    expect(await app.listStoredAlerts()).toEqual(['battery overdue']);

    await app.relaunchAt('2028-01-20T12:00:00');
    expect(await app.listStoredAlerts()).toEqual([]);
  });

  it('end when the vehicle is sold', async () => {
    await seedOilWear(app.database, {}, 9000);
    expect(await app.listStoredAlerts()).toEqual(['oil due_soon']);

    await app.database.write(async (transaction) => {
      const vehicles = await listVehicles(transaction);
      await saveVehicles(
        transaction,
        vehicles.map((vehicle) => ({ ...vehicle, soldDate: TEST_DATE })),
      );
    });

    expect(await app.listStoredAlerts()).toEqual([]);
    expect(await listScheduled()).toEqual([]);
  });

  it('are deleted with their vehicle, even if read', async () => {
    const vehicleId = await seedOilWear(app.database, {}, 9000);
    await markAllRead();

    await app.database.write((transaction) => deleteVehicles(transaction, [vehicleId]));

    expect(await app.listStoredAlerts()).toEqual([]);
  });

  it('cover a custom item that has only a due date', async () => {
    const vehicle = await seedVehicle(app.database);
    await seedCustomItem(app.database, vehicle.id, { initialDueDate: '2027-01-01' });

    expect(await app.listDeliveredTitles()).toEqual(['Inspection overdue']);
    expect(app.services.notifier.listDelivered()[0]?.body).toBe(
      'Daily Civic · Was due Jan 1, 2027',
    );
  });

  it('fill only the in-app list while reminders are off', async () => {
    app.runtime.settings.setState({ areRemindersEnabled: false });
    await seedOilWear(app.database, {}, 9000);

    expect(await app.listStoredAlerts()).toEqual(['oil due_soon']);
    expect(await app.listDeliveredTitles()).toEqual([]);
    expect(await listScheduled()).toEqual([]);
  });

  it('become one summary when one write makes many items due', async () => {
    await saveDataset(app.database, createDataset('sample', TEST_DATE));

    expect(await app.listStoredAlerts()).toHaveLength(6);
    expect(await app.listDeliveredTitles()).toEqual(['6 items need attention']);
    expect(app.services.notifier.listDelivered()[0]?.body).toBe(
      'Work van: Air filter overdue\nWork van: Brakes overdue\nDaily Civic: Oil overdue\nand 3 more',
    );
  });

  it('wait for the last page of a pull', async () => {
    const { status } = getOpenAccount(app.runtime).sync;
    status.setState({ isRunning: true, pullProgress: 0.5 });
    await seedOilWear(app.database, {}, 10_300);
    expect(await app.listStoredAlerts()).toEqual([]);

    status.setState({ pullProgress: 1 });

    await vi.waitFor(() => expect(app.services.notifier.listDelivered()).toHaveLength(1));
  });
});

describe('scheduled alerts', () => {
  it('are set for 9:00 on the day of each status change, in the current language', async () => {
    await seedOilWear(app.database, {}, 100);
    await app.runtime.reminders.runCheck();
    app.runtime.settings.setState({ language: 'de' });

    expect(await listScheduled()).toEqual([
      ['Öl bald fällig', new Date('2027-10-30T09:00:00')],
      ['Öl überfällig', new Date('2028-01-12T09:00:00')],
    ]);
  });

  it('omit an item that is due on the last calendar date', async () => {
    const vehicle = await seedVehicle(app.database);
    await seedCustomItem(app.database, vehicle.id, { initialDueDate: '9999-12-31' });

    expect(await listScheduled()).toEqual([]);
  });

  it('are the nearest 60', async () => {
    for (let index = 0; index < 61; index += 1) await seedOilWear(app.database, {}, 100);

    expect((await listScheduled()).map(([title]) => title)).toEqual(Array(60).fill('Oil due soon'));
  });

  it('are not presented again when the app opens after their time', async () => {
    await seedOilWear(app.database, {}, 100);

    await app.relaunchAt('2027-11-02T12:00:00');

    expect(await app.listStoredAlerts()).toEqual(['oil due_soon']);
    expect(await app.listDeliveredTitles()).toEqual(['Oil due soon']);
  });

  it('keep their time when a check runs in the night before it', async () => {
    await seedOilWear(app.database, {}, 100);

    await app.relaunchAt('2027-10-30T02:00:00');
    expect(await app.listStoredAlerts()).toEqual(['oil due_soon']);
    expect(await app.listDeliveredTitles()).toEqual([]);

    await app.relaunchAt('2027-10-30T09:30:00');
    expect(await app.listDeliveredTitles()).toEqual(['Oil due soon']);
  });

  it('are canceled when distance raises the same alert first', async () => {
    const vehicleId = await seedOilWear(app.database, {}, 100);
    await app.runtime.reminders.runCheck();
    await seedReading(app.database, vehicleId, 58_000);

    await app.relaunchAt('2027-11-02T12:00:00');

    expect(await app.listDeliveredTitles()).toEqual(['Oil due soon']);
  });

  it('are not submitted again by a check that changes nothing', async () => {
    await seedOilWear(app.database, {}, 100);
    await app.runtime.reminders.runCheck();
    const scheduleSpy = vi.spyOn(app.services.notifier, 'schedule');

    await app.runtime.reminders.runCheck();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });
});

describe('stale odometer', () => {
  it('raises one prompt for the garage, which new readings withdraw', async () => {
    const vehicleIds: string[] = [];
    for (const name of ['Van 1', 'Van 2']) {
      const vehicleId = await seedOilWear(app.database, { name }, 100);
      await seedReading(app.database, vehicleId, 47_000, '2026-12-11');
      vehicleIds.push(vehicleId);
    }

    await app.relaunchAt('2027-04-20T12:00:00');
    await app.relaunchAt('2027-04-21T12:00:00');
    expect(await app.listDeliveredTitles()).toEqual(['Time for new odometer readings']);
    expect(await app.services.notifier.listPresentedIds()).toEqual(['odometer-prompt']);

    for (const vehicleId of vehicleIds)
      await seedReading(app.database, vehicleId, 51_000, '2027-04-21');
    expect(await app.listDeliveredTitles()).toHaveLength(1);
    expect(await app.services.notifier.listPresentedIds()).toEqual([]);
  });
});

describe('sign-out', () => {
  it('leaves nothing of the account, even with a check in progress', async () => {
    await seedOilWear(app.database, {}, 9000);
    const { notifier, widget } = app.services;

    await app.runtime.session.signOut();

    await vi.waitFor(() =>
      expect(widget.snapshot).toMatchObject([{ content: { title: 'Odoledger' } }]),
    );
    await app.runtime.reminders.runCheck();
    expect(notifier.listScheduled()).toEqual([]);
    expect(await notifier.listPresentedIds()).toEqual([]);
  });

  it('clears the widget even if the notifications cannot be canceled', async () => {
    await seedOilWear(app.database, {}, 9000);
    await app.runtime.reminders.runCheck();
    vi.spyOn(app.services.notifier, 'cancelScheduled').mockRejectedValue(new Error('unavailable'));

    await app.runtime.session.signOut();

    await expect(app.runtime.reminders.runCheck()).rejects.toThrow('unavailable');
    expect(app.services.widget.snapshot).toMatchObject([{ content: { title: 'Odoledger' } }]);
  });
});
