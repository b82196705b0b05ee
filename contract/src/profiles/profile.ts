import { z } from 'zod';
import { timestamp } from '../core';
import { pictureSchema } from '../media';
import { townId, townSchema } from '../towns';
import { profileCardSchema } from './card';
import { MAX_STARS, ownRatingSchema } from './rating';
import { profileSummarySchema } from './summary';

export const profileSchema = profileCardSchema
  .extend({
    bio: z.string(),
    avatar_url: z.string().nullable(),
    cover_url: z.string().nullable(),
    photos: z.array(pictureSchema),
    town_id: townId.nullable(),
    /** Null for a city that is not listed. */
    town: townSchema.nullable(),
    show_address: z.boolean(),
    contact_in_app: z.boolean(),
    /** How many gave one star, two stars, and so on. */
    star_counts: z.array(z.int()).length(MAX_STARS),
    follower_count: z.int(),
    following_count: z.int(),
    /** The same member's other types, oldest first. */
    other_profiles: z.array(profileSummarySchema),
    created_at: timestamp,

    // How it stands with the viewer.
    own: z.boolean(),
    /** Followed by the acting profile. */
    following: z.boolean(),
    my_rating: ownRatingSchema.nullable(),
    /** The viewer has blocked its owner. */
    blocked: z.boolean(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;
