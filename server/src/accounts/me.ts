import type { Me, User } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import type { Caller } from './caller';
import { presentUser } from './present';
import { UserRow } from './user.entity';
import { lockCaller, updateUser } from './users';

export async function getMe({ db }: Context, caller: Caller): Promise<Me> {
  return { user: await presentUser(db, await db.findOneByOrFail(UserRow, { id: caller.user_id })) };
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
