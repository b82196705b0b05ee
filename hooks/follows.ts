import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Profile, ProfileSummary } from '@tarima/contract';
import { useActingProfile } from '@/contexts/member';
import { useServices } from '@/contexts/services';
import { BY_CURSOR, type Pages } from '@/utils/pages';
import { accountKeys } from './account';
import { postKeys } from './posts';
import { profileKeys } from './profiles';

export type FollowList = 'followers' | 'following';

export function useFollowList(
  id: string,
  list: FollowList,
): UseInfiniteQueryResult<Pages<ProfileSummary>> {
  const { api } = useServices();
  const read = list === 'followers' ? api.listFollowers : api.listFollowing;
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: profileKeys.list(id, list),
    queryFn: ({ pageParam: cursor, signal }) => read({ params: { id }, query: { cursor }, signal }),
  });
}

/** Shows a press at once. Quick presses are sent in turn, and the server's answer settles it. */
export function useFollow({ id, following }: Pick<Profile, 'id' | 'following'>): {
  isFollowing: boolean;
  toggle: () => void;
} {
  const { api } = useServices();
  const client = useQueryClient();
  const profileId = useActingProfile().id;
  const change = useMutation({
    scope: { id: `follow ${id}` },
    mutationFn: (follow: boolean) =>
      (follow ? api.followProfile : api.unfollowProfile)({ params: { id }, profileId }),
    async onSuccess(profile) {
      await client.cancelQueries({ queryKey: profileKeys.one(id) });
      client.setQueryData(profileKeys.one(id), profile);
      const changed = [
        profileKeys.list(id, 'followers'),
        profileKeys.about(profileId),
        accountKeys.me,
        postKeys.feed,
      ];
      for (const queryKey of changed) void client.invalidateQueries({ queryKey });
    },
  });
  const isFollowing = change.isPending ? change.variables : following;
  return { isFollowing, toggle: () => change.mutate(!isFollowing) };
}
