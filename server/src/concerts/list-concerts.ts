import {
  concertCutoff,
  dateAndTime,
  hasUtcOffset,
  id,
  LAST_TIME_ZONE,
  toWallClock,
  wallClockOf,
  type ConcertsQuery,
  type Page,
  type PageQuery,
  type Post,
} from '@tarima/contract';
import type { SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { cityAsked } from '../posts/home';
import { pagePosts, type PostOrder } from '../posts/page-posts';
import { ConcertRow } from './concert.entity';

const SOONEST_FIRST: PostOrder = {
  by: 'local_starts_at',
  direction: 'ASC',
  position: z.tuple([dateAndTime, id]),
};

/** Fourteen hours ahead of UTC: no venue's clock shows a later time. */
const FIRST_TIME_ZONE = 'Etc/GMT-14';

const BOUNDS = {
  from: { operator: '>=', timeOfBareDate: '00:00', widestTimeZone: LAST_TIME_ZONE },
  to: { operator: '<=', timeOfBareDate: '23:59', widestTimeZone: FIRST_TIME_ZONE },
};

function selectUpcomingConcerts({ db }: Context): SelectQueryBuilder<ConcertRow> {
  const cutoff = concertCutoff();
  // No venue's clock is behind this one, which lets the index skip the past.
  const { date, time } = toWallClock(cutoff, LAST_TIME_ZONE);
  return db
    .createQueryBuilder(ConcertRow, 'concert')
    .where('starts_at > :cutoff', { cutoff })
    .andWhere('local_starts_at >= :earliest', { earliest: `${date}T${time}` });
}

/** The indexes are on `local_starts_at`, so a bound on `starts_at` gets a wider one on it too. */
function addDateBound(
  candidates: SelectQueryBuilder<ConcertRow>,
  name: keyof typeof BOUNDS,
  value: string,
): void {
  const { operator, timeOfBareDate, widestTimeZone } = BOUNDS[name];
  const isInstant = hasUtcOffset(value);
  const { date, time } = isInstant ? toWallClock(value, widestTimeZone) : wallClockOf(value);
  candidates.andWhere(`local_starts_at ${operator} :${name}`, {
    [name]: `${date}T${time || timeOfBareDate}`,
  });
  if (isInstant) {
    candidates.andWhere(`starts_at ${operator} :${name}Instant`, {
      [`${name}Instant`]: new Date(value),
    });
  }
}

export async function listConcerts(
  context: Context,
  viewer: Caller,
  query: ConcertsQuery,
): Promise<Page<Post>> {
  const { from, to } = query;
  const candidates = selectUpcomingConcerts(context);
  if (from) addDateBound(candidates, 'from', from);
  if (to) addDateBound(candidates, 'to', to);
  const city_key = await cityAsked(context, viewer, query);
  if (city_key !== undefined) candidates.andWhere({ city_key });

  const list = { candidates, idColumn: 'post_id', order: SOONEST_FIRST } as const;
  return pagePosts(context, viewer, list, query);
}

export function listProfileConcerts(
  context: Context,
  viewer: Caller,
  profileId: string,
  paging: PageQuery,
): Promise<Page<Post>> {
  const candidates = selectUpcomingConcerts(context).andWhere(
    '(profile_id = :profileId OR venue_profile_id = :profileId)',
    { profileId },
  );
  const list = { candidates, idColumn: 'post_id', order: SOONEST_FIRST } as const;
  return pagePosts(context, viewer, list, paging);
}
