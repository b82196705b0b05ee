import dayjs from 'dayjs';
import { z } from 'zod';
import { id, line, timestamp } from '../core';
import { latitude, longitude } from '../geo';
import { linkSchema } from '../links';
import { timeZoneSchema, toInstant } from '../time';
import { cityInput, cityOutput, namesCity } from './city';
import { dateAndTime, hasUtcOffset, wallClockOf } from './dates';
import { problemAt } from './rule';

export const VENUE_NAME_LIMIT = { min: 1, max: 100 } as const;
export const VENUE_ADDRESS_LIMIT = { min: 1, max: 200 } as const;

/** A concert stays listed for so many hours after it starts. */
const LISTED_HOURS = 6;
/** Twelve hours behind UTC: a time that has passed there has passed everywhere. */
export const LAST_TIME_ZONE = 'Etc/GMT+12';

export const concertFields = z.strictObject({
  venue_name: line(VENUE_NAME_LIMIT),
  /** A venue's profile, which then shows the concert. Its city serves where none is given. */
  venue_profile_id: id.nullish(),
  address: line(VENUE_ADDRESS_LIMIT),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  /** Without an offset, this is what the venue's clock shows. */
  starts_at: dateAndTime,
  /** Used only for a city that is not listed: a listed town has its own. */
  time_zone: timeZoneSchema.nullish(),
  /** The poster may be given here or as the post's one entry in `media_ids`. */
  poster_media_id: id.optional(),
  ticket_url: linkSchema.nullish(),
  ...cityInput,
});

/** An omitted `city` is the venue's, the pin's or the posting profile's. An empty one is an error. */
export const concertInput = concertFields.refine(
  (concert) =>
    concert.city === undefined || namesCity(concert) || Boolean(concert.venue_profile_id),
  problemAt('city', 'required'),
);

export const concertSchema = z
  .object({
    venue_name: z.string(),
    venue_profile_id: id.nullable(),
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    starts_at: timestamp,
    /** What the venue's clock shows at the start, as `2027-04-03T21:00`. Everyone is shown this. */
    local_starts_at: z.string(),
    time_zone: z.string().nullable(),
    poster_media_id: id,
    ticket_url: z.string().nullable(),
    cancelled: z.boolean(),
    ...cityOutput,
  })
  .meta({ id: 'Concert' });
export type Concert = z.infer<typeof concertSchema>;

/** The moment that `starts_at` names, or null if that takes a time zone and none is known. */
export function concertStart(startsAt: string, timeZone: string | null | undefined): Date | null {
  if (hasUtcOffset(startsAt)) return new Date(startsAt);
  return timeZone ? toInstant(wallClockOf(startsAt), timeZone) : null;
}

/** Concerts that started at or before this moment are past. */
export function concertCutoff(now = new Date()): Date {
  return dayjs(now).subtract(LISTED_HOURS, 'hour').toDate();
}

export function isConcertPast({ starts_at }: Pick<Concert, 'starts_at'>, now?: Date): boolean {
  return !dayjs(starts_at).isAfter(concertCutoff(now));
}
