import { z } from 'zod';
import { id, text, timestamp } from '../core';
import { profileSummarySchema } from './summary';

export const MAX_STARS = 5;
export const RATING_TEXT_LENGTH = { max: 500 } as const;

const stars = z.number().min(1).max(MAX_STARS).int();

export const ratingInputSchema = z.object({ stars, text: text(RATING_TEXT_LENGTH).nullish() });
export type RatingInput = z.infer<typeof ratingInputSchema>;

export const ownRatingSchema = z.object({ stars, text: z.string().nullable() });

export const ratingSchema = ownRatingSchema
  .extend({
    id,
    rater_user_id: id,
    rated_profile_id: id,
    author: profileSummarySchema,
    created_at: timestamp,
    updated_at: timestamp,
  })
  .meta({ id: 'Rating' });
export type Rating = z.infer<typeof ratingSchema>;
