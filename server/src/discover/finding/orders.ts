import type { ResultsPage } from '@tarima/contract';
import type { Criteria } from '../criteria';
import {
  CHORD,
  IN_PLACE_INDEX,
  IN_SCOPE,
  matches,
  PLACE_CHORD,
  pointsOutwards,
  type Shape,
} from './fragments';

export type OrderName = ResultsPage['order'];

export function orderOf({ origin, city }: Criteria): OrderName {
  if (origin) return 'distance';
  return city ? 'city' : 'alphabetical';
}

/** Every order sorts by these, and keeps those that it has no use for constant. */
export const SORT_KEY = ['tier', 'lat', 'lng', 'city_order', 'standing', 'profile_id'] as const;

export const IS_AFTER_CURSOR = `(${SORT_KEY.join()}) > (${SORT_KEY.map((column) => `$after_${column}`).join()})`;

interface Order {
  /** The sort key of a row, and its `row_id`. */
  readonly key: string;
  /** Rows in order from the cursor on, each with its sort key and whether it `matches`. */
  readonly steps: (shape: Shape) => string;
}

/** Beyond the longest chord, which is 2. */
const UNMAPPED_TIER = 3;

function sortKey({ tier = '0', lat = '0', lng = '0', city_order = `''` }): string {
  return `(${tier})::float8 AS tier, ${lat}::float8 AS lat, ${lng}::float8 AS lng,
    ${city_order}::text AS city_order, s.standing, s.profile_id, s.ctid AS row_id`;
}

/** The best rated first among rows that are otherwise equal. The cursor may be among them. */
function byStanding(shape: Shape, key: string, rows: string, hasCursor: string): string {
  return `(
    SELECT ${key}, ${matches(shape)} AS matches FROM profile_search s
    WHERE ${rows} AND ${IN_SCOPE} AND (s.standing, s.profile_id) >
      (CASE WHEN ${hasCursor} THEN $after_standing::float8 ELSE '-Infinity' END, $after_profile_id)
    ORDER BY s.standing, s.profile_id LIMIT $budget
  )`;
}

function tierByStanding(shape: Shape, tier: number, rows: string): string {
  return byStanding(
    shape,
    sortKey({ tier: `${tier}` }),
    `$after_tier::float8 <= ${tier} AND ${rows}`,
    `$after_tier = ${tier}`,
  );
}

const CURSOR_POINT = '($after_tier::float8, $after_lat::float8, $after_lng::float8)';

function buildStepsByPoint(shape: Shape): string {
  return `
    SELECT here.* FROM (${pointsOutwards(shape, `(chord, lat, lng) >= ${CURSOR_POINT}`)}) p,
    LATERAL ${byStanding(
      shape,
      sortKey({ tier: 'p.chord', lat: 'p.lat', lng: 'p.lng' }),
      's.lat = p.lat AND s.lng = p.lng',
      `(p.chord, p.lat, p.lng) = ${CURSOR_POINT}`,
    )} here`;
}

/** Sorts all places that share a point, which is quick only once labels have left few of them. */
function buildStepsByPlace(shape: Shape): string {
  const key = sortKey({ tier: PLACE_CHORD, lat: 's.lat', lng: 's.lng' });
  return `(
    SELECT *, true AS matches FROM (
      SELECT * FROM (
        SELECT ${key} FROM profile_search s WHERE ${IN_PLACE_INDEX} AND ${matches(shape)} IS TRUE
      ) place
      WHERE ${IS_AFTER_CURSOR} ORDER BY tier FETCH FIRST $limit ROWS WITH TIES
    ) nearest ORDER BY ${SORT_KEY.join()}
  )`;
}

export const ORDERS: Readonly<Record<OrderName, Order>> = {
  distance: {
    key: sortKey({
      tier: `CASE WHEN s.lat IS NULL THEN ${UNMAPPED_TIER} ELSE ${CHORD} END`,
      lat: 'coalesce(s.lat, 0)',
      lng: 'coalesce(s.lng, 0)',
    }),
    steps: (shape) => `
      ${shape.byPlace ? buildStepsByPlace(shape) : buildStepsByPoint(shape)}
      UNION ALL ${tierByStanding(shape, UNMAPPED_TIER, 's.lat IS NULL AND $anywhere')}`,
  },
  city: {
    key: sortKey({ tier: '(s.city_key <> $city_key)::integer' }),
    steps: (shape) => `
      ${tierByStanding(shape, 0, 's.city_key = $city_key')}
      UNION ALL ${tierByStanding(shape, 1, 's.city_key <> $city_key AND NOT $city_only')}`,
  },
  alphabetical: {
    key: sortKey({ city_order: 's.city_order' }),
    steps: (shape) => `
      SELECT ${sortKey({ city_order: 's.city_order' })}, ${matches(shape)} AS matches FROM profile_search s
      WHERE ${IN_SCOPE}
        AND (s.city_order, s.standing, s.profile_id) > ($after_city_order, $after_standing, $after_profile_id)
      ORDER BY s.city_order, s.standing, s.profile_id LIMIT $budget`,
  },
};
