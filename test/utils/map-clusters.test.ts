import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TOUCH_TARGET } from '@/constants/layout';
import { groupMarkers, indexMarkers } from '@/utils/map-clusters';
import { pointIn } from '@/utils/map-view';
import { createView, nearbyPositions } from './map-arbitraries';

const createMarkers = (positions) =>
  positions.map((position, index) => ({ id: `${index}`, count: 1, ...position }));

const ADJACENT_MARKERS = createMarkers([
  { lat: 40.4, lng: -3.7, count: 3 },
  { lat: 40.40001, lng: -3.7 },
]);

test('every visible marker is either drawn or counted in exactly one cluster', () => {
  fc.assert(
    fc.property(nearbyPositions, (positions) => {
      const { lone, clusters } = groupMarkers(
        indexMarkers(createMarkers(positions)),
        createView(positions),
      );
      expect(clusters.reduce((sum, { count }) => sum + count, lone.length)).toBe(positions.length);
    }),
    { seed: 3 },
  );
});

test('a cluster counts profiles, not markers', () => {
  const { clusters } = groupMarkers(indexMarkers(ADJACENT_MARKERS), createView(ADJACENT_MARKERS));
  expect(clusters).toMatchObject([{ count: 4 }]);
});

test('expanding a cluster separates markers a metre apart by more than a touch target', () => {
  const index = indexMarkers(ADJACENT_MARKERS);
  const [cluster] = groupMarkers(index, createView(ADJACENT_MARKERS)).clusters;
  const view = { ...createView(ADJACENT_MARKERS), zoom: cluster.opensAt };

  const [first, second] = groupMarkers(index, view).lone.map(({ position }) =>
    pointIn(view, position),
  );
  expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(TOUCH_TARGET);
});
