import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { createRingSvg } from '@/services/widget/widgetGraphics';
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

/** The picture in Android's widget picker. Bars stand for the text, so it suits every language. */
function createWidgetPreviewHtml(): string {
  const { surface, text, textSubtle, statusOk } = colorsByScheme.dark;
  const createBar = (left: number, top: number, width: number, color: string) =>
    `<div style="position: fixed; left: ${left}px; top: ${top}px; width: ${width}px; height: 22px; border-radius: 11px; background: ${color}"></div>`;
  return [
    `<div style="position: fixed; inset: 0; border-radius: 48px; background: ${surface}"></div>`,
    `<div style="position: fixed; left: 36px; top: 36px; width: 170px">${createRingSvg(92, statusOk)}</div>`,
    `<div style="position: fixed; left: 36px; top: 36px; width: 170px; text-align: center; font: 600 60px/170px sans-serif; color: ${text}">92</div>`,
    createBar(232, 88, 180, text),
    createBar(232, 132, 120, textSubtle),
    createBar(36, 304, 220, text),
    createBar(36, 348, 130, statusOk),
    createBar(36, 392, 280, textSubtle),
  ].join('');
}

runScript(async () => {
  const mark = readFileSync(path.join(ASSETS_DIRECTORY, 'source/mark.svg'), 'utf8');
  await using browser = await chromium.launch(getChromiumLaunchOptions());
  const images = [
    ...ICONS.map(({ fileName, size, markScale, style }) => ({
      fileName,
      size,
      html: `<div style="position: fixed; inset: 0; ${style}"><div style="scale: ${markScale}">${mark}</div></div>`,
    })),
    { fileName: 'widget-preview.png', size: 450, html: createWidgetPreviewHtml() },
  ];
  for (const { fileName, size, html } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(html);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, 'images', fileName),
      omitBackground: true,
    });
  }
});
