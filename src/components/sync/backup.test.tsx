import { describe, expect, it, jest } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';

import { saveCurrency } from '@/db/preferences';
import { ApiError } from '@/services/api/apiError';
import type { SendSyncRequest } from '@/services/sync/syncProtocol';

import { createScriptedSyncServices } from '../../../dev/sync/scriptedSync';
import { listAllRows } from '../../../dev/sync/syncClient';
import { buildSyncResponse } from '../../../dev/sync/syncResponses';
import { seedVehicle } from '../../../dev/testing/builders';
import { launchTestApp, startTestApp, type TestApp } from '../../../dev/testing/testApp';
import { openTestDatabase } from '../../../dev/testing/testDatabase';
import { signInTestUser } from '../../../dev/testing/testRuntime';

const acceptAll: SendSyncRequest = async (request) => buildSyncResponse(request);
const failOffline: SendSyncRequest = () => Promise.reject(new ApiError('unreachable', null));

async function startSyncedApp(respond: SendSyncRequest): Promise<TestApp> {
  jest.useFakeTimers();
  const app = await launchTestApp(createScriptedSyncServices(respond));
  await signInTestUser(app.runtime);
  return app;
}

describe('Garage on a new phone', () => {
  it('shows the progress, and never the empty state, until the vehicles arrive', async () => {
    const oldPhone = await openTestDatabase();
    await seedVehicle(oldPhone);
    const rows = await listAllRows(oldPhone);
    let sendLastPage = () => {};
    const lastPage = new Promise<void>((resolve) => (sendLastPage = resolve));
    const app = await startSyncedApp(async (request) => {
      if (request.cursor === 0) {
        return buildSyncResponse(request, { cursor: 4, lastSequenceNumber: 10, hasMore: true });
      }
      await lastPage;
      return buildSyncResponse(request, { rows, cursor: 10 });
    });
    await app.render('/');
    expect(await screen.findByText(/^40% done/)).toBeOnTheScreen();
    expect(screen.queryByText('Your garage is empty')).toBeNull();

    sendLastPage();

    expect(await screen.findByText('Daily Civic')).toBeOnTheScreen();
    expect(screen.queryByText('Restoring your log')).toBeNull();
  });

  it('offers a retry while offline, and is empty only once the server has said so', async () => {
    const respond = jest.fn(failOffline);
    await (await startSyncedApp(respond)).render('/');
    expect(await screen.findByText('Waiting for your backup')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a vehicle meanwhile' })).toBeOnTheScreen();

    respond.mockImplementation(acceptAll);
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Your garage is empty')).toBeOnTheScreen();
  });
});

it('Garage asks for an update when the server refuses the protocol version', async () => {
  const respond = jest.fn(acceptAll);
  const app = await startSyncedApp(respond);
  await app.render('/');
  await screen.findByText('Your garage is empty');

  respond.mockRejectedValue(new ApiError('unsupported_protocol_version', 426));
  act(() => app.services.lifecycle.enterForeground());

  expect(await screen.findByText(/^Update Odoledger to continue/)).toBeOnTheScreen();
});

describe('Settings', () => {
  it('shows the age of the last backup', async () => {
    const app = await startSyncedApp(acceptAll);
    await app.render('/settings');
    expect(await screen.findByText('Backed up just now')).toBeOnTheScreen();

    act(() => app.services.clock.setNow(new Date('2027-01-11T12:05:00')));

    expect(await screen.findByText('Backed up 5 minutes ago')).toBeOnTheScreen();
  });

  it('counts the waiting changes while offline', async () => {
    const app = await startSyncedApp(failOffline);
    await seedVehicle(app.database);

    await app.render('/settings');

    expect(await screen.findByText('9 changes waiting')).toBeOnTheScreen();
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  it('pauses and resumes backup', async () => {
    const app = await startSyncedApp(acceptAll);
    await app.render('/settings');
    const backupSwitch = await screen.findByRole('switch', { name: /^Back up to your account/ });

    await userEvent.press(backupSwitch);
    await act(() => app.database.write((transaction) => saveCurrency(transaction, 'EUR')));
    expect(await screen.findByText('Backup is paused')).toBeOnTheScreen();
    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
    await userEvent.press(backupSwitch);

    expect(await screen.findByText('Backed up just now')).toBeOnTheScreen();
  });

  it('keeps backup paused against a server without sync', async () => {
    await (await startTestApp()).render('/settings');

    expect(await screen.findByText('Backup is paused')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /This server has no backup/ })).toBeDisabled();
  });
});

it('the sign-out sheet says how many changes are not backed up', async () => {
  const app = await startTestApp();
  await app.database.write((transaction) => saveCurrency(transaction, 'EUR'));
  await app.render('/settings/account');

  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/^1 change is not backed up yet/)).toBeOnTheScreen();
});
