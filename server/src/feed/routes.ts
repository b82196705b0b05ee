import { feedRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { FeedEntryRow } from './feed-entry.entity';
import { listFeed } from './list-feed';
import { listNearby } from './list-nearby';

export const feed = defineFeature(feedRoutes, {
  entities: [FeedEntryRow],
  handlers: (context) => ({
    listFeed: ({ caller, query }) => listFeed(context, caller, query),
    listNearbyPosts: ({ caller, query }) => listNearby(context, caller, query),
  }),
});
