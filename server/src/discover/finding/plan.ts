import { distanceKm, PLACE_TYPES, type Position } from '@tarima/contract';
import {
  allOf,
  anyOf,
  ENTRIES_PER_ROW,
  getSelectivity,
  holds,
  selectRarest,
  sumIndexCosts,
  textConditions,
  type Condition,
} from '../../search/conditions';
import { NO_DICTIONARY } from '../../search/dictionary';
import type { Criteria } from '../criteria';
import { scopeLabel, townLabel, UNMAPPED_LABEL } from '../labels';
import { areaOf } from './area';

/**
 * There are two ways to find a page. A walk reads profiles in order until enough of them match,
 * which is quick when many do. Gathering reads all candidates and sorts them, which is quick when
 * there are few. Both give the same answer, so a wrong guess here costs only time.
 */
export interface Plan {
  /** What a profile's words and labels must satisfy, beyond its scope. */
  readonly words: string | null;
  /** The part of that which is about labels alone. */
  readonly labels: string | null;
  /** How many rows a walk may read before it gives way to gathering. With none, it is not tried. */
  readonly budget: number;
  /** Answers to one type of place are tested in its own index, where a town would not narrow it. */
  readonly byPlace: boolean;
  readonly gatherBy: 'words' | 'area';
  /** What gathering asks the index of words for. */
  readonly rarest: string;
}

/** How many rows can be gathered in the time that it takes to walk one. */
const WALK_COST = { byPoint: 2, byRow: 1 };
/** The steps that it is worth to pass over other towns' points, from inside a town or outside. */
const TOWN_OVERHEAD = { inside: 200, outside: 1500 };
const BLIND_BUDGET = 4000;
const FEW_CANDIDATES = 1000;
const SMALL_AREA_KM = 30;
/** The share of all profiles that is assumed for a label that was not counted. */
const UNCOUNTED_SHARE = 0.1;

function labelCondition(label: string, { dictionary }: Criteria): Condition {
  const condition = holds(label, dictionary);
  return { ...condition, rows: condition.rows || dictionary.rows * UNCOUNTED_SHARE };
}

function toQuery(conditions: readonly Condition[]): string | null {
  return conditions.length > 0 ? allOf(conditions).tsquery : null;
}

function getTownOverhead({ town }: Criteria, from: Position | null): number {
  if (!town || !from) return 0;
  return distanceKm(from, town) < SMALL_AREA_KM ? TOWN_OVERHEAD.inside : TOWN_OVERHEAD.outside;
}

/** `from` is where distances count from, if the order is by distance. */
export function createPlan(criteria: Criteria, limit: number, from: Position | null): Plan {
  const byPoint = from !== null;
  const { dictionary, fields, town, unmapped } = criteria;

  const text = textConditions(criteria.words, dictionary);
  const scope = labelCondition(scopeLabel(criteria.scope), criteria);
  const answers = fields
    .flatMap((test) => test.labels)
    .map((group) => anyOf(group.map((label) => holds(label, dictionary))));
  const location: Condition[] = [];
  if (town) location.push(labelCondition(townLabel(town.id), criteria));
  if (unmapped) location.push(labelCondition(UNMAPPED_LABEL, criteria));

  // Answers correlate with each other and with the type, so they are estimated as one condition.
  const scopeAndAnswers = allOf(selectRarest([scope, ...answers], dictionary));
  const rarest = selectRarest([...text, ...location, scopeAndAnswers], dictionary);
  const hasCounts = dictionary !== NO_DICTIONARY;
  const candidates = hasCounts ? dictionary.rows * getSelectivity(rarest, dictionary) : Infinity;
  const gatherCost = candidates + sumIndexCosts(rarest);
  const affordable = Math.floor(gatherCost / (byPoint ? WALK_COST.byPoint : WALK_COST.byRow));

  // Every walk keeps to its scope and town. A walk by point skips other answers inside the index.
  const rowsPerAnswer = scope.rows / scopeAndAnswers.rows;
  const stepsPerAnswer = byPoint ? Math.max(rowsPerAnswer / ENTRIES_PER_ROW, 1) : rowsPerAnswer;
  const steps = (limit * stepsPerAnswer) / getSelectivity(text, dictionary);
  const budget = steps + getTownOverhead(criteria, from) < affordable ? affordable : 0;
  const isPlaceType = PLACE_TYPES.some((type) => type === criteria.scope);

  return {
    words: toQuery([...text, ...answers, ...location]),
    labels: toQuery([...answers, ...location]),
    budget: hasCounts ? budget : BLIND_BUDGET,
    byPlace: isPlaceType && answers.length > 0 && location.length === 0,
    gatherBy: candidates > FEW_CANDIDATES && areaOf(criteria).km < SMALL_AREA_KM ? 'area' : 'words',
    rarest: allOf(rarest).tsquery,
  };
}
