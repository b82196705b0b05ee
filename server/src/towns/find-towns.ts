import { cacheQuery } from '../database/cache-query';
import { prepared } from '../database/prepared';
import { buildTownsNamedSql } from './town-names';
import type { TownRow } from './town.entity';

/** The gazetteer never changes, so cached rows need no expiry. */
const CACHE_LIMITS = { maxSize: 5000 };

const TOWNS_BY_NAME = `${buildTownsNamedSql('$1', '$2')} LIMIT 5`;

export const findTown = cacheQuery(CACHE_LIMITS, async (pool, id: number) => {
  const [town] = await prepared<TownRow>(pool, 'SELECT * FROM towns WHERE id = $1', [id]);
  return town ?? null;
});

/** The likeliest first, for someone in `country`. */
export const findTownsByName = cacheQuery(
  CACHE_LIMITS,
  (pool, foldedName: string, country: string) =>
    prepared<TownRow>(pool, TOWNS_BY_NAME, [foldedName, country]),
);
