import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page, Post, PostKind } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { BY_CURSOR } from '@/utils/pages';
import { postKeys } from './posts';
import { usePlaceholderData } from './use-placeholder-data';

export type PostListQuery<PostPage = Page<Post>> = UseInfiniteQueryResult<InfiniteData<PostPage>>;

/** A list that keeps its previous results on screen while those of new filters load. */
export function useFilteredPosts<PostPage extends Page<Post>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string, signal: AbortSignal) => Promise<PostPage>,
): PostListQuery<PostPage> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    placeholderData: usePlaceholderData(),
  });
}

/** A profile's approved posts of one kind that are not sold, expired or past. */
export function useCurrentPosts(profileId: string, kind: PostKind): PostListQuery {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: [...postKeys.byProfile(profileId), 'current', kind],
    queryFn: ({ pageParam, signal }) =>
      api.listProfilePosts({
        params: { id: profileId },
        query: { kind, current: true, cursor: pageParam },
        signal,
      }),
  });
}
