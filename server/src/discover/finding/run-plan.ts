import type { Position } from '@tarima/contract';
import type { Pool } from 'pg';
import type { Criteria } from '../criteria';
import { answersPath } from '../reading/field-tests';
import { numbersOf } from '../scopes';
import { areaOf, toChord } from './area';
import { createPlan } from './plan';
import type { Statements, Values } from './statements';

/** Keeps points on the very edge of an area inside it, whatever the rounding. */
const MARGIN = 1e-9;

function valuesOf(criteria: Criteria, from: Position | null): Values {
  const { circle, bounds, open } = criteria;
  const [west, south, east, north] = bounds ?? [];
  const area = areaOf(criteria);
  return {
    from_lat: from?.lat,
    from_lng: from?.lng,
    area_lat: area.centre.lat,
    area_lng: area.centre.lng,
    area_reach: toChord(area.km) + MARGIN,
    circle_lat: circle?.centre.lat,
    circle_lng: circle?.centre.lng,
    circle_reach: circle && toChord(circle.km),
    west,
    south,
    east,
    north,
    anywhere: !circle && !bounds,
    min_rating: criteria.minRating,
    open_now: open === 'now',
    open_minute: open === 'now' ? null : open,
    answers: answersPath(criteria.fields, criteria.currency),
  };
}

function isMeasured({ circle, bounds, minRating, open, fields }: Criteria): boolean {
  const comparesAnswers = fields.some(({ conditions }) => conditions.length > 0);
  return comparesAnswers || (circle ?? bounds ?? minRating ?? open) !== undefined;
}

interface Question {
  readonly criteria: Criteria;
  /** Where distances count from. */
  readonly from: Position | null;
  readonly limit: number;
  readonly values?: Values;
}

export async function runPlan<Row>(
  pool: Pool,
  statements: Statements<Row>,
  question: Question,
): Promise<Row[]> {
  const { from, limit } = question;
  // Only places have opening hours.
  const onlyPlaces = question.criteria.scope === 'all' && question.criteria.open !== undefined;
  const criteria: Criteria = onlyPlaces
    ? { ...question.criteria, scope: 'places' }
    : question.criteria;

  const plan = createPlan(criteria, limit, from);
  const values = Object.assign(
    valuesOf(criteria, from),
    numbersOf(criteria.scope),
    question.values,
    plan,
    { limit },
  );
  const shape = {
    measured: isMeasured(criteria),
    labelled: plan.labels !== null,
    byPlace: plan.byPlace,
  };
  if (plan.budget > 0) {
    const rows = await statements('walk', shape)(pool, values);
    if (!rows.at(-1)?.spent) return rows;
  }
  return statements(plan.gatherBy, shape)(pool, values);
}
