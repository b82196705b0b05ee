import { marketplaceRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { loadPost } from '../posts/load-posts';
import { recountJob } from '../search/recount-words';
import { listingCorpus } from './corpus';
import { ListingRow } from './listing.entity';
import { listMyListings, setListingState } from './my-listings';
import { searchListings } from './search-listings';

export const marketplace = defineFeature(marketplaceRoutes, {
  entities: [ListingRow],
  jobs: [recountJob(listingCorpus)],
  handlers: (context) => ({
    listMarketplace: ({ caller, query }) => searchListings(context, caller, query),
    listMyListings: ({ caller, query }) => listMyListings(context, caller, query),
    setListingState: async ({ caller, params, body }) => {
      await setListingState(context.db, caller, params.id, body.state);
      return loadPost(context, caller, params.id);
    },
  }),
});
