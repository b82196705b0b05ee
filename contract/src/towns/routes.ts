import { z } from 'zod';
import { declareRoutes, pageOf, PAGE_SIZE, queryNumber } from '../core';
import { latitude, longitude, queryBounds } from '../geo';
import { cityName, countryCode, mapTownSchema, townId, townSchema } from './town';

const USUAL_SUGGESTIONS = 10;

export const townRoutes = declareRoutes({
  suggestTowns: {
    method: 'GET',
    path: '/towns',
    access: 'member',
    summary: 'Towns with a name that starts with `q`, those of `country` first. One page only',
    query: z.object({
      q: cityName,
      country: countryCode.optional(),
      limit: queryNumber(z.number().int().min(1).max(PAGE_SIZE.max)).default(USUAL_SUGGESTIONS),
    }),
    output: pageOf(townSchema),
  },
  getNearestTown: {
    method: 'GET',
    path: '/towns/nearest',
    access: 'member',
    summary: 'The town that a position lies in or near, if any',
    query: z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) }),
    output: z.object({ town: townSchema.nullable() }),
  },
  listLargestTowns: {
    method: 'GET',
    path: '/towns/largest',
    access: 'member',
    summary: 'The towns to name on a map of `bounds`, the largest first, then its city districts',
    query: z.object({ bounds: queryBounds }),
    output: z.object({ items: z.array(mapTownSchema) }),
  },
  getTown: {
    method: 'GET',
    path: '/towns/:id',
    access: 'member',
    summary: 'One town',
    params: z.object({ id: queryNumber(townId) }),
    output: townSchema,
  },
});
