import { describe, expect, it } from 'vitest';

import { colorsByScheme } from './colors';
import { getToneColors, type Tone } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const TONES: Tone[] = ['default', 'subtle', 'primary', 'success', 'warning', 'danger'];
const CHANNELS = [
  { offset: 1, weight: 0.2126 },
  { offset: 3, weight: 0.7152 },
  { offset: 5, weight: 0.0722 },
];

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2) || 'ff', 16) / 255;
}

/** The WCAG relative luminance of `color`, composited over `backdrop` if it is translucent. */
function calculateLuminance(color: string, backdrop = color): number {
  const alpha = readChannel(color, 7);
  return CHANNELS.reduce((sum, { offset, weight }) => {
    const value = alpha * readChannel(color, offset) + (1 - alpha) * readChannel(backdrop, offset);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(text: string, fill: string, backdrop = fill): number {
  const ratio = (calculateLuminance(text) + 0.05) / (calculateLuminance(fill, backdrop) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_scheme, colors) => {
  it.each(TONES)('keeps %s text readable on each surface and on its tint', (tone) => {
    const { foreground, tint } = getToneColors(colors, tone);
    const contrasts = [
      calculateContrast(foreground, colors.background),
      calculateContrast(foreground, colors.surface),
      calculateContrast(foreground, colors.surfaceRaised),
      calculateContrast(foreground, tint, colors.background),
      calculateContrast(foreground, tint, colors.surface),
    ];
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['primary', 'danger'] as const)('keeps the label of a %s button readable', (fill) => {
    expect(calculateContrast(colors.onPrimary, colors[fill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
