import { describe, expect, it } from '@jest/globals';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { seedReading, seedRecord, seedVehicle } from '../../dev/testing/builders';
import { pressWhenEnabled } from '../../dev/testing/controls';
import { failWrites } from '../../dev/testing/databaseFaults';
import { seedOilWear } from '../../dev/testing/reminderBuilders';
import { launchTestApp, startTestApp } from '../../dev/testing/testApp';
import { stopRuntime } from '../../dev/testing/testRuntime';

const PERMISSION_TITLE = 'Want a reminder in time?';

describe('list', () => {
  it('acceptance 11: an overdue item raises a notification whose dot clears when it is opened', async () => {
    const app = await startTestApp();
    const vehicleId = await seedOilWear(app.database, {}, 100);
    const route = await app.render();
    await screen.findByText('Daily Civic');
    expect(screen.queryByTestId('icon-button-dot')).toBeNull();

    await act(() => seedReading(app.database, vehicleId, 60_300));

    expect(await screen.findByTestId('icon-button-dot')).toBeOnTheScreen();
    await pressWhenEnabled('Notifications, 1 unread');
    await pressWhenEnabled('Unread, Oil overdue, Daily Civic, 300 km over, Jan 11');
    expect(route.getPathname()).toBe(`/vehicles/${vehicleId}/items/oil`);
    await pressWhenEnabled('Back');
    expect(await screen.findByRole('button', { name: /^Oil overdue/ })).toBeOnTheScreen();
    await pressWhenEnabled('Back');
    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
    expect(screen.queryByTestId('icon-button-dot')).toBeNull();
  });

  it('marks all as read, and labels a read alert once its item is serviced', async () => {
    const app = await startTestApp();
    const vehicleId = await seedOilWear(app.database, { name: 'Van 1' }, 10_300);
    await seedOilWear(app.database, { name: 'Van 2' }, 9000);
    await app.render('/notifications');

    await pressWhenEnabled('Mark all read');
    await screen.findByText('Earlier');
    await act(() => seedRecord(app.database, vehicleId, { itemKeys: ['oil'], odometer: 60_300 }));

    expect(await screen.findByText('Van 1 · No longer due')).toBeOnTheScreen();
    expect(screen.getByText('Van 2 · 1,000 km left')).toBeOnTheScreen();
    expect(screen.queryByText('New')).toBeNull();
  });

  it('reports a failed check above the empty list', async () => {
    const app = await startTestApp();
    await failWrites(app.database, 'notifications');
    await seedOilWear(app.database, {}, 10_300);

    await app.render('/notifications');

    expect(await screen.findByText(/Reminders could not be updated/)).toBeOnTheScreen();
    expect(screen.getByText('No notifications')).toBeOnTheScreen();
  });
});

describe('system notification', () => {
  it('opens its item from a cold start, with the Garage beneath and the dot cleared', async () => {
    const firstLaunch = await startTestApp();
    const { clock, notifier } = firstLaunch.services;
    const vehicleId = await seedOilWear(firstLaunch.database, {}, 100);
    await firstLaunch.runtime.reminders.runCheck();
    await stopRuntime(firstLaunch.runtime);
    clock.setNow(new Date('2027-10-30T10:00:00'));

    notifier.tap('Oil due soon');
    const route = await (await launchTestApp(firstLaunch.services)).render();

    await waitFor(() => expect(route.getPathname()).toBe(`/vehicles/${vehicleId}/items/oil`));
    await pressWhenEnabled('Back');
    await pressWhenEnabled('Notifications');
    expect(await screen.findByRole('button', { name: /^Oil due soon/ })).toBeOnTheScreen();
  });
});

describe('permission', () => {
  async function startWithoutPermission(url?: string) {
    const app = await startTestApp();
    app.services.notifier.permission = 'requestable';
    const vehicle = await seedVehicle(app.database);
    await app.render(url);
    const seedFirstService = () =>
      act(() => seedRecord(app.database, vehicle.id, { itemKeys: ['oil'], odometer: 50_000 }));
    return { notifier: app.services.notifier, seedFirstService };
  }

  it('is requested after its reason, once the first item has a status', async () => {
    const { notifier, seedFirstService } = await startWithoutPermission();
    await screen.findByText('Daily Civic');
    expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();

    await seedFirstService();
    await screen.findByText(PERMISSION_TITLE);
    expect(notifier.permissionRequestCount).toBe(0);
    await pressWhenEnabled('Allow notifications');

    await waitFor(() => expect(notifier.listScheduled()).toHaveLength(2));
  });

  it('can still be granted in Settings after "Not now"', async () => {
    const { notifier, seedFirstService } = await startWithoutPermission('/settings');
    await seedFirstService();
    await pressWhenEnabled('Not now');
    await waitFor(() => expect(screen.queryByText(PERMISSION_TITLE)).toBeNull());
    expect(notifier.permissionRequestCount).toBe(0);

    await pressWhenEnabled('Allow notifications');

    await waitFor(() => expect(screen.queryByText('Reminders can’t reach you yet')).toBeNull());
    expect(notifier.permission).toBe('granted');
  });

  it('explains a denial, links to the system settings and notices a change there', async () => {
    const app = await startTestApp();
    const { notifier, lifecycle } = app.services;
    notifier.permission = 'denied';
    await seedOilWear(app.database, {}, 10_300);
    await app.render('/notifications');

    await pressWhenEnabled('Open phone settings');
    expect(notifier.settingsOpenCount).toBe(1);
    expect(screen.getByText('Oil overdue')).toBeOnTheScreen();
    notifier.permission = 'granted';
    await act(async () => lifecycle.enterForeground());

    await waitFor(() => expect(screen.queryByText('Notifications are blocked')).toBeNull());
  });
});

describe('settings', () => {
  it('cancels the scheduled notifications when reminders are switched off', async () => {
    const app = await startTestApp();
    await seedOilWear(app.database, {}, 100);
    await app.render('/settings');
    expect(app.services.notifier.listScheduled()).toHaveLength(2);

    await userEvent.press(await screen.findByRole('switch', { name: /Service reminders/ }));

    await waitFor(() => expect(app.services.notifier.listScheduled()).toEqual([]));
  });

  it('selects the vehicle of the widget', async () => {
    const app = await startTestApp();
    await seedOilWear(app.database, { name: 'Van 1' }, 100);
    await seedOilWear(app.database, { name: 'Van 2' }, 9000);
    await app.render('/settings');

    await pressWhenEnabled(/Widget vehicle/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Van 2' }));

    await waitFor(() =>
      expect(app.services.widget.snapshot?.[0].content).toMatchObject({
        vehicleName: 'Van 2',
        score: 60,
      }),
    );
  });
});
