import { expect, it } from 'vitest';

import {
  constrainZoom,
  findTargetIndex,
  fitIntoViewport,
  NO_ZOOM,
  scaleAround,
} from './zoomGeometry';

const viewport = { width: 400, height: 600 };

it('fits tall and wide images into the viewport', () => {
  expect(fitIntoViewport(0.25, viewport)).toEqual({ width: 150, height: 600 });
  expect(fitIntoViewport(2, viewport)).toEqual({ width: 400, height: 200 });
});

it('keeps the focal point fixed', () => {
  expect(scaleAround(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

it('limits the scale to between 1 and 6', () => {
  expect(scaleAround(NO_ZOOM, 0.5, NO_ZOOM).scale).toBe(1);
  expect(scaleAround(NO_ZOOM, 20, NO_ZOOM).scale).toBe(6);
});

it('stops at the edge of the image, and centers an axis on which it fits', () => {
  const image = { width: 150, height: 600 };

  expect(constrainZoom({ scale: 2, x: 80, y: -900 }, image, viewport)).toEqual({
    scale: 2,
    x: 0,
    y: -300,
  });
});

it.each([
  [1, -0.4, 1],
  [1, -0.6, 2],
  [1, 0.6, 0],
  [0, -5, 1],
  [0, 0.9, 0],
  [2, -0.9, 2],
])('settles from page %i after a drag of %d pages on page %i', (index, fraction, expected) => {
  expect(findTargetIndex(index, fraction, 3)).toBe(expected);
});
