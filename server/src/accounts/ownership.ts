import { Not, type EntityManager } from 'typeorm';
import type { Live } from '../live/live';
import { Refusal } from '../refusal';
import { IdentityRow } from './identity.entity';
import { MailedCodeRow } from './mailed-code.entity';
import { closeSessions } from './sessions';
import type { UserRow } from './user.entity';
import { updateUser } from './users';

interface PasswordChange {
  readonly password_hash: string | null;
  readonly keptSessionId?: string;
}

/** Also ends what a holder of the old password had begun: sessions, codes, a change of address. */
export async function replacePassword(
  tx: EntityManager,
  live: Live,
  user: UserRow,
  { password_hash, keptSessionId }: PasswordChange,
): Promise<UserRow> {
  const own = { user_id: user.id };
  await closeSessions(tx, live, keptSessionId ? { ...own, id: Not(keptSessionId) } : own);
  await tx.delete(MailedCodeRow, own);
  return updateUser(tx, user, { password_hash, pending_email: null });
}

/** Leaves the account with no password, provider, session, code or pending address. */
export async function dropSignInMethods(
  tx: EntityManager,
  live: Live,
  user: UserRow,
): Promise<UserRow> {
  await tx.delete(IdentityRow, { user_id: user.id });
  return replacePassword(tx, live, user, { password_hash: null });
}

/**
 * Hands the account to someone who, signed out, proved `address` with a code. Anyone could have
 * registered an address that was never confirmed, so in that case no earlier way in survives.
 */
export async function claimAccount(
  tx: EntityManager,
  live: Live,
  user: UserRow,
  address: string,
): Promise<UserRow> {
  if (user.email !== address) throw Refusal.ofField('code', 'wrong_code');
  if (user.email_confirmed_at) return user;
  const emptied = await dropSignInMethods(tx, live, user);
  return updateUser(tx, emptied, { email_confirmed_at: new Date() });
}
