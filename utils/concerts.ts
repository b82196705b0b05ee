import { isConcertPast, wallClockOf, type Concert, type WallClock } from '@tarima/contract';

/** The date and time at the venue. They stay text, so the device's time zone cannot shift them. */
export function getVenueClock(concert: Concert): WallClock {
  return wallClockOf(concert.local_starts_at);
}

export function getConcertStatus(
  concert: Pick<Concert, 'cancelled' | 'starts_at'>,
  now: Date,
): 'cancelled' | 'past' | 'started' | 'upcoming' {
  if (concert.cancelled) return 'cancelled';
  if (isConcertPast(concert, now)) return 'past';
  return new Date(concert.starts_at) <= now ? 'started' : 'upcoming';
}
