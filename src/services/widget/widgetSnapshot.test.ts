import { expect, it } from 'vitest';

import { seedVehicle } from '../../../dev/testing/builders';
import { seedCustomItem } from '../../../dev/testing/healthBuilders';
import { seedOilWear } from '../../../dev/testing/reminderBuilders';
import { registerReminderFixture } from '../../../dev/testing/reminderRuntime';
import { selectWidgetContent, type WidgetSnapshot } from './widget';

const app = registerReminderFixture();

async function readSnapshot(): Promise<WidgetSnapshot> {
  await app.runtime.reminders.runCheck();
  return app.services.widget.snapshot!;
}

it('invites to add a vehicle when none is owned', async () => {
  await seedVehicle(app.database, { soldDate: '2027-01-01' });

  expect(await readSnapshot()).toMatchObject([
    { content: { title: 'Add a vehicle', url: 'odoledger:///vehicles/new' } },
  ]);
});

it('shows a custom item beside "Not enough data"', async () => {
  const { id } = await seedVehicle(app.database);
  await seedCustomItem(app.database, id, { initialDueDate: '2027-01-01' });

  expect(await readSnapshot()).toMatchObject([
    {
      content: {
        title: 'Not enough data',
        message: 'Daily Civic\nInspection: Overdue',
        url: `odoledger:///vehicles/${id}/health`,
      },
    },
  ]);
});

it('has a dated entry for each coming status change', async () => {
  await seedOilWear(app.database, {}, 5000);

  expect(await readSnapshot()).toMatchObject([
    {
      date: '2027-01-11',
      content: {
        score: 100,
        caption: '1 of 8 known',
        items: [{ statusLabel: 'OK', detail: '5,000\u00a0km left' }],
      },
    },
    {
      date: '2027-10-30',
      content: { score: 60, items: [{ statusLabel: 'Due soon', detail: 'Due Jan 11, 2028' }] },
    },
    {
      date: '2028-01-12',
      content: { score: 0, items: [{ statusLabel: 'Overdue', detail: 'Was due Jan 11, 2028' }] },
    },
  ]);
});

it.each([
  ['2027-01-10', 100],
  ['2027-10-29', 100],
  ['2027-10-30', 60],
  ['2030-01-01', 0],
])('selects on %s the entry with score %i', async (date, score) => {
  await seedOilWear(app.database, {}, 100);

  expect(selectWidgetContent(await readSnapshot(), date)).toMatchObject({ score });
});

it('falls back to the first vehicle when the selected one is sold', async () => {
  await seedOilWear(app.database, { name: 'Van 1' }, 100);
  const widgetVehicleId = await seedOilWear(app.database, { soldDate: '2027-01-11' }, 100);
  app.runtime.settings.setState({ widgetVehicleId });

  expect((await readSnapshot())[0].content).toMatchObject({ vehicleName: 'Van 1' });
});

it('holds no null, which iOS cannot store', async () => {
  await seedOilWear(app.database, {}, 100);

  expect(JSON.stringify(await readSnapshot())).not.toContain('null');
});
