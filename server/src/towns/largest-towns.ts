import { MAX_MAP_TOWNS, type Bounds, type MapTown } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { TownRow } from './town.entity';

/** In square degrees. A wider view names only large towns, which have an index to themselves. */
const WIDE_VIEW = 6;
const IS_LARGE = 'population >= 50000';

const inBox = (west: string, east: string): string =>
  `point(lng, lat) <@ box(point(${west}, :south), point(${east}, :north))`;

export function largestTowns(
  db: EntityManager,
  [west, south, east, north]: Bounds,
): Promise<MapTown[]> {
  const crossesAntimeridian = west > east;
  const within = crossesAntimeridian
    ? `(${inBox(':west', '180')} OR ${inBox('-180', ':east')})`
    : inBox(':west', ':east');
  const area = (east - west + (crossesAntimeridian ? 360 : 0)) * (north - south);

  const towns = db
    .createQueryBuilder(TownRow, 'town')
    .select(['id', 'name', 'lat', 'lng', 'population'])
    .where(within, { west, south, east, north });
  if (area > WIDE_VIEW) towns.andWhere(IS_LARGE);
  return towns
    .orderBy('population', 'DESC')
    .addOrderBy('id')
    .limit(MAX_MAP_TOWNS)
    .getRawMany<MapTown>();
}
