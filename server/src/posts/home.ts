import { foldText } from '@tarima/contract';
import type { Pool } from 'pg';
import type { EntityManager } from 'typeorm';
import type { Viewer } from '../access/posts';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { ProfileRow } from '../profiles/profile.entity';
import { cityKey, resolveCity, type ResolvedCity, type Whereabouts } from '../towns/resolve-town';

/** What a profile gives by default to its posts and to its searches among posts. */
export interface Home extends Pick<
  ProfileRow,
  'type' | 'city' | 'town_id' | 'lat' | 'lng' | 'time_zone' | 'currency'
> {
  readonly country: string | null;
}

const HOME = `
  SELECT p.type, p.city, p.town_id, p.lat, p.lng, p.time_zone, p.currency, t.country
  FROM profiles p LEFT JOIN towns t ON t.id = p.town_id WHERE p.id = $1`;

export async function homeOf(pool: Pool, profileId: string | null): Promise<Home | undefined> {
  const [home] = await prepared<Home>(pool, HOME, [profileId]);
  return home;
}

/** A name that several towns share means the member's own town, or else one of their country. */
export function cityMeant(
  db: EntityManager,
  home: Home | undefined,
  { city, town_id, lat, lng }: Whereabouts,
  field?: string,
): Promise<ResolvedCity> {
  const isHome = home && city && foldText(city) === foldText(home.city);
  const chosen = town_id ?? (isHome ? home.town_id : null);
  return resolveCity(db, { city, town_id: chosen, lat, lng, country: home?.country }, field);
}

/** The `city_key` that a list's filter asks for, if it names a city. */
export async function cityAsked(
  { db, pool }: Context,
  viewer: Viewer,
  { city = '', town_id }: { readonly city?: string; readonly town_id?: number },
): Promise<string | undefined> {
  if (town_id) return cityKey(town_id, city);
  if (!city) return undefined;
  return (await cityMeant(db, await homeOf(pool, viewer.profile_id), { city })).city_key;
}
