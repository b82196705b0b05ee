import type { Profile } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { found, Refusal } from '../refusal';
import type { Settings } from '../settings';
import { presentProfile, PROFILE_JSON, type ProfileColumns } from './present';

type Reader = Pick<Context, 'pool' | 'settings'>;
type Row = { profile: ProfileColumns };

const PROFILES = `SELECT ${PROFILE_JSON} AS profile FROM profiles p`;
const ONE_PROFILE = `${PROFILES} WHERE p.id = $3 AND NOT p.hidden`;
const OWN_PROFILES = `${PROFILES} WHERE p.user_id = $1 ORDER BY p.created_at, p.id`;

export async function loadProfile(
  { pool, settings }: Reader,
  { user_id, profile_id }: Pick<Caller, 'user_id' | 'profile_id'>,
  id: string,
): Promise<Profile> {
  const [row] = await prepared<Row>(pool, ONE_PROFILE, [user_id, profile_id, id]);
  return presentProfile(settings, found(row).profile);
}

/** Oldest first, and also while they are hidden from everyone else. */
export async function loadOwnProfiles(
  { pool, settings }: Reader,
  userId: string,
): Promise<Profile[]> {
  const rows = await prepared<Row>(pool, OWN_PROFILES, [userId, null]);
  return rows.map(({ profile }) => presentProfile(settings, profile));
}

/** Reads a profile in the transaction that will change it, and refuses anyone but its owner. */
export async function loadProfileToChange(
  tx: EntityManager,
  settings: Settings,
  userId: string,
  id: string,
): Promise<Profile> {
  const [row] = await tx.query<Row[]>(ONE_PROFILE, [userId, null, id]);
  const profile = presentProfile(settings, found(row).profile);
  if (!profile.own) throw new Refusal('not_your_profile');
  return profile;
}
