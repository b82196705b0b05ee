import { isPlace, positionOf, type CheckedProfile, type Position } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { nearestTown } from '../towns/nearest-town';
import { resolveCity } from '../towns/resolve-town';
import type { ProfileRow } from './profile.entity';

type LocationColumn = 'city' | 'city_key' | 'town_id' | 'time_zone' | 'lat' | 'lng' | 'approximate';

interface Location extends Pick<ProfileRow, LocationColumn> {
  readonly country: string | null;
}

/** Two decimals are about a kilometre: enough to be found, too little to find a door. */
function blurred({ lat, lng }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

/** Where a profile is: at its pin, else at its town's centre. Only a place is kept exactly. */
export async function locate(db: EntityManager, profile: CheckedProfile): Promise<Location> {
  const { town, city, city_key } = await resolveCity(db, profile);
  const pin = positionOf(profile);
  const exact = pin ?? town;
  const position = exact && (isPlace(profile.type) ? exact : blurred(exact));
  // A hamlet that is not listed shares its clock and its country with the town next to it.
  const nearby = town ?? (pin && (await nearestTown(db, pin)));

  return {
    city,
    city_key,
    town_id: town?.id ?? null,
    time_zone: nearby?.time_zone ?? null,
    country: nearby?.country ?? profile.country ?? null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    approximate: !pin && town !== null,
  };
}
