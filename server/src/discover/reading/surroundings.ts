import { foldText, type Search } from '@tarima/contract';
import type { Pool } from 'pg';
import type { Home } from '../../profiles/home';
import { Refusal } from '../../refusal';
import { findTown, findTownsByName } from '../../towns/find-towns';
import { cityKey } from '../../towns/resolve-town';
import { HOME_COUNTRY } from '../../towns/town-names';
import type { TownRow } from '../../towns/town.entity';

export interface City {
  readonly name: string;
  readonly key: string;
  readonly town: TownRow | null;
}

/** The towns that a search's parameters refer to. */
interface Surroundings {
  /** The searcher's: the one that was typed, or else their profile's. */
  readonly city: City | null;
  readonly near: TownRow | null;
  readonly within: TownRow | null;
}

export function cityOf(town: TownRow | null, typed = ''): City | null {
  const name = town?.name ?? typed;
  return name ? { name, key: cityKey(town?.id, name), town } : null;
}

export function getCountry(home: Home | null): string {
  return home?.country ?? HOME_COUNTRY;
}

async function findCity(pool: Pool, home: Home | null, typedCity = ''): Promise<City | null> {
  const foldedCity = foldText(typedCity);
  if (foldedCity) {
    const [town = null] = await findTownsByName(pool, foldedCity, getCountry(home));
    return cityOf(town, typedCity);
  }
  return cityOf(home?.town_id ? await findTown(pool, home.town_id) : null, home?.city);
}

async function findChosenTown(
  pool: Pool,
  search: Search,
  param: 'near' | 'town_id',
): Promise<TownRow | null> {
  const townId = search[param];
  if (!townId) return null;
  const town = await findTown(pool, townId);
  if (!town) throw Refusal.ofField(param, 'invalid');
  return town;
}

export async function loadSurroundings(
  pool: Pool,
  home: Home | null,
  search: Search,
): Promise<Surroundings> {
  return {
    city: await findCity(pool, home, search.city),
    near: await findChosenTown(pool, search, 'near'),
    within: await findChosenTown(pool, search, 'town_id'),
  };
}
