import { MAX_MAP_TOWNS, type Bounds, type MapTown } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { TownRow } from './town.entity';

/** In square degrees. A wider view looks first at large towns, which have their own index. */
const WIDE_VIEW = 6;
const IS_LARGE = 'population >= 50000';
/** With fewer large towns than this in a wide view, small towns are listed too. */
const MIN_LARGE_TOWN_COUNT = 15;

const inBox = (west: string, east: string): string =>
  `point(lng, lat) <@ box(point(${west}, :south), point(${east}, :north))`;

export async function findLargestTowns(
  db: EntityManager,
  [west, south, east, north]: Bounds,
): Promise<MapTown[]> {
  const crossesAntimeridian = west > east;
  const within = crossesAntimeridian
    ? `(${inBox(':west', '180')} OR ${inBox('-180', ':east')})`
    : inBox(':west', ':east');
  const area = (east - west + (crossesAntimeridian ? 360 : 0)) * (north - south);

  const query = db
    .createQueryBuilder(TownRow, 'town')
    .select(['id', 'name', 'lat', 'lng', 'population'])
    .addSelect(`'town'`, 'kind')
    .where(within, { west, south, east, north })
    .orderBy({ population: 'DESC', id: 'ASC' })
    .limit(MAX_MAP_TOWNS);
  const largeTowns =
    area > WIDE_VIEW ? await query.clone().andWhere(IS_LARGE).getRawMany<MapTown>() : [];
  return largeTowns.length >= MIN_LARGE_TOWN_COUNT ? largeTowns : query.getRawMany<MapTown>();
}
