import { z } from 'zod';
import { queryNumber } from '../core';
import { latitude, longitude, type Position } from './position';

/** An area of the map, edges included. It crosses the antimeridian when `west` exceeds `east`. */
export type Bounds = readonly [west: number, south: number, east: number, north: number];

const edges = z
  .tuple([
    queryNumber(longitude),
    queryNumber(latitude),
    queryNumber(longitude),
    queryNumber(latitude),
  ])
  .refine(([, south, , north]) => south <= north);

/** `west,south,east,north` in a query string. */
export const queryBounds: z.ZodType<Bounds, Bounds | string> = z.preprocess(
  (value: Bounds | string) => (typeof value === 'string' ? value.split(',') : value),
  edges,
);

/** The bounds that hold this one point and nothing else. */
export function boundsAt({ lat, lng }: Position): Bounds {
  return [lng, lat, lng, lat];
}

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Brings a map's view onto the globe: a map that was dragged round it counts on past 180°. */
export function wrapBounds([west, south, east, north]: Bounds): Bounds {
  const [from, to] = east - west >= 360 ? [-180, 180] : [wrapLongitude(west), wrapLongitude(east)];
  return [from, Math.max(south, -90), to, Math.min(north, 90)];
}

export function centreOfBounds([west, south, east, north]: Bounds): Position {
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude((west + east + (west > east ? 360 : 0)) / 2),
  };
}
