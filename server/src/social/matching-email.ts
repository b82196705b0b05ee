import type { Session } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { redeemCode } from '../accounts/codes';
import { linkMail, providerLinkedMail } from '../accounts/mails';
import { claimAccount } from '../accounts/ownership';
import { signInAs } from '../accounts/sessions';
import { withPassword } from '../accounts/sign-in';
import { UserRow } from '../accounts/user.entity';
import type { Context } from '../context';
import { queueMail } from '../mail/queue';
import { Refusal } from '../refusal';
import { addIdentity } from './links';
import { readStep, takeStep, unexpired } from './steps';

interface LinkProof {
  readonly ticket: string;
  readonly password?: string;
  readonly code?: string;
}

async function matchOf(
  db: EntityManager,
  ticket: string,
): Promise<{ user_id: string; address: string }> {
  const { user_id } = unexpired(await readStep(db, 'link', ticket));
  const { email } = await db.findOneByOrFail(UserRow, { id: user_id });
  return { user_id, address: unexpired(email) };
}

export async function requestLinkCode({ db, limits }: Context, ticket: string): Promise<void> {
  const { user_id, address } = await matchOf(db, ticket);
  await limits.spend('code_mail', address);
  await queueMail(db, linkMail, user_id);
}

/** A provider's word that the address matches is no proof: it may never have checked. */
export async function confirmLink(
  context: Context,
  { ticket, password = '', code }: LinkProof,
  source: string,
): Promise<Session> {
  const match = await matchOf(context.db, ticket);

  async function link(tx: EntityManager, user: UserRow): Promise<Session> {
    const { identity } = unexpired(await takeStep(tx, 'link', ticket));
    await addIdentity(tx, identity, user.id);
    await queueMail(tx, providerLinkedMail, user.id);
    return signInAs(tx, user);
  }

  if (code) {
    return redeemCode(context, { ...match, purpose: 'link' }, { code, source }, async (tx, user) =>
      link(tx, await claimAccount(tx, context.live, user, match.address)),
    );
  }
  const session = await withPassword(context, { email: match.address, password, source }, link);
  if (!session) throw Refusal.ofField('password', 'wrong_password');
  return session;
}
