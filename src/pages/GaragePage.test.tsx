import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { seedVehicle } from '../../dev/testing/builders';
import { startTestApp } from '../../dev/testing/testApp';

it('lists a vehicle', async () => {
  const app = await startTestApp();
  await seedVehicle(app.database, { name: 'Work van' });

  await app.render('/');

  expect(await screen.findByText('Work van')).toBeOnTheScreen();
});
