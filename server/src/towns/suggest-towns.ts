import { foldText, type Town } from '@tarima/contract';
import type { Pool } from 'pg';
import { prepared } from '../database/prepared';
import { LAST_CHARACTER } from '../search/corpus';
import { HOME_COUNTRY, MAGNITUDES } from './town-names';

/** Stops at the first magnitudes that fill the list, so "s" costs no more than "sevil". */
function heaviestStartingWith(condition: string): string {
  return `
    SELECT n.* FROM unnest(${MAGNITUDES}) AS size, LATERAL (
      SELECT town_id, country, false AS whole, max(weight) AS weight FROM town_names
      WHERE magnitude = size AND name > $1 AND name < $1 || '${LAST_CHARACTER}' AND ${condition}
      GROUP BY town_id, country ORDER BY weight DESC, town_id
    ) n LIMIT $3`;
}

const SUGGESTIONS = `
  SELECT t.id, t.name, t.region, t.country, t.lat, t.lng, t.time_zone
  FROM (
    SELECT town_id, country = $2 AS at_home, bool_or(whole) AS whole, max(weight) AS weight
    FROM (
      SELECT town_id, country, true AS whole, weight FROM town_names
      WHERE magnitude = ANY (${MAGNITUDES}) AND name = $1
      UNION ALL (${heaviestStartingWith('country = $2')})
      UNION ALL (${heaviestStartingWith('country <> $2')})
    ) named
    GROUP BY town_id, country ORDER BY at_home DESC, whole DESC, weight DESC, town_id LIMIT $3
  ) best JOIN towns t ON t.id = best.town_id
  ORDER BY at_home DESC, whole DESC, weight DESC, town_id`;

const MOST_NAMESAKES = 200;

interface TownQuery {
  readonly q: string;
  readonly country?: string;
  readonly limit: number;
}

/**
 * Towns of the country first; among them whole names before beginnings, then the largest. A region
 * may follow the name, as in "Mieres, Girona".
 */
export async function suggestTowns(
  pool: Pool,
  { q, country = HOME_COUNTRY, limit }: TownQuery,
): Promise<Town[]> {
  const [name, region] = q.split(/[,(]/).map(foldText);
  if (!name) return [];
  if (!region) return prepared<Town>(pool, SUGGESTIONS, [name, country, limit]);

  const namesakes = await prepared<Town>(pool, SUGGESTIONS, [name, country, MOST_NAMESAKES]);
  return namesakes
    .filter((town) =>
      foldText(`${town.name} ${town.region} ${town.country}`).includes(` ${region}`),
    )
    .slice(0, limit);
}
