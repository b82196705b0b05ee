import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Profile, Rating, RatingInput } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { BY_CURSOR, type Pages } from '@/utils/pages';
import { profileKeys } from './profiles';

export function useRatings(id: string): UseInfiniteQueryResult<Pages<Rating>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: profileKeys.list(id, 'ratings'),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listRatings({ params: { id }, query: { cursor }, signal }),
  });
}

function useShowNewAverage(): (profile: Profile) => void {
  const client = useQueryClient();
  return (profile) => {
    client.setQueryData(profileKeys.one(profile.id), profile);
    // The average stands on search results, listings and adverts too.
    void client.invalidateQueries();
  };
}

export function useRate(id: string): UseMutationResult<Profile, Error, RatingInput> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body) => api.rateProfile({ params: { id }, body }),
    onSuccess: useShowNewAverage(),
    meta: { quiet: true },
  });
}

export function useRemoveRating(id: string): UseMutationResult<Profile, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.removeRating({ params: { id } }),
    onSuccess: useShowNewAverage(),
  });
}
