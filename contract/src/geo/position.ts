import { z } from 'zod';

/** About a tenth of a millimetre. */
const SMALLEST_DEGREES = 1e-9;

/** PostgreSQL's arithmetic raises an underflow error on values that are nearly, but not, zero. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < SMALLEST_DEGREES ? 0 : degrees;
}

export const latitude = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitude = z.number().min(-180).max(180).overwrite(flushToZero);

export const positionSchema = z.object({ lat: latitude, lng: longitude });
export type Position = z.infer<typeof positionSchema>;

export const EARTH_RADIUS_KM = 6371;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function distanceKm(from: Position, to: Position): number {
  const north = Math.sin(toRadians(to.lat - from.lat) / 2);
  const east = Math.sin(toRadians(to.lng - from.lng) / 2);
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const halfChord = Math.sqrt(north ** 2 + narrowing * east ** 2);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, halfChord));
}

/** The position of anything that has both coordinates. Zero is a coordinate like any other. */
export function positionOf({
  lat,
  lng,
}: {
  readonly lat?: number | null;
  readonly lng?: number | null;
}): Position | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
