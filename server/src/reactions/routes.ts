import { reactionRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { loadPost } from '../posts/load-posts';
import { CommentRow } from './comment.entity';
import { addComment, deleteComment, listComments, loadComment } from './comments';
import { LikeRow } from './like.entity';
import { like, unlike } from './likes';
import { repost, undoRepost } from './reposts';

export const reactions = defineFeature(reactionRoutes, {
  entities: [LikeRow, CommentRow],
  handlers: (context) => ({
    likePost: ({ caller, params }) => like(context, caller, params.id),
    unlikePost: ({ caller, params }) => unlike(context.db, caller, params.id),

    listComments: ({ caller, params, query }) => listComments(context, caller, params.id, query),
    createComment: async ({ caller, params, body, once }) => {
      const comment = { post_id: params.id, ...body };
      const id = await once((tx) => addComment(tx, context.live, caller, comment));
      return loadComment(context, id);
    },
    deleteComment: ({ caller, params }) => deleteComment(context.db, caller, params.id),

    createRepost: async ({ caller, params, body, once }) => {
      const note = { post_id: params.id, ...body };
      const id = await once((tx) => repost(tx, context.live, caller, note));
      return loadPost(context, caller, id);
    },
    undoRepost: ({ caller, params }) => undoRepost(context.db, caller, params.id),
  }),
});
