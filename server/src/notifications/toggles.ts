import {
  NOTIFICATION_TOGGLES,
  togglesSchema,
  type NotificationToggle,
  type NotificationToggles,
} from '@tarima/contract';
import { In, type EntityManager } from 'typeorm';
import { transaction } from '../database/transaction';
import { NotificationMuteRow } from './mute.entity';

/** The user that the SQL expression names has left this toggle on. */
export function wantsSql(user: string, toggle: NotificationToggle): string {
  return `NOT EXISTS (SELECT 1 FROM notification_mutes mute
    WHERE mute.user_id = ${user} AND mute.toggle = '${toggle}')`;
}

export async function getToggles(db: EntityManager, user_id: string): Promise<NotificationToggles> {
  const mutes = await db.findBy(NotificationMuteRow, { user_id });
  const off = new Set(mutes.map(({ toggle }) => toggle));
  return togglesSchema.parse(
    Object.fromEntries(NOTIFICATION_TOGGLES.map((toggle) => [toggle, !off.has(toggle)])),
  );
}

export function setToggles(
  db: EntityManager,
  user_id: string,
  changes: Partial<NotificationToggles>,
): Promise<NotificationToggles> {
  const on = NOTIFICATION_TOGGLES.filter((toggle) => changes[toggle] === true);
  const off = NOTIFICATION_TOGGLES.filter((toggle) => changes[toggle] === false);
  return transaction(db, async (tx) => {
    await tx.delete(NotificationMuteRow, { user_id, toggle: In(on) });
    const mutes = off.map((toggle) => ({ user_id, toggle }));
    await tx
      .createQueryBuilder()
      .insert()
      .into(NotificationMuteRow)
      .values(mutes)
      .orIgnore()
      .execute();
    return getToggles(tx, user_id);
  });
}
