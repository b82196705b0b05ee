import type { Conversation, Message, MessagePreview, ReadReceipt } from '@tarima/contract';
import type { TFunction } from 'i18next';

/** The conversation after `message`, or null if only the server can tell. */
export function applyMessage<Item extends Conversation>(
  conversation: Item,
  message: Message,
  userId: string,
): Item | null {
  const lastSeq = conversation.last_message?.seq ?? 0;
  if (message.seq <= lastSeq) return conversation;

  const { about, ...preview } = message;
  // A message with a card clears `next_about` and can change the profiles that the two write as.
  if (message.seq > lastSeq + 1 || about) return null;
  return {
    ...conversation,
    last_message: preview,
    last_message_at: message.created_at,
    unread_count: conversation.unread_count + (message.sender_id === userId ? 0 : 1),
  };
}

/** The conversation after `receipt`, or null if only the server can tell. */
export function applyReceipt<Item extends Conversation>(
  conversation: Item,
  receipt: ReadReceipt,
  userId: string,
): Item | null {
  if (receipt.reader_id !== userId) {
    return { ...conversation, peer_read_seq: Math.max(conversation.peer_read_seq, receipt.seq) };
  }
  // Otherwise a receipt and a message crossed, and `receipt.unread_count` may or may not count it.
  const isAllRead = receipt.unread_count === 0 && receipt.seq === conversation.last_message?.seq;
  return isAllRead ? { ...conversation, unread_count: 0 } : null;
}

export function getPeerName({ peer_profile, peer_deleted }: Conversation, t: TFunction): string {
  if (peer_profile) return peer_profile.display_name;
  return t(peer_deleted ? 'chat.deletedAccount' : 'chat.unavailableAccount');
}

export function formatMessagePreview({ body, image }: MessagePreview, t: TFunction): string {
  return body ?? t(image ? 'chat.photo' : 'chat.unavailable');
}

/** The peer's user id, if `userId` has blocked them. */
export function getBlockedPeerId(
  { blocked_by, member_user_ids }: Conversation,
  userId: string,
): string | undefined {
  return blocked_by === userId ? member_user_ids.find((id) => id !== userId) : undefined;
}

/**
 * The text of the latest unanswered first message that `userId` sent to a profile of the same type
 * as the peer of `current`. `conversations` are ordered newest first.
 */
export function findOpeningText(
  conversations: readonly Conversation[],
  current: Conversation,
  userId: string,
): string | null {
  const opening = conversations
    .filter(({ peer_profile }) => peer_profile && peer_profile.type === current.peer_profile?.type)
    .map(({ last_message }) => last_message)
    .find((message) => message?.seq === 1 && message.sender_id === userId && message.body);
  return opening?.body ?? null;
}
