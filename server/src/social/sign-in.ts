import type { Language, Session, SocialOutcome } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { IdentityRow } from '../accounts/identity.entity';
import { confirmationMail } from '../accounts/mails';
import { signInAs } from '../accounts/sessions';
import { UserRow } from '../accounts/user.entity';
import { createUser, lockUser } from '../accounts/users';
import { transaction } from '../database/transaction';
import { queueMail } from '../mail/queue';
import { redeemHandover, type Handover } from './handover';
import { addIdentity } from './links';
import { beginStep, takeStep, unexpired, type Identity } from './steps';

async function lockOwner(
  tx: EntityManager,
  { provider, subject }: Identity,
): Promise<UserRow | null> {
  const linked = await tx.findOneBy(IdentityRow, { provider, subject });
  if (!linked) return null;
  const { user_id } = linked;
  const user = await lockUser(tx, { id: user_id });
  // Whoever held the lock may have claimed the account and cut this link.
  return (await tx.existsBy(IdentityRow, { provider, subject, user_id })) ? user : null;
}

async function signUp(
  tx: EntityManager,
  identity: Identity,
  columns: Partial<UserRow>,
): Promise<Session> {
  const user = await createUser(tx, columns);
  await addIdentity(tx, identity, user.id);
  if (user.email && !user.email_confirmed_at) await queueMail(tx, confirmationMail, user.id);
  return signInAs(tx, user);
}

export async function finishSocialSignIn(
  db: EntityManager,
  { language, ...handover }: Handover & { language: Language },
): Promise<SocialOutcome> {
  const { identity, person } = await redeemHandover(db, handover);
  const { email } = person;

  return transaction<SocialOutcome>(db, async (tx) => {
    const owner = await lockOwner(tx, identity);
    if (owner) return { outcome: 'signed_in', ...(await signInAs(tx, owner)) };
    if (!email) {
      return { outcome: 'email_missing', ticket: await beginStep(tx, 'sign_up', { identity }) };
    }

    const match = await tx.findOneBy(UserRow, { email });
    if (match) {
      const ticket = await beginStep(tx, 'link', { identity, user_id: match.id });
      return {
        outcome: 'email_matches',
        ticket,
        email,
        has_password: match.password_hash !== null,
      };
    }

    const email_confirmed_at = person.email_confirmed ? new Date() : null;
    const session = await signUp(tx, identity, { email, email_confirmed_at, language });
    return { outcome: 'signed_in', ...session };
  });
}

export function signUpWithoutEmail(
  db: EntityManager,
  { ticket, language }: { ticket: string; language: Language },
): Promise<Session> {
  return transaction(db, async (tx) => {
    const { identity } = unexpired(await takeStep(tx, 'sign_up', ticket));
    return signUp(tx, identity, { language });
  });
}
