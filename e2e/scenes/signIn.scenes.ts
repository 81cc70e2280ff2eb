import testLogins from '../../dev/testLogins.json';
import { defineScene } from '../support/scene';
import { fillField, pressButton } from '../support/controls';
import { requestCode, submitPassword } from '../support/signInForm';

const { email, password } = testLogins.free;

defineScene('sign-in', { isSignedOut: true });

defineScene('sign-in-offline', {
  isSignedOut: true,
  devState: { isOnline: false },
  async prepare({ page }) {
    await requestCode(page, email);
    await page.getByRole('alert').waitFor();
  },
});

defineScene('sign-in-wrong-password', {
  isSignedOut: true,
  async prepare({ page }) {
    await submitPassword(page, email, 'not the password');
    await page.getByRole('alert').waitFor();
  },
});

defineScene('sign-in-code', {
  isSignedOut: true,
  async prepare({ page }) {
    await requestCode(page, email);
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
    await submitPassword(page, email, password);
    await page.getByText('Keep the log on this phone?').waitFor();
  },
});
