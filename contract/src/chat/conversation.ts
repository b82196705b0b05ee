import { z } from 'zod';
import { id, timestamp } from '../core';
import { profileSummarySchema } from '../profiles';
import { messagePreviewSchema, topicSchema } from './message';

/** A conversation as the caller has it. */
export const conversationSchema = z
  .object({
    id,
    /** The caller, then the peer unless that account is deleted. */
    member_user_ids: z.array(id),
    /** Whom the caller writes as. */
    own_profile: profileSummarySchema.nullable(),
    /** Whom the caller writes to. Null while that account is suspended, and once it is deleted. */
    peer_profile: profileSummarySchema.nullable(),
    peer_deleted: z.boolean(),
    last_message: messagePreviewSchema.nullable(),
    last_message_at: timestamp.nullable(),
    unread_count: z.int(),
    /** The peer has read all that the caller sent up to this `seq`. */
    peer_read_seq: z.int(),
    /** Who holds a block: the caller, if both do. */
    blocked_by: id.nullable(),
    can_send: z.boolean(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

export const threadSchema = conversationSchema
  .extend({
    /** The card that the caller's next message will carry. */
    next_about: topicSchema.nullable(),
  })
  .meta({ id: 'Thread' });
export type Thread = z.infer<typeof threadSchema>;

export const inboxSchema = z.object({
  unread_count: z.int(),
  /** If this is later than every message that a client holds, it has missed an event. */
  last_message_at: timestamp.nullable(),
});
export type Inbox = z.infer<typeof inboxSchema>;

export interface BlockChange extends Pick<Conversation, 'blocked_by' | 'can_send'> {
  readonly conversation_id: string;
}
