import { z } from 'zod';
import { declareRoutes, idParams, line, pageOf, pageQuery } from '../core';
import { amountSchema, currencySchema } from '../money';
import {
  cityQuery,
  DEALS,
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  LISTING_STATES,
  postSchema,
  RENT_PERIODS,
} from '../posts';

export const LISTING_SORTS = ['newest', 'price_asc', 'price_desc'] as const;
export const LISTING_SEARCH_LIMIT = { max: 100 } as const;

export const marketplaceQuery = pageQuery.extend({
  /** Words of the title or the description. */
  q: line(LISTING_SEARCH_LIMIT).optional(),
  deal: z.enum(DEALS).optional(),
  /** Keeps the rentals of one period, whose prices are comparable. */
  rent_period: z.enum(RENT_PERIODS).optional(),
  condition: z.enum(LISTING_CONDITIONS).optional(),
  category: z.enum(LISTING_CATEGORIES).optional(),
  price_min: amountSchema.optional(),
  price_max: amountSchema.optional(),
  /** Prices compare within one currency: this one, or else the acting profile's. */
  currency: currencySchema.optional(),
  sort: z.enum(LISTING_SORTS).default('newest'),
  ...cityQuery,
});
export type MarketplaceQuery = z.output<typeof marketplaceQuery>;

export const marketplaceRoutes = declareRoutes({
  listMarketplace: {
    method: 'GET',
    path: '/marketplace',
    access: 'member',
    summary: 'Approved listings that are not sold',
    query: marketplaceQuery,
    /** `corrected` is the text as it was read, if a typo was mended. */
    output: pageOf(postSchema).extend({ corrected: z.string().nullable() }),
  },
  listMyListings: {
    method: 'GET',
    path: '/me/listings',
    access: 'member',
    summary: 'The listings of all your profiles, whatever their status, newest first',
    query: pageQuery.extend({ state: z.enum(LISTING_STATES).optional() }),
    output: pageOf(postSchema),
  },
  setListingState: {
    method: 'PUT',
    path: '/posts/:id/listing-state',
    access: 'profile',
    summary: 'Marks your listing available, reserved or sold, without a new review',
    params: idParams,
    body: z.object({ state: z.enum(LISTING_STATES) }),
    output: postSchema,
    rate: 'post_write',
  },
});
