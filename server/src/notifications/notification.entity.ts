import { NOTIFICATION_KINDS, type NotificationKind } from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { ConversationRow } from '../chat/conversation.entity';
import { CreatedAt, oneOf } from '../database/columns';
import { PostRow } from '../posts/post.entity';
import { ProfileRow } from '../profiles/profile.entity';
import { TicketRow } from '../support/ticket.entity';

/**
 * One line of a member's list. While it is unread, more of the same kind about the same subject
 * joins it, so the list needs no grouping when it is read.
 */
@Entity('notifications')
@Index(['user_id', 'created_at', 'id'])
@Index('notifications_unread', ['user_id', 'created_at', 'id'], { where: 'NOT read' })
@Index('notifications_open_group', ['user_id', 'kind', 'ref_id'], {
  unique: true,
  where: 'NOT read',
})
@Check('notifications_kind_known', oneOf('kind', NOTIFICATION_KINDS))
export class NotificationRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  user_id!: string;

  @Column('text')
  kind!: NotificationKind;

  /** The subject. One of the four columns below repeats it, to go when the subject goes. */
  @Column('uuid')
  ref_id!: string;

  @Index({ where: 'post_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => PostRow, { onDelete: 'CASCADE' })
  post_id!: string | null;

  @Index({ where: 'profile_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  profile_id!: string | null;

  @Index({ where: 'conversation_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => ConversationRow, { onDelete: 'CASCADE' })
  conversation_id!: string | null;

  @Index({ where: 'ticket_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => TicketRow, { onDelete: 'CASCADE' })
  ticket_id!: string | null;

  /** Kept by a trigger, which also deletes a notification that loses its last actor. */
  @Column('integer', { default: 0 })
  actor_count!: number;

  @Column('boolean', { default: false })
  read!: boolean;

  /** When the latest of what it groups happened. */
  @CreatedAt()
  created_at!: Date;
}
