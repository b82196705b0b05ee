import { z } from 'zod';
import { declareRoutes, idParams, pageOf, pageQuery, text } from '../core';
import { POST_BODY_LIMIT, postSchema } from '../posts';
import { commentInput, commentSchema } from './comment';

const likeStateSchema = z
  .object({ liked: z.boolean(), like_count: z.int() })
  .meta({ id: 'LikeState' });
export type LikeState = z.infer<typeof likeStateSchema>;

const repostInput = z.object({ body: text(POST_BODY_LIMIT).default('') });

export const reactionRoutes = declareRoutes({
  likePost: {
    method: 'PUT',
    path: '/posts/:id/like',
    access: 'profile',
    summary: 'Likes a post as the acting profile',
    params: idParams,
    output: likeStateSchema,
    rate: 'reaction',
  },
  unlikePost: {
    method: 'DELETE',
    path: '/posts/:id/like',
    access: 'profile',
    summary: "Takes back the acting profile's like",
    params: idParams,
    output: likeStateSchema,
    rate: 'reaction',
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    access: 'member',
    summary: "A post's comments, oldest first",
    params: idParams,
    query: pageQuery,
    output: pageOf(commentSchema),
  },
  createComment: {
    method: 'POST',
    path: '/posts/:id/comments',
    access: 'profile',
    summary: 'Comments on an approved post',
    params: idParams,
    body: commentInput,
    output: commentSchema,
    creates: true,
    rate: 'reaction',
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    access: 'profile',
    summary: 'Deletes a comment of yours',
    params: idParams,
    rate: 'reaction',
  },
  createRepost: {
    method: 'POST',
    path: '/posts/:id/reposts',
    access: 'profile',
    summary: 'Reposts at once or, with a note, after review. Answers with the repost',
    params: idParams,
    body: repostInput,
    output: postSchema,
    creates: true,
    rate: 'post_write',
  },
  undoRepost: {
    method: 'DELETE',
    path: '/posts/:id/reposts',
    access: 'profile',
    summary: "Deletes the acting profile's repost without a note. One with a note is its own post",
    params: idParams,
    rate: 'post_write',
  },
});
