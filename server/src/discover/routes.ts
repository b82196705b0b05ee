import { discoverRoutes, positionOf } from '@tarima/contract';
import { defineFeature } from '../feature';
import { recountJob } from '../search/recount-words';
import { findMarkers } from './finding/find-markers';
import { countProfiles } from './finding/find-profiles';
import { reindexProfiles } from './indexing/index-profile';
import { sweepPoints } from './indexing/points';
import { PROFILES } from './labels';
import { presentResults } from './present';
import { readSearch } from './reading/read-search';
import { SavedPlaceRow } from './saved-place.entity';
import { listSavedPlaceIds, pageSavedPlaces, savePlace, unsavePlace } from './saved-places';
import { searchProfiles } from './search-profiles';
import { listShelves } from './shelves';

export const discover = defineFeature(discoverRoutes, {
  entities: [SavedPlaceRow],
  jobs: [recountJob(PROFILES), sweepPoints, reindexProfiles],
  handlers: (context) => {
    const { db, pool, settings } = context;
    return {
      searchProfiles: ({ caller, query }) => searchProfiles(context, caller, query),
      countProfiles: async ({ caller, query }) => {
        const { criteria } = await readSearch(pool, caller, query);
        return { count: await countProfiles(pool, criteria) };
      },
      listMarkers: async ({ caller, query }) => {
        const { criteria } = await readSearch(pool, caller, query);
        return findMarkers(pool, criteria);
      },
      listShelves: async ({ caller, query }) => ({
        items: await listShelves(context, caller, query),
      }),
      listSavedPlaces: async ({ caller, query }) => {
        const { items, next_cursor } = await pageSavedPlaces(context, caller.user_id, query);
        return { items: presentResults(settings, items, positionOf(query)), next_cursor };
      },
      listSavedPlaceIds: async ({ caller }) => ({
        ids: await listSavedPlaceIds(context, caller.user_id),
      }),
      savePlace: ({ caller, params }) =>
        savePlace(db, { user_id: caller.user_id, profile_id: params.id }),
      unsavePlace: ({ caller, params }) =>
        unsavePlace(db, { user_id: caller.user_id, profile_id: params.id }),
    };
  },
});
