import { foldText, type Search } from '@tarima/contract';
import type { Pool } from 'pg';
import { statement } from '../../database/statement';
import { Refusal } from '../../refusal';
import { cityKey } from '../../towns/resolve-town';
import { buildTownsNamedSql, HOME_COUNTRY } from '../../towns/town-names';
import type { TownRow } from '../../towns/town.entity';
import { PROFILES, townLabel } from '../labels';
import type { Namesake } from './mentioned-town';

export interface City {
  readonly name: string;
  readonly key: string;
  readonly town: TownRow | null;
}

/** The towns that a search speaks of. */
export interface Surroundings {
  /** The searcher's: the one that was typed, or else their profile's. */
  readonly city: City | null;
  readonly country: string;
  /** Of the acting profile. */
  readonly currency: string | null;
  readonly near: TownRow | null;
  readonly within: TownRow | null;
  readonly namesakes: readonly Namesake[];
}

export const NO_SURROUNDINGS: Surroundings = {
  city: null,
  country: HOME_COUNTRY,
  currency: null,
  near: null,
  within: null,
  namesakes: [],
};

interface Asked {
  readonly profile_id: string | null;
  readonly town_ids: readonly (number | undefined)[];
  readonly names: readonly string[];
}

interface Found extends Pick<Surroundings, 'currency'> {
  readonly own_city: string | null;
  readonly own_town: TownRow | null;
  readonly chosen: TownRow[] | null;
  readonly namesakes: Namesake[] | null;
}

const find = statement<Asked, Found>(`
  SELECT p.city AS own_city, p.currency, to_json(own) AS own_town,
    (SELECT json_agg(t) FROM towns t WHERE id = ANY ($town_ids)) AS chosen,
    (SELECT json_agg(namesake) FROM (
      SELECT town.*, typed_name, EXISTS (
        SELECT FROM search_words WHERE corpus = '${PROFILES.table}' AND word = '${townLabel('')}' || town.id OFFSET 0
      ) AS has_members
      FROM unnest($names::text[]) AS typed_name,
        LATERAL (${buildTownsNamedSql('typed_name', `coalesce(own.country, '${HOME_COUNTRY}')`)} LIMIT 5) town
    ) namesake) AS namesakes
  FROM (SELECT) always
  LEFT JOIN profiles p ON p.id = $profile_id
  LEFT JOIN towns own ON own.id = p.town_id`);

export function cityOf(town: TownRow | null, typed = ''): City | null {
  const name = town?.name ?? typed;
  return name ? { name, key: cityKey(town?.id, name), town } : null;
}

/** One query for the searcher's own town, those chosen by id, and those with any of `names`. */
export async function loadSurroundings(
  pool: Pool,
  profile_id: string | null,
  search: Pick<Search, 'city' | 'near' | 'town_id'>,
  names: readonly string[] = [],
): Promise<Surroundings> {
  const typedCity = foldText(search.city ?? '');
  const [found] = await find(pool, {
    profile_id,
    town_ids: [search.near, search.town_id],
    names: typedCity ? [...names, typedCity] : names,
  });
  const namesakes = found?.namesakes ?? [];

  function chosen(param: 'near' | 'town_id'): TownRow | null {
    const town = found?.chosen?.find(({ id }) => id === search[param]) ?? null;
    if (search[param] && !town) throw Refusal.ofField(param, 'invalid');
    return town;
  }

  return {
    city: typedCity
      ? cityOf(namesakes.find((town) => town.typed_name === typedCity) ?? null, search.city)
      : cityOf(found?.own_town ?? null, found?.own_city ?? ''),
    country: found?.own_town?.country ?? HOME_COUNTRY,
    currency: found?.currency ?? null,
    near: chosen('near'),
    within: chosen('town_id'),
    namesakes,
  };
}
