import { followRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { loadProfile } from '../profiles/load-profile';
import { follow, unfollow } from './follow';
import { FollowRow } from './follow.entity';
import { listFollows } from './list-follows';

export const follows = defineFeature(followRoutes, {
  entities: [FollowRow],
  handlers: (context) => ({
    followProfile: async ({ caller, params }) => {
      await follow(context, caller, params.id);
      return loadProfile(context, caller, params.id);
    },
    unfollowProfile: async ({ caller, params }) => {
      await unfollow(context, caller, params.id);
      return loadProfile(context, caller, params.id);
    },
    listFollowers: ({ caller, params, query }) =>
      listFollows(context, 'followers', {
        ...query,
        viewerId: caller.user_id,
        profileId: params.id,
      }),
    listFollowing: ({ caller, params, query }) =>
      listFollows(context, 'following', {
        ...query,
        viewerId: caller.user_id,
        profileId: params.id,
      }),
  }),
});
