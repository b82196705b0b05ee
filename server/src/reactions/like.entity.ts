import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { CreatedAt } from '../database/columns';
import { PostPart } from '../posts/post-part.entity';
import { ProfileRow } from '../profiles/profile.entity';

@Entity('likes')
@Index(['post_id'])
export class LikeRow extends PostPart {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ProfileRow, { onDelete: 'CASCADE' })
  profile_id!: string;

  @CreatedAt()
  created_at!: Date;
}
