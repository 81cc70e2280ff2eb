import { expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { App } from '@/root/App';
import { createRuntimeLoader } from '@/services/runtime';

import { pressControl } from '../../dev/testing/recordForm';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';

function restartApp({ services }: TestApp): void {
  jest.useFakeTimers();
  render(
    <App loadRuntime={createRuntimeLoader(services)} region={services.region}>
      <Text>Started</Text>
    </App>,
  );
}

it('shows the cause of a failed start, and starts on a retry', async () => {
  const app = await startTestApp();
  jest.spyOn(app.services.sqliteFiles, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  restartApp(app);

  await pressControl('Show technical details');
  expect(screen.getByText('Odoledger could not start')).toBeOnTheScreen();
  expect(screen.getByText('Error: disk I/O error')).toBeOnTheScreen();

  await pressControl('Try again');
  expect(screen.getByText('Started')).toBeOnTheScreen();
});

it('asks for an update when a newer version has written the database', async () => {
  const app = await startTestApp();
  for (const connection of app.services.sqliteFiles.connections.values()) {
    await connection.execute('pragma user_version = 9999');
  }

  restartApp(app);

  expect(await screen.findByText('Update Odoledger')).toBeOnTheScreen();
});

it('leads from an unknown link to the Garage', async () => {
  const app = await startTestApp();
  await app.render('/no-such-screen');

  await pressControl('Go to Garage');

  expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
});
