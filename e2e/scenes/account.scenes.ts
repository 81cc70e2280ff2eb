import testLogins from '../../dev/testLogins.json';
import { fillField, pressButton } from '../support/controls';
import { defineScene } from '../support/scene';

const { email, password } = testLogins.free;

defineScene('account', { path: '/settings/account' });

defineScene('account-long-text', {
  async prepare({ app, page, server }) {
    Object.assign(server.accounts.getOrCreateAccount(email).profile, {
      displayName: 'Fleet manager of the northern depot and its two outposts',
      phoneNumber: '+1 202 555 0100',
      homeRegion: 'Upper Peninsula of Michigan',
    });
    await app.navigate('/settings/account');
    await page.getByText('Upper Peninsula').waitFor();
  },
});

defineScene('account-sign-out', {
  path: '/settings/account',
  prepare: ({ page }) => pressButton(page, 'Sign out'),
});

defineScene('account-profile-offline', {
  path: '/settings/profile',
  devState: { isOnline: false },
  async prepare({ page }) {
    await fillField(page, 'Name', 'Fleet manager');
    await pressButton(page, 'Save');
    await page.getByRole('alert').waitFor();
  },
});

defineScene('account-profile-discard', {
  path: '/settings/profile',
  async prepare({ page }) {
    await fillField(page, 'Name', 'Fleet manager');
    await pressButton(page, 'Back');
  },
});

defineScene('account-password', {
  path: '/settings/password',
  async prepare({ page }) {
    await fillField(page, 'Current password', password);
    await fillField(page, 'New password', 'short');
    await pressButton(page, 'Save password');
  },
});

defineScene('account-sessions', {
  async prepare({ app, page, server }) {
    server.accounts.createSession(email, { deviceName: 'Pixel 9' });
    server.accounts.createSession(email, { deviceName: 'iPhone 16 Pro Max' });
    await app.navigate('/settings/sessions');
    await page.getByText('Pixel 9').waitFor();
  },
});

defineScene('account-sessions-offline', {
  path: '/settings/sessions',
  devState: { isOnline: false },
});

defineScene('account-delete', { path: '/settings/delete-account' });

defineScene('account-delete-code', {
  path: '/settings/delete-account',
  async prepare({ page }) {
    await pressButton(page, 'Use a code instead');
    await fillField(page, 'Code', '482193');
  },
});
