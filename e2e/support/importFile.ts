import type { Page } from '@playwright/test';

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function pickImportFile(
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Import) (a|another) file$/ }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
