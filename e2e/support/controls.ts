import type { Locator, Page } from '@playwright/test';

// Role locators skip the screens lower in the stack, which stay in the DOM.

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Presses a button of the open bottom sheet, whose label the screen beneath may repeat. */
export function pressSheetButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function fillTotal(page: Page, text: string): Promise<void> {
  await pressButton(page, /^Edit total/);
  await fillField(page, 'Total', text);
}

export function findVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}
