import type { EntityManager } from 'typeorm';
import { afterCommit } from '../database/transaction';
import { userRoom, type Live } from '../live/live';
import { NotificationActorRow } from './actor.entity';
import { NotificationRow } from './notification.entity';

export function announceChange(db: EntityManager, live: Live, userId: string): void {
  afterCommit(db, () => live.to(userRoom(userId)).emit('notification:changed'));
}

export async function withdrawMessageNotifications(
  tx: EntityManager,
  live: Live,
  user_id: string,
  conversation_id: string,
): Promise<void> {
  const { affected } = await tx.delete(NotificationRow, { conversation_id, user_id });
  if (affected) announceChange(tx, live, user_id);
}

/** Takes every profile of one user out of another's notifications. */
export async function withdrawActs(
  tx: EntityManager,
  live: Live,
  recipient_id: string,
  actorId: string,
): Promise<void> {
  const { affected } = await tx
    .createQueryBuilder()
    .delete()
    .from(NotificationActorRow)
    .where({ recipient_id })
    .andWhere('profile_id IN (SELECT id FROM profiles WHERE user_id = :actorId)', { actorId })
    .execute();
  if (affected) announceChange(tx, live, recipient_id);
}
