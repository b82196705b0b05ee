import { paramsOf, type Loosening, type SearchParam } from '@tarima/contract';
import type { Pool } from 'pg';
import type { TypedWord } from '../search/typed-words';
import type { Criteria } from './criteria';
import { countProfiles } from './finding/find-profiles';
import type { Reading } from './reading/read-search';
import { textWithout } from './reading/spans';

interface Filter extends Pick<Loosening, 'filter' | 'without'> {
  readonly isSet: boolean;
  /** The criteria's values when it is not. */
  readonly unset: Partial<Criteria>;
  /** The words of the text that set it. */
  readonly words?: readonly TypedWord[];
}

/** Each costs a query, and a search with more filters than this has not been built by hand. */
const MOST_TRIED = 12;

function optional(
  criteria: Criteria,
  key: keyof Criteria,
  filter: Filter['filter'],
  without: SearchParam[],
): Filter {
  return { filter, without, isSet: (criteria[key] ?? null) !== null, unset: { [key]: undefined } };
}

function filtersIn({ criteria, text }: Reading): Filter[] {
  const { fields, scope } = criteria;
  const townWords = text.town?.kind === 'town' ? text.town.words : [];
  return [
    optional(criteria, 'circle', 'radius_km', ['radius_km']),
    optional(criteria, 'bounds', 'bounds', ['bounds']),
    { ...optional(criteria, 'town', 'town', ['town_id']), words: townWords },
    optional(criteria, 'open', 'open', ['open_now', 'open_day', 'open_time']),
    optional(criteria, 'minRating', 'min_rating', ['min_rating']),
    ...fields.map((test) => ({
      filter: test.field.key,
      without: paramsOf(test.field),
      isSet: true,
      unset: { fields: fields.filter((other) => other !== test) },
    })),
    {
      filter: 'type',
      without: ['type', 'places_only'],
      isSet: scope !== 'all',
      unset: { scope: 'all' },
      words: text.type?.words,
    },
    {
      filter: 'text',
      without: [],
      isSet: text.rest.length > 0,
      unset: { words: [] },
      words: text.rest,
    },
  ];
}

/** For a search that finds nothing: each filter without which it would find something. */
export async function waysToLoosen(pool: Pool, reading: Reading): Promise<Loosening[]> {
  const tried = filtersIn(reading)
    .filter(({ isSet }) => isSet)
    .slice(0, MOST_TRIED);
  const ways: Loosening[] = [];
  for (const { filter, without, unset, words = [] } of tried) {
    const count = await countProfiles(pool, { ...reading.criteria, ...unset });
    if (count > 0) ways.push({ filter, without, q: textWithout(reading.text.words, words), count });
  }
  return ways;
}
