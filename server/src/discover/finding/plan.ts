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
import type { CANDIDATES } from './fragments';

/**
 * There are two ways to find a page. A walk reads profiles in order until enough of them match,
 * which is quick when many do. Gathering reads all candidates and sorts them, which is quick when
 * there are few. Both give the same answer, so a wrong guess here costs only time.
 */
export interface Plan {
  /** What a profile's words and labels must satisfy, beyond its scope. */
  readonly words: string | null;
  /** How many rows a walk may read before it gives way to gathering. With none, it is not tried. */
  readonly budget: number;
  readonly gatherBy: keyof typeof CANDIDATES;
  /** What gathering asks the index of words for. */
  readonly rarest: string;
}

/** How many rows can be gathered in the time that it takes to walk one. */
const WALK_COST = 2;
const BLIND_BUDGET = 4000;
const FEW_CANDIDATES = 1000;
const SMALL_AREA_KM = 30;
/** The share of all profiles that is assumed for a label that was not counted. */
const UNCOUNTED_SHARE = 0.1;

function labelCondition(label: string, { dictionary }: Criteria): Condition {
  const condition = holds(label, dictionary);
  return { ...condition, rows: condition.rows || dictionary.rows * UNCOUNTED_SHARE };
}

function conditionsOf(criteria: Criteria): Condition[] {
  const { words, fields, town, unmapped, dictionary } = criteria;
  const labelGroups = fields.flatMap(({ labels }) => labels);
  if (town) labelGroups.push([townLabel(town.id)]);
  if (unmapped) labelGroups.push([UNMAPPED_LABEL]);
  return [
    ...textConditions(words, dictionary),
    ...labelGroups.map((group) => anyOf(group.map((label) => labelCondition(label, criteria)))),
  ];
}

export function planFor(criteria: Criteria, wanted: number): Plan {
  const { dictionary } = criteria;
  const shareOf = (all: readonly Condition[]): number =>
    all.reduce((share, { rows }) => share * Math.min(rows / dictionary.rows, 1), 1);

  const conditions = conditionsOf(criteria);
  const rarest = rarestOf([...conditions, labelCondition(scopeLabel(criteria.scope), criteria)]);
  const blind = dictionary === NO_DICTIONARY;
  const candidates = blind ? Infinity : dictionary.rows * shareOf(rarest);
  const affordable = Math.floor(candidates / WALK_COST);
  const worthWalking = wanted / shareOf(conditions) < affordable;

  return {
    words: conditions.length > 0 ? allOf(conditions).tsquery : null,
    budget: blind ? BLIND_BUDGET : Number(worthWalking) * affordable,
    gatherBy: candidates > FEW_CANDIDATES && areaOf(criteria).km < SMALL_AREA_KM ? 'area' : 'words',
    rarest: allOf(rarest).tsquery,
  };
}
