import { z } from 'zod';
import { line, problem, queryFlag, queryNumber } from '../core';
import { latitude, longitude, queryBounds } from '../geo';
import { currencySchema } from '../money';
import { profileTypeSchema, WEEKDAYS } from '../profiles';
import { clockTimeSchema } from '../time';
import { cityName, townId } from '../towns';
import { fieldParamsShape } from './field-filters';

export const SEARCH_TEXT_LIMIT = { max: 120 } as const;
const MAX_RADIUS_KM = 20_000;

/** Where the searcher is. It orders results and leaves none out. */
export const searcherShape = {
  lat: queryNumber(latitude).optional(),
  lng: queryNumber(longitude).optional(),
  near: queryNumber(townId)
    .optional()
    .describe('A town whose centre stands in for `lat` and `lng`'),
  city: cityName
    .optional()
    .describe("Comes first without a position. By default the acting profile's"),
};

export const searchShape = {
  ...searcherShape,
  q: line(SEARCH_TEXT_LIMIT).optional(),
  type: profileTypeSchema.optional(),
  places_only: queryFlag
    .optional()
    .describe('Any of the six kinds of place, unless a type is named'),
  town_id: queryNumber(townId).optional().describe('Only profiles of this town'),
  radius_km: queryNumber(z.number().positive().max(MAX_RADIUS_KM))
    .optional()
    .describe("From the position or, without one, from the centre of the searcher's town"),
  bounds: queryBounds.optional().describe('Only profiles within `west,south,east,north`'),
  unmapped: queryFlag.optional().describe('Only profiles without coordinates'),
  min_rating: queryNumber(z.number().min(0).max(5)).optional(),
  open_now: queryFlag.optional(),
  open_day: z.enum(WEEKDAYS).optional(),
  open_time: clockTimeSchema
    .optional()
    .describe("Open on `open_day` at this time by the place's own clock"),
  currency: currencySchema
    .optional()
    .describe('Of price filters. By default that of the searched town or the searcher'),
  ...fieldParamsShape,
};

const PAIRS = [
  ['lat', 'lng'],
  ['open_day', 'open_time'],
] as const;

/** Parameters that mean nothing alone. */
export function requirePairs(query: Record<string, unknown>, context: z.RefinementCtx): void {
  for (const pair of PAIRS) {
    const missing = pair.filter((param) => query[param] === undefined);
    if (missing.length === 1) context.addIssue({ ...problem('required'), path: missing });
  }
}

export const searchSchema = z.object(searchShape).superRefine(requirePairs);
export type Search = z.output<typeof searchSchema>;
export type SearchParam = keyof Search;
