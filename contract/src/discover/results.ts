import { z } from 'zod';
import { id, pageOf } from '../core';
import { positionSchema } from '../geo';
import { profileCardSchema, profileTypeSchema } from '../profiles';
import { townId, townSchema } from '../towns';
import { FIELD_FILTERS } from './field-filters';
import { searchShape } from './search';

/** Counting stops here: a count above it is shown as "100+". */
export const COUNT_LIMIT = 100;
export const MAX_MARKERS = 150;

export const resultCount = z
  .int()
  .min(0)
  .max(COUNT_LIMIT + 1);

export const resultSchema = profileCardSchema
  .extend({ distance_km: z.number().nullable() })
  .meta({ id: 'SearchResult' });
export type SearchResult = z.infer<typeof resultSchema>;

/** The text that remains when this part of it is taken away. */
const q_without = z.string();

/** A part of the text that became a filter: a type, a town, or "near" a town. */
const recognisedSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('type'), type: profileTypeSchema, q_without }),
  z.object({ kind: z.enum(['town', 'near']), town: townSchema, q_without }),
]);
export type Recognised = z.infer<typeof recognisedSchema>;

const GENERAL_FILTERS = [
  'text',
  'type',
  'town',
  'radius_km',
  'bounds',
  'min_rating',
  'open',
] as const;

/** One way out of an empty result: drop the parameters in `without`, and search for `q`. */
const looseningSchema = z.object({
  filter: z.enum([...GENERAL_FILTERS, ...FIELD_FILTERS.map(({ key }) => key)]),
  without: z.array(z.object(searchShape).keyof()),
  q: z.string(),
  count: resultCount,
});
export type Loosening = z.infer<typeof looseningSchema>;

export const resultsPageSchema = pageOf(resultSchema).extend({
  /** Nearest first; the searcher's city first, then by rating; or by city from A to Z. */
  order: z.enum(['distance', 'city', 'alphabetical']),
  /** The city that comes first, in the order `city`. */
  city: z.string().nullable(),
  /** The currency in which price filters were read, if there were any. */
  currency: z.string().nullable(),
  /** The text as it was read, if a typo was corrected. */
  corrected: z.string().nullable(),
  recognised: z.array(recognisedSchema),
  /** On the first page: a few profiles whose name was typed, whatever the filters and distance. */
  named: z.array(resultSchema),
  /** On an empty first page: each filter without which there would be results. */
  loosen: z.array(looseningSchema),
});
export type ResultsPage = z.infer<typeof resultsPageSchema>;

/** A point with results at it, under the name of the best rated of them. */
export const markerSchema = z
  .object({
    ...positionSchema.shape,
    id,
    type: profileTypeSchema,
    display_name: z.string(),
    count: resultCount,
  })
  .meta({ id: 'Marker' });
export type SearchMarker = z.infer<typeof markerSchema>;

export const shelfSchema = z
  .object({
    kind: z.enum(['open_now', 'best_rated', 'nearby', 'bands']),
    /** The town that it is about, or null for one about the searcher's surroundings or anywhere. */
    town: townSchema.nullable(),
    /** The search that lists more of the same. */
    search: z.object({
      type: profileTypeSchema.optional(),
      places_only: z.boolean().optional(),
      town_id: townId.optional(),
      radius_km: z.number().optional(),
      min_rating: z.number().optional(),
      open_now: z.boolean().optional(),
    }),
    items: z.array(resultSchema),
  })
  .meta({ id: 'Shelf' });
export type Shelf = z.infer<typeof shelfSchema>;
