import { ratingRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { loadProfile } from '../profiles/load-profile';
import { listRatings } from './list-ratings';
import { rate, removeRating } from './rate';
import { RatingRow } from './rating.entity';

export const ratings = defineFeature(ratingRoutes, {
  entities: [RatingRow],
  handlers: (context) => ({
    rateProfile: async ({ caller, params, body }) => {
      await rate(context, caller, params.id, body);
      return loadProfile(context, caller, params.id);
    },
    removeRating: async ({ caller, params }) => {
      await removeRating(context, caller.user_id, params.id);
      return loadProfile(context, caller, params.id);
    },
    listRatings: ({ params, query }) => listRatings(context, params.id, query),
  }),
});
