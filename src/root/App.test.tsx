import { expect, it } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/components/ui';
import { createRuntimeLoader } from '@/services/runtime';

import { startTestApp } from '../../dev/testing/testApp';
import { createTestServices } from '../../dev/testing/testServices';
import { App } from './App';

function renderApp(services) {
  render(
    <App loadRuntime={createRuntimeLoader(services)} region={services.region}>
      <Text>Started</Text>
    </App>,
  );
}

it('starts on a retry after a failed start', async () => {
  const services = createTestServices();
  const { getItem } = services.keyValueStore;
  services.keyValueStore.getItem = () => Promise.reject(new Error('disk I/O error'));
  renderApp(services);
  await screen.findByText('Odoledger could not start');

  services.keyValueStore.getItem = getItem;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Started')).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer version', async () => {
  const { services, database } = await startTestApp();
  await database.write((transaction) => transaction.run('pragma user_version = 999'));

  renderApp(services);

  expect(await screen.findByText('Update Odoledger')).toBeOnTheScreen();
});
