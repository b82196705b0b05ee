// SQL that the statements for results and for markers share. `s` is a row of profile_search, and the
// named values are those of `Values`. One that is null switches its condition off.

const MINUTE_OF_THE_WEEK = `
  (floor(date_part('epoch', (now() AT TIME ZONE s.time_zone) - timestamp '2024-01-01') / 60)::integer % 10080)`;

function inBounds(row: string): string {
  return `($south::float8 IS NULL OR ${row}.lat BETWEEN $south AND $north AND CASE
    WHEN $west::float8 <= $east THEN ${row}.lng BETWEEN $west AND $east
    ELSE ${row}.lng >= $west OR ${row}.lng <= $east END)`;
}

export const IN_SCOPE = 's.type_number BETWEEN $first_type AND $last_type';

/** Every filter, cheapest first. None of it can use an index, so the choice of one stays ours. */
export const MATCHES = `(
  NOT s.hidden
  AND ($min_rating::float8 IS NULL OR s.rating_avg >= $min_rating)
  AND ($words::tsquery IS NULL OR s.words @@ $words)
  AND ${inBounds('s')}
  AND ($open_minute::integer IS NULL OR s.open_minutes @> $open_minute)
  AND (NOT $open_now OR NOT isempty(s.open_minutes) AND s.open_minutes @> ${MINUTE_OF_THE_WEEK})
  AND ($answers::jsonpath IS NULL OR s.answers @? $answers)
  AND ($circle_reach::float8 IS NULL OR s.lat IS NOT NULL
    AND globe_point(0, s.lat, s.lng) <-> globe_point(0, $circle_lat, $circle_lng) <= $circle_reach)
)`;

const START = '(SELECT globe_point($globe, $from_lat, $from_lng))';

/** The straight line from the start to a row, through a globe of radius 1. */
export const CHORD = `globe_point($globe, s.lat, s.lng) <-> ${START}`;

const POINTS_IN_AREA = `
  search_points p
  WHERE spot <@ (SELECT cube_enlarge(globe_point($globe, $area_lat, $area_lng), $area_reach, 3))`;

/**
 * Rows of `chord`, `lat` and `lng`, in that order. The limit is never reached: it makes the planner
 * sort equally distant points as they come from the index, instead of reading them all first.
 */
export function pointsOutwards(condition = 'true'): string {
  return `
    SELECT * FROM (
      SELECT * FROM (
        SELECT spot <-> ${START} AS chord, lat, lng FROM ${POINTS_IN_AREA} ORDER BY chord OFFSET 0
      ) nearest ORDER BY chord, lat, lng LIMIT (SELECT NULL::bigint)
    ) p WHERE ${condition} AND ${inBounds('p')}`;
}

/** Ways to gather candidates in no order: from the index of words, or of points. */
export const CANDIDATES = {
  words: '(SELECT * FROM profile_search WHERE words @@ $rarest::tsquery) s',
  area: `
    (SELECT lat, lng FROM ${POINTS_IN_AREA} AND ${inBounds('p')}) p,
    LATERAL (SELECT * FROM profile_search s WHERE lat = p.lat AND lng = p.lng AND ${IN_SCOPE} OFFSET 0) s`,
};

/**
 * Takes matches from `rows`, which come in order, until there are enough. It gives up after
 * `$budget` rows, and says so with a last row that is `spent`.
 */
export function walk(rows: string): string {
  return `
    SELECT * FROM (
      SELECT *, row_number() OVER (ROWS UNBOUNDED PRECEDING) = $budget AS spent FROM (${rows}) steps LIMIT $budget
    ) walked
    WHERE matches OR spent LIMIT $limit`;
}
