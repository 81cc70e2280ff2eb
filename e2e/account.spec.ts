import type { Page } from '@playwright/test';

import type { PreviewApp } from '../dev/preview/previewApp';
import { fillField, pressButton, pressSheetButton } from './support/controls';
import { expect, test } from './support/flowTest';
import { requestCode, submitPassword } from './support/signInForm';

const PASSWORD = 'torque wrench 42';

async function expectEmptyGarage(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Add your first vehicle' })).toBeVisible();
}

async function signInByCode({ page, server }: PreviewApp, email: string): Promise<void> {
  await requestCode(page, email);
  await fillField(page, 'Code', await server.receiveCode(email));
}

test('a new user signs in by code, sets a password and signs in with it', async ({ app, page }) => {
  await signInByCode(app, 'first-code@example.com');
  await expectEmptyGarage(page);

  await app.navigate('/settings/account');
  await pressButton(page, /^Set a password/);
  await fillField(page, 'New password', 'password1');
  await pressButton(page, 'Save password');
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save password');
  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();

  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await submitPassword(page, 'First-Code@example.com', PASSWORD);
  await expectEmptyGarage(page);
});

test('a forgotten password is replaced with one code', async ({ page, app, secondApp }) => {
  const email = 'forgot-password@example.com';
  await pressButton(page, 'Use a password');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password');
  await fillField(page, 'Code', await app.server.receiveCode(email));
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save and sign in');
  await expectEmptyGarage(page);

  await submitPassword(secondApp.page, email, PASSWORD);
  await expectEmptyGarage(secondApp.page);
});

test('a phone that another has signed out keeps its log', async ({ page, app, secondApp }) => {
  const email = await app.signIn();
  await secondApp.signIn(email);
  await secondApp.loadDataset('sample');

  await app.navigate('/settings/sessions');
  await pressButton(page, /^Sign out /);
  await pressSheetButton(page, 'Sign out');
  await expect(page.getByRole('status')).toContainText('was signed out');

  await secondApp.open('/settings/account');
  await expect(secondApp.page.getByText('Sign in again')).toBeVisible();
  await signInByCode(secondApp, email);
  await expect(secondApp.page.getByText('Daily Civic')).toBeVisible();
});

test('contact details reach a second phone', async ({ page, app, secondApp }) => {
  await secondApp.signIn(await app.signIn());
  await app.navigate('/settings/profile');
  await fillField(page, 'Home region', 'Ohio');
  await pressButton(page, 'Save');
  await expect(page.getByRole('status')).toHaveText('Details saved');

  await secondApp.navigate('/settings/account');
  await expect(secondApp.page.getByText('Ohio')).toBeVisible();
});

test('a deleted account has no data after a new sign-in', async ({ page, app, server }) => {
  const email = await app.signIn();
  await app.loadDataset('sample');

  await app.navigate('/settings/delete-account');
  await pressButton(page, 'E-mail me a code');
  await fillField(page, 'Code', await server.receiveCode(email));
  await pressButton(page, 'Delete account for good');
  await expect(page.getByRole('status')).toHaveText('Your account was deleted');

  await signInByCode(app, email);
  await expectEmptyGarage(page);
});
