import type { SocialProvider, User } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Caller } from '../accounts/caller';
import { IdentityRow } from '../accounts/identity.entity';
import { providerLinkedMail } from '../accounts/mails';
import { presentUser } from '../accounts/present';
import { lockCaller } from '../accounts/users';
import { transaction } from '../database/transaction';
import { queueMail } from '../mail/queue';
import { Refusal } from '../refusal';
import { redeemHandover, type Handover } from './handover';
import type { Identity } from './steps';

export async function addIdentity(
  tx: EntityManager,
  identity: Identity,
  user_id: string,
): Promise<void> {
  const insertion = tx.createQueryBuilder().insert().into(IdentityRow);
  await insertion
    .values({ ...identity, user_id })
    .orIgnore()
    .execute();

  const { provider, subject } = identity;
  const stored = await tx.findOneBy(IdentityRow, { provider, subject });
  if (!stored) throw new Refusal('social_already_linked');
  if (stored.user_id !== user_id) throw new Refusal('social_taken');
}

export async function linkProvider(
  db: EntityManager,
  caller: Caller,
  handover: Handover,
): Promise<User> {
  const { identity } = await redeemHandover(db, handover);
  return transaction(db, async (tx) => {
    const user = await lockCaller(tx, caller);
    await addIdentity(tx, identity, user.id);
    await queueMail(tx, providerLinkedMail, user.id);
    return presentUser(tx, user);
  });
}

export function unlinkProvider(
  db: EntityManager,
  caller: Caller,
  provider: SocialProvider,
): Promise<User> {
  return transaction(db, async (tx) => {
    const row = await lockCaller(tx, caller);
    const { affected } = await tx.delete(IdentityRow, { user_id: row.id, provider });
    const user = await presentUser(tx, row);
    if (affected && user.auth_providers.length === 0) throw new Refusal('last_sign_in_method');
    return user;
  });
}
