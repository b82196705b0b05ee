import type { Language, Session } from '@tarima/contract';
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

export async function signIn(
  { db, limits }: Context,
  login: Login,
  source: string,
): Promise<Session> {
  const known = await db.findOneBy(UserRow, { email: login.email });
  const isRight = await isRightPassword(limits, known?.password_hash, { ...login, source });
  if (!known?.password_hash || !isRight) throw new Refusal('wrong_credentials');

  const { id, password_hash } = known;
  return transaction(db, async (tx) => {
    // A reset may have replaced the password while it was being checked.
    const user = await lockUser(tx, { id, password_hash });
    if (!user) throw new Refusal('wrong_credentials');
    return signInAs(tx, user);
  });
}
