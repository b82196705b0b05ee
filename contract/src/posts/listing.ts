import { z } from 'zod';
import { line } from '../core';
import { currencySchema, priceSchema } from '../money';
import type { ProfileType } from '../profiles';
import { cityInput, cityOutput, namesCity } from './city';
import { problemAt } from './rule';

export const DEALS = ['sale', 'rent'] as const;
export const LISTING_CATEGORIES = ['instrument', 'accessory'] as const;
export const LISTING_CONDITIONS = ['new', 'used'] as const;
export const LISTING_STATES = ['available', 'reserved', 'sold'] as const;
export const RENT_PERIODS = ['day', 'week', 'month'] as const;
export const SELLER_KINDS = ['shop', 'luthier', 'private'] as const;
export const LISTING_TITLE_LIMIT = { min: 3, max: 80 } as const;

export const listingFields = z.strictObject({
  deal: z.enum(DEALS),
  category: z.enum(LISTING_CATEGORIES),
  title: line(LISTING_TITLE_LIMIT),
  condition: z.enum(LISTING_CONDITIONS),
  price: priceSchema,
  currency: currencySchema,
  /** Required for a rent, and dropped from a sale. */
  rent_period: z.enum(RENT_PERIODS).nullish(),
  /** By default, `sellerKindOf` the posting profile. */
  seller_kind: z.enum(SELLER_KINDS).optional(),
  state: z.enum(LISTING_STATES).optional(),
  ...cityInput,
});

export const listingInput = listingFields
  .refine(namesCity, problemAt('city', 'required'))
  .refine(
    ({ deal, rent_period }) => deal !== 'rent' || Boolean(rent_period),
    problemAt('rent_period', 'required'),
  );

export const listingSchema = z
  .object({
    deal: z.enum(DEALS),
    category: z.enum(LISTING_CATEGORIES),
    title: z.string(),
    condition: z.enum(LISTING_CONDITIONS),
    price: z.string(),
    currency: z.string(),
    rent_period: z.enum(RENT_PERIODS).nullable(),
    seller_kind: z.enum(SELLER_KINDS),
    state: z.enum(LISTING_STATES),
    ...cityOutput,
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;

export function sellerKindOf(type: ProfileType): Listing['seller_kind'] {
  return type === 'shop' || type === 'luthier' ? type : 'private';
}
