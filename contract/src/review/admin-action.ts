import { z } from 'zod';
import { id, timestamp } from '../core';

export const ADMIN_DECISIONS = [
  'approved',
  'rejected',
  'removed',
  'dismissed',
  'suspended',
  'restored',
  'answered',
  'closed',
] as const;

export const ADMIN_TARGETS = [
  'post',
  'comment',
  'profile',
  'message',
  'rating',
  'user',
  'ticket',
] as const;

/** One line in the record of who decided what. It outlives its target. */
export const adminActionSchema = z
  .object({
    id,
    admin: z.object({ id, email: z.string().nullable() }),
    decision: z.enum(ADMIN_DECISIONS),
    target_type: z.enum(ADMIN_TARGETS),
    target_id: id,
    /** Whose post, ticket or account it was, named by their oldest profile while they have one. */
    member: z.object({ id, display_name: z.string().nullable() }).nullable(),
    /** Of a post. */
    revision: z.int().nullable(),
    reason: z.string().nullable(),
    created_at: timestamp,
  })
  .meta({ id: 'AdminAction' });
export type AdminAction = z.infer<typeof adminActionSchema>;
