import { postRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { createPost } from './create-post';
import { deletePost, editPost } from './edit-post';
import { loadPost } from './load-posts';
import { OfferRow } from './offer.entity';
import { PostMediaRow } from './post-media.entity';
import { PostRow } from './post.entity';
import { listProfilePosts } from './profile-posts';

export const posts = defineFeature(postRoutes, {
  entities: [PostRow, PostMediaRow, OfferRow],
  handlers: (context) => ({
    createPost: async ({ caller, body, once }) => {
      const id = await once((tx) => createPost(tx, caller, body));
      return loadPost(context, caller, id);
    },
    getPost: ({ caller, params }) => loadPost(context, caller, params.id),
    updatePost: async ({ caller, params, body }) => {
      await editPost(context, caller, params.id, body);
      return loadPost(context, caller, params.id);
    },
    deletePost: ({ caller, params }) => deletePost(context.db, caller, params.id),
    listProfilePosts: ({ caller, params, query }) =>
      listProfilePosts(context, caller, params.id, query),
  }),
});
