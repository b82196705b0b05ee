import type { Report, ReportTarget } from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import { MessageRow } from '../chat/message.entity';
import { CreatedAt, oneOf } from '../database/columns';
import { PostRow } from '../posts/post.entity';
import { ProfileRow } from '../profiles/profile.entity';
import { RatingRow } from '../ratings/rating.entity';
import { CommentRow } from '../reactions/comment.entity';

const IS_OPEN = `status = 'open'`;

/** The reports of one target. One of five columns repeats `target_id`, so that it goes with it. */
@Entity('report_cases')
@Index(['target_id'], { unique: true, where: IS_OPEN })
@Index(['created_at', 'id'], { where: IS_OPEN })
@Check('report_cases_status_known', oneOf('status', ['open', 'closed']))
@Check(
  'report_cases_one_target',
  'num_nonnulls(post_id, comment_id, profile_id, message_id, rating_id) = 1',
)
export class ReportCaseRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  target_type!: ReportTarget;

  @Column('uuid')
  target_id!: string;

  /** Whose the target is. */
  @Index()
  @Column('uuid')
  @ForeignKey(() => UserRow, { onDelete: 'CASCADE' })
  member_id!: string;

  /** The profile as which they made it. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => ProfileRow, { onDelete: 'SET NULL' })
  author_id!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => PostRow, { onDelete: 'CASCADE' })
  post_id!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => CommentRow, { onDelete: 'CASCADE' })
  comment_id!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  profile_id!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => MessageRow, { onDelete: 'CASCADE' })
  message_id!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => RatingRow, { onDelete: 'CASCADE' })
  rating_id!: string | null;

  @Column('text', { default: 'open' })
  status!: Report['status'];

  @CreatedAt()
  created_at!: Date;
}
