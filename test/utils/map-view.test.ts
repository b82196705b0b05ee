import { distanceKm } from '@tarima/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roundDistance } from '@/utils/map-scale';
import { isInSight, pointIn, positionIn, ZOOM } from '@/utils/map-view';
import { createView, nearbyPositions } from './map-arbitraries';

test('a fitted camera shows every position outside the covered insets', () => {
  const covered = { top: 60, bottom: 180 };
  fc.assert(
    fc.property(nearbyPositions, (positions) => {
      const view = createView(positions, covered);
      expect(positions.filter((position) => !isInSight(view, position, covered))).toEqual([]);
    }),
    { seed: 3 },
  );
});

test('a position round-trips through screen coordinates to within a metre', () => {
  fc.assert(
    fc.property(nearbyPositions, (positions) => {
      const view = createView(positions);
      for (const position of positions) {
        expect(distanceKm(position, positionIn(view, pointIn(view, position)))).toBeLessThan(0.001);
      }
    }),
    { seed: 3 },
  );
});

test('a fitted camera spans the antimeridian instead of the whole globe', () => {
  const { centre, zoom } = createView([
    { lat: -16.8, lng: 179.9 },
    { lat: -16.8, lng: -179.9 },
  ]);
  expect(Math.abs(centre.lng)).toBeCloseTo(180);
  expect(zoom).toBe(11);
});

test('latitude 0, longitude 0 is a position like any other', () => {
  const origin = { lat: 0, lng: 0 };
  expect(createView([origin])).toMatchObject({ centre: origin, zoom: ZOOM.street });
});

test('the scale bar is a round distance that decreases away from the equator', () => {
  const getScale = (lat) => roundDistance({ centre: { lat, lng: 0 }, zoom: 12 }, 80);
  expect(getScale(0)).toEqual({ km: 2, length: expect.closeTo(52.4, 1) });
  expect(getScale(60)).toEqual({ km: 1, length: expect.closeTo(52.4, 1) });
});
