import {
  partialMatchKey,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Me, Profile } from '@tarima/contract';
import { useMe } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { actAs, useSession } from '@/store/session';
import { accountKeys } from './account';

export const profileKeys = {
  all: ['profiles'],
  /** A profile and its lists. */
  about: (id: string) => ['profiles', id],
  one: (id: string) => ['profiles', id, 'profile'],
  list: (id: string, list: 'followers' | 'following' | 'ratings') => ['profiles', id, list],
} as const;

export function useProfile(id: string): UseQueryResult<Profile> {
  const { api } = useServices();
  return useQuery({
    queryKey: profileKeys.one(id),
    queryFn: ({ signal }) => api.getProfile({ params: { id }, signal }),
    // One's own came with the account, so it shows at once, and without a connection.
    initialData: useMe().profiles.find((profile) => profile.id === id),
    initialDataUpdatedAt: 0,
  });
}

/** Switches the acting profile. Follows and likes are that profile's, so all is read again. */
export function useActAs(): (id: string) => void {
  const client = useQueryClient();
  return (id) => {
    actAs(id);
    client.removeQueries({ queryKey: profileKeys.all, type: 'inactive' });
    void client.invalidateQueries();
  };
}

export function useDeleteProfile(
  id: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.deleteProfile({ params: { id } }),
    onSuccess() {
      onDeleted();
      if (useSession.getState().profileId === id) actAs(null);
      client.setQueryData<Me>(
        accountKeys.me,
        (me) => me && { ...me, profiles: me.profiles.filter((profile) => profile.id !== id) },
      );
      // Its posts, comments and follows were everywhere. Its own screen is on its way out.
      void client.invalidateQueries({ refetchType: 'none' });
      void client.refetchQueries({
        type: 'active',
        predicate: ({ queryKey }) => !partialMatchKey(queryKey, profileKeys.about(id)),
      });
    },
  });
}
