import type { EntityManager } from 'typeorm';
import { lockPair } from '../access/people';
import { getThread } from '../chat/conversations';
import { SideRow } from '../chat/side.entity';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { FollowRow } from '../follows/follow.entity';
import { userRoom, type Live } from '../live/live';
import { withdrawActs, withdrawMessageNotifications } from '../notifications/withdraw';
import { Refusal } from '../refusal';
import { BlockRow } from './block.entity';

type Pair = Pick<BlockRow, 'blocker_id' | 'blocked_id'>;

function findSides(db: EntityManager, { blocker_id, blocked_id }: Pair): Promise<SideRow[]> {
  return db.findBy(SideRow, [
    { user_id: blocker_id, peer_id: blocked_id },
    { user_id: blocked_id, peer_id: blocker_id },
  ]);
}

async function announce(context: Context, pair: Pair): Promise<void> {
  for (const { user_id, conversation_id, active_at } of await findSides(context.db, pair)) {
    if (!active_at) continue;
    const { blocked_by, can_send } = await getThread(context, user_id, conversation_id);
    const change = { conversation_id, blocked_by, can_send };
    context.live.to(userRoom(user_id)).emit('conversation:blocked', change);
  }
}

/** Ends what one user gets from the other: follows, and so the feed, and notifications. */
async function cutOff(
  tx: EntityManager,
  live: Live,
  userId: string,
  otherId: string,
): Promise<void> {
  await tx
    .createQueryBuilder()
    .delete()
    .from(FollowRow)
    .where('follower_profile_id IN (SELECT id FROM profiles WHERE user_id = :userId)', { userId })
    .andWhere('followed_profile_id IN (SELECT id FROM profiles WHERE user_id = :otherId)', {
      otherId,
    })
    .execute();
  await withdrawActs(tx, live, userId, otherId);
}

export async function block(
  context: Context,
  row: Pair & Pick<BlockRow, 'profile_id'>,
): Promise<void> {
  const { db, live } = context;
  const { blocker_id, blocked_id } = row;
  if (blocker_id === blocked_id) throw new Refusal('forbidden');

  await transaction(db, async (tx) => {
    await lockPair(tx, blocker_id, blocked_id);
    await tx.createQueryBuilder().insert().into(BlockRow).values(row).orIgnore().execute();
    await cutOff(tx, live, blocker_id, blocked_id);
    await cutOff(tx, live, blocked_id, blocker_id);
    for (const { user_id, conversation_id } of await findSides(tx, row)) {
      await withdrawMessageNotifications(tx, live, user_id, conversation_id);
    }
  });
  await announce(context, row);
}

export async function unblock(context: Context, pair: Pair): Promise<void> {
  const { affected } = await context.db.delete(BlockRow, pair);
  if (affected) await announce(context, pair);
}
