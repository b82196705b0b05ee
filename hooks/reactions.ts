import {
  useMutation,
  useMutationState,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { LikeState, Post } from '@tarima/contract';
import { useActingProfile } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { invalidatePosts, updateCachedPost } from './posts';

const LIKE_KEY = ['like'];

interface LikeChange {
  postId: string;
  profileId: string;
  liked: boolean;
}

/**
 * The cache holds only what the server confirmed, and the newest pending toggle is drawn over it.
 * So a toggle shows at once in every list, and one that fails leaves nothing to undo.
 */
export function useLike(post: Post): LikeState & { toggle: () => void } {
  const { api } = useServices();
  const client = useQueryClient();
  const profileId = useActingProfile().id;
  const { mutate } = useMutation({
    mutationKey: LIKE_KEY,
    // Mutations that share a scope are sent one at a time, in order.
    scope: { id: 'like' },
    mutationFn: ({ postId, liked, ...options }: LikeChange) =>
      (liked ? api.likePost : api.unlikePost)({ params: { id: postId }, ...options }),
    onSuccess: (state, { postId }) =>
      updateCachedPost(client, postId, (cached) => ({ ...cached, ...state })),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: LIKE_KEY, status: 'pending' },
    select: ({ state }) => state.variables as LikeChange,
  });

  const { liked } = pendingChanges.filter(({ postId }) => postId === post.id).pop() ?? post;
  return {
    liked,
    like_count: post.like_count + Number(liked) - Number(post.liked),
    toggle: () => mutate({ postId: post.id, profileId, liked: !liked }),
  };
}

/** Reposts without a note or, if the post is already `reposted`, undoes that. */
export function useToggleRepost(): UseMutationResult<void, Error, Post> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    async mutationFn({ id, reposted }) {
      if (reposted) await api.undoRepost({ params: { id } });
      else await api.createRepost({ params: { id }, body: {} });
    },
    onSuccess(_output, { id, reposted, repost_count }) {
      const state = { reposted: !reposted, repost_count: repost_count + (reposted ? -1 : 1) };
      updateCachedPost(client, id, (cached) => ({ ...cached, ...state }));
      void invalidatePosts(client);
    },
  });
}

interface RepostNote {
  body: string;
  idempotencyKey: string;
}

export function useRepostWithNote(id: string): UseMutationResult<Post, Error, RepostNote> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ body, idempotencyKey }) =>
      api.createRepost({ params: { id }, body: { body }, idempotencyKey }),
    onSuccess: () => void invalidatePosts(client),
    meta: { quiet: true },
  });
}
