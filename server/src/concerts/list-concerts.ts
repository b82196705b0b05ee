import {
  concertCutoff,
  dateAndTime,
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

function notPast({ db }: Context): SelectQueryBuilder<ConcertRow> {
  const cutoff = concertCutoff();
  // No venue's clock is behind this one, which lets the index skip the past.
  const { date, time } = toWallClock(cutoff, LAST_TIME_ZONE);
  return db
    .createQueryBuilder(ConcertRow, 'concert')
    .where('starts_at > :cutoff', { cutoff })
    .andWhere('local_starts_at >= :earliest', { earliest: `${date}T${time}` });
}

function bound(dateOrTime: string, timeOfBareDate: string): string {
  const { date, time } = wallClockOf(dateOrTime);
  return `${date}T${time || timeOfBareDate}`;
}

export async function listConcerts(
  context: Context,
  viewer: Caller,
  query: ConcertsQuery,
): Promise<Page<Post>> {
  const { from, to } = query;
  const candidates = notPast(context);
  if (from) candidates.andWhere('local_starts_at >= :from', { from: bound(from, '00:00') });
  if (to) candidates.andWhere('local_starts_at <= :to', { to: bound(to, '23:59') });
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
  const candidates = notPast(context).andWhere(
    '(profile_id = :profileId OR venue_profile_id = :profileId)',
    { profileId },
  );
  const list = { candidates, idColumn: 'post_id', order: SOONEST_FIRST } as const;
  return pagePosts(context, viewer, list, paging);
}
