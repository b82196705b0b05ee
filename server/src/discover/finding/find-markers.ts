import { centreOfBounds, COUNT_LIMIT, MAX_MARKERS, type SearchMarker } from '@tarima/contract';
import type { Pool } from 'pg';
import type { Criteria } from '../criteria';
import { WHOLE_GLOBE } from './area';
import { CHORD, IN_SCOPE, matches, pointsOutwards } from './fragments';
import { runPlan } from './run-plan';
import { defineStatements } from './statements';

const MARKERS = defineStatements<SearchMarker>({
  select: '*',
  steps: (shape) => `
    SELECT p.lat, p.lng, best.*, best.id IS NOT NULL AS matches
    FROM (${pointsOutwards(shape)}) p LEFT JOIN LATERAL (
      SELECT *, count(*) OVER ()::integer FROM (
        SELECT s.profile_id AS id, s.type, s.display_name FROM profile_search s
        WHERE s.lat = p.lat AND s.lng = p.lng AND ${IN_SCOPE} AND ${matches(shape)}
        ORDER BY s.standing, s.profile_id LIMIT ${COUNT_LIMIT + 1}
      ) here LIMIT 1
    ) best ON true`,
  gather: (shape, candidates) => `
    SELECT * FROM (
      SELECT DISTINCT ON (s.lat, s.lng) s.lat, s.lng, s.profile_id AS id, s.type, s.display_name,
        least(count(*) OVER (PARTITION BY s.lat, s.lng), ${COUNT_LIMIT + 1})::integer AS count
      FROM ${candidates} WHERE (s.lat IS NOT NULL) IS TRUE AND ${matches(shape)}
      ORDER BY s.lat, s.lng, s.standing, s.profile_id
    ) s ORDER BY ${CHORD}, lat, lng LIMIT $limit`,
});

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
