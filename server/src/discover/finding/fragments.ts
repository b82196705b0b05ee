// SQL that the statements for results and for markers share. `s` is a row of profile_search and `p`
// one of search_points. `runPlan` supplies the `$names`; one that is null switches its condition off.

/** Which of the optional parts a statement has. Unused ones would cost time even when switched off. */
export interface Shape {
  /** It has a filter that words and labels cannot express. */
  readonly measured: boolean;
  /** It has labels that a point must hold. */
  readonly labelled: boolean;
  /** A nearest-first walk goes over places instead of points. */
  readonly byPlace: boolean;
}

/** The year 2024 began on a Monday. */
const MINUTE_OF_THE_WEEK = `
  (floor(date_part('epoch', (now() AT TIME ZONE s.time_zone) - timestamp '2024-01-01') / 60)::integer % 10080)`;

function inBounds(row: string): string {
  return `($south::float8 IS NULL OR ${row}.lat BETWEEN $south AND $north AND CASE
    WHEN $west::float8 <= $east THEN ${row}.lng BETWEEN $west AND $east
    ELSE ${row}.lng >= $west OR ${row}.lng <= $east END)`;
}

export const IN_SCOPE = 's.type_number BETWEEN $first_type AND $last_type';

const MEASURES = `
  AND ($min_rating::float8 IS NULL OR s.rating_avg >= $min_rating)
  AND ${inBounds('s')}
  AND ($open_minute::integer IS NULL OR s.open_minutes @> $open_minute)
  AND ($answers::jsonpath IS NULL OR s.answers @? $answers)
  AND (NOT $open_now OR NOT isempty(s.open_minutes) AND s.open_minutes @> ${MINUTE_OF_THE_WEEK})
  AND ($circle_reach::float8 IS NULL OR s.lat IS NOT NULL
    AND globe_point(0, s.lat, s.lng) <-> globe_point(0, $circle_lat, $circle_lng) <= $circle_reach)`;

/** Every filter but the scope. None of it can use an index, so the choice of one stays ours. */
export function matches({ measured }: Shape): string {
  return `(NOT s.hidden AND ($words::tsquery IS NULL OR s.words @@ $words) ${measured ? MEASURES : ''})`;
}

/** Cards are large, so they are read last, by the physical address of each `hit`. */
export const CARD_OF_HIT = '(SELECT card FROM profile_search WHERE ctid = hit.row_id)';

const START = '(SELECT globe_point($globe, $from_lat, $from_lng))';

/** The straight line from the start to a row, through a globe of radius 1. */
export const CHORD = `globe_point($globe, s.lat, s.lng) <-> ${START}`;

const AREA = '(SELECT cube_enlarge(globe_point($globe, $area_lat, $area_lng), $area_reach, 3))';

function pointsInArea({ labelled }: Shape): string {
  return `search_points p WHERE spot <@ ${AREA} ${labelled ? 'AND labels @@ $labels::tsquery' : ''}`;
}

/**
 * Rows of `chord`, `lat` and `lng`, in that order. The limit is no limit: it makes the planner sort
 * equally distant points as they come from the index, instead of reading every point first.
 */
export function pointsOutwards(shape: Shape, condition = 'true'): string {
  return `
    SELECT * FROM (
      SELECT * FROM (
        SELECT spot <-> ${START} AS chord, lat, lng FROM ${pointsInArea(shape)} ORDER BY chord OFFSET 0
      ) nearest ORDER BY chord, lat, lng LIMIT (SELECT NULL::bigint)
    ) p WHERE ${condition} AND ${inBounds('p')}`;
}

const PLACE_SPOT = 'globe_point(s.type_number, s.lat, s.lng)';

/** Equals `CHORD` within a single type, in the form that `profile_search_place_idx` orders by. */
export const PLACE_CHORD = `${PLACE_SPOT} <-> ${START}`;

/** The conditions that `profile_search_place_idx` evaluates. */
export const IN_PLACE_INDEX = `
  s.type_number < 100 AND s.lat IS NOT NULL AND ${PLACE_SPOT} <@ ${AREA} AND s.words @@ $words::tsquery`;

/** Rows to gather from, in no order: those that the index of words offers, or that of points. */
export function candidates(shape: Shape, by: 'words' | 'area'): string {
  if (by === 'words') {
    return `(SELECT ctid, * FROM profile_search s WHERE words @@ $rarest::tsquery AND (${IN_SCOPE}) IS TRUE) s`;
  }
  return `
    (SELECT lat, lng FROM ${pointsInArea(shape)} AND ${inBounds('p')}) p,
    LATERAL (SELECT ctid, * FROM profile_search s WHERE lat = p.lat AND lng = p.lng AND ${IN_SCOPE} OFFSET 0) s`;
}

/**
 * Takes matches from `steps`, which come in order, until there are enough. It gives up after
 * `$budget` rows, and says so with a last row that is `spent`.
 */
export function walk(steps: string): string {
  return `
    SELECT * FROM (
      SELECT *, row_number() OVER (ROWS UNBOUNDED PRECEDING) = $budget AS spent
      FROM (${steps}) steps LIMIT $budget
    ) walked
    WHERE matches OR spent LIMIT $limit`;
}
