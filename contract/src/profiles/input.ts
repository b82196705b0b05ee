import { z } from 'zod';
import { id, line, problem, text } from '../core';
import { latitude, longitude } from '../geo';
import { currencySchema } from '../money';
import { cityName, countryCode, townId } from '../towns';
import { detailsSchemaOf, storedDetailsSchema } from './fields';
import { tagsSchema } from './tags';
import { isPlace, PROFILE_TYPES, profileTypeSchema, type ProfileType } from './types';

export const PROFILE_LIMITS = {
  display_name: { min: 2, max: 60 },
  bio: { max: 1000 },
  address: { max: 200 },
  photos: 8,
} as const;

const anyProfile = z.object({
  type: profileTypeSchema,
  display_name: line(PROFILE_LIMITS.display_name),
  bio: text(PROFILE_LIMITS.bio).nullish(),
  avatar_id: id.nullish(),
  cover_id: id.nullish(),
  /** A place's gallery. */
  photo_ids: z.array(id).max(PROFILE_LIMITS.photos).optional(),
  city: cityName.nullish(),
  town_id: townId.nullish(),
  /** The member's country. It settles a typed city that several countries have, and is not kept. */
  country: countryCode.nullish(),
  address: line(PROFILE_LIMITS.address).nullish(),
  /** For a profile that may be a home. A place's address is always shown. */
  show_address: z.boolean().optional(),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  tags: tagsSchema.optional(),
  contact_in_app: z.boolean().optional(),
  /** Of all its prices. By default, that of its country. */
  currency: currencySchema.nullish(),
  details: storedDetailsSchema.optional(),
});

/** What a form holds and a client sends. */
export type ProfileInput = z.input<typeof anyProfile>;
export type CheckedProfile = z.output<typeof anyProfile>;

/** The fields that are required by the type, or by another field, and are empty. */
function missingFields({ type, city, town_id, address, lat, lng }: CheckedProfile): string[] {
  const isMissing = {
    city: isPlace(type) && !city && !town_id,
    address: isPlace(type) && !address,
    lat: typeof lng === 'number' && typeof lat !== 'number',
    lng: typeof lat === 'number' && typeof lng !== 'number',
  };
  return Object.entries(isMissing).flatMap(([field, missing]) => (missing ? field : []));
}

function schemaOf(type: ProfileType): z.ZodObject {
  return anyProfile
    .extend({
      type: z.literal(type),
      photo_ids: z
        .array(id)
        .max(isPlace(type) ? PROFILE_LIMITS.photos : 0)
        .optional(),
      details: detailsSchemaOf(type).optional(),
    })
    .superRefine(
      (profile, context) => {
        for (const field of missingFields(profile)) {
          context.addIssue({ ...problem('required'), path: [field] });
        }
      },
      // Even when other fields are wrong, so that a form shows all its problems at once.
      { when: () => true },
    );
}

/** Lazy, so that the app does not build fifteen forms' rules before its first screen. */
export const profileInputSchema = z.lazy(() => {
  const [first, ...others] = PROFILE_TYPES;
  return z.discriminatedUnion('type', [schemaOf(first), ...others.map(schemaOf)]);
}) as z.ZodType as z.ZodType<CheckedProfile, ProfileInput>;

/** Each field that is sent replaces the stored one whole, `details` too. The type cannot change. */
export const profileChangesSchema = anyProfile.partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;
