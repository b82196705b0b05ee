import { z } from 'zod';
import { declareRoutes, id, idParams, pageOf, pageQuery, queryFlag, queryNumber } from '../core';
import { latitude, longitude } from '../geo';
import { cityQuery } from './city';
import { postChangesSchema } from './edit';
import { postContentSchema } from './input';
import { postKindSchema } from './kinds';
import { postSchema } from './post';

export const postRoutes = declareRoutes({
  createPost: {
    method: 'POST',
    path: '/posts',
    access: 'profile',
    summary: 'Sends a post for review',
    body: postContentSchema,
    output: postSchema,
    creates: true,
    rate: 'post_write',
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    access: 'member',
    summary: 'An approved post, or one of your own',
    params: idParams,
    output: postSchema,
  },
  updatePost: {
    method: 'PATCH',
    path: '/posts/:id',
    access: 'profile',
    summary: 'Edits your post, which goes back to review. What is left out stays as it is',
    params: idParams,
    body: postChangesSchema,
    output: postSchema,
    rate: 'post_write',
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    access: 'profile',
    summary: 'Deletes your post with its files, likes and comments',
    params: idParams,
    rate: 'post_write',
  },
  listProfilePosts: {
    method: 'GET',
    path: '/profiles/:id/posts',
    access: 'member',
    summary: "A profile's posts, newest first",
    params: idParams,
    query: pageQuery.extend({
      kind: postKindSchema.optional(),
      /** Only what still stands: approved, and not sold, expired or past. */
      current: queryFlag.optional(),
      /** A post to leave out, for "More from this seller". */
      except: id.optional(),
    }),
    output: pageOf(postSchema),
  },
});

export const feedRoutes = declareRoutes({
  listFeed: {
    method: 'GET',
    path: '/feed',
    access: 'member',
    summary: 'Your own posts and those of whoever any of your profiles follows, newest first',
    query: pageQuery,
    output: pageOf(postSchema),
  },
  listNearbyPosts: {
    method: 'GET',
    path: '/feed/nearby',
    access: 'member',
    summary: "Other people's newest posts around a position, a town or the acting profile",
    query: pageQuery.extend({
      lat: queryNumber(latitude).optional(),
      lng: queryNumber(longitude).optional(),
      ...cityQuery,
    }),
    /** `nearby` is false where no place is known, and the posts are then from anywhere. */
    output: pageOf(postSchema).extend({ nearby: z.boolean() }),
  },
});
