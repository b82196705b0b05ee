import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../context';
import type { Limits } from '../limits/limits';
import { Refusal } from '../refusal';
import type { Caller } from './caller';
import { forgiveGuesses, spendGuess, type Guesser } from './guesses';
import { UserRow } from './user.entity';

/** Argon2id with 19 MiB and two passes: the library's defaults, and OWASP's advice. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a hash as with one, so that timing does not show who has an account. */
export async function isRightPassword(
  limits: Limits,
  passwordHash: string | null | undefined,
  { password, ...guesser }: Guesser & { password: string },
): Promise<boolean> {
  await spendGuess(limits, 'password', guesser);
  if (!passwordHash) return hashPassword(password).then(() => false);
  if (!(await verify(passwordHash, password))) return false;

  await forgiveGuesses(limits, 'password', guesser);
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
