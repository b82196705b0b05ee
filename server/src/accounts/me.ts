import type { Me, User } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { loadOwnProfiles } from '../profiles/load-profile';
import type { Caller } from './caller';
import { presentUser } from './present';
import { UserRow } from './user.entity';
import { lockCaller, updateUser } from './users';

export async function getMe(context: Context, caller: Caller): Promise<Me> {
  const { db } = context;
  const [user, profiles] = await Promise.all([
    db.findOneByOrFail(UserRow, { id: caller.user_id }).then((row) => presentUser(db, row)),
    loadOwnProfiles(context, caller.user_id),
  ]);
  return { user, profiles };
}

export function updateMe(
  db: EntityManager,
  caller: Caller,
  changes: Partial<UserRow>,
): Promise<User> {
  return transaction(db, async (tx) => {
    const user = await lockCaller(tx, caller);
    return presentUser(tx, await updateUser(tx, user, changes));
  });
}
