import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Instant } from '../database/columns';
import { FollowRow } from '../follows/follow.entity';
import { PostPart } from '../posts/post-part.entity';

/**
 * A published post in the feed of one profile that follows its author. Triggers write these on
 * approval and on following, so that a page costs the same however many profiles one follows.
 */
@Entity('feed_entries')
@Index(['reader_id', 'author_id'])
@Index(['reader_id', 'published_at', 'post_id'])
@ForeignKey(
  () => FollowRow,
  ['reader_id', 'author_id'],
  ['follower_profile_id', 'followed_profile_id'],
  { onDelete: 'CASCADE' },
)
export class FeedEntryRow extends PostPart {
  @PrimaryColumn('uuid')
  reader_id!: string;

  @Column('uuid')
  author_id!: string;

  @Instant()
  published_at!: Date;
}
