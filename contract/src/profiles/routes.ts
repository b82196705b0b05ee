import { declareRoutes, idParams, pageOf, pageQuery } from '../core';
import { profileChangesSchema, profileInputSchema } from './input';
import { profileSchema } from './profile';
import { ratingInputSchema, ratingSchema } from './rating';
import { profileSummarySchema } from './summary';

export const profileRoutes = declareRoutes({
  createProfile: {
    method: 'POST',
    path: '/profiles',
    access: 'member',
    summary: 'Adds a profile of a type that the member does not have yet',
    body: profileInputSchema,
    output: profileSchema,
    creates: true,
    rate: 'profile_write',
  },
  getProfile: {
    method: 'GET',
    path: '/profiles/:id',
    access: 'member',
    summary: 'One profile, and how it stands with the viewer',
    params: idParams,
    output: profileSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/profiles/:id',
    access: 'member',
    summary: "Replaces the fields that are sent of one's own profile; `details` as a whole",
    params: idParams,
    body: profileChangesSchema,
    output: profileSchema,
    rate: 'profile_write',
  },
  deleteProfile: {
    method: 'DELETE',
    path: '/profiles/:id',
    access: 'member',
    summary: "Removes one's own profile with its posts, unless it is the last",
    params: idParams,
    rate: 'profile_write',
  },
});

/** Each of these answers with the profile as it then stands. */
const reaction = {
  access: 'profile',
  params: idParams,
  output: profileSchema,
  rate: 'reaction',
} as const;

const list = { method: 'GET', access: 'member', params: idParams, query: pageQuery } as const;

export const followRoutes = declareRoutes({
  followProfile: {
    ...reaction,
    method: 'PUT',
    path: '/profiles/:id/follow',
    summary: 'Follows a profile as the acting one',
  },
  unfollowProfile: {
    ...reaction,
    method: 'DELETE',
    path: '/profiles/:id/follow',
    summary: 'Stops following a profile as the acting one',
  },
  listFollowers: {
    ...list,
    path: '/profiles/:id/followers',
    summary: 'The profiles that follow one, newest first',
    output: pageOf(profileSummarySchema),
  },
  listFollowing: {
    ...list,
    path: '/profiles/:id/following',
    summary: 'The profiles that one follows, newest first',
    output: pageOf(profileSummarySchema),
  },
});

export const ratingRoutes = declareRoutes({
  rateProfile: {
    ...reaction,
    method: 'PUT',
    path: '/profiles/:id/rating',
    summary: "Gives or replaces the member's one rating of someone else's profile",
    body: ratingInputSchema,
  },
  removeRating: {
    ...reaction,
    method: 'DELETE',
    path: '/profiles/:id/rating',
    summary: "Takes back the member's rating",
  },
  listRatings: {
    ...list,
    path: '/profiles/:id/ratings',
    summary: "A profile's ratings, newest first",
    output: pageOf(ratingSchema),
  },
});
