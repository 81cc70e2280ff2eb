import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { enterLastCode } from '../../dev/testing/codeField';
import {
  fillField,
  pressControl,
  pressSheetButton,
  waitUntilSettled,
} from '../../dev/testing/controls';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';
import { TEST_EMAIL } from '../../dev/testing/testRuntime';
import type { StandInAccount } from '../../dev/standIn/accountStore';

const PASSWORD = 'torque wrench 42';

async function openAccount(password: string | null = null): Promise<TestApp> {
  const app = await startTestApp();
  getServerAccount(app).password = password;
  await app.render('/settings/account');
  await waitUntilSettled();
  return app;
}

function getServerAccount(app: TestApp): StandInAccount {
  return app.services.server.accounts.getOrCreateAccount(TEST_EMAIL);
}

describe('name and contact details', () => {
  it('saves the edited field and leaves an edit from another phone alone', async () => {
    const app = await openAccount();
    await pressControl('Name and contact details');
    getServerAccount(app).profile.homeRegion = 'Ohio';

    await fillField('Name', ' Fleet manager ');
    await pressControl('Save');

    expect(screen.getByText('Fleet manager')).toBeOnTheScreen();
    expect(getServerAccount(app).profile).toMatchObject({
      displayName: 'Fleet manager',
      homeRegion: 'Ohio',
    });
  });

  it('keeps the text when the server fails', async () => {
    const app = await openAccount();
    await pressControl('Name and contact details');
    app.services.server.setState({ errorCode: 'server_error' });

    await fillField('Name', 'Fleet manager');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/server has a problem/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fleet manager');
  });

  it('asks before a changed form is left', async () => {
    await openAccount();
    await pressControl('Name and contact details');
    await fillField('Name', 'Fleet manager');

    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fleet manager');

    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  });
});

describe('password', () => {
  it('asks for a code before it sets the first password of an older session', async () => {
    const app = await openAccount();
    await pressControl(/Set a password/);
    await fillField('New password', PASSWORD);
    await pressControl('Save password');
    expect(getServerAccount(app).password).toBeNull();

    await enterLastCode(app);
    await pressControl('Save password');

    expect(getServerAccount(app).password).toBe(PASSWORD);
    expect(screen.getByRole('button', { name: 'Change password' })).toBeOnTheScreen();
  });

  it.each([
    ['socket set', 'feeler gauge 7', 'That password is not right for this e-mail address.'],
    [PASSWORD, 'short', 'Use at least 8 characters'],
  ])('refuses "%s" with the new password "%s"', async (currentPassword, newPassword, message) => {
    const app = await openAccount(PASSWORD);
    await pressControl('Change password');

    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await pressControl('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getServerAccount(app).password).toBe(PASSWORD);
  });

  it('accepts a code in place of the current password', async () => {
    const app = await openAccount(PASSWORD);
    await pressControl('Change password');

    await pressControl('Use a code instead');
    await enterLastCode(app);
    await fillField('New password', 'feeler gauge 7');
    await pressControl('Save password');

    expect(getServerAccount(app).password).toBe('feeler gauge 7');
  });
});

describe('signed-in phones', () => {
  it('signs out another phone and stays signed in', async () => {
    const app = await startTestApp();
    const { accounts } = app.services.server;
    accounts.createSession(TEST_EMAIL, { deviceName: 'Pixel 9' });
    await app.render('/settings/sessions');

    await pressControl('Sign out Pixel 9');
    await pressSheetButton('Sign out');

    expect(screen.queryByText('Pixel 9')).toBeNull();
    expect(accounts.listSessions(getServerAccount(app))).toMatchObject([
      { deviceName: 'Test phone' },
    ]);
  });

  it('offers a retry while offline', async () => {
    const { services } = await openAccount();
    services.network.setOnline(false);
    await pressControl('Signed-in phones');
    expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();

    services.network.setOnline(true);
    await pressControl('Try again');

    expect(screen.getByText('This phone')).toBeOnTheScreen();
  });
});

it('signs out offline and keeps the log on the phone', async () => {
  const { services } = await openAccount();
  services.network.setOnline(false);

  await pressControl('Sign out');
  await pressSheetButton('Sign out');

  expect(screen.getByRole('button', { name: 'E-mail me a code' })).toBeOnTheScreen();
  expect(services.sqliteFiles.connections.size).toBe(1);
});

describe('account deletion', () => {
  it('removes the account from the server and its log from the phone', async () => {
    const app = await openAccount();
    await pressControl('Delete account');
    expect(screen.getByRole('button', { name: /Export your log first/ })).toBeOnTheScreen();

    await pressControl('E-mail me a code');
    await enterLastCode(app);
    await pressControl('Delete account for good');

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    expect(app.services.server.accounts.findAccount(TEST_EMAIL)).toBeUndefined();
    expect(app.services.sqliteFiles.connections.size).toBe(0);
  });

  it('removes nothing after a wrong password', async () => {
    const { services } = await openAccount(PASSWORD);
    await pressControl('Delete account');

    await fillField('Current password', 'socket set');
    await pressControl('Delete account for good');

    expect(screen.getByRole('alert')).toHaveTextContent(/password is not right/);
    expect(services.server.accounts.findAccount(TEST_EMAIL)).toBeDefined();
    expect(services.sqliteFiles.connections.size).toBe(1);
  });
});
