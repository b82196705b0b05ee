import { z } from 'zod';

export const PERFORMER_TYPES = ['musician', 'band', 'duo', 'dj', 'orchestra', 'charanga'] as const;

/** The types that people visit: they have a public address, a pin and opening hours. */
export const PLACE_TYPES = [
  'rehearsal_space',
  'venue',
  'studio',
  'shop',
  'training_centre',
  'luthier',
] as const;

export const SERVICE_TYPES = ['teacher', 'sound_lighting'] as const;

export const PROFILE_TYPES = [...PERFORMER_TYPES, ...PLACE_TYPES, ...SERVICE_TYPES, 'fan'] as const;

export const profileTypeSchema = z.enum(PROFILE_TYPES);
export type ProfileType = z.infer<typeof profileTypeSchema>;
export type PlaceType = (typeof PLACE_TYPES)[number];

export function isPlace(type: ProfileType): type is PlaceType {
  return PLACE_TYPES.some((place) => place === type);
}
