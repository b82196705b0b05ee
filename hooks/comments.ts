import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Comment } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { BY_CURSOR, editItems, type Pages } from '@/utils/pages';
import { postKeys } from './posts';

export const getCommentsKey = (postId: string): string[] => ['comments', postId];

/** At the end of the thread or, while that end is not loaded, at its top. */
function insertComment(data: Pages<Comment>, comment: Comment): Pages<Comment> | undefined {
  const lastIndex = data.pages.length - 1;
  return data.pages[lastIndex]?.next_cursor
    ? editItems(data, (page, index) => (index === 0 ? [comment, ...page] : page))
    : editItems(data, (page, index) => (index === lastIndex ? [...page, comment] : page));
}

/** A page from the server can repeat a comment that `insertComment` added. The first one stays. */
function removeDuplicates(data: Pages<Comment>): Pages<Comment> {
  const seenIds = new Set<string>();
  function isFirstOccurrence({ id }: Comment): boolean {
    if (seenIds.has(id)) return false;
    seenIds.add(id);
    return true;
  }
  return editItems(data, (page) => page.filter(isFirstOccurrence)) ?? data;
}

export function useComments(id: string): UseInfiniteQueryResult<Pages<Comment>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: getCommentsKey(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listComments({ params: { id }, query: { cursor }, signal }),
    select: removeDuplicates,
    staleTime: 0,
  });
}

interface NewComment {
  body: string;
  idempotencyKey: string;
}

export function useAddComment(id: string): UseMutationResult<Comment, Error, NewComment> {
  const { api } = useServices();
  const client = useQueryClient();
  const queryKey = getCommentsKey(id);
  return useMutation({
    mutationFn: ({ body, idempotencyKey }) =>
      api.createComment({ params: { id }, body: { body }, idempotencyKey }),
    async onSuccess(comment) {
      void client.invalidateQueries({ queryKey: postKeys.one(id) });
      await client.cancelQueries({ queryKey });
      const data = client.getQueryData<Pages<Comment>>(queryKey);
      if (data) client.setQueryData(queryKey, insertComment(data, comment));
      else await client.invalidateQueries({ queryKey });
    },
    meta: { quiet: true },
  });
}

export function useDeleteComment(postId: string): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  const client = useQueryClient();
  const queryKey = getCommentsKey(postId);
  return useMutation({
    mutationFn: (id) => api.deleteComment({ params: { id } }),
    async onSuccess(_output, id) {
      void client.invalidateQueries({ queryKey: postKeys.one(postId) });
      await client.cancelQueries({ queryKey });
      client.setQueryData<Pages<Comment>>(queryKey, (data) =>
        editItems(data, (page) => page.filter((comment) => comment.id !== id)),
      );
    },
  });
}
