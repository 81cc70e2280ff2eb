import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { pressControl } from '../../dev/testing/controls';
import { startTestApp } from '../../dev/testing/testApp';

it('leads from an unknown link to the Garage', async () => {
  const app = await startTestApp();
  await app.render('/no-such-screen');

  await pressControl('Go to Garage');

  expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
});
