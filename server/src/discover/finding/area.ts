import {
  centreOfBounds,
  distanceKm,
  EARTH_RADIUS_KM,
  type Bounds,
  type Position,
} from '@tarima/contract';
import type { Criteria } from '../criteria';

type Circle = NonNullable<Criteria['circle']>;

const HALF_WAY_ROUND_KM = Math.PI * EARTH_RADIUS_KM;
export const WHOLE_GLOBE: Circle = { centre: { lat: 0, lng: 0 }, km: HALF_WAY_ROUND_KM };

/** The straight line under so many kilometres of surface, on a globe of radius 1. */
export function toChord(km: number): number {
  return 2 * Math.sin(Math.min(km, HALF_WAY_ROUND_KM) / EARTH_RADIUS_KM / 2);
}

function circleAround(bounds: Bounds): Circle {
  const [west, south, east, north] = bounds;
  const width = east - west + (west > east ? 360 : 0);
  if (width > 180) return WHOLE_GLOBE;

  const centre = centreOfBounds(bounds);
  const corners: Position[] = [south, north].map((lat) => ({ lat, lng: west }));
  return { centre, km: Math.max(...corners.map((corner) => distanceKm(centre, corner))) };
}

/** A circle that holds every result with coordinates. */
export function areaOf({ circle = WHOLE_GLOBE, bounds }: Criteria): Circle {
  const around = bounds ? circleAround(bounds) : WHOLE_GLOBE;
  return around.km < circle.km ? around : circle;
}
