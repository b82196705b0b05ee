import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ResultsPage, Search, Shelf } from '@tarima/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useActingProfile } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import type { ApiOutput } from '@/services/api';
import { BY_CURSOR } from '@/utils/pages';
import { usePlaceholderData } from './use-placeholder-data';

// These keys can hold the member's position, so none of these reads is kept offline.
const DISCOVER_KEY = ['discover'] as const;

export type Results = UseInfiniteQueryResult<InfiniteData<ResultsPage>>;

/** The acting profile's city and currency are a search's defaults. */
function useKey(read: string, search: Search): QueryKey {
  return [...DISCOVER_KEY, useActingProfile().id, read, search];
}

/** Each search has its own key, so a late answer cannot win. The last one shows meanwhile. */
export function useResults(search: Search, enabled = true): Results {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: useKey('results', search),
    queryFn: ({ pageParam, signal }) =>
      api.searchProfiles({ query: { ...search, cursor: pageParam || undefined }, signal }),
    placeholderData: usePlaceholderData(),
    enabled,
  });
}

export function useResultCount(search: Search, enabled = true): number | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: useKey('count', search),
    queryFn: ({ signal }) => api.countProfiles({ query: search, signal }),
    placeholderData: usePlaceholderData(),
    enabled,
  }).data?.count;
}

export function useMarkers(search: Search): UseQueryResult<ApiOutput<'listMarkers'>> {
  const { api } = useServices();
  return useQuery({
    queryKey: useKey('markers', search),
    queryFn: ({ signal }) => api.listMarkers({ query: search, signal }),
    placeholderData: usePlaceholderData(),
  });
}

export function useShelves({ lat, lng, near }: Search, enabled: boolean): UseQueryResult<Shelf[]> {
  const { api } = useServices();
  const query = { lat, lng, near };
  return useQuery({
    queryKey: useKey('shelves', query),
    queryFn: async ({ signal }) => (await api.listShelves({ query, signal })).items,
    placeholderData: keepPreviousData,
    enabled,
  });
}

/** The tab stays mounted while profiles are rated and edited, so it looks again on coming back. */
export function useRefreshOnReturn(): void {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void client.invalidateQueries({ queryKey: DISCOVER_KEY }, { cancelRefetch: false });
    }, [client]),
  );
}
