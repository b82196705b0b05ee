import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Post } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { failedWith } from '@/services/api-error';
import { deleteDraft, findUnsentEdit } from '@/store/outbox';
import { applyPostUpdate, findPost, type CachedPosts, type PostUpdate } from '@/utils/post-cache';

export const postKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  /** For an infinite query of posts. Likes, edits and deletions reach every such list. */
  list: (name: string, ...params: unknown[]) => ['posts', 'list', name, ...params],
  feed: ['posts', 'list', 'feed'],
  /** The prefix of every list that a profile's screen shows. */
  byProfile: (id: string) => ['posts', 'list', 'profile', id],
  one: (id: string) => ['posts', 'one', id],
} as const;

function writeUpdate(client: QueryClient, id: string, update: PostUpdate): void {
  for (const { queryKey, state } of client.getQueryCache().findAll({ queryKey: postKeys.all })) {
    const data = state.data as CachedPosts | undefined;
    if (!data || !findPost(data, id)) continue;
    // Updating one post must not mark the rest of its list as fresh.
    const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
    client.setQueryData(queryKey, applyPostUpdate(data, id, update), { updatedAt });
  }
}

/**
 * Applies `update` to post `id` in every query that holds it. `update` must be idempotent: it runs
 * again after each request in flight, whose older response would otherwise overwrite it.
 */
export function updateCachedPost(client: QueryClient, id: string, update: PostUpdate): void {
  writeUpdate(client, id, update);
  const filters = { queryKey: postKeys.all, fetchStatus: 'fetching' } as const;
  for (const query of client.getQueryCache().findAll(filters)) {
    query.promise?.then(
      () => writeUpdate(client, id, update),
      () => undefined,
    );
  }
}

/** Shows `post`, as a write returned it, on its own screen and in every list that holds it. */
export function storePost(client: QueryClient, post: Post): void {
  updateCachedPost(client, post.id, () => post);
  client.setQueryData(postKeys.one(post.id), post);
}

/** Refetches the lists of posts, after a write that may add a post to one or reorder it. */
export function invalidatePosts(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: postKeys.lists });
}

function findCachedPost(client: QueryClient, id: string): Post | undefined {
  return client
    .getQueriesData<CachedPosts>({ queryKey: postKeys.lists })
    .map(([, data]) => data && findPost(data, id))
    .find(Boolean);
}

/** A post that a list already holds shows at once, and without a connection. */
export function usePost(id: string): UseQueryResult<Post> {
  const { api } = useServices();
  const client = useQueryClient();
  return useQuery({
    queryKey: postKeys.one(id),
    async queryFn({ signal }) {
      try {
        const post = await api.getPost({ params: { id }, signal });
        writeUpdate(client, id, () => post);
        return post;
      } catch (error) {
        if (failedWith(error, 'not_found')) writeUpdate(client, id, () => null);
        throw error;
      }
    },
    initialData: () => findCachedPost(client, id),
    staleTime: 0,
  });
}

export function useDeletePost(): UseMutationResult<void, Error, Post> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => api.deletePost({ params: { id } }),
    onSuccess(_output, { id, is_repost }) {
      updateCachedPost(client, id, () => null);
      const unsentEdit = findUnsentEdit(id);
      if (unsentEdit) deleteDraft(unsentEdit.id);
      // The original's `repost_count` has changed.
      if (is_repost) void invalidatePosts(client);
    },
  });
}
