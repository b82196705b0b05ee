import { z } from 'zod';
import { pictureSchema } from '../media';
import { storedDetailsSchema } from './fields';
import { profileSummarySchema } from './summary';

/** All that a result card shows. `cardFacts` and `openState` put its details into words. */
export const profileCardSchema = profileSummarySchema
  .extend({
    /** On a card, a place without a cover has its first photo here. */
    cover: pictureSchema.nullable(),
    /** Null where there is none, or it is private. */
    address: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    /** The position is its town's centre, for want of a pin. */
    approximate: z.boolean(),
    time_zone: z.string().nullable(),
    tags: z.array(z.string()),
    currency: z.string(),
    /** On a card, only the opening hours and the fields that cards show. */
    details: storedDetailsSchema,
  })
  .meta({ id: 'ProfileCard' });
export type ProfileCard = z.infer<typeof profileCardSchema>;
