import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { CreatedAt } from '../database/columns';
import { ProfileRow } from '../profiles/profile.entity';
import { CommentRow } from '../reactions/comment.entity';
import { NotificationRow } from './notification.entity';

/** One of the profiles in "A and 3 others liked your post". */
@Entity('notification_actors')
@Index(['notification_id', 'created_at'])
@Index(['profile_id', 'recipient_id', 'ref_id'])
export class NotificationActorRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => NotificationRow, { onDelete: 'CASCADE' })
  notification_id!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  profile_id!: string;

  /** This and `ref_id` repeat the notification's, so that one index finds an earlier act. */
  @Column('uuid')
  recipient_id!: string;

  @Column('uuid')
  ref_id!: string;

  @Index({ where: 'comment_id IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => CommentRow, { onDelete: 'CASCADE' })
  comment_id!: string | null;

  @CreatedAt()
  created_at!: Date;
}
