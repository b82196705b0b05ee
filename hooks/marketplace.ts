import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Listing, Post } from '@tarima/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '@/contexts/services';
import type { ApiOutput } from '@/services/api';
import type { ListingFilters } from '@/utils/trade-filters';
import { useFilteredPosts, type PostListQuery } from './post-lists';
import { invalidatePosts, postKeys, storePost } from './posts';

export function useMarketplace(
  filters: ListingFilters,
): PostListQuery<ApiOutput<'listMarketplace'>> {
  const { api } = useServices();
  const client = useQueryClient();

  // A tab stays mounted, so `refetchOnMount` does not cover returning to it.
  useFocusEffect(
    useCallback(() => {
      void client.refetchQueries(
        { queryKey: postKeys.list('marketplace'), type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [client]),
  );

  return useFilteredPosts(postKeys.list('marketplace', filters), (cursor, signal) =>
    api.listMarketplace({ query: { ...filters, cursor }, signal }),
  );
}

export function useMyListings(state: Listing['state'] | undefined): PostListQuery {
  const { api } = useServices();
  return useFilteredPosts(postKeys.list('my-listings', { state }), (cursor, signal) =>
    api.listMyListings({ query: { state, cursor }, signal }),
  );
}

interface StateChange {
  id: string;
  state: Listing['state'];
}

export function useSetListingState(): UseMutationResult<Post, Error, StateChange> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    // Rapid changes are sent in order, so that the last one wins.
    scope: { id: 'listing-state' },
    mutationFn: ({ id, state }) => api.setListingState({ params: { id }, body: { state } }),
    onSuccess(post) {
      storePost(client, post);
      void invalidatePosts(client);
    },
  });
}
