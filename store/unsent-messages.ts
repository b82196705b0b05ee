import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { FailureCode } from '@/services/api-error';
import type { LocalPicture } from '@/services/media';
import { deviceStorage } from './device-storage';

export interface SendFailure {
  readonly code: FailureCode | 'unexpected';
  /** A transient failure is retried automatically when the socket reconnects. */
  readonly isTransient: boolean;
}

/** A message that the server has not acknowledged. */
export interface QueuedMessage {
  readonly clientId: string;
  readonly conversationId: string;
  readonly createdAt: string;
  readonly body?: string;
  readonly picture?: LocalPicture;
  readonly failure?: SendFailure;
}

interface UnsentMessages {
  /** The text in each send box, by conversation id. */
  readonly drafts: Readonly<Partial<Record<string, string>>>;
  /** In sending order. */
  readonly queue: readonly QueuedMessage[];
}

const EMPTY: UnsentMessages = { drafts: {}, queue: [] };

/** Keyed by user id: entries survive sign-out and are hidden from other accounts. */
export const useUnsentMessages = create<Partial<Record<string, UnsentMessages>>>()(
  persist(() => ({}), { name: 'tarima.unsent-messages', storage: deviceStorage() }),
);

function updateAccount(
  userId: string,
  update: (unsent: UnsentMessages) => Partial<UnsentMessages>,
): void {
  const unsent = useUnsentMessages.getState()[userId] ?? EMPTY;
  useUnsentMessages.setState({ [userId]: { ...unsent, ...update(unsent) } });
}

export function useMessageDraft(userId: string, conversationId: string): string {
  return useUnsentMessages((accounts) => accounts[userId]?.drafts[conversationId] ?? '');
}

export function setMessageDraft(userId: string, conversationId: string, text: string): void {
  updateAccount(userId, ({ drafts }) => ({
    drafts: { ...drafts, [conversationId]: text || undefined },
  }));
}

export function useMessageQueue(userId: string): readonly QueuedMessage[] {
  return useUnsentMessages((accounts) => (accounts[userId] ?? EMPTY).queue);
}

export function enqueueMessage(
  userId: string,
  content: Pick<QueuedMessage, 'conversationId' | 'body' | 'picture'>,
): void {
  // Earlier messages go first, so that the peer gets them in the order written.
  retryMessages(userId);
  const message = { ...content, clientId: randomUUID(), createdAt: new Date().toISOString() };
  updateAccount(userId, ({ queue }) => ({ queue: [...queue, message] }));
}

export function dequeueMessage(userId: string, clientId: string): void {
  updateAccount(userId, ({ queue }) => ({
    queue: queue.filter((message) => message.clientId !== clientId),
  }));
}

/** A transient failure also stops all other pending messages, so that none overtakes this one. */
export function failMessage(userId: string, clientId: string, failure: SendFailure): void {
  const isAffected = (message: QueuedMessage): boolean =>
    message.clientId === clientId || (failure.isTransient && !message.failure);
  updateAccount(userId, ({ queue }) => ({
    queue: queue.map((message) => (isAffected(message) ? { ...message, failure } : message)),
  }));
}

/** Clears every transient failure, and any failure of the message with `clientId`. */
export function retryMessages(userId: string, clientId?: string): void {
  const isAffected = (message: QueuedMessage): boolean =>
    message.clientId === clientId || message.failure?.isTransient === true;
  updateAccount(userId, ({ queue }) => ({
    queue: queue.map((message) =>
      isAffected(message) ? { ...message, failure: undefined } : message,
    ),
  }));
}

export function deleteUnsentMessages(userId: string): void {
  useUnsentMessages.setState({ [userId]: undefined });
}
