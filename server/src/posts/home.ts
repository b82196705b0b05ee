import { foldText } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import type { Home } from '../profiles/home';
import { cityKey, resolveCity, type ResolvedCity, type Whereabouts } from '../towns/resolve-town';

/** A name that several towns share means the member's own town, or else one of their country. */
export function cityMeant(
  db: EntityManager,
  home: Home | null,
  { city, town_id, lat, lng }: Whereabouts,
  field?: string,
): Promise<ResolvedCity> {
  const isHome = home && city && foldText(city) === foldText(home.city);
  const chosen = town_id ?? (isHome ? home.town_id : null);
  return resolveCity(db, { city, town_id: chosen, lat, lng, country: home?.country }, field);
}

/** The `city_key` that a list's filter asks for, if it names a city. */
export async function cityAsked(
  { db }: Context,
  { home }: Caller,
  { city = '', town_id }: { readonly city?: string; readonly town_id?: number },
): Promise<string | undefined> {
  if (town_id) return cityKey(town_id, city);
  if (!city) return undefined;
  return (await cityMeant(db, home, { city })).city_key;
}
