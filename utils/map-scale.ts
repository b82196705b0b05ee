import { EARTH_RADIUS_KM, toRadians } from '@tarima/contract';
import type { Formats } from './formats';
import { TILE_SIZE, type Camera } from './map-view';

/** The longest round distance (1, 2 or 5 and zeros) within `room` points, and its length. */
export function roundDistance(camera: Camera, room: number): { km: number; length: number } {
  const parallelKm = 2 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(camera.centre.lat));
  const kmPerPoint = parallelKm / (TILE_SIZE * 2 ** camera.zoom);
  const most = room * kmPerPoint;
  const unit = 10 ** Math.floor(Math.log10(most));
  const km = unit * ([5, 2].find((digit) => digit * unit <= most) ?? 1);
  return { km, length: km / kmPerPoint };
}

/** A round distance needs no decimals: "2 km", where a measured one is "2.0 km". */
export function formatScaleDistance(km: number, formats: Formats): string {
  return km < 1 ? formats.distance(km) : `${formats.number(km)}\u00a0km`;
}
