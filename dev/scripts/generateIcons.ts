import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { colorsByScheme } from '@/theme/colors';

import { getChromiumLaunchOptions } from '../preview/chromium';
import { PROJECT_DIRECTORY } from '../tools/paths';
import { runScript } from '../tools/runScript';

const ASSETS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
const BACKGROUND = `background: ${colorsByScheme.light.primary}`;

const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 1, style: BACKGROUND },
  // Android masks an adaptive icon to the central two thirds.
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.62, style: '' },
  {
    fileName: 'splash-icon.png',
    size: 512,
    markScale: 1,
    style: `${BACKGROUND}; border-radius: 23%`,
  },
  // Android uses only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', size: 96, markScale: 1.4, style: '' },
];

runScript(async () => {
  const mark = readFileSync(path.join(ASSETS_DIRECTORY, 'source/mark.svg'), 'utf8');
  await using browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { fileName, size, markScale, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<div style="position: fixed; inset: 0; ${style}"><div style="scale: ${markScale}">${mark}</div></div>`,
    );
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, 'images', fileName),
      omitBackground: true,
    });
  }
});
