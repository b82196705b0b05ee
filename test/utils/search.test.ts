import { filtersOf, paramsOf, PROFILE_TYPES, searchSchema, WEEKDAYS } from '@tarima/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readParams, writeParams } from '@/utils/params';
import {
  expandChanges,
  getTonightParams,
  SEARCH_RULES,
  toSearch,
  worthFraming,
} from '@/utils/search';

const MADRID = { lat: 40.42, lng: -3.7 };
const GETAFE = { lat: 40.31, lng: -3.73 };
const BILBAO = { lat: 43.26, lng: -2.93 };

const validSearches = fc.record(
  {
    q: fc.constantFrom('luna & sol', 'a,b', '0', 'false', '100% 🎸'),
    type: fc.constantFrom(...PROFILE_TYPES),
    near: fc.integer({ min: 1 }),
    radius_km: fc.constantFrom(0.5, 10, 100),
    min_rating: fc.constantFrom(0, 4.5),
    open_day: fc.constantFrom(...WEEKDAYS),
    open_time: fc.constantFrom('00:00', '21:00'),
    capacity_min: fc.nat(1000),
    price_hour_max: fc.constantFrom('9.50', '15.00'),
    house_pa: fc.constant(true),
    gear: fc.subarray(['drums', 'pa', 'piano'], { minLength: 1 }),
  },
  { requiredKeys: [], noNullPrototype: true },
);

const arbitraryRouteParams = fc.dictionary(
  fc.constantFrom(...Object.keys(SEARCH_RULES), 'lat', 'lng', 'unknown'),
  fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.integer({ min: -5, max: 50 }).map(String),
    fc.constantFrom('true', 'mon', '21:00', 'venue'),
    fc.array(fc.string()),
  ),
);

describe('route parameters', () => {
  test('a search round-trips through its route', () => {
    fc.assert(
      fc.property(validSearches, (search) => {
        expect(readParams(SEARCH_RULES, writeParams(search))).toEqual(search);
      }),
      { seed: 4 },
    );
  });

  test('any link parses to a search that the contract accepts', () => {
    fc.assert(
      fc.property(arbitraryRouteParams, (params) => {
        const search = toSearch(readParams(SEARCH_RULES, params));
        expect(searchSchema.safeParse(search).error).toBeUndefined();
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  test('an invalid parameter is dropped and the others are kept', () => {
    const params = { type: 'venue', min_rating: 'nonsense' };
    expect(readParams(SEARCH_RULES, params)).toEqual({ type: 'venue' });
  });

  test('a chosen town replaces the device position', () => {
    expect(toSearch({ near: 1 }, MADRID)).toEqual({ near: 1 });
  });
});

describe('changing a search', () => {
  test('a new type keeps only the field filters that it supports', () => {
    fc.assert(
      fc.property(validSearches, fc.constantFrom(...PROFILE_TYPES), (search, type) => {
        const changed = { ...search, ...expandChanges({ type }, []) };
        const supported = filtersOf(type).flatMap(paramsOf);
        for (const param of ['capacity_min', 'price_hour_max', 'house_pa', 'gear']) {
          expect(changed[param]).toEqual(supported.includes(param) ? search[param] : undefined);
        }
      }),
      { seed: 4 },
    );
  });

  test('removing a recognised type and town removes their words from the text', () => {
    const recognised = [
      { kind: 'type', type: 'studio', q_without: 'drums Sevilla' },
      { kind: 'town', town: { id: 1 }, q_without: 'studio drums' },
    ];
    expect(expandChanges({ type: undefined, town_id: undefined }, recognised).q).toBe('drums');
  });

  test('a town chosen as `near` replaces the town in the text', () => {
    const recognised = [{ kind: 'town', town: { id: 1 }, q_without: 'venues' }];
    expect(expandChanges({ near: 2 }, recognised)).toEqual({ q: 'venues', near: 2 });
  });
});

test.each([
  ['2027-04-04T04:59', { open_now: true }],
  ['2027-04-04T05:00', { open_day: 'sun', open_time: '21:00' }],
  ['2027-04-05T20:59', { open_day: 'mon', open_time: '21:00' }],
  ['2027-04-05T21:00', { open_now: true }],
])('"Tonight" at %s sets %o', (localTime, expected) => {
  expect(getTonightParams(new Date(localTime))).toEqual(expected);
});

describe('the initial map frame', () => {
  test('an unbounded search frames the searcher and the results around the nearest', () => {
    expect(worthFraming([GETAFE, BILBAO], MADRID)).toEqual([GETAFE, MADRID]);
  });

  test('a distant searcher is left out', () => {
    expect(worthFraming([BILBAO], MADRID)).toEqual([BILBAO]);
  });

  test('a search with a radius frames every result', () => {
    expect(worthFraming([GETAFE, BILBAO], { radius_km: 500 })).toEqual([GETAFE, BILBAO]);
  });
});
