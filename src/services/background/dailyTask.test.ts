import { expect, it, vi } from 'vitest';

import { seedReading } from '../../../dev/testing/builders';
import { seedOilWear } from '../../../dev/testing/reminderBuilders';
import { registerReminderFixture } from '../../../dev/testing/reminderRuntime';
import { getOpenAccount } from '../../../dev/testing/testRuntime';
import { runDailyTask } from './dailyTask';

const app = registerReminderFixture();

it('checks the rows that its sync received', async () => {
  const vehicleId = await seedOilWear(app.database, {}, 100);
  vi.spyOn(getOpenAccount(app.runtime).sync, 'runSync').mockImplementation(async () => {
    await seedReading(app.database, vehicleId, 60_300);
  });

  await runDailyTask(app.runtime);

  expect(app.services.notifier.listDelivered()).toMatchObject([{ title: 'Oil overdue' }]);
});

it('checks even if the sync fails, and reports the failure', async () => {
  await seedOilWear(app.database, {}, 10_300);
  vi.spyOn(getOpenAccount(app.runtime).sync, 'runSync').mockRejectedValue(new Error('offline'));

  await expect(runDailyTask(app.runtime)).rejects.toThrow('offline');

  expect(app.services.notifier.listDelivered()).toMatchObject([{ title: 'Oil overdue' }]);
});

it('sends the pending photos', async () => {
  const queueSpy = vi.spyOn(getOpenAccount(app.runtime).photos, 'runQueue');

  await runDailyTask(app.runtime);

  expect(queueSpy).toHaveBeenCalledOnce();
});

it('succeeds while nobody is signed in', async () => {
  await app.runtime.session.signOut();

  await expect(runDailyTask(app.runtime)).resolves.toBeUndefined();
});
