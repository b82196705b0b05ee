import { z } from 'zod';
import { id } from '../core';
import { pictureSchema } from '../media';
import { profileTypeSchema } from './types';

/** A profile as it appears beside something else: a post, a comment, a chat. */
export const profileSummarySchema = z
  .object({
    id,
    user_id: id,
    type: profileTypeSchema,
    display_name: z.string(),
    city: z.string(),
    avatar: pictureSchema.nullable(),
    rating_avg: z.number(),
    rating_count: z.int(),
  })
  .meta({ id: 'ProfileSummary' });
export type ProfileSummary = z.infer<typeof profileSummarySchema>;
