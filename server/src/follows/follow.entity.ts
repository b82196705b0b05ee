import { Check, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { CreatedAt } from '../database/columns';
import { ProfileRow } from '../profiles/profile.entity';

/** A trigger keeps `follower_count` and `following_count` of both profiles. */
@Entity('follows')
@Check('follows_another_profile', 'follower_profile_id <> followed_profile_id')
@Index('follows_followers_idx', ['followed_profile_id', 'created_at', 'follower_profile_id'])
@Index('follows_following_idx', ['follower_profile_id', 'created_at', 'followed_profile_id'])
export class FollowRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  follower_profile_id!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  followed_profile_id!: string;

  @CreatedAt()
  created_at!: Date;
}
