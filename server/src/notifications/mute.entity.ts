import { NOTIFICATION_TOGGLES, type NotificationToggle } from '@tarima/contract';
import { Check, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { oneOf } from '../database/columns';

/** A toggle that its user has switched off. Without a row, it is on. */
@Entity('notification_mutes')
@Check('notification_mutes_toggle_known', oneOf('toggle', NOTIFICATION_TOGGLES))
export class NotificationMuteRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @PrimaryColumn('text')
  toggle!: NotificationToggle;
}
