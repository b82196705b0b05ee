import { id, type Access, type ErrorCode, type User } from '@tarima/contract';
import type { Pool } from 'pg';
import { prepared } from '../database/prepared';
import { buildHomeSql, type Home } from '../profiles/home';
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
  readonly home: Home | null;
}

export interface ActingCaller extends Caller {
  readonly profile_id: string;
}

export type SignedInAccess = Exclude<Access, 'public'>;

export interface Credentials {
  readonly token: string | undefined;
  readonly profileId?: string;
}

// Every request runs this, so it is one prepared statement. It picks the profile that was asked
// for if that is the user's own, and otherwise their oldest.
const CALLER_BY_TOKEN = `
  SELECT s.user_id, s.id AS session_id, u.role, u.status, acting.*
  FROM sessions s JOIN users u ON u.id = s.user_id
  LEFT JOIN LATERAL (
    SELECT p.id AS profile_id, ${buildHomeSql('p')} AS home FROM profiles p
    WHERE p.user_id = s.user_id
    ORDER BY p.id = $2 DESC, p.created_at, p.id LIMIT 1
  ) acting ON true
  WHERE s.token_hash = $1 AND u.status <> 'deleted'`;

function parseProfileId(profileId: string | undefined): string | undefined {
  return profileId ? id.safeParse(profileId).data : undefined;
}

/** The one place that decides who gets through to a route or a socket. */
export function findRefusalCode(
  caller: Caller,
  access: SignedInAccess,
  profileId: string | undefined,
): ErrorCode | null {
  if (access === 'account') return null;
  if (caller.status === 'suspended') return 'suspended';
  if (profileId && caller.profile_id !== parseProfileId(profileId)) return 'not_your_profile';
  if (access === 'admin' && caller.role !== 'admin') return 'forbidden';
  if (access === 'profile' && !caller.profile_id) return 'profile_required';
  return null;
}

/** Returns the caller that `credentials` identify, or throws the refusal. */
export async function admit(
  pool: Pool,
  access: SignedInAccess,
  { token, profileId }: Credentials,
): Promise<Caller> {
  if (!token) throw new Refusal('signed_out');
  const [caller] = await prepared<Caller>(pool, CALLER_BY_TOKEN, [
    hashToken(token),
    parseProfileId(profileId),
  ]);
  if (!caller) throw new Refusal('signed_out');

  const refusalCode = findRefusalCode(caller, access, profileId);
  if (refusalCode) throw new Refusal(refusalCode);
  return caller;
}
