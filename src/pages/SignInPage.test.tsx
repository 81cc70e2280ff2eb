import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedVehicle } from '../../dev/testing/builders';
import { enterLastCode } from '../../dev/testing/codeField';
import { fillField, pressControl, waitUntilSettled } from '../../dev/testing/controls';
import { launchTestApp, startTestApp, type TestApp } from '../../dev/testing/testApp';
import { TEST_EMAIL } from '../../dev/testing/testRuntime';

const PASSWORD = ' torque wrench 42 ';
const EMPTY_GARAGE_TEXT = 'Add your first vehicle';

async function openSignIn(): Promise<TestApp> {
  const app = await launchTestApp();
  app.services.server.accounts.getOrCreateAccount(TEST_EMAIL).password = PASSWORD;
  await app.render('/');
  return app;
}

async function requestCode(email = TEST_EMAIL): Promise<void> {
  await fillField('E-mail', email);
  await pressControl('E-mail me a code');
}

async function submitPassword(password: string): Promise<void> {
  await pressControl('Use a password');
  await fillField('E-mail', TEST_EMAIL);
  await fillField('Password', password);
  await pressControl('Sign in');
}

function countRequests(app: TestApp, request: string): number {
  return app.services.server.requestLog.filter((entry) => entry === request).length;
}

describe('sign-in by code', () => {
  it('opens the Garage as soon as a pasted code is complete', async () => {
    const app = await openSignIn();
    await requestCode(` ${TEST_EMAIL} `);
    const code = app.services.server.getLastCode(TEST_EMAIL);

    await fillField('Code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText(EMPTY_GARAGE_TEXT)).toBeOnTheScreen();
  });

  it('refuses a malformed address without a request', async () => {
    const app = await openSignIn();
    await requestCode('owner@example');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like you@example.com');
    expect(app.services.server.requestLog).toEqual([]);
  });

  it('sends one code for a double tap', async () => {
    const app = await openSignIn();
    await fillField('E-mail', TEST_EMAIL);
    const button = screen.getByRole('button', { name: 'E-mail me a code' });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitUntilSettled();

    expect(countRequests(app, 'POST /auth/code/request')).toBe(1);
  });

  it('spends one attempt on a wrong code, even after a seventh digit', async () => {
    const app = await openSignIn();
    await requestCode();
    const wrongCode =
      app.services.server.getLastCode(TEST_EMAIL) === '000000' ? '111111' : '000000';

    await fillField('Code', wrongCode);
    await fillField('Code', `${wrongCode}7`);

    expect(screen.getByRole('alert')).toHaveTextContent(/That code is not right/);
    expect(countRequests(app, 'POST /auth/code/verify')).toBe(1);
  });

  it('offers a new code only after 30 seconds, and again only after 30 more', async () => {
    const app = await openSignIn();
    await requestCode();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressControl('Send a new code');

    expect(countRequests(app, 'POST /auth/code/request')).toBe(2);
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('keeps the address after going back from the code', async () => {
    await openSignIn();
    await requestCode();

    await pressControl('Back');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
  });

  it('explains that there is no connection, and succeeds once there is one', async () => {
    const { services } = await openSignIn();
    services.network.setOnline(false);
    await requestCode();
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be reached/);

    services.network.setOnline(true);
    await pressControl('E-mail me a code');

    expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  });
});

describe('sign-in by password', () => {
  it('sends the password untrimmed and opens the Garage', async () => {
    await openSignIn();
    await submitPassword(PASSWORD);

    expect(await screen.findByText(EMPTY_GARAGE_TEXT)).toBeOnTheScreen();
  });

  it('reports a wrong password and keeps what was typed', async () => {
    await openSignIn();
    await submitPassword('socket set');

    expect(screen.getByRole('alert')).toHaveTextContent(/password is not right/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('socket set');
  });

  it('reports a log that cannot be opened', async () => {
    const { services } = await openSignIn();
    jest.spyOn(services.sqliteFiles, 'open').mockRejectedValue(new Error('disk I/O error'));

    await submitPassword(PASSWORD);

    expect(screen.getByRole('alert')).toHaveTextContent(/Your log could not be opened/);
  });

  it('asks for an update when the log is from a newer version', async () => {
    const app = await startTestApp();
    app.services.server.accounts.getOrCreateAccount(TEST_EMAIL).password = PASSWORD;
    await app.database.write((transaction) => transaction.run('pragma user_version = 999'));
    await app.runtime.session.signOut();
    await app.render('/');

    await submitPassword(PASSWORD);

    expect(screen.getByRole('alert')).toHaveTextContent(/Install the latest version/);
  });
});

describe('forgot password', () => {
  async function openResetStep(): Promise<TestApp> {
    const app = await openSignIn();
    await pressControl('Use a password');
    await fillField('E-mail', TEST_EMAIL);
    await pressControl('Forgot password');
    await enterLastCode(app);
    return app;
  }

  it('sets a new password with the one code', async () => {
    const { services } = await openResetStep();

    await fillField('New password', 'feeler gauge 7');
    await pressControl('Save and sign in');

    expect(await screen.findByText(EMPTY_GARAGE_TEXT)).toBeOnTheScreen();
    expect(services.server.accounts.findAccount(TEST_EMAIL)?.password).toBe('feeler gauge 7');
  });

  it('signs in with the old password unchanged after "Not now"', async () => {
    const { services } = await openResetStep();

    await pressControl('Not now');

    expect(await screen.findByText(EMPTY_GARAGE_TEXT)).toBeOnTheScreen();
    expect(services.server.accounts.findAccount(TEST_EMAIL)?.password).toBe(PASSWORD);
  });
});

describe('after the server has lost the account', () => {
  async function openExpiredSession(): Promise<TestApp> {
    const app = await startTestApp();
    const { accounts } = app.services.server;
    await seedVehicle(app.database, { name: 'Work van' });
    accounts.deleteAccount(accounts.getOrCreateAccount(TEST_EMAIL));
    await app.render('/settings/account');
    await screen.findByText('Sign in again');
    return app;
  }

  async function signInAgain(): Promise<void> {
    const app = await openExpiredSession();
    await pressControl('E-mail me a code');
    await enterLastCode(app);
  }

  it('explains the sign-out and fills in the address', async () => {
    await openExpiredSession();

    expect(screen.getByText(/Everything you logged is still on it/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
  });

  it('keeps the earlier log on request', async () => {
    await signInAgain();

    await pressControl('Keep it and back it up');

    expect(await screen.findByText('Work van')).toBeOnTheScreen();
  });

  it('erases the earlier log only after a second confirmation', async () => {
    await signInAgain();

    await pressControl('Erase it and start fresh');
    await pressControl('Erase for good');

    expect(await screen.findByText(EMPTY_GARAGE_TEXT)).toBeOnTheScreen();
  });
});
