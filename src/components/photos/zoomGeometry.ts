export interface Size {
  width: number;
  height: number;
}

/** Measured from the center of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's center, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** The largest size with `aspectRatio` that fits into `viewport`. */
export function fitIntoViewport(aspectRatio: number, viewport: Size): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Scales by `factor`, within the limits, and keeps the image still at `focus`. */
export function scaleAround(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
  };
}

/** Keeps the image's edges outside the viewport, and centers it on an axis where it fits. */
export function constrainZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (image.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** The page to settle on after a drag of `pageFraction` pages, where positive is to the right. */
export function findTargetIndex(index: number, pageFraction: number, pageCount: number): number {
  'worklet';
  return clampValue(index - clampValue(Math.round(pageFraction), -1, 1), 0, pageCount - 1);
}
