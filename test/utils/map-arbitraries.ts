import { wrapLongitude } from '@tarima/contract';
import fc from 'fast-check';
import { cameraFraming } from '@/utils/map-view';

const MAP_SIZE = { width: 390, height: 600 };

const createDegreesArbitrary = (limit) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((thousandths) => thousandths / 1000);

/** Positions within five degrees of a centre at any longitude, so some straddle the antimeridian. */
export const nearbyPositions = fc
  .tuple(
    createDegreesArbitrary(60),
    createDegreesArbitrary(180),
    fc.array(fc.tuple(createDegreesArbitrary(5), createDegreesArbitrary(5)), { minLength: 1 }),
  )
  .map(([lat, lng, offsets]) =>
    offsets.map(([north, east]) => ({ lat: lat + north, lng: wrapLongitude(lng + east) })),
  );

/** A phone-sized view whose camera fits `positions`. */
export function createView(positions, covered) {
  return { ...MAP_SIZE, ...cameraFraming(positions, { ...MAP_SIZE, ...covered }) };
}
