import type { Page } from '@playwright/test';

import testLogins from '../../dev/testLogins.json';
import { defineScene } from '../support/scene';
import { fillField, pressButton } from '../support/controls';

const { email, password } = testLogins.free;

async function requestCode(page: Page): Promise<void> {
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'E-mail me a code');
}

async function submitPassword(page: Page, value: string): Promise<void> {
  await pressButton(page, 'Use a password');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', value);
  await pressButton(page, 'Sign in');
}

defineScene('sign-in', { isSignedOut: true });

defineScene('sign-in-offline', {
  isSignedOut: true,
  devState: { isOnline: false },
  async prepare({ page }) {
    await requestCode(page);
    await page.getByRole('alert').waitFor();
  },
});

defineScene('sign-in-wrong-password', {
  isSignedOut: true,
  async prepare({ page }) {
    await submitPassword(page, 'not the password');
    await page.getByRole('alert').waitFor();
  },
});

defineScene('sign-in-code', {
  isSignedOut: true,
  async prepare({ page }) {
    await requestCode(page);
    await fillField(page, 'Code', '4821');
  },
});

defineScene('sign-in-new-password', {
  isSignedOut: true,
  async prepare({ page, server }) {
    await pressButton(page, 'Use a password');
    await fillField(page, 'E-mail', email);
    await pressButton(page, 'Forgot password');
    await fillField(page, 'Code', await server.receiveCode(email));
    await page.getByText('Choose a new password').waitFor();
  },
});

defineScene('sign-in-expired', {
  async prepare({ app, page, server }) {
    server.setState({ errorCode: 'session_ended' });
    await app.navigate('/settings/account');
    await page.getByText('Sign in again').waitFor();
  },
});

defineScene('sign-in-previous-data', {
  async prepare({ page, server: { accounts } }) {
    await page.evaluate(() => devControls.runtime.session.signOut());
    accounts.deleteAccount(accounts.getOrCreateAccount(email));
    accounts.getOrCreateAccount(email).password = password;
    await submitPassword(page, password);
    await page.getByText('Keep the log on this phone?').waitFor();
  },
});
