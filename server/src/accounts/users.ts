import { fieldProblem } from '@tarima/contract';
import { Not, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { violates } from '../database/failures';
import { Refusal } from '../refusal';
import type { Caller } from './caller';
import { SessionRow } from './session.entity';
import { UserRow } from './user.entity';

/** Whatever opens or closes a way into an account holds this lock, so that they take turns. */
export function lockUser(
  tx: EntityManager,
  where: FindOptionsWhere<UserRow>,
): Promise<UserRow | null> {
  return tx.findOne(UserRow, {
    where: { ...where, status: Not('deleted') },
    lock: { mode: 'for_no_key_update' },
  });
}

/** Locks the caller's account, unless a reset signed them out while their request was under way. */
export async function lockCaller(tx: EntityManager, caller: Caller): Promise<UserRow> {
  const user = await lockUser(tx, { id: caller.user_id });
  const signedIn = await tx.existsBy(SessionRow, { id: caller.session_id });
  if (!user || !signedIn) throw new Refusal('signed_out');
  return user;
}

export function emailTaken(): Refusal {
  return new Refusal('email_taken', { fields: { email: fieldProblem('email_taken') } });
}

function explainTakenEmail(error: unknown): never {
  throw violates(error, 'users_email_idx') ? emailTaken() : error;
}

export async function createUser(tx: EntityManager, columns: Partial<UserRow>): Promise<UserRow> {
  const user = tx.create(UserRow, columns);
  await tx.insert(UserRow, user).catch(explainTakenEmail);
  return tx.findOneByOrFail(UserRow, { id: user.id });
}

export async function updateUser(
  tx: EntityManager,
  user: UserRow,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  await tx.update(UserRow, user.id, changes).catch(explainTakenEmail);
  return { ...user, ...changes };
}
