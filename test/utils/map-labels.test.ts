import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeLabels } from '@/utils/map-labels';

const WIDTH = 100;
const createBox = (x) => ({ x, y: 0, width: WIDTH, height: 20 });
const createLabel = (xs) => ({ candidates: xs.map(createBox) });

test('a label takes its first candidate that is free', () => {
  const placed = placeLabels([createLabel([0, 200, 400])], [createBox(50)]);
  expect(placed).toMatchObject([{ box: { x: 200 } }]);
});

test('of two overlapping labels, the later one is dropped', () => {
  expect(placeLabels([createLabel([0]), createLabel([60])], [])).toMatchObject([{ box: { x: 0 } }]);
});

test('no placed label overlaps an obstacle or another label', () => {
  const labelLists = fc.array(fc.array(fc.nat(600), { maxLength: 3 }).map(createLabel));
  fc.assert(
    fc.property(labelLists, fc.nat(600), (labels, obstacleX) => {
      const placed = placeLabels(labels, [createBox(obstacleX)]);
      const xs = [obstacleX, ...placed.map(({ box }) => box.x)].sort((a, b) => a - b);
      const gaps = xs.slice(1).map((x, index) => x - xs[index]);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(WIDTH);
    }),
    { seed: 3 },
  );
});
