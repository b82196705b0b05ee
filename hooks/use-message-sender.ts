import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Media } from '@tarima/contract';
import { useEffect } from 'react';
import { useServices } from '@/contexts/services';
import { ApiError, isPassing } from '@/services/api-error';
import { cacheNewMessage } from '@/services/chat-cache';
import { getDraftFileUri } from '@/services/draft-files';
import { FileMissingError } from '@/services/media';
import {
  dequeueMessage,
  failMessage,
  useMessageQueue,
  type QueuedMessage,
  type QueuedPicture,
  type SendFailure,
} from '@/store/unsent-messages';

function getFailureCode(error: Error): SendFailure['code'] {
  if (error instanceof ApiError) return error.code;
  return error instanceof FileMissingError ? 'file_missing' : 'unexpected';
}

/** Sends the queued messages one at a time, whichever screen is open. Mount it once. */
export function useMessageSender(userId: string): void {
  const { chat, media } = useServices();
  const client = useQueryClient();
  const nextMessage = useMessageQueue(userId).find((message) => !message.failure);

  async function uploadPicture(
    { fileKey, mimeType }: QueuedPicture,
    idempotencyKey: string,
  ): Promise<Media> {
    const uri = await getDraftFileUri(fileKey);
    if (!uri) throw new FileMissingError(fileKey);
    return media.upload({ uri, mimeType }, { idempotencyKey });
  }

  const { mutate: send, isPending: isSending } = useMutation({
    meta: { quiet: true },
    async mutationFn({ clientId, conversationId, body, picture }: QueuedMessage) {
      const image = picture && (await uploadPicture(picture, clientId));
      return chat.sendMessage({
        conversation_id: conversationId,
        client_id: clientId,
        body,
        image_url: image?.url,
      });
    },
    onSuccess(message, queuedMessage) {
      cacheNewMessage(client, userId, message);
      dequeueMessage(userId, queuedMessage);
    },
    onError(error, { clientId }) {
      failMessage(userId, clientId, { code: getFailureCode(error), isTransient: isPassing(error) });
    },
  });

  useEffect(() => {
    if (nextMessage && !isSending) send(nextMessage);
  }, [isSending, nextMessage, send]);
}
