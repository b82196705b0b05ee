import type { NotificationToggle } from '@tarima/contract';

/** The user that the SQL expression names has left this toggle on. */
export function wantsSql(user: string, toggle: NotificationToggle): string {
  return `NOT EXISTS (SELECT 1 FROM notification_mutes mute
    WHERE mute.user_id = ${user} AND mute.toggle = '${toggle}')`;
}
