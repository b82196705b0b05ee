import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useServices } from '@/contexts/services';
import { chatKeys } from '@/services/chat-keys';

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
