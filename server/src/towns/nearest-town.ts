import { distanceKm, type Position } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { TownRow } from './town.entity';

const REACH_KM = 100;
/** GeoNames gives many villages a population of zero. */
const SMALLEST_POPULATION = 500;

const TOWNS_AROUND = 'SELECT * FROM towns ORDER BY point(lng, lat) <-> point($1, $2) LIMIT 30';

/**
 * The town that a position most likely lies in. Distance counts in each town's own radius, so the
 * outskirts of a city belong to it and not to a village that is a little closer.
 */
export function likeliestTown<Row extends TownRow>(towns: Row[], position: Position): Row | null {
  const radiiAway = (town: Row): number =>
    distanceKm(position, town) / Math.sqrt(Math.max(town.population, SMALLEST_POPULATION));
  const inReach = towns.filter((town) => distanceKm(position, town) <= REACH_KM);
  return inReach.sort((a, b) => radiiAway(a) - radiiAway(b))[0] ?? null;
}

export async function nearestTown(db: EntityManager, position: Position): Promise<TownRow | null> {
  const around = await db.query<TownRow[]>(TOWNS_AROUND, [position.lng, position.lat]);
  return likeliestTown(around, position);
}
