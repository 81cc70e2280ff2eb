import type { ItemStatus } from '@/domain/itemHealth';

const RING_RADIUS = 45;

/** Strokes inside a filled circle of a 16 by 16 view box. */
const STATUS_GLYPH_PATHS: Record<ItemStatus, string> = {
  ok: 'M4.8 8.2l2.2 2.2 4.2-4.6',
  due_soon: 'M8 4.2V8.4h3',
  overdue: 'M8 4.2v4.4M8 11.6v.1',
  unknown: 'M5 8h6',
};

function createSvg(size: number, elements: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" fill="none" stroke-linecap="round" stroke-linejoin="round">${elements}</svg>`;
}

/** The arc starts at twelve o'clock and covers `score` percent of the circle. */
export function createRingSvg(score: number, color: string): string {
  const circumference = 2 * Math.PI * RING_RADIUS;
  const circle = `<circle cx="50" cy="50" r="${RING_RADIUS}" stroke="${color}" stroke-width="9"`;
  const dashes = `${((circumference * score) / 100).toFixed(1)} ${circumference.toFixed(1)}`;
  const arc = `${circle} stroke-dasharray="${dashes}" transform="rotate(-90 50 50)"/>`;
  return createSvg(100, `${circle} stroke-opacity="0.16"/>${score > 0 ? arc : ''}`);
}

export function createStatusSvg(status: ItemStatus, color: string, glyphColor: string): string {
  return createSvg(
    16,
    `<circle cx="8" cy="8" r="8" fill="${color}"/><path d="${STATUS_GLYPH_PATHS[status]}" stroke="${glyphColor}" stroke-width="1.8"/>`,
  );
}

export function createGaugeSvg(color: string): string {
  return createSvg(
    32,
    `<path d="M6.8 26.2a13 13 0 1 1 18.4 0M16 17l5.5-6" stroke="${color}" stroke-width="3"/>`,
  );
}
