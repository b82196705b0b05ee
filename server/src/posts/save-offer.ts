import { LAST_TIME_ZONE, toInstant, type offerInput } from '@tarima/contract';
import dayjs from 'dayjs';
import type { z } from 'zod';
import { OfferRow } from './offer.entity';
import type { Writing } from './writing';

function endOf(day: string, timeZone: string): Date {
  const date = dayjs(day).add(1, 'day').format('YYYY-MM-DD');
  return toInstant({ date, time: '00:00' }, timeZone);
}

export async function saveOffer(
  { tx, post, home }: Writing,
  { title, valid_until = null }: z.output<typeof offerInput>,
): Promise<void> {
  const expires_at = valid_until ? endOf(valid_until, home.time_zone ?? LAST_TIME_ZONE) : null;
  await tx.upsert(OfferRow, { post_id: post.id, title, valid_until, expires_at }, ['post_id']);
}
