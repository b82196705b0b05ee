import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Comment } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { BY_CURSOR, editItems, itemsOf, type Pages } from '@/utils/pages';
import { postKeys } from './posts';

const getCommentsKey = (postId: string): string[] => ['comments', postId];

/** A new comment is appended to the last loaded page, and a later page then returns it again. */
function removeDuplicates(data: Pages<Comment>): Pages<Comment> {
  const lastById = new Map(itemsOf(data).map((comment) => [comment.id, comment]));
  return editItems(data, (page) => page.filter((item) => lastById.get(item.id) === item)) ?? data;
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
      if (!data) return client.invalidateQueries({ queryKey });
      const lastIndex = data.pages.length - 1;
      client.setQueryData(
        queryKey,
        editItems(data, (page, index) => (index === lastIndex ? [...page, comment] : page)),
      );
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
