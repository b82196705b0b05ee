import type { User } from '@tarima/contract';
import { lockUser, updateUser } from '../accounts/users';
import { recordAction } from '../admin/record';
import type { Context } from '../context';
import { afterCommit, transaction } from '../database/transaction';
import { userRoom } from '../live/live';
import { found, Refusal } from '../refusal';

interface Ruling {
  readonly id: string;
  readonly status: 'suspended' | 'active';
  readonly reason?: string;
}

/**
 * Every request and every socket event reads the status afresh, and triggers hide or show the
 * user's profiles and files. Sockets stay open, so that the app hears of this and of its end.
 */
export async function setStanding(
  { db, live }: Pick<Context, 'db' | 'live'>,
  admin_id: string,
  { id, status, reason }: Ruling,
): Promise<Pick<User, 'id' | 'status'>> {
  if (id === admin_id) throw new Refusal('forbidden');

  await transaction(db, async (tx) => {
    const user = found(await lockUser(tx, { id }));
    if (user.status === status) return;

    await updateUser(tx, user, { status });
    await recordAction(tx, {
      admin_id,
      decision: status === 'suspended' ? 'suspended' : 'restored',
      target_type: 'user',
      target_id: id,
      member_id: id,
      reason,
    });
    afterCommit(tx, () => live.to(userRoom(id)).emit('account:changed'));
  });
  return { id, status };
}
