import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { FailureCode } from '@/services/api-error';
import { deleteDraftFiles, storeDraftFile } from '@/services/draft-files';
import type { LocalPicture } from '@/services/media';
import { deviceStorage } from './device-storage';

export interface SendFailure {
  readonly code: FailureCode | 'unexpected' | 'file_missing';
  /** A transient failure is retried automatically when the socket reconnects. */
  readonly isTransient: boolean;
}

export interface QueuedPicture extends Omit<LocalPicture, 'uri'> {
  /** The key from `storeDraftFile`, whose draft id is the message's `clientId`. */
  readonly fileKey: string;
}

/** A message that the server has not acknowledged. */
export interface QueuedMessage {
  readonly clientId: string;
  readonly conversationId: string;
  readonly createdAt: string;
  readonly body?: string;
  readonly picture?: QueuedPicture;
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

function getUnsentMessages(userId: string): UnsentMessages {
  return useUnsentMessages.getState()[userId] ?? EMPTY;
}

function updateAccount(
  userId: string,
  update: (unsent: UnsentMessages) => Partial<UnsentMessages>,
): void {
  const unsent = getUnsentMessages(userId);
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

function enqueueMessage(userId: string, content: Omit<QueuedMessage, 'createdAt'>): void {
  // Earlier messages go first, so that the peer gets them in the order written.
  retryMessages(userId);
  const message = { ...content, createdAt: new Date().toISOString() };
  updateAccount(userId, ({ queue }) => ({ queue: [...queue, message] }));
}

export function enqueueText(userId: string, conversationId: string, body: string): void {
  enqueueMessage(userId, { clientId: randomUUID(), conversationId, body });
}

/** Moves the picked file into permanent storage first, and rejects if that fails. */
export async function enqueuePicture(
  userId: string,
  conversationId: string,
  { uri, ...metadata }: LocalPicture,
): Promise<void> {
  const clientId = randomUUID();
  const fileKey = await storeDraftFile(clientId, 'picture', uri);
  enqueueMessage(userId, { clientId, conversationId, picture: { ...metadata, fileKey } });
}

export function dequeueMessage(userId: string, { clientId, picture }: QueuedMessage): void {
  updateAccount(userId, ({ queue }) => ({
    queue: queue.filter((message) => message.clientId !== clientId),
  }));
  if (picture) void deleteDraftFiles(clientId);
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
  for (const message of getUnsentMessages(userId).queue) dequeueMessage(userId, message);
  useUnsentMessages.setState({ [userId]: undefined });
}
