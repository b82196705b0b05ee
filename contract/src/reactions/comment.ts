import { z } from 'zod';
import { id, text, timestamp } from '../core';
import { profileSummarySchema } from '../profiles';

export const COMMENT_LIMIT = { min: 1, max: 500 } as const;

export const commentInput = z.object({ body: text(COMMENT_LIMIT) });

export const commentSchema = z
  .object({
    id,
    post_id: id,
    profile_id: id,
    author: profileSummarySchema,
    body: z.string(),
    created_at: timestamp,
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;
