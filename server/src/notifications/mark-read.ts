import { LessThanOrEqual } from 'typeorm';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { NotificationRow } from './notification.entity';
import { announceChange } from './withdraw';

export async function markOneRead(
  { db, live }: Context,
  user_id: string,
  id: string,
): Promise<void> {
  const { affected } = await db.update(NotificationRow, { id, user_id }, { read: true });
  if (!affected) throw new Refusal('not_found');
  announceChange(db, live, user_id);
}

/** `until` spares what came after the list was shown. */
export async function markAllRead(
  { db, live }: Context,
  user_id: string,
  until?: string,
): Promise<void> {
  const shown = until ? { created_at: LessThanOrEqual(new Date(until)) } : {};
  const unread = { user_id, read: false, ...shown };
  const { affected } = await db.update(NotificationRow, unread, { read: true });
  if (affected) announceChange(db, live, user_id);
}
