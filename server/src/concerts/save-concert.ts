import {
  concertStart,
  positionOf,
  toWallClock,
  wallClockOf,
  type concertInput,
} from '@tarima/contract';
import type { z } from 'zod';
import { canReach } from '../access/people';
import { cityMeant } from '../posts/home';
import type { Writing } from '../posts/writing';
import { ProfileRow } from '../profiles/profile.entity';
import { Refusal } from '../refusal';
import type { TownRow } from '../towns/town.entity';
import { ConcertRow } from './concert.entity';

type Start = Pick<ConcertRow, 'starts_at' | 'local_starts_at'>;

async function venueToLink({ tx, post }: Writing, id: string): Promise<ProfileRow> {
  const venue = await tx.findOneBy(ProfileRow, { id, type: 'venue' });
  if (venue && (await canReach(tx, post.user_id, venue.user_id))) return venue;
  throw Refusal.ofField('concert.venue_profile_id', 'not_a_venue');
}

function futureStart(entered: string, timeZone: string | null): Start {
  const starts_at = concertStart(entered, timeZone);
  if (!starts_at) throw Refusal.ofField('concert.city', 'unknown_time_zone');
  if (starts_at <= new Date()) throw Refusal.ofField('concert.starts_at', 'date_in_past');
  const { date, time } = timeZone ? toWallClock(starts_at, timeZone) : wallClockOf(entered);
  return { starts_at, local_starts_at: `${date}T${time}` };
}

export async function saveConcert(
  writing: Writing,
  concert: z.output<typeof concertInput>,
): Promise<TownRow | null> {
  const { tx, post, home } = writing;
  const { venue_name, venue_profile_id = null, address, ticket_url = null } = concert;
  const venue = venue_profile_id ? await venueToLink(writing, venue_profile_id) : null;
  const position = positionOf(concert) ?? (venue && !venue.approximate ? positionOf(venue) : null);
  const defaultLocation = venue ?? (position ? {} : { city: home.city, town_id: home.town_id });
  const location = concert.city || concert.town_id ? concert : defaultLocation;
  const { town, ...city } = await cityMeant(
    tx,
    { ...home, ...venue },
    { ...location, ...position },
    'concert.town_id',
  );

  const time_zone = town?.time_zone ?? venue?.time_zone ?? concert.time_zone ?? home.time_zone;
  // An edit that leaves the time alone is welcome even once the concert has begun.
  const earlier = await tx.findOneBy(ConcertRow, { post_id: post.id });
  const keepsStart =
    earlier?.local_starts_at === concert.starts_at && earlier.time_zone === time_zone;
  const { starts_at, local_starts_at } = keepsStart
    ? earlier
    : futureStart(concert.starts_at, time_zone);

  const row = {
    ...city,
    ...(position ?? { lat: null, lng: null }),
    post_id: post.id,
    profile_id: post.profile_id,
    town_id: town?.id ?? null,
    venue_name,
    venue_profile_id,
    address,
    ticket_url,
    starts_at,
    local_starts_at,
    time_zone,
  };
  await tx.upsert(ConcertRow, row, ['post_id']);
  return town;
}
