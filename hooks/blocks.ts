import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Block } from '@tarima/contract';
import { useServices } from '@/contexts/services';
import { BY_CURSOR, type Pages } from '@/utils/pages';

/** `id` is the blocked user's. */
export type BlockedUser = Block & { id: string };

export function useBlockedUsers(): UseInfiniteQueryResult<Pages<BlockedUser>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['blocks'],
    async queryFn({ pageParam: cursor, signal }) {
      const page = await api.listBlocks({ query: { cursor }, signal });
      return { ...page, items: page.items.map((block) => ({ ...block, id: block.user_id })) };
    },
  });
}

/** A suspended peer has no visible profile, so a thread blocks by conversation. */
export type BlockTarget = { profileId: string } | { conversationId: string };

/** A block affects profiles, follows, posts, comments, chats and notifications: every query. */
function useInvalidateAll(): () => void {
  const client = useQueryClient();
  return () => void client.invalidateQueries();
}

export function useBlock(): UseMutationResult<void, Error, BlockTarget> {
  const { api } = useServices();
  return useMutation({
    meta: { quiet: true },
    async mutationFn(target) {
      if ('profileId' in target) await api.blockProfile({ params: { id: target.profileId } });
      else await api.blockConversation({ params: { id: target.conversationId } });
    },
    onSuccess: useInvalidateAll(),
  });
}

/** The mutation takes the id of the blocked user. */
export function useUnblock(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (id) => api.unblockUser({ params: { id } }),
    onSuccess: useInvalidateAll(),
  });
}
