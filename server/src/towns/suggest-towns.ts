import { foldText, type Town } from '@tarima/contract';
import type { Pool } from 'pg';
import { prepared } from '../database/prepared';
import { HOME_COUNTRY, MAGNITUDES } from './town-names';

/** Stops at the first magnitudes that fill the list, so "s" costs no more than "sevil". */
function heaviestStartingWith(condition: string): string {
  return `
    SELECT n.* FROM unnest(${MAGNITUDES}) AS size, LATERAL (
      SELECT town_id, country, false AS whole, max(weight) AS weight FROM town_names
      WHERE magnitude = size AND name > $1 AND name < $1 || chr(1114111) AND ${condition}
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

interface TownQuery {
  readonly q: string;
  readonly country?: string;
  readonly limit: number;
}

/** Towns of the country first; among them whole names before beginnings, then the largest. */
export async function suggestTowns(
  pool: Pool,
  { q, country = HOME_COUNTRY, limit }: TownQuery,
): Promise<Town[]> {
  const typed = foldText(q);
  return typed ? prepared<Town>(pool, SUGGESTIONS, [typed, country, limit]) : [];
}
