import { z } from 'zod';
import { declareRoutes, id, idParams, pageOf, pageQuery } from '../core';
import { markerSchema, resultCount, resultSchema, resultsPageSchema, shelfSchema } from './results';
import { requirePairs, searcherShape, searchSchema, searchShape } from './search';

export const MAX_SAVED_PLACES = 500;

const { lat, lng } = searcherShape;

export const discoverRoutes = declareRoutes({
  searchProfiles: {
    method: 'GET',
    path: '/discover',
    access: 'member',
    summary: 'Profiles by text, type and filters, the nearest or those of a city first',
    query: z.object({ ...searchShape, ...pageQuery.shape }).superRefine(requirePairs),
    output: resultsPageSchema,
  },
  countProfiles: {
    method: 'GET',
    path: '/discover/count',
    access: 'member',
    summary: 'How many profiles a search finds. 101 stands for more than 100',
    query: searchSchema,
    output: z.object({ count: resultCount }),
  },
  listMarkers: {
    method: 'GET',
    path: '/discover/markers',
    access: 'member',
    summary: 'The points at which a search finds profiles, outwards from the middle of `bounds`',
    query: searchSchema,
    output: z.object({
      items: z.array(markerSchema),
      /** False if there are more, further out. */
      complete: z.boolean(),
    }),
  },
  listShelves: {
    method: 'GET',
    path: '/discover/shelves',
    access: 'member',
    summary: 'Short lists for the start page. Empty ones are left out',
    query: z.object(searcherShape).superRefine(requirePairs),
    output: z.object({ items: z.array(shelfSchema) }),
  },
  listSavedPlaces: {
    method: 'GET',
    path: '/saved-places',
    access: 'member',
    summary: "The caller's private shortlist, the last saved first",
    query: z.object({ lat, lng, ...pageQuery.shape }).superRefine(requirePairs),
    output: pageOf(resultSchema),
  },
  listSavedPlaceIds: {
    method: 'GET',
    path: '/saved-places/ids',
    access: 'member',
    summary: 'The ids of every profile on the shortlist',
    output: z.object({ ids: z.array(id) }),
  },
  savePlace: {
    method: 'PUT',
    path: '/saved-places/:id',
    access: 'member',
    summary: 'Puts a profile on the shortlist',
    params: idParams,
    rate: 'reaction',
  },
  unsavePlace: {
    method: 'DELETE',
    path: '/saved-places/:id',
    access: 'member',
    summary: 'Takes a profile off the shortlist',
    params: idParams,
    rate: 'reaction',
  },
});
