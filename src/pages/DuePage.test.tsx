import { expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';

import { seedOilWear } from '../../dev/testing/reminderBuilders';
import { startTestApp } from '../../dev/testing/testApp';

it('lists the due items of unsold vehicles, worst first', async () => {
  const app = await startTestApp();
  await seedOilWear(app.database, { name: 'Van 1' }, 9000);
  await seedOilWear(app.database, { name: 'Van 2' }, 10_300);
  await seedOilWear(app.database, { name: 'Van 3' }, 12_000);
  await seedOilWear(app.database, { name: 'Van 4' }, 100);
  await seedOilWear(app.database, { name: 'Van 5', soldDate: '2027-01-01' }, 12_000);

  await app.render('/due');

  const buttons = await screen.findAllByRole('button', { name: /^Log it/ });
  expect(buttons).toHaveLength(3);
  expect(buttons[0]).toHaveAccessibleName('Log it: Van 3 · Oil');
  expect(buttons[1]).toHaveAccessibleName('Log it: Van 2 · Oil');
  expect(screen.getByText('Overdue by 300 km')).toBeOnTheScreen();
});

it('opens the record form with the vehicle and the item', async () => {
  const app = await startTestApp();
  const vehicleId = await seedOilWear(app.database, {}, 9000);
  const route = await app.render('/due');

  await userEvent.press(await screen.findByText('Log it'));

  expect(route.getPathname()).toBe('/records/new');
  expect(route.getSearchParams()).toEqual({ vehicleId, itemKey: 'oil' });
});

it('says when nothing is due', async () => {
  const app = await startTestApp();
  await seedOilWear(app.database, {}, 100);

  await app.render('/due');

  expect(await screen.findByText('Nothing due')).toBeOnTheScreen();
});
