import {
  allOf,
  anyOf,
  holds,
  rarestOf,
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
  readonly gatherBy: 'words' | 'area';
  /** What gathering asks the index of words for. */
  readonly rarest: string;
}

/** How many rows can be gathered in the time that it takes to walk one. */
const WALK_COST = { byPoint: 2, byRow: 1 };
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

export function planFor(criteria: Criteria, wanted: number, byPoint: boolean): Plan {
  const { dictionary, fields, town, unmapped } = criteria;
  const holdsAny = (...labels: string[]): Condition =>
    anyOf(labels.map((label) => labelCondition(label, criteria)));
  const shareOf = (all: readonly Condition[]): number =>
    all.reduce((share, { rows }) => share * Math.min(rows / dictionary.rows, 1), 1);

  const text = textConditions(criteria.words, dictionary);
  const answers = fields.flatMap((test) => test.labels).map((group) => holdsAny(...group));
  const labels = [...answers];
  if (town) labels.push(holdsAny(townLabel(town.id)));
  if (unmapped) labels.push(holdsAny(UNMAPPED_LABEL));
  const rarest = rarestOf([...text, ...labels, holdsAny(scopeLabel(criteria.scope))]);

  const blind = dictionary === NO_DICTIONARY;
  const candidates = blind ? Infinity : dictionary.rows * shareOf(rarest);
  const affordable = Math.floor(candidates / (byPoint ? WALK_COST.byPoint : WALK_COST.byRow));
  // Every walk keeps to its scope and town, and one by point steps over other answers too.
  const steps = wanted / shareOf(byPoint ? text : [...text, ...answers]);
  const budget = steps < affordable ? affordable : 0;

  return {
    words: toQuery([...text, ...labels]),
    labels: toQuery(labels),
    budget: blind ? BLIND_BUDGET : budget,
    gatherBy: candidates > FEW_CANDIDATES && areaOf(criteria).km < SMALL_AREA_KM ? 'area' : 'words',
    rarest: allOf(rarest).tsquery,
  };
}
