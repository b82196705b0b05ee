import type { User } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { queueMail } from '../mail/queue';
import { Refusal } from '../refusal';
import type { Caller } from './caller';
import { redeemCode } from './codes';
import { addressToConfirm, confirmationMail, emailChangeMail } from './mails';
import { updateMe } from './me';
import { requirePassword } from './passwords';
import { UserRow } from './user.entity';
import { emailTaken } from './users';

async function awaitedAddress(db: EntityManager, caller: Caller): Promise<string> {
  const address = addressToConfirm(await db.findOneByOrFail(UserRow, { id: caller.user_id }));
  if (!address) throw new Refusal('nothing_to_confirm');
  return address;
}

export async function resendEmailCode({ db, limits }: Context, caller: Caller): Promise<void> {
  await limits.spend('code_mail', await awaitedAddress(db, caller));
  await queueMail(db, confirmationMail, caller.user_id);
}

export async function confirmEmail(context: Context, caller: Caller, code: string): Promise<User> {
  const address = await awaitedAddress(context.db, caller);
  const scope = { user_id: caller.user_id, purpose: 'confirm', address } as const;
  const confirmed = { email: address, email_confirmed_at: new Date(), pending_email: null };
  const guess = { code, source: caller.session_id };
  return redeemCode(context, scope, guess, (tx) => updateMe(tx, caller, confirmed));
}

export async function changeEmail(
  context: Context,
  caller: Caller,
  { email, password }: { email: string; password?: string },
): Promise<User> {
  const { db, limits } = context;
  await requirePassword(context, caller, password);
  const holder = await db.findOneBy(UserRow, { email });
  if (holder?.id === caller.user_id) throw Refusal.ofField('email', 'same_email');
  if (holder) throw emailTaken();
  await limits.spend('email_change', caller.user_id);
  await limits.spend('code_mail', email);

  return transaction(db, async (tx) => {
    const user = await updateMe(tx, caller, { pending_email: email });
    await queueMail(tx, emailChangeMail, user.id);
    await queueMail(tx, confirmationMail, user.id);
    return user;
  });
}
