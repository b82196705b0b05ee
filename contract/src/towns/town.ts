import { z } from 'zod';
import { line } from '../core';
import { positionSchema } from '../geo';

export const CITY_LIMIT = { max: 100 } as const;

/** A town's name as someone typed it. */
export const cityName = line(CITY_LIMIT);

/** A GeoNames id. */
export const townId = z.number().int().min(1).max(2_147_483_647);

/** An ISO 3166 code such as ES. */
export const countryCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);

export const townSchema = z
  .object({
    id: townId,
    name: z.string(),
    region: z.string(),
    country: z.string(),
    ...positionSchema.shape,
    time_zone: z.string(),
  })
  .meta({ id: 'Town' });
export type Town = z.infer<typeof townSchema>;

export const MAX_MAP_TOWNS = 50;

export const mapTownSchema = townSchema
  .pick({ id: true, name: true, lat: true, lng: true })
  .extend({ kind: z.enum(['town', 'district']), population: z.int() });
export type MapTown = z.infer<typeof mapTownSchema>;
