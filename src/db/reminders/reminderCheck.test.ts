import { expect, it, vi } from 'vitest';

import { openNodeConnection } from '../../../dev/fakes/nodeSqlite';
import { TEST_DATE } from '../../../dev/testing/builders';
import { seedOilWear } from '../../../dev/testing/reminderBuilders';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { runReminderCheck } from './reminderCheck';

it.each([1, 30])('runs a constant number of queries for %i due vehicles', async (vehicleCount) => {
  const connection = openNodeConnection();
  const database = await openTestDatabase(connection);
  for (let index = 0; index < vehicleCount; index += 1) await seedOilWear(database, {}, 9000);
  const querySpy = vi.spyOn(connection, 'query');
  const runCheck = () =>
    database.write((transaction) =>
      runReminderCheck(transaction, { currentDate: TEST_DATE, canNotify: true }),
    );

  expect((await runCheck()).immediateAlerts).toHaveLength(vehicleCount);
  expect(querySpy).toHaveBeenCalledTimes(10);

  querySpy.mockClear();
  expect((await runCheck()).immediateAlerts).toEqual([]);
  expect(querySpy).toHaveBeenCalledTimes(6);
});
