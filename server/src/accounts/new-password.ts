import { randomUUID } from 'node:crypto';
import type { Session, User } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { queueMail } from '../mail/queue';
import { Refusal } from '../refusal';
import type { Caller } from './caller';
import { redeemCode } from './codes';
import { forgiveGuesses } from './guesses';
import { passwordChangedMail, resetMail } from './mails';
import { claimAccount, replacePassword } from './ownership';
import { hashPassword, requirePassword } from './passwords';
import { presentUser } from './present';
import { signInAs } from './sessions';
import { UserRow } from './user.entity';
import { lockCaller } from './users';

/** An unknown address gets an id that is nobody's, and takes the same steps as a known one. */
async function accountIdOf(db: EntityManager, email: string): Promise<string> {
  const user = await db.findOne(UserRow, { select: { id: true }, where: { email } });
  return user?.id ?? randomUUID();
}

export async function requestReset({ db, limits }: Context, email: string): Promise<void> {
  await limits.spend('code_mail', email);
  await queueMail(db, resetMail, await accountIdOf(db, email));
}

export async function confirmReset(
  context: Context,
  { email, code, password }: { email: string; code: string; password: string },
  source: string,
): Promise<Session> {
  const { db, limits, live } = context;
  const password_hash = await hashPassword(password);
  const user_id = await accountIdOf(db, email);
  const scope = { user_id, purpose: 'reset', address: email } as const;

  const session = await redeemCode(context, scope, { code, source }, async (tx, user) => {
    const claimed = await claimAccount(tx, live, user, email);
    return signInAs(tx, await replacePassword(tx, live, claimed, { password_hash }));
  });
  await forgiveGuesses(limits, 'password', { email, source });
  return session;
}

export async function changePassword(
  context: Context,
  caller: Caller,
  { current_password, password }: { current_password?: string; password: string },
): Promise<User> {
  await requirePassword(context, caller, current_password, 'current_password');
  const change = { password_hash: await hashPassword(password), keptSessionId: caller.session_id };

  return transaction(context.db, async (tx) => {
    const user = await lockCaller(tx, caller);
    if (!user.email) throw new Refusal('email_required');
    await queueMail(tx, passwordChangedMail, user.id);
    return presentUser(tx, await replacePassword(tx, context.live, user, change));
  });
}
