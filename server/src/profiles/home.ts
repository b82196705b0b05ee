import type { Pool } from 'pg';
import { jsonOf } from '../database/json';
import { prepared } from '../database/prepared';
import type { ProfileRow } from './profile.entity';

const HOME_COLUMNS = ['type', 'city', 'town_id', 'lat', 'lng', 'time_zone', 'currency'] as const;

/** The defaults that a profile gives to its posts and searches. */
export interface Home extends Pick<ProfileRow, (typeof HOME_COLUMNS)[number]> {
  readonly country: string | null;
}

/** SQL for the `Home` of the profile that a query calls `alias`. */
export function buildHomeSql(alias: string): string {
  return jsonOf(alias, HOME_COLUMNS, {
    country: `(SELECT country FROM towns WHERE id = ${alias}.town_id)`,
  });
}

const HOME_BY_PROFILE = `SELECT ${buildHomeSql('p')} AS home FROM profiles p WHERE p.id = $1`;

export async function findHome(pool: Pool, profileId: string): Promise<Home | null> {
  const [row] = await prepared<{ home: Home }>(pool, HOME_BY_PROFILE, [profileId]);
  return row?.home ?? null;
}
