import type { Page } from '@playwright/test';

import { pressButton, pressSheetButton } from './controls';

interface Receipt {
  heading: string;
  /** Each line's left and right text. An empty line is a rule, and the last line is bold. */
  lines: [string, string][];
  /** The color of the surface that the paper lies on. */
  surfaceColor: string;
  tiltDegrees: number;
}

export const RECEIPTS: Receipt[] = [
  {
    heading: 'MAIN STREET AUTO',
    lines: [
      ['01/09/2027', 'RO 48213'],
      ['2018 HONDA CIVIC', '68,400 MI'],
      ['', ''],
      ['0W-20 OIL 4 QT', '33.96'],
      ['OIL FILTER', '9.99'],
      ['LABOR', '25.00'],
      ['', ''],
      ['SUBTOTAL', '68.95'],
      ['SALES TAX', '5.69'],
      ['TOTAL', '$74.64'],
    ],
    surfaceColor: '#6b4f3a',
    tiltDegrees: -2,
  },
  {
    heading: 'MULTI-POINT CHECK',
    lines: [
      ['FRONT PADS', '4 MM'],
      ['REAR PADS', '7 MM'],
      ['TREAD, FRONT', '6/32'],
      ['TREAD, REAR', '7/32'],
      ['BATTERY', '12.6 V'],
      ['COOLANT', 'OK'],
      ['', ''],
      ['NEXT SERVICE', '74,600 MI'],
    ],
    surfaceColor: '#30343b',
    tiltDegrees: 3,
  },
  {
    heading: 'CUSTOMER COPY',
    lines: [
      ['01/09/2027', '10:42 AM'],
      ['CARD', '**** 0000'],
      ['ENTRY', 'CONTACTLESS'],
      ['', ''],
      ['APPROVED', '004417'],
      ['AMOUNT', '$74.64'],
    ],
    surfaceColor: '#8a8f8c',
    tiltDegrees: -4,
  },
];

/** Draws a photo of `receipt` in the page, with an aspect ratio of 3:4, and returns the JPEG. */
export async function drawReceipt(page: Page, receipt: Receipt, width = 900): Promise<Buffer> {
  const base64 = await page.evaluate(
    ({ heading, lines, surfaceColor, tiltDegrees, scale }) => {
      const size = { width: 900 * scale, height: 1200 * scale };
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      context.scale(scale, scale);
      context.fillStyle = surfaceColor;
      context.fillRect(0, 0, 900, 1200);

      context.translate(450, 90);
      context.rotate((tiltDegrees * Math.PI) / 180);
      const paper = context.createLinearGradient(-320, 0, 320, 1000);
      paper.addColorStop(0, '#fbfaf5');
      paper.addColorStop(1, '#dedbd1');
      Object.assign(context, { fillStyle: paper, shadowColor: '#0009', shadowBlur: 30 });
      context.fillRect(-320, 0, 640, 420 + lines.length * 58);

      Object.assign(context, { fillStyle: '#2b2b30', shadowBlur: 0, textAlign: 'center' });
      context.font = 'bold 48px monospace';
      context.fillText(heading, 0, 110);
      lines.forEach(([left, right], index) => {
        const y = 200 + index * 58;
        context.font = index === lines.length - 1 ? 'bold 36px monospace' : '30px monospace';
        context.textAlign = 'left';
        context.fillText(left || '-'.repeat(30), -270, y);
        context.textAlign = 'right';
        context.fillText(right, 270, y);
      });
      for (let bar = 0; bar < 40; bar += 1) {
        context.fillRect(-200 + bar * 10, 230 + lines.length * 58, 2 + ((bar * bar) % 7), 100);
      }
      return canvas.toDataURL('image/jpeg').split(',')[1]!;
    },
    { ...receipt, scale: width / 900 },
  );
  return Buffer.from(base64, 'base64');
}

/** Adds `images` to the open record form, and waits until they are converted. */
export async function pickImages(page: Page, images: Buffer[]): Promise<void> {
  await pressButton(page, 'Add photos');
  const fileChooser = page.waitForEvent('filechooser');
  await pressSheetButton(page, 'Choose from library');
  await (
    await fileChooser
  ).setFiles(images.map((buffer) => ({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer })));
  await page.getByRole('button', { name: `Remove photo ${images.length}` }).waitFor();
}

export async function pickReceipts(page: Page, count = RECEIPTS.length): Promise<void> {
  const receipts = RECEIPTS.slice(0, count);
  await pickImages(page, await Promise.all(receipts.map((receipt) => drawReceipt(page, receipt))));
}
