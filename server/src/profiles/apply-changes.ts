import {
  check,
  foldText,
  profileInputSchema,
  toProfileInput,
  type CheckedProfile,
  type Profile,
  type ProfileChanges,
} from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { Refusal, valid } from '../refusal';
import { resolveTown } from '../towns/resolve-town';

const NOWHERE = { city: null, town_id: null, lat: null, lng: null };

/** Another spelling of the same town, in either language, is no move. */
async function isMove(
  db: EntityManager,
  profile: Profile,
  { town_id, city }: ProfileChanges,
): Promise<boolean> {
  if (town_id) return town_id !== profile.town_id;
  if (city === undefined || foldText(city ?? '') === foldText(profile.city)) return false;
  const town = city ? await resolveTown(db, { city, lat: profile.lat, lng: profile.lng }) : null;
  return !town || town.id !== profile.town_id;
}

/**
 * The profile with the changes made, held to the same rules as a new one. A move to another town
 * leaves the old town and its pin behind.
 */
export async function applyChanges(
  db: EntityManager,
  profile: Profile,
  changes: ProfileChanges,
): Promise<CheckedProfile> {
  if (changes.type && changes.type !== profile.type) throw Refusal.ofField('type', 'invalid');
  const leftBehind = (await isMove(db, profile, changes)) ? NOWHERE : {};
  return valid(
    check(profileInputSchema, { ...toProfileInput(profile), ...leftBehind, ...changes }),
  );
}
