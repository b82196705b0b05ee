import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Post, Search } from '@tarima/contract';
import { useActingProfile } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import type { ApiOutput } from '@/services/api';
import { KEPT_OFFLINE } from '@/services/offline-copy';
import { BY_CURSOR, firstPages, type Pages } from '@/utils/pages';
import { postKeys } from './posts';

/** Fills whole rows in a grid of two, three, four or six columns. */
const TILE_PAGE_SIZE = 12;

export function useFeed(): UseInfiniteQueryResult<Pages<Post>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...KEPT_OFFLINE,
    queryKey: postKeys.feed,
    queryFn: ({ pageParam: cursor, signal }) => api.listFeed({ query: { cursor }, signal }),
    // The copy restored from the device has no signed URLs, however recent it is.
    refetchOnMount: 'always',
  });
}

/** Drops all pages but the first, so that a refresh is one request and frees what was scrolled. */
export function useRefreshFeed(): () => Promise<void> {
  const client = useQueryClient();
  return () => {
    client.setQueryData(postKeys.feed, (data: unknown) => firstPages(data, 1));
    return client.refetchQueries({ queryKey: postKeys.feed });
  };
}

export function useProfilePosts(id: string): UseInfiniteQueryResult<Pages<Post>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: [...postKeys.byProfile(id), 'all'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listProfilePosts({ params: { id }, query: { cursor, limit: TILE_PAGE_SIZE }, signal }),
  });
}

type NearbyPosts = UseInfiniteQueryResult<InfiniteData<ApiOutput<'listNearbyPosts'>>>;

/** Around the acting profile, unless the search has a position or a town. Never kept offline. */
export function useNearbyPosts({ lat, lng, near }: Search, enabled = true): NearbyPosts {
  const { api } = useServices();
  const query = { lat, lng, town_id: near, limit: TILE_PAGE_SIZE };
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: postKeys.list('nearby', useActingProfile().id, query),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listNearbyPosts({ query: { ...query, cursor }, signal }),
    placeholderData: keepPreviousData,
    enabled,
  });
}
