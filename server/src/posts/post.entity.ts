import {
  POST_KINDS,
  POST_STATUSES,
  type LinkItem,
  type PostKind,
  type PostStatus,
} from '@tarima/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { CreatedAt, Instant, oneOf } from '../database/columns';
import { ProfileRow } from '../profiles/profile.entity';

@Entity('posts')
@Index('posts_by_profile', { synchronize: false })
@Index('posts_by_profile_and_kind', { synchronize: false })
@Index('posts_own_listings', { synchronize: false })
@Index('posts_queue', { synchronize: false })
@Index('posts_newest', ['published_at', 'id'], { where: 'NOT is_repost' })
@Index('posts_by_area', ['area', 'published_at', 'id'], { where: 'area IS NOT NULL' })
@Index('posts_one_plain_repost', ['profile_id', 'repost_of'], {
  unique: true,
  where: `repost_of IS NOT NULL AND body = ''`,
})
@Check('posts_kind_known', oneOf('kind', POST_KINDS))
@Check('posts_status_known', oneOf('status', POST_STATUSES))
@Check('posts_body_length', 'char_length(body) <= 2000')
@Check('posts_link_count', 'jsonb_array_length(links) <= 50')
@Check('posts_approved_is_published', `status <> 'approved' OR published_at IS NOT NULL`)
export class PostRow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  profile_id!: string;

  /** Repeats the profile's owner, who never changes, so that the visibility rule needs no join. */
  @Column('uuid')
  user_id!: string;

  @Column('text')
  kind!: PostKind;

  @Column('text', { default: 'pending' })
  status!: PostStatus;

  @Column('integer', { default: 1 })
  revision!: number;

  @Column('text', { nullable: true })
  reject_reason!: string | null;

  @Column('text', { default: '' })
  body!: string;

  @Column('jsonb', { default: [] })
  links!: Omit<LinkItem, 'position'>[];

  /** Stays true when the original is deleted and `repost_of` turns null. */
  @Column('boolean', { default: false })
  is_repost!: boolean;

  @Index({ where: 'repost_of IS NOT NULL' })
  @Column('uuid', { nullable: true })
  @ForeignKey(() => PostRow, { onDelete: 'SET NULL' })
  repost_of!: string | null;

  /** The square of the map that it counts as near to. A repost has none. */
  @Column('integer', { nullable: true })
  area!: number | null;

  @CreatedAt()
  created_at!: Date;

  /** When this revision joined the queue. */
  @Instant({ default: () => 'now()' })
  submitted_at!: Date;

  @Instant({ nullable: true })
  reviewed_at!: Date | null;

  /** The first approval. Setting it delivers the post to its author's followers, by trigger. */
  @Instant({ nullable: true })
  published_at!: Date | null;

  // Triggers keep the counts.

  @Column('integer', { default: 0 })
  like_count!: number;

  @Column('integer', { default: 0 })
  comment_count!: number;

  /** Of approved reposts. */
  @Column('integer', { default: 0 })
  repost_count!: number;
}
