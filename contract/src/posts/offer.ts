import { z } from 'zod';
import { line } from '../core';
import { calendarDate } from './dates';

export const OFFER_TITLE_LIMIT = { min: 1, max: 80 } as const;

export const offerInput = z.strictObject({
  title: line(OFFER_TITLE_LIMIT),
  valid_until: calendarDate.nullish(),
});

export const offerSchema = z
  .object({
    title: z.string(),
    valid_until: z.iso.date().nullable(),
    /** Its last day is over, where its author is. */
    expired: z.boolean(),
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;
