import { centreOfBounds, COUNT_LIMIT, MAX_MARKERS, type SearchMarker } from '@tarima/contract';
import type { Pool } from 'pg';
import { statement } from '../../database/statement';
import type { Criteria } from '../criteria';
import { WHOLE_GLOBE } from './area';
import { CANDIDATES, CHORD, IN_SCOPE, MATCHES, pointsOutwards, walk } from './fragments';
import { runPlan, type Statements } from './run-plan';

const STEPS = `
  SELECT p.lat, p.lng, best.*, best.id IS NOT NULL AS matches
  FROM (${pointsOutwards()}) p LEFT JOIN LATERAL (
    SELECT *, count(*) OVER ()::integer FROM (
      SELECT s.profile_id AS id, s.type, s.display_name FROM profile_search s
      WHERE s.lat = p.lat AND s.lng = p.lng AND ${IN_SCOPE} AND ${MATCHES}
      ORDER BY s.standing, s.profile_id LIMIT ${COUNT_LIMIT + 1}
    ) here LIMIT 1
  ) best ON true`;

function gather(candidates: string): string {
  return `
    SELECT * FROM (
      SELECT DISTINCT ON (s.lat, s.lng) s.lat, s.lng, s.profile_id AS id, s.type, s.display_name,
        least(count(*) OVER (PARTITION BY s.lat, s.lng), ${COUNT_LIMIT + 1})::integer AS count
      FROM ${candidates} WHERE (s.lat IS NOT NULL AND ${IN_SCOPE}) IS TRUE AND ${MATCHES}
      ORDER BY s.lat, s.lng, s.standing, s.profile_id
    ) s ORDER BY ${CHORD}, lat, lng LIMIT $limit`;
}

const MARKERS: Statements<SearchMarker> = {
  walk: statement(walk(STEPS)),
  words: statement(gather(CANDIDATES.words)),
  area: statement(gather(CANDIDATES.area)),
};

/** One marker for each point, outwards from the middle of the map. */
export async function findMarkers(
  pool: Pool,
  criteria: Criteria,
): Promise<{ items: SearchMarker[]; complete: boolean }> {
  const { bounds, town, origin, city } = criteria;
  const from = bounds
    ? centreOfBounds(bounds)
    : (town ?? origin ?? city?.town ?? WHOLE_GLOBE.centre);
  const rows = await runPlan(pool, MARKERS, { criteria, from, limit: MAX_MARKERS + 1 });
  return {
    items: rows.slice(0, MAX_MARKERS).map(({ lat, lng, id, type, display_name, count }) => ({
      lat,
      lng,
      id,
      type,
      display_name,
      count,
    })),
    complete: rows.length <= MAX_MARKERS,
  };
}
