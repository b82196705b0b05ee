import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Conversation, Thread } from '@tarima/contract';
import { router } from 'expo-router';
import { useServices } from '@/contexts/services';
import { chatKeys } from '@/services/chat-keys';
import { KEPT_OFFLINE } from '@/services/offline-copy';
import { BY_CURSOR, itemsOf, type Pages } from '@/utils/pages';

export function useUnreadMessageCount(): number {
  const { api } = useServices();
  const { data } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: chatKeys.inbox,
    queryFn: ({ signal }) => api.getInbox({ signal }),
  });
  return data?.unread_count ?? 0;
}

export function useConversations(): UseInfiniteQueryResult<Pages<Conversation>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...KEPT_OFFLINE,
    queryKey: chatKeys.list,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listConversations({ query: { cursor }, signal }),
  });
}

export function useThread(id: string): UseQueryResult<Thread> {
  const { api } = useServices();
  const client = useQueryClient();
  return useQuery<Thread>({
    ...KEPT_OFFLINE,
    queryKey: chatKeys.thread(id),
    queryFn: ({ signal }) => api.getConversation({ params: { id }, signal }),
    // The list has every field but `next_about`, so a listed thread opens at once, and offline.
    initialData() {
      const list = client.getQueryData<Pages<Conversation>>(chatKeys.list);
      const listed = itemsOf(list).find((conversation) => conversation.id === id);
      return listed && { ...listed, next_about: null };
    },
    initialDataUpdatedAt: 0,
  });
}

/** Removes the card that the next message would carry. */
export function useRemoveNextTopic(id: string): UseMutationResult<Thread, Error, void> {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.dropNextAbout({ params: { id } }),
    onSuccess: (thread) => client.setQueryData(chatKeys.thread(id), thread),
  });
}

interface ConversationTarget {
  profileId: string;
  /** A post of that profile. The next message carries its card. */
  postId?: string;
}

interface ConversationStarter {
  start: (target: ConversationTarget) => void;
  isPending: boolean;
}

/** Opens the thread with a profile's owner. A refusal is shown as a toast. */
export function useStartConversation(): ConversationStarter {
  const { api } = useServices();
  const client = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ profileId, postId }: ConversationTarget) =>
      api.openConversation({ body: { profile_id: profileId, post_id: postId } }),
    onSuccess(thread) {
      client.setQueryData(chatKeys.thread(thread.id), thread);
      void client.invalidateQueries({ queryKey: chatKeys.list });
      // Unlike `push`, `navigate` does not stack the thread twice after a double tap.
      router.navigate(`/chat/${thread.id}`);
    },
  });
  return { start: mutate, isPending };
}
