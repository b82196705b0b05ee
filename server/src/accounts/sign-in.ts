import type { Language, Session } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { queueMail } from '../mail/queue';
import { Refusal } from '../refusal';
import { confirmationMail } from './mails';
import { hashPassword, isRightPassword } from './passwords';
import { signInAs } from './sessions';
import { UserRow } from './user.entity';
import { createUser, lockUser } from './users';

interface Login {
  readonly email: string;
  readonly password: string;
}

export async function register(
  { db }: Context,
  { email, password, language }: Login & { language: Language },
): Promise<Session> {
  const password_hash = await hashPassword(password);
  return transaction(db, async (tx) => {
    const user = await createUser(tx, { email, password_hash, language });
    await queueMail(tx, confirmationMail, user.id);
    return signInAs(tx, user);
  });
}

/** Runs `work` on the locked account if the password is right, and otherwise gives null. */
export async function withPassword<Result>(
  { db, limits }: Context,
  guess: Login & { source: string },
  work: (tx: EntityManager, user: UserRow) => Promise<Result>,
): Promise<Result | null> {
  const known = await db.findOneBy(UserRow, { email: guess.email });
  const isRight = await isRightPassword(limits, known?.password_hash, guess);
  if (!known?.password_hash || !isRight) return null;

  const { id, password_hash } = known;
  return transaction(db, async (tx) => {
    // A reset may have replaced the password while it was being checked.
    const user = await lockUser(tx, { id, password_hash });
    return user && work(tx, user);
  });
}

export async function signIn(context: Context, login: Login, source: string): Promise<Session> {
  const session = await withPassword(context, { ...login, source }, signInAs);
  if (!session) throw new Refusal('wrong_credentials');
  return session;
}
