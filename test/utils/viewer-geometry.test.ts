import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clampOffset, getSwipeDirection, getZoomOffset } from '@/utils/viewer-geometry';

const VIEWPORT = { width: 400, height: 800 };
const FAR_OFFSET = { x: 9999, y: 9999 };

test('a zoomed landscape picture that is shorter than the viewport moves only sideways', () => {
  const picture = { width: 2000, height: 1000 };

  expect(clampOffset(FAR_OFFSET, 2.5, picture, VIEWPORT)).toEqual({ x: 300, y: 0 });
});

test('a zoomed picture that is narrower than the viewport moves only vertically', () => {
  const picture = { width: 500, height: 2000 };

  expect(clampOffset(FAR_OFFSET, 1.5, picture, VIEWPORT)).toEqual({ x: 0, y: 200 });
});

test('zooming keeps the same pixel under the focus', () => {
  const coordinate = fc.integer({ min: -800, max: 800 });
  const vector = fc.record({ x: coordinate, y: coordinate });
  const scale = fc.double({ min: 1, max: 5, noNaN: true });
  const property = fc.property(vector, vector, scale, scale, (offset, focus, before, after) => {
    const pixel = {
      x: (focus.x - 200 - offset.x) / before,
      y: (focus.y - 400 - offset.y) / before,
    };

    const { x, y } = getZoomOffset(offset, after / before, focus, VIEWPORT);

    expect(200 + x + pixel.x * after).toBeCloseTo(focus.x);
    expect(400 + y + pixel.y * after).toBeCloseTo(focus.y);
  });
  fc.assert(property, { seed: 5 });
});

test.each([
  [100, 0],
  [101, 1],
  [-101, -1],
])('a drag of %i along 400 has the direction %i', (distance, expected) => {
  expect(getSwipeDirection(distance, 400)).toBe(expected);
});
