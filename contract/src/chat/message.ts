import { z } from 'zod';
import { id, line, problem, text, timestamp } from '../core';
import { mediaIdOf, pictureSchema } from '../media';
import { postSchema } from '../posts';
import { profileSummarySchema } from '../profiles';

export const MESSAGE_LIMITS = { body: 2000, client_id: 100, image_url: 1000 } as const;

/** What a message is about, shown as a card. Null inside means "Content unavailable". */
export const topicSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('profile'), profile: profileSummarySchema.nullable() }),
    z.object({ type: z.literal('post'), post: postSchema.nullable() }),
  ])
  .meta({ id: 'Topic' });
export type Topic = z.infer<typeof topicSchema>;

/** A message without its card. With neither text nor picture, its picture is hidden or deleted. */
export const messagePreviewSchema = z
  .object({
    id,
    conversation_id: id,
    /** Counts from 1 within the conversation, with no gap. */
    seq: z.int(),
    /** Null once the sender's account is deleted. */
    sender_id: id.nullable(),
    client_id: z.string().nullable(),
    body: z.string().nullable(),
    image_url: z.string().nullable(),
    image: pictureSchema.nullable(),
    created_at: timestamp,
    read_at: timestamp.nullable(),
  })
  .meta({ id: 'MessagePreview' });
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

export const messageSchema = messagePreviewSchema
  .extend({ about: topicSchema.nullable() })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const seqSchema = z.int32().min(0);

export const newMessageSchema = z
  .object({
    conversation_id: id,
    body: text({ max: MESSAGE_LIMITS.body }).nullish(),
    /** The `url` of the sender's own upload, not yet used elsewhere. */
    image_url: z
      .string()
      .max(MESSAGE_LIMITS.image_url)
      .refine(mediaIdOf, problem('invalid'))
      .nullish(),
    /** Chosen by the sender. A second send with the same one gives the first message. */
    client_id: line({ min: 1, max: MESSAGE_LIMITS.client_id }).nullish(),
  })
  .refine(({ body, image_url }) => body || image_url, { ...problem('required'), path: ['body'] });
export type NewMessage = z.infer<typeof newMessageSchema>;

/** Without a `seq`, everything so far has been read. */
export const readingSchema = z.object({ conversation_id: id, seq: seqSchema.optional() });
export type Reading = z.infer<typeof readingSchema>;

/** `reader_id` has read all that the other sent up to `seq`, and has `unread_count` left. */
export interface ReadReceipt {
  readonly conversation_id: string;
  readonly reader_id: string;
  readonly seq: number;
  readonly unread_count: number;
  readonly read_at: string;
}
