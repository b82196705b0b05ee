import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/services';
import { ApiError, isPassing } from '@/services/api-error';
import { cacheNewMessage } from '@/services/chat-cache';
import {
  dequeueMessage,
  failMessage,
  useMessageQueue,
  type QueuedMessage,
} from '@/store/unsent-messages';

/** Sends the queued messages one at a time, whichever screen is open. Mount it once. */
export function useMessageSender(userId: string): void {
  const { chat, media } = useServices();
  const client = useQueryClient();
  const nextMessage = useMessageQueue(userId).find((message) => !message.failure);

  const { mutate: send, isPending: isSending } = useMutation({
    meta: { quiet: true },
    async mutationFn({ clientId, conversationId, body, picture }: QueuedMessage) {
      const image = picture && (await media.upload(picture, { idempotencyKey: clientId }));
      return chat.sendMessage({
        conversation_id: conversationId,
        client_id: clientId,
        body,
        image_url: image?.url,
      });
    },
    onSuccess(message, { clientId }) {
      cacheNewMessage(client, userId, message);
      dequeueMessage(userId, clientId);
    },
    onError(error, { clientId }) {
      const code = error instanceof ApiError ? error.code : 'unexpected';
      failMessage(userId, clientId, { code, isTransient: isPassing(error) });
    },
  });

  useEffect(() => {
    if (nextMessage && !isSending) send(nextMessage);
  }, [isSending, nextMessage, send]);
}
