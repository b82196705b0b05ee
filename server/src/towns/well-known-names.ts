import { cacheQuery } from '../database/cache-query';

/** Villages are called Luna, Sol and Rock, so a bare word is taken for a town only from this size up. */
export const WELL_KNOWN_POPULATION = 20_000;

const NAMES = `
  SELECT string_agg(DISTINCT n.name, ',') AS names
  FROM town_names n JOIN towns t ON t.id = n.town_id WHERE t.population >= ${WELL_KNOWN_POPULATION}`;

/** Folded. The gazetteer never changes, so they are read once, and most texts then need no query. */
export const getWellKnownNames = cacheQuery(
  { maxSize: 1 },
  async (pool): Promise<ReadonlySet<string>> => {
    const { rows } = await pool.query<{ names: string }>(NAMES);
    return new Set(rows[0]?.names.split(','));
  },
);
