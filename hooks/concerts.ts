import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Post } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { BY_CURSOR } from '@/utils/pages';
import { buildConcertsQuery, type ConcertFilters } from '@/utils/trade-filters';
import { useFilteredPosts, type PostListQuery } from './post-lists';
import { invalidatePosts, postKeys, storePost } from './posts';
import { useMinute } from './use-minute';

export function useConcerts(filters: ConcertFilters): PostListQuery {
  const { api } = useServices();
  const query = buildConcertsQuery(filters, useMinute());
  return useFilteredPosts(postKeys.list('concerts', query), (cursor, signal) =>
    api.listConcerts({ query: { ...query, cursor }, signal }),
  );
}

/** The upcoming concerts that a profile published or, as their venue, hosts. */
export function useProfileConcerts(id: string): PostListQuery {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: [...postKeys.byProfile(id), 'concerts'],
    queryFn: ({ pageParam, signal }) =>
      api.listProfileConcerts({ params: { id }, query: { cursor: pageParam }, signal }),
  });
}

export function useSetConcertCancelled(id: string): UseMutationResult<Post, Error, boolean> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (isCancelled) =>
      (isCancelled ? api.cancelConcert : api.reinstateConcert)({ params: { id } }),
    onSuccess: (post) => storePost(client, post),
  });
}

export function useUnlinkVenue(id: string): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.unlinkVenue({ params: { id } }),
    onSuccess: () => invalidatePosts(client),
  });
}

export function useAddToCalendar(id: string): UseMutationResult<void, Error, void> {
  const { api, sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const text = await api.getConcertCalendar({ params: { id } });
      await sharing.shareText({ name: 'concert.ics', mimeType: 'text/calendar', text });
    },
  });
}
