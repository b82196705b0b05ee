import {
  calendarDate,
  cityQuery,
  lessonsQuery,
  marketplaceQuery,
  thisWeekend,
  tonight,
  type ConcertsQuery,
} from '@tarima/contract';
import { z } from 'zod';
import type { ParamsOf } from './params';

const PAGING = { cursor: true, limit: true } as const;

export const LISTING_RULES = marketplaceQuery.omit(PAGING).shape;
export type ListingFilters = ParamsOf<typeof LISTING_RULES>;

export const LESSON_RULES = lessonsQuery.omit(PAGING).shape;
export type LessonFilters = ParamsOf<typeof LESSON_RULES>;

export const CONCERT_PERIODS = ['tonight', 'weekend'] as const;

/** The route holds a `period` by name, so that a link to Tonight is still valid tomorrow. */
export const CONCERT_RULES = {
  period: z.enum(CONCERT_PERIODS),
  from: calendarDate,
  to: calendarDate,
  ...cityQuery,
};
export type ConcertFilters = ParamsOf<typeof CONCERT_RULES>;

/** A price range or a price order restricts the list to one currency. */
export function comparesPrices({ price_min, price_max, sort = 'newest' }: ListingFilters): boolean {
  return price_min !== undefined || price_max !== undefined || sort !== 'newest';
}

export function buildConcertsQuery(
  { period, ...filters }: ConcertFilters,
  now: Date,
): Partial<ConcertsQuery> {
  if (!period) return filters;
  return { ...filters, ...(period === 'tonight' ? tonight(now) : thisWeekend(now)) };
}
