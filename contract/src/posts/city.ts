import { z } from 'zod';
import { queryNumber } from '../core';
import { cityName, townId } from '../towns';

/** A town chosen from the suggestions, a typed name, or both. */
export const cityInput = { city: cityName.optional(), town_id: townId.nullish() };

export const cityQuery = { city: cityName.optional(), town_id: queryNumber(townId).optional() };

export const cityOutput = { city: z.string(), town_id: townId.nullable() };

export function namesCity({ city, town_id }: z.output<z.ZodObject<typeof cityInput>>): boolean {
  return Boolean(city || town_id);
}
