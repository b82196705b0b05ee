import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../context';
import type { Limits } from '../limits/limits';
import { Refusal } from '../refusal';
import type { Caller } from './caller';
import { UserRow } from './user.entity';

/** Argon2id with 19 MiB and two passes: the library's defaults, and OWASP's advice. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

interface Guesser {
  /** The address whose password is being tried. */
  readonly email: string;
  /** Where the tries come from: a network address, or a session. */
  readonly source: string;
}

export async function forgiveGuesses(limits: Limits, { email, source }: Guesser): Promise<void> {
  await limits.reset('password_guess', `${email} ${source}`);
  await limits.reset('password_guess_anywhere', email);
}

/**
 * Takes as long without a hash as with one. Each source has a small allowance for an address, so
 * that a stranger cannot lock its owner out, and all sources together have a larger one.
 */
export async function isRightPassword(
  limits: Limits,
  passwordHash: string | null | undefined,
  { password, email, source }: Guesser & { password: string },
): Promise<boolean> {
  await limits.spend('password_guess', `${email} ${source}`);
  await limits.spend('password_guess_anywhere', email);
  if (!passwordHash) return hashPassword(password).then(() => false);
  if (!(await verify(passwordHash, password))) return false;

  await forgiveGuesses(limits, { email, source });
  return true;
}

/** Guards a grave step. An account without a password passes; a fault is shown beside `field`. */
export async function requirePassword(
  { db, limits }: Context,
  caller: Caller,
  password: string | undefined,
  field = 'password',
): Promise<void> {
  const { email, password_hash } = await db.findOneByOrFail(UserRow, { id: caller.user_id });
  if (!email || !password_hash) return;
  if (!password) throw Refusal.ofField(field, 'required');

  const guess = { password, email, source: caller.session_id };
  if (!(await isRightPassword(limits, password_hash, guess))) {
    throw Refusal.ofField(field, 'wrong_password');
  }
}
