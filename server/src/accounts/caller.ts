import { id, type Access, type User } from '@tarima/contract';
import type { Pool } from 'pg';
import { prepared } from '../database/prepared';
import { Refusal } from '../refusal';
import { hashToken } from './tokens';

/** Who is making a request. */
export interface Caller {
  readonly user_id: string;
  readonly session_id: string;
  readonly role: User['role'];
  readonly status: User['status'];
  /** The acting profile, for a member who has one. */
  readonly profile_id: string | null;
}

export interface ActingCaller extends Caller {
  readonly profile_id: string;
}

export interface Credentials {
  readonly token: string | undefined;
  readonly profileId?: string;
}

// Every request runs this, so it is one prepared statement. It picks the profile that was asked
// for if that is the user's own, and otherwise their oldest.
const CALLER_BY_TOKEN = `
  SELECT s.user_id, s.id AS session_id, u.role, u.status, (
    SELECT p.id FROM profiles p
    WHERE p.user_id = s.user_id
    ORDER BY p.id = $2 DESC, p.created_at, p.id LIMIT 1
  ) AS profile_id
  FROM sessions s JOIN users u ON u.id = s.user_id
  WHERE s.token_hash = $1 AND u.status <> 'deleted'`;

/** The one place that decides who gets through to a route or a socket. */
export async function admit(
  pool: Pool,
  access: Exclude<Access, 'public'>,
  { token, profileId }: Credentials,
): Promise<Caller> {
  if (!token) throw new Refusal('signed_out');
  const askedProfile = id.safeParse(profileId).data;
  const [caller] = await prepared<Caller>(pool, CALLER_BY_TOKEN, [hashToken(token), askedProfile]);

  if (!caller) throw new Refusal('signed_out');
  if (access === 'account') return caller;
  if (caller.status === 'suspended') throw new Refusal('suspended');
  if (profileId && caller.profile_id !== askedProfile) throw new Refusal('not_your_profile');
  if (access === 'admin' && caller.role !== 'admin') throw new Refusal('forbidden');
  if (access === 'profile' && !caller.profile_id) throw new Refusal('profile_required');
  return caller;
}
