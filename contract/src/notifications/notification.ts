import { z } from 'zod';
import { conversationSchema } from '../chat';
import { id, timestamp } from '../core';
import { postSchema } from '../posts';
import { profileSummarySchema } from '../profiles';
import { NOTIFICATION_KINDS, NOTIFICATION_TOGGLES } from './kinds';

/** How many actors a notification names, and where the unread count stops: show "99+". */
export const NOTIFICATION_LIMITS = { actors: 3, unread_count: 100 } as const;

export const notificationSchema = z
  .object({
    id,
    kind: z.enum(NOTIFICATION_KINDS),
    /** What it opens: your post, your followed or rated profile, a conversation or a ticket. */
    ref_id: id,
    read: z.boolean(),
    /** When the latest of what it groups happened. */
    created_at: timestamp,
    /** The latest first. Empty for a decision of the team. */
    actors: z.array(profileSummarySchema),
    actor_count: z.int(),
    /** The subject, where it is of this type. A rejected post carries its reason. */
    post: postSchema.nullable(),
    profile: profileSummarySchema.nullable(),
    conversation: conversationSchema.nullable(),
    /** What the latest actor wrote or gave. */
    comment: z.object({ id, body: z.string() }).nullable(),
    rating: z.object({ stars: z.int(), text: z.string().nullable() }).nullable(),
  })
  .meta({ id: 'Notification' });
export type AppNotification = z.infer<typeof notificationSchema>;

const toggle = z.enum(NOTIFICATION_TOGGLES);
export const togglesSchema = z.record(toggle, z.boolean()).meta({ id: 'NotificationToggles' });
export const toggleChangesSchema = z.partialRecord(toggle, z.boolean());
export type NotificationToggles = z.infer<typeof togglesSchema>;
