import type { Page } from '@playwright/test';

import { fillField, pressButton } from './controls';

export async function requestCode(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'E-mail me a code');
}

export async function submitPassword(page: Page, email: string, password: string): Promise<void> {
  await pressButton(page, 'Use a password');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}
