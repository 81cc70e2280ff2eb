import path from 'node:path';

import type { Settings } from '@/services/settings/settings';

import { PHONE_CONTEXT_OPTIONS } from '../../dev/preview/chromium';
import type { PreviewApp } from '../../dev/preview/previewApp';
import { PROJECT_DIRECTORY } from '../../dev/tools/paths';
import { getScrollOverflow, scaleText, waitForStableLayout } from './pageLayout';

interface Variant {
  name: string;
  colorScheme: 'dark' | 'light';
  viewport?: { width: number; height: number };
  language?: Settings['language'];
  /** Grows the viewport to show what would otherwise need scrolling. */
  isFullHeight?: boolean;
  textScale?: number;
}

const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_FULL_HEIGHT = 2400;

const VARIANTS: Variant[] = [
  { name: 'dark', colorScheme: 'dark' },
  { name: 'light', colorScheme: 'light' },
  { name: 'small-light', colorScheme: 'light', viewport: SMALL_VIEWPORT },
  { name: 'small-dark', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { name: 'full', colorScheme: 'dark', isFullHeight: true },
  { name: 'german', colorScheme: 'dark', language: 'de' },
  // Scaled text cannot be restored, so this variant comes last.
  { name: 'large-text', colorScheme: 'dark', textScale: 2 },
];

/** The variants that the comma-separated `VARIANTS` variable names, or all of them. */
function getSelectedVariants(): Variant[] {
  const allNames = VARIANTS.map((variant) => variant.name);
  const selectedNames = process.env.VARIANTS?.split(',') ?? allNames;
  const unknownName = selectedNames.find((name) => !allNames.includes(name));
  if (unknownName)
    throw new Error(`VARIANTS has "${unknownName}", which is not one of ${allNames.join(', ')}.`);
  return VARIANTS.filter((variant) => selectedNames.includes(variant.name));
}

async function applyVariant(app: PreviewApp, variant: Variant): Promise<void> {
  const { page } = app;
  const viewport = variant.viewport ?? PHONE_CONTEXT_OPTIONS.viewport;
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(viewport);
  await app.setSettings({ language: variant.language ?? 'system' });
  await waitForStableLayout(page);

  if (variant.isFullHeight) {
    const height = Math.min(viewport.height + (await getScrollOverflow(page)), MAX_FULL_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
    await waitForStableLayout(page);
  }
  if (variant.textScale) {
    await scaleText(page, variant.textScale);
    await waitForStableLayout(page);
  }
}

/** Writes screenshots/SCENE.VARIANT.png for each variant of the current screen. */
export async function captureVariants(app: PreviewApp, sceneName: string): Promise<void> {
  for (const variant of getSelectedVariants()) {
    await applyVariant(app, variant);
    const fileName = `${sceneName}.${variant.name}.png`;
    await app.page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'screenshots', fileName) });
  }
}
