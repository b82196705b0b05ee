import type { Reading } from '@tarima/contract';
import { Between, MoreThan, type EntityManager } from 'typeorm';
import { isActiveSql } from '../access/people';
import type { Context } from '../context';
import { afterCommit, transaction } from '../database/transaction';
import { userRoom } from '../live/live';
import { withdrawMessageNotifications } from '../notifications/withdraw';
import { found } from '../refusal';
import { ConversationRow } from './conversation.entity';
import { MessageRow } from './message.entity';
import { SideRow } from './side.entity';
import { findSide } from './sides';

/** A socket stays open through a suspension, so the reader's standing is checked here. */
async function lockConversation(
  tx: EntityManager,
  userId: string,
  id: string,
): Promise<ConversationRow> {
  const query = tx
    .createQueryBuilder(ConversationRow, 'conversation')
    .where({ id })
    .andWhere(isActiveSql(':userId'), { userId })
    .setLock('for_no_key_update');
  return found(await query.getOne());
}

async function advance(
  tx: EntityManager,
  side: SideRow,
  seq: number,
  read_at: Date,
): Promise<number> {
  const { conversation_id, user_id } = side;
  const received = { conversation_id, sender_id: side.peer_id };
  const justRead = { ...received, seq: Between(side.read_seq + 1, seq) };
  const { affected = 0 } = await tx.update(MessageRow, justRead, { read_at });

  const unread_count = side.unread_count - affected;
  const oldestLeft =
    unread_count > 0 && side.unannounced_since
      ? await tx.findOne(MessageRow, {
          where: { ...received, seq: MoreThan(seq) },
          order: { seq: 'ASC' },
        })
      : null;
  await tx.update(
    SideRow,
    { conversation_id, user_id },
    { read_seq: seq, unread_count, unannounced_since: oldestLeft?.created_at ?? null },
  );
  return unread_count;
}

/** Gives how many messages are left unread. Reading only moves forward, so all devices agree. */
export function markRead({ db, live }: Context, userId: string, reading: Reading): Promise<number> {
  const { conversation_id } = reading;
  return transaction(db, async (tx) => {
    const { last_seq } = await lockConversation(tx, userId, conversation_id);
    const side = await findSide(tx, userId, conversation_id);
    const seq = Math.min(reading.seq ?? last_seq, last_seq);
    if (seq <= side.read_seq || side.unread_count === 0) return side.unread_count;

    const now = new Date();
    const unread_count = await advance(tx, side, seq, now);
    if (unread_count === 0) await withdrawMessageNotifications(tx, live, userId, conversation_id);
    afterCommit(tx, () => {
      const receipt = { conversation_id, reader_id: userId, seq, unread_count };
      live
        .to([userRoom(userId), userRoom(side.peer_id)])
        .emit('message:read', { ...receipt, read_at: now.toISOString() });
    });
    return unread_count;
  });
}
